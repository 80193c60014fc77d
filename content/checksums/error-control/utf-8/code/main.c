// UTF-8: koduje punkty kodowe i dekoduje bajty, sprawdzając ich poprawność.
// Wejście: q, a potem q poleceń, np. „K U+0142” (koduj), „D C582” (dekoduj).
// Wyjście: dla K bajty, dla D punkty kodowe; BRAK dla niepoprawnych danych.
#include <stdbool.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MAX_BYTE_COUNT 10000

// Prefiksy bajtu początkowego dla zapisów o długości 1, 2, 3 i 4.
static const uint8_t PREFIXES[] = {0x00, 0xC0, 0xE0, 0xF0};

// Zwraca 0 dla surogatów i numerów spoza zakresu.
int get_encoded_length(uint32_t code_point) {
    bool is_surrogate = code_point >= 0xD800 && code_point <= 0xDFFF;
    if (is_surrogate || code_point > 0x10FFFF) {
        return 0;
    }
    if (code_point < 0x80) {
        return 1;
    }
    if (code_point < 0x800) {
        return 2;
    }
    return code_point < 0x10000 ? 3 : 4;
}

// Zwraca 0, gdy bajt nie ma żadnego z prefiksów początkowych.
int get_declared_length(uint8_t lead) {
    if (lead < 0x80) {
        return 1;
    }
    if (lead < 0xC0 || lead >= 0xF8) {
        return 0;
    }
    if (lead < 0xE0) {
        return 2;
    }
    return lead < 0xF0 ? 3 : 4;
}

// Zwraca liczbę zapisanych bajtów albo -1 dla niedozwolonego numeru.
int encode_utf8(uint32_t code_point, uint8_t bytes[4]) {
    int length = get_encoded_length(code_point);
    if (length == 0) {
        return -1;
    }
    for (int i = length - 1; i > 0; i--) {
        bytes[i] = 0x80 | (code_point & 0x3F);
        code_point >>= 6;
    }
    bytes[0] = (uint8_t)(PREFIXES[length - 1] | code_point);
    return length;
}

// Zwraca liczbę punktów kodowych (najwyżej n) albo -1 dla błędnego ciągu.
int decode_utf8(const uint8_t bytes[], int n, uint32_t code_points[]) {
    int count = 0;
    int start = 0;
    while (start < n) {
        int length = get_declared_length(bytes[start]);
        if (length == 0 || start + length > n) {
            return -1;
        }
        uint32_t code_point = bytes[start] - PREFIXES[length - 1];
        for (int i = start + 1; i < start + length; i++) {
            if ((bytes[i] & 0xC0) != 0x80) {
                return -1;
            }
            code_point = (code_point << 6) | (bytes[i] & 0x3F);
        }
        // Jeden warunek odrzuca zbyt długi zapis i niedozwolony numer.
        if (get_encoded_length(code_point) != length) {
            return -1;
        }
        code_points[count++] = code_point;
        start += length;
    }
    return count;
}

void print_encoded(const char *argument) {
    uint8_t bytes[4];
    int length = encode_utf8((uint32_t)strtoul(argument + 2, NULL, 16), bytes);
    if (length < 0) {
        puts("BRAK");
        return;
    }
    for (int i = 0; i < length; i++) {
        printf("%02X", bytes[i]);
    }
    putchar('\n');
}

void print_decoded(const char *argument) {
    static uint8_t bytes[MAX_BYTE_COUNT];
    static uint32_t code_points[MAX_BYTE_COUNT];
    int n = (int)strlen(argument) / 2;
    for (int i = 0; i < n; i++) {
        char digits[] = {argument[2 * i], argument[2 * i + 1], '\0'};
        bytes[i] = (uint8_t)strtoul(digits, NULL, 16);
    }
    int count = decode_utf8(bytes, n, code_points);
    if (count < 0) {
        puts("BRAK");
        return;
    }
    for (int i = 0; i < count; i++) {
        printf("%sU+%04lX", i > 0 ? " " : "", (unsigned long)code_points[i]);
    }
    putchar('\n');
}

int main(void) {
    int query_count;
    if (scanf("%d", &query_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < query_count; i++) {
        char command;
        char argument[2 * MAX_BYTE_COUNT + 1];
        if (scanf(" %c %20000s", &command, argument) != 2) {
            return EXIT_FAILURE;
        }
        if (command == 'K') {
            print_encoded(argument);
        } else {
            print_decoded(argument);
        }
    }
    return EXIT_SUCCESS;
}
