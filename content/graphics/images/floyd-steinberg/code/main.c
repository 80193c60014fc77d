// Algorytm Floyda-Steinberga: oddaje szarości czarnymi i białymi pikselami.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: czarno-biały obraz PGM po rozproszeniu błędu.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

// Zmienia obraz w miejscu. Zwraca false, gdy zabraknie pamięci.
bool apply_floyd_steinberg(int pixels[], int width, int height, int max_value) {
    // Kolumna x ma indeks x + 1, a skrajne pola leżą poza obrazem.
    double *errors = calloc(width + 2, sizeof *errors);
    double *next_errors = calloc(width + 2, sizeof *next_errors);
    if (errors == NULL || next_errors == NULL) {
        free(errors);
        free(next_errors);
        return false;
    }
    for (int y = 0; y < height; y++) {
        int *row = &pixels[y * width];
        for (int x = 0; x < width; x++) {
            double value = row[x] + errors[x + 1];
            row[x] = value < max_value / 2.0 ? 0 : max_value;
            // Błąd dostaje prawy sąsiad i trzej dolni, licząc od lewej.
            double error = value - row[x];
            errors[x + 2] += error * 7 / 16;
            next_errors[x] += error * 3 / 16;
            next_errors[x + 1] += error * 5 / 16;
            next_errors[x + 2] += error / 16;
        }
        for (int i = 0; i < width + 2; i++) {
            errors[i] = next_errors[i];
            next_errors[i] = 0;
        }
    }
    free(errors);
    free(next_errors);
    return true;
}

// Komentarz w pliku PGM trwa od znaku # do końca wiersza.
static bool read_number(int *number) {
    while (scanf("%d", number) != 1) {
        int character = getchar();
        if (character != '#') {
            return false;
        }
        while (character != '\n' && character != EOF) {
            character = getchar();
        }
    }
    return true;
}

static bool read_header(int *width, int *height, int *max_value) {
    if (getchar() != 'P' || getchar() != '2') {
        return false;
    }
    return read_number(width) && read_number(height) && read_number(max_value);
}

static bool read_pixels(int pixels[], int n) {
    for (int i = 0; i < n; i++) {
        if (!read_number(&pixels[i])) {
            return false;
        }
    }
    return true;
}

int main(void) {
    int width, height, max_value;
    if (!read_header(&width, &height, &max_value)) {
        return EXIT_FAILURE;
    }
    int n = width * height;
    int *pixels = calloc(n, sizeof *pixels);
    if (pixels == NULL || !read_pixels(pixels, n) ||
        !apply_floyd_steinberg(pixels, width, height, max_value)) {
        free(pixels);
        return EXIT_FAILURE;
    }
    printf("P2\n%d %d\n%d\n", width, height, max_value);
    for (int i = 0; i < n; i++) {
        printf("%d%c", pixels[i], (i + 1) % width == 0 ? '\n' : ' ');
    }
    free(pixels);
    return EXIT_SUCCESS;
}
