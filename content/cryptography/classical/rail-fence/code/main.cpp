// Szyfr płotkowy: zapisuje tekst zygzakiem w k wierszach i czyta wierszami.
// Wejście: q, a potem q wierszy: E (szyfruj) albo D (odszyfruj), k, tekst.
// Wyjście: wynik każdego polecenia w osobnym wierszu.
#include <algorithm>
#include <iostream>
#include <string>
#include <vector>

// Zwraca indeksy tekstu jawnego w kolejności czytania wierszami.
std::vector<int> build_reading_order(int length, int row_count) {
    const int period = std::max(1, 2 * (row_count - 1));
    std::vector<int> order;
    for (int row = 0; row < std::min(row_count, length); ++row) {
        int index = row;
        int step = period - 2 * row;
        while (index < length) {
            // W skrajnych wierszach co drugi skok ma długość zero.
            if (step > 0) {
                order.push_back(index);
            }
            index += step;
            step = period - step;
        }
    }
    return order;
}

std::string encrypt_rail_fence(const std::string& plaintext, int row_count) {
    const int length = static_cast<int>(plaintext.size());
    std::string ciphertext;
    for (const int index : build_reading_order(length, row_count)) {
        ciphertext += plaintext[index];
    }
    return ciphertext;
}

std::string decrypt_rail_fence(const std::string& ciphertext, int row_count) {
    const int length = static_cast<int>(ciphertext.size());
    const std::vector<int> order = build_reading_order(length, row_count);
    std::string plaintext(ciphertext.size(), ' ');
    for (int j = 0; j < length; ++j) {
        plaintext[order[j]] = ciphertext[j];
    }
    return plaintext;
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; ++i) {
        std::string command;
        int row_count = 0;
        std::string text;
        std::cin >> command >> row_count >> text;
        if (command == "E") {
            std::cout << encrypt_rail_fence(text, row_count) << '\n';
        } else {
            std::cout << decrypt_rail_fence(text, row_count) << '\n';
        }
    }
}
