// Sortowanie przez kopcowanie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <cstddef>
#include <iostream>
#include <utility>
#include <vector>

// Przesiewa w dół w kopcu złożonym z pierwszych size elementów.
void sift_down(std::vector<int>& values, int parent, int size) {
    while (2 * parent + 1 < size) {
        int child = 2 * parent + 1;
        // Tylko większe dziecko może zostać rodzicem drugiego.
        if (child + 1 < size && values[child + 1] > values[child]) {
            ++child;
        }
        if (values[parent] >= values[child]) {
            break;
        }
        std::swap(values[parent], values[child]);
        parent = child;
    }
}

void heap_sort(std::vector<int>& values) {
    const int count = static_cast<int>(values.size());
    // Idziemy od dołu, więc poddrzewa dzieci są już kopcami.
    for (int parent = count / 2 - 1; parent >= 0; --parent) {
        sift_down(values, parent, count);
    }
    // Maksimum trafia tuż za kopiec, na swoje ostateczne miejsce.
    for (int size = count - 1; size > 0; --size) {
        std::swap(values[0], values[size]);
        sift_down(values, 0, size);
    }
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    heap_sort(values);

    for (std::size_t i = 0; i < count; ++i) {
        std::cout << (i > 0 ? " " : "") << values[i];
    }
    std::cout << '\n';
}
