// Algorytm Shift-And: wystąpienia wzorca, w którym ? to dowolny znak.
// Wejście: wiersz z tekstem i wiersz z wzorcem (od 1 do 64 znaków ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
#include <array>
#include <climits>
#include <cstddef>
#include <cstdint>
#include <iostream>
#include <string>
#include <string_view>
#include <vector>

constexpr char WILDCARD = '?';

// Bit j maski mówi, czy dany znak może stać na pozycji j wzorca.
using Masks = std::array<std::uint64_t, UCHAR_MAX + 1>;

Masks build_masks(std::string_view pattern) {
    std::uint64_t wildcard_mask = 0;
    for (std::size_t j = 0; j < pattern.size(); ++j) {
        if (pattern[j] == WILDCARD) {
            wildcard_mask |= 1ULL << j;
        }
    }
    Masks masks;
    masks.fill(wildcard_mask);
    for (std::size_t j = 0; j < pattern.size(); ++j) {
        masks[static_cast<unsigned char>(pattern[j])] |= 1ULL << j;
    }
    return masks;
}

std::vector<std::size_t> search_shift_and(std::string_view text,
                                          std::string_view pattern) {
    const Masks masks = build_masks(pattern);
    const std::uint64_t match_bit = 1ULL << (pattern.size() - 1);
    std::vector<std::size_t> positions;
    // Bit j stanu: prefiks długości j + 1 pasuje do ostatnich znaków.
    std::uint64_t state = 0;
    for (std::size_t i = 0; i < text.size(); ++i) {
        state = ((state << 1) | 1) & masks[static_cast<unsigned char>(text[i])];
        if (state & match_bit) {
            positions.push_back(i + 1 - pattern.size());
        }
    }
    return positions;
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
    const std::string text = read_line();
    const std::string pattern = read_line();

    const auto positions = search_shift_and(text, pattern);

    std::cout << positions.size() << '\n';
    for (std::size_t i = 0; i < positions.size(); ++i) {
        std::cout << (i > 0 ? " " : "") << positions[i];
    }
    std::cout << '\n';
}
