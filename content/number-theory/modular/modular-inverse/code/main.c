// Odwrotność modulo: znajduje takie x, że a * x przystaje do 1 modulo m.
// Wejście: liczba zapytań, a potem pary liczb a i m.
// Wyjście: dla każdej pary odwrotność od 0 do m - 1 albo BRAK.
#include <stdio.h>
#include <stdlib.h>

enum { NO_INVERSE = -1 };

long long modular_inverse(long long a, long long m) {
    long long r = m;
    long long s = (a % m + m) % m;
    long long x = 0;
    long long y = 1;
    // Modulo m iloczyn a * x przystaje do r, natomiast a * y do s.
    while (s != 0) {
        long long quotient = r / s;
        long long remainder = r - quotient * s;
        long long coefficient = x - quotient * y;
        r = s;
        s = remainder;
        x = y;
        y = coefficient;
    }
    // W r został NWD liczb a i m.
    if (r != 1) {
        return NO_INVERSE;
    }
    return x < 0 ? x + m : x;
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        long long a, m;
        if (scanf("%lld %lld", &a, &m) != 2) {
            return EXIT_FAILURE;
        }
        long long inverse = modular_inverse(a, m);
        if (inverse == NO_INVERSE) {
            puts("BRAK");
        } else {
            printf("%lld\n", inverse);
        }
    }
    return EXIT_SUCCESS;
}
