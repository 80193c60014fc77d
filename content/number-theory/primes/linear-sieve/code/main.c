// Sito liniowe: wyznacza liczby pierwsze i najmniejsze dzielniki pierwsze.
// Wejście: n i q, a potem q liczb od 2 do n.
// Wyjście: wiersz liczb pierwszych do n i po wierszu czynników każdej liczby.
#include <stdio.h>
#include <stdlib.h>

#define MAX_N 1000000
// Liczba mniejsza od 2^31 ma najwyżej 30 czynników pierwszych.
#define MAX_FACTOR_COUNT 30

// Obie tablice muszą mieć n + 1 elementów. Zwraca długość listy primes.
int linear_sieve(int n, int primes[], int smallest_factors[]) {
    for (int i = 0; i <= n; i++) {
        smallest_factors[i] = 0;
    }
    int prime_count = 0;
    for (int i = 2; i <= n; i++) {
        if (smallest_factors[i] == 0) {
            smallest_factors[i] = i;
            primes[prime_count++] = i;
        }
        for (int j = 0; j < prime_count; j++) {
            int p = primes[j];
            // Tworzymy tylko iloczyny, których najmniejszym czynnikiem jest p.
            if (p > smallest_factors[i] || p * i > n) {
                break;
            }
            smallest_factors[p * i] = p;
        }
    }
    return prime_count;
}

// Zapisuje czynniki w tablicy factors i zwraca ich liczbę.
int find_factors(int value, const int smallest_factors[], int factors[]) {
    int factor_count = 0;
    while (value > 1) {
        factors[factor_count++] = smallest_factors[value];
        value /= smallest_factors[value];
    }
    return factor_count;
}

static void print_values(const int values[], int count) {
    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", values[i]);
    }
    putchar('\n');
}

int main(void) {
    // Tablice są statyczne, bo mogłyby nie zmieścić się na stosie.
    static int primes[MAX_N + 1];
    static int smallest_factors[MAX_N + 1];

    int n, query_count;
    if (scanf("%d %d", &n, &query_count) != 2 || n > MAX_N) {
        return EXIT_FAILURE;
    }
    int prime_count = linear_sieve(n, primes, smallest_factors);
    print_values(primes, prime_count);
    for (int i = 0; i < query_count; i++) {
        int value;
        if (scanf("%d", &value) != 1 || value > n) {
            return EXIT_FAILURE;
        }
        int factors[MAX_FACTOR_COUNT];
        int factor_count = find_factors(value, smallest_factors, factors);
        print_values(factors, factor_count);
    }
    return EXIT_SUCCESS;
}
