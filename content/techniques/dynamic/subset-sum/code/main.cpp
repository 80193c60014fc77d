// Suma podzbioru: wybiera elementy, które dają dokładnie sumę S.
// Wejście: n i S, a potem n nieujemnych liczb całkowitych.
// Wyjście: TAK, a pod nim indeksy wybranych elementów, albo NIE.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <optional>
#include <vector>

using Indexes = std::vector<std::size_t>;

// Zwraca rosnące indeksy elementów albo nullopt, gdy podzbioru nie ma.
std::optional<Indexes> solve_subset_sum(const std::vector<int>& values,
                                        int target) {
    std::vector<bool> reachable(target + 1);
    // Indeks elementu, dzięki któremu suma po raz pierwszy stała się osiągalna.
    Indexes reached_by(target + 1);
    reachable[0] = true;
    for (std::size_t i = 0; i < values.size(); ++i) {
        // Od największej sumy, żeby nie dodać tego elementu dwa razy.
        for (int s = target; s >= values[i]; --s) {
            if (reachable[s - values[i]] && !reachable[s]) {
                reachable[s] = true;
                reached_by[s] = i;
            }
        }
    }
    if (!reachable[target]) {
        return std::nullopt;
    }

    Indexes indexes;
    for (int s = target; s > 0; s -= values[reached_by[s]]) {
        indexes.push_back(reached_by[s]);
    }
    std::reverse(indexes.begin(), indexes.end());
    return indexes;
}

int main() {
    std::size_t count = 0;
    int target = 0;
    std::cin >> count >> target;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    const auto indexes = solve_subset_sum(values, target);

    if (!indexes) {
        std::cout << "NIE\n";
        return 0;
    }
    std::cout << "TAK\n";
    const char* separator = "";
    for (const std::size_t index : *indexes) {
        std::cout << separator << index;
        separator = " ";
    }
    std::cout << '\n';
}
