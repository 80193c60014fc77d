// Sortowanie koktajlowe: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <cstddef>
#include <iostream>
#include <utility>
#include <vector>

void cocktail_sort(std::vector<int>& values) {
    // Indeksy nie mają znaku, więc right nie może przyjąć wartości -1.
    if (values.empty()) {
        return;
    }
    // Elementy spoza zakresu od left do right są już na swoich miejscach.
    std::size_t left = 0;
    std::size_t right = values.size() - 1;
    while (left < right) {
        std::size_t last_swap = left;
        for (std::size_t i = left; i < right; ++i) {
            if (values[i] > values[i + 1]) {
                std::swap(values[i], values[i + 1]);
                last_swap = i;
            }
        }
        // Za ostatnią zamianą wszystko jest uporządkowane.
        right = last_swap;

        for (std::size_t i = right; i > left; --i) {
            if (values[i - 1] > values[i]) {
                std::swap(values[i - 1], values[i]);
                last_swap = i;
            }
        }
        // Po przebiegu bez zamian granice się spotykają.
        left = last_swap;
    }
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    cocktail_sort(values);

    for (std::size_t i = 0; i < count; ++i) {
        std::cout << (i > 0 ? " " : "") << values[i];
    }
    std::cout << '\n';
}
