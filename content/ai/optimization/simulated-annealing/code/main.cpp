// Symulowane wyżarzanie: skraca zamkniętą trasę ruchami 2-opt.
// Wejście: n, ziarno, liczba prób, temperatura, jej mnożnik i n punktów x y.
// Wyjście: długość najlepszej znalezionej trasy, a pod nią kolejne punkty.
#include <algorithm>
#include <cmath>
#include <cstddef>
#include <iostream>
#include <random>
#include <vector>

// Generator Lehmera o mnożniku 48271 i module 2^31 - 1. Nie zwraca zera.
using Generator = std::minstd_rand;

struct Point {
    int id;
    int x;
    int y;
};

struct Schedule {
    int iteration_count;
    double initial_temperature;
    double cooling_factor;
};

using Tour = std::vector<Point>;

struct Solution {
    long length;
    Tour tour;
};

long measure_edge(const Point& a, const Point& b) {
    return std::lround(std::hypot(a.x - b.x, a.y - b.y));
}

// Odwrócenie fragmentu zmienia tylko dwa odcinki na jego końcach.
long compute_delta(const Tour& tour, std::size_t i, std::size_t j) {
    const Point& before = tour[i - 1];
    const Point& after = tour[(j + 1) % tour.size()];
    return measure_edge(before, tour[j]) + measure_edge(tour[i], after) -
           measure_edge(before, tour[i]) - measure_edge(tour[j], after);
}

// Kryterium Metropolisa zapisane bez dzielenia przez temperaturę.
bool should_accept(long delta, double temperature, Generator& generator) {
    if (delta <= 0) {
        return true;
    }
    const double u = static_cast<double>(generator()) / Generator::modulus;
    return delta < -temperature * std::log(u);
}

Solution simulate_annealing(Tour tour, const Schedule& schedule,
                            Generator& generator) {
    const std::size_t n = tour.size();
    long length = 0;
    for (std::size_t i = 0; i < n; ++i) {
        length += measure_edge(tour[i], tour[(i + 1) % n]);
    }
    Solution best{length, tour};
    // Przy najwyżej trzech punktach wszystkie trasy są równie długie.
    if (n <= 3) {
        return best;
    }

    double temperature = schedule.initial_temperature;
    for (int k = 0; k < schedule.iteration_count; ++k) {
        const std::size_t first = 1 + generator() % (n - 1);
        const std::size_t second = 1 + generator() % (n - 1);
        const auto [i, j] = std::minmax(first, second);
        const long delta = compute_delta(tour, i, j);
        if (should_accept(delta, temperature, generator)) {
            std::reverse(tour.begin() + i, tour.begin() + j + 1);
            length += delta;
            if (length < best.length) {
                best = {length, tour};
            }
        }
        temperature *= schedule.cooling_factor;
    }
    return best;
}

int main() {
    int n;
    Generator::result_type seed;
    Schedule schedule;
    std::cin >> n >> seed >> schedule.iteration_count;
    std::cin >> schedule.initial_temperature >> schedule.cooling_factor;
    Tour points(n);
    for (int id = 0; id < n; ++id) {
        points[id].id = id;
        std::cin >> points[id].x >> points[id].y;
    }

    Generator generator(seed);
    const auto [length, tour] = simulate_annealing(points, schedule, generator);

    std::cout << length << '\n';
    for (int i = 0; i < n; ++i) {
        std::cout << tour[i].id << (i < n - 1 ? ' ' : '\n');
    }
}
