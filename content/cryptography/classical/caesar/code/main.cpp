// Szyfr Cezara: przesuwa litery łacińskie o k miejsc. Kod służy do nauki.
// Wejście: klucz k, a w drugim wierszu tekst.
// Wyjście: szyfrogram, a pod nim wynik jego odszyfrowania.
#include <iostream>
#include <string>

constexpr int ALPHABET_SIZE = 26;

char shift_letter(char letter, char first, int shift) {
    return static_cast<char>(first + (letter - first + shift) % ALPHABET_SIZE);
}

std::string encrypt_caesar(std::string text, int key) {
    // Dla ujemnego klucza sam operator % może dać ujemną resztę.
    const int shift = (key % ALPHABET_SIZE + ALPHABET_SIZE) % ALPHABET_SIZE;
    for (char& character : text) {
        if (character >= 'A' && character <= 'Z') {
            character = shift_letter(character, 'A', shift);
        } else if (character >= 'a' && character <= 'z') {
            character = shift_letter(character, 'a', shift);
        }
    }
    return text;
}

std::string decrypt_caesar(const std::string& text, int key) {
    return encrypt_caesar(text, -key);
}

int main() {
    std::string header;
    std::string text;
    std::getline(std::cin, header);
    std::getline(std::cin, text);
    const int key = std::stoi(header);
    const std::string ciphertext = encrypt_caesar(text, key);
    std::cout << ciphertext << '\n';
    std::cout << decrypt_caesar(ciphertext, key) << '\n';
}
