// Algorytm Shift-And: wystąpienia wzorca, w którym ? to dowolny znak.
// Wejście: wiersz z tekstem i wiersz z wzorcem (od 1 do 64 znaków ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
#include <limits.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define ALPHABET_SIZE (UCHAR_MAX + 1)
#define WILDCARD '?'

// Bit j maski mówi, czy dany znak może stać na pozycji j wzorca.
static void build_masks(const char *pattern, uint64_t masks[]) {
    uint64_t wildcard_mask = 0;
    for (int j = 0; pattern[j] != '\0'; j++) {
        if (pattern[j] == WILDCARD) {
            wildcard_mask |= 1ULL << j;
        }
    }
    for (int c = 0; c < ALPHABET_SIZE; c++) {
        masks[c] = wildcard_mask;
    }
    for (int j = 0; pattern[j] != '\0'; j++) {
        masks[(unsigned char)pattern[j]] |= 1ULL << j;
    }
}

// Zapisuje początki wystąpień w positions i zwraca ich liczbę.
size_t search_shift_and(const char *text, const char *pattern,
                        size_t positions[]) {
    uint64_t masks[ALPHABET_SIZE];
    build_masks(pattern, masks);
    size_t m = strlen(pattern);
    uint64_t match_bit = 1ULL << (m - 1);
    size_t count = 0;
    // Bit j stanu: prefiks długości j + 1 pasuje do ostatnich znaków.
    uint64_t state = 0;
    for (size_t i = 0; text[i] != '\0'; i++) {
        state = ((state << 1) | 1) & masks[(unsigned char)text[i]];
        if (state & match_bit) {
            positions[count++] = i + 1 - m;
        }
    }
    return count;
}

// Działa jak `realloc`, ale przy braku pamięci kończy program.
static void *resize_block(void *block, size_t size) {
    void *resized = realloc(block, size);
    if (resized == NULL) {
        exit(EXIT_FAILURE);
    }
    return resized;
}

static char *read_line(void) {
    size_t capacity = 128;
    size_t length = 0;
    char *line = resize_block(NULL, capacity);
    for (int c = getchar(); c != EOF && c != '\n'; c = getchar()) {
        if (c != '\r') {
            line[length++] = (char)c;
        }
        if (length == capacity) {
            capacity *= 2;
            line = resize_block(line, capacity);
        }
    }
    line[length] = '\0';
    return line;
}

int main(void) {
    char *text = read_line();
    char *pattern = read_line();
    size_t capacity = strlen(text) + 1;
    size_t *positions = resize_block(NULL, capacity * sizeof *positions);

    size_t count = search_shift_and(text, pattern, positions);

    printf("%zu\n", count);
    for (size_t i = 0; i < count; i++) {
        printf("%s%zu", i > 0 ? " " : "", positions[i]);
    }
    putchar('\n');
    free(positions);
    free(pattern);
    free(text);
    return EXIT_SUCCESS;
}
