// Numer PESEL: sprawdza poprawność, odczytuje datę urodzenia i płeć.
// Wejście: q, a potem q numerów w osobnych wierszach.
// Wyjście: dla każdego numeru data RRRR-MM-DD i płeć (K, M) albo NIE.
#include <array>
#include <cstddef>
#include <iomanip>
#include <iostream>
#include <optional>
#include <string>

constexpr std::array WEIGHTS{1, 3, 7, 9, 1, 3, 7, 9, 1, 3, 1};
constexpr std::array CENTURIES{1900, 2000, 2100, 2200, 1800};
constexpr std::array DAY_COUNTS{31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31};

struct Person {
    int year;
    int month;
    int day;
    char sex;
};

bool has_valid_checksum(const std::string& pesel) {
    int sum = 0;
    for (std::size_t i = 0; i < WEIGHTS.size(); i++) {
        sum += WEIGHTS[i] * (pesel[i] - '0');
    }
    return sum % 10 == 0;
}

bool is_valid_date(int year, int month, int day) {
    if (month < 1 || month > 12) {
        return false;
    }
    if (month == 2 && day == 29) {
        return (year % 4 == 0 && year % 100 != 0) || year % 400 == 0;
    }
    return day >= 1 && day <= DAY_COUNTS[month - 1];
}

std::optional<Person> parse_pesel(const std::string& pesel) {
    if (pesel.size() != WEIGHTS.size() ||
        pesel.find_first_not_of("0123456789") != std::string::npos ||
        !has_valid_checksum(pesel)) {
        return std::nullopt;
    }
    // Iloraz z dzielenia kodu przez 20 wskazuje stulecie, a reszta miesiąc.
    const int month_code = std::stoi(pesel.substr(2, 2));
    const int year = CENTURIES[month_code / 20] + std::stoi(pesel.substr(0, 2));
    const int month = month_code % 20;
    const int day = std::stoi(pesel.substr(4, 2));
    if (!is_valid_date(year, month, day)) {
        return std::nullopt;
    }
    const char sex = (pesel[9] - '0') % 2 == 0 ? 'K' : 'M';
    return Person{year, month, day, sex};
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    std::cout << std::setfill('0');
    for (int i = 0; i < query_count; i++) {
        std::string pesel;
        std::cin >> pesel;
        if (const auto person = parse_pesel(pesel)) {
            const auto [year, month, day, sex] = *person;
            std::cout << year << '-' << std::setw(2) << month << '-'
                      << std::setw(2) << day << ' ' << sex << '\n';
        } else {
            std::cout << "NIE\n";
        }
    }
}
