// Wyznacznik macierzy: oblicza go eliminacją Gaussa.
// Wejście: n, potem n wierszy po n liczb rzeczywistych.
// Wyjście: wyznacznik z sześcioma cyframi po kropce.
#include <algorithm>
#include <cmath>
#include <cstddef>
#include <iomanip>
#include <iostream>
#include <vector>

using Row = std::vector<double>;
using Matrix = std::vector<Row>;

// Nadpisuje podaną macierz.
double compute_determinant(Matrix& a) {
    const std::size_t n = a.size();
    double determinant = 1.0;
    for (std::size_t k = 0; k < n; k++) {
        const auto is_smaller = [k](const Row& first, const Row& second) {
            return std::abs(first[k]) < std::abs(second[k]);
        };
        const auto top_row = a.begin() + k;
        const auto pivot_row = std::max_element(top_row, a.end(), is_smaller);
        // Progu nie stosujemy: mały czynnik nie oznacza małego iloczynu.
        if ((*pivot_row)[k] == 0.0) {
            return 0.0;
        }
        if (pivot_row != top_row) {
            std::iter_swap(top_row, pivot_row);
            determinant = -determinant;
        }
        determinant *= a[k][k];
        // Odejmowanie wielokrotności wiersza zachowuje wyznacznik.
        for (std::size_t i = k + 1; i < n; i++) {
            const double multiplier = a[i][k] / a[k][k];
            for (std::size_t j = k; j < n; j++) {
                a[i][j] -= multiplier * a[k][j];
            }
        }
    }
    return determinant;
}

int main() {
    std::size_t n = 0;
    std::cin >> n;
    Matrix a(n, Row(n));
    for (Row& row : a) {
        for (double& value : row) {
            std::cin >> value;
        }
    }
    std::cout << std::fixed << std::setprecision(6);
    std::cout << compute_determinant(a) << '\n';
}
