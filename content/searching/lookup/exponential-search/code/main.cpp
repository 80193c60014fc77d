// Wyszukiwanie wykładnicze: podwaja skoki, a potem połowi ostatni z nich.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <vector>

int exponential_search(const std::vector<int>& values, int key) {
    std::size_t left = 0;
    std::size_t right = 0;
    // Sprawdzamy indeksy 0, 1, 3, 7, ... Elementy przed left są za małe.
    while (right < values.size() && values[right] < key) {
        left = right + 1;
        right = 2 * right + 1;
    }
    // Ostatni skok mógł wyjść poza tablicę.
    right = std::min(right, values.size());

    const auto begin = values.begin();
    const auto position = std::lower_bound(begin + left, begin + right, key);
    if (position == values.end() || *position != key) {
        return -1;
    }
    return static_cast<int>(position - begin);
}

int main() {
    std::ios::sync_with_stdio(false);
    std::cin.tie(nullptr);
    std::size_t count = 0;
    int query_count = 0;
    std::cin >> count >> query_count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    for (int i = 0; i < query_count; ++i) {
        int key = 0;
        std::cin >> key;
        std::cout << exponential_search(values, key) << '\n';
    }
}
