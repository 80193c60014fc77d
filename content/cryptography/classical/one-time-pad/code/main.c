// Szyfr Vernama: xor wiadomości z niezużytymi jeszcze bajtami klucza.
// Wejście: klucz, q, a potem q wiadomości; bajty zapisane szesnastkowo.
// Wyjście: wynik dla każdej wiadomości albo BRAK, gdy klucza nie wystarcza.
#include <stdbool.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MAX_LENGTH 50000

typedef struct {
    const uint8_t *key;
    size_t key_length;
    size_t used_count;
} OneTimePad;

// Szyfruje lub odszyfrowuje w miejscu. Bez zapasu klucza zwraca false.
bool xor_message(OneTimePad *pad, uint8_t message[], size_t length) {
    if (length > pad->key_length - pad->used_count) {
        return false;
    }
    for (size_t i = 0; i < length; i++) {
        message[i] ^= pad->key[pad->used_count + i];
    }
    // Licznik tylko rośnie, więc żaden bajt klucza nie posłuży dwa razy.
    pad->used_count += length;
    return true;
}

// Zwraca liczbę wczytanych bajtów.
static size_t read_hex(uint8_t bytes[]) {
    static char hex[2 * MAX_LENGTH + 1];
    if (scanf("%100000s", hex) != 1) {
        return 0;
    }
    size_t length = strlen(hex) / 2;
    for (size_t i = 0; i < length; i++) {
        char digits[] = {hex[2 * i], hex[2 * i + 1], '\0'};
        bytes[i] = (uint8_t)strtoul(digits, NULL, 16);
    }
    return length;
}

static void print_hex(const uint8_t bytes[], size_t length) {
    for (size_t i = 0; i < length; i++) {
        printf("%02x", bytes[i]);
    }
    putchar('\n');
}

int main(void) {
    static uint8_t key[MAX_LENGTH];
    static uint8_t message[MAX_LENGTH];
    size_t key_length = read_hex(key);
    OneTimePad pad = {.key = key, .key_length = key_length, .used_count = 0};
    int message_count;
    if (scanf("%d", &message_count) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < message_count; i++) {
        size_t length = read_hex(message);
        if (xor_message(&pad, message, length)) {
            print_hex(message, length);
        } else {
            puts("BRAK");
        }
    }
    return EXIT_SUCCESS;
}
