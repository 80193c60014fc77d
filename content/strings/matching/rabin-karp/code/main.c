// Algorytm Karpa-Rabina: wyszukiwanie wzorca za pomocą hasza kroczącego.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

static const uint64_t BASE = 257;
static const uint64_t MODULUS = 1000000007;

static uint64_t append_symbol(uint64_t hash, char symbol) {
    return (hash * BASE + (unsigned char)symbol) % MODULUS;
}

static uint64_t remove_symbol(uint64_t hash, char symbol, uint64_t weight) {
    uint64_t contribution = (unsigned char)symbol * weight % MODULUS;
    // Dodany moduł nie pozwala różnicy spaść poniżej zera.
    return (hash + MODULUS - contribution) % MODULUS;
}

static uint64_t compute_hash(const char *text, size_t length) {
    uint64_t hash = 0;
    for (size_t i = 0; i < length; i++) {
        hash = append_symbol(hash, text[i]);
    }
    return hash;
}

// Zapisuje początki wystąpień w positions i zwraca ich liczbę.
size_t search_rabin_karp(const char *text, const char *pattern,
                         size_t positions[]) {
    size_t n = strlen(text);
    size_t m = strlen(pattern);
    if (m > n) {
        return 0;
    }
    // Waga pierwszego znaku okna.
    uint64_t weight = 1;
    for (size_t j = 1; j < m; j++) {
        weight = weight * BASE % MODULUS;
    }
    uint64_t pattern_hash = compute_hash(pattern, m);
    uint64_t window_hash = compute_hash(text, m);
    size_t count = 0;
    for (size_t start = 0; start + m <= n; start++) {
        // Równe hasze mogą być kolizją, więc sprawdzamy też znaki.
        if (window_hash == pattern_hash &&
            memcmp(text + start, pattern, m) == 0) {
            positions[count++] = start;
        }
        if (start + m < n) {
            window_hash = remove_symbol(window_hash, text[start], weight);
            window_hash = append_symbol(window_hash, text[start + m]);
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

    size_t count = search_rabin_karp(text, pattern, positions);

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
