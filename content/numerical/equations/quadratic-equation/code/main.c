// Równanie kwadratowe: wyznacza pierwiastki stabilnym wzorem.
// Wejście: n, a potem n trójek współczynników a, b, c (a różne od 0).
// Wyjście: dla każdego równania pierwiastki rosnąco albo BRAK.
#include <math.h>
#include <stdio.h>
#include <stdlib.h>

// Wpisuje pierwiastki do tablicy roots i zwraca ich liczbę.
int solve_quadratic(double a, double b, double c, double roots[2]) {
    double discriminant = b * b - 4 * a * c;
    if (discriminant < 0) {
        return 0;
    }
    if (discriminant == 0) {
        roots[0] = -b / (2 * a);
        return 1;
    }
    // Oba składniki mają ten sam znak, więc ich cyfry się nie znoszą.
    double offset = b < 0 ? sqrt(discriminant) : -sqrt(discriminant);
    double q = (-b + offset) / 2;
    double x1 = q / a;
    // Iloczyn pierwiastków wynosi c / a.
    double x2 = c / q;
    roots[0] = fmin(x1, x2);
    roots[1] = fmax(x1, x2);
    return 2;
}

static void print_roots(const double roots[], int root_count) {
    if (root_count == 0) {
        puts("BRAK");
        return;
    }
    for (int i = 0; i < root_count; i++) {
        // Ujemne zero wypisujemy bez minusa.
        double root = roots[i] == 0 ? 0.0 : roots[i];
        printf("%s%.10f", i > 0 ? " " : "", root);
    }
    putchar('\n');
}

int main(void) {
    int equation_count;
    if (scanf("%d", &equation_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < equation_count; i++) {
        double a, b, c;
        if (scanf("%lf %lf %lf", &a, &b, &c) != 3) {
            return EXIT_FAILURE;
        }
        double roots[2] = {0};
        int root_count = solve_quadratic(a, b, c, roots);
        print_roots(roots, root_count);
    }
    return EXIT_SUCCESS;
}
