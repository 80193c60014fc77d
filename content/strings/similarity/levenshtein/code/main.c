// Odległość Levenshteina: najmniej operacji zmieniających napis a w napis b.
// Wejście: dwa wiersze, a i b.
// Wyjście: odległość, a pod nią decyzje: = zostaw, Z zamień, U usuń, W wstaw.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum { KEEP = '=', REPLACE = 'Z', DELETE = 'U', INSERT = 'W' };

// Przydziela lub powiększa blok. Kończy program, gdy zabraknie pamięci.
static void *resize_block(void *block, size_t size) {
    void *resized = realloc(block, size);
    if (resized == NULL) {
        exit(EXIT_FAILURE);
    }
    return resized;
}

static void trace_script(const char moves[], size_t n, size_t m,
                         char script[]) {
    size_t i = n;
    size_t j = m;
    // Decyzje wpisujemy od końca bufora, a potem przesuwamy na jego początek.
    char *start = script + n + m;
    *start = '\0';
    while (i > 0 || j > 0) {
        char move = moves[i * (m + 1) + j];
        *--start = move;
        if (move != INSERT) {
            i--;
        }
        if (move != DELETE) {
            j--;
        }
    }
    memmove(script, start, strlen(start) + 1);
}

// Zwraca odległość, a decyzje zapisuje w script (n + m + 1 bajtów).
size_t compute_levenshtein(const char *a, const char *b, char script[]) {
    size_t n = strlen(a);
    size_t m = strlen(b);
    size_t *previous = resize_block(NULL, (m + 1) * sizeof *previous);
    size_t *current = resize_block(NULL, (m + 1) * sizeof *current);
    // Pole i * (m + 1) + j: ostatnia decyzja dla prefiksów długości i oraz j.
    char *moves = resize_block(NULL, (n + 1) * (m + 1));
    for (size_t j = 0; j <= m; j++) {
        previous[j] = j;
        moves[j] = INSERT;
    }
    for (size_t i = 1; i <= n; i++) {
        char *row_moves = moves + i * (m + 1);
        current[0] = i;
        row_moves[0] = DELETE;
        for (size_t j = 1; j <= m; j++) {
            char move = a[i - 1] == b[j - 1] ? KEEP : REPLACE;
            size_t cost = previous[j - 1] + (move == KEEP ? 0 : 1);
            if (previous[j] + 1 < cost) {
                cost = previous[j] + 1;
                move = DELETE;
            }
            if (current[j - 1] + 1 < cost) {
                cost = current[j - 1] + 1;
                move = INSERT;
            }
            current[j] = cost;
            row_moves[j] = move;
        }
        memcpy(previous, current, (m + 1) * sizeof *previous);
    }

    size_t distance = previous[m];
    trace_script(moves, n, m, script);
    free(moves);
    free(current);
    free(previous);
    return distance;
}

// Wczytuje wiersz dowolnej długości. Wynik trzeba zwolnić.
static char *read_line(void) {
    size_t length = 0;
    size_t capacity = 64;
    char *line = resize_block(NULL, capacity);
    for (int c = getchar(); c != EOF && c != '\n'; c = getchar()) {
        line[length++] = (char)c;
        if (length == capacity) {
            capacity *= 2;
            line = resize_block(line, capacity);
        }
    }
    line[length] = '\0';
    line[strcspn(line, "\r")] = '\0';
    return line;
}

int main(void) {
    char *a = read_line();
    char *b = read_line();
    char *script = resize_block(NULL, strlen(a) + strlen(b) + 1);

    size_t distance = compute_levenshtein(a, b, script);

    printf("%zu\n%s\n", distance, script);
    free(script);
    free(b);
    free(a);
    return EXIT_SUCCESS;
}
