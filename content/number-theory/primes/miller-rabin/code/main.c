// Test Millera-Rabina: rozstrzyga, czy liczba jest pierwsza.
// Wejście: q, a potem q liczb od 1 do 10^18.
// Wyjście: dla każdej liczby TAK (pierwsza) albo NIE.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Te podstawy wykrywają każdą liczbę złożoną do 10^18.
static const int BASES[] = {2, 3, 5, 7, 11, 13, 17, 19, 23};
static const size_t BASE_COUNT = sizeof BASES / sizeof BASES[0];

// Mnoży a przez kolejne cyfry ósemkowe b. Wyniki pośrednie są mniejsze
// od 8 * n, więc dla n do 10^18 nie ma przepełnienia.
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

bool is_witness(long long a, long long n) {
    // Zapisujemy n - 1 jako 2^s * d, gdzie d jest nieparzyste.
    long long d = n - 1;
    int s = 0;
    while (d % 2 == 0) {
        d /= 2;
        s++;
    }
    long long x = power_mod(a, d, n);
    if (x == 1) {
        return false;
    }
    // Dla liczby pierwszej kolejne kwadraty dochodzą do 1 przez n - 1.
    for (int i = 0; i < s; i++) {
        if (x == n - 1) {
            return false;
        }
        x = multiply_mod(x, x, n);
    }
    return true;
}

bool miller_rabin(long long n) {
    if (n < 2) {
        return false;
    }
    for (size_t i = 0; i < BASE_COUNT; i++) {
        if (n % BASES[i] == 0) {
            return n == BASES[i];
        }
    }
    for (size_t i = 0; i < BASE_COUNT; i++) {
        if (is_witness(BASES[i], n)) {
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
        puts(miller_rabin(n) ? "TAK" : "NIE");
    }
    return EXIT_SUCCESS;
}
