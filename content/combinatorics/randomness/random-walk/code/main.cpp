// Błądzenie losowe: symuluje ruchy Browna krokami długości 1.
// Wejście: liczba kroków n i ziarno (od 1 do 2^31 - 2).
// Wyjście: x i y po każdym kroku, a na końcu odległość od startu.
#include <cmath>
#include <iomanip>
#include <iostream>
#include <random>

constexpr double pi = 3.14159265358979323846;

// Mnożnik 48271, moduł 2^31 - 1.
using LehmerGenerator = std::minstd_rand;

struct Point {
    double x = 0.0;
    double y = 0.0;
};

// Zwraca liczbę z przedziału (0, 1), tę samą w każdym kompilatorze.
double generate_real(LehmerGenerator& generator) {
    return static_cast<double>(generator()) / LehmerGenerator::modulus;
}

Point advance_random_walk(Point position, LehmerGenerator& generator) {
    // Kąt jest w radianach i obejmuje pełny obrót.
    const double angle = 2 * pi * generate_real(generator);
    return {position.x + std::cos(angle), position.y + std::sin(angle)};
}

int main() {
    int step_count = 0;
    int seed = 1;
    std::cin >> step_count >> seed;

    LehmerGenerator generator(seed);
    Point position;
    std::cout << std::fixed << std::setprecision(4);
    for (int i = 0; i < step_count; i++) {
        position = advance_random_walk(position, generator);
        std::cout << position.x << ' ' << position.y << '\n';
    }
    std::cout << std::hypot(position.x, position.y) << '\n';
}
