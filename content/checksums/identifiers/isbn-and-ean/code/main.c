// ISBN i EAN-13: sprawdza numery i zamienia ISBN-10 na ISBN-13.
// Wejście: q, a potem q wierszy z numerami (spacje i kreski są pomijane).
// Wyjście: dla każdego numeru jego 13 cyfr albo NIE, gdy jest błędny.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MAX_LINE_LENGTH 100
#define MAX_UTF8_CHAR_BYTES 4
#define EAN_LENGTH 13
#define DIGITS "0123456789"

// Korzysta tylko z dwunastu pierwszych cyfr.
int compute_ean_check_digit(const char *digits) {
    int sum = 0;
    for (int i = 0; i < 12; i += 2) {
        sum += (digits[i] - '0') + 3 * (digits[i + 1] - '0');
    }
    return (10 - sum % 10) % 10;
}

bool is_valid_ean13(const char *ean) {
    return strlen(ean) == EAN_LENGTH && strspn(ean, DIGITS) == EAN_LENGTH &&
           compute_ean_check_digit(ean) == ean[12] - '0';
}

bool is_valid_isbn10(const char *isbn) {
    if (strlen(isbn) != 10 || strspn(isbn, DIGITS) < 9 ||
        strchr(DIGITS "Xx", isbn[9]) == NULL) {
        return false;
    }
    int sum = 0;
    for (int i = 0; i < 10; i++) {
        // Jedyną dozwoloną literą jest końcowe X, które oznacza 10.
        int value = isbn[i] <= '9' ? isbn[i] - '0' : 10;
        sum += (10 - i) * value;
    }
    return sum % 11 == 0;
}

void convert_to_isbn13(const char *isbn, char ean[EAN_LENGTH + 1]) {
    // Stary znak kontrolny pochodzi z innego wzoru, więc go odrzucamy.
    snprintf(ean, EAN_LENGTH + 1, "978%.9s", isbn);
    ean[12] = (char)('0' + compute_ean_check_digit(ean));
    ean[EAN_LENGTH] = '\0';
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
        if (is_valid_isbn10(line)) {
            char ean[EAN_LENGTH + 1];
            convert_to_isbn13(line, ean);
            puts(ean);
        } else {
            puts(is_valid_ean13(line) ? line : "NIE");
        }
    }
    return EXIT_SUCCESS;
}
