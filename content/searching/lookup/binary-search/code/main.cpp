// Wyszukiwanie binarne: znajduje klucz w posortowanej tablicy.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
#include <cassert>
#include <iostream>
#include <vector>

int binary_search(const std::vector<int>& values, int key) {
    const int count = static_cast<int>(values.size());
    int left = 0;
    int right = count;
    // Elementy przed left są mniejsze od klucza, a od right wzwyż nie są.
    while (left < right) {
        // Suma left + right mogłaby przekroczyć zakres typu.
        const int middle = left + (right - left) / 2;
        if (values[middle] < key) {
            left = middle + 1;
        } else {
            right = middle;
        }
    }
    return left < count && values[left] == key ? left : -1;
}

// Niezbadany przedział to [left, right), na początku cała tablica.
int binary_search_recursive(const std::vector<int>& values, int key, int left,
                            int right) {
    if (left == right) {
        const int count = static_cast<int>(values.size());
        return left < count && values[left] == key ? left : -1;
    }
    const int middle = left + (right - left) / 2;
    if (values[middle] < key) {
        return binary_search_recursive(values, key, middle + 1, right);
    }
    return binary_search_recursive(values, key, left, middle);
}

int main() {
    std::ios::sync_with_stdio(false);
    std::cin.tie(nullptr);
    int count = 0;
    int query_count = 0;
    std::cin >> count >> query_count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    for (int i = 0; i < query_count; ++i) {
        int key = 0;
        std::cin >> key;
        const int index = binary_search(values, key);
        // Obie wersje muszą wskazać ten sam indeks.
        assert(index == binary_search_recursive(values, key, 0, count));
        std::cout << index << '\n';
    }
}
