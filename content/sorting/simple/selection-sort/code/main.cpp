// Sortowanie przez wybieranie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <cstddef>
#include <iostream>
#include <utility>
#include <vector>

void selection_sort(std::vector<int>& values) {
    // Przed indeksem i stoją najmniejsze elementy, już uporządkowane.
    for (std::size_t i = 0; i + 1 < values.size(); ++i) {
        std::size_t min_index = i;
        for (std::size_t j = i + 1; j < values.size(); ++j) {
            if (values[j] < values[min_index]) {
                min_index = j;
            }
        }
        // Minimum znamy dopiero po obejrzeniu całej reszty tablicy.
        if (min_index != i) {
            std::swap(values[i], values[min_index]);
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

    selection_sort(values);

    for (std::size_t i = 0; i < count; ++i) {
        std::cout << (i > 0 ? " " : "") << values[i];
    }
    std::cout << '\n';
}
