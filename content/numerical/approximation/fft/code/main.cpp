// Szybka transformata Fouriera i oparte na niej mnożenie wielomianów.
// Wejście: długości obu wielomianów, potem współczynniki od wyrazu wolnego.
// Wyjście: współczynniki iloczynu w jednym wierszu.
#include <cmath>
#include <complex>
#include <cstddef>
#include <iostream>
#include <vector>

using Complex = std::complex<double>;
using Polynomial = std::vector<long long>;

constexpr double PI = 3.14159265358979323846;

int reverse_bits(int index, int n) {
    int reversed = 0;
    for (int bit = 1; bit < n; bit *= 2) {
        reversed = 2 * reversed + index % 2;
        index /= 2;
    }
    return reversed;
}

// Długość ciągu musi być potęgą dwójki.
std::vector<Complex> fft(const std::vector<Complex>& a, bool inverse = false) {
    const int n = static_cast<int>(a.size());
    const double angle = (inverse ? 2 : -2) * PI / n;
    // Każdy pierwiastek liczymy osobno, żeby błędy się nie kumulowały.
    std::vector<Complex> roots(n / 2);
    for (int k = 0; k < n / 2; k++) {
        roots[k] = std::polar(1.0, angle * k);
    }
    std::vector<Complex> y(n);
    for (int j = 0; j < n; j++) {
        y[j] = a[reverse_bits(j, n)];
    }
    // Bloki długości `half` są już gotowymi transformatami.
    for (int half = 1; half < n; half *= 2) {
        const int stride = n / (2 * half);
        for (int start = 0; start < n; start += 2 * half) {
            for (int k = 0; k < half; k++) {
                const Complex p = y[start + k];
                const Complex t = roots[k * stride] * y[start + k + half];
                y[start + k] = p + t;
                y[start + k + half] = p - t;
            }
        }
    }
    if (inverse) {
        for (Complex& value : y) {
            value /= n;
        }
    }
    return y;
}

std::vector<Complex> evaluate_at_roots(const Polynomial& a, std::size_t n) {
    std::vector<Complex> padded(a.begin(), a.end());
    padded.resize(n);
    return fft(padded);
}

Polynomial multiply_polynomials(const Polynomial& a, const Polynomial& b) {
    // Transformata musi pomieścić wszystkie współczynniki iloczynu.
    Polynomial product(a.size() + b.size() - 1);
    std::size_t n = 1;
    while (n < product.size()) {
        n *= 2;
    }
    auto values = evaluate_at_roots(a, n);
    const auto b_values = evaluate_at_roots(b, n);
    for (std::size_t k = 0; k < n; k++) {
        values[k] *= b_values[k];
    }
    const auto coefficients = fft(values, true);
    for (std::size_t j = 0; j < product.size(); j++) {
        product[j] = std::llround(coefficients[j].real());
    }
    return product;
}

Polynomial read_polynomial(std::size_t length) {
    Polynomial coefficients(length);
    for (long long& value : coefficients) {
        std::cin >> value;
    }
    return coefficients;
}

int main() {
    std::size_t a_length = 1;
    std::size_t b_length = 1;
    std::cin >> a_length >> b_length;
    const Polynomial a = read_polynomial(a_length);
    const Polynomial b = read_polynomial(b_length);
    const Polynomial product = multiply_polynomials(a, b);
    for (std::size_t j = 0; j < product.size(); j++) {
        std::cout << product[j] << (j + 1 < product.size() ? ' ' : '\n');
    }
}
