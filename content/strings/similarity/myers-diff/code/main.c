// Algorytm Myersa: najkrótsza lista różnic między dwiema wersjami pliku.
// Wejście: n i m, a potem n wierszy starej wersji i m wierszy nowej.
// Wyjście: liczba zmian i wiersze: - usunięty, + wstawiony, = wspólny.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Bufor mieści też znaki CR i LF oraz kończące zero.
enum { MAX_LENGTH = 1000, BUFFER_SIZE = MAX_LENGTH + 3 };

typedef struct {
    char sign;
    const char *text;
} DiffLine;

typedef struct {
    DiffLine *lines;
    int line_count;
    int edit_count;
} Diff;

// Zwraca wyzerowaną tablicę. Kończy program, gdy zabraknie pamięci.
static void *allocate_array(size_t count, size_t element_size) {
    void *array = calloc(count, element_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Czy ostatnią z d zmian najdalszej ścieżki z r usunięciami jest wstawienie?
static bool is_insertion(int *const fronts[], int d, int r) {
    return r == 0 || (r < d && fronts[d - 1][r - 1] < fronts[d - 1][r]);
}

// Zwraca x tuż po ostatniej zmianie, przed zjazdem po skosach.
static int get_entry_x(int *const fronts[], int d, int r) {
    if (d == 0) {
        return 0;
    }
    const int *previous = fronts[d - 1];
    return is_insertion(fronts, d, r) ? previous[r] : previous[r - 1] + 1;
}

// Przydziela i wypełnia fronty od 0 do D. Zwraca D, czyli liczbę zmian.
static int find_fronts(char *const a[], int n, char *const b[], int m,
                       int *fronts[]) {
    for (int d = 0;; d++) {
        fronts[d] = allocate_array(d + 1, sizeof **fronts);
        for (int r = 0; r <= d; r++) {
            int x = get_entry_x(fronts, d, r);
            int y = x - (2 * r - d);
            while (x < n && y < m && strcmp(a[x], b[y]) == 0) {
                x++;
                y++;
            }
            if (x >= n && y >= m) {
                return d;
            }
            fronts[d][r] = x;
        }
    }
}

// Tablicę lines w wyniku trzeba zwolnić. Teksty należą nadal do a i b.
Diff compute_myers_diff(char *const a[], int n, char *const b[], int m) {
    // fronts[d][r] to największe x po d zmianach, w tym r usunięciach.
    int **fronts = allocate_array(n + m + 1, sizeof *fronts);
    int edit_count = find_fronts(a, n, b, m, fronts);
    // Wspólny wiersz występuje w obu plikach, a w wyniku tylko raz.
    int line_count = (n + m + edit_count) / 2;
    DiffLine *lines = allocate_array(line_count, sizeof *lines);
    int index = line_count;
    int x = n;
    int y = m;
    for (int d = edit_count; d >= 0; d--) {
        int r = (x - y + d) / 2;
        int entry_x = get_entry_x(fronts, d, r);
        while (x > entry_x) {
            lines[--index] = (DiffLine){'=', a[--x]};
            y--;
        }
        if (d > 0 && is_insertion(fronts, d, r)) {
            lines[--index] = (DiffLine){'+', b[--y]};
        } else if (d > 0) {
            lines[--index] = (DiffLine){'-', a[--x]};
        }
        free(fronts[d]);
    }
    free(fronts);
    return (Diff){lines, line_count, edit_count};
}

static char *read_line(void) {
    char buffer[BUFFER_SIZE];
    if (fgets(buffer, sizeof buffer, stdin) == NULL) {
        buffer[0] = '\0';
    }
    size_t length = strcspn(buffer, "\r\n");
    char *line = allocate_array(length + 1, 1);
    memcpy(line, buffer, length);
    return line;
}

int main(void) {
    char header[BUFFER_SIZE];
    int n, m;
    if (fgets(header, sizeof header, stdin) == NULL ||
        sscanf(header, "%d %d", &n, &m) != 2 || n < 0 || m < 0) {
        return EXIT_FAILURE;
    }
    char **lines = allocate_array(n + m, sizeof *lines);
    for (int i = 0; i < n + m; i++) {
        lines[i] = read_line();
    }

    Diff diff = compute_myers_diff(lines, n, lines + n, m);

    printf("%d\n", diff.edit_count);
    for (int i = 0; i < diff.line_count; i++) {
        printf("%c %s\n", diff.lines[i].sign, diff.lines[i].text);
    }
    free(diff.lines);
    for (int i = 0; i < n + m; i++) {
        free(lines[i]);
    }
    free(lines);
    return EXIT_SUCCESS;
}
