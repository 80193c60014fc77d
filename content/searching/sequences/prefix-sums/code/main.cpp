// Sumy prefiksowe: suma dowolnego fragmentu tablicy w stałym czasie.
// Wejście: n i q, potem n liczb oraz q par indeksów l r.
// Wyjście: suma a[l..r] dla każdej pary, w osobnych wierszach.
#include <cstddef>
#include <iostream>
#include <vector>

std::vector<long long> build_prefix_sums(const std::vector<int>& values) {
    // Pod indeksem i stoi suma pierwszych i elementów.
    std::vector<long long> prefix_sums(values.size() + 1, 0);
    for (std::size_t i = 0; i < values.size(); ++i) {
        prefix_sums[i + 1] = prefix_sums[i] + values[i];
    }
    return prefix_sums;
}

// Zwraca sumę elementów o indeksach od left do right włącznie.
long long sum_range(const std::vector<long long>& prefix_sums, std::size_t left,
                    std::size_t right) {
    return prefix_sums[right + 1] - prefix_sums[left];
}

int main() {
    // Bez tego każdy odczyt zapytania opróżniałby bufor wyjścia.
    std::cin.tie(nullptr);
    std::size_t count = 0;
    std::size_t query_count = 0;
    std::cin >> count >> query_count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    const std::vector<long long> prefix_sums = build_prefix_sums(values);

    for (std::size_t i = 0; i < query_count; ++i) {
        std::size_t left = 0;
        std::size_t right = 0;
        std::cin >> left >> right;
        std::cout << sum_range(prefix_sums, left, right) << '\n';
    }
}
