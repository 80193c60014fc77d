// Kodowanie Move-To-Front: zamienia znaki na indeksy i z powrotem.
// Wejście: wiersz z alfabetem (ASCII) i wiersz z tekstem nad tym alfabetem.
// Wyjście: indeksy liczone od 0, a pod nimi zdekodowany tekst.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <string>
#include <string_view>
#include <vector>

// Pozostałe znaki zachowują wzajemną kolejność.
void move_to_front(std::string& symbols, std::size_t index) {
    const auto position = symbols.begin() + index;
    std::rotate(symbols.begin(), position, position + 1);
}

std::vector<std::size_t> encode_mtf(std::string_view alphabet,
                                    std::string_view text) {
    std::string symbols(alphabet);
    std::vector<std::size_t> indexes;
    for (const char symbol : text) {
        const std::size_t index = symbols.find(symbol);
        indexes.push_back(index);
        move_to_front(symbols, index);
    }
    return indexes;
}

std::string decode_mtf(std::string_view alphabet,
                       const std::vector<std::size_t>& indexes) {
    // Zaczynamy od tej samej listy co koder i powtarzamy jego ruchy.
    std::string symbols(alphabet);
    std::string text;
    for (const std::size_t index : indexes) {
        text += symbols.at(index);
        move_to_front(symbols, index);
    }
    return text;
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
    const std::string alphabet = read_line();
    const std::string text = read_line();

    const auto indexes = encode_mtf(alphabet, text);

    for (std::size_t i = 0; i < indexes.size(); ++i) {
        std::cout << (i > 0 ? " " : "") << indexes[i];
    }
    std::cout << '\n' << decode_mtf(alphabet, indexes) << '\n';
}
