// Algorytm Luhna: sprawdza cyfrę kontrolną, na przykład w numerze karty.
// Wejście: wiersz z numerem (spacje są pomijane).
// Wyjście: TAK, jeśli numer jest poprawny, w przeciwnym razie NIE.
#include <ctype.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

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

static char *read_line(void) {
    char *line = NULL;
    size_t capacity = 0;
    for (size_t length = 0;; length++) {
        if (length == capacity) {
            capacity = 2 * capacity + 64;
            char *resized = realloc(line, capacity);
            if (resized == NULL) {
                free(line);
                return NULL;
            }
            line = resized;
        }
        int symbol = getchar();
        if (symbol == EOF || symbol == '\r' || symbol == '\n') {
            line[length] = '\0';
            return line;
        }
        line[length] = (char)symbol;
    }
}

int main(void) {
    char *line = read_line();
    if (line == NULL) {
        return EXIT_FAILURE;
    }
    puts(is_luhn_valid(line) ? "TAK" : "NIE");
    free(line);
    return EXIT_SUCCESS;
}
