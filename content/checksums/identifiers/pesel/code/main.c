// Numer PESEL: sprawdza poprawność, odczytuje datę urodzenia i płeć.
// Wejście: q, a potem q numerów w osobnych wierszach.
// Wyjście: dla każdego numeru data RRRR-MM-DD i płeć (K, M) albo NIE.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define PESEL_LENGTH 11

static const int WEIGHTS[PESEL_LENGTH] = {1, 3, 7, 9, 1, 3, 7, 9, 1, 3, 1};
static const int CENTURIES[] = {1900, 2000, 2100, 2200, 1800};

typedef struct {
    int year;
    int month;
    int day;
    char sex;
} Person;

static bool has_valid_checksum(const char *pesel) {
    int sum = 0;
    for (int i = 0; i < PESEL_LENGTH; i++) {
        sum += WEIGHTS[i] * (pesel[i] - '0');
    }
    return sum % 10 == 0;
}

static bool is_valid_date(int year, int month, int day) {
    bool is_leap = (year % 4 == 0 && year % 100 != 0) || year % 400 == 0;
    int february = is_leap ? 29 : 28;
    int day_counts[] = {31, february, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31};
    if (month < 1 || month > 12) {
        return false;
    }
    return day >= 1 && day <= day_counts[month - 1];
}

static int parse_two_digits(const char *digits) {
    return 10 * (digits[0] - '0') + (digits[1] - '0');
}

// Dla błędnego numeru zwraca false i nie zmienia *person.
bool parse_pesel(const char *pesel, Person *person) {
    if (strlen(pesel) != PESEL_LENGTH ||
        strspn(pesel, "0123456789") != PESEL_LENGTH ||
        !has_valid_checksum(pesel)) {
        return false;
    }
    // Iloraz z dzielenia kodu przez 20 wskazuje stulecie, a reszta miesiąc.
    int month_code = parse_two_digits(pesel + 2);
    int year = CENTURIES[month_code / 20] + parse_two_digits(pesel);
    int month = month_code % 20;
    int day = parse_two_digits(pesel + 4);
    if (!is_valid_date(year, month, day)) {
        return false;
    }
    char sex = (pesel[9] - '0') % 2 == 0 ? 'K' : 'M';
    *person = (Person){year, month, day, sex};
    return true;
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        char pesel[121]; // 30 znaków UTF-8 to najwyżej 120 bajtów.
        if (scanf("%120s", pesel) != 1) {
            return EXIT_FAILURE;
        }
        Person person;
        if (parse_pesel(pesel, &person)) {
            printf("%d-%02d-%02d %c\n", person.year, person.month, person.day,
                   person.sex);
        } else {
            puts("NIE");
        }
    }
    return EXIT_SUCCESS;
}
