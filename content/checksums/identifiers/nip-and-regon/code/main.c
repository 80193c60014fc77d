// Numery NIP i REGON: sprawdza cyfry kontrolne liczone modulo 11.
// Wejście: q, a potem q wierszy z numerami (spacje i kreski są pomijane).
// Wyjście: NIP, REGON albo NIE dla każdego wiersza.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MAX_LINE_LENGTH 100
#define MAX_UTF8_CHAR_BYTES 4

static const int NIP_WEIGHTS[] = {6, 5, 7, 2, 3, 4, 5, 6, 7};
static const int REGON_WEIGHTS[] = {8, 9, 2, 3, 4, 5, 6, 7};
static const int LOCAL_WEIGHTS[] = {2, 4, 8, 5, 0, 9, 7, 3, 6, 1, 2, 4, 8};

static bool has_digit_count(const char *text, size_t count) {
    return strspn(text, "0123456789") == count && text[count] == '\0';
}

static int compute_remainder(const char *digits, const int weights[],
                             int weight_count) {
    int sum = 0;
    for (int i = 0; i < weight_count; i++) {
        sum += weights[i] * (digits[i] - '0');
    }
    return sum % 11;
}

bool is_valid_nip(const char *nip) {
    // Reszta 10 nie jest równa żadnej cyfrze, więc taki numer odpada.
    return has_digit_count(nip, 10) &&
           compute_remainder(nip, NIP_WEIGHTS, 9) == nip[9] - '0';
}

static bool has_regon_check_digit(const char *regon, const int weights[],
                                  int weight_count) {
    // REGON zapisuje resztę 10 jako 0.
    int expected = compute_remainder(regon, weights, weight_count) % 10;
    return regon[weight_count] - '0' == expected;
}

bool is_valid_regon(const char *regon) {
    if (has_digit_count(regon, 9)) {
        return has_regon_check_digit(regon, REGON_WEIGHTS, 8);
    }
    // Numer jednostki lokalnej zaczyna się od pełnego numeru podmiotu.
    return has_digit_count(regon, 14) &&
           has_regon_check_digit(regon, REGON_WEIGHTS, 8) &&
           has_regon_check_digit(regon, LOCAL_WEIGHTS, 13);
}

static void remove_separators(char *text) {
    size_t length = 0;
    for (size_t i = 0; text[i] != '\0'; i++) {
        if (strchr(" -\r\n", text[i]) == NULL) {
            text[length++] = text[i];
        }
    }
    text[length] = '\0';
}

int main(void) {
    char line[MAX_LINE_LENGTH * MAX_UTF8_CHAR_BYTES + sizeof "\r\n"];
    if (fgets(line, sizeof line, stdin) == NULL) {
        return EXIT_FAILURE;
    }
    int query_count = atoi(line);
    for (int i = 0; i < query_count && fgets(line, sizeof line, stdin); i++) {
        remove_separators(line);
        if (is_valid_nip(line)) {
            puts("NIP");
        } else {
            puts(is_valid_regon(line) ? "REGON" : "NIE");
        }
    }
    return EXIT_SUCCESS;
}
