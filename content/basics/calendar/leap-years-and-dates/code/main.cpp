// Różnica dat: liczy dni między datami kalendarza gregoriańskiego.
// Wejście: q, a potem q par dat, każda data jako dzień, miesiąc i rok.
// Wyjście: dla każdej pary liczba dni albo BRAK, gdy data jest błędna.
#include <array>
#include <iostream>

constexpr std::array MONTH_LENGTHS{31, 28, 31, 30, 31, 30,
                                   31, 31, 30, 31, 30, 31};

struct CalendarDate {
    int day;
    int month;
    int year;
};

bool is_leap_year(int year) {
    return (year % 4 == 0 && year % 100 != 0) || year % 400 == 0;
}

int get_month_length(int month, int year) {
    return month == 2 && is_leap_year(year) ? 29 : MONTH_LENGTHS[month - 1];
}

bool is_valid_date(const CalendarDate& date) {
    const auto [day, month, year] = date;
    if (year < 1 || month < 1 || month > 12) {
        return false;
    }
    return day >= 1 && day <= get_month_length(month, year);
}

// Dzień 1 stycznia roku 1 ma numer 1.
int get_day_number(const CalendarDate& date) {
    const int years = date.year - 1;
    int days = 365 * years + years / 4 - years / 100 + years / 400;
    // Dzień przestępny bieżącego roku wchodzi do sumy razem z lutym.
    for (int month = 1; month < date.month; ++month) {
        days += get_month_length(month, date.year);
    }
    return days + date.day;
}

int count_days_between(const CalendarDate& first, const CalendarDate& second) {
    return get_day_number(second) - get_day_number(first);
}

std::istream& operator>>(std::istream& input, CalendarDate& date) {
    return input >> date.day >> date.month >> date.year;
}

int main() {
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; ++i) {
        CalendarDate first{};
        CalendarDate second{};
        std::cin >> first >> second;
        if (is_valid_date(first) && is_valid_date(second)) {
            std::cout << count_days_between(first, second) << '\n';
        } else {
            std::cout << "BRAK\n";
        }
    }
}
