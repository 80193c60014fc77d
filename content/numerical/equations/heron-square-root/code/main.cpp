// Metoda Herona: przybliża pierwiastek kwadratowy, uśredniając boki.
// Wejście: n, dokładność względna (co najmniej 1e-15), a potem n liczb.
// Wyjście: pierwiastki w osobnych wierszach, BRAK dla liczby ujemnej.
#include <algorithm>
#include <iomanip>
#include <iostream>

// Wymaga a >= 0.
double compute_sqrt_heron(double a, double epsilon) {
    if (a == 0) {
        return 0.0;
    }
    double x = std::max(a, 1.0);
    double y = a / x;
    // Prostokąt x na y ma pole a, więc pierwiastek leży między y i x.
    while (x - y > epsilon * x) {
        x = (x + y) / 2;
        y = a / x;
    }
    return x;
}

int main() {
    int count = 0;
    double epsilon = 0;
    std::cin >> count >> epsilon;
    std::cout << std::fixed << std::setprecision(10);
    for (int i = 0; i < count; i++) {
        double a = 0;
        std::cin >> a;
        if (a < 0) {
            std::cout << "BRAK\n";
        } else {
            std::cout << compute_sqrt_heron(a, epsilon) << '\n';
        }
    }
}
