// Magiczne piątki: wybiera liczbę o indeksie k w kolejności niemalejącej.
// Wejście: n i q, potem n liczb oraz q indeksów k, 0 <= k < n.
// Wyjście: wybrana liczba dla każdego k, w osobnym wierszu.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <vector>

constexpr std::size_t GROUP_SIZE = 5;

int find_median_of_medians(const std::vector<int>& values);

int select_by_medians(const std::vector<int>& values, std::size_t k) {
    if (values.size() <= GROUP_SIZE) {
        std::vector<int> sorted = values;
        std::sort(sorted.begin(), sorted.end());
        return sorted.at(k);
    }
    const int pivot = find_median_of_medians(values);
    // Kopie elementu osiowego nie trafiają do żadnej z części.
    std::vector<int> smaller;
    std::vector<int> larger;
    for (const int value : values) {
        if (value < pivot) {
            smaller.push_back(value);
        } else if (value > pivot) {
            larger.push_back(value);
        }
    }
    if (k < smaller.size()) {
        return select_by_medians(smaller, k);
    }
    const std::size_t larger_start = values.size() - larger.size();
    if (k >= larger_start) {
        return select_by_medians(larger, k - larger_start);
    }
    return pivot;
}

// Po każdej stronie wyniku leży najwyżej 7n/10 + 2 spośród n liczb.
int find_median_of_medians(const std::vector<int>& values) {
    std::vector<int> medians;
    std::vector<int> group;
    for (std::size_t start = 0; start < values.size(); start += GROUP_SIZE) {
        const std::size_t end = std::min(start + GROUP_SIZE, values.size());
        group.assign(values.begin() + start, values.begin() + end);
        std::sort(group.begin(), group.end());
        medians.push_back(group[group.size() / 2]);
    }
    // Sortowanie wszystkich median zepsułoby czas liniowy.
    return select_by_medians(medians, medians.size() / 2);
}

int main() {
    std::ios::sync_with_stdio(false);
    std::size_t count = 0;
    int query_count = 0;
    std::cin >> count >> query_count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    for (int query = 0; query < query_count; ++query) {
        std::size_t k = 0;
        std::cin >> k;
        std::cout << select_by_medians(values, k) << '\n';
    }
}
