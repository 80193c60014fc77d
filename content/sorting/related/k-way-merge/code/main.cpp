// Scalanie k ciągów niemalejących za pomocą kopca.
// Wejście: k, a potem dla każdego ciągu jego długość i elementy.
// Wyjście: scalony ciąg w jednym wierszu.
#include <cstddef>
#include <functional>
#include <iostream>
#include <queue>
#include <tuple>
#include <vector>

std::vector<int> k_way_merge(const std::vector<std::vector<int>>& sequences) {
    // Czoło to (wartość, numer ciągu, indeks); remis rozstrzyga numer ciągu.
    using Head = std::tuple<int, std::size_t, std::size_t>;
    std::priority_queue<Head, std::vector<Head>, std::greater<>> heap;
    for (std::size_t source = 0; source < sequences.size(); ++source) {
        if (!sequences[source].empty()) {
            heap.emplace(sequences[source].front(), source, 0);
        }
    }

    std::vector<int> merged;
    while (!heap.empty()) {
        const auto [value, source, index] = heap.top();
        heap.pop();
        merged.push_back(value);
        // Następca pochodzi z tego samego ciągu co usunięte minimum.
        if (index + 1 < sequences[source].size()) {
            heap.emplace(sequences[source][index + 1], source, index + 1);
        }
    }
    return merged;
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<std::vector<int>> sequences(count);
    for (std::vector<int>& sequence : sequences) {
        std::size_t length = 0;
        std::cin >> length;
        sequence.resize(length);
        for (int& value : sequence) {
            std::cin >> value;
        }
    }

    const std::vector<int> merged = k_way_merge(sequences);

    for (std::size_t i = 0; i < merged.size(); ++i) {
        std::cout << (i > 0 ? " " : "") << merged[i];
    }
    std::cout << '\n';
}
