// Palindromy: sprawdza, czy litery i cyfry tekstu czyta się wspak tak samo.
// Wejście: q, a potem q wierszy tekstu w UTF-8.
// Wyjście: TAK albo NIE dla każdego wiersza.
#include <ctype.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MAX_LENGTH 100000
#define ASCII_SIZE 128
#define POLISH_LETTER_COUNT 9

// W UTF-8 każda z tych liter zajmuje dwa bajty.
static const char POLISH_LOWERCASE[] = "ąćęłńóśźż";
static const char POLISH_UPPERCASE[] = "ĄĆĘŁŃÓŚŹŻ";

bool is_palindrome(const int codes[], int length) {
    int left = 0;
    int right = length - 1;
    // Znaki poza przedziałem od left do right tworzą zgodne pary.
    while (left < right) {
        if (codes[left] != codes[right]) {
            return false;
        }
        left++;
        right--;
    }
    return true;
}

// Zwraca numer polskiej litery, od której zaczyna się text, albo -1.
static int find_polish_letter(const char *text) {
    for (int i = 0; i < POLISH_LETTER_COUNT; i++) {
        if (strncmp(text, &POLISH_LOWERCASE[2 * i], 2) == 0 ||
            strncmp(text, &POLISH_UPPERCASE[2 * i], 2) == 0) {
            return i;
        }
    }
    return -1;
}

// Wpisuje do codes po jednym kodzie na literę lub cyfrę i zwraca ich liczbę.
// Wielka litera dostaje ten sam kod co mała.
int normalize_text(const char *text, int codes[]) {
    int length = 0;
    for (int i = 0; text[i] != '\0'; i++) {
        unsigned char byte = (unsigned char)text[i];
        int polish_index = find_polish_letter(&text[i]);
        if (polish_index >= 0) {
            codes[length++] = ASCII_SIZE + polish_index;
        } else if (byte < ASCII_SIZE && isalnum(byte)) {
            codes[length++] = tolower(byte);
        }
    }
    return length;
}

int main(void) {
    static char line[MAX_LENGTH + sizeof "\r\n"];
    static int codes[sizeof line];
    if (fgets(line, sizeof line, stdin) == NULL) {
        return EXIT_FAILURE;
    }
    int query_count = atoi(line);
    for (int i = 0; i < query_count; i++) {
        if (fgets(line, sizeof line, stdin) == NULL) {
            line[0] = '\0';
        }
        int length = normalize_text(line, codes);
        puts(is_palindrome(codes, length) ? "TAK" : "NIE");
    }
    return EXIT_SUCCESS;
}
