// Potęgowanie modularne: oblicza resztę z dzielenia potęgi.
// Wejście: podstawa a, wykładnik b >= 0 i moduł m >= 1.
// Wyjście: a^b mod m.
#include <stdio.h>
#include <stdlib.h>

// Kwadrat modułu musi mieścić się w typie long long.
long long modular_power(long long base, long long exponent, long long modulus) {
    // Modulo 1 nawet zerowa potęga daje resztę 0.
    long long result = 1 % modulus;
    // Dla ujemnej podstawy operator % może dać ujemną resztę.
    base = (base % modulus + modulus) % modulus;
    // Reszta iloczynu result * base^exponent jest po każdym obrocie ta sama.
    while (exponent > 0) {
        if (exponent % 2 == 1) {
            result = result * base % modulus;
        }
        base = base * base % modulus;
        exponent /= 2;
    }
    return result;
}

int main(void) {
    long long base, exponent, modulus;
    if (scanf("%lld %lld %lld", &base, &exponent, &modulus) != 3) {
        return EXIT_FAILURE;
    }
    printf("%lld\n", modular_power(base, exponent, modulus));
    return EXIT_SUCCESS;
}
