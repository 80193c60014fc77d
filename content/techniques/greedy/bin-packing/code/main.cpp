// Pakowanie do pojemników metodą FFD: wynik bliski najmniejszemu możliwemu.
// Wejście: n i pojemność, a potem n dodatnich rozmiarów.
// Wyjście: liczba pojemników i zawartość każdego z nich albo BRAK.
#include <algorithm>
#include <cstddef>
#include <functional>
#include <iostream>
#include <optional>
#include <vector>

struct Bin {
    int free_space;
    std::vector<int> sizes;
};

using Packing = std::vector<Bin>;

// Nie zwraca wyniku, gdy któryś przedmiot przekracza pojemność.
std::optional<Packing> pack_first_fit_decreasing(std::vector<int> sizes,
                                                 int capacity) {
    // Małe przedmioty zostają na koniec, żeby wypełnić luki po dużych.
    std::sort(sizes.begin(), sizes.end(), std::greater<>());
    Packing bins;
    for (int size : sizes) {
        if (size > capacity) {
            return std::nullopt;
        }
        std::size_t j = 0;
        while (j < bins.size() && bins[j].free_space < size) {
            ++j;
        }
        if (j == bins.size()) {
            bins.push_back({capacity, {}});
        }
        bins[j].sizes.push_back(size);
        bins[j].free_space -= size;
    }
    return bins;
}

int main() {
    std::size_t count = 0;
    int capacity = 0;
    std::cin >> count >> capacity;
    std::vector<int> sizes(count);
    for (int& size : sizes) {
        std::cin >> size;
    }

    const auto bins = pack_first_fit_decreasing(sizes, capacity);

    if (!bins) {
        std::cout << "BRAK\n";
        return 0;
    }
    std::cout << bins->size() << '\n';
    for (const Bin& bin : *bins) {
        for (std::size_t i = 0; i < bin.sizes.size(); ++i) {
            std::cout << (i > 0 ? " " : "") << bin.sizes[i];
        }
        std::cout << '\n';
    }
}
