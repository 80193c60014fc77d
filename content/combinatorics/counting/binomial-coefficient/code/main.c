// Symbol Newtona: liczy sposoby wybrania k elementów spośród n.
// Wejście: liczba n od 0 do 66 i liczba k.
// Wyjście: symbol „n po k”, a pod nim wiersz n trójkąta Pascala.
#include <stdio.h>
#include <stdlib.h>

#define MAX_N 66

long long binomial_coefficient(int n, int k) {
    if (k < 0 || k > n) {
        return 0;
    }
    if (k > n - k) {
        k = n - k;
    }
    long long value = 1;
    for (int i = 1; i <= k; i++) {
        long long factor = n - i + 1;
        // To value * factor / i, ale bez iloczynu większego od wyniku.
        value = (value / i) * factor + (value % i) * factor / i;
    }
    return value;
}

// Tablica row musi mieć co najmniej n + 1 pól.
void build_pascal_row(int n, long long row[]) {
    for (int i = 0; i <= n; i++) {
        row[i] = 1;
        // Od prawej, żeby lewy sąsiad pochodził z poprzedniego wiersza.
        for (int j = i - 1; j > 0; j--) {
            row[j] += row[j - 1];
        }
    }
}

int main(void) {
    int n, k;
    if (scanf("%d %d", &n, &k) != 2 || n < 0 || n > MAX_N) {
        return EXIT_FAILURE;
    }
    printf("%lld\n", binomial_coefficient(n, k));

    long long row[MAX_N + 1];
    build_pascal_row(n, row);
    for (int j = 0; j <= n; j++) {
        printf("%lld%c", row[j], j < n ? ' ' : '\n');
    }
    return EXIT_SUCCESS;
}
