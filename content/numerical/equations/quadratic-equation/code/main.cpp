// Równanie kwadratowe: wyznacza pierwiastki stabilnym wzorem.
// Wejście: n, a potem n trójek współczynników a, b, c (a różne od 0).
// Wyjście: dla każdego równania pierwiastki rosnąco albo BRAK.
#include <algorithm>
#include <cmath>
#include <iomanip>
#include <iostream>
#include <vector>

std::vector<double> solve_quadratic(double a, double b, double c) {
    const double discriminant = b * b - 4 * a * c;
    if (discriminant < 0) {
        return {};
    }
    if (discriminant == 0) {
        return {-b / (2 * a)};
    }
    // Oba składniki mają ten sam znak, więc ich cyfry się nie znoszą.
    const double q = -(b + std::copysign(std::sqrt(discriminant), b)) / 2;
    const double x1 = q / a;
    // Iloczyn pierwiastków wynosi c / a.
    const double x2 = c / q;
    return {std::min(x1, x2), std::max(x1, x2)};
}

void print_roots(const std::vector<double>& roots) {
    if (roots.empty()) {
        std::cout << "BRAK\n";
        return;
    }
    const char* separator = "";
    for (const double root : roots) {
        // Ujemne zero wypisujemy bez minusa.
        std::cout << separator << (root == 0 ? 0.0 : root);
        separator = " ";
    }
    std::cout << '\n';
}

int main() {
    int equation_count = 0;
    std::cin >> equation_count;
    std::cout << std::fixed << std::setprecision(10);
    for (int i = 0; i < equation_count; i++) {
        double a = 0;
        double b = 0;
        double c = 0;
        std::cin >> a >> b >> c;
        print_roots(solve_quadratic(a, b, c));
    }
}
