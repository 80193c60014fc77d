// Liczby rzymskie: zamienia liczby na zapis rzymski i z powrotem.
// Wejście: q, a potem q wierszy z liczbą albo zapisem rzymskim.
// Wyjście: wynik każdej zamiany albo BRAK dla błędnych danych.
#include <cctype>
#include <cstddef>
#include <iostream>
#include <optional>
#include <string>
#include <utility>
#include <vector>

const std::vector<std::pair<std::string, int>> SYMBOLS = {
    {"M", 1000}, {"CM", 900}, {"D", 500}, {"CD", 400}, {"C", 100},
    {"XC", 90},  {"L", 50},   {"XL", 40}, {"X", 10},   {"IX", 9},
    {"V", 5},    {"IV", 4},   {"I", 1},
};

std::optional<std::string> to_roman(int n) {
    if (n < 1 || n > 3999) {
        return std::nullopt;
    }
    std::string numeral;
    for (const auto& [symbol, value] : SYMBOLS) {
        while (n >= value) {
            numeral += symbol;
            n -= value;
        }
    }
    return numeral;
}

int get_letter_value(char letter) {
    for (const auto& [symbol, value] : SYMBOLS) {
        if (symbol.size() == 1 && symbol[0] == letter) {
            return value;
        }
    }
    return 0;
}

std::optional<int> from_roman(const std::string& numeral) {
    int total = 0;
    for (std::size_t i = 0; i < numeral.size(); ++i) {
        const int value = get_letter_value(numeral[i]);
        const bool is_subtracted =
            i + 1 < numeral.size() && value < get_letter_value(numeral[i + 1]);
        total += is_subtracted ? -value : value;
    }
    // Zamiana powrotna odrzuca obce litery i zapisy takie jak IC.
    if (to_roman(total) != numeral) {
        return std::nullopt;
    }
    return total;
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; ++i) {
        std::string query;
        std::cin >> query;
        if (std::isalpha(static_cast<unsigned char>(query[0]))) {
            const std::optional<int> value = from_roman(query);
            std::cout << (value ? std::to_string(*value) : "BRAK") << '\n';
        } else {
            std::cout << to_roman(std::stoi(query)).value_or("BRAK") << '\n';
        }
    }
}
