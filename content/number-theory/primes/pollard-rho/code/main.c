// Algorytm rho Pollarda: rozkłada duże liczby na czynniki pierwsze.
// Wejście: q, a potem q liczb od 2 do 10^18.
// Wyjście: dla każdej liczby wiersz z jej czynnikami, niemalejąco.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Każdy czynnik to co najmniej 2, więc jest ich mniej niż bitów liczby.
#define MAX_FACTOR_COUNT 64

// Z tymi podstawami test Millera-Rabina nie myli się do 10^18.
static const int BASES[] = {2, 3, 5, 7, 11, 13, 17, 19, 23};
static const size_t BASE_COUNT = sizeof BASES / sizeof BASES[0];

// Mnoży a przez kolejne cyfry ósemkowe b, aby uniknąć przepełnienia.
long long multiply_mod(long long a, long long b, long long n) {
    long long product = 0;
    for (; b > 0; b /= 8) {
        product = (product + a * (b % 8)) % n;
        a = a * 8 % n;
    }
    return product;
}

long long compute_gcd(long long a, long long b) {
    return b == 0 ? a : compute_gcd(b, a % b);
}

long long get_next_term(long long x, long long c, long long n) {
    return (multiply_mod(x, x, n) + c) % n;
}

// Zwraca dzielnik liczby złożonej n różny od 1 i od n.
long long pollard_rho(long long n) {
    if (n % 2 == 0) {
        return 2;
    }
    for (long long c = 1;; c++) {
        long long x = 2;
        long long y = 2;
        long long divisor = 1;
        while (divisor == 1) {
            x = get_next_term(x, c, n);
            y = get_next_term(get_next_term(y, c, n), c, n);
            divisor = compute_gcd(llabs(x - y), n);
        }
        // Wynik n oznacza, że x = y. Próbujemy wtedy z następnym c.
        if (divisor < n) {
            return divisor;
        }
    }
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

// Próba Millera-Rabina: czy podstawa a dowodzi złożoności n?
bool is_witness(long long a, long long n) {
    long long exponent = n - 1;
    while (exponent % 2 == 0) {
        exponent /= 2;
    }
    long long power = power_mod(a, exponent, n);
    if (power == 1) {
        return false;
    }
    for (; exponent < n - 1; exponent *= 2) {
        if (power == n - 1) {
            return false;
        }
        power = multiply_mod(power, power, n);
    }
    return true;
}

// Zakłada, że n > 1.
bool is_prime(long long n) {
    for (size_t i = 0; i < BASE_COUNT; i++) {
        if (n % BASES[i] == 0) {
            return n == BASES[i];
        }
        if (is_witness(BASES[i], n)) {
            return false;
        }
    }
    return true;
}

// Zapisuje czynniki w factors, w dowolnej kolejności, i zwraca ich liczbę.
size_t find_prime_factors(long long n, long long *factors) {
    if (n == 1) {
        return 0;
    }
    if (is_prime(n)) {
        factors[0] = n;
        return 1;
    }
    long long divisor = pollard_rho(n);
    size_t count = find_prime_factors(divisor, factors);
    return count + find_prime_factors(n / divisor, factors + count);
}

int compare_factors(const void *left, const void *right) {
    long long a = *(const long long *)left;
    long long b = *(const long long *)right;
    return (a > b) - (a < b);
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int query = 0; query < query_count; query++) {
        long long n;
        if (scanf("%lld", &n) != 1) {
            return EXIT_FAILURE;
        }
        long long factors[MAX_FACTOR_COUNT];
        size_t factor_count = find_prime_factors(n, factors);
        qsort(factors, factor_count, sizeof factors[0], compare_factors);
        for (size_t i = 0; i < factor_count; i++) {
            printf("%s%lld", i > 0 ? " " : "", factors[i]);
        }
        putchar('\n');
    }
    return EXIT_SUCCESS;
}
