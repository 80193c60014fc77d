// Funkcja Eulera: zlicza liczby od 1 do n względnie pierwsze z n.
// Wejście: q i m, a potem q liczb.
// Wyjście: wartości dla tych liczb, a pod nimi wartości dla 1, ..., m.
#include <stdio.h>
#include <stdlib.h>

long long compute_totient(long long n) {
    long long totient = n;
    for (long long p = 2; p * p <= n; p++) {
        if (n % p == 0) {
            // Czynnik p zmniejsza wynik raz, niezależnie od wykładnika.
            totient -= totient / p;
            while (n % p == 0) {
                n /= p;
            }
        }
    }
    // W n mógł zostać jeszcze jeden czynnik pierwszy.
    if (n > 1) {
        totient -= totient / n;
    }
    return totient;
}

// Wypełnia tablicę totients, która musi mieć limit + 1 elementów.
void sieve_totients(int totients[], int limit) {
    for (int i = 0; i <= limit; i++) {
        totients[i] = i;
    }
    for (int p = 2; p <= limit; p++) {
        // Nietknięta komórka oznacza, że p jest liczbą pierwszą.
        if (totients[p] == p) {
            for (int multiple = p; multiple <= limit; multiple += p) {
                totients[multiple] -= totients[multiple] / p;
            }
        }
    }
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
        printf("%s%lld", i > 0 ? " " : "", compute_totient(n));
    }
    putchar('\n');

    int *totients = malloc((limit + 1) * sizeof *totients);
    if (totients == NULL) {
        return EXIT_FAILURE;
    }
    sieve_totients(totients, limit);
    for (int i = 1; i <= limit; i++) {
        printf("%d%c", totients[i], i < limit ? ' ' : '\n');
    }
    free(totients);
    return EXIT_SUCCESS;
}
