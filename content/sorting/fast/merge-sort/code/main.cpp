// Sortowanie przez scalanie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <vector>

void merge_halves(std::vector<int>& values, std::vector<int>& buffer, int left,
                  int middle, int right) {
    std::copy_n(values.begin() + left, right - left + 1, buffer.begin() + left);
    int i = left;
    int j = middle + 1;
    int k = left;
    while (i <= middle && j <= right) {
        // Przy remisie wygrywa lewa połowa: stąd stabilność.
        if (buffer[i] <= buffer[j]) {
            values[k++] = buffer[i++];
        } else {
            values[k++] = buffer[j++];
        }
    }
    // Dopisujemy resztę lewej połowy. Reszta prawej już jest na miejscu.
    std::copy_n(buffer.begin() + i, middle - i + 1, values.begin() + k);
}

// Sortuje fragment od left do right włącznie.
void sort_range(std::vector<int>& values, std::vector<int>& buffer, int left,
                int right) {
    if (left >= right) {
        return;
    }
    const int middle = left + (right - left) / 2;
    sort_range(values, buffer, left, middle);
    sort_range(values, buffer, middle + 1, right);
    merge_halves(values, buffer, left, middle, right);
}

void merge_sort(std::vector<int>& values) {
    // Jeden bufor wystarcza wszystkim scaleniom.
    std::vector<int> buffer(values.size());
    sort_range(values, buffer, 0, static_cast<int>(values.size()) - 1);
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    merge_sort(values);

    for (std::size_t i = 0; i < count; ++i) {
        std::cout << (i > 0 ? " " : "") << values[i];
    }
    std::cout << '\n';
}
