// Dyskretny problem plecakowy: każdy przedmiot wolno wziąć najwyżej raz.
// Wejście: n i pojemność W, a potem n par: waga i wartość.
// Wyjście: największa wartość, a pod nią indeksy wybranych przedmiotów.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <vector>

struct Item {
    int weight;
    long long value;
};

struct Solution {
    long long value;
    std::vector<int> indexes;
};

Solution solve_knapsack(const std::vector<Item>& items, int capacity) {
    const int count = static_cast<int>(items.size());
    std::vector<long long> best(capacity + 1);
    // taken[i][c] mówi, czy przedmiot i poprawił wynik dla pojemności c.
    std::vector taken(count, std::vector<bool>(capacity + 1));
    for (int i = 0; i < count; ++i) {
        const auto [weight, value] = items[i];
        // Malejąco: pola po lewej nie uwzględniają jeszcze tego przedmiotu.
        for (int c = capacity; c >= weight; --c) {
            const long long candidate = best[c - weight] + value;
            if (candidate > best[c]) {
                best[c] = candidate;
                taken[i][c] = true;
            }
        }
    }

    std::vector<int> indexes;
    int remaining = capacity;
    for (int i = count - 1; i >= 0; --i) {
        if (taken[i][remaining]) {
            indexes.push_back(i);
            remaining -= items[i].weight;
        }
    }
    std::reverse(indexes.begin(), indexes.end());
    return {best[capacity], indexes};
}

int main() {
    std::size_t count = 0;
    int capacity = 0;
    std::cin >> count >> capacity;
    std::vector<Item> items(count);
    for (Item& item : items) {
        std::cin >> item.weight >> item.value;
    }

    const auto [value, indexes] = solve_knapsack(items, capacity);

    std::cout << value << '\n';
    for (std::size_t i = 0; i < indexes.size(); ++i) {
        std::cout << (i > 0 ? " " : "") << indexes[i];
    }
    std::cout << '\n';
}
