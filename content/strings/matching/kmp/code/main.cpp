// Algorytm Knutha-Morrisa-Pratta: wszystkie wystąpienia wzorca w tekście.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
#include <cstddef>
#include <iostream>
#include <string>
#include <string_view>
#include <vector>

// Zwraca długość dopasowania po przeczytaniu kolejnego znaku.
std::size_t advance_match(std::string_view pattern,
                          const std::vector<std::size_t>& prefix,
                          std::size_t matched, char symbol) {
    // Próbujemy przedłużyć coraz krótsze prefikso-sufiksy.
    while (matched > 0 && pattern[matched] != symbol) {
        matched = prefix[matched - 1];
    }
    return pattern[matched] == symbol ? matched + 1 : 0;
}

std::vector<std::size_t> compute_prefix_function(std::string_view pattern) {
    std::vector<std::size_t> prefix(pattern.size());
    for (std::size_t i = 1; i < pattern.size(); ++i) {
        prefix[i] = advance_match(pattern, prefix, prefix[i - 1], pattern[i]);
    }
    return prefix;
}

std::vector<std::size_t> search_kmp(std::string_view text,
                                    std::string_view pattern) {
    const auto prefix = compute_prefix_function(pattern);
    std::vector<std::size_t> positions;
    std::size_t matched = 0;
    for (std::size_t i = 0; i < text.size(); ++i) {
        matched = advance_match(pattern, prefix, matched, text[i]);
        if (matched == pattern.size()) {
            positions.push_back(i + 1 - matched);
            // Koniec tego wystąpienia może być początkiem następnego.
            matched = prefix.back();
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

    const auto positions = search_kmp(text, pattern);

    std::cout << positions.size() << '\n';
    for (std::size_t i = 0; i < positions.size(); ++i) {
        std::cout << (i > 0 ? " " : "") << positions[i];
    }
    std::cout << '\n';
}
