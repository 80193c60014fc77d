// Test Fermata: szuka losowej podstawy, która dowodzi złożoności liczby.
// Wejście: q, a potem q liczb od 1 do 10^18.
// Wyjście: dla każdej liczby TAK (prawdopodobnie pierwsza) albo NIE.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define TRIAL_COUNT 20
#define SEED 12345

// Iloczyn a * b może nie zmieścić się w 64 bitach. Mnożymy więc a przez
// kolejne cyfry ósemkowe b: wyniki pośrednie są mniejsze od 8 * n.
long long multiply_mod(long long a, long long b, long long n) {
    long long product = 0;
    for (; b > 0; b /= 8) {
        product = (product + a * (b % 8)) % n;
        a = a * 8 % n;
    }
    return product;
}

long long power_mod(long long base, long long exponent, long long n) {
    long long power = 1;
    for (; exponent > 0; exponent /= 2) {
        if (exponent % 2 == 1) {
            power = multiply_mod(power, base, n);
        }
        base = multiply_mod(base, base, n);
    }
    return power;
}

// Liczba Carmichaela może przejść wszystkie próby, choć jest złożona.
bool fermat_test(long long n, int trial_count, int seed) {
    if (n < 4) {
        return n > 1;
    }
    long long state = seed;
    for (int trial = 0; trial < trial_count; trial++) {
        // Generator MINSTD wybiera podstawę od 2 do n - 2.
        state = state * 48271 % 2147483647;
        long long base = 2 + state % (n - 3);
        if (power_mod(base, n - 1, n) != 1) {
            return false;
        }
    }
    return true;
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        long long n;
        if (scanf("%lld", &n) != 1) {
            return EXIT_FAILURE;
        }
        puts(fermat_test(n, TRIAL_COUNT, SEED) ? "TAK" : "NIE");
    }
    return EXIT_SUCCESS;
}
