// Filtr splotowy: zastępuje każdy piksel ważoną sumą jego otoczenia.
// Wejście: obraz PGM (P2), nieparzyste k i maska k na k.
// Wyjście: przefiltrowany obraz PGM.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int width;
    int height;
    int *values; // Wiersz po wierszu.
} Matrix;

static int clamp_value(int value, int limit) {
    if (value < 0) {
        return 0;
    }
    return value > limit ? limit : value;
}

// Poza obrazem powielamy najbliższy piksel z brzegu.
static int get_pixel(Matrix image, int y, int x) {
    int row = clamp_value(y, image.height - 1);
    int column = clamp_value(x, image.width - 1);
    return image.values[row * image.width + column];
}

static int compute_weighted_sum(Matrix image, Matrix kernel, int y, int x) {
    int radius = kernel.width / 2;
    int sum = 0;
    for (int i = 0; i < kernel.height; i++) {
        for (int j = 0; j < kernel.width; j++) {
            // Odejmowanie indeksów obraca maskę o 180 stopni.
            int pixel = get_pixel(image, y + radius - i, x + radius - j);
            sum += kernel.values[i * kernel.width + j] * pixel;
        }
    }
    return sum;
}

// Tablica result musi być osobna i mieć tyle elementów, ile obraz pikseli.
void convolve_image(Matrix image, Matrix kernel, int max_value, int result[]) {
    int weight_sum = 0;
    for (int i = 0; i < kernel.width * kernel.height; i++) {
        weight_sum += kernel.values[i];
    }
    int divisor = weight_sum > 0 ? weight_sum : 1;
    for (int y = 0; y < image.height; y++) {
        for (int x = 0; x < image.width; x++) {
            int sum = compute_weighted_sum(image, kernel, y, x);
            int rounded = (sum + divisor / 2) / divisor;
            result[y * image.width + x] = clamp_value(rounded, max_value);
        }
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

static bool read_matrix(Matrix *matrix, int width, int height) {
    *matrix = (Matrix){width, height, calloc(width * height, sizeof(int))};
    if (matrix->values == NULL) {
        return false;
    }
    for (int i = 0; i < width * height; i++) {
        if (!read_number(&matrix->values[i])) {
            return false;
        }
    }
    return true;
}

int main(void) {
    int width, height, max_value, k;
    if (!read_header(&width, &height, &max_value)) {
        return EXIT_FAILURE;
    }
    Matrix image = {0};
    Matrix kernel = {0};
    int *result = calloc(width * height, sizeof *result);
    bool is_loaded = result != NULL && read_matrix(&image, width, height) &&
                     read_number(&k) && read_matrix(&kernel, k, k);
    if (is_loaded) {
        convolve_image(image, kernel, max_value, result);
        printf("P2\n%d %d\n%d\n", width, height, max_value);
        for (int i = 0; i < width * height; i++) {
            printf("%d%c", result[i], (i + 1) % width == 0 ? '\n' : ' ');
        }
    }
    free(image.values);
    free(kernel.values);
    free(result);
    return is_loaded ? EXIT_SUCCESS : EXIT_FAILURE;
}
