// Base64: zamienia dowolne bajty na drukowalny tekst i z powrotem.
// Wejście: wiersz do zakodowania, potem ewentualne wiersze do zdekodowania.
// Wyjście: zapis Base64, potem odzyskane bajty (szesnastkowo) albo BRAK.
#include <stdbool.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

static const char ALPHABET[] =
    "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/";

// Bufor `text` musi mieć miejsce na (n + 2) / 3 * 4 + 1 znaków.
void encode_base64(const uint8_t *data, size_t n, char *text) {
    for (size_t i = 0; i < n; i += 3) {
        size_t k = n - i < 3 ? n - i : 3;
        uint32_t x = 0;
        for (size_t j = 0; j < 3; j++) {
            x = (x << 8) | (j < k ? data[i + j] : 0);
        }
        // Grupa k bajtów daje k + 1 znaków alfabetu; reszta to dopełnienie.
        for (size_t j = 0; j < 4; j++) {
            *text++ = j <= k ? ALPHABET[(x >> (18 - 6 * j)) & 63] : '=';
        }
    }
    *text = '\0';
}

// Zapisuje bajty w `data`, a ich liczbę w `n`. Dla złego napisu zwraca false.
bool decode_base64(const char *text, uint8_t *data, size_t *n) {
    size_t length = strlen(text);
    size_t digit_count = length;
    while (digit_count > 0 && text[digit_count - 1] == '=') {
        digit_count--;
    }
    if (length % 4 != 0 || length - digit_count > 2) {
        return false;
    }
    *n = 0;
    uint32_t buffer = 0;
    int bit_count = 0;
    for (size_t i = 0; i < digit_count; i++) {
        const char *digit = strchr(ALPHABET, text[i]);
        if (digit == NULL) {
            return false;
        }
        // Na odczyt czeka najwyżej 12 bitów, więc starsze odrzucamy.
        buffer = ((buffer << 6) | (uint32_t)(digit - ALPHABET)) & 0xFFF;
        bit_count += 6;
        if (bit_count >= 8) {
            bit_count -= 8;
            data[(*n)++] = (uint8_t)(buffer >> bit_count);
        }
    }
    return true;
}

// Jak realloc, ale przy braku pamięci kończy program.
void *resize_buffer(void *buffer, size_t size) {
    void *resized = realloc(buffer, size);
    if (resized == NULL) {
        exit(EXIT_FAILURE);
    }
    return resized;
}

char *read_line(void) {
    size_t capacity = 64;
    size_t length = 0;
    char *line = resize_buffer(NULL, capacity);
    int character;
    while ((character = getchar()) != EOF && character != '\n') {
        line[length++] = (char)character;
        if (length == capacity) {
            capacity *= 2;
            line = resize_buffer(line, capacity);
        }
    }
    if (length > 0 && line[length - 1] == '\r') {
        length--;
    }
    line[length] = '\0';
    return line;
}

void print_encoded(const char *line) {
    size_t n = strlen(line);
    char *text = resize_buffer(NULL, (n + 2) / 3 * 4 + 1);
    encode_base64((const uint8_t *)line, n, text);
    puts(text);
    free(text);
}

void print_decoded(const char *line) {
    uint8_t *data = resize_buffer(NULL, strlen(line));
    size_t n;
    if (decode_base64(line, data, &n)) {
        for (size_t i = 0; i < n; i++) {
            printf("%02x", data[i]);
        }
        putchar('\n');
    } else {
        puts("BRAK");
    }
    free(data);
}

int main(void) {
    char *line = read_line();
    print_encoded(line);
    free(line);
    while (!feof(stdin) && !ferror(stdin)) {
        line = read_line();
        if (line[0] != '\0') {
            print_decoded(line);
        }
        free(line);
    }
    return EXIT_SUCCESS;
}
