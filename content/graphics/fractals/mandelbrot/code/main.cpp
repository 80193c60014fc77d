// Zbiory Mandelbrota i Julii: oblicza czas ucieczki dla każdego piksela.
// Wejście: wymiary i limit; lewy górny punkt i odstęp; M albo J a b.
// Wyjście: obraz PGM z czasami ucieczki (0 oznacza brak ucieczki).
#include <complex>
#include <iostream>

using Complex = std::complex<double>;

int compute_escape_time(Complex z, Complex c, int limit) {
    for (int k = 1; k <= limit; ++k) {
        z = z * z + c;
        // Orbita, która opuści koło o promieniu 2, już do niego nie wróci.
        // Funkcja `std::norm` zwraca kwadrat modułu.
        if (std::norm(z) > 4) {
            return k;
        }
    }
    return 0;
}

int main() {
    int width = 0, height = 0, limit = 0;
    double left = 0, top = 0, step = 0;
    char fractal = 'M';
    std::cin >> width >> height >> limit >> left >> top >> step >> fractal;
    const bool is_julia = fractal == 'J';
    double a = 0, b = 0;
    if (is_julia) {
        std::cin >> a >> b;
    }
    const Complex c(a, b);

    std::cout << "P2\n" << width << ' ' << height << '\n' << limit << '\n';
    for (int row = 0; row < height; ++row) {
        for (int column = 0; column < width; ++column) {
            const Complex point(left + column * step, top - row * step);
            const int time = is_julia ? compute_escape_time(point, c, limit)
                                      : compute_escape_time(0, point, limit);
            std::cout << time << (column + 1 < width ? ' ' : '\n');
        }
    }
}
