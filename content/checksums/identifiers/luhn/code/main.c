// Algorytm Luhna: sprawdza cyfrę kontrolną, na przykład w numerze karty.
// Wejście: wiersz z numerem (spacje są pomijane).
// Wyjście: TAK, jeśli numer jest poprawny, w przeciwnym razie NIE.
#include <ctype.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MAX_LINE_LENGTH 1000000

// Zwraca sumę cyfr podwojonej cyfry: dla 7 jest to 1 + 4, czyli 14 - 9.
static int double_digit(int digit) {
    return digit < 5 ? 2 * digit : 2 * digit - 9;
}

bool is_luhn_valid(const char *number) {
    int sum = 0;
    int digit_count = 0;
    for (size_t i = strlen(number); i > 0; i--) {
        unsigned char symbol = (unsigned char)number[i - 1];
        if (isdigit(symbol)) {
            // Podwajamy co drugą cyfrę od końca, zaczynając od przedostatniej.
            int digit = symbol - '0';
            digit_count++;
            sum += digit_count % 2 == 0 ? double_digit(digit) : digit;
        } else if (symbol != ' ') {
            return false;
        }
    }
    return digit_count >= 2 && sum % 10 == 0;
}

int main(void) {
    static char line[MAX_LINE_LENGTH + sizeof "\r\n"];
    if (fgets(line, sizeof line, stdin) == NULL) {
        line[0] = '\0';
    }
    line[strcspn(line, "\r\n")] = '\0';
    puts(is_luhn_valid(line) ? "TAK" : "NIE");
    return EXIT_SUCCESS;
}
