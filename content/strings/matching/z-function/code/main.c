// Funkcja Z: długość wspólnego prefiksu napisu i każdego jego sufiksu.
// Wejście: wiersz małych liter, być może pusty.
// Wyjście: tablica Z w jednym wierszu; Z[0] to długość napisu.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Tablica z musi mieć miejsce na n liczb.
void compute_z_function(const char *text, size_t n, size_t z[]) {
    if (n == 0) {
        return;
    }
    z[0] = n;
    // Okno [left, right) to kopia prefiksu, która sięga najdalej w prawo.
    size_t left = 0;
    size_t right = 0;
    for (size_t i = 1; i < n; i++) {
        size_t length = 0;
        if (i < right) {
            // Wcześniejszemu wynikowi wolno ufać tylko do brzegu okna.
            length = z[i - left] < right - i ? z[i - left] : right - i;
        }
        while (i + length < n && text[length] == text[i + length]) {
            length++;
        }
        z[i] = length;
        if (i + length > right) {
            left = i;
            right = i + length;
        }
    }
}

// Czyta wiersz dowolnej długości. Przy braku pamięci zwraca NULL.
static char *read_line(void) {
    char *line = NULL;
    size_t capacity = 0;
    for (size_t length = 0;; length++) {
        if (length == capacity) {
            capacity = 2 * capacity + 64;
            char *resized = realloc(line, capacity);
            if (resized == NULL) {
                free(line);
                return NULL;
            }
            line = resized;
        }
        int symbol = getchar();
        if (symbol == EOF || symbol == '\r' || symbol == '\n') {
            line[length] = '\0';
            return line;
        }
        line[length] = (char)symbol;
    }
}

int main(void) {
    char *text = read_line();
    if (text == NULL) {
        return EXIT_FAILURE;
    }
    size_t n = strlen(text);
    size_t *z = malloc((n + 1) * sizeof *z);
    if (z == NULL) {
        free(text);
        return EXIT_FAILURE;
    }

    compute_z_function(text, n, z);

    for (size_t i = 0; i < n; i++) {
        printf("%s%zu", i > 0 ? " " : "", z[i]);
    }
    putchar('\n');
    free(z);
    free(text);
    return EXIT_SUCCESS;
}
