// Metoda Simpsona: przybliża całkę z funkcji e^(-x^2) od a do b.
// Wejście: granice a i b oraz liczba par pasków m >= 1.
// Wyjście: przybliżenie z dziewięcioma cyframi po kropce.
#include <cmath>
#include <iomanip>
#include <iostream>

template <typename Integrand>
double integrate_simpson(Integrand f, double a, double b, int pair_count) {
    const int n = 2 * pair_count;
    const double h = (b - a) / n;
    double total = f(a) + f(b);
    for (int i = 1; i < n; i++) {
        // Środek pary ma wagę 4, a punkt wspólny dwóch par 1 + 1.
        const int weight = i % 2 == 1 ? 4 : 2;
        total += weight * f(a + i * h);
    }
    return total * h / 3;
}

double evaluate_gaussian(double x) {
    return std::exp(-x * x);
}

int main() {
    double a = 0.0;
    double b = 0.0;
    int pair_count = 1;
    std::cin >> a >> b >> pair_count;
    std::cout << std::fixed << std::setprecision(9);
    std::cout << integrate_simpson(evaluate_gaussian, a, b, pair_count) << '\n';
}
