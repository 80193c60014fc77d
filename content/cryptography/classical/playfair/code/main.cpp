// Szyfr Playfaira: zamienia pary liter według kwadratu. Kod służy do nauki.
// Wejście: hasło, q, a potem q poleceń `E tekst` lub `D szyfrogram`.
// Wyjście: dla każdego polecenia pary liter rozdzielone spacjami.
#include <cctype>
#include <cstddef>
#include <iostream>
#include <string>
#include <utility>
#include <vector>

constexpr int SIDE = 5;
constexpr int ENCRYPT_STEP = 1;
constexpr int DECRYPT_STEP = SIDE - 1;

std::string normalize_text(const std::string& text) {
    std::string letters;
    for (const unsigned char byte : text) {
        const auto letter = static_cast<char>(std::toupper(byte));
        if (letter >= 'A' && letter <= 'Z') {
            letters += letter == 'J' ? 'I' : letter;
        }
    }
    return letters;
}

// Zwraca 25 liter kwadratu, wiersz po wierszu.
std::string build_square(const std::string& key) {
    std::string square;
    for (char letter : normalize_text(key) + "ABCDEFGHIKLMNOPQRSTUVWXYZ") {
        if (square.find(letter) == std::string::npos) {
            square += letter;
        }
    }
    return square;
}

std::vector<std::string> split_pairs(const std::string& letters) {
    std::vector<std::string> pairs;
    std::size_t i = 0;
    while (i < letters.size()) {
        const char first = letters[i++];
        if (i < letters.size() && letters[i] != first) {
            pairs.push_back({first, letters[i++]});
        } else {
            // Wypełniacz nie zużywa litery tekstu.
            pairs.push_back({first, first == 'X' ? 'Q' : 'X'});
        }
    }
    return pairs;
}

std::pair<int, int> find_cell(const std::string& square, char letter) {
    const auto index = static_cast<int>(square.find(letter));
    return {index / SIDE, index % SIDE};
}

std::string substitute_pair(const std::string& square, const std::string& pair,
                            int step) {
    auto [row1, column1] = find_cell(square, pair[0]);
    auto [row2, column2] = find_cell(square, pair[1]);
    if (row1 == row2) {
        column1 = (column1 + step) % SIDE;
        column2 = (column2 + step) % SIDE;
    } else if (column1 == column2) {
        row1 = (row1 + step) % SIDE;
        row2 = (row2 + step) % SIDE;
    } else {
        std::swap(column1, column2);
    }
    return {square[row1 * SIDE + column1], square[row2 * SIDE + column2]};
}

std::vector<std::string> apply_playfair(const std::string& text,
                                        const std::string& square, int step) {
    std::vector<std::string> pairs = split_pairs(normalize_text(text));
    for (std::string& pair : pairs) {
        pair = substitute_pair(square, pair, step);
    }
    return pairs;
}

int main() {
    std::string line;
    std::getline(std::cin, line);
    const std::string square = build_square(line);
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; ++i) {
        std::getline(std::cin >> std::ws, line);
        const int step = line[0] == 'E' ? ENCRYPT_STEP : DECRYPT_STEP;
        const auto pairs = apply_playfair(line.substr(1), square, step);
        for (std::size_t j = 0; j < pairs.size(); ++j) {
            std::cout << (j > 0 ? " " : "") << pairs[j];
        }
        std::cout << '\n';
    }
}
