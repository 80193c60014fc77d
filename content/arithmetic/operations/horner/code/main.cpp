// Schemat Hornera: oblicza W(c) i dzieli wielomian W przez x - c.
// Wejście: stopień n, n + 1 współczynników od najwyższej potęgi, punkt c.
// Wyjście: W(c) iteracyjnie, W(c) rekurencyjnie, współczynniki ilorazu.
#include <cstddef>
#include <iostream>
#include <vector>

using Polynomial = std::vector<long long>;

long long horner(const Polynomial& coefficients, long long x) {
    long long value = coefficients.front();
    for (std::size_t i = 1; i < coefficients.size(); ++i) {
        // Mnożenie podnosi o jeden wykładniki wcześniejszych wyrazów.
        value = value * x + coefficients[i];
    }
    return value;
}

long long horner_recursive(const Polynomial& coefficients, std::size_t degree,
                           long long x) {
    if (degree == 0) {
        return coefficients.front();
    }
    const long long value = horner_recursive(coefficients, degree - 1, x);
    return value * x + coefficients[degree];
}

// Wyniki pośrednie schematu, bez ostatniego, tworzą iloraz.
Polynomial divide_by_binomial(Polynomial coefficients, long long c) {
    coefficients.pop_back();
    for (std::size_t i = 1; i < coefficients.size(); ++i) {
        coefficients[i] += coefficients[i - 1] * c;
    }
    return coefficients;
}

int main() {
    std::size_t degree = 0;
    std::cin >> degree;
    Polynomial coefficients(degree + 1);
    for (long long& coefficient : coefficients) {
        std::cin >> coefficient;
    }
    long long c = 0;
    std::cin >> c;

    std::cout << horner(coefficients, c) << '\n';
    std::cout << horner_recursive(coefficients, degree, c) << '\n';
    const char* separator = "";
    for (const long long coefficient : divide_by_binomial(coefficients, c)) {
        std::cout << separator << coefficient;
        separator = " ";
    }
    std::cout << '\n';
}
