// Transformata kosinusowa: koduje i dekoduje bloki obrazu tak jak JPEG.
// Wejście: jakość od 1 do 100, a potem obraz PGM (P2) o jasnościach do 255.
// Wyjście: wiersz współczynników na każdy blok i odtworzony obraz PGM.
#include <math.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

enum { SIZE = 8, CELL_COUNT = SIZE * SIZE, LEVEL_SHIFT = 128 };

static const double PI = 3.14159265358979323846;
// clang-format off
static const int BASE_STEPS[SIZE][SIZE] = {
    {16, 11, 10, 16, 24, 40, 51, 61},
    {12, 12, 14, 19, 26, 58, 60, 55},
    {14, 13, 16, 24, 40, 57, 69, 56},
    {14, 17, 22, 29, 51, 87, 80, 62},
    {18, 22, 37, 56, 68, 109, 103, 77},
    {24, 35, 55, 64, 81, 104, 113, 92},
    {49, 64, 78, 87, 103, 121, 120, 101},
    {72, 92, 95, 98, 112, 100, 103, 99},
};
// clang-format on

typedef struct {
    double values[SIZE][SIZE];
} Block;

typedef struct {
    int u;
    int v;
} Cell;

typedef struct {
    int values[CELL_COUNT];
    int length;
} Code;

typedef struct {
    unsigned char *pixels;
    int width;
    int height;
} Image;

static double basis[SIZE][SIZE];
static Cell zigzag[CELL_COUNT];

// Trzeba ją wywołać raz, przed pierwszą transformatą.
void initialize_tables(void) {
    for (int k = 0; k < SIZE; k++) {
        double scale = sqrt((k == 0 ? 1.0 : 2.0) / SIZE);
        for (int j = 0; j < SIZE; j++) {
            basis[k][j] = scale * cos((2 * j + 1) * k * PI / (2 * SIZE));
        }
    }
    // Nieparzyste przekątne biegną w dół, a parzyste w górę.
    int count = 0;
    for (int diagonal = 0; diagonal < 2 * SIZE - 1; diagonal++) {
        for (int i = 0; i <= diagonal; i++) {
            int u = diagonal % 2 == 1 ? i : diagonal - i;
            int v = diagonal - u;
            if (u < SIZE && v < SIZE) {
                zigzag[count++] = (Cell){u, v};
            }
        }
    }
}

// Wynik jest transponowany, więc drugie wywołanie przekształci kolumny.
static Block transform_rows(Block block, bool inverse) {
    Block result = {0};
    for (int row = 0; row < SIZE; row++) {
        for (int k = 0; k < SIZE; k++) {
            for (int j = 0; j < SIZE; j++) {
                double weight = inverse ? basis[j][k] : basis[k][j];
                result.values[k][row] += weight * block.values[row][j];
            }
        }
    }
    return result;
}

Block dct(Block block, bool inverse) {
    return transform_rows(transform_rows(block, inverse), inverse);
}

// Margines 1e-9 zaokrągla w górę także połówki obliczone z niedomiarem.
static int round_half_up(double value) {
    return (int)floor(value + 0.5 + 1e-9);
}

static int clamp_value(int value, int min, int max) {
    if (value < min) {
        return min;
    }
    return value > max ? max : value;
}

static int compute_step(Cell cell, int quality) {
    int percent = quality < 50 ? 5000 / quality : 200 - 2 * quality;
    int step = (BASE_STEPS[cell.u][cell.v] * percent + 50) / 100;
    return clamp_value(step, 1, 255);
}

Code encode_block(Image image, int top, int left, int quality) {
    // Poza obrazem powtarzamy skrajne piksele.
    Block block;
    for (int y = 0; y < SIZE; y++) {
        int row = clamp_value(top + y, 0, image.height - 1);
        for (int x = 0; x < SIZE; x++) {
            int column = clamp_value(left + x, 0, image.width - 1);
            int pixel = image.pixels[row * image.width + column];
            block.values[y][x] = pixel - LEVEL_SHIFT;
        }
    }
    Block f = dct(block, false);
    Code code = {.length = 1};
    for (int i = 0; i < CELL_COUNT; i++) {
        Cell cell = zigzag[i];
        int step = compute_step(cell, quality);
        code.values[i] = round_half_up(f.values[cell.u][cell.v] / step);
        if (code.values[i] != 0) {
            code.length = i + 1;
        }
    }
    return code;
}

void decode_block(Code code, Image image, int top, int left, int quality) {
    Block f = {0};
    for (int i = 0; i < code.length; i++) {
        Cell cell = zigzag[i];
        f.values[cell.u][cell.v] = code.values[i] * compute_step(cell, quality);
    }
    Block block = dct(f, true);
    for (int y = 0; y < SIZE && top + y < image.height; y++) {
        unsigned char *row = image.pixels + (top + y) * image.width;
        for (int x = 0; x < SIZE && left + x < image.width; x++) {
            int pixel = round_half_up(block.values[y][x] + LEVEL_SHIFT);
            row[left + x] = (unsigned char)clamp_value(pixel, 0, 255);
        }
    }
}

static Image create_image(int width, int height) {
    unsigned char *pixels = calloc(height, width);
    if (pixels == NULL) {
        exit(EXIT_FAILURE);
    }
    return (Image){pixels, width, height};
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

int main(void) {
    int quality;
    int width;
    int height;
    int max_value;
    if (scanf("%d P2", &quality) != 1 || !read_number(&width) ||
        !read_number(&height) || !read_number(&max_value)) {
        return EXIT_FAILURE;
    }
    Image image = create_image(width, height);
    for (int i = 0; i < width * height; i++) {
        int pixel;
        if (!read_number(&pixel)) {
            free(image.pixels);
            return EXIT_FAILURE;
        }
        image.pixels[i] = (unsigned char)pixel;
    }
    initialize_tables();
    Image decoded = create_image(width, height);
    for (int top = 0; top < height; top += SIZE) {
        for (int left = 0; left < width; left += SIZE) {
            Code code = encode_block(image, top, left, quality);
            for (int i = 0; i < code.length; i++) {
                char separator = i + 1 < code.length ? ' ' : '\n';
                printf("%d%c", code.values[i], separator);
            }
            decode_block(code, decoded, top, left, quality);
        }
    }
    printf("P2\n%d %d\n255\n", width, height);
    for (int i = 0; i < width * height; i++) {
        printf("%d%c", decoded.pixels[i], (i + 1) % width == 0 ? '\n' : ' ');
    }
    free(image.pixels);
    free(decoded.pixels);
    return EXIT_SUCCESS;
}
