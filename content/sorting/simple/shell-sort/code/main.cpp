// Sortowanie Shella: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <cstddef>
#include <iostream>
#include <vector>

void shell_sort(std::vector<int>& values) {
    // Odstępy Knutha: 1, 4, 13, 40... Dzielenie przez 3 cofa o jeden wyraz.
    std::size_t first_gap = 1;
    while (first_gap < values.size() / 3) {
        first_gap = 3 * first_gap + 1;
    }
    for (std::size_t gap = first_gap; gap >= 1; gap /= 3) {
        // Przed indeksem i każda grupa (co gap elementów) jest uporządkowana.
        for (std::size_t i = gap; i < values.size(); ++i) {
            const int key = values[i];
            std::size_t j = i;
            while (j >= gap && values[j - gap] > key) {
                values[j] = values[j - gap];
                j -= gap;
            }
            values[j] = key;
        }
    }
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    shell_sort(values);

    for (std::size_t i = 0; i < count; ++i) {
        std::cout << (i > 0 ? " " : "") << values[i];
    }
    std::cout << '\n';
}
