// Macierz odwrotna: wyznacza ją metodą Gaussa-Jordana.
// Wejście: n, potem n wierszy po n liczb rzeczywistych.
// Wyjście: wiersze macierzy odwrotnej albo BRAK dla macierzy osobliwej.
#include <algorithm>
#include <cmath>
#include <cstddef>
#include <iomanip>
#include <iostream>
#include <optional>
#include <vector>

using Row = std::vector<double>;
using Matrix = std::vector<Row>;

// Względny próg zera, z zapasem na narastanie błędów zaokrągleń.
constexpr double EPSILON = 1e-11;

// Próg zera każdej kolumny, proporcjonalny do jej największego modułu.
std::vector<double> compute_tolerances(const Matrix& a) {
    std::vector<double> tolerances(a.front().size());
    for (const auto& row : a) {
        for (std::size_t j = 0; j < row.size(); j++) {
            tolerances[j] = std::max(tolerances[j], EPSILON * std::abs(row[j]));
        }
    }
    return tolerances;
}

std::optional<Matrix> invert_matrix(Matrix a) {
    const int n = static_cast<int>(a.size());
    // Z prawej strony dopisujemy macierz jednostkową.
    for (int i = 0; i < n; i++) {
        a[i].resize(2 * n);
        a[i][n + i] = 1.0;
    }
    const std::vector<double> tolerances = compute_tolerances(a);
    for (int k = 0; k < n; k++) {
        int pivot_row = k;
        for (int i = k + 1; i < n; i++) {
            if (std::abs(a[i][k]) > std::abs(a[pivot_row][k])) {
                pivot_row = i;
            }
        }
        const double pivot = a[pivot_row][k];
        if (std::abs(pivot) <= tolerances[k]) {
            return std::nullopt;
        }
        a[k].swap(a[pivot_row]);
        for (double& value : a[k]) {
            value /= pivot;
        }
        // Zerujemy kolumnę zarówno pod przekątną, jak i nad nią.
        for (int i = 0; i < n; i++) {
            if (i == k) {
                continue;
            }
            const double multiplier = a[i][k];
            for (int j = k; j < 2 * n; j++) {
                a[i][j] -= multiplier * a[k][j];
            }
        }
    }
    for (Row& row : a) {
        row.erase(row.begin(), row.begin() + n);
    }
    return a;
}

int main() {
    int n = 0;
    std::cin >> n;
    Matrix matrix(n, Row(n));
    for (Row& row : matrix) {
        for (double& value : row) {
            std::cin >> value;
        }
    }
    const std::optional<Matrix> inverse = invert_matrix(matrix);
    if (!inverse) {
        std::cout << "BRAK\n";
        return 0;
    }
    std::cout << std::fixed << std::setprecision(6);
    for (const Row& row : *inverse) {
        for (int j = 0; j < n; j++) {
            std::cout << row[j] << (j + 1 < n ? ' ' : '\n');
        }
    }
}
