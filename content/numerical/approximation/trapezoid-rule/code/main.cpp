// Metody prostokątów i trapezów: przybliżają całkę z wielomianu od a do b.
// Wejście: stopień, współczynniki od najwyższej potęgi, potem a, b i n >= 1.
// Wyjście: wynik dla n prostokątów środkowych, a niżej dla n trapezów.
#include <functional>
#include <iomanip>
#include <iostream>
#include <vector>

using Integrand = std::function<double(double)>;

double integrate_midpoint(const Integrand& f, double a, double b, int n) {
    const double h = (b - a) / n;
    double total = 0.0;
    for (int i = 0; i < n; i++) {
        total += f(a + (i + 0.5) * h);
    }
    return total * h;
}

double integrate_trapezoid(const Integrand& f, double a, double b, int n) {
    const double h = (b - a) / n;
    // Koniec przedziału należy do jednego trapezu, a inne punkty do dwóch.
    double total = (f(a) + f(b)) / 2;
    for (int i = 1; i < n; i++) {
        total += f(a + i * h);
    }
    return total * h;
}

double evaluate_polynomial(const std::vector<double>& coefficients, double x) {
    double value = 0.0;
    for (const double coefficient : coefficients) {
        value = value * x + coefficient;
    }
    return value;
}

int main() {
    int degree = 0;
    std::cin >> degree;
    std::vector<double> coefficients(degree + 1);
    for (double& coefficient : coefficients) {
        std::cin >> coefficient;
    }
    double a = 0.0;
    double b = 0.0;
    int n = 1;
    std::cin >> a >> b >> n;
    const Integrand f = [&coefficients](double x) {
        return evaluate_polynomial(coefficients, x);
    };
    std::cout << std::fixed << std::setprecision(6);
    std::cout << integrate_midpoint(f, a, b, n) << '\n';
    std::cout << integrate_trapezoid(f, a, b, n) << '\n';
}
