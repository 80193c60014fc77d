// Algorytm Hoare'a: znajduje liczbę, która po posortowaniu ma indeks k.
// Wejście: n i q, potem n liczb oraz q indeksów k, 0 <= k < n.
// Wyjście: znaleziona liczba dla każdego k, w osobnym wierszu.
#include <iostream>
#include <utility>
#include <vector>

constexpr int SEED = 1;

// Dzieli [left, right) na liczby mniejsze od pivot, równe i większe.
std::pair<int, int> partition_range(std::vector<int>& values, int left,
                                    int right, int pivot) {
    int equal_start = left;
    int larger_start = right;
    int i = left;
    while (i < larger_start) {
        if (values[i] < pivot) {
            std::swap(values[i], values[equal_start]);
            ++equal_start;
            ++i;
        } else if (values[i] > pivot) {
            // Zamiana przynosi niezbadaną liczbę, więc i stoi w miejscu.
            --larger_start;
            std::swap(values[i], values[larger_start]);
        } else {
            ++i;
        }
    }
    return {equal_start, larger_start};
}

// Przestawia tablicę. Losuje generatorem Lehmera; 0 < seed < 2^31 - 1.
int quickselect(std::vector<int>& values, int k, int seed) {
    long long state = seed;
    int left = 0;
    int right = static_cast<int>(values.size());
    // Indeks k przez cały czas leży w [left, right).
    while (true) {
        state = state * 48271 % 2147483647;
        const int pivot = values[left + state % (right - left)];
        const auto [equal_start, larger_start] =
            partition_range(values, left, right, pivot);
        if (k < equal_start) {
            right = equal_start;
        } else if (k >= larger_start) {
            left = larger_start;
        } else {
            return pivot;
        }
    }
}

int main() {
    std::ios::sync_with_stdio(false);
    int count = 0;
    int query_count = 0;
    std::cin >> count >> query_count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    for (int query = 0; query < query_count; ++query) {
        int k = 0;
        std::cin >> k;
        std::cout << quickselect(values, k, SEED) << '\n';
    }
}
