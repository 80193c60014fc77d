// Numer IBAN: sprawdza format i cyfry kontrolne liczone modulo 97.
// Wejście: q, a potem q wierszy z numerami (spacje są pomijane).
// Wyjście: TAK albo NIE dla każdego numeru.
#include <ctype.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MAX_LINE_LENGTH 100
#define MAX_UTF8_CHAR_BYTES 4
#define DIGITS "0123456789"
#define LETTERS "ABCDEFGHIJKLMNOPQRSTUVWXYZ"

int compute_iban_remainder(const char *iban) {
    size_t length = strlen(iban);
    int remainder = 0;
    for (size_t i = 0; i < length; i++) {
        // Cztery pierwsze znaki czytamy na końcu.
        char symbol = iban[(i + 4) % length];
        int value = symbol <= '9' ? symbol - '0' : symbol - 'A' + 10;
        // Litera ma wartość od 10 do 35, więc dopisuje dwie cyfry.
        int multiplier = value < 10 ? 10 : 100;
        remainder = (remainder * multiplier + value) % 97;
    }
    return remainder;
}

static bool has_valid_format(const char *iban) {
    size_t length = strlen(iban);
    if (strncmp(iban, "PL", 2) == 0) {
        return length == 28 && strspn(iban + 2, DIGITS) == 26;
    }
    if (length < 15 || length > 34) {
        return false;
    }
    return strspn(iban, LETTERS) == 2 && strspn(iban + 2, DIGITS) >= 2 &&
           strspn(iban, DIGITS LETTERS) == length;
}

bool is_valid_iban(const char *iban) {
    if (!has_valid_format(iban)) {
        return false;
    }
    // Cyfry 00, 01 i 99 mogą dać resztę 1, ale nie są nadawane.
    int check = 10 * (iban[2] - '0') + (iban[3] - '0');
    return check >= 2 && check <= 98 && compute_iban_remainder(iban) == 1;
}

static void normalize_iban(char *text) {
    size_t length = 0;
    for (size_t i = 0; text[i] != '\0'; i++) {
        if (strchr(" \r\n", text[i]) == NULL) {
            text[length++] = (char)toupper((unsigned char)text[i]);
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
        normalize_iban(line);
        puts(is_valid_iban(line) ? "TAK" : "NIE");
    }
    return EXIT_SUCCESS;
}
