// Naiwne wyszukiwanie wzorca: sprawdza każde jego położenie w tekście.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem.
// Wyjście: liczba wystąpień, a pod nią ich indeksy.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Zwraca liczbę wystąpień. Tablica positions musi pomieścić tyle indeksów,
// ile znaków ma tekst.
size_t find_naive_matches(const char *text, const char *pattern,
                          size_t positions[]) {
    size_t n = strlen(text);
    size_t m = strlen(pattern);
    size_t match_count = 0;
    // Różnica n - m nie może być ujemna w typie bez znaku, więc dodajemy.
    for (size_t i = 0; i + m <= n; i++) {
        // Pierwsze j znaków wzorca pasuje do tekstu od indeksu i.
        size_t j = 0;
        while (j < m && text[i + j] == pattern[j]) {
            j++;
        }
        if (j == m) {
            positions[match_count++] = i;
        }
    }
    return match_count;
}

// Kończy program, gdy zabraknie pamięci.
static void *resize_buffer(void *buffer, size_t size) {
    void *resized = realloc(buffer, size);
    if (resized == NULL) {
        exit(EXIT_FAILURE);
    }
    return resized;
}

// Wczytuje wiersz dowolnej długości. Wynik trzeba zwolnić.
static char *read_line(void) {
    size_t capacity = 64;
    size_t length = 0;
    char *line = resize_buffer(NULL, capacity);
    int character;
    while ((character = getchar()) != EOF && character != '\n') {
        line[length++] = (char)character;
        if (length == capacity) {
            capacity *= 2;
            line = resize_buffer(line, capacity);
        }
    }
    if (length > 0 && line[length - 1] == '\r') {
        length--;
    }
    line[length] = '\0';
    return line;
}

int main(void) {
    char *text = read_line();
    char *pattern = read_line();
    size_t capacity = strlen(text) + 1;
    size_t *positions = resize_buffer(NULL, capacity * sizeof *positions);

    size_t match_count = find_naive_matches(text, pattern, positions);

    printf("%zu\n", match_count);
    for (size_t i = 0; i < match_count; i++) {
        printf("%s%zu", i > 0 ? " " : "", positions[i]);
    }
    putchar('\n');
    free(positions);
    free(pattern);
    free(text);
    return EXIT_SUCCESS;
}
