// ChaCha20: szyfruje albo odszyfrowuje wiadomość. Kod służy do nauki.
// Wejście: wiersze z kluczem, liczbą jednorazową, licznikiem i wiadomością.
// Wyjście: szyfrogram. Wszystko poza licznikiem jest szesnastkowe.
#include <inttypes.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum {
    KEY_SIZE = 32,
    NONCE_SIZE = 12,
    BLOCK_SIZE = 64,
    WORD_COUNT = 16,
    DOUBLE_ROUND_COUNT = 10
};

static uint32_t rotate_left(uint32_t word, int shift) {
    return (word << shift) | (word >> (32 - shift));
}

static void apply_quarter_round(uint32_t x[], int a, int b, int c, int d) {
    x[a] += x[b];
    x[d] = rotate_left(x[d] ^ x[a], 16);
    x[c] += x[d];
    x[b] = rotate_left(x[b] ^ x[c], 12);
    x[a] += x[b];
    x[d] = rotate_left(x[d] ^ x[a], 8);
    x[c] += x[d];
    x[b] = rotate_left(x[b] ^ x[c], 7);
}

// Składa słowa od najmłodszego bajtu. Tablica words musi być wyzerowana.
static void decode_words(const uint8_t bytes[], int size, uint32_t words[]) {
    for (int i = 0; i < size; i++) {
        words[i / 4] |= (uint32_t)bytes[i] << (8 * (i % 4));
    }
}

static void generate_block(const uint8_t key[], const uint8_t nonce[],
                           uint32_t counter, uint8_t block[]) {
    static const uint8_t constants[] = "expand 32-byte k";
    uint32_t state[WORD_COUNT] = {0};
    decode_words(constants, 16, &state[0]);
    decode_words(key, KEY_SIZE, &state[4]);
    state[12] = counter;
    decode_words(nonce, NONCE_SIZE, &state[13]);

    uint32_t x[WORD_COUNT];
    memcpy(x, state, sizeof x);
    for (int i = 0; i < DOUBLE_ROUND_COUNT; i++) {
        // Najpierw cztery kolumny, potem cztery przekątne.
        apply_quarter_round(x, 0, 4, 8, 12);
        apply_quarter_round(x, 1, 5, 9, 13);
        apply_quarter_round(x, 2, 6, 10, 14);
        apply_quarter_round(x, 3, 7, 11, 15);
        apply_quarter_round(x, 0, 5, 10, 15);
        apply_quarter_round(x, 1, 6, 11, 12);
        apply_quarter_round(x, 2, 7, 8, 13);
        apply_quarter_round(x, 3, 4, 9, 14);
    }
    // Bez dodania stanu dałoby się cofnąć rundy i odczytać klucz.
    for (int i = 0; i < WORD_COUNT; i++) {
        x[i] += state[i];
    }
    for (int i = 0; i < BLOCK_SIZE; i++) {
        block[i] = (uint8_t)(x[i / 4] >> (8 * (i % 4)));
    }
}

// Para (key, nonce) może posłużyć tylko do jednej wiadomości.
void apply_chacha20(const uint8_t key[], const uint8_t nonce[],
                    uint32_t counter, uint8_t message[], size_t size) {
    uint8_t keystream[BLOCK_SIZE];
    for (size_t i = 0; i < size; i++) {
        if (i % BLOCK_SIZE == 0) {
            generate_block(key, nonce, counter++, keystream);
        }
        message[i] ^= keystream[i % BLOCK_SIZE];
    }
}

// Zwraca liczbę wczytanych bajtów, najwyżej capacity.
static size_t read_hex(uint8_t bytes[], size_t capacity) {
    size_t size = 0;
    while (size < capacity && scanf("%2" SCNx8, &bytes[size]) == 1) {
        size++;
    }
    return size;
}

int main(void) {
    uint8_t key[KEY_SIZE];
    uint8_t nonce[NONCE_SIZE];
    uint32_t counter;
    if (read_hex(key, KEY_SIZE) != KEY_SIZE ||
        read_hex(nonce, NONCE_SIZE) != NONCE_SIZE ||
        scanf("%" SCNu32, &counter) != 1) {
        return EXIT_FAILURE;
    }

    // Bloki są niezależne, więc wiadomość można czytać porcjami.
    uint8_t chunk[16 * BLOCK_SIZE];
    size_t size;
    while ((size = read_hex(chunk, sizeof chunk)) > 0) {
        apply_chacha20(key, nonce, counter, chunk, size);
        counter += sizeof chunk / BLOCK_SIZE;
        for (size_t i = 0; i < size; i++) {
            printf("%02x", chunk[i]);
        }
    }
    putchar('\n');
    return EXIT_SUCCESS;
}
