// Nieograniczony problem plecakowy: przedmioty mogą się powtarzać.
// Wejście: n i pojemność W, a potem n par: dodatnia waga i wartość.
// Wyjście: największa wartość, a pod nią liczby sztuk kolejnych rodzajów.
#include <cstddef>
#include <iostream>
#include <optional>
#include <vector>

struct Item {
    int weight;
    long long value;
};

struct Solution {
    long long value;
    std::vector<int> quantities;
};

Solution solve_unbounded_knapsack(const std::vector<Item>& items,
                                  int capacity) {
    std::vector<long long> best(capacity + 1);
    // Rodzaj ostatniej sztuki w najlepszym zestawie dla każdej pojemności.
    std::vector<std::optional<std::size_t>> last_item(capacity + 1);
    for (int c = 1; c <= capacity; ++c) {
        for (std::size_t i = 0; i < items.size(); ++i) {
            const auto [weight, value] = items[i];
            // Mniejszy zestaw może już zawierać ten sam rodzaj.
            if (weight <= c && best[c - weight] + value > best[c]) {
                best[c] = best[c - weight] + value;
                last_item[c] = i;
            }
        }
    }

    std::vector<int> quantities(items.size());
    int remaining = capacity;
    while (last_item[remaining].has_value()) {
        const std::size_t index = *last_item[remaining];
        ++quantities[index];
        remaining -= items[index].weight;
    }
    return {best[capacity], quantities};
}

int main() {
    std::size_t count = 0;
    int capacity = 0;
    std::cin >> count >> capacity;
    std::vector<Item> items(count);
    for (Item& item : items) {
        std::cin >> item.weight >> item.value;
    }

    const auto [value, quantities] = solve_unbounded_knapsack(items, capacity);

    std::cout << value << '\n';
    for (std::size_t i = 0; i < count; ++i) {
        std::cout << (i > 0 ? " " : "") << quantities[i];
    }
    std::cout << '\n';
}
