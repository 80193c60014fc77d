// Metoda Simpsona: przybliża całkę z funkcji e^(-x^2) od a do b.
// Wejście: granice a i b oraz liczba par pasków m >= 1.
// Wyjście: przybliżenie z dziewięcioma cyframi po kropce.
#include <math.h>
#include <stdio.h>
#include <stdlib.h>

typedef double (*Integrand)(double x);

double integrate_simpson(Integrand f, double a, double b, int pair_count) {
    int n = 2 * pair_count;
    double h = (b - a) / n;
    double total = f(a) + f(b);
    for (int i = 1; i < n; i++) {
        // Środek pary ma wagę 4, a punkt wspólny dwóch par 1 + 1.
        int weight = i % 2 == 1 ? 4 : 2;
        total += weight * f(a + i * h);
    }
    return total * h / 3;
}

static double evaluate_gaussian(double x) {
    return exp(-x * x);
}

int main(void) {
    double a;
    double b;
    int pair_count;
    if (scanf("%lf %lf %d", &a, &b, &pair_count) != 3 || pair_count < 1) {
        return EXIT_FAILURE;
    }
    printf("%.9f\n", integrate_simpson(evaluate_gaussian, a, b, pair_count));
    return EXIT_SUCCESS;
}
