// Algorytm Knutha-Morrisa-Pratta: wszystkie wystąpienia wzorca w tekście.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Działa jak `realloc`, ale przy braku pamięci kończy program.
static void *resize_block(void *block, size_t size) {
    void *resized = realloc(block, size);
    if (resized == NULL) {
        exit(EXIT_FAILURE);
    }
    return resized;
}

// Zwraca długość dopasowania po przeczytaniu kolejnego znaku.
static size_t advance_match(const char *pattern, const size_t prefix[],
                            size_t matched, char symbol) {
    // Próbujemy przedłużyć coraz krótsze prefikso-sufiksy.
    while (matched > 0 && pattern[matched] != symbol) {
        matched = prefix[matched - 1];
    }
    return pattern[matched] == symbol ? matched + 1 : 0;
}

void compute_prefix_function(const char *pattern, size_t prefix[]) {
    prefix[0] = 0;
    for (size_t i = 1; pattern[i] != '\0'; i++) {
        prefix[i] = advance_match(pattern, prefix, prefix[i - 1], pattern[i]);
    }
}

// Zapisuje początki wystąpień w positions i zwraca ich liczbę.
size_t search_kmp(const char *text, const char *pattern, size_t positions[]) {
    size_t m = strlen(pattern);
    size_t *prefix = resize_block(NULL, m * sizeof *prefix);
    compute_prefix_function(pattern, prefix);
    size_t count = 0;
    size_t matched = 0;
    for (size_t i = 0; text[i] != '\0'; i++) {
        matched = advance_match(pattern, prefix, matched, text[i]);
        if (matched == m) {
            positions[count++] = i + 1 - m;
            // Koniec tego wystąpienia może być początkiem następnego.
            matched = prefix[m - 1];
        }
    }
    free(prefix);
    return count;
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
    char *text = read_line();
    char *pattern = read_line();
    size_t capacity = strlen(text) + 1;
    size_t *positions = resize_block(NULL, capacity * sizeof *positions);

    size_t count = search_kmp(text, pattern, positions);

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
