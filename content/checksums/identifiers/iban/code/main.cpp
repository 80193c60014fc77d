// Numer IBAN: sprawdza format i cyfry kontrolne liczone modulo 97.
// Wejście: q, a potem q wierszy z numerami (spacje są pomijane).
// Wyjście: TAK albo NIE dla każdego numeru.
#include <cctype>
#include <iostream>
#include <string>

const std::string DIGITS = "0123456789";
const std::string LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

int compute_iban_remainder(const std::string& iban) {
    int remainder = 0;
    for (const char symbol : iban.substr(4) + iban.substr(0, 4)) {
        const int value = symbol <= '9' ? symbol - '0' : symbol - 'A' + 10;
        // Litera ma wartość od 10 do 35, więc dopisuje dwie cyfry.
        const int multiplier = value < 10 ? 10 : 100;
        remainder = (remainder * multiplier + value) % 97;
    }
    return remainder;
}

bool matches_alphabet(const std::string& text, const std::string& alphabet) {
    return text.find_first_not_of(alphabet) == std::string::npos;
}

bool has_valid_format(const std::string& iban) {
    const std::string country = iban.substr(0, 2);
    if (country == "PL") {
        return iban.size() == 28 && matches_alphabet(iban.substr(2), DIGITS);
    }
    return iban.size() >= 15 && iban.size() <= 34 &&
           matches_alphabet(country, LETTERS) &&
           matches_alphabet(iban.substr(2, 2), DIGITS) &&
           matches_alphabet(iban.substr(4), DIGITS + LETTERS);
}

bool is_valid_iban(const std::string& iban) {
    if (!has_valid_format(iban)) {
        return false;
    }
    // Cyfry 00, 01 i 99 mogą dać resztę 1, ale nie są nadawane.
    const int check = std::stoi(iban.substr(2, 2));
    return check >= 2 && check <= 98 && compute_iban_remainder(iban) == 1;
}

std::string normalize_iban(const std::string& text) {
    std::string iban;
    for (const unsigned char symbol : text) {
        if (symbol != ' ' && symbol != '\r') {
            iban += static_cast<char>(std::toupper(symbol));
        }
    }
    return iban;
}

int main() {
    std::string line;
    std::getline(std::cin, line);
    const int query_count = std::stoi(line);
    for (int i = 0; i < query_count && std::getline(std::cin, line); i++) {
        std::cout << (is_valid_iban(normalize_iban(line)) ? "TAK\n" : "NIE\n");
    }
}
