// Sortowanie szybkie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <iostream>
#include <utility>
#include <vector>

constexpr int SEED = 1;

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
void sort_range(std::vector<int>& values, int left, int right) {
    // Krótszą część sortuje rekurencja, a dłuższą pętla:
    // dzięki temu stos ma głębokość O(log n).
    while (left < right) {
        const int split = partition(values, left, right);
        if (split - left < right - split) {
            sort_range(values, left, split);
            left = split + 1;
        } else {
            sort_range(values, split + 1, right);
            right = split;
        }
    }
}

// Tasowanie Fishera-Yatesa z generatorem Lehmera; 0 < seed < 2^31 - 1.
void shuffle_values(std::vector<int>& values, int seed) {
    long long state = seed;
    for (int i = static_cast<int>(values.size()) - 1; i > 0; --i) {
        state = state * 48271 % 2147483647;
        std::swap(values[i], values[state % (i + 1)]);
    }
}

void quicksort(std::vector<int>& values, int seed) {
    // Tasowanie burzy układy danych, które dawałyby nierówne podziały.
    shuffle_values(values, seed);
    sort_range(values, 0, static_cast<int>(values.size()) - 1);
}

int main() {
    std::ios::sync_with_stdio(false);
    int count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    quicksort(values, SEED);

    for (int i = 0; i < count; ++i) {
        std::cout << (i > 0 ? " " : "") << values[i];
    }
    std::cout << '\n';
}
