// Schemat Hornera: oblicza W(c) i dzieli wielomian W przez x - c.
// Wejście: stopień n, n + 1 współczynników od najwyższej potęgi, punkt c.
// Wyjście: W(c) iteracyjnie, W(c) rekurencyjnie, współczynniki ilorazu.
#include <stdio.h>
#include <stdlib.h>

#define MAX_DEGREE 500

long long horner(const long long coefficients[], int degree, long long x) {
    long long value = coefficients[0];
    for (int i = 1; i <= degree; i++) {
        // Mnożenie podnosi o jeden wykładniki wcześniejszych wyrazów.
        value = value * x + coefficients[i];
    }
    return value;
}

long long horner_recursive(const long long coefficients[], int degree,
                           long long x) {
    if (degree == 0) {
        return coefficients[0];
    }
    long long value = horner_recursive(coefficients, degree - 1, x);
    return value * x + coefficients[degree];
}

// Wyniki pośrednie schematu, bez ostatniego, tworzą iloraz.
void divide_by_binomial(const long long coefficients[], int degree, long long c,
                        long long quotient[]) {
    long long value = 0;
    for (int i = 0; i < degree; i++) {
        value = value * c + coefficients[i];
        quotient[i] = value;
    }
}

int main(void) {
    int degree;
    if (scanf("%d", &degree) != 1 || degree < 0 || degree > MAX_DEGREE) {
        return EXIT_FAILURE;
    }
    long long coefficients[MAX_DEGREE + 1] = {0};
    for (int i = 0; i <= degree; i++) {
        if (scanf("%lld", &coefficients[i]) != 1) {
            return EXIT_FAILURE;
        }
    }
    long long c;
    if (scanf("%lld", &c) != 1) {
        return EXIT_FAILURE;
    }

    printf("%lld\n", horner(coefficients, degree, c));
    printf("%lld\n", horner_recursive(coefficients, degree, c));
    long long quotient[MAX_DEGREE];
    divide_by_binomial(coefficients, degree, c, quotient);
    for (int i = 0; i < degree; i++) {
        printf("%s%lld", i > 0 ? " " : "", quotient[i]);
    }
    putchar('\n');
    return EXIT_SUCCESS;
}
