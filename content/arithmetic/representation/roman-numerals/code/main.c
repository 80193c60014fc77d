// Liczby rzymskie: zamienia liczby na zapis rzymski i z powrotem.
// Wejście: q, a potem q wierszy z liczbą albo zapisem rzymskim.
// Wyjście: wynik każdej zamiany albo BRAK dla błędnych danych.
#include <ctype.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Najdłuższy zapis ma 15 znaków, a napis kończy się bajtem zerowym.
#define NUMERAL_SIZE 16
#define SYMBOL_COUNT 13

static const struct {
    const char *text;
    int value;
} SYMBOLS[SYMBOL_COUNT] = {
    {"M", 1000}, {"CM", 900}, {"D", 500}, {"CD", 400}, {"C", 100},
    {"XC", 90},  {"L", 50},   {"XL", 40}, {"X", 10},   {"IX", 9},
    {"V", 5},    {"IV", 4},   {"I", 1},
};

// Zwraca `false`, gdy n nie ma zapisu rzymskiego.
bool to_roman(int n, char numeral[NUMERAL_SIZE]) {
    if (n < 1 || n > 3999) {
        return false;
    }
    numeral[0] = '\0';
    for (int i = 0; i < SYMBOL_COUNT; i++) {
        while (n >= SYMBOLS[i].value) {
            strcat(numeral, SYMBOLS[i].text);
            n -= SYMBOLS[i].value;
        }
    }
    return true;
}

// Obca litera i bajt kończący napis mają wartość 0.
static int get_letter_value(char letter) {
    const char text[] = {letter, '\0'};
    for (int i = 0; i < SYMBOL_COUNT; i++) {
        if (strcmp(SYMBOLS[i].text, text) == 0) {
            return SYMBOLS[i].value;
        }
    }
    return 0;
}

// Zwraca `false`, gdy zapis jest niepoprawny.
bool from_roman(const char *numeral, int *total) {
    *total = 0;
    for (int i = 0; numeral[i] != '\0'; i++) {
        int value = get_letter_value(numeral[i]);
        *total += value < get_letter_value(numeral[i + 1]) ? -value : value;
    }
    // Zamiana powrotna odrzuca obce litery i zapisy takie jak IC.
    char canonical[NUMERAL_SIZE];
    return to_roman(*total, canonical) && strcmp(canonical, numeral) == 0;
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        char query[31];
        if (scanf("%30s", query) != 1) {
            return EXIT_FAILURE;
        }
        int value;
        if (!isalpha((unsigned char)query[0])) {
            char numeral[NUMERAL_SIZE];
            puts(to_roman(atoi(query), numeral) ? numeral : "BRAK");
        } else if (from_roman(query, &value)) {
            printf("%d\n", value);
        } else {
            puts("BRAK");
        }
    }
    return EXIT_SUCCESS;
}
