// Sortowanie kubełkowe: n kubełków, każdy sortowany przez wstawianie.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: posortowane liczby w jednym wierszu.
#include <algorithm>
#include <cstddef>
#include <cstdint>
#include <iostream>
#include <vector>

void insertion_sort(std::vector<int>& bucket) {
    for (std::size_t i = 1; i < bucket.size(); ++i) {
        const int value = bucket[i];
        std::size_t j = i;
        while (j > 0 && bucket[j - 1] > value) {
            bucket[j] = bucket[j - 1];
            --j;
        }
        bucket[j] = value;
    }
}

void bucket_sort(std::vector<int>& values) {
    if (values.empty()) {
        return;
    }
    const auto [low, high] = std::minmax_element(values.begin(), values.end());
    // Iloczyn we wzorze na numer kubełka wymaga 64 bitów.
    const auto count = static_cast<std::int64_t>(values.size());
    const std::int64_t minimum = *low;
    // Dzięki dodanej jedynce numer kubełka jest zawsze mniejszy od n.
    const std::int64_t range_size = *high - minimum + 1;

    std::vector<std::vector<int>> buckets(values.size());
    for (int value : values) {
        buckets[(value - minimum) * count / range_size].push_back(value);
    }

    auto position = values.begin();
    for (std::vector<int>& bucket : buckets) {
        insertion_sort(bucket);
        position = std::copy(bucket.begin(), bucket.end(), position);
    }
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    bucket_sort(values);

    for (std::size_t i = 0; i < count; ++i) {
        std::cout << (i > 0 ? " " : "") << values[i];
    }
    std::cout << '\n';
}
