// Sortowanie pozycyjne: porządkuje liczby całkowite od najmłodszej cyfry.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <algorithm>
#include <array>
#include <cstddef>
#include <cstdint>
#include <iostream>
#include <vector>

constexpr int BASE = 256;

void sort_by_digit(std::vector<int>& values, std::int64_t minimum,
                   std::int64_t weight) {
    // Kluczem jest odległość od minimum, więc nigdy nie jest on ujemny.
    const auto get_digit = [=](int value) {
        return (value - minimum) / weight % BASE;
    };
    std::array<std::size_t, BASE> counts{};
    for (int value : values) {
        ++counts[get_digit(value)];
    }
    std::array<std::size_t, BASE> positions{};
    for (int digit = 1; digit < BASE; ++digit) {
        positions[digit] = positions[digit - 1] + counts[digit - 1];
    }
    // Liczby o równych cyfrach zachowują kolejność z poprzedniego przebiegu.
    std::vector<int> buffer(values.size());
    for (int value : values) {
        buffer[positions[get_digit(value)]++] = value;
    }
    values.swap(buffer);
}

void radix_sort(std::vector<int>& values) {
    if (values.empty()) {
        return;
    }
    const auto [low, high] = std::minmax_element(values.begin(), values.end());
    const std::int64_t minimum = *low;
    const std::int64_t max_key = *high - minimum;
    // Waga po ostatnim przebiegu może nie mieścić się w 32 bitach.
    for (std::int64_t weight = 1; weight <= max_key; weight *= BASE) {
        sort_by_digit(values, minimum, weight);
    }
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    radix_sort(values);

    for (std::size_t i = 0; i < count; ++i) {
        std::cout << (i > 0 ? " " : "") << values[i];
    }
    std::cout << '\n';
}
