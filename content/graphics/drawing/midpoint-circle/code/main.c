// Rysowanie okręgu: algorytm punktu środkowego na obrazie ze znaków.
// Wejście: szerokość, wysokość i q, a potem q okręgów (środek x y, promień).
// Wyjście: obraz, w którym # oznacza piksel okręgu, a kropka tło.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

typedef struct {
    int width;
    int height;
    char *pixels; // Wiersze leżą w pamięci jeden za drugim.
} Image;

static void set_pixel(Image *image, int x, int y) {
    if (x >= 0 && x < image->width && y >= 0 && y < image->height) {
        image->pixels[y * image->width + x] = '#';
    }
}

static void set_mirrored_pixels(Image *image, int x, int y, int dx, int dy) {
    set_pixel(image, x + dx, y + dy);
    set_pixel(image, x - dx, y + dy);
    set_pixel(image, x + dx, y - dy);
    set_pixel(image, x - dx, y - dy);
}

void draw_midpoint_circle(Image *image, int center_x, int center_y,
                          int radius) {
    int y = radius;
    // Ujemna wartość oznacza, że punkt (x + 1, y - 1/2) leży w kole.
    int decision = 1 - radius;
    for (int x = 0; x <= y; x++) {
        set_mirrored_pixels(image, center_x, center_y, x, y);
        set_mirrored_pixels(image, center_x, center_y, y, x);
        // Przyrosty liczymy ze współrzędnych sprzed kroku.
        if (decision < 0) {
            decision += 2 * x + 3;
        } else {
            decision += 2 * (x - y) + 5;
            y--;
        }
    }
}

int main(void) {
    int width, height, circle_count;
    if (scanf("%d %d %d", &width, &height, &circle_count) != 3) {
        return EXIT_FAILURE;
    }
    size_t pixel_count = (size_t)width * height;
    Image image = {width, height, malloc(pixel_count)};
    if (image.pixels == NULL) {
        return EXIT_FAILURE;
    }
    memset(image.pixels, '.', pixel_count);
    for (int i = 0; i < circle_count; i++) {
        int center_x, center_y, radius;
        if (scanf("%d %d %d", &center_x, &center_y, &radius) != 3) {
            free(image.pixels);
            return EXIT_FAILURE;
        }
        draw_midpoint_circle(&image, center_x, center_y, radius);
    }
    for (int y = 0; y < height; y++) {
        printf("%.*s\n", width, &image.pixels[y * width]);
    }
    free(image.pixels);
    return EXIT_SUCCESS;
}
