// Wyrównywanie histogramu: rozkłada jasności pikseli na całą skalę.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: obraz PGM o wyrównanym histogramie.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define LEVEL_COUNT 256

// Zmienia niepusty obraz w miejscu.
void equalize_histogram(unsigned char pixels[], int n, int max_value) {
    int histogram[LEVEL_COUNT] = {0};
    for (int i = 0; i < n; i++) {
        histogram[pixels[i]]++;
    }
    int darkest = 0;
    while (histogram[darkest] == 0) {
        darkest++;
    }
    int brighter_count = n - histogram[darkest];
    // W jednolitym obrazie nie ma czego rozsuwać.
    if (brighter_count == 0) {
        return;
    }
    unsigned char table[LEVEL_COUNT] = {0};
    long long rank = 0;
    for (int v = darkest + 1; v <= max_value; v++) {
        rank += histogram[v];
        // Dodanie połowy dzielnika zaokrągla iloraz do najbliższej liczby.
        table[v] = (max_value * rank + brighter_count / 2) / brighter_count;
    }
    for (int i = 0; i < n; i++) {
        pixels[i] = table[pixels[i]];
    }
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

int main(void) {
    int width, height, max_value;
    if (!read_header(&width, &height, &max_value)) {
        return EXIT_FAILURE;
    }
    int n = width * height;
    unsigned char *pixels = malloc(n);
    if (pixels == NULL) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < n; i++) {
        int value;
        if (!read_number(&value)) {
            free(pixels);
            return EXIT_FAILURE;
        }
        pixels[i] = value;
    }
    equalize_histogram(pixels, n, max_value);
    printf("P2\n%d %d\n%d\n", width, height, max_value);
    for (int i = 0; i < n; i++) {
        printf("%d%c", pixels[i], (i + 1) % width == 0 ? '\n' : ' ');
    }
    free(pixels);
    return EXIT_SUCCESS;
}
