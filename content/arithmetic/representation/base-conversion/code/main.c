// Zamiana systemów liczbowych: przelicza zapis między podstawami 2–36.
// Wejście: q, a potem q razy: zapis, jego podstawa i nowa podstawa.
// Wyjście: w każdym wierszu wynik wersji iteracyjnej i rekurencyjnej.
#include <ctype.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Minus, 63 cyfry dwójkowe i znak końca napisu.
#define NUMERAL_SIZE 65

static const char DIGITS[] = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ";

long long convert_from_base(const char *numeral, int base) {
    bool is_negative = numeral[0] == '-';
    long long value = 0;
    for (int i = is_negative ? 1 : 0; numeral[i] != '\0'; i++) {
        int symbol = toupper((unsigned char)numeral[i]);
        // Nowa cyfra przesuwa poprzednie o jedną pozycję w lewo.
        value = value * base + (strchr(DIGITS, symbol) - DIGITS);
    }
    return is_negative ? -value : value;
}

void convert_to_base(long long value, int base, char *numeral) {
    // Reszty to cyfry od ostatniej, więc bufor wypełniamy od końca.
    char buffer[NUMERAL_SIZE] = {0};
    int start = NUMERAL_SIZE - 1;
    long long magnitude = llabs(value);
    do {
        buffer[--start] = DIGITS[magnitude % base];
        magnitude /= base;
    } while (magnitude > 0);
    if (value < 0) {
        buffer[--start] = '-';
    }
    strcpy(numeral, buffer + start);
}

void convert_to_base_recursive(long long value, int base, char *numeral) {
    if (value < 0) {
        numeral[0] = '-';
        convert_to_base_recursive(-value, base, numeral + 1);
    } else if (value < base) {
        numeral[0] = DIGITS[value];
        numeral[1] = '\0';
    } else {
        convert_to_base_recursive(value / base, base, numeral);
        const char last_digit[] = {DIGITS[value % base], '\0'};
        strcat(numeral, last_digit);
    }
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        char numeral[NUMERAL_SIZE];
        int source_base, target_base;
        if (scanf("%64s %d %d", numeral, &source_base, &target_base) != 3) {
            return EXIT_FAILURE;
        }
        long long value = convert_from_base(numeral, source_base);
        char iterative[NUMERAL_SIZE];
        char recursive[NUMERAL_SIZE];
        convert_to_base(value, target_base, iterative);
        convert_to_base_recursive(value, target_base, recursive);
        printf("%s %s\n", iterative, recursive);
    }
    return EXIT_SUCCESS;
}
