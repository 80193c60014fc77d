// Algorytm Euklidesa: oblicza największy wspólny dzielnik.
// Wejście: dwie liczby całkowite a i b.
// Wyjście: NWD(a, b) z wersji iteracyjnej, a pod nim z rekurencyjnej.
#include <stdio.h>
#include <stdlib.h>

long long euclid_gcd(long long a, long long b) {
    // Przejście od pary (a, b) do (b, a mod b) nie zmienia NWD.
    while (b != 0) {
        long long remainder = a % b;
        a = b;
        b = remainder;
    }
    // Dla ujemnych danych w a może zostać NWD ze znakiem minus.
    return llabs(a);
}

long long euclid_gcd_recursive(long long a, long long b) {
    if (b == 0) {
        return llabs(a);
    }
    return euclid_gcd_recursive(b, a % b);
}

int main(void) {
    long long a, b;
    if (scanf("%lld %lld", &a, &b) != 2) {
        return EXIT_FAILURE;
    }
    printf("%lld\n", euclid_gcd(a, b));
    printf("%lld\n", euclid_gcd_recursive(a, b));
    return EXIT_SUCCESS;
}
