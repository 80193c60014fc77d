// SHA-256: oblicza 256-bitowy skrót wiadomości. Kod służy do nauki.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: skrót zapisany 64 cyframi szesnastkowymi.
#include <math.h>
#include <stdbool.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum { BLOCK_SIZE = 64, ROUND_COUNT = 64, STATE_SIZE = 8, DIGEST_SIZE = 32 };

// Wiadomość podajemy bajt po bajcie, więc wystarcza pamięć na jeden blok.
typedef struct {
    uint32_t constants[ROUND_COUNT];
    uint32_t state[STATE_SIZE];
    uint8_t block[BLOCK_SIZE];
    uint64_t byte_count;
} Sha256;

static bool is_prime(int candidate) {
    for (int divisor = 2; divisor * divisor <= candidate; divisor++) {
        if (candidate % divisor == 0) {
            return false;
        }
    }
    return candidate >= 2;
}

// Zwraca pierwsze 32 bity po przecinku.
static uint32_t extract_fraction(double root) {
    return (uint32_t)ldexp(root - floor(root), 32);
}

void initialize_sha256(Sha256 *sha) {
    int prime_count = 0;
    for (int candidate = 2; prime_count < ROUND_COUNT; candidate++) {
        if (is_prime(candidate)) {
            if (prime_count < STATE_SIZE) {
                sha->state[prime_count] = extract_fraction(sqrt(candidate));
            }
            sha->constants[prime_count] = extract_fraction(cbrt(candidate));
            prime_count++;
        }
    }
    sha->byte_count = 0;
}

static uint32_t rotate_right(uint32_t word, int shift) {
    return (word >> shift) | (word << (32 - shift));
}

static void expand_block(const uint8_t block[], uint32_t w[]) {
    // Słowa składamy od najstarszego bajtu.
    memset(w, 0, 16 * sizeof *w);
    for (int i = 0; i < BLOCK_SIZE; i++) {
        w[i / 4] = (w[i / 4] << 8) | block[i];
    }
    for (int i = 16; i < ROUND_COUNT; i++) {
        uint32_t x = w[i - 15];
        uint32_t y = w[i - 2];
        uint32_t s0 = rotate_right(x, 7) ^ rotate_right(x, 18) ^ (x >> 3);
        uint32_t s1 = rotate_right(y, 17) ^ rotate_right(y, 19) ^ (y >> 10);
        w[i] = w[i - 16] + w[i - 7] + s0 + s1;
    }
}

// Tablica v to zmienne od a do h.
static void apply_round(uint32_t v[], uint32_t constant, uint32_t word) {
    uint32_t a = v[0];
    uint32_t e = v[4];
    uint32_t s0 =
        rotate_right(a, 2) ^ rotate_right(a, 13) ^ rotate_right(a, 22);
    uint32_t s1 =
        rotate_right(e, 6) ^ rotate_right(e, 11) ^ rotate_right(e, 25);
    uint32_t choice = (e & v[5]) ^ (~e & v[6]);
    uint32_t majority = (a & v[1]) ^ (a & v[2]) ^ (v[1] & v[2]);
    uint32_t t1 = v[7] + s1 + choice + constant + word;
    uint32_t t2 = s0 + majority;
    // Po przesunięciu dawne d stoi na pozycji e.
    memmove(v + 1, v, (STATE_SIZE - 1) * sizeof *v);
    v[4] += t1;
    v[0] = t1 + t2;
}

static void compress_block(Sha256 *sha) {
    uint32_t w[ROUND_COUNT];
    expand_block(sha->block, w);
    uint32_t variables[STATE_SIZE];
    memcpy(variables, sha->state, sizeof variables);
    for (int i = 0; i < ROUND_COUNT; i++) {
        apply_round(variables, sha->constants[i], w[i]);
    }
    // Bez dodania starego stanu kompresję znanego bloku dałoby się cofnąć.
    for (int i = 0; i < STATE_SIZE; i++) {
        sha->state[i] += variables[i];
    }
}

void append_byte(Sha256 *sha, uint8_t value) {
    sha->block[sha->byte_count % BLOCK_SIZE] = value;
    sha->byte_count++;
    if (sha->byte_count % BLOCK_SIZE == 0) {
        compress_block(sha);
    }
}

static void pad_message(Sha256 *sha) {
    uint64_t bit_count = 8 * sha->byte_count;
    append_byte(sha, 0x80);
    while (sha->byte_count % BLOCK_SIZE != BLOCK_SIZE - 8) {
        append_byte(sha, 0);
    }
    for (int shift = 56; shift >= 0; shift -= 8) {
        append_byte(sha, (uint8_t)(bit_count >> shift));
    }
}

void finalize_sha256(Sha256 *sha, uint8_t digest[]) {
    pad_message(sha);
    for (int i = 0; i < DIGEST_SIZE; i++) {
        digest[i] = (uint8_t)(sha->state[i / 4] >> (24 - 8 * (i % 4)));
    }
}

int main(void) {
    Sha256 sha;
    initialize_sha256(&sha);
    int value;
    while ((value = getchar()) != EOF && value != '\r' && value != '\n') {
        append_byte(&sha, (uint8_t)value);
    }

    uint8_t digest[DIGEST_SIZE];
    finalize_sha256(&sha, digest);
    for (int i = 0; i < DIGEST_SIZE; i++) {
        printf("%02x", digest[i]);
    }
    putchar('\n');
    return EXIT_SUCCESS;
}
