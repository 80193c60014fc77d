// Metoda siecznych: szuka miejsca zerowego wielomianu bez pochodnej.
// Wejście: stopień, współczynniki od najwyższej potęgi, x0, x1, epsilon, delta.
// Wyjście: miejsce zerowe albo BRAK, gdy metoda zawiedzie.
#include <cmath>
#include <functional>
#include <iomanip>
#include <iostream>
#include <optional>
#include <vector>

using RealFunction = std::function<double(double)>;

constexpr int MAX_ITERATIONS = 100;

std::optional<double> find_root_secant(const RealFunction& f, double x0,
                                       double x1, double epsilon,
                                       double delta) {
    double y0 = f(x0);
    double y1 = f(x1);
    for (int i = 0; i < MAX_ITERATIONS; i++) {
        if (y1 == 0) {
            return x1;
        }
        // Sieczna jest pozioma albo nastąpiło przepełnienie.
        if (y1 == y0 || !std::isfinite(y1)) {
            return std::nullopt;
        }
        const double step = y1 * (x1 - x0) / (y1 - y0);
        x0 = x1;
        y0 = y1;
        x1 -= step;
        y1 = f(x1);
        // Stroma sieczna daje mały krok także daleko od miejsca zerowego.
        if (std::abs(step) <= epsilon && std::abs(y1) <= delta) {
            return x1;
        }
    }
    return std::nullopt;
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
    double x0 = 0;
    double x1 = 0;
    double epsilon = 0;
    double delta = 0;
    std::cin >> x0 >> x1 >> epsilon >> delta;
    auto f = [&](double x) { return evaluate_polynomial(coefficients, x); };
    if (const auto root = find_root_secant(f, x0, x1, epsilon, delta)) {
        std::cout << std::fixed << std::setprecision(10) << *root << '\n';
    } else {
        std::cout << "BRAK\n";
    }
}
