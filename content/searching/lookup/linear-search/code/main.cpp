// Wyszukiwanie liniowe: zwykłe i z wartownikiem.
// Wejście: n, potem n liczb i klucz.
// Wyjście: dla każdej wersji pierwszy indeks klucza albo -1.
#include <cstddef>
#include <iostream>
#include <vector>

int linear_search(const std::vector<int>& values, int key) {
    for (std::size_t i = 0; i < values.size(); ++i) {
        if (values[i] == key) {
            return static_cast<int>(i);
        }
    }
    return -1;
}

// Na czas szukania wydłuża tablicę o wartownika.
int sentinel_search(std::vector<int>& values, int key) {
    values.push_back(key);
    std::size_t i = 0;
    // Pętla zatrzyma się najpóźniej na wartowniku.
    while (values[i] != key) {
        ++i;
    }
    values.pop_back();
    return i < values.size() ? static_cast<int>(i) : -1;
}

int main() {
    std::size_t count = 0;
    std::cin >> count;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }
    int key = 0;
    std::cin >> key;

    std::cout << linear_search(values, key) << '\n';
    std::cout << sentinel_search(values, key) << '\n';
}
