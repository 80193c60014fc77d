// Problem komiwojażera: dokładny algorytm Helda-Karpa.
// Wejście: n, a potem macierz odległości n na n.
// Wyjście: długość najkrótszej trasy, a pod nią kolejne miasta od 0 do 0.
#include <iostream>
#include <limits>
#include <vector>

using Matrix = std::vector<std::vector<int>>;

// Najkrótsze dokończenie trasy: jego długość i pierwszy przystanek.
struct Choice {
    long long cost = std::numeric_limits<long long>::max();
    int successor = 0;
};

struct Tour {
    long long cost;
    std::vector<int> cities;
};

// Miasto 0 nie należy do żadnego zbioru, więc nie potrzebuje bitu.
constexpr int get_city_bit(int city) {
    return city == 0 ? 0 : 1 << (city - 1);
}

Tour held_karp(const Matrix& weights) {
    const int n = static_cast<int>(weights.size());
    const int mask_count = 1 << (n - 1);
    // best[u][mask] opisuje przejazd z u przez miasta z maski do 0.
    std::vector best(n, std::vector<Choice>(mask_count));
    for (int u = 0; u < n; ++u) {
        best[u][0] = {weights[u][0], 0};
    }
    // Maska bez jednego miasta jest mniejsza, a więc już policzona.
    for (int mask = 1; mask < mask_count; ++mask) {
        for (int u = 0; u < n; ++u) {
            if (mask & get_city_bit(u)) {
                continue;
            }
            for (int v = 1; v < n; ++v) {
                const int bit = get_city_bit(v);
                if (!(mask & bit)) {
                    continue;
                }
                const long long cost = weights[u][v] + best[v][mask ^ bit].cost;
                if (cost < best[u][mask].cost) {
                    best[u][mask] = {cost, v};
                }
            }
        }
    }

    int remaining = mask_count - 1;
    Tour tour{best[0][remaining].cost, {0}};
    for (int step = 0; step < n; ++step) {
        const int city = best[tour.cities.back()][remaining].successor;
        tour.cities.push_back(city);
        remaining ^= get_city_bit(city);
    }
    return tour;
}

int main() {
    int n;
    std::cin >> n;
    Matrix weights(n, std::vector<int>(n));
    for (auto& row : weights) {
        for (int& weight : row) {
            std::cin >> weight;
        }
    }

    const auto [cost, cities] = held_karp(weights);

    std::cout << cost << '\n';
    for (int i = 0; i <= n; ++i) {
        std::cout << cities[i] << (i < n ? ' ' : '\n');
    }
}
