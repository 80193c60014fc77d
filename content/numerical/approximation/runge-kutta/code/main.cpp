// Metody Eulera i Rungego-Kutty: rozwiązują równanie y' = t - y.
// Wejście: chwile a i b, wartość y(a) oraz liczba kroków n >= 1.
// Wyjście: y(b) według metody Eulera, a niżej według RK4.
#include <iomanip>
#include <iostream>

template <typename Derivative>
double solve_euler(Derivative f, double a, double b, double y0, int n) {
    const double h = (b - a) / n;
    double y = y0;
    for (int i = 0; i < n; i++) {
        y += h * f(a + i * h, y);
    }
    return y;
}

template <typename Derivative>
double solve_runge_kutta(Derivative f, double a, double b, double y0, int n) {
    const double h = (b - a) / n;
    double y = y0;
    for (int i = 0; i < n; i++) {
        const double t = a + i * h;
        // Każda próba wychodzi z (t, y), z nachyleniem z poprzedniej próby.
        const double k1 = f(t, y);
        const double k2 = f(t + h / 2, y + k1 * h / 2);
        const double k3 = f(t + h / 2, y + k2 * h / 2);
        const double k4 = f(t + h, y + k3 * h);
        y += h * (k1 + 2 * k2 + 2 * k3 + k4) / 6;
    }
    return y;
}

double evaluate_slope(double t, double y) {
    return t - y;
}

int main() {
    double a = 0.0;
    double b = 0.0;
    double y0 = 0.0;
    int n = 1;
    std::cin >> a >> b >> y0 >> n;
    std::cout << std::fixed << std::setprecision(6);
    std::cout << solve_euler(evaluate_slope, a, b, y0, n) << '\n';
    std::cout << solve_runge_kutta(evaluate_slope, a, b, y0, n) << '\n';
}
