// Soundex: zamienia nazwisko na kod fonetyczny z litery i trzech cyfr.
// Wejście: q, a potem q niepustych nazwisk z liter A–Z dowolnej wielkości.
// Wyjście: kod każdego nazwiska w osobnym wierszu.
#include <cctype>
#include <cstddef>
#include <iostream>
#include <string>
#include <string_view>

constexpr std::size_t code_length = 4;
// Cyfry liter od A do Z. Zero oznacza literę spoza sześciu grup.
constexpr std::string_view digits = "01230120022455012623010202";

std::string soundex(std::string name) {
    for (char& letter : name) {
        letter = std::toupper(static_cast<unsigned char>(letter));
    }
    std::string code(1, name.front());
    char previous = digits[name.front() - 'A'];
    for (std::size_t i = 1; i < name.size() && code.size() < code_length; ++i) {
        // H i W, inaczej niż samogłoski, nie przerywają serii.
        if (name[i] == 'H' || name[i] == 'W') {
            continue;
        }
        const char digit = digits[name[i] - 'A'];
        if (digit != '0' && digit != previous) {
            code += digit;
        }
        previous = digit;
    }
    code.resize(code_length, '0');
    return code;
}

int main() {
    int q;
    std::cin >> q;
    std::string name;
    for (int i = 0; i < q && std::cin >> name; ++i) {
        std::cout << soundex(name) << '\n';
    }
}
