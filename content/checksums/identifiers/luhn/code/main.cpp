// Algorytm Luhna: sprawdza cyfrę kontrolną, na przykład w numerze karty.
// Wejście: wiersz z numerem (spacje są pomijane).
// Wyjście: TAK, jeśli numer jest poprawny, w przeciwnym razie NIE.
#include <iostream>
#include <string>
#include <string_view>

// Zwraca sumę cyfr podwojonej cyfry: dla 7 jest to 1 + 4, czyli 14 - 9.
int double_digit(int digit) {
    return digit < 5 ? 2 * digit : 2 * digit - 9;
}

bool is_luhn_valid(std::string_view number) {
    int sum = 0;
    int digit_count = 0;
    for (auto symbol = number.rbegin(); symbol != number.rend(); ++symbol) {
        if (*symbol >= '0' && *symbol <= '9') {
            // Podwajamy co drugą cyfrę od końca, zaczynając od przedostatniej.
            const int digit = *symbol - '0';
            digit_count++;
            sum += digit_count % 2 == 0 ? double_digit(digit) : digit;
        } else if (*symbol != ' ') {
            return false;
        }
    }
    return digit_count >= 2 && sum % 10 == 0;
}

int main() {
    std::string line;
    std::getline(std::cin, line);
    if (!line.empty() && line.back() == '\r') {
        line.pop_back();
    }
    std::cout << (is_luhn_valid(line) ? "TAK\n" : "NIE\n");
}
