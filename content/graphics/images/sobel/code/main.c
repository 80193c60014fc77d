// Operator Sobela: wyznacza siłę krawędzi w każdym pikselu obrazu.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: obraz PGM z długościami gradientu podzielonymi przez 4.
#include <math.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int width;
    int height;
    int max_value;
    int *pixels; // Wiersz po wierszu.
} Image;

static int clamp_value(int value, int limit) {
    if (value < 0) {
        return 0;
    }
    return value > limit ? limit : value;
}

// Powielamy skrajne piksele, żeby brzeg obrazu nie udawał krawędzi.
static int get_pixel(const Image *image, int y, int x) {
    int row = clamp_value(y, image->height - 1);
    int column = clamp_value(x, image->width - 1);
    return image->pixels[row * image->width + column];
}

static double compute_magnitude(const Image *image, int y, int x) {
    int gx = 0;
    int gy = 0;
    for (int i = -1; i <= 1; i++) {
        int weight = i == 0 ? 2 : 1;
        gx += weight * get_pixel(image, y + i, x + 1);
        gx -= weight * get_pixel(image, y + i, x - 1);
        gy += weight * get_pixel(image, y + 1, x + i);
        gy -= weight * get_pixel(image, y - 1, x + i);
    }
    return sqrt(gx * gx + gy * gy);
}

void apply_sobel(const Image *image, int edges[]) {
    for (int y = 0; y < image->height; y++) {
        for (int x = 0; x < image->width; x++) {
            // Dzielimy przez sumę wag 1 + 2 + 1, by wrócić do skali jasności.
            int strength = (int)round(compute_magnitude(image, y, x) / 4);
            edges[y * image->width + x] =
                clamp_value(strength, image->max_value);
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
    int *edges = calloc(n, sizeof *edges);
    bool is_loaded = pixels != NULL && edges != NULL && read_pixels(pixels, n);
    if (is_loaded) {
        Image image = {width, height, max_value, pixels};
        apply_sobel(&image, edges);
        printf("P2\n%d %d\n%d\n", width, height, max_value);
        for (int i = 0; i < n; i++) {
            printf("%d%c", edges[i], (i + 1) % width == 0 ? '\n' : ' ');
        }
    }
    free(pixels);
    free(edges);
    return is_loaded ? EXIT_SUCCESS : EXIT_FAILURE;
}
