// Szyfr kolumnowy: czyta kolumny tekstu w kolejności liter hasła.
// Wejście: q, a potem q wierszy: E (szyfruj) albo D (odszyfruj), hasło, tekst.
// Wyjście: wynik każdego polecenia w osobnym wierszu.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <numeric>
#include <string>
#include <vector>

std::vector<std::size_t> sort_columns(const std::string& key) {
    std::vector<std::size_t> columns(key.size());
    std::iota(columns.begin(), columns.end(), 0);
    const auto compare_letters = [&key](std::size_t left, std::size_t right) {
        return key[left] < key[right];
    };
    // Sortowanie jest stabilne, więc przy równych literach wygrywa lewa.
    std::stable_sort(columns.begin(), columns.end(), compare_letters);
    return columns;
}

std::string encrypt_columnar(const std::string& plaintext,
                             const std::string& key) {
    std::string ciphertext;
    for (const std::size_t column : sort_columns(key)) {
        for (std::size_t i = column; i < plaintext.size(); i += key.size()) {
            ciphertext += plaintext[i];
        }
    }
    return ciphertext;
}

std::string decrypt_columnar(const std::string& ciphertext,
                             const std::string& key) {
    std::string plaintext(ciphertext.size(), ' ');
    std::size_t position = 0;
    // Odwiedzamy indeksy w tej samej kolejności co przy szyfrowaniu.
    for (const std::size_t column : sort_columns(key)) {
        for (std::size_t i = column; i < plaintext.size(); i += key.size()) {
            plaintext[i] = ciphertext[position++];
        }
    }
    return plaintext;
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; ++i) {
        std::string command;
        std::string key;
        std::string text;
        std::cin >> command >> key >> text;
        if (command == "E") {
            std::cout << encrypt_columnar(text, key) << '\n';
        } else {
            std::cout << decrypt_columnar(text, key) << '\n';
        }
    }
}
