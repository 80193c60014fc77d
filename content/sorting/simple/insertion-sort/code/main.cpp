// Sortowanie przez wstawianie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <cstddef>
#include <iostream>
#include <vector>

void insertion_sort(std::vector<int>& values) {
    // Elementy przed indeksem i są uporządkowane między sobą.
    for (std::size_t i = 1; i < values.size(); ++i) {
        const int key = values[i];
        std::size_t j = i;
        // Ustępują tylko większe elementy, więc równe zachowują kolejność.
        while (j > 0 && values[j - 1] > key) {
            values[j] = values[j - 1];
            --j;
        }
        values[j] = key;
    }
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    insertion_sort(values);

    for (std::size_t i = 0; i < count; ++i) {
        std::cout << (i > 0 ? " " : "") << values[i];
    }
    std::cout << '\n';
}
