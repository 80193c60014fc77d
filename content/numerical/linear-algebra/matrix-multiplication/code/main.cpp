// Mnożenie macierzy: oblicza iloczyn dwóch macierzy liczb całkowitych.
// Wejście: n, m, p, potem wierszami macierze A (n x m) i B (m x p).
// Wyjście: iloczyn AB, n wierszy po p liczb.
#include <cstddef>
#include <iostream>
#include <vector>

using Row = std::vector<long long>;
using Matrix = std::vector<Row>;

Matrix multiply_matrices(const Matrix& a, const Matrix& b) {
    const std::size_t n = a.size();
    const std::size_t m = b.size();
    const std::size_t p = b.front().size();
    Matrix c(n, Row(p));
    for (std::size_t i = 0; i < n; i++) {
        for (std::size_t j = 0; j < p; j++) {
            // Indeks k biegnie wzdłuż wiersza A i w dół kolumny B.
            long long sum = 0;
            for (std::size_t k = 0; k < m; k++) {
                sum += a[i][k] * b[k][j];
            }
            c[i][j] = sum;
        }
    }
    return c;
}

Matrix read_matrix(int row_count, int column_count) {
    Matrix matrix(row_count, Row(column_count));
    for (Row& row : matrix) {
        for (long long& value : row) {
            std::cin >> value;
        }
    }
    return matrix;
}

int main() {
    int n = 1;
    int m = 1;
    int p = 1;
    std::cin >> n >> m >> p;
    const Matrix a = read_matrix(n, m);
    const Matrix b = read_matrix(m, p);
    for (const Row& row : multiply_matrices(a, b)) {
        for (int j = 0; j < p; j++) {
            std::cout << row[j] << (j + 1 < p ? ' ' : '\n');
        }
    }
}
