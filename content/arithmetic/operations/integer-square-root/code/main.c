// Całkowity pierwiastek kwadratowy: największe k, dla którego k * k <= n.
// Wejście: q, a potem q nieujemnych liczb całkowitych.
// Wyjście: dla każdej liczby wynik połowienia i wynik metody Herona.
#include <stdio.h>
#include <stdlib.h>

long long integer_sqrt(long long n) {
    if (n < 2) {
        return n;
    }
    // Niezmiennik: left * left <= n < right * right.
    long long left = 1;
    long long right = n;
    while (right - left > 1) {
        long long middle = left + (right - left) / 2;
        // Dzielimy, bo kwadrat środka mógłby przepełnić typ.
        if (middle <= n / middle) {
            left = middle;
        } else {
            right = middle;
        }
    }
    return left;
}

long long integer_sqrt_heron(long long n) {
    if (n < 2) {
        return n;
    }
    long long x = n / 2;
    long long y = (x + n / x) / 2;
    // Przybliżenia maleją, dopóki x jest większe od wyniku.
    while (y < x) {
        x = y;
        y = (x + n / x) / 2;
    }
    return x;
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        long long n;
        if (scanf("%lld", &n) != 1 || n < 0) {
            return EXIT_FAILURE;
        }
        printf("%lld %lld\n", integer_sqrt(n), integer_sqrt_heron(n));
    }
    return EXIT_SUCCESS;
}
