// Funkcja Möbiusa: pojedyncze wartości, sito i pary względnie pierwsze.
// Wejście: q i m, a potem q liczb.
// Wyjście: wartości dla tych liczb, wartości dla 1, ..., m i liczba par.
#include <stdio.h>
#include <stdlib.h>

int compute_mobius(long long n) {
    int sign = 1;
    for (long long p = 2; p * p <= n; p++) {
        if (n % p == 0) {
            n /= p;
            if (n % p == 0) {
                return 0;
            }
            sign = -sign;
        }
    }
    // Czynnik pierwszy, który został w n, też zmienia znak.
    return n > 1 ? -sign : sign;
}

// Zwraca tablicę, którą zwalnia wywołujący, albo NULL przy braku pamięci.
int *sieve_mobius(int limit) {
    int *mobius = calloc(limit + 1, sizeof *mobius);
    if (mobius == NULL) {
        return NULL;
    }
    mobius[1] = 1;
    // Wartości dla dzielników liczby większej od 1 sumują się do zera.
    for (int d = 1; d <= limit / 2; d++) {
        for (int multiple = 2 * d; multiple <= limit; multiple += d) {
            mobius[multiple] -= mobius[d];
        }
    }
    return mobius;
}

long long count_coprime_pairs(const int mobius[], int limit) {
    long long pair_count = 0;
    for (int d = 1; d <= limit; d++) {
        // Każda para wielokrotności d wnosi do sumy mobius[d].
        long long multiple_count = limit / d;
        pair_count += mobius[d] * multiple_count * multiple_count;
    }
    return pair_count;
}

int main(void) {
    int query_count, limit;
    if (scanf("%d %d", &query_count, &limit) != 2) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        long long n;
        if (scanf("%lld", &n) != 1) {
            return EXIT_FAILURE;
        }
        printf("%s%d", i > 0 ? " " : "", compute_mobius(n));
    }
    putchar('\n');

    int *mobius = sieve_mobius(limit);
    if (mobius == NULL) {
        return EXIT_FAILURE;
    }
    for (int i = 1; i <= limit; i++) {
        printf("%d%c", mobius[i], i < limit ? ' ' : '\n');
    }
    printf("%lld\n", count_coprime_pairs(mobius, limit));
    free(mobius);
    return EXIT_SUCCESS;
}
