// Metoda gradientu prostego: szuka minimum wielomianu dwóch zmiennych.
// Wejście: m, m wyrazów c i j, start x y, współczynnik, dokładność, limit.
// Wyjście: liczba kroków i znaleziony punkt albo BRAK.
#include <cmath>
#include <functional>
#include <iomanip>
#include <iostream>
#include <optional>
#include <valarray>
#include <vector>

// Działania na `valarray` wykonują się osobno na każdej współrzędnej.
using Vector = std::valarray<double>;
using Gradient = std::function<Vector(const Vector&)>;

// Dłuższy gradient uznajemy za rozbieżność, zanim dojdzie do przepełnienia.
constexpr double DIVERGENCE_LIMIT = 1e9;

struct Result {
    int step_count;
    Vector point;
};

std::optional<Result> gradient_descent(const Gradient& gradient, Vector point,
                                       double learning_rate, double tolerance,
                                       int max_steps) {
    for (int step_count = 0; step_count <= max_steps; ++step_count) {
        const Vector g = gradient(point);
        const double length = std::sqrt((g * g).sum());
        if (length < tolerance) {
            return Result{step_count, point};
        }
        if (length > DIVERGENCE_LIMIT) {
            break;
        }
        point -= learning_rate * g;
    }
    return std::nullopt;
}

// Wyraz c * x^i * y^j.
struct Term {
    double c;
    int i;
    int j;
};

Vector compute_gradient(const std::vector<Term>& terms, const Vector& point) {
    const double x = point[0];
    const double y = point[1];
    Vector g{0.0, 0.0};
    for (const auto& [c, i, j] : terms) {
        // Wyraz z zerowym wykładnikiem nie zależy od danej zmiennej.
        if (i > 0) {
            g[0] += c * i * std::pow(x, i - 1) * std::pow(y, j);
        }
        if (j > 0) {
            g[1] += c * j * std::pow(x, i) * std::pow(y, j - 1);
        }
    }
    return g;
}

int main() {
    int m = 0;
    std::cin >> m;
    std::vector<Term> terms(m);
    for (auto& [c, i, j] : terms) {
        std::cin >> c >> i >> j;
    }
    Vector start(2);
    double learning_rate = 0;
    double tolerance = 0;
    int max_steps = 0;
    std::cin >> start[0] >> start[1] >> learning_rate >> tolerance >> max_steps;

    const auto gradient = [&terms](const Vector& point) {
        return compute_gradient(terms, point);
    };
    const auto result =
        gradient_descent(gradient, start, learning_rate, tolerance, max_steps);

    if (result) {
        std::cout << result->step_count << '\n';
        std::cout << std::fixed << std::setprecision(6);
        std::cout << result->point[0] << ' ' << result->point[1] << '\n';
    } else {
        std::cout << "BRAK\n";
    }
}
