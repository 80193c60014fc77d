// Algorytm LZW z kodami 12-bitowymi: kompresja i dekompresja.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: kody fraz, a pod nimi zdekodowany tekst.
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum { ALPHABET_SIZE = 256, MAX_CODE_COUNT = 4096 };

// Dla każdego znaku kod frazy o ten znak dłuższej albo 0, gdy jej nie ma.
typedef struct {
    uint16_t children[ALPHABET_SIZE];
} Node;

// Dekoder pamięta frazę jako fragment odtwarzanego tekstu.
typedef struct {
    size_t start;
    size_t length;
} Phrase;

// Kończy program, jeżeli przydział pamięci się nie udał.
static void *check_allocation(void *block) {
    if (block == NULL) {
        exit(EXIT_FAILURE);
    }
    return block;
}

// Zwraca liczbę kodów. Tablica codes musi mieć miejsce na jeden na znak.
size_t encode_lzw(const char *text, uint16_t codes[]) {
    if (text[0] == '\0') {
        return 0;
    }
    Node *nodes = check_allocation(calloc(MAX_CODE_COUNT, sizeof *nodes));
    size_t code_count = 0;
    uint16_t next_code = ALPHABET_SIZE;
    uint16_t current = (unsigned char)text[0];
    for (size_t i = 1; text[i] != '\0'; i++) {
        unsigned char symbol = (unsigned char)text[i];
        if (nodes[current].children[symbol] != 0) {
            current = nodes[current].children[symbol];
            continue;
        }
        codes[code_count++] = current;
        if (next_code < MAX_CODE_COUNT) {
            nodes[current].children[symbol] = next_code++;
        }
        current = symbol;
    }
    codes[code_count++] = current;
    free(nodes);
    return code_count;
}

// Bufor text musi pomieścić cały tekst razem ze znakiem '\0'.
void decode_lzw(const uint16_t codes[], size_t code_count, char *text) {
    Phrase phrases[MAX_CODE_COUNT];
    size_t next_code = ALPHABET_SIZE;
    size_t size = 0;
    for (size_t i = 0; i < code_count; i++) {
        size_t start = size;
        if (codes[i] < ALPHABET_SIZE) {
            text[size++] = (char)codes[i];
        } else {
            // Po jednym znaku: ostatni znak najnowszego wpisu powstaje
            // dopiero w pierwszym obrocie tej pętli.
            Phrase source = phrases[codes[i]];
            for (size_t j = 0; j < source.length; j++) {
                text[size++] = text[source.start + j];
            }
        }
        // Wpis obejmuje też pierwszy, jeszcze nieznany znak następnej frazy.
        if (next_code < MAX_CODE_COUNT) {
            phrases[next_code++] = (Phrase){start, size - start + 1};
        }
    }
    text[size] = '\0';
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
    size_t capacity = strlen(text) + 1;
    uint16_t *codes = check_allocation(calloc(capacity, sizeof *codes));
    char *decoded = check_allocation(malloc(capacity));

    size_t code_count = encode_lzw(text, codes);
    decode_lzw(codes, code_count, decoded);

    for (size_t i = 0; i < code_count; i++) {
        printf("%s%d", i > 0 ? " " : "", codes[i]);
    }
    printf("\n%s\n", decoded);
    free(decoded);
    free(codes);
    free(text);
    return EXIT_SUCCESS;
}
