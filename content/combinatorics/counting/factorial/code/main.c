// Silnia: oblicza iloczyn liczb od 1 do n.
// Wejście: liczba n od 0 do 20.
// Wyjście: n! z wersji iteracyjnej, a niżej z rekurencyjnej.
#include <stdio.h>
#include <stdlib.h>

// Typ `long long` mieści silnie do 20! włącznie.
#define MAX_N 20

long long factorial(int n) {
    long long product = 1;
    // Po każdym obrocie iloczyn jest równy i!.
    for (int i = 2; i <= n; i++) {
        product *= i;
    }
    return product;
}

long long factorial_recursive(int n) {
    if (n == 0) {
        return 1;
    }
    return n * factorial_recursive(n - 1);
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 0 || n > MAX_N) {
        return EXIT_FAILURE;
    }
    printf("%lld\n", factorial(n));
    printf("%lld\n", factorial_recursive(n));
    return EXIT_SUCCESS;
}
