// Poprawność nawiasowania: sprawdza stosem pary (), [] i {}.
// Wejście: jeden wiersz; znaki inne niż nawiasy są pomijane.
// Wyjście: TAK albo NIE i w drugim wierszu pozycja błędu, liczona od zera.
#include <cstddef>
#include <iostream>
#include <optional>
#include <stack>
#include <string>
#include <string_view>

constexpr std::string_view opening = "([{";
constexpr std::string_view closing = ")]}";

// Zwraca pozycję błędnego nawiasu, jeśli nawiasowanie nie jest poprawne.
std::optional<std::size_t> find_bracket_error(std::string_view text) {
    // Pozycje nawiasów, które czekają na zamknięcie.
    std::stack<std::size_t> stack;
    for (std::size_t i = 0; i < text.size(); ++i) {
        const std::size_t kind = closing.find(text[i]);
        if (opening.find(text[i]) != std::string_view::npos) {
            stack.push(i);
        } else if (kind != std::string_view::npos) {
            if (stack.empty() || text[stack.top()] != opening[kind]) {
                return i;
            }
            stack.pop();
        }
    }
    if (stack.empty()) {
        return std::nullopt;
    }
    return stack.top();
}

int main() {
    std::string text;
    std::getline(std::cin, text);
    if (const auto error_index = find_bracket_error(text)) {
        std::cout << "NIE\n" << *error_index << '\n';
    } else {
        std::cout << "TAK\n";
    }
}
