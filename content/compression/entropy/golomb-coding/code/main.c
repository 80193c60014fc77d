// Kod Golomba: iloraz z dzielenia przez m unarnie, a reszta dwójkowo.
// Wejście: n i m, a potem n nieujemnych liczb całkowitych.
// Wyjście: bity, a pod nimi odczytane z nich liczby.
#include <stdio.h>
#include <stdlib.h>

// Reszty poniżej progu zajmują k bitów, a pozostałe k + 1.
typedef struct {
    int m;
    int k;
    int threshold;
} GolombCode;

typedef struct {
    char *bits;
    size_t length;
    size_t capacity;
    size_t read_position;
} BitStream;

// Kończy program, gdy zabraknie pamięci.
static void write_bits(BitStream *stream, int value, int width) {
    if (stream->length + width > stream->capacity) {
        stream->capacity = 2 * (stream->length + width);
        char *resized = realloc(stream->bits, stream->capacity);
        if (resized == NULL) {
            exit(EXIT_FAILURE);
        }
        stream->bits = resized;
    }
    for (int i = width - 1; i >= 0; i--) {
        stream->bits[stream->length++] = (value >> i) & 1 ? '1' : '0';
    }
}

static int read_bits(BitStream *stream, int width) {
    int value = 0;
    for (int i = 0; i < width; i++) {
        value = 2 * value + (stream->bits[stream->read_position++] - '0');
    }
    return value;
}

// Gdy m jest potęgą dwójki, powstaje kod Rice'a.
GolombCode create_golomb_code(int m) {
    int k = 0;
    for (int rest = m; rest > 1; rest /= 2) {
        k++;
    }
    return (GolombCode){.m = m, .k = k, .threshold = (1 << (k + 1)) - m};
}

void encode_value(GolombCode code, int value, BitStream *stream) {
    for (int i = 0; i < value / code.m; i++) {
        write_bits(stream, 1, 1);
    }
    write_bits(stream, 0, 1);
    int remainder = value % code.m;
    if (remainder < code.threshold) {
        write_bits(stream, remainder, code.k);
    } else {
        write_bits(stream, remainder + code.threshold, code.k + 1);
    }
}

int decode_value(GolombCode code, BitStream *stream) {
    int quotient = 0;
    while (read_bits(stream, 1) == 1) {
        quotient++;
    }
    int remainder = read_bits(stream, code.k);
    if (remainder >= code.threshold) {
        remainder = 2 * remainder + read_bits(stream, 1) - code.threshold;
    }
    return quotient * code.m + remainder;
}

int main(void) {
    int n;
    int m;
    if (scanf("%d %d", &n, &m) != 2) {
        return EXIT_FAILURE;
    }
    GolombCode code = create_golomb_code(m);
    BitStream stream = {0};
    for (int i = 0; i < n; i++) {
        int value;
        if (scanf("%d", &value) != 1) {
            free(stream.bits);
            return EXIT_FAILURE;
        }
        encode_value(code, value, &stream);
    }

    for (size_t i = 0; i < stream.length; i++) {
        putchar(stream.bits[i]);
    }
    putchar('\n');
    for (int i = 0; i < n; i++) {
        printf("%s%d", i > 0 ? " " : "", decode_value(code, &stream));
    }
    putchar('\n');
    free(stream.bits);
    return EXIT_SUCCESS;
}
