// Metoda Otsu: dobiera próg i zamienia obraz na czarno-biały.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: czarno-biały obraz PGM z progiem t w komentarzu.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define LEVEL_COUNT 256
#define TIE_TOLERANCE 1e-14

int find_otsu_threshold(const unsigned char pixels[], int n) {
    long long histogram[LEVEL_COUNT] = {0};
    long long total_sum = 0;
    for (int i = 0; i < n; i++) {
        histogram[pixels[i]]++;
        total_sum += pixels[i];
    }
    long long dark_count = 0;
    long long dark_sum = 0;
    int threshold = 0;
    double best_score = 0;
    for (int t = 0; t < LEVEL_COUNT; t++) {
        // Klasa ciemna obejmuje jasności od 0 do t włącznie.
        dark_count += histogram[t];
        dark_sum += t * histogram[t];
        long long light_count = n - dark_count;
        long long light_sum = total_sum - dark_sum;
        if (dark_count == 0 || light_count == 0) {
            continue;
        }
        // Kwadrat tej różnicy może nie zmieścić się w 64 bitach.
        double difference = dark_count * light_sum - light_count * dark_sum;
        double score = difference * difference / (dark_count * light_count);
        // Margines sprawia, że o remisie nie rozstrzyga zaokrąglenie.
        if (score > best_score * (1 + TIE_TOLERANCE)) {
            best_score = score;
            threshold = t;
        }
    }
    return threshold;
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
    unsigned char *pixels = calloc(n, sizeof *pixels);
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
    int threshold = find_otsu_threshold(pixels, n);
    printf("P2\n# t = %d\n%d %d\n%d\n", threshold, width, height, max_value);
    for (int i = 0; i < n; i++) {
        printf("%d", pixels[i] <= threshold ? 0 : max_value);
        putchar((i + 1) % width == 0 ? '\n' : ' ');
    }
    free(pixels);
    return EXIT_SUCCESS;
}
