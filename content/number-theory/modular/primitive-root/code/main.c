// Pierwiastek pierwotny: znajduje najmniejszy generator modulo p.
// Wejście: liczba zapytań, a potem liczby pierwsze p.
// Wyjście: dla każdego p najmniejszy pierwiastek pierwotny.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Iloczyn szesnastu różnych liczb pierwszych nie mieści się w 64 bitach.
enum { MAX_FACTOR_COUNT = 15 };

typedef struct {
    long long values[MAX_FACTOR_COUNT];
    int count;
} Factors;

// Zwraca dzielniki pierwsze bez powtórzeń.
Factors find_prime_factors(long long value) {
    Factors factors = {.count = 0};
    for (long long divisor = 2; divisor * divisor <= value; divisor++) {
        if (value % divisor == 0) {
            factors.values[factors.count++] = divisor;
            while (value % divisor == 0) {
                value /= divisor;
            }
        }
    }
    if (value > 1) {
        factors.values[factors.count++] = value;
    }
    return factors;
}

// Kwadrat modułu musi mieścić się w typie long long.
long long compute_power(long long base, long long exponent, long long modulus) {
    long long result = 1;
    for (; exponent > 0; exponent /= 2) {
        if (exponent % 2 == 1) {
            result = result * base % modulus;
        }
        base = base * base % modulus;
    }
    return result;
}

bool is_primitive_root(long long g, long long p, const Factors *factors) {
    // Każdy rząd mniejszy od p - 1 dzieli któryś z badanych wykładników.
    for (int i = 0; i < factors->count; i++) {
        if (compute_power(g, (p - 1) / factors->values[i], p) == 1) {
            return false;
        }
    }
    return true;
}

long long primitive_root(long long p) {
    Factors factors = find_prime_factors(p - 1);
    // Jedynka przechodzi test tylko dla p = 2.
    long long g = 1;
    while (!is_primitive_root(g, p, &factors)) {
        g++;
    }
    return g;
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        long long p;
        if (scanf("%lld", &p) != 1) {
            return EXIT_FAILURE;
        }
        printf("%lld\n", primitive_root(p));
    }
    return EXIT_SUCCESS;
}
