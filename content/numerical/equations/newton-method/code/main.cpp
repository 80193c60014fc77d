// Metoda Newtona: przybliża miejsce zerowe wielomianu kolejnymi stycznymi.
// Wejście: stopień, współczynniki od najwyższej potęgi, start, dokładność.
// Wyjście: miejsce zerowe albo BRAK, gdy metoda zawiedzie.
#include <cmath>
#include <cstddef>
#include <functional>
#include <iomanip>
#include <iostream>
#include <optional>
#include <vector>

using RealFunction = std::function<double(double)>;

constexpr int MAX_ITERATIONS = 100;

std::optional<double> find_root_newton(const RealFunction& f,
                                       const RealFunction& derivative, double x,
                                       double epsilon) {
    for (int i = 0; i < MAX_ITERATIONS; i++) {
        const double value = f(x);
        if (value == 0) {
            return x;
        }
        const double slope = derivative(x);
        // Pozioma styczna nie przecina osi, a pionowa dałaby zerowy krok.
        if (slope == 0 || !std::isfinite(slope)) {
            return std::nullopt;
        }
        const double step = value / slope;
        x -= step;
        if (std::abs(step) <= epsilon) {
            return x;
        }
    }
    return std::nullopt;
}

struct Polynomial {
    std::vector<double> coefficients;

    double operator()(double x) const {
        double value = 0.0;
        for (const double coefficient : coefficients) {
            value = value * x + coefficient;
        }
        return value;
    }
};

Polynomial differentiate_polynomial(const Polynomial& f) {
    const std::size_t degree = f.coefficients.size() - 1;
    Polynomial derivative;
    for (std::size_t i = 0; i < degree; i++) {
        derivative.coefficients.push_back((degree - i) * f.coefficients[i]);
    }
    return derivative;
}

int main() {
    std::size_t degree = 0;
    std::cin >> degree;
    Polynomial f{std::vector<double>(degree + 1)};
    for (double& coefficient : f.coefficients) {
        std::cin >> coefficient;
    }
    double start = 0;
    double epsilon = 0;
    std::cin >> start >> epsilon;
    const Polynomial derivative = differentiate_polynomial(f);
    if (const auto root = find_root_newton(f, derivative, start, epsilon)) {
        std::cout << std::fixed << std::setprecision(10) << *root << '\n';
    } else {
        std::cout << "BRAK\n";
    }
}
