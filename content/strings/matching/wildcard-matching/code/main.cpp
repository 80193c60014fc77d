// Dopasowanie wzorca, w którym ? zastępuje jeden znak, a * dowolny napis.
// Wejście: q, a potem q par wierszy: tekst i wzorzec.
// Wyjście: dla każdej pary TAK, jeśli pasuje cały tekst, albo NIE.
#include <cstddef>
#include <iostream>
#include <optional>
#include <string>
#include <string_view>

bool match_wildcard(std::string_view text, std::string_view pattern) {
    std::size_t i = 0;
    std::size_t j = 0;
    std::optional<std::size_t> star_index;
    // Od tej pozycji tekstu przykładamy blok stojący za ostatnią gwiazdką.
    std::size_t block_start = 0;
    while (i < text.size()) {
        const bool has_symbol = j < pattern.size();
        if (has_symbol && pattern[j] == '*') {
            star_index = j;
            block_start = i;
            ++j;
        } else if (has_symbol && (pattern[j] == '?' || pattern[j] == text[i])) {
            ++i;
            ++j;
        } else if (star_index.has_value()) {
            // Nawrót: ostatnia gwiazdka pochłania o jeden znak więcej.
            ++block_start;
            i = block_start;
            j = *star_index + 1;
        } else {
            return false;
        }
    }
    // Do pustej reszty tekstu pasują już tylko gwiazdki.
    return pattern.find_first_not_of('*', j) == std::string_view::npos;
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
    const int query_count = std::stoi(read_line());
    for (int query = 0; query < query_count; ++query) {
        const std::string text = read_line();
        const std::string pattern = read_line();
        std::cout << (match_wildcard(text, pattern) ? "TAK" : "NIE") << '\n';
    }
}
