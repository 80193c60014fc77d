// Algorytm Strassena: mnoży dwie macierze kwadratowe liczb całkowitych.
// Wejście: n, a potem n wierszy macierzy A i n wierszy macierzy B.
// Wyjście: n wierszy iloczynu AB.
#include <array>
#include <cstddef>
#include <iostream>
#include <vector>

using Matrix = std::vector<std::vector<long long>>;

// Bloki o takim lub mniejszym boku taniej jest mnożyć z definicji.
constexpr std::size_t THRESHOLD = 16;

Matrix create_matrix(std::size_t size) {
    return Matrix(size, std::vector<long long>(size));
}

Matrix operator+(Matrix a, const Matrix& b) {
    for (std::size_t i = 0; i < a.size(); i++) {
        for (std::size_t j = 0; j < a.size(); j++) {
            a[i][j] += b[i][j];
        }
    }
    return a;
}

Matrix operator-(Matrix a, const Matrix& b) {
    for (std::size_t i = 0; i < a.size(); i++) {
        for (std::size_t j = 0; j < a.size(); j++) {
            a[i][j] -= b[i][j];
        }
    }
    return a;
}

Matrix multiply_naive(const Matrix& a, const Matrix& b) {
    Matrix c = create_matrix(a.size());
    for (std::size_t i = 0; i < a.size(); i++) {
        for (std::size_t k = 0; k < a.size(); k++) {
            for (std::size_t j = 0; j < a.size(); j++) {
                c[i][j] += a[i][k] * b[k][j];
            }
        }
    }
    return c;
}

// Część bloku wystającą poza macierz wypełnia zerami.
Matrix copy_block(const Matrix& matrix, std::size_t top, std::size_t left,
                  std::size_t size) {
    Matrix block = create_matrix(size);
    for (std::size_t i = 0; i < size && top + i < matrix.size(); i++) {
        for (std::size_t j = 0; j < size && left + j < matrix.size(); j++) {
            block[i][j] = matrix[top + i][left + j];
        }
    }
    return block;
}

std::array<Matrix, 4> split_blocks(const Matrix& matrix) {
    const std::size_t half = matrix.size() / 2;
    return {
        copy_block(matrix, 0, 0, half),
        copy_block(matrix, 0, half, half),
        copy_block(matrix, half, 0, half),
        copy_block(matrix, half, half, half),
    };
}

Matrix join_blocks(const Matrix& c11, const Matrix& c12, const Matrix& c21,
                   const Matrix& c22) {
    const std::size_t half = c11.size();
    Matrix c = create_matrix(2 * half);
    for (std::size_t i = 0; i < half; i++) {
        for (std::size_t j = 0; j < half; j++) {
            c[i][j] = c11[i][j];
            c[i][half + j] = c12[i][j];
            c[half + i][j] = c21[i][j];
            c[half + i][half + j] = c22[i][j];
        }
    }
    return c;
}

// Bok obu macierzy musi być potęgą dwójki.
Matrix multiply_blocks(const Matrix& a, const Matrix& b) {
    if (a.size() <= THRESHOLD) {
        return multiply_naive(a, b);
    }
    const auto [a11, a12, a21, a22] = split_blocks(a);
    const auto [b11, b12, b21, b22] = split_blocks(b);

    const Matrix m1 = multiply_blocks(a11 + a22, b11 + b22);
    const Matrix m2 = multiply_blocks(a21 + a22, b11);
    const Matrix m3 = multiply_blocks(a11, b12 - b22);
    const Matrix m4 = multiply_blocks(a22, b21 - b11);
    const Matrix m5 = multiply_blocks(a11 + a12, b22);
    const Matrix m6 = multiply_blocks(a21 - a11, b11 + b12);
    const Matrix m7 = multiply_blocks(a12 - a22, b21 + b22);

    return join_blocks(m1 + m4 - m5 + m7, m3 + m5, m2 + m4, m1 - m2 + m3 + m6);
}

Matrix strassen(const Matrix& a, const Matrix& b) {
    // Dopisane zera nie zmieniają lewego górnego rogu iloczynu.
    std::size_t size = 1;
    while (size < a.size()) {
        size *= 2;
    }
    const Matrix padded_a = copy_block(a, 0, 0, size);
    const Matrix padded_b = copy_block(b, 0, 0, size);
    return copy_block(multiply_blocks(padded_a, padded_b), 0, 0, a.size());
}

Matrix read_matrix(std::size_t n) {
    Matrix matrix = create_matrix(n);
    for (auto& row : matrix) {
        for (long long& value : row) {
            std::cin >> value;
        }
    }
    return matrix;
}

int main() {
    std::size_t n = 0;
    std::cin >> n;
    const Matrix a = read_matrix(n);
    const Matrix b = read_matrix(n);
    for (const auto& row : strassen(a, b)) {
        for (std::size_t j = 0; j < n; j++) {
            std::cout << row[j] << (j + 1 < n ? ' ' : '\n');
        }
    }
}
