// Ciągły problem plecakowy: najcenniejszy ładunek z podzielnych towarów.
// Wejście: n i udźwig, a potem n par „waga wartość” (wagi dodatnie).
// Wyjście: wartość ładunku, a pod nią zabrane ilości kolejnych towarów.
#include <algorithm>
#include <cstddef>
#include <iomanip>
#include <iostream>
#include <numeric>
#include <vector>

struct Item {
    long long weight;
    long long value;
};

struct Knapsack {
    double total_value;
    std::vector<long long> amounts;
};

Knapsack fill_fractional_knapsack(const std::vector<Item>& items,
                                  long long capacity) {
    std::vector<std::size_t> order(items.size());
    std::iota(order.begin(), order.end(), 0);
    // Wyższa cena jednostkowa idzie pierwsza. Mnożenie na krzyż jest dokładne.
    std::sort(order.begin(), order.end(), [&](std::size_t i, std::size_t j) {
        const Item& a = items[i];
        const Item& b = items[j];
        return a.value * b.weight > b.value * a.weight;
    });

    std::vector<long long> amounts(items.size());
    double total_value = 0;
    long long remaining = capacity;
    for (std::size_t i : order) {
        const auto [weight, value] = items[i];
        // Pierwszy za ciężki towar dopełnia plecak, a dalsze dostają zero.
        amounts[i] = std::min(weight, remaining);
        total_value += static_cast<double>(value) * amounts[i] / weight;
        remaining -= amounts[i];
    }
    return {total_value, amounts};
}

int main() {
    std::size_t count = 0;
    long long capacity = 0;
    std::cin >> count >> capacity;
    std::vector<Item> items(count);
    for (auto& [weight, value] : items) {
        std::cin >> weight >> value;
    }

    const Knapsack knapsack = fill_fractional_knapsack(items, capacity);

    std::cout << std::fixed << std::setprecision(4);
    std::cout << knapsack.total_value << '\n';
    for (std::size_t i = 0; i < count; ++i) {
        std::cout << (i > 0 ? " " : "") << knapsack.amounts[i];
    }
    std::cout << '\n';
}
