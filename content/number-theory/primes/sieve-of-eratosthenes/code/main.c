// Sito Eratostenesa: wyznacza wszystkie liczby pierwsze od 2 do n.
// Wejście: nieujemna liczba całkowita n.
// Wyjście: ile jest liczb pierwszych, a w drugim wierszu ich lista.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Wypełnia tablicę is_prime, która musi mieć n + 1 elementów.
void sieve_of_eratosthenes(int n, bool is_prime[]) {
    for (int i = 0; i <= n; i++) {
        is_prime[i] = i >= 2;
    }
    for (int p = 2; p * p <= n; p++) {
        if (is_prime[p]) {
            // Wielokrotności poniżej p * p są już wykreślone.
            for (int multiple = p * p; multiple <= n; multiple += p) {
                is_prime[multiple] = false;
            }
        }
    }
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 0) {
        return EXIT_FAILURE;
    }
    bool *is_prime = malloc(((size_t)n + 1) * sizeof *is_prime);
    if (is_prime == NULL) {
        return EXIT_FAILURE;
    }
    sieve_of_eratosthenes(n, is_prime);

    int prime_count = 0;
    for (int i = 2; i <= n; i++) {
        if (is_prime[i]) {
            prime_count++;
        }
    }
    printf("%d\n", prime_count);
    for (int i = 2; i <= n; i++) {
        if (is_prime[i]) {
            printf("%s%d", i > 2 ? " " : "", i);
        }
    }
    putchar('\n');
    free(is_prime);
    return EXIT_SUCCESS;
}
