// Sortowanie bitoniczne: porządkuje liczby całkowite niemalejąco.
// Wejście: n (niekoniecznie potęga dwójki), a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <cstddef>
#include <iostream>
#include <utility>
#include <vector>

using std::size_t;

// Pary są rozłączne, więc można by je porównywać równolegle.
void apply_layer(std::vector<int>& values, size_t mask) {
    for (size_t i = 0; i < values.size(); ++i) {
        const size_t j = i ^ mask;
        // Za końcem tablicy stoją umowne nieskończoności: pomijamy je.
        if (i < j && j < values.size() && values[i] > values[j]) {
            std::swap(values[i], values[j]);
        }
    }
}

void bitonic_sort(std::vector<int>& values) {
    const size_t count = values.size();
    // Na początku fazy obie połowy każdego bloku są posortowane.
    for (size_t block_size = 2; block_size / 2 < count; block_size *= 2) {
        // Maska z samych jedynek łączy elementy bloku lustrzanie.
        apply_layer(values, block_size - 1);
        for (size_t distance = block_size / 4; distance > 0; distance /= 2) {
            apply_layer(values, distance);
        }
    }
}

int main() {
    size_t count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    bitonic_sort(values);

    for (size_t i = 0; i < count; ++i) {
        std::cout << (i > 0 ? " " : "") << values[i];
    }
    std::cout << '\n';
}
