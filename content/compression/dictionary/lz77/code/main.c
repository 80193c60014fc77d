// Algorytm LZ77: kompresja z oknem przesuwnym i dekompresja.
// Wejście: rozmiar okna i limit długości dopasowania, niżej tekst (ASCII).
// Wyjście: trójki (odległość,długość,znak), a pod nimi zdekodowany tekst.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

typedef struct {
    size_t distance;
    size_t length;
    char symbol;
} Token;

static size_t get_minimum(size_t a, size_t b) {
    return a < b ? a : b;
}

// Źródło może zachodzić na kodowany fragment.
static size_t measure_match(const char *source, const char *target,
                            size_t limit) {
    size_t length = 0;
    while (length < limit && source[length] == target[length]) {
        length++;
    }
    return length;
}

// Zwraca liczbę trójek. Tablica tokens musi mieć miejsce na jedną na znak.
size_t encode_lz77(const char *text, size_t window_size, size_t max_length,
                   Token tokens[]) {
    size_t n = strlen(text);
    size_t token_count = 0;
    size_t i = 0;
    while (i < n) {
        // Ostatni znak tekstu zostawiamy na zamknięcie trójki.
        size_t limit = get_minimum(max_length, n - 1 - i);
        size_t max_distance = get_minimum(window_size, i);
        Token best = {0, 0, text[i]};
        for (size_t distance = 1; distance <= max_distance; distance++) {
            size_t length = measure_match(text + i - distance, text + i, limit);
            if (length > best.length) {
                best = (Token){distance, length, text[i + length]};
            }
        }
        tokens[token_count++] = best;
        i += best.length + 1;
    }
    return token_count;
}

// Bufor text musi pomieścić cały tekst razem ze znakiem '\0'.
void decode_lz77(const Token tokens[], size_t token_count, char *text) {
    size_t size = 0;
    for (size_t i = 0; i < token_count; i++) {
        // Bez `memcpy`, bo kopia może czytać to, co sama dopisała.
        for (size_t j = 0; j < tokens[i].length; j++) {
            text[size] = text[size - tokens[i].distance];
            size++;
        }
        text[size++] = tokens[i].symbol;
    }
    text[size] = '\0';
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
    size_t window_size;
    size_t max_length;
    char *header = read_line();
    int field_count = sscanf(header, "%zu %zu", &window_size, &max_length);
    free(header);
    if (field_count != 2) {
        return EXIT_FAILURE;
    }
    char *text = read_line();
    size_t capacity = strlen(text) + 1;
    Token *tokens = resize_block(NULL, capacity * sizeof *tokens);
    char *decoded = resize_block(NULL, capacity);

    size_t token_count = encode_lz77(text, window_size, max_length, tokens);
    decode_lz77(tokens, token_count, decoded);

    for (size_t i = 0; i < token_count; i++) {
        printf("%s(%zu,%zu,%c)", i > 0 ? " " : "", tokens[i].distance,
               tokens[i].length, tokens[i].symbol);
    }
    printf("\n%s\n", decoded);
    free(decoded);
    free(tokens);
    free(text);
    return EXIT_SUCCESS;
}
