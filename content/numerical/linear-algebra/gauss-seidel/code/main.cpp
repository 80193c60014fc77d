// Metody Jacobiego i Gaussa-Seidla: iteracyjnie rozwiązują układ Ax = b.
// Wejście: n, dokładność, limit iteracji, a potem n wierszy macierzy [A | b].
// Wyjście: dla każdej z metod liczba iteracji i niewiadome albo BRAK.
#include <algorithm>
#include <cmath>
#include <iomanip>
#include <iostream>
#include <optional>
#include <vector>

using Vector = std::vector<double>;
using Matrix = std::vector<Vector>;

// Większa zmiana oznacza rozbieżność: przerywamy przed przepełnieniem.
constexpr double DIVERGENCE_LIMIT = 1e100;

enum class Method { jacobi, gauss_seidel };

struct Solution {
    Vector x;
    int iteration_count;
};

std::optional<Solution> solve_iteratively(Method method, const Matrix& a,
                                          const Vector& b, double tolerance,
                                          int max_iterations) {
    const int n = static_cast<int>(b.size());
    for (int i = 0; i < n; i++) {
        if (a[i][i] == 0.0) {
            return std::nullopt;
        }
    }
    Vector x(n);
    for (int iteration = 1; iteration <= max_iterations; iteration++) {
        // Jacobi czyta kopię sprzed iteracji, a Gauss-Seidel bieżące x.
        const Vector previous = x;
        const Vector& source = method == Method::jacobi ? previous : x;
        double max_change = 0.0;
        for (int i = 0; i < n; i++) {
            double total = 0.0;
            for (int j = 0; j < n; j++) {
                if (j != i) {
                    total += a[i][j] * source[j];
                }
            }
            x[i] = (b[i] - total) / a[i][i];
            max_change = std::max(max_change, std::abs(x[i] - previous[i]));
            if (max_change > DIVERGENCE_LIMIT) {
                return std::nullopt;
            }
        }
        if (max_change < tolerance) {
            return Solution{x, iteration};
        }
    }
    return std::nullopt;
}

void print_solution(const std::optional<Solution>& solution) {
    if (!solution) {
        std::cout << "BRAK\n";
        return;
    }
    std::cout << solution->iteration_count;
    for (const double value : solution->x) {
        std::cout << ' ' << std::fixed << std::setprecision(6) << value;
    }
    std::cout << '\n';
}

int main() {
    int n = 0;
    double tolerance = 0.0;
    int max_iterations = 0;
    std::cin >> n >> tolerance >> max_iterations;
    Matrix a(n, Vector(n));
    Vector b(n);
    for (int i = 0; i < n; i++) {
        for (double& value : a[i]) {
            std::cin >> value;
        }
        std::cin >> b[i];
    }
    for (const Method method : {Method::jacobi, Method::gauss_seidel}) {
        print_solution(
            solve_iteratively(method, a, b, tolerance, max_iterations));
    }
}
