// Algorytm LZ78: dzieli tekst na frazy i odtwarza go z ich opisów.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: pary (numer frazy,znak), a pod nimi zdekodowany tekst.
#include <cstddef>
#include <iostream>
#include <string>
#include <string_view>
#include <unordered_map>
#include <vector>

// Numer wcześniejszej frazy (0 to fraza pusta) i dopisany do niej znak.
struct Token {
    std::size_t prefix;
    char symbol;
};

// Dekoder pamięta frazę jako fragment już odtworzonego tekstu.
struct Phrase {
    std::size_t start;
    std::size_t length;
};

std::vector<Token> encode_lz78(std::string_view text) {
    std::unordered_map<std::size_t, std::size_t> dictionary;
    std::vector<Token> tokens;
    std::size_t prefix = 0;
    for (std::size_t i = 0; i < text.size(); ++i) {
        // Klucz łączy numer frazy i bajt znaku w jedną liczbę.
        const auto key = prefix * 256 + static_cast<unsigned char>(text[i]);
        const auto entry = dictionary.find(key);
        // Ostatni znak zamyka parę nawet wtedy, gdy fraza jest znana.
        if (entry != dictionary.end() && i + 1 < text.size()) {
            prefix = entry->second;
        } else {
            tokens.push_back({prefix, text[i]});
            dictionary[key] = tokens.size();
            prefix = 0;
        }
    }
    return tokens;
}

std::string decode_lz78(const std::vector<Token>& tokens) {
    std::string text;
    std::vector<Phrase> phrases{Phrase{0, 0}};
    for (const auto& [prefix, symbol] : tokens) {
        const Phrase source = phrases[prefix];
        phrases.push_back({text.size(), source.length + 1});
        text += text.substr(source.start, source.length) + symbol;
    }
    return text;
}

int main() {
    std::string text;
    std::getline(std::cin, text);
    if (!text.empty() && text.back() == '\r') {
        text.pop_back();
    }

    const auto tokens = encode_lz78(text);

    std::string_view separator;
    for (const auto& [prefix, symbol] : tokens) {
        std::cout << separator << '(' << prefix << ',' << symbol << ')';
        separator = " ";
    }
    std::cout << '\n' << decode_lz78(tokens) << '\n';
}
