// Ciąg Fibonacciego: oblicza wyraz F(n), gdzie F(0) = 0 i F(1) = 1.
// Wejście: liczba n od 0 do 92.
// Wyjście: F(n) z pętli, a niżej z rekurencji ze spamiętywaniem.
#include <stdio.h>
#include <stdlib.h>

// F(93) nie mieści się już w typie `long long`.
#define MAX_N 92

long long fibonacci(int n) {
    if (n == 0) {
        return 0;
    }
    long long previous = 0;
    long long current = 1;
    // Po każdym obrocie zmienne przechowują F(i - 1) oraz F(i).
    for (int i = 2; i <= n; i++) {
        long long sum = previous + current;
        previous = current;
        current = sum;
    }
    return current;
}

// Tablica memo ma co najmniej n + 1 pól. Zero oznacza brak wyniku.
long long fibonacci_memoized(int n, long long memo[]) {
    if (n < 2) {
        return n;
    }
    if (memo[n] == 0) {
        memo[n] =
            fibonacci_memoized(n - 1, memo) + fibonacci_memoized(n - 2, memo);
    }
    return memo[n];
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 0 || n > MAX_N) {
        return EXIT_FAILURE;
    }
    long long memo[MAX_N + 1] = {0};
    printf("%lld\n", fibonacci(n));
    printf("%lld\n", fibonacci_memoized(n, memo));
    return EXIT_SUCCESS;
}
