// Szyfr podstawieniowy: zamienia litery według tablicy. Kod służy do nauki.
// Wejście: klucz (pary albo 26 liter), q i q poleceń `E tekst` lub `D tekst`.
// Wyjście: tekst zaszyfrowany (E) lub odszyfrowany (D) dla każdego polecenia.
#include <cctype>
#include <cstddef>
#include <iostream>
#include <string>

const std::string LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

std::string substitute_letters(std::string text, const std::string& alphabet) {
    for (char& character : text) {
        if (character >= 'A' && character <= 'Z') {
            character = alphabet[character - 'A'];
        } else if (character >= 'a' && character <= 'z') {
            const char replacement = alphabet[character - 'a'];
            character = static_cast<char>(std::tolower(replacement));
        }
    }
    return text;
}

// Zwraca alfabet, który cofa podstawienie.
std::string invert_alphabet(const std::string& alphabet) {
    std::string inverse(LETTERS.size(), ' ');
    for (std::size_t x = 0; x < LETTERS.size(); ++x) {
        inverse[alphabet[x] - 'A'] = LETTERS[x];
    }
    return inverse;
}

// Buduje alfabet szyfrowy z klucza takiego jak GA-DE-RY-PO-LU-KI.
std::string expand_pairs(const std::string& key) {
    std::string alphabet = LETTERS;
    // Para razem z łącznikiem zajmuje trzy znaki.
    for (std::size_t i = 0; i + 1 < key.size(); i += 3) {
        alphabet[key[i] - 'A'] = key[i + 1];
        alphabet[key[i + 1] - 'A'] = key[i];
    }
    return alphabet;
}

int main() {
    std::string key;
    int query_count = 0;
    std::cin >> key >> query_count;
    const bool has_pairs = key.find('-') != std::string::npos;
    const std::string alphabet = has_pairs ? expand_pairs(key) : key;
    const std::string inverse = invert_alphabet(alphabet);
    for (int i = 0; i < query_count; ++i) {
        std::string line;
        std::getline(std::cin >> std::ws, line);
        const std::string text = line.size() > 2 ? line.substr(2) : "";
        const std::string& table = line[0] == 'E' ? alphabet : inverse;
        std::cout << substitute_letters(text, table) << '\n';
    }
}
