// Funkcja Z: długość wspólnego prefiksu napisu i każdego jego sufiksu.
// Wejście: wiersz małych liter, być może pusty.
// Wyjście: tablica Z w jednym wierszu; Z[0] to długość napisu.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <string>
#include <string_view>
#include <vector>

std::vector<std::size_t> compute_z_function(std::string_view text) {
    if (text.empty()) {
        return {};
    }
    const std::size_t n = text.size();
    std::vector<std::size_t> z(n);
    z[0] = n;
    // Okno [left, right) to kopia prefiksu, która sięga najdalej w prawo.
    std::size_t left = 0;
    std::size_t right = 0;
    for (std::size_t i = 1; i < n; ++i) {
        // Wcześniejszemu wynikowi wolno ufać tylko do brzegu okna.
        std::size_t length = i < right ? std::min(z[i - left], right - i) : 0;
        while (i + length < n && text[length] == text[i + length]) {
            ++length;
        }
        z[i] = length;
        if (i + length > right) {
            left = i;
            right = i + length;
        }
    }
    return z;
}

int main() {
    std::string text;
    std::cin >> text;

    const auto z = compute_z_function(text);

    for (std::size_t i = 0; i < z.size(); ++i) {
        std::cout << (i > 0 ? " " : "") << z[i];
    }
    std::cout << '\n';
}
