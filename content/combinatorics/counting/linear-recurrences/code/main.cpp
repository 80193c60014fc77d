// Rekurencja liniowa: oblicza odległy wyraz ciągu, potęgując macierz.
// Wejście: k, n i moduł, potem k współczynników i k wyrazów początkowych.
// Wyjście: reszta z dzielenia wyrazu o indeksie n przez moduł.
#include <cstddef>
#include <iostream>
#include <vector>

using Vector = std::vector<long long>;
using Matrix = std::vector<Vector>;

long long reduce_modulo(long long value, long long modulus) {
    return (value % modulus + modulus) % modulus;
}

Matrix multiply_matrices(const Matrix& left, const Matrix& right,
                         long long modulus) {
    Matrix product(left.size(), Vector(right[0].size()));
    for (std::size_t i = 0; i < left.size(); i++) {
        for (std::size_t j = 0; j < right[0].size(); j++) {
            // Reszta po każdym dodawaniu utrzymuje sumę w 64 bitach.
            for (std::size_t t = 0; t < right.size(); t++) {
                product[i][j] += left[i][t] * right[t][j];
                product[i][j] %= modulus;
            }
        }
    }
    return product;
}

long long solve_linear_recurrence(const Vector& coefficients,
                                  const Vector& initial_terms, long long n,
                                  long long modulus) {
    const std::size_t k = coefficients.size();
    Matrix power(k, Vector(k));
    Matrix state(k, Vector(1));
    // Jedynki nad przekątną przesuwają stan, a ostatni wiersz daje nowy wyraz.
    for (std::size_t i = 0; i + 1 < k; i++) {
        power[i][i + 1] = 1;
    }
    for (std::size_t i = 0; i < k; i++) {
        power.back()[i] = reduce_modulo(coefficients[k - 1 - i], modulus);
        state[i][0] = reduce_modulo(initial_terms[i], modulus);
    }
    // Iloczyn `power^n * state` nie zmienia się między obrotami pętli.
    for (; n > 0; n /= 2) {
        if (n % 2 == 1) {
            state = multiply_matrices(power, state, modulus);
        }
        power = multiply_matrices(power, power, modulus);
    }
    return state[0][0];
}

Vector read_values(std::size_t count) {
    Vector values(count);
    for (long long& value : values) {
        std::cin >> value;
    }
    return values;
}

int main() {
    std::size_t k = 0;
    long long n = 0;
    long long modulus = 0;
    std::cin >> k >> n >> modulus;
    const Vector coefficients = read_values(k);
    const Vector terms = read_values(k);
    std::cout << solve_linear_recurrence(coefficients, terms, n, modulus)
              << '\n';
}
