// Sumowanie Kahana: dodaje liczby, odzyskując błędy zaokrągleń.
// Wejście: n, a potem n liczb rzeczywistych.
// Wyjście: zwykła suma, a pod nią suma Kahana.
#include <stdio.h>
#include <stdlib.h>

// Nie kompiluj z opcją `-ffast-math`: pozwala ona usunąć poprawkę.
double compute_kahan_sum(const double values[], size_t count) {
    double sum = 0.0;
    double compensation = 0.0;
    for (size_t i = 0; i < count; i++) {
        double term = values[i] + compensation;
        double next_sum = sum + term;
        // W nawiasie jest to, o ile suma naprawdę urosła.
        compensation = term - (next_sum - sum);
        sum = next_sum;
    }
    return sum;
}

double compute_naive_sum(const double values[], size_t count) {
    double sum = 0.0;
    for (size_t i = 0; i < count; i++) {
        sum += values[i];
    }
    return sum;
}

int main(void) {
    size_t count;
    if (scanf("%zu", &count) != 1) {
        return EXIT_FAILURE;
    }
    double *values = calloc(count, sizeof *values);
    if (values == NULL && count > 0) {
        return EXIT_FAILURE;
    }
    for (size_t i = 0; i < count; i++) {
        if (scanf("%lf", &values[i]) != 1) {
            free(values);
            return EXIT_FAILURE;
        }
    }
    printf("%.6f\n", compute_naive_sum(values, count));
    printf("%.6f\n", compute_kahan_sum(values, count));
    free(values);
    return EXIT_SUCCESS;
}
