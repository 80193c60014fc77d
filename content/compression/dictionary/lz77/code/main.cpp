// Algorytm LZ77: kompresja z oknem przesuwnym i dekompresja.
// Wejście: rozmiar okna i limit długości dopasowania, niżej tekst (ASCII).
// Wyjście: trójki (odległość,długość,znak), a pod nimi zdekodowany tekst.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <limits>
#include <string>
#include <string_view>
#include <vector>

struct Token {
    std::size_t distance;
    std::size_t length;
    char symbol;
};

std::size_t measure_match(std::string_view source, std::string_view target) {
    const auto ends = std::mismatch(source.begin(), source.end(),
                                    target.begin(), target.end());
    return ends.first - source.begin();
}

std::vector<Token> encode_lz77(std::string_view text, std::size_t window_size,
                               std::size_t max_length) {
    std::vector<Token> tokens;
    std::size_t i = 0;
    while (i < text.size()) {
        // Ostatni znak tekstu zostawiamy na zamknięcie trójki.
        const auto limit = std::min(max_length, text.size() - 1 - i);
        const auto target = text.substr(i, limit);
        const auto max_distance = std::min(window_size, i);
        Token best{0, 0, text[i]};
        for (std::size_t distance = 1; distance <= max_distance; ++distance) {
            // Źródło może zachodzić na kodowany fragment.
            const auto source = text.substr(i - distance);
            const auto length = measure_match(source, target);
            if (length > best.length) {
                best = {distance, length, text[i + length]};
            }
        }
        tokens.push_back(best);
        i += best.length + 1;
    }
    return tokens;
}

std::string decode_lz77(const std::vector<Token>& tokens) {
    std::string text;
    for (const auto& [distance, length, symbol] : tokens) {
        // Po jednym znaku, bo kopia może czytać to, co sama dopisała.
        for (std::size_t j = 0; j < length; ++j) {
            text.push_back(text[text.size() - distance]);
        }
        text.push_back(symbol);
    }
    return text;
}

int main() {
    std::size_t window_size = 0;
    std::size_t max_length = 0;
    std::cin >> window_size >> max_length;
    std::cin.ignore(std::numeric_limits<std::streamsize>::max(), '\n');
    std::string text;
    std::getline(std::cin, text);
    if (!text.empty() && text.back() == '\r') {
        text.pop_back();
    }

    const auto tokens = encode_lz77(text, window_size, max_length);

    std::string_view separator;
    for (const auto& [d, k, c] : tokens) {
        std::cout << separator << '(' << d << ',' << k << ',' << c << ')';
        separator = " ";
    }
    std::cout << '\n' << decode_lz77(tokens) << '\n';
}
