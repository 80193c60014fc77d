// Kody Eliasa: gamma, delta i omega zapisują liczby bez separatorów.
// Wejście: n, a potem n dodatnich liczb całkowitych.
// Wyjście: dla każdego kodu wiersz bitów i wiersz odczytanych z nich liczb.
#include <inttypes.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>

// Najdłuższe jest słowo gamma liczby 64-bitowej.
enum { MAX_CODEWORD_LENGTH = 127 };

typedef struct {
    char *bits;
    size_t position;
} BitStream;

static int get_bit_length(uint64_t x) {
    int length = 0;
    for (; x > 0; x >>= 1) {
        length++;
    }
    return length;
}

// Zapisuje bit_count najmłodszych bitów x, zaczynając od najstarszego z nich.
static void write_bits(BitStream *stream, uint64_t x, int bit_count) {
    for (int i = bit_count - 1; i >= 0; i--) {
        stream->bits[stream->position++] = (x >> i) & 1 ? '1' : '0';
    }
}

void encode_gamma(BitStream *stream, uint64_t x) {
    int length = get_bit_length(x);
    write_bits(stream, 0, length - 1);
    write_bits(stream, x, length);
}

void encode_delta(BitStream *stream, uint64_t x) {
    int length = get_bit_length(x);
    encode_gamma(stream, length);
    write_bits(stream, x, length - 1);
}

// Każdą grupę poprzedzają grupy, które zapowiadają jej długość.
static void write_omega_groups(BitStream *stream, uint64_t x) {
    if (x > 1) {
        int length = get_bit_length(x);
        write_omega_groups(stream, length - 1);
        write_bits(stream, x, length);
    }
}

void encode_omega(BitStream *stream, uint64_t x) {
    write_omega_groups(stream, x);
    write_bits(stream, 0, 1);
}

static int read_bit(BitStream *stream) {
    return stream->bits[stream->position++] - '0';
}

// Dokleja bit_count kolejnych bitów do wiodącej jedynki.
static uint64_t read_number(BitStream *stream, uint64_t bit_count) {
    uint64_t x = 1;
    for (uint64_t i = 0; i < bit_count; i++) {
        x = 2 * x + read_bit(stream);
    }
    return x;
}

uint64_t decode_gamma(BitStream *stream) {
    int zero_count = 0;
    while (read_bit(stream) == 0) {
        zero_count++;
    }
    return read_number(stream, zero_count);
}

uint64_t decode_delta(BitStream *stream) {
    return read_number(stream, decode_gamma(stream) - 1);
}

uint64_t decode_omega(BitStream *stream) {
    uint64_t x = 1;
    // Jedynka otwiera następną grupę, a zero kończy słowo.
    while (read_bit(stream) == 1) {
        x = read_number(stream, x);
    }
    return x;
}

typedef void Encoder(BitStream *stream, uint64_t x);
typedef uint64_t Decoder(BitStream *stream);

static void print_round_trip(const uint64_t values[], size_t n, char buffer[],
                             Encoder *encode, Decoder *decode) {
    BitStream stream = {buffer, 0};
    for (size_t i = 0; i < n; i++) {
        encode(&stream, values[i]);
    }
    buffer[stream.position] = '\0';
    puts(buffer);
    stream.position = 0;
    for (size_t i = 0; i < n; i++) {
        printf("%s%" PRIu64, i > 0 ? " " : "", decode(&stream));
    }
    putchar('\n');
}

static uint64_t scan_integer(void) {
    uint64_t value;
    if (scanf("%" SCNu64, &value) != 1) {
        exit(EXIT_FAILURE);
    }
    return value;
}

int main(void) {
    size_t n = scan_integer();
    uint64_t *values = calloc(n + 1, sizeof *values);
    char *buffer = calloc(n + 1, MAX_CODEWORD_LENGTH);
    if (values == NULL || buffer == NULL) {
        free(buffer);
        free(values);
        return EXIT_FAILURE;
    }
    for (size_t i = 0; i < n; i++) {
        values[i] = scan_integer();
    }

    print_round_trip(values, n, buffer, encode_gamma, decode_gamma);
    print_round_trip(values, n, buffer, encode_delta, decode_delta);
    print_round_trip(values, n, buffer, encode_omega, decode_omega);

    free(buffer);
    free(values);
    return EXIT_SUCCESS;
}
