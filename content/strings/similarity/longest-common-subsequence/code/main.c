// Najdłuższy wspólny podciąg dwóch napisów (przerwy są dozwolone).
// Wejście: dwa wiersze, a i b.
// Wyjście: długość podciągu, a pod nią sam podciąg.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Kończy program, jeśli przydział pamięci się nie udał.
static void *check_allocation(void *block) {
    if (block == NULL) {
        exit(EXIT_FAILURE);
    }
    return block;
}

// Zwraca nowy napis, który trzeba zwolnić.
char *find_lcs(const char *a, const char *b) {
    size_t n = strlen(a);
    size_t m = strlen(b);
    // lengths[i][j] to wynik dla prefiksów o długościach i oraz j.
    int **lengths = check_allocation(malloc((n + 1) * sizeof *lengths));
    for (size_t i = 0; i <= n; i++) {
        lengths[i] = check_allocation(calloc(m + 1, sizeof **lengths));
    }
    for (size_t i = 1; i <= n; i++) {
        for (size_t j = 1; j <= m; j++) {
            if (a[i - 1] == b[j - 1]) {
                lengths[i][j] = lengths[i - 1][j - 1] + 1;
            } else if (lengths[i - 1][j] >= lengths[i][j - 1]) {
                lengths[i][j] = lengths[i - 1][j];
            } else {
                lengths[i][j] = lengths[i][j - 1];
            }
        }
    }

    char *subsequence = check_allocation(calloc(lengths[n][m] + 1, 1));
    for (size_t i = n, j = m; i > 0 && j > 0;) {
        if (a[i - 1] == b[j - 1]) {
            // Wartość pola mówi, który z kolei jest to znak podciągu.
            subsequence[lengths[i][j] - 1] = a[i - 1];
            i--;
            j--;
        } else if (lengths[i - 1][j] >= lengths[i][j - 1]) {
            i--;
        } else {
            j--;
        }
    }

    for (size_t i = 0; i <= n; i++) {
        free(lengths[i]);
    }
    free(lengths);
    return subsequence;
}

// Wczytuje wiersz dowolnej długości. Wynik trzeba zwolnić.
static char *read_line(void) {
    size_t length = 0;
    size_t capacity = 64;
    char *line = check_allocation(malloc(capacity));
    for (int c = getchar(); c != EOF && c != '\n'; c = getchar()) {
        line[length++] = (char)c;
        if (length == capacity) {
            capacity *= 2;
            line = check_allocation(realloc(line, capacity));
        }
    }
    line[length] = '\0';
    line[strcspn(line, "\r")] = '\0';
    return line;
}

int main(void) {
    char *a = read_line();
    char *b = read_line();
    char *subsequence = find_lcs(a, b);
    printf("%zu\n%s\n", strlen(subsequence), subsequence);
    free(subsequence);
    free(b);
    free(a);
    return EXIT_SUCCESS;
}
