// Przekształcenia afiniczne: składa je w jedną macierz i przelicza punkty.
// Wejście: k i n, k przekształceń (T e f, S a d, H b, R stopnie), n par x y.
// Wyjście: dwa górne wiersze macierzy, a potem przekształcone punkty.
#include <array>
#include <cmath>
#include <iomanip>
#include <iostream>
#include <stdexcept>
#include <string>

using Matrix = std::array<std::array<double, 3>, 3>;

struct Point {
    double x = 0;
    double y = 0;
};

constexpr double PI = 3.14159265358979323846;
constexpr Matrix IDENTITY = {{{1, 0, 0}, {0, 1, 0}, {0, 0, 1}}};

Matrix create_translation(double dx, double dy) {
    return {{{1, 0, dx}, {0, 1, dy}, {0, 0, 1}}};
}

Matrix create_scaling(double scale_x, double scale_y) {
    return {{{scale_x, 0, 0}, {0, scale_y, 0}, {0, 0, 1}}};
}

Matrix create_shear(double factor) {
    return {{{1, factor, 0}, {0, 1, 0}, {0, 0, 1}}};
}

Matrix create_rotation(double degrees) {
    const double radians = degrees * PI / 180;
    const double sine = std::sin(radians);
    const double cosine = std::cos(radians);
    return {{{cosine, -sine, 0}, {sine, cosine, 0}, {0, 0, 1}}};
}

// Punkt jest kolumną, więc późniejszy ruch stoi w iloczynie po lewej stronie.
Matrix compose_transforms(const Matrix& first, const Matrix& second) {
    Matrix product{};
    for (int i = 0; i < 3; i++) {
        for (int j = 0; j < 3; j++) {
            for (int k = 0; k < 3; k++) {
                product[i][j] += second[i][k] * first[k][j];
            }
        }
    }
    return product;
}

Point transform_point(const Matrix& matrix, Point point) {
    const auto [a, b, e] = matrix[0];
    const auto [c, d, f] = matrix[1];
    return {a * point.x + b * point.y + e, c * point.x + d * point.y + f};
}

Matrix read_transform(std::istream& input) {
    char symbol = 0;
    double first = 0;
    double second = 0;
    input >> symbol >> first;
    switch (symbol) {
        case 'T':
            input >> second;
            return create_translation(first, second);
        case 'S':
            input >> second;
            return create_scaling(first, second);
        case 'H':
            return create_shear(first);
        case 'R':
            return create_rotation(first);
        default:
            throw std::invalid_argument(std::string("Unknown symbol: ") +
                                        symbol);
    }
}

int main() {
    int transform_count = 0;
    int point_count = 0;
    std::cin >> transform_count >> point_count;
    Matrix matrix = IDENTITY;
    for (int i = 0; i < transform_count; i++) {
        matrix = compose_transforms(matrix, read_transform(std::cin));
    }
    std::cout << std::fixed << std::setprecision(4);
    for (int i = 0; i < 2; i++) {
        const auto& row = matrix[i];
        std::cout << row[0] << ' ' << row[1] << ' ' << row[2] << '\n';
    }
    for (int i = 0; i < point_count; i++) {
        Point point;
        std::cin >> point.x >> point.y;
        const auto [x, y] = transform_point(matrix, point);
        std::cout << x << ' ' << y << '\n';
    }
}
