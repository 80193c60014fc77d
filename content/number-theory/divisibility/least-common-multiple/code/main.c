// Najmniejsza wspólna wielokrotność: oblicza NWW za pomocą NWD.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: NWW wszystkich liczb.
#include <stdio.h>
#include <stdlib.h>

long long compute_gcd(long long a, long long b) {
    while (b != 0) {
        long long remainder = a % b;
        a = b;
        b = remainder;
    }
    return llabs(a);
}

long long compute_lcm(long long a, long long b) {
    if (a == 0 || b == 0) {
        return 0;
    }
    // Najpierw dzielimy, bo iloczyn a * b mógłby przepełnić typ.
    return llabs(a / compute_gcd(a, b) * b);
}

long long compute_lcm_of_all(const long long values[], int count) {
    long long result = 1;
    for (int i = 0; i < count; i++) {
        result = compute_lcm(result, values[i]);
    }
    return result;
}

int main(void) {
    int count;
    if (scanf("%d", &count) != 1 || count < 0) {
        return EXIT_FAILURE;
    }
    long long *values = malloc((size_t)count * sizeof *values);
    if (values == NULL && count > 0) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        if (scanf("%lld", &values[i]) != 1) {
            free(values);
            return EXIT_FAILURE;
        }
    }
    printf("%lld\n", compute_lcm_of_all(values, count));
    free(values);
    return EXIT_SUCCESS;
}
