// Metoda gąsienicy: najdłuższy fragment o sumie nie większej niż limit.
// Wejście: n i limit, a potem n liczb nieujemnych.
// Wyjście: długość tego fragmentu.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <vector>

// Elementy i limit muszą być nieujemne.
std::size_t find_longest_window(const std::vector<int>& values,
                                long long limit) {
    std::size_t best_length = 0;
    long long window_sum = 0;
    std::size_t left = 0;
    for (std::size_t right = 0; right < values.size(); ++right) {
        window_sum += values[right];
        // Pusty fragment ma sumę 0, więc left nie przekroczy right + 1.
        while (window_sum > limit) {
            window_sum -= values[left];
            ++left;
        }
        best_length = std::max(best_length, right + 1 - left);
    }
    return best_length;
}

int main() {
    std::size_t count = 0;
    long long limit = 0;
    std::cin >> count >> limit;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    std::cout << find_longest_window(values, limit) << '\n';
}
