// Metody Eulera i Rungego-Kutty: rozwiązują równanie y' = t - y.
// Wejście: chwile a i b, wartość y(a) oraz liczba kroków n >= 1.
// Wyjście: y(b) według metody Eulera, a niżej według RK4.
#include <stdio.h>
#include <stdlib.h>

typedef double (*Derivative)(double t, double y);

double solve_euler(Derivative f, double a, double b, double y0, int n) {
    double h = (b - a) / n;
    double y = y0;
    for (int i = 0; i < n; i++) {
        y += h * f(a + i * h, y);
    }
    return y;
}

double solve_runge_kutta(Derivative f, double a, double b, double y0, int n) {
    double h = (b - a) / n;
    double y = y0;
    for (int i = 0; i < n; i++) {
        double t = a + i * h;
        // Każda próba wychodzi z (t, y), z nachyleniem z poprzedniej próby.
        double k1 = f(t, y);
        double k2 = f(t + h / 2, y + k1 * h / 2);
        double k3 = f(t + h / 2, y + k2 * h / 2);
        double k4 = f(t + h, y + k3 * h);
        y += h * (k1 + 2 * k2 + 2 * k3 + k4) / 6;
    }
    return y;
}

static double evaluate_slope(double t, double y) {
    return t - y;
}

int main(void) {
    double a;
    double b;
    double y0;
    int n;
    if (scanf("%lf %lf %lf %d", &a, &b, &y0, &n) != 4 || n < 1) {
        return EXIT_FAILURE;
    }
    printf("%.6f\n", solve_euler(evaluate_slope, a, b, y0, n));
    printf("%.6f\n", solve_runge_kutta(evaluate_slope, a, b, y0, n));
    return EXIT_SUCCESS;
}
