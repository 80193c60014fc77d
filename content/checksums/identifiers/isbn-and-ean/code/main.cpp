// ISBN i EAN-13: sprawdza numery i zamienia ISBN-10 na ISBN-13.
// Wejście: q, a potem q wierszy z numerami (spacje i kreski są pomijane).
// Wyjście: dla każdego numeru jego 13 cyfr albo NIE, gdy jest błędny.
#include <algorithm>
#include <iostream>
#include <string>

bool is_digit(char symbol) {
    return symbol >= '0' && symbol <= '9';
}

// Korzysta tylko z dwunastu pierwszych cyfr.
int compute_ean_check_digit(const std::string& digits) {
    int sum = 0;
    for (int i = 0; i < 12; i += 2) {
        sum += (digits[i] - '0') + 3 * (digits[i + 1] - '0');
    }
    return (10 - sum % 10) % 10;
}

bool is_valid_ean13(const std::string& ean) {
    return ean.size() == 13 && std::all_of(ean.begin(), ean.end(), is_digit) &&
           compute_ean_check_digit(ean) == ean.back() - '0';
}

bool is_valid_isbn10(const std::string& isbn) {
    if (isbn.size() != 10) {
        return false;
    }
    int sum = 0;
    for (int i = 0; i < 10; i++) {
        if (is_digit(isbn[i])) {
            sum += (10 - i) * (isbn[i] - '0');
        } else if (i == 9 && (isbn[i] == 'X' || isbn[i] == 'x')) {
            // Jedyną dozwoloną literą jest końcowe X, które oznacza 10.
            sum += 10;
        } else {
            return false;
        }
    }
    return sum % 11 == 0;
}

std::string convert_to_isbn13(const std::string& isbn) {
    // Stary znak kontrolny pochodzi z innego wzoru, więc go odrzucamy.
    const std::string digits = "978" + isbn.substr(0, 9);
    return digits + std::to_string(compute_ean_check_digit(digits));
}

std::string remove_separators(std::string text) {
    for (const char symbol : {' ', '-', '\r'}) {
        text.erase(std::remove(text.begin(), text.end(), symbol), text.end());
    }
    return text;
}

int main() {
    std::string line;
    std::getline(std::cin, line);
    const int query_count = std::stoi(line);
    for (int i = 0; i < query_count && std::getline(std::cin, line); i++) {
        const std::string number = remove_separators(line);
        if (is_valid_isbn10(number)) {
            std::cout << convert_to_isbn13(number) << '\n';
        } else {
            std::cout << (is_valid_ean13(number) ? number : "NIE") << '\n';
        }
    }
}
