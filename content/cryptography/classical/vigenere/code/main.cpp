// Szyfr Vigenère'a: przesuwa litery według klucza. Kod służy do nauki.
// Wejście: klucz z liter, q, a potem q poleceń `E tekst` lub `D tekst`.
// Wyjście: szyfrogram (E) albo tekst jawny (D) dla każdego polecenia.
#include <cctype>
#include <cstddef>
#include <iostream>
#include <string>

constexpr int ALPHABET_SIZE = 26;

enum Direction { ENCRYPT = 1, DECRYPT = -1 };

bool is_latin_letter(char character) {
    return (character >= 'A' && character <= 'Z') ||
           (character >= 'a' && character <= 'z');
}

char shift_letter(char letter, int shift) {
    const char first = std::isupper(letter) ? 'A' : 'a';
    // Dodanie 26 chroni przed ujemną resztą przy odszyfrowaniu.
    const int y = (letter - first + shift + ALPHABET_SIZE) % ALPHABET_SIZE;
    return static_cast<char>(first + y);
}

std::string apply_vigenere(std::string text, const std::string& key,
                           Direction direction) {
    // Tylko litery zużywają klucz, więc liczymy je osobno.
    std::size_t letter_count = 0;
    for (char& character : text) {
        if (is_latin_letter(character)) {
            const char key_letter = key[letter_count % key.size()];
            const int shift = std::toupper(key_letter) - 'A';
            character = shift_letter(character, direction * shift);
            ++letter_count;
        }
    }
    return text;
}

int main() {
    std::string key;
    int query_count = 0;
    std::cin >> key >> query_count;
    for (int i = 0; i < query_count; ++i) {
        std::string line;
        std::getline(std::cin >> std::ws, line);
        const std::string text = line.size() > 2 ? line.substr(2) : "";
        const Direction direction = line[0] == 'E' ? ENCRYPT : DECRYPT;
        std::cout << apply_vigenere(text, key, direction) << '\n';
    }
}
