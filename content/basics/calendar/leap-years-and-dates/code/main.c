// Różnica dat: liczy dni między datami kalendarza gregoriańskiego.
// Wejście: q, a potem q par dat, każda data jako dzień, miesiąc i rok.
// Wyjście: dla każdej pary liczba dni albo BRAK, gdy data jest błędna.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

static const int MONTH_LENGTHS[] = {31, 28, 31, 30, 31, 30,
                                    31, 31, 30, 31, 30, 31};

typedef struct {
    int day;
    int month;
    int year;
} CalendarDate;

bool is_leap_year(int year) {
    return (year % 4 == 0 && year % 100 != 0) || year % 400 == 0;
}

int get_month_length(int month, int year) {
    return month == 2 && is_leap_year(year) ? 29 : MONTH_LENGTHS[month - 1];
}

bool is_valid_date(CalendarDate date) {
    if (date.year < 1 || date.month < 1 || date.month > 12) {
        return false;
    }
    return date.day >= 1 && date.day <= get_month_length(date.month, date.year);
}

// Dzień 1 stycznia roku 1 ma numer 1.
int get_day_number(CalendarDate date) {
    int years = date.year - 1;
    int days = 365 * years + years / 4 - years / 100 + years / 400;
    // Dzień przestępny bieżącego roku wchodzi do sumy razem z lutym.
    for (int month = 1; month < date.month; month++) {
        days += get_month_length(month, date.year);
    }
    return days + date.day;
}

int count_days_between(CalendarDate first, CalendarDate second) {
    return get_day_number(second) - get_day_number(first);
}

static bool read_date(CalendarDate *date) {
    return scanf("%d %d %d", &date->day, &date->month, &date->year) == 3;
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        CalendarDate first, second;
        if (!read_date(&first) || !read_date(&second)) {
            return EXIT_FAILURE;
        }
        if (is_valid_date(first) && is_valid_date(second)) {
            printf("%d\n", count_days_between(first, second));
        } else {
            puts("BRAK");
        }
    }
    return EXIT_SUCCESS;
}
