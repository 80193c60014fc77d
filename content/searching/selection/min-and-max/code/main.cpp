// Minimum i maksimum: znajduje oba naraz, porównując liczby parami.
// Wejście: n >= 1, a potem n liczb.
// Wyjście: minimum i maksimum z pętli, a pod nimi z rekurencji.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <vector>

struct MinMax {
    int min;
    int max;
};

MinMax order_pair(int first, int second) {
    return first < second ? MinMax{first, second} : MinMax{second, first};
}

MinMax find_min_max(const std::vector<int>& values) {
    // Zaczynamy tak, żeby reszta tablicy dzieliła się na pełne pary.
    MinMax result{values[0], values[0]};
    std::size_t start = 1;
    if (values.size() % 2 == 0) {
        result = order_pair(values[0], values[1]);
        start = 2;
    }
    for (std::size_t i = start; i < values.size(); i += 2) {
        const auto [smaller, larger] = order_pair(values[i], values[i + 1]);
        // Jedna para może poprawić obie wartości naraz.
        if (smaller < result.min) {
            result.min = smaller;
        }
        if (larger > result.max) {
            result.max = larger;
        }
    }
    return result;
}

// Przeszukuje fragment od left do right włącznie.
MinMax find_min_max_recursive(const std::vector<int>& values, int left,
                              int right) {
    if (left == right) {
        return {values[left], values[left]};
    }
    // Tu powstaje oszczędność: para kosztuje jedno porównanie, nie dwa.
    if (left + 1 == right) {
        return order_pair(values[left], values[right]);
    }
    const int middle = left + (right - left) / 2;
    const MinMax left_half = find_min_max_recursive(values, left, middle);
    const MinMax right_half = find_min_max_recursive(values, middle + 1, right);
    return {std::min(left_half.min, right_half.min),
            std::max(left_half.max, right_half.max)};
}

int main() {
    std::ios::sync_with_stdio(false);
    int count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    const MinMax iterative = find_min_max(values);
    const MinMax recursive = find_min_max_recursive(values, 0, count - 1);
    std::cout << iterative.min << ' ' << iterative.max << '\n';
    std::cout << recursive.min << ' ' << recursive.max << '\n';
}
