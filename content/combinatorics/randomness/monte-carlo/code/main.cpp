// Metoda Monte Carlo: przybliża liczbę pi, losując punkty w kwadracie.
// Wejście: liczba punktów n >= 1 i ziarno (od 1 do 2^31 - 2).
// Wyjście: przybliżenie z sześcioma cyframi po kropce.
#include <iomanip>
#include <iostream>
#include <random>

// Mnożnik 48271, moduł 2^31 - 1.
using LehmerGenerator = std::minstd_rand;

// Zwraca liczbę z przedziału (0, 1). Dzielimy sami, bo wyniki gotowych
// rozkładów zależą od biblioteki standardowej.
double generate_real(LehmerGenerator& generator) {
    return static_cast<double>(generator()) / LehmerGenerator::modulus;
}

double estimate_pi_monte_carlo(int point_count, int seed) {
    LehmerGenerator generator(seed);
    int hit_count = 0;
    for (int i = 0; i < point_count; i++) {
        const double x = generate_real(generator);
        const double y = generate_real(generator);
        if (x * x + y * y <= 1.0) {
            hit_count++;
        }
    }
    // Ćwiartka koła zajmuje pi / 4 pola kwadratu.
    return 4.0 * hit_count / point_count;
}

int main() {
    int point_count = 1;
    int seed = 1;
    std::cin >> point_count >> seed;
    std::cout << std::fixed << std::setprecision(6);
    std::cout << estimate_pi_monte_carlo(point_count, seed) << '\n';
}
