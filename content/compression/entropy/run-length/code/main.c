// Kodowanie długości serii (RLE): koduje napis i odtwarza go z kodu.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: pary (długość,znak), a pod nimi zdekodowany napis.
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Długość serii ma się zmieścić w jednym bajcie.
enum { MAX_RUN_LENGTH = UINT8_MAX };

typedef struct {
    uint8_t count;
    char symbol;
} Run;

// Zwraca liczbę par. Tablica runs musi mieć miejsce na jedną parę na znak.
size_t encode_run_length(const char *text, Run runs[]) {
    size_t run_count = 0;
    size_t start = 0;
    while (text[start] != '\0') {
        size_t end = start + 1;
        // Ostatnią serię przerywa znak '\0'.
        while (end - start < MAX_RUN_LENGTH && text[end] == text[start]) {
            end++;
        }
        runs[run_count++] = (Run){(uint8_t)(end - start), text[start]};
        start = end;
    }
    return run_count;
}

// Bufor text musi pomieścić cały napis razem ze znakiem '\0'.
void decode_run_length(const Run runs[], size_t run_count, char *text) {
    for (size_t i = 0; i < run_count; i++) {
        memset(text, runs[i].symbol, runs[i].count);
        text += runs[i].count;
    }
    *text = '\0';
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
    size_t capacity = 64;
    size_t length = 0;
    char *line = resize_block(NULL, capacity);
    for (int c = getchar(); c != EOF && c != '\r' && c != '\n'; c = getchar()) {
        line[length++] = (char)c;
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
    size_t capacity = strlen(text) + 1;
    Run *runs = resize_block(NULL, capacity * sizeof *runs);
    char *decoded = resize_block(NULL, capacity);

    size_t run_count = encode_run_length(text, runs);
    decode_run_length(runs, run_count, decoded);

    for (size_t i = 0; i < run_count; i++) {
        printf("%s(%d,%c)", i > 0 ? " " : "", runs[i].count, runs[i].symbol);
    }
    printf("\n%s\n", decoded);
    free(decoded);
    free(runs);
    free(text);
    return EXIT_SUCCESS;
}
