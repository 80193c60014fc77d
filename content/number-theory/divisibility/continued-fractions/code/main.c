// Ułamki łańcuchowe: rozwija ułamek m/n i oblicza jego redukty.
// Wejście: liczba ułamków, a potem pary m, n, gdzie n > 0.
// Wyjście: dla każdego ułamka wiersz wyrazów i wiersz reduktów.
#include <stdio.h>
#include <stdlib.h>

// Na każdą z najwyżej 19 cyfr mianownika przypada do pięciu dzieleń.
#define MAX_TERM_COUNT 95

typedef struct {
    long long p, q;
} Convergent;

// Zapisuje wyrazy rozwinięcia w tablicy terms i zwraca ich liczbę.
int expand_continued_fraction(long long m, long long n, long long terms[]) {
    int count = 0;
    while (n != 0) {
        long long term = m / n;
        long long remainder = m % n;
        // Operator / zaokrągla w stronę zera, a trzeba zaokrąglić w dół.
        if (remainder < 0) {
            term--;
            remainder += n;
        }
        terms[count++] = term;
        m = n;
        n = remainder;
    }
    return count;
}

void compute_convergents(const long long terms[], int count,
                         Convergent convergents[]) {
    // u i v to dwa ostatnie redukty, na początku umowne 0/1 i 1/0.
    Convergent u = {0, 1};
    Convergent v = {1, 0};
    for (int k = 0; k < count; k++) {
        Convergent w = {terms[k] * v.p + u.p, terms[k] * v.q + u.q};
        convergents[k] = w;
        u = v;
        v = w;
    }
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        long long m, n;
        if (scanf("%lld %lld", &m, &n) != 2 || n < 1) {
            return EXIT_FAILURE;
        }
        long long terms[MAX_TERM_COUNT];
        Convergent convergents[MAX_TERM_COUNT];
        int count = expand_continued_fraction(m, n, terms);
        compute_convergents(terms, count, convergents);

        for (int k = 0; k < count; k++) {
            printf("%lld", terms[k]);
            putchar(k + 1 < count ? ' ' : '\n');
        }
        for (int k = 0; k < count; k++) {
            printf("%lld/%lld", convergents[k].p, convergents[k].q);
            putchar(k + 1 < count ? ' ' : '\n');
        }
    }
    return EXIT_SUCCESS;
}
