// Sortowanie introspektywne: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
#include <algorithm>
#include <cmath>
#include <cstddef>
#include <iostream>
#include <utility>
#include <vector>

constexpr int insertion_threshold = 16;

void insertion_sort(std::vector<int>& values, int left, int right) {
    for (int i = left + 1; i <= right; ++i) {
        const int key = values[i];
        int j = i;
        while (j > left && values[j - 1] > key) {
            values[j] = values[j - 1];
            --j;
        }
        values[j] = key;
    }
}

// Obie fazy kopcowania są gotowe w bibliotece standardowej.
void heap_sort(std::vector<int>& values, int left, int right) {
    const auto first = values.begin() + left;
    const auto last = values.begin() + right + 1;
    std::make_heap(first, last);
    std::sort_heap(first, last);
}

void order_pair(int& first, int& second) {
    if (first > second) {
        std::swap(first, second);
    }
}

// Podział Hoare'a. Zwraca ostatni indeks lewej części.
int partition_range(std::vector<int>& values, int left, int right) {
    const int middle = left + (right - left) / 2;
    // Po tych trzech krokach mediana z trzech leży pośrodku.
    order_pair(values[left], values[middle]);
    order_pair(values[middle], values[right]);
    order_pair(values[left], values[middle]);
    const int pivot = values[middle];
    int i = left;
    int j = right;
    while (true) {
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
void sort_range(std::vector<int>& values, int left, int right,
                int depth_limit) {
    if (right - left + 1 <= insertion_threshold) {
        insertion_sort(values, left, right);
    } else if (depth_limit == 0) {
        // Dalsze podziały groziłyby czasem kwadratowym.
        heap_sort(values, left, right);
    } else {
        const int split = partition_range(values, left, right);
        sort_range(values, left, split, depth_limit - 1);
        sort_range(values, split + 1, right, depth_limit - 1);
    }
}

void introsort(std::vector<int>& values) {
    const int count = static_cast<int>(values.size());
    if (count > 1) {
        const int depth_limit = 2 * static_cast<int>(std::log2(count));
        sort_range(values, 0, count - 1, depth_limit);
    }
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    introsort(values);

    for (std::size_t i = 0; i < count; ++i) {
        std::cout << (i > 0 ? " " : "") << values[i];
    }
    std::cout << '\n';
}
