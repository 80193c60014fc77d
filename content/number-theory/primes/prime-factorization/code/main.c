// Rozkład na czynniki pierwsze metodą dzielenia próbnego.
// Wejście: liczba całkowita n, co najmniej 2.
// Wyjście: czynniki pierwsze n, niemalejąco, w jednym wierszu.
#include <stdio.h>
#include <stdlib.h>

// Każdy czynnik to co najmniej 2, więc jest ich mniej niż bitów liczby.
#define MAX_FACTOR_COUNT 64

// Zapisuje czynniki w tablicy factors i zwraca ich liczbę.
int find_prime_factors(long long n, long long factors[MAX_FACTOR_COUNT]) {
    int factor_count = 0;
    long long divisor = 2;
    // Liczba n nie ma dzielników od 2 do divisor - 1, więc znaleziony
    // dzielnik jest zawsze pierwszy.
    while (divisor * divisor <= n) {
        if (n % divisor == 0) {
            factors[factor_count++] = divisor;
            n /= divisor;
        } else {
            divisor++;
        }
    }
    // Została liczba pierwsza, chyba że funkcję wywołano dla n = 1.
    if (n > 1) {
        factors[factor_count++] = n;
    }
    return factor_count;
}

int main(void) {
    long long n;
    if (scanf("%lld", &n) != 1) {
        return EXIT_FAILURE;
    }
    long long factors[MAX_FACTOR_COUNT];
    int factor_count = find_prime_factors(n, factors);
    for (int i = 0; i < factor_count; i++) {
        printf("%s%lld", i > 0 ? " " : "", factors[i]);
    }
    putchar('\n');
    return EXIT_SUCCESS;
}
