// Flaga holenderska: dzieli liczby na mniejsze od x, równe x i większe.
// Wejście: n i x, a potem n liczb.
// Wyjście: granice [l, r) liczb równych x, a pod nimi tablica po podziale.
#include <cstddef>
#include <iostream>
#include <utility>
#include <vector>

struct Bounds {
    std::size_t left;
    std::size_t right;
};

Bounds partition_dutch_flag(std::vector<int>& values, int pivot) {
    // Mniejsze są przed left, równe w [left, i), a większe od right.
    std::size_t left = 0;
    std::size_t i = 0;
    std::size_t right = values.size();
    while (i < right) {
        if (values[i] < pivot) {
            std::swap(values[i], values[left]);
            ++left;
            ++i;
        } else if (values[i] > pivot) {
            // Z prawej przychodzi element niezbadany, więc i nie rośnie.
            --right;
            std::swap(values[i], values[right]);
        } else {
            ++i;
        }
    }
    return {left, right};
}

int main() {
    std::size_t count = 0;
    int pivot = 0;
    std::cin >> count >> pivot;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    const auto [left, right] = partition_dutch_flag(values, pivot);

    std::cout << left << ' ' << right << '\n';
    for (std::size_t i = 0; i < count; ++i) {
        std::cout << (i > 0 ? " " : "") << values[i];
    }
    std::cout << '\n';
}
