// Przekształcenia afiniczne: składa je w jedną macierz i przelicza punkty.
// Wejście: k i n, k przekształceń (T e f, S a d, H b, R stopnie), n par x y.
// Wyjście: dwa górne wiersze macierzy, a potem przekształcone punkty.
#include <math.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    double x;
    double y;
} Point;

typedef struct {
    double rows[3][3];
} Matrix;

static const double PI = 3.14159265358979323846;
static const Matrix IDENTITY = {{{1, 0, 0}, {0, 1, 0}, {0, 0, 1}}};

Matrix create_translation(double dx, double dy) {
    return (Matrix){{{1, 0, dx}, {0, 1, dy}, {0, 0, 1}}};
}

Matrix create_scaling(double scale_x, double scale_y) {
    return (Matrix){{{scale_x, 0, 0}, {0, scale_y, 0}, {0, 0, 1}}};
}

Matrix create_shear(double factor) {
    return (Matrix){{{1, factor, 0}, {0, 1, 0}, {0, 0, 1}}};
}

Matrix create_rotation(double degrees) {
    double radians = degrees * PI / 180;
    double sine = sin(radians);
    double cosine = cos(radians);
    return (Matrix){{{cosine, -sine, 0}, {sine, cosine, 0}, {0, 0, 1}}};
}

// Punkt jest kolumną, więc późniejszy ruch stoi w iloczynie po lewej stronie.
Matrix compose_transforms(Matrix first, Matrix second) {
    Matrix product = {0};
    for (int i = 0; i < 3; i++) {
        for (int j = 0; j < 3; j++) {
            for (int k = 0; k < 3; k++) {
                product.rows[i][j] += second.rows[i][k] * first.rows[k][j];
            }
        }
    }
    return product;
}

Point transform_point(const Matrix *m, Point p) {
    double x = m->rows[0][0] * p.x + m->rows[0][1] * p.y + m->rows[0][2];
    double y = m->rows[1][0] * p.x + m->rows[1][1] * p.y + m->rows[1][2];
    return (Point){x, y};
}

static bool read_transform(Matrix *transform) {
    char symbol;
    double first, second;
    if (scanf(" %c %lf", &symbol, &first) != 2) {
        return false;
    }
    if (symbol == 'T' && scanf("%lf", &second) == 1) {
        *transform = create_translation(first, second);
    } else if (symbol == 'S' && scanf("%lf", &second) == 1) {
        *transform = create_scaling(first, second);
    } else if (symbol == 'H') {
        *transform = create_shear(first);
    } else if (symbol == 'R') {
        *transform = create_rotation(first);
    } else {
        return false;
    }
    return true;
}

int main(void) {
    int transform_count, point_count;
    if (scanf("%d %d", &transform_count, &point_count) != 2) {
        return EXIT_FAILURE;
    }
    Matrix matrix = IDENTITY;
    for (int i = 0; i < transform_count; i++) {
        Matrix transform;
        if (!read_transform(&transform)) {
            return EXIT_FAILURE;
        }
        matrix = compose_transforms(matrix, transform);
    }
    for (int i = 0; i < 2; i++) {
        const double *row = matrix.rows[i];
        printf("%.4f %.4f %.4f\n", row[0], row[1], row[2]);
    }
    for (int i = 0; i < point_count; i++) {
        Point point;
        if (scanf("%lf %lf", &point.x, &point.y) != 2) {
            return EXIT_FAILURE;
        }
        Point result = transform_point(&matrix, point);
        printf("%.4f %.4f\n", result.x, result.y);
    }
    return EXIT_SUCCESS;
}
