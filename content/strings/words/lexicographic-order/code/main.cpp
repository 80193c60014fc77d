// Porządek leksykograficzny: porównuje napisy według kodów znaków.
// Wejście: q, a potem q par napisów, każdy napis w osobnym wierszu.
// Wyjście: znak <, = albo > dla każdej pary.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <string>
#include <string_view>

constexpr std::string_view RELATION_SYMBOLS = "<=>";

// Zwraca -1, gdy first < second, 1, gdy first > second, a inaczej 0.
int compare_texts(std::string_view first, std::string_view second) {
    const std::size_t shorter_length = std::min(first.size(), second.size());
    for (std::size_t i = 0; i < shorter_length; ++i) {
        // Bajty UTF-8 czytane bez znaku dają ten sam porządek co kody znaków.
        const auto first_byte = static_cast<unsigned char>(first[i]);
        const auto second_byte = static_cast<unsigned char>(second[i]);
        if (first_byte != second_byte) {
            return first_byte < second_byte ? -1 : 1;
        }
    }
    // Jeden napis jest prefiksem drugiego, więc rozstrzyga długość.
    if (first.size() == second.size()) {
        return 0;
    }
    return first.size() < second.size() ? -1 : 1;
}

std::string read_line() {
    std::string line;
    std::getline(std::cin, line);
    if (!line.empty() && line.back() == '\r') {
        line.pop_back();
    }
    return line;
}

int main() {
    const int pair_count = std::stoi(read_line());
    for (int i = 0; i < pair_count; ++i) {
        const std::string first = read_line();
        const std::string second = read_line();
        std::cout << RELATION_SYMBOLS[compare_texts(first, second) + 1] << '\n';
    }
}
