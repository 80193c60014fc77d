// MD5: oblicza 128-bitowy skrót wiadomości. Kod służy do nauki.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: skrót zapisany 32 cyframi szesnastkowymi.
#include <math.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>

enum { BLOCK_SIZE = 64, STEP_COUNT = 64, DIGEST_SIZE = 16 };

static const int SHIFTS[4][4] = {
    {7, 12, 17, 22},
    {5, 9, 14, 20},
    {4, 11, 16, 23},
    {6, 10, 15, 21},
};

// Wiadomość podajemy bajt po bajcie, więc wystarcza pamięć na jeden blok.
typedef struct {
    uint32_t constants[STEP_COUNT];
    uint32_t state[4];
    uint8_t block[BLOCK_SIZE];
    uint64_t byte_count;
} Md5;

void initialize_md5(Md5 *md5) {
    *md5 = (Md5){.state = {0x67452301, 0xEFCDAB89, 0x98BADCFE, 0x10325476}};
    for (int i = 0; i < STEP_COUNT; i++) {
        md5->constants[i] = (uint32_t)ldexp(fabs(sin(i + 1)), 32);
    }
}

static uint32_t rotate_left(uint32_t word, int shift) {
    return (word << shift) | (word >> (32 - shift));
}

static void compress_block(Md5 *md5) {
    // Słowa składamy od najmłodszego bajtu.
    uint32_t words[16] = {0};
    for (int i = 0; i < BLOCK_SIZE; i++) {
        words[i / 4] |= (uint32_t)md5->block[i] << (8 * (i % 4));
    }
    uint32_t a = md5->state[0];
    uint32_t b = md5->state[1];
    uint32_t c = md5->state[2];
    uint32_t d = md5->state[3];
    for (int i = 0; i < STEP_COUNT; i++) {
        uint32_t f;
        int g;
        if (i < 16) {
            f = (b & c) | (~b & d);
            g = i;
        } else if (i < 32) {
            f = (d & b) | (~d & c);
            g = 5 * i + 1;
        } else if (i < 48) {
            f = b ^ c ^ d;
            g = 3 * i + 5;
        } else {
            f = c ^ (b | ~d);
            g = 7 * i;
        }
        uint32_t total = a + f + md5->constants[i] + words[g % 16];
        a = d;
        d = c;
        c = b;
        b += rotate_left(total, SHIFTS[i / 16][i % 4]);
    }
    md5->state[0] += a;
    md5->state[1] += b;
    md5->state[2] += c;
    md5->state[3] += d;
}

void append_byte(Md5 *md5, uint8_t value) {
    md5->block[md5->byte_count % BLOCK_SIZE] = value;
    md5->byte_count++;
    if (md5->byte_count % BLOCK_SIZE == 0) {
        compress_block(md5);
    }
}

static void pad_message(Md5 *md5) {
    uint64_t bit_count = 8 * md5->byte_count;
    append_byte(md5, 0x80);
    while (md5->byte_count % BLOCK_SIZE != BLOCK_SIZE - 8) {
        append_byte(md5, 0);
    }
    for (int shift = 0; shift < 64; shift += 8) {
        append_byte(md5, (uint8_t)(bit_count >> shift));
    }
}

void finalize_md5(Md5 *md5, uint8_t digest[]) {
    pad_message(md5);
    for (int i = 0; i < DIGEST_SIZE; i++) {
        digest[i] = (uint8_t)(md5->state[i / 4] >> (8 * (i % 4)));
    }
}

int main(void) {
    Md5 md5;
    initialize_md5(&md5);
    int value;
    while ((value = getchar()) != EOF && value != '\r' && value != '\n') {
        append_byte(&md5, (uint8_t)value);
    }

    uint8_t digest[DIGEST_SIZE];
    finalize_md5(&md5, digest);
    for (int i = 0; i < DIGEST_SIZE; i++) {
        printf("%02x", digest[i]);
    }
    putchar('\n');
    return EXIT_SUCCESS;
}
