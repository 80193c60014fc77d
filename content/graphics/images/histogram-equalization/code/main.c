// Wyrównywanie histogramu: rozkłada jasności pikseli na całą skalę.
// Wejście: obraz w tekstowym formacie PGM (P2), bez komentarzy.
// Wyjście: obraz PGM o wyrównanym histogramie.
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

int main(void) {
    int width, height, max_value;
    if (scanf("P2 %d %d %d", &width, &height, &max_value) != 3) {
        return EXIT_FAILURE;
    }
    int n = width * height;
    unsigned char *pixels = malloc(n);
    if (pixels == NULL) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < n; i++) {
        if (scanf("%hhu", &pixels[i]) != 1) {
            free(pixels);
            return EXIT_FAILURE;
        }
    }
    equalize_histogram(pixels, n, max_value);
    printf("P2\n%d %d\n%d\n", width, height, max_value);
    for (int i = 0; i < n; i++) {
        printf("%d%c", pixels[i], (i + 1) % width == 0 ? '\n' : ' ');
    }
    free(pixels);
    return EXIT_SUCCESS;
}
