// Wyszukiwanie interpolacyjne: szacuje indeks klucza z jego wartości.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
#include <cstddef>
#include <cstdint>
#include <iostream>
#include <vector>

// Wymaga values[left] < key <= values[right], więc nie dzieli przez zero.
int estimate_index(const std::vector<int>& values, int left, int right,
                   int key) {
    // W serii kopii klucza wzór cofałby się tylko o jedną komórkę.
    if (values[right - 1] == key && values[right] == key) {
        return left + (right - left) / 2;
    }
    const auto offset = std::int64_t{key} - values[left];
    const auto span = std::int64_t{values[right]} - values[left];
    return left + static_cast<int>(offset * (right - left) / span);
}

int interpolation_search(const std::vector<int>& values, int key) {
    int left = 0;
    int right = static_cast<int>(values.size()) - 1;
    int found = -1;
    while (left <= right && values[left] <= key && key <= values[right]) {
        if (values[left] == key) {
            return left;
        }
        const int probe = estimate_index(values, left, right, key);
        // Po trafieniu szukamy jeszcze wcześniejszej kopii klucza.
        if (values[probe] == key) {
            found = probe;
        }
        if (values[probe] < key) {
            left = probe + 1;
        } else {
            right = probe - 1;
        }
    }
    return found;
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
        std::cout << interpolation_search(values, key) << '\n';
    }
}
