// Naiwne wyszukiwanie wzorca: sprawdza każde jego położenie w tekście.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem.
// Wyjście: liczba wystąpień, a pod nią ich indeksy.
#include <cstddef>
#include <iostream>
#include <string>
#include <string_view>
#include <vector>

std::vector<std::size_t> find_naive_matches(std::string_view text,
                                            std::string_view pattern) {
    std::vector<std::size_t> positions;
    // Różnica długości nie może być ujemna w typie bez znaku, więc dodajemy.
    for (std::size_t i = 0; i + pattern.size() <= text.size(); ++i) {
        // Pierwsze j znaków wzorca pasuje do tekstu od indeksu i.
        std::size_t j = 0;
        while (j < pattern.size() && text[i + j] == pattern[j]) {
            ++j;
        }
        if (j == pattern.size()) {
            positions.push_back(i);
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

    const auto positions = find_naive_matches(text, pattern);

    std::cout << positions.size() << '\n';
    for (std::size_t i = 0; i < positions.size(); ++i) {
        std::cout << (i > 0 ? " " : "") << positions[i];
    }
    std::cout << '\n';
}
