// Analiza częstości: odgaduje klucz szyfru Cezara dla polskiego tekstu.
// Wejście: q, a potem q wierszy z szyfrogramami w ASCII.
// Wyjście: dla każdego szyfrogramu klucz, a pod nim odszyfrowany tekst.
#include <array>
#include <cctype>
#include <iostream>
#include <string>

constexpr int LETTER_COUNT = 26;

using Histogram = std::array<long long, LETTER_COUNT>;

// Częstości liter od A do Z w promilach; Ą liczy się jako A, Ć jako C itd.
constexpr Histogram POLISH_FREQUENCIES = {
    104, 18, 44, 33, 92, 2,  15, 10, 88, 22, 35, 49, 32,
    53,  78, 31, 0,  39, 51, 35, 24, 0,  40, 0,  38, 69,
};

Histogram count_letters(const std::string& text) {
    Histogram counts{};
    for (const char character : text) {
        if (character >= 'A' && character <= 'Z') {
            ++counts[character - 'A'];
        }
    }
    return counts;
}

long long score_key(const Histogram& counts, int key) {
    long long score = 0;
    // Litera x tekstu jawnego występuje w szyfrogramie jako x + key.
    for (int x = 0; x < LETTER_COUNT; ++x) {
        score += POLISH_FREQUENCIES[x] * counts[(x + key) % LETTER_COUNT];
    }
    return score;
}

int find_key_by_frequency(const std::string& ciphertext) {
    const Histogram counts = count_letters(ciphertext);
    int best_key = 0;
    long long best_score = 0;
    for (int key = 0; key < LETTER_COUNT; ++key) {
        const long long score = score_key(counts, key);
        // Ostra nierówność zostawia przy remisie najmniejszy klucz.
        if (score > best_score) {
            best_key = key;
            best_score = score;
        }
    }
    return best_key;
}

std::string decrypt_caesar(std::string text, int key) {
    for (char& character : text) {
        if (character >= 'A' && character <= 'Z') {
            const int index = character - 'A' - key + LETTER_COUNT;
            character = static_cast<char>('A' + index % LETTER_COUNT);
        }
    }
    return text;
}

std::string read_uppercase_line() {
    std::string line;
    std::getline(std::cin, line);
    std::string uppercase;
    for (const unsigned char character : line) {
        if (character != '\r') {
            uppercase += static_cast<char>(std::toupper(character));
        }
    }
    return uppercase;
}

int main() {
    const int query_count = std::stoi(read_uppercase_line());
    for (int i = 0; i < query_count; ++i) {
        const std::string ciphertext = read_uppercase_line();
        const int key = find_key_by_frequency(ciphertext);
        std::cout << key << '\n' << decrypt_caesar(ciphertext, key) << '\n';
    }
}
