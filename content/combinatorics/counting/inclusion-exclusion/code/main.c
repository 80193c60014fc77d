// Zasada włączeń i wyłączeń: zlicza wielokrotności podanych dzielników.
// Wejście: n i k, a potem k dodatnich dzielników.
// Wyjście: ile liczb od 1 do n dzieli się przez co najmniej jeden z nich.
#include <stdio.h>
#include <stdlib.h>

static long long find_gcd(long long a, long long b) {
    return b == 0 ? a : find_gcd(b, a % b);
}

// Zlicza wielokrotności lcm podzielne przez któryś z k dzielników.
static long long count_multiples(long long n, const long long divisors[], int k,
                                 long long lcm) {
    long long total = 0;
    for (int i = 0; i < k; i++) {
        long long factor = divisors[i] / find_gcd(lcm, divisors[i]);
        // Porównanie przed mnożeniem chroni NWW przed przepełnieniem.
        if (factor <= n / lcm) {
            long long next_lcm = lcm * factor;
            total += n / next_lcm;
            total -= count_multiples(n, divisors + i + 1, k - i - 1, next_lcm);
        }
    }
    return total;
}

long long count_by_inclusion_exclusion(long long n, const long long divisors[],
                                       int k) {
    return count_multiples(n, divisors, k, 1);
}

int main(void) {
    long long n;
    int k;
    if (scanf("%lld %d", &n, &k) != 2 || k < 0) {
        return EXIT_FAILURE;
    }
    long long *divisors = malloc((size_t)k * sizeof *divisors);
    if (divisors == NULL && k > 0) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < k; i++) {
        if (scanf("%lld", &divisors[i]) != 1) {
            free(divisors);
            return EXIT_FAILURE;
        }
    }
    printf("%lld\n", count_by_inclusion_exclusion(n, divisors, k));
    free(divisors);
    return EXIT_SUCCESS;
}
