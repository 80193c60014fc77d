// Dzielniki liczby: znajduje je parami, próbując tylko do pierwiastka.
// Wejście: liczba całkowita n od 1 do 10^12.
// Wyjście: dzielniki rosnąco, a pod nimi ich liczba i suma.
#include <stdio.h>
#include <stdlib.h>

#define MAX_N 1000000000000LL
// Żadna liczba do MAX_N nie ma więcej dzielników.
#define MAX_DIVISOR_COUNT 6720

// Zapisuje dzielniki rosnąco w tablicy divisors i zwraca ich liczbę.
int find_divisors(long long n, long long divisors[MAX_DIVISOR_COUNT]) {
    long long cofactors[MAX_DIVISOR_COUNT / 2];
    int count = 0;
    int cofactor_count = 0;
    for (long long d = 1; d * d <= n; d++) {
        if (n % d == 0) {
            divisors[count++] = d;
            // Pierwiastek tworzy parę sam ze sobą, więc bierzemy go raz.
            if (d * d != n) {
                cofactors[cofactor_count++] = n / d;
            }
        }
    }
    // Duże dzielniki pojawiały się malejąco.
    for (int i = cofactor_count - 1; i >= 0; i--) {
        divisors[count++] = cofactors[i];
    }
    return count;
}

int main(void) {
    long long n;
    if (scanf("%lld", &n) != 1 || n < 1 || n > MAX_N) {
        return EXIT_FAILURE;
    }
    long long divisors[MAX_DIVISOR_COUNT];
    int count = find_divisors(n, divisors);

    long long sum = 0;
    for (int i = 0; i < count; i++) {
        printf("%s%lld", i > 0 ? " " : "", divisors[i]);
        sum += divisors[i];
    }
    printf("\n%d %lld\n", count, sum);
    return EXIT_SUCCESS;
}
