// Zliczanie inwersji: liczy pary, w których większa liczba stoi wcześniej.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: liczba inwersji.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <vector>

// Sortuje fragment [start, end) i zwraca liczbę jego inwersji.
long long sort_and_count(std::vector<int>& values, std::vector<int>& buffer,
                         int start, int end) {
    if (end - start < 2) {
        return 0;
    }
    const int middle = start + (end - start) / 2;
    long long inversions = sort_and_count(values, buffer, start, middle);
    inversions += sort_and_count(values, buffer, middle, end);

    std::copy_n(values.begin() + start, end - start, buffer.begin() + start);
    int i = start;
    int j = middle;
    for (int k = start; k < end; ++k) {
        if (i < middle && (j == end || buffer[i] <= buffer[j])) {
            values[k] = buffer[i++];
        } else {
            values[k] = buffer[j++];
            // Cała reszta lewej połowy jest większa od tego elementu.
            inversions += middle - i;
        }
    }
    return inversions;
}

// Parametr jest kopią, więc sortowanie nie zmienia danych.
long long count_inversions(std::vector<int> values) {
    std::vector<int> buffer(values.size());
    return sort_and_count(values, buffer, 0, static_cast<int>(values.size()));
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }
    std::cout << count_inversions(values) << '\n';
}
