// Algorytm LZ78: dzieli tekst na frazy i odtwarza go z ich opisów.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: pary (numer frazy,znak), a pod nimi zdekodowany tekst.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Numer wcześniejszej frazy (0 to fraza pusta) i dopisany do niej znak.
typedef struct {
    size_t prefix;
    char symbol;
} Token;

// Węzeł drzewa fraz. Dzieci tworzą listę, którą kończy numer 0.
typedef struct {
    size_t first_child;
    size_t next_sibling;
    char symbol;
} Node;

// Dekoder pamięta frazę jako fragment już odtworzonego tekstu.
typedef struct {
    size_t start;
    size_t length;
} Phrase;

// Działa jak `realloc`, ale przy braku pamięci kończy program.
static void *resize_block(void *block, size_t size) {
    void *resized = realloc(block, size);
    if (resized == NULL) {
        exit(EXIT_FAILURE);
    }
    return resized;
}

static size_t find_child(const Node nodes[], size_t parent, char symbol) {
    size_t child = nodes[parent].first_child;
    while (child != 0 && nodes[child].symbol != symbol) {
        child = nodes[child].next_sibling;
    }
    return child;
}

// Zwraca liczbę par. Tablica tokens musi mieć miejsce na jedną na znak.
size_t encode_lz78(const char *text, Token tokens[]) {
    size_t n = strlen(text);
    Node *nodes = resize_block(NULL, (n + 1) * sizeof *nodes);
    nodes[0] = (Node){0, 0, '\0'};
    size_t token_count = 0;
    size_t prefix = 0;
    for (size_t i = 0; i < n; i++) {
        size_t child = find_child(nodes, prefix, text[i]);
        // Ostatni znak zamyka parę nawet wtedy, gdy fraza jest znana.
        if (child != 0 && i < n - 1) {
            prefix = child;
        } else {
            tokens[token_count++] = (Token){prefix, text[i]};
            nodes[token_count] = (Node){0, nodes[prefix].first_child, text[i]};
            nodes[prefix].first_child = token_count;
            prefix = 0;
        }
    }
    free(nodes);
    return token_count;
}

// Bufor text musi pomieścić cały tekst razem ze znakiem '\0'.
void decode_lz78(const Token tokens[], size_t token_count, char *text) {
    Phrase *phrases = resize_block(NULL, (token_count + 1) * sizeof *phrases);
    phrases[0] = (Phrase){0, 0};
    size_t size = 0;
    for (size_t j = 0; j < token_count; j++) {
        Phrase source = phrases[tokens[j].prefix];
        phrases[j + 1] = (Phrase){size, source.length + 1};
        memcpy(text + size, text + source.start, source.length);
        size += source.length;
        text[size++] = tokens[j].symbol;
    }
    text[size] = '\0';
    free(phrases);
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
    Token *tokens = resize_block(NULL, capacity * sizeof *tokens);
    char *decoded = resize_block(NULL, capacity);

    size_t token_count = encode_lz78(text, tokens);
    decode_lz78(tokens, token_count, decoded);

    for (size_t j = 0; j < token_count; j++) {
        const char *separator = j > 0 ? " " : "";
        printf("%s(%zu,%c)", separator, tokens[j].prefix, tokens[j].symbol);
    }
    printf("\n%s\n", decoded);
    free(decoded);
    free(tokens);
    free(text);
    return EXIT_SUCCESS;
}
