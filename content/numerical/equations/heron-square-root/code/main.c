// Metoda Herona: przybliża pierwiastek kwadratowy, uśredniając boki.
// Wejście: n, dokładność względna (co najmniej 1e-15), a potem n liczb.
// Wyjście: pierwiastki w osobnych wierszach, BRAK dla liczby ujemnej.
#include <stdio.h>
#include <stdlib.h>

// Wymaga a >= 0.
double compute_sqrt_heron(double a, double epsilon) {
    if (a == 0) {
        return 0.0;
    }
    double x = a > 1 ? a : 1.0;
    double y = a / x;
    // Prostokąt x na y ma pole a, więc pierwiastek leży między y i x.
    while (x - y > epsilon * x) {
        x = (x + y) / 2;
        y = a / x;
    }
    return x;
}

int main(void) {
    int count;
    double epsilon;
    if (scanf("%d %lf", &count, &epsilon) != 2) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        double a;
        if (scanf("%lf", &a) != 1) {
            return EXIT_FAILURE;
        }
        if (a < 0) {
            puts("BRAK");
        } else {
            printf("%.10f\n", compute_sqrt_heron(a, epsilon));
        }
    }
    return EXIT_SUCCESS;
}
