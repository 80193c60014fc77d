// Test pierwszości: szuka dzielnika nie większego od pierwiastka z liczby.
// Wejście: q, a potem q liczb całkowitych.
// Wyjście: dla każdej liczby wiersz TAK (pierwsza) albo NIE.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

bool is_prime(long long n) {
    if (n < 2) {
        return false;
    }
    if (n % 2 == 0) {
        return n == 2;
    }
    // Liczba nieparzysta ma tylko nieparzyste dzielniki.
    // Iloraz w warunku zastępuje kwadrat, który grozi przepełnieniem.
    for (long long divisor = 3; divisor <= n / divisor; divisor += 2) {
        if (n % divisor == 0) {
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
        puts(is_prime(n) ? "TAK" : "NIE");
    }
    return EXIT_SUCCESS;
}
