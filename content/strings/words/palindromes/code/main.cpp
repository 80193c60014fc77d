// Palindromy: sprawdza, czy litery i cyfry tekstu czyta się wspak tak samo.
// Wejście: q, a potem q wierszy tekstu w UTF-8.
// Wyjście: TAK albo NIE dla każdego wiersza.
#include <cctype>
#include <cstddef>
#include <iostream>
#include <map>
#include <string>
#include <vector>

bool is_palindrome(const std::vector<std::string>& characters) {
    int left = 0;
    int right = static_cast<int>(characters.size()) - 1;
    // Znaki poza przedziałem od left do right tworzą zgodne pary.
    while (left < right) {
        if (characters[left] != characters[right]) {
            return false;
        }
        ++left;
        --right;
    }
    return true;
}

// W UTF-8 każda z tych liter zajmuje dwa bajty.
const std::map<std::string, std::string> POLISH_LOWERCASE = {
    {"Ą", "ą"}, {"Ć", "ć"}, {"Ę", "ę"}, {"Ł", "ł"}, {"Ń", "ń"}, {"Ó", "ó"},
    {"Ś", "ś"}, {"Ź", "ź"}, {"Ż", "ż"}, {"ą", "ą"}, {"ć", "ć"}, {"ę", "ę"},
    {"ł", "ł"}, {"ń", "ń"}, {"ó", "ó"}, {"ś", "ś"}, {"ź", "ź"}, {"ż", "ż"},
};

// Zwraca cyfry oraz litery zamienione na małe, każdą jako osobny element.
std::vector<std::string> normalize_text(const std::string& text) {
    std::vector<std::string> characters;
    for (std::size_t i = 0; i < text.size(); ++i) {
        const auto byte = static_cast<unsigned char>(text[i]);
        const auto polish_letter = POLISH_LOWERCASE.find(text.substr(i, 2));
        if (polish_letter != POLISH_LOWERCASE.end()) {
            characters.push_back(polish_letter->second);
        } else if (std::isalnum(byte)) {
            characters.emplace_back(1, static_cast<char>(std::tolower(byte)));
        }
    }
    return characters;
}

int main() {
    std::string header;
    std::getline(std::cin, header);
    const int query_count = std::stoi(header);
    for (int i = 0; i < query_count; ++i) {
        std::string line;
        std::getline(std::cin, line);
        std::cout << (is_palindrome(normalize_text(line)) ? "TAK\n" : "NIE\n");
    }
}
