// Wyszukiwanie binarne po wyniku: dobiera ładowność promu.
// Wejście: n i limit kursów k, a potem masy n kolejnych pojazdów.
// Wyjście: najmniejsza ładowność, przy której wystarcza k kursów.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <vector>

// Zwraca najmniejszą liczbę z [left, right], która spełnia warunek.
// Warunek musi być monotoniczny i prawdziwy dla right.
template <typename Predicate>
long long binary_search_on_answer(long long left, long long right,
                                  Predicate is_feasible) {
    while (left < right) {
        const long long middle = left + (right - left) / 2;
        if (is_feasible(middle)) {
            right = middle;
        } else {
            left = middle + 1;
        }
    }
    return left;
}

// Zakłada, że żadna masa nie przekracza capacity.
int count_trips(const std::vector<int>& weights, long long capacity) {
    int trip_count = 1;
    long long load = 0;
    for (const int weight : weights) {
        if (load + weight > capacity) {
            ++trip_count;
            load = 0;
        }
        load += weight;
    }
    return trip_count;
}

long long find_min_capacity(const std::vector<int>& weights, int trip_limit) {
    int max_weight = 0;
    long long total_weight = 0;
    for (const int weight : weights) {
        max_weight = std::max(max_weight, weight);
        total_weight += weight;
    }
    const auto fits_trip_limit = [&](long long capacity) {
        return count_trips(weights, capacity) <= trip_limit;
    };
    return binary_search_on_answer(max_weight, total_weight, fits_trip_limit);
}

int main() {
    std::size_t count = 0;
    int trip_limit = 0;
    std::cin >> count >> trip_limit;
    std::vector<int> weights(count);
    for (int& weight : weights) {
        std::cin >> weight;
    }

    std::cout << find_min_capacity(weights, trip_limit) << '\n';
}
