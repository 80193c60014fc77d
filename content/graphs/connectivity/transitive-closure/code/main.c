// Domknięcie przechodnie grafu skierowanego: algorytm Warshalla na bitach.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: macierz osiągalności, n wierszy po n zer i jedynek.
#include <stdbool.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>

#define WORD_BITS 64

typedef struct {
    int size;
    size_t words_per_row;
    uint64_t *words;
} BitMatrix;

static uint64_t *get_row(const BitMatrix *matrix, int i) {
    return matrix->words + i * matrix->words_per_row;
}

static bool get_bit(const uint64_t row[], int j) {
    return (row[j / WORD_BITS] >> (j % WORD_BITS)) & 1;
}

static void set_bit(uint64_t row[], int j) {
    row[j / WORD_BITS] |= UINT64_C(1) << (j % WORD_BITS);
}

// Zamienia w miejscu macierz sąsiedztwa na macierz osiągalności.
void transitive_closure(BitMatrix *reachable) {
    for (int k = 0; k < reachable->size; k++) {
        const uint64_t *row_k = get_row(reachable, k);
        for (int i = 0; i < reachable->size; i++) {
            uint64_t *row = get_row(reachable, i);
            // Kto dochodzi do k, dojdzie wszędzie tam, dokąd dochodzi k.
            if (get_bit(row, k)) {
                for (size_t word = 0; word < reachable->words_per_row; word++) {
                    row[word] |= row_k[word];
                }
            }
        }
    }
}

// Kończy program, gdy na wejściu nie ma liczby.
static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

int main(void) {
    int n = read_number();
    int m = read_number();
    size_t words_per_row = (n + WORD_BITS - 1) / WORD_BITS;
    uint64_t *words = calloc(n * words_per_row, sizeof *words);
    if (words == NULL) {
        return EXIT_FAILURE;
    }
    BitMatrix matrix = {n, words_per_row, words};
    for (int i = 0; i < m; i++) {
        int u = read_number();
        int v = read_number();
        set_bit(get_row(&matrix, u), v);
    }

    transitive_closure(&matrix);

    for (int i = 0; i < n; i++) {
        for (int j = 0; j < n; j++) {
            putchar(get_bit(get_row(&matrix, i), j) ? '1' : '0');
            putchar(j + 1 < n ? ' ' : '\n');
        }
    }
    free(words);
    return EXIT_SUCCESS;
}
