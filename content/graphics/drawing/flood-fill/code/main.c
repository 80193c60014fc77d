// Wypełnianie obszaru: przemalowuje jednobarwny obszar wskazanego piksela.
// Wejście: szerokość i wysokość, wiersze obrazu, piksel x y, nowy kolor (znak).
// Wyjście: liczba zmienionych pikseli i obraz po wypełnieniu.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

enum { NEIGHBOR_COUNT = 4 };

typedef struct {
    int x;
    int y;
} Point;

typedef struct {
    int width;
    int height;
    char *pixels; // Piksel (x, y) ma indeks y * width + x.
} Image;

static const Point OFFSETS[NEIGHBOR_COUNT] = {{0, -1}, {1, 0}, {0, 1}, {-1, 0}};

static bool is_inside(const Image *image, Point p) {
    return p.x >= 0 && p.x < image->width && p.y >= 0 && p.y < image->height;
}

static char get_color(const Image *image, Point p) {
    return image->pixels[p.y * image->width + p.x];
}

static void set_color(Image *image, Point p, char color) {
    image->pixels[p.y * image->width + p.x] = color;
}

// Zwraca liczbę zmienionych pikseli albo -1 przy braku pamięci.
int flood_fill(Image *image, Point start, char new_color) {
    char old_color = get_color(image, start);
    // Bez zmiany koloru nie dałoby się rozpoznać odwiedzonych pikseli.
    if (old_color == new_color) {
        return 0;
    }
    // Rezerwujemy miejsce na największy możliwy obszar, czyli cały obraz.
    Point *queue = malloc(sizeof *queue * image->width * image->height);
    if (queue == NULL) {
        return -1;
    }
    int tail = 0;
    set_color(image, start, new_color);
    queue[tail++] = start;
    for (int head = 0; head < tail; head++) {
        Point pixel = queue[head];
        for (int i = 0; i < NEIGHBOR_COUNT; i++) {
            Point next = {pixel.x + OFFSETS[i].x, pixel.y + OFFSETS[i].y};
            if (is_inside(image, next) && get_color(image, next) == old_color) {
                // Malujemy od razu, aby piksel trafił do kolejki tylko raz.
                set_color(image, next, new_color);
                queue[tail++] = next;
            }
        }
    }
    free(queue);
    return tail;
}

static bool read_pixels(Image *image) {
    for (int i = 0; i < image->width * image->height; i++) {
        if (scanf(" %c", &image->pixels[i]) != 1) {
            return false;
        }
    }
    return true;
}

int main(void) {
    int width, height;
    if (scanf("%d %d", &width, &height) != 2) {
        return EXIT_FAILURE;
    }
    Image image = {width, height, malloc((size_t)width * height)};
    Point start;
    char new_color;
    if (image.pixels == NULL || !read_pixels(&image) ||
        scanf("%d %d %c", &start.x, &start.y, &new_color) != 3) {
        free(image.pixels);
        return EXIT_FAILURE;
    }
    int filled_count = flood_fill(&image, start, new_color);
    if (filled_count < 0) {
        free(image.pixels);
        return EXIT_FAILURE;
    }
    printf("%d\n", filled_count);
    for (int y = 0; y < height; y++) {
        printf("%.*s\n", width, &image.pixels[y * width]);
    }
    free(image.pixels);
    return EXIT_SUCCESS;
}
