// Algorytm Strassena: mnoży dwie macierze kwadratowe liczb całkowitych.
// Wejście: n, a potem n wierszy macierzy A i n wierszy macierzy B.
// Wyjście: n wierszy iloczynu AB.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Bloki o takim lub mniejszym boku taniej jest mnożyć z definicji.
enum { THRESHOLD = 16 };

// Wiersze zaczynają się co `stride` elementów, więc blok może wskazywać
// wnętrze większej macierzy bez kopiowania.
typedef struct {
    long long *data;
    int size;
    int stride;
} Matrix;

static Matrix create_matrix(int size) {
    long long *data = calloc((size_t)size * size, sizeof *data);
    if (data == NULL) {
        exit(EXIT_FAILURE);
    }
    return (Matrix){data, size, size};
}

static long long *get_row(Matrix matrix, int i) {
    return matrix.data + (size_t)i * matrix.stride;
}

static Matrix get_block(Matrix matrix, int top, int left, int size) {
    return (Matrix){get_row(matrix, top) + left, size, matrix.stride};
}

static void copy_block(Matrix target, Matrix source, int size) {
    for (int i = 0; i < size; i++) {
        memcpy(get_row(target, i), get_row(source, i),
               size * sizeof(long long));
    }
}

static Matrix add_blocks(Matrix result, Matrix a, Matrix b) {
    for (int i = 0; i < result.size; i++) {
        for (int j = 0; j < result.size; j++) {
            get_row(result, i)[j] = get_row(a, i)[j] + get_row(b, i)[j];
        }
    }
    return result;
}

static Matrix subtract_blocks(Matrix result, Matrix a, Matrix b) {
    for (int i = 0; i < result.size; i++) {
        for (int j = 0; j < result.size; j++) {
            get_row(result, i)[j] = get_row(a, i)[j] - get_row(b, i)[j];
        }
    }
    return result;
}

static Matrix multiply_naive(Matrix a, Matrix b) {
    Matrix c = create_matrix(a.size);
    for (int i = 0; i < c.size; i++) {
        for (int k = 0; k < c.size; k++) {
            for (int j = 0; j < c.size; j++) {
                get_row(c, i)[j] += get_row(a, i)[k] * get_row(b, k)[j];
            }
        }
    }
    return c;
}

// Bok obu macierzy musi być potęgą dwójki.
static Matrix multiply_blocks(Matrix a, Matrix b) {
    if (a.size <= THRESHOLD) {
        return multiply_naive(a, b);
    }
    int half = a.size / 2;
    Matrix a11 = get_block(a, 0, 0, half);
    Matrix a12 = get_block(a, 0, half, half);
    Matrix a21 = get_block(a, half, 0, half);
    Matrix a22 = get_block(a, half, half, half);
    Matrix b11 = get_block(b, 0, 0, half);
    Matrix b12 = get_block(b, 0, half, half);
    Matrix b21 = get_block(b, half, 0, half);
    Matrix b22 = get_block(b, half, half, half);

    // Wszystkie sumy pośrednie trafiają do dwóch macierzy roboczych.
    Matrix s = create_matrix(half);
    Matrix t = create_matrix(half);
    Matrix m1 =
        multiply_blocks(add_blocks(s, a11, a22), add_blocks(t, b11, b22));
    Matrix m2 = multiply_blocks(add_blocks(s, a21, a22), b11);
    Matrix m3 = multiply_blocks(a11, subtract_blocks(t, b12, b22));
    Matrix m4 = multiply_blocks(a22, subtract_blocks(t, b21, b11));
    Matrix m5 = multiply_blocks(add_blocks(s, a11, a12), b22);
    Matrix m6 =
        multiply_blocks(subtract_blocks(s, a21, a11), add_blocks(t, b11, b12));
    Matrix m7 =
        multiply_blocks(subtract_blocks(s, a12, a22), add_blocks(t, b21, b22));

    Matrix c = create_matrix(a.size);
    add_blocks(get_block(c, 0, 0, half),
               subtract_blocks(t, add_blocks(s, m1, m4), m5), m7);
    add_blocks(get_block(c, 0, half, half), m3, m5);
    add_blocks(get_block(c, half, 0, half), m2, m4);
    add_blocks(get_block(c, half, half, half), subtract_blocks(s, m1, m2),
               add_blocks(t, m3, m6));

    Matrix temporaries[] = {s, t, m1, m2, m3, m4, m5, m6, m7};
    for (size_t i = 0; i < sizeof temporaries / sizeof *temporaries; i++) {
        free(temporaries[i].data);
    }
    return c;
}

// Pole `data` wyniku zwalnia wywołujący.
Matrix strassen(Matrix a, Matrix b) {
    // Dopisane zera nie zmieniają lewego górnego rogu iloczynu.
    int size = 1;
    while (size < a.size) {
        size *= 2;
    }
    Matrix padded_a = create_matrix(size);
    Matrix padded_b = create_matrix(size);
    copy_block(padded_a, a, a.size);
    copy_block(padded_b, b, b.size);
    Matrix product = multiply_blocks(padded_a, padded_b);
    free(padded_a.data);
    free(padded_b.data);
    return get_block(product, 0, 0, a.size);
}

static bool read_matrix(Matrix matrix) {
    for (int i = 0; i < matrix.size; i++) {
        for (int j = 0; j < matrix.size; j++) {
            if (scanf("%lld", &get_row(matrix, i)[j]) != 1) {
                return false;
            }
        }
    }
    return true;
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 1) {
        return EXIT_FAILURE;
    }
    Matrix a = create_matrix(n);
    Matrix b = create_matrix(n);
    bool is_valid = read_matrix(a) && read_matrix(b);
    if (is_valid) {
        Matrix c = strassen(a, b);
        for (int i = 0; i < n; i++) {
            for (int j = 0; j < n; j++) {
                printf("%lld%c", get_row(c, i)[j], j + 1 < n ? ' ' : '\n');
            }
        }
        free(c.data);
    }
    free(a.data);
    free(b.data);
    return is_valid ? EXIT_SUCCESS : EXIT_FAILURE;
}
