// Numery NIP i REGON: sprawdza cyfry kontrolne liczone modulo 11.
// Wejście: q, a potem q wierszy z numerami (spacje i kreski są pomijane).
// Wyjście: NIP, REGON albo NIE dla każdego wiersza.
#include <cstddef>
#include <iostream>
#include <string>
#include <string_view>
#include <vector>

using Weights = std::vector<int>;

const Weights NIP_WEIGHTS{6, 5, 7, 2, 3, 4, 5, 6, 7};
const Weights REGON_WEIGHTS{8, 9, 2, 3, 4, 5, 6, 7};
const Weights LOCAL_WEIGHTS{2, 4, 8, 5, 0, 9, 7, 3, 6, 1, 2, 4, 8};

bool has_digit_count(std::string_view text, std::size_t count) {
    return text.size() == count &&
           text.find_first_not_of("0123456789") == std::string_view::npos;
}

int compute_remainder(std::string_view digits, const Weights& weights) {
    int sum = 0;
    for (std::size_t i = 0; i < weights.size(); i++) {
        sum += weights[i] * (digits[i] - '0');
    }
    return sum % 11;
}

bool is_valid_nip(std::string_view nip) {
    // Reszta 10 nie jest równa żadnej cyfrze, więc taki numer odpada.
    return has_digit_count(nip, 10) &&
           compute_remainder(nip, NIP_WEIGHTS) == nip.back() - '0';
}

bool has_regon_check_digit(std::string_view regon, const Weights& weights) {
    // REGON zapisuje resztę 10 jako 0.
    const int expected = compute_remainder(regon, weights) % 10;
    return regon[weights.size()] - '0' == expected;
}

bool is_valid_regon(std::string_view regon) {
    if (has_digit_count(regon, 9)) {
        return has_regon_check_digit(regon, REGON_WEIGHTS);
    }
    // Numer jednostki lokalnej zaczyna się od pełnego numeru podmiotu.
    return has_digit_count(regon, 14) &&
           has_regon_check_digit(regon, REGON_WEIGHTS) &&
           has_regon_check_digit(regon, LOCAL_WEIGHTS);
}

std::string remove_separators(std::string_view text) {
    std::string number;
    for (const char symbol : text) {
        if (symbol != ' ' && symbol != '-' && symbol != '\r') {
            number += symbol;
        }
    }
    return number;
}

int main() {
    std::string line;
    std::getline(std::cin, line);
    const int query_count = std::stoi(line);
    for (int i = 0; i < query_count && std::getline(std::cin, line); i++) {
        const std::string number = remove_separators(line);
        if (is_valid_nip(number)) {
            std::cout << "NIP\n";
        } else {
            std::cout << (is_valid_regon(number) ? "REGON\n" : "NIE\n");
        }
    }
}
