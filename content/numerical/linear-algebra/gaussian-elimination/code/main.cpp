// Eliminacja Gaussa: rozwiązuje układ n równań liniowych z n niewiadomymi.
// Wejście: n, potem n wierszy: współczynniki i wyraz wolny równania.
// Wyjście: niewiadome, BRAK (układ sprzeczny) albo INF (nieoznaczony).
#include <algorithm>
#include <cmath>
#include <cstddef>
#include <iomanip>
#include <iostream>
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

// Sprowadza macierz do postaci schodkowej i zwraca rząd jej lewej części.
int gaussian_elimination(Matrix& a, const std::vector<double>& tolerances) {
    const int n = static_cast<int>(a.size());
    int rank = 0;
    for (int k = 0; k < n; k++) {
        // Największy element główny daje mnożniki o module najwyżej 1.
        int pivot_row = rank;
        for (int i = rank + 1; i < n; i++) {
            if (std::abs(a[i][k]) > std::abs(a[pivot_row][k])) {
                pivot_row = i;
            }
        }
        if (std::abs(a[pivot_row][k]) <= tolerances[k]) {
            continue;
        }
        a[rank].swap(a[pivot_row]);
        for (int i = rank + 1; i < n; i++) {
            const double multiplier = a[i][k] / a[rank][k];
            for (int j = k; j <= n; j++) {
                a[i][j] -= multiplier * a[rank][j];
            }
        }
        rank++;
    }
    return rank;
}

// Wymaga postaci schodkowej o rzędzie n.
std::vector<double> substitute_back(const Matrix& a) {
    const int n = static_cast<int>(a.size());
    std::vector<double> x(n);
    for (int i = n - 1; i >= 0; i--) {
        x[i] = a[i][n];
        for (int j = i + 1; j < n; j++) {
            x[i] -= a[i][j] * x[j];
        }
        x[i] /= a[i][i];
    }
    return x;
}

// Wiersze bez elementu głównego to równania postaci 0 = c.
bool is_consistent(const Matrix& a, int rank, double tolerance) {
    return std::all_of(a.begin() + rank, a.end(), [tolerance](const Row& row) {
        return std::abs(row.back()) <= tolerance;
    });
}

int main() {
    int n = 0;
    std::cin >> n;
    Matrix a(n, Row(n + 1));
    for (Row& row : a) {
        for (double& value : row) {
            std::cin >> value;
        }
    }
    const std::vector<double> tolerances = compute_tolerances(a);
    const int rank = gaussian_elimination(a, tolerances);
    if (rank < n) {
        std::cout << (is_consistent(a, rank, tolerances[n]) ? "INF" : "BRAK")
                  << '\n';
        return 0;
    }
    const std::vector<double> x = substitute_back(a);
    std::cout << std::fixed << std::setprecision(6);
    for (int i = 0; i < n; i++) {
        std::cout << x[i] << (i + 1 < n ? ' ' : '\n');
    }
}
