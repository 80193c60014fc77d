// Algorytm Boyera-Moore'a z regułami złego znaku, dobrego sufiksu i Galila.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
#include <limits.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define ALPHABET_SIZE (UCHAR_MAX + 1)

// Działa jak `realloc`, ale przy braku pamięci kończy program.
static void *resize_block(void *block, size_t size) {
    void *resized = realloc(block, size);
    if (resized == NULL) {
        exit(EXIT_FAILURE);
    }
    return resized;
}

// Funkcja Z wzorca czytanego od końca.
static void compute_reversed_z_function(const char *pattern, int m, int z[]) {
    z[0] = m;
    int left = 0;
    int right = 0;
    for (int i = 1; i < m; i++) {
        int k = 0;
        if (i < right) {
            k = z[i - left] < right - i ? z[i - left] : right - i;
        }
        while (i + k < m && pattern[m - 1 - k] == pattern[m - 1 - i - k]) {
            k++;
        }
        z[i] = k;
        if (i + k > right) {
            left = i;
            right = i + k;
        }
    }
}

// Element k to skok po dopasowaniu k ostatnich znaków wzorca.
static void compute_suffix_shifts(const char *pattern, int m, int shifts[]) {
    int *z = resize_block(NULL, (size_t)m * sizeof *z);
    compute_reversed_z_function(pattern, m, z);
    shifts[0] = m;
    // Skoki, po których pod dobrym sufiksem zostaje początek wzorca.
    for (int k = 1; k <= m; k++) {
        bool is_border = k < m && z[m - k] == k;
        shifts[k] = is_border ? m - k : shifts[k - 1];
    }
    // Skoki do pełnej kopii sufiksu; krótsze nadpisują dłuższe.
    for (int shift = m - 1; shift > 0; shift--) {
        shifts[z[shift]] = shift;
    }
    free(z);
}

// Zapisuje początki wystąpień w positions i zwraca ich liczbę.
int search_boyer_moore(const char *text, const char *pattern, int positions[]) {
    int n = (int)strlen(text);
    int m = (int)strlen(pattern);
    int last_index[ALPHABET_SIZE];
    for (int c = 0; c < ALPHABET_SIZE; c++) {
        last_index[c] = -1;
    }
    for (int j = 0; j < m; j++) {
        last_index[(unsigned char)pattern[j]] = j;
    }
    int *suffix_shifts = resize_block(NULL, ((size_t)m + 1) * sizeof(int));
    compute_suffix_shifts(pattern, m, suffix_shifts);
    int period = suffix_shifts[m];

    int count = 0;
    int start = 0;
    int known_length = 0;
    while (start + m <= n) {
        int j = m - 1;
        while (j >= known_length && pattern[j] == text[start + j]) {
            j--;
        }
        if (j < known_length) {
            positions[count++] = start;
            start += period;
            // Po skoku o okres początek wzorca pasuje bez sprawdzania.
            known_length = m - period;
        } else {
            int symbol_shift = j - last_index[(unsigned char)text[start + j]];
            int suffix_shift = suffix_shifts[m - 1 - j];
            start += symbol_shift > suffix_shift ? symbol_shift : suffix_shift;
            known_length = 0;
        }
    }
    free(suffix_shifts);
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
    int *positions = resize_block(NULL, (strlen(text) + 1) * sizeof *positions);

    int count = search_boyer_moore(text, pattern, positions);

    printf("%d\n", count);
    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", positions[i]);
    }
    putchar('\n');
    free(positions);
    free(pattern);
    free(text);
    return EXIT_SUCCESS;
}
