// Metoda bisekcji: szuka miejsca zerowego wielomianu w przedziale [a, b].
// Wejście: stopień, współczynniki od najwyższej potęgi, a, b, dokładność.
// Wyjście: miejsce zerowe albo BRAK, gdy na końcach nie ma zmiany znaku.
#include <functional>
#include <iomanip>
#include <iostream>
#include <optional>
#include <vector>

using RealFunction = std::function<double(double)>;

std::optional<double> find_root_bisection(const RealFunction& f, double a,
                                          double b, double epsilon) {
    const double left_value = f(a);
    const double right_value = f(b);
    if (left_value == 0 || right_value == 0) {
        return left_value == 0 ? a : b;
    }
    const bool is_left_negative = left_value < 0;
    if ((right_value < 0) == is_left_negative) {
        return std::nullopt;
    }
    // Niezmiennik: f(a) i f(b) mają różne znaki.
    while (b - a > 2 * epsilon) {
        const double midpoint = (a + b) / 2;
        const double value = f(midpoint);
        // Środek równy końcowi oznacza, że przedziału nie da się skrócić.
        if (value == 0 || midpoint == a || midpoint == b) {
            return midpoint;
        }
        if ((value < 0) == is_left_negative) {
            a = midpoint;
        } else {
            b = midpoint;
        }
    }
    return (a + b) / 2;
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
    double a = 0;
    double b = 0;
    double epsilon = 0;
    std::cin >> a >> b >> epsilon;
    auto f = [&](double x) { return evaluate_polynomial(coefficients, x); };
    if (const auto root = find_root_bisection(f, a, b, epsilon)) {
        std::cout << std::fixed << std::setprecision(10) << *root << '\n';
    } else {
        std::cout << "BRAK\n";
    }
}
