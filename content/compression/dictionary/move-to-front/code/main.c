// Kodowanie Move-To-Front: zamienia znaki na indeksy i z powrotem.
// Wejście: wiersz z alfabetem (ASCII) i wiersz z tekstem nad tym alfabetem.
// Wyjście: indeksy liczone od 0, a pod nimi zdekodowany tekst.
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum { MAX_ALPHABET_SIZE = 256 };

// Pozostałe znaki zachowują wzajemną kolejność.
static void move_to_front(char symbols[], size_t index) {
    char symbol = symbols[index];
    memmove(symbols + 1, symbols, index);
    symbols[0] = symbol;
}

// Zapisuje w tablicy indexes po jednej liczbie na znak tekstu.
void encode_mtf(const char *alphabet, const char *text, uint8_t indexes[]) {
    char symbols[MAX_ALPHABET_SIZE + 1];
    snprintf(symbols, sizeof symbols, "%s", alphabet);
    for (size_t i = 0; text[i] != '\0'; i++) {
        indexes[i] = (uint8_t)(strchr(symbols, text[i]) - symbols);
        move_to_front(symbols, indexes[i]);
    }
}

// Bufor text musi pomieścić n + 1 znaków.
void decode_mtf(const char *alphabet, const uint8_t indexes[], size_t n,
                char *text) {
    // Zaczynamy od tej samej listy co koder i powtarzamy jego ruchy.
    char symbols[MAX_ALPHABET_SIZE + 1];
    snprintf(symbols, sizeof symbols, "%s", alphabet);
    for (size_t i = 0; i < n; i++) {
        text[i] = symbols[indexes[i]];
        move_to_front(symbols, indexes[i]);
    }
    text[n] = '\0';
}

// Kończy program, jeżeli przydział pamięci się nie udał.
static void *check_allocation(void *block) {
    if (block == NULL) {
        exit(EXIT_FAILURE);
    }
    return block;
}

static char *read_line(void) {
    size_t capacity = 64;
    size_t length = 0;
    char *line = check_allocation(malloc(capacity));
    for (int c = getchar(); c != EOF && c != '\n'; c = getchar()) {
        if (c != '\r') {
            line[length++] = (char)c;
        }
        if (length == capacity) {
            capacity *= 2;
            line = check_allocation(realloc(line, capacity));
        }
    }
    line[length] = '\0';
    return line;
}

int main(void) {
    char *alphabet = read_line();
    char *text = read_line();
    size_t n = strlen(text);
    uint8_t *indexes = check_allocation(calloc(n + 1, sizeof *indexes));
    char *decoded = check_allocation(malloc(n + 1));

    encode_mtf(alphabet, text, indexes);
    decode_mtf(alphabet, indexes, n, decoded);

    for (size_t i = 0; i < n; i++) {
        printf("%s%d", i > 0 ? " " : "", indexes[i]);
    }
    printf("\n%s\n", decoded);
    free(decoded);
    free(indexes);
    free(text);
    free(alphabet);
    return EXIT_SUCCESS;
}
