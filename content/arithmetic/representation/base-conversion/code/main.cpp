// Zamiana systemów liczbowych: przelicza zapis między podstawami 2–36.
// Wejście: q, a potem q razy: zapis, jego podstawa i nowa podstawa.
// Wyjście: w każdym wierszu wynik wersji iteracyjnej i rekurencyjnej.
#include <algorithm>
#include <cctype>
#include <cstdlib>
#include <iostream>
#include <string>

const std::string DIGITS = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ";

long long convert_from_base(const std::string& numeral, int base) {
    const bool is_negative = numeral.front() == '-';
    long long value = 0;
    for (const unsigned char symbol : numeral.substr(is_negative ? 1 : 0)) {
        const int digit = static_cast<int>(DIGITS.find(std::toupper(symbol)));
        // Nowa cyfra przesuwa poprzednie o jedną pozycję w lewo.
        value = value * base + digit;
    }
    return is_negative ? -value : value;
}

std::string convert_to_base(long long value, int base) {
    std::string numeral;
    long long magnitude = std::abs(value);
    do {
        numeral += DIGITS[magnitude % base];
        magnitude /= base;
    } while (magnitude > 0);
    if (value < 0) {
        numeral += '-';
    }
    // Reszty to cyfry od ostatniej, więc odwracamy ich kolejność.
    std::reverse(numeral.begin(), numeral.end());
    return numeral;
}

std::string convert_to_base_recursive(long long value, int base) {
    if (value < 0) {
        return '-' + convert_to_base_recursive(-value, base);
    }
    if (value < base) {
        return std::string(1, DIGITS[value]);
    }
    return convert_to_base_recursive(value / base, base) + DIGITS[value % base];
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; ++i) {
        std::string numeral;
        int source_base = 0;
        int target_base = 0;
        std::cin >> numeral >> source_base >> target_base;
        const long long value = convert_from_base(numeral, source_base);
        std::cout << convert_to_base(value, target_base) << ' '
                  << convert_to_base_recursive(value, target_base) << '\n';
    }
}
