// Transformata Burrowsa-Wheelera i transformata odwrotna.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: ostatnia kolumna, numer wiersza z oryginałem, odtworzony tekst.
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum { ALPHABET_SIZE = 256 };

typedef struct {
    uint64_t key;
    size_t start;
} Rotation;

// Kończy program, jeżeli przydział pamięci się nie udał.
static void *check_allocation(void *block) {
    if (block == NULL) {
        exit(EXIT_FAILURE);
    }
    return block;
}

static int compare_rotations(const void *left, const void *right) {
    const Rotation *a = left;
    const Rotation *b = right;
    if (a->key != b->key) {
        return a->key < b->key ? -1 : 1;
    }
    return (a->start > b->start) - (a->start < b->start);
}

// Zwróconą tablicę zwalnia wywołujący.
static Rotation *sort_rotations(const char *text, size_t n) {
    Rotation *rows = check_allocation(calloc(n + 1, sizeof *rows));
    uint64_t *rank = check_allocation(calloc(n + 1, sizeof *rank));
    for (size_t i = 0; i < n; i++) {
        rank[i] = (unsigned char)text[i];
    }
    for (size_t h = 1; h < n; h *= 2) {
        // Klucz fragmentu długości 2h to rangi obu połówek, po 32 bity.
        for (size_t i = 0; i < n; i++) {
            rows[i] = (Rotation){(rank[i] << 32) | rank[(i + h) % n], i};
        }
        qsort(rows, n, sizeof *rows, compare_rotations);
        uint64_t new_rank = 0;
        for (size_t j = 0; j < n; j++) {
            if (j > 0 && rows[j].key != rows[j - 1].key) {
                new_rank++;
            }
            rank[rows[j].start] = new_rank;
        }
    }
    free(rank);
    return rows;
}

// Wypełnia bufor last_column i zwraca numer wiersza z oryginałem.
size_t encode_bwt(const char *text, char *last_column) {
    size_t n = strlen(text);
    Rotation *rows = sort_rotations(text, n);
    size_t primary_index = 0;
    for (size_t j = 0; j < n; j++) {
        last_column[j] = text[(rows[j].start + n - 1) % n];
        if (rows[j].start == 0) {
            primary_index = j;
        }
    }
    last_column[n] = '\0';
    free(rows);
    return primary_index;
}

void decode_bwt(const char *last_column, size_t primary_index, char *text) {
    size_t n = strlen(last_column);
    size_t ends[ALPHABET_SIZE] = {0};
    for (size_t j = 0; j < n; j++) {
        ends[(unsigned char)last_column[j]]++;
    }
    for (int c = 1; c < ALPHABET_SIZE; c++) {
        ends[c] += ends[c - 1];
    }
    // Idziemy od końca, żeby równe znaki zachowały kolejność wierszy.
    size_t *next_rows = check_allocation(calloc(n + 1, sizeof *next_rows));
    for (size_t j = n; j > 0; j--) {
        unsigned char symbol = (unsigned char)last_column[j - 1];
        next_rows[--ends[symbol]] = j - 1;
    }

    size_t row = primary_index;
    for (size_t i = 0; i < n; i++) {
        row = next_rows[row];
        text[i] = last_column[row];
    }
    text[n] = '\0';
    free(next_rows);
}

static char *read_line(void) {
    size_t capacity = 64;
    size_t length = 0;
    char *line = check_allocation(malloc(capacity));
    for (int c = getchar(); c != EOF && c != '\r' && c != '\n'; c = getchar()) {
        line[length++] = (char)c;
        if (length == capacity) {
            capacity *= 2;
            line = check_allocation(realloc(line, capacity));
        }
    }
    line[length] = '\0';
    return line;
}

int main(void) {
    char *text = read_line();
    char *last_column = check_allocation(malloc(strlen(text) + 1));
    char *decoded = check_allocation(malloc(strlen(text) + 1));

    size_t primary_index = encode_bwt(text, last_column);
    decode_bwt(last_column, primary_index, decoded);

    printf("%s\n%zu\n%s\n", last_column, primary_index, decoded);
    free(decoded);
    free(last_column);
    free(text);
    return EXIT_SUCCESS;
}
