// Soundex: zamienia nazwisko na kod fonetyczny z litery i trzech cyfr.
// Wejście: q, a potem q wierszy z nazwiskami; liczą się tylko A–Z i a–z.
// Wyjście: kod każdego nazwiska w osobnym wierszu.
#include <cctype>
#include <cstddef>
#include <iostream>
#include <string>
#include <string_view>

constexpr std::size_t code_length = 4;
// Cyfry liter od A do Z. Zero oznacza literę spoza sześciu grup.
constexpr std::string_view digits = "01230120022455012623010202";

std::string soundex(std::string_view name) {
    std::string code;
    char previous = '0';
    for (std::size_t i = 0; i < name.size() && code.size() < code_length; ++i) {
        const char letter = std::toupper(static_cast<unsigned char>(name[i]));
        if (letter < 'A' || letter > 'Z') {
            continue;
        }
        const char digit = digits[letter - 'A'];
        if (code.empty()) {
            code += letter;
        } else if (digit != '0' && digit != previous) {
            code += digit;
        }
        // H i W, inaczej niż samogłoski, nie przerywają serii.
        if (letter != 'H' && letter != 'W') {
            previous = digit;
        }
    }
    code.resize(code_length, '0');
    return code;
}

int main() {
    std::string line;
    std::getline(std::cin, line);
    const int q = std::stoi(line);
    for (int i = 0; i < q && std::getline(std::cin, line); ++i) {
        std::cout << soundex(line) << '\n';
    }
}
