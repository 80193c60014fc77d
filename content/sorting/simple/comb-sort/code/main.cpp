// Sortowanie grzebieniowe: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <utility>
#include <vector>

void comb_sort(std::vector<int>& values) {
    std::size_t gap = values.size();
    bool swapped = false;
    // Porządek potwierdza dopiero przebieg z odstępem 1 i bez zamian.
    do {
        // Dzielimy odstęp przez 1,3, ale nie schodzimy poniżej 1.
        gap = std::max<std::size_t>(1, gap * 10 / 13);
        swapped = false;
        for (std::size_t i = 0; i + gap < values.size(); ++i) {
            if (values[i] > values[i + gap]) {
                std::swap(values[i], values[i + gap]);
                swapped = true;
            }
        }
    } while (gap > 1 || swapped);
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    comb_sort(values);

    for (std::size_t i = 0; i < count; ++i) {
        std::cout << (i > 0 ? " " : "") << values[i];
    }
    std::cout << '\n';
}
