// Sortowanie przez zliczanie: porządkuje liczby z wąskiego zakresu.
// Wejście: n, a potem n liczb całkowitych różniących się najwyżej o milion.
// Wyjście: posortowane liczby w jednym wierszu.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <vector>

std::vector<int> counting_sort(const std::vector<int>& values) {
    if (values.empty()) {
        return {};
    }
    const int minimum = *std::min_element(values.begin(), values.end());
    const int maximum = *std::max_element(values.begin(), values.end());

    // Po odjęciu minimum także liczby ujemne są poprawnymi indeksami.
    std::vector<std::size_t> counts(maximum - minimum + 1);
    for (int value : values) {
        ++counts[value - minimum];
    }

    // Blok danej wartości zaczyna się za wszystkimi mniejszymi.
    std::vector<std::size_t> positions(counts.size());
    for (std::size_t key = 1; key < counts.size(); ++key) {
        positions[key] = positions[key - 1] + counts[key - 1];
    }

    // Bloki wypełniamy od lewej, więc równe klucze zachowują kolejność.
    std::vector<int> result(values.size());
    for (int value : values) {
        result[positions[value - minimum]++] = value;
    }
    return result;
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    const std::vector<int> sorted = counting_sort(values);

    for (std::size_t i = 0; i < count; ++i) {
        std::cout << (i > 0 ? " " : "") << sorted[i];
    }
    std::cout << '\n';
}
