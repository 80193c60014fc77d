// Metoda węgierska: najtańszy przydział różnych kolumn do wierszy tabeli.
// Wejście: n i m (n <= m), a potem n wierszy po m kosztów.
// Wyjście: najmniejszy koszt, a pod nim kolumny kolejnych wierszy.
#include <iostream>
#include <limits>
#include <vector>

constexpr long long INF = std::numeric_limits<long long>::max();
constexpr int NONE = -1;

using Matrix = std::vector<std::vector<long long>>;

class Hungarian {
public:
    explicit Hungarian(const Matrix& costs)
        : n_(static_cast<int>(costs.size())),
          m_(costs.empty() ? 0 : static_cast<int>(costs[0].size())), u_(n_),
          v_(m_), column_of_row_(n_, NONE), row_of_column_(m_, NONE),
          previous_rows_(m_) {
        for (int row = 0; row < n_; ++row) {
            augment_matching(find_free_column(costs, row));
        }
    }

    int get_column(int row) const { return column_of_row_[row]; }

private:
    int n_;
    int m_;
    std::vector<long long> u_; // Potencjały wierszy.
    std::vector<long long> v_; // Potencjały kolumn.
    std::vector<int> column_of_row_;
    std::vector<int> row_of_column_;
    std::vector<int> previous_rows_;

    int find_free_column(const Matrix& costs, int start_row) {
        // Zapas: najmniejszy koszt zredukowany w odwiedzonych wierszach.
        std::vector<long long> slack(m_, INF);
        std::vector<bool> visited(m_);
        int row = start_row;
        int column;
        do {
            column = NONE;
            for (int j = 0; j < m_; ++j) {
                if (visited[j]) {
                    continue;
                }
                const long long reduced_cost = costs[row][j] - u_[row] - v_[j];
                if (reduced_cost < slack[j]) {
                    slack[j] = reduced_cost;
                    previous_rows_[j] = row;
                }
                if (column == NONE || slack[j] < slack[column]) {
                    column = j;
                }
            }
            // Zmiana potencjałów tworzy nowe zero i zachowuje zera w parach.
            const long long delta = slack[column];
            u_[start_row] += delta;
            for (int j = 0; j < m_; ++j) {
                if (visited[j]) {
                    u_[row_of_column_[j]] += delta;
                    v_[j] -= delta;
                } else {
                    slack[j] -= delta;
                }
            }
            visited[column] = true;
            row = row_of_column_[column];
        } while (row != NONE);
        return column;
    }

    // Wiersze ze ścieżki biorą nowe kolumny i zwalniają dotychczasowe.
    void augment_matching(int column) {
        while (column != NONE) {
            const int row = previous_rows_[column];
            const int released_column = column_of_row_[row];
            column_of_row_[row] = column;
            row_of_column_[column] = row;
            column = released_column;
        }
    }
};

int main() {
    std::ios::sync_with_stdio(false);
    int n, m;
    std::cin >> n >> m;
    Matrix costs(n, std::vector<long long>(m));
    for (auto& row : costs) {
        for (long long& cost : row) {
            std::cin >> cost;
        }
    }

    const Hungarian assignment(costs);

    long long total_cost = 0;
    for (int row = 0; row < n; ++row) {
        total_cost += costs[row][assignment.get_column(row)];
    }
    std::cout << total_cost << '\n';
    for (int row = 0; row < n; ++row) {
        std::cout << assignment.get_column(row) << (row + 1 < n ? ' ' : '\n');
    }
}
