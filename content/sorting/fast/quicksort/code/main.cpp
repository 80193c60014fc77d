// Sortowanie szybkie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <iostream>
#include <utility>
#include <vector>

// Podział Hoare'a. Zwraca indeks, na którym kończy się lewa część.
int partition(std::vector<int>& values, int left, int right) {
    // Środek zaokrąglony w dół gwarantuje dwie niepuste części.
    const int pivot = values[left + (right - left) / 2];
    int i = left;
    int j = right;
    while (true) {
        // Oba indeksy stają też na elementach równych osiowemu,
        // więc powtórzenia rozkładają się na obie części.
        while (values[i] < pivot) {
            ++i;
        }
        while (values[j] > pivot) {
            --j;
        }
        if (i >= j) {
            return j;
        }
        std::swap(values[i], values[j]);
        ++i;
        --j;
    }
}

// Sortuje fragment od left do right włącznie.
void quicksort(std::vector<int>& values, int left, int right) {
    // Krótszą część sortuje rekurencja, a dłuższą pętla:
    // dzięki temu stos ma głębokość O(log n).
    while (left < right) {
        const int split = partition(values, left, right);
        if (split - left < right - split) {
            quicksort(values, left, split);
            left = split + 1;
        } else {
            quicksort(values, split + 1, right);
            right = split;
        }
    }
}

int main() {
    std::ios::sync_with_stdio(false);
    int count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    quicksort(values, 0, count - 1);

    for (int i = 0; i < count; ++i) {
        std::cout << (i > 0 ? " " : "") << values[i];
    }
    std::cout << '\n';
}
