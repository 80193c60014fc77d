// Algorytm Karpa-Rabina: wyszukiwanie wzorca za pomocą hasza kroczącego.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
#include <cstddef>
#include <cstdint>
#include <iostream>
#include <string>
#include <string_view>
#include <vector>

using Hash = std::uint64_t;

constexpr Hash BASE = 257;
constexpr Hash MODULUS = 1'000'000'007;

Hash append_symbol(Hash hash, unsigned char symbol) {
    return (hash * BASE + symbol) % MODULUS;
}

Hash remove_symbol(Hash hash, unsigned char symbol, Hash weight) {
    // Dodany moduł nie pozwala różnicy spaść poniżej zera.
    return (hash + MODULUS - symbol * weight % MODULUS) % MODULUS;
}

Hash compute_hash(std::string_view text) {
    Hash hash = 0;
    for (const char symbol : text) {
        hash = append_symbol(hash, symbol);
    }
    return hash;
}

std::vector<std::size_t> search_rabin_karp(std::string_view text,
                                           std::string_view pattern) {
    const std::size_t m = pattern.size();
    // Waga pierwszego znaku okna.
    Hash weight = 1;
    for (std::size_t j = 1; j < m; ++j) {
        weight = weight * BASE % MODULUS;
    }
    const Hash pattern_hash = compute_hash(pattern);
    Hash window_hash = compute_hash(text.substr(0, m));
    std::vector<std::size_t> positions;
    for (std::size_t start = 0; start + m <= text.size(); ++start) {
        // Równe hasze mogą być kolizją, więc sprawdzamy też znaki.
        if (window_hash == pattern_hash && text.substr(start, m) == pattern) {
            positions.push_back(start);
        }
        if (start + m < text.size()) {
            window_hash = remove_symbol(window_hash, text[start], weight);
            window_hash = append_symbol(window_hash, text[start + m]);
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

    const auto positions = search_rabin_karp(text, pattern);

    std::cout << positions.size() << '\n';
    for (std::size_t i = 0; i < positions.size(); ++i) {
        std::cout << (i > 0 ? " " : "") << positions[i];
    }
    std::cout << '\n';
}
