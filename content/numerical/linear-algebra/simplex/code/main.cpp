// Algorytm sympleks: maksymalizuje cx przy warunkach Ax <= b oraz x >= 0.
// Wejście: n i m, potem n współczynników c oraz m wierszy macierzy [A | b].
// Wyjście: maksimum i wartości zmiennych albo BRAK, albo INF.
#include <algorithm>
#include <iomanip>
#include <iostream>
#include <limits>
#include <optional>
#include <vector>

using Vector = std::vector<double>;
using Matrix = std::vector<Vector>;

constexpr double EPSILON = 1e-9;

enum class Status { optimal, infeasible, unbounded };

struct Solution {
    Status status;
    double value = 0.0;
    Vector x = {};
};

// Wiersz m opisuje cel, a kolumna p prawe strony.
class Tableau {
public:
    Tableau(const Matrix& a, const Vector& b, const Vector& c)
        : n(static_cast<int>(c.size())), m(static_cast<int>(b.size())),
          p(n + m), rows(m + 1, Vector(p + 1)), basis(m) {
        for (int i = 0; i < m; i++) {
            std::copy(a[i].begin(), a[i].end(), rows[i].begin());
            rows[i][n + i] = 1.0;
            rows[i][p] = b[i];
            basis[i] = n + i;
        }
        for (int j = 0; j < n; j++) {
            rows[m][j] = -c[j];
        }
    }

    // Usuwa ujemne prawe strony, o ile warunki nie są sprzeczne.
    bool make_feasible() {
        while (const auto row = find_infeasible_row()) {
            const auto column = find_negative_column(*row);
            if (!column) {
                return false;
            }
            apply_pivot(*row, *column);
        }
        return true;
    }

    // Dochodzi do optimum, o ile funkcja celu jest ograniczona.
    bool maximize_objective() {
        while (const auto column = find_negative_column(m)) {
            const auto row = find_leaving_row(*column);
            if (!row) {
                return false;
            }
            apply_pivot(*row, *column);
        }
        return true;
    }

    Solution get_solution() const {
        Vector x(p);
        for (int i = 0; i < m; i++) {
            x[basis[i]] = rows[i][p];
        }
        x.resize(n);
        return {Status::optimal, rows[m][p], x};
    }

private:
    int n;
    int m;
    int p;
    Matrix rows;
    std::vector<int> basis;

    // Reguła Blanda: najmniejszy numer zmiennej chroni przed zapętleniem.
    int choose_by_bland(std::optional<int> best, int row) const {
        return !best || basis[row] < basis[*best] ? row : *best;
    }

    std::optional<int> find_negative_column(int row) const {
        for (int j = 0; j < p; j++) {
            if (rows[row][j] < -EPSILON) {
                return j;
            }
        }
        return std::nullopt;
    }

    std::optional<int> find_infeasible_row() const {
        std::optional<int> best;
        for (int i = 0; i < m; i++) {
            if (rows[i][p] < -EPSILON) {
                best = choose_by_bland(best, i);
            }
        }
        return best;
    }

    std::optional<int> find_leaving_row(int column) const {
        std::optional<int> best;
        double min_ratio = std::numeric_limits<double>::infinity();
        for (int i = 0; i < m; i++) {
            if (rows[i][column] <= EPSILON) {
                continue;
            }
            const double ratio = rows[i][p] / rows[i][column];
            if (ratio < min_ratio - EPSILON) {
                min_ratio = ratio;
                best = i;
            } else if (ratio <= min_ratio + EPSILON) {
                best = choose_by_bland(best, i);
            }
        }
        return best;
    }

    void apply_pivot(int row, int column) {
        const double pivot = rows[row][column];
        for (double& value : rows[row]) {
            value /= pivot;
        }
        for (int i = 0; i <= m; i++) {
            if (i == row) {
                continue;
            }
            const double factor = rows[i][column];
            for (int j = 0; j <= p; j++) {
                rows[i][j] -= factor * rows[row][j];
            }
        }
        basis[row] = column;
    }
};

Solution simplex(const Matrix& a, const Vector& b, const Vector& c) {
    Tableau tableau(a, b, c);
    if (!tableau.make_feasible()) {
        return {Status::infeasible};
    }
    if (!tableau.maximize_objective()) {
        return {Status::unbounded};
    }
    return tableau.get_solution();
}

Vector read_values(int count) {
    Vector values(count);
    for (double& value : values) {
        std::cin >> value;
    }
    return values;
}

int main() {
    int n = 0;
    int m = 0;
    std::cin >> n >> m;
    const Vector c = read_values(n);
    Matrix a(m);
    Vector b(m);
    for (int i = 0; i < m; i++) {
        a[i] = read_values(n);
        std::cin >> b[i];
    }
    const auto [status, value, x] = simplex(a, b, c);
    if (status == Status::optimal) {
        std::cout << std::fixed << std::setprecision(6) << value << '\n';
        for (int j = 0; j < n; j++) {
            std::cout << x[j] << (j + 1 < n ? ' ' : '\n');
        }
    } else {
        std::cout << (status == Status::infeasible ? "BRAK" : "INF") << '\n';
    }
}
