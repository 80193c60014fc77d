// Anagramy: sprawdza przez zliczanie, czy dwa słowa mają te same litery.
// Wejście: q, a potem q par słów z małych liter od a do z.
// Wyjście: TAK albo NIE dla każdej pary.
#include <array>
#include <iostream>
#include <string>
#include <string_view>

constexpr int ALPHABET_SIZE = 26;

bool are_anagrams(std::string_view first, std::string_view second) {
    if (first.size() != second.size()) {
        return false;
    }
    std::array<int, ALPHABET_SIZE> counts{};
    for (char letter : first) {
        ++counts[letter - 'a'];
    }
    for (char letter : second) {
        int& count = counts[letter - 'a'];
        if (count == 0) {
            return false;
        }
        --count;
    }
    // Długości są równe, więc skoro liter nie zabrakło, żadna nie została.
    return true;
}

int main() {
    int pair_count = 0;
    std::cin >> pair_count;
    for (int i = 0; i < pair_count; ++i) {
        std::string first;
        std::string second;
        std::cin >> first >> second;
        std::cout << (are_anagrams(first, second) ? "TAK" : "NIE") << '\n';
    }
}
