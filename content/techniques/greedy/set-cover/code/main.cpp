// Pokrycie zbioru: zachłanny algorytm aproksymacyjny.
// Wejście: n i m, a potem m zbiorów: rozmiar i elementy od 0 do n - 1.
// Wyjście: liczba wybranych zbiorów, a pod nią ich numery, albo BRAK.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <optional>
#include <vector>

using Set = std::vector<int>;
using Cover = std::vector<std::size_t>;

std::optional<Cover> greedy_set_cover(int n, const std::vector<Set>& sets) {
    std::vector<bool> covered(n);
    const auto is_uncovered = [&](int element) { return !covered[element]; };
    std::ptrdiff_t covered_count = 0;
    Cover chosen;
    while (covered_count < n) {
        std::size_t best_index = 0;
        std::ptrdiff_t best_gain = 0;
        // Poprzedni wybór zmienił zyski, więc liczymy je od nowa.
        for (std::size_t i = 0; i < sets.size(); ++i) {
            const auto gain =
                std::count_if(sets[i].begin(), sets[i].end(), is_uncovered);
            if (gain > best_gain) {
                best_index = i;
                best_gain = gain;
            }
        }
        if (best_gain == 0) {
            // Pozostałych elementów nie zawiera żaden zbiór.
            return std::nullopt;
        }
        chosen.push_back(best_index);
        for (int element : sets[best_index]) {
            covered[element] = true;
        }
        covered_count += best_gain;
    }
    return chosen;
}

int main() {
    int n, m;
    std::cin >> n >> m;
    std::vector<Set> sets(m);
    for (Set& set : sets) {
        std::size_t size;
        std::cin >> size;
        set.resize(size);
        for (int& element : set) {
            std::cin >> element;
        }
    }

    const auto chosen = greedy_set_cover(n, sets);

    if (!chosen) {
        std::cout << "BRAK\n";
        return 0;
    }
    std::cout << chosen->size() << '\n';
    const char* separator = "";
    for (std::size_t index : *chosen) {
        std::cout << separator << index;
        separator = " ";
    }
    std::cout << '\n';
}
