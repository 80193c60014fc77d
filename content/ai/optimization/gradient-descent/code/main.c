// Metoda gradientu prostego: szuka minimum wielomianu dwóch zmiennych.
// Wejście: m, m wyrazów c i j, start x y, współczynnik, dokładność, limit.
// Wyjście: liczba kroków i znaleziony punkt albo BRAK.
#include <math.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define DIMENSION 2
#define NOT_CONVERGED (-1)
// Dłuższy gradient uznajemy za rozbieżność, zanim dojdzie do przepełnienia.
#define DIVERGENCE_LIMIT 1e9

// Wpisuje do g gradient funkcji opisanej przez context.
typedef void Gradient(const void *context, const double *point, double *g);

// Przesuwa point do wyniku. Zwraca liczbę kroków albo NOT_CONVERGED.
int gradient_descent(Gradient *gradient, const void *context, double *point,
                     double learning_rate, double tolerance, int max_steps) {
    for (int step_count = 0; step_count <= max_steps; step_count++) {
        double g[DIMENSION];
        gradient(context, point, g);
        double length = 0;
        for (int i = 0; i < DIMENSION; i++) {
            length = hypot(length, g[i]);
        }
        if (length < tolerance) {
            return step_count;
        }
        if (length > DIVERGENCE_LIMIT) {
            break;
        }
        for (int i = 0; i < DIMENSION; i++) {
            point[i] -= learning_rate * g[i];
        }
    }
    return NOT_CONVERGED;
}

// Wyraz c * x^i * y^j.
typedef struct {
    double c;
    int i;
    int j;
} Term;

typedef struct {
    Term *terms;
    int term_count;
} Polynomial;

static void compute_gradient(const void *context, const double *point,
                             double *g) {
    const Polynomial *f = context;
    double x = point[0];
    double y = point[1];
    g[0] = g[1] = 0;
    for (int k = 0; k < f->term_count; k++) {
        Term term = f->terms[k];
        // Wyraz z zerowym wykładnikiem nie zależy od danej zmiennej.
        if (term.i > 0) {
            g[0] += term.c * term.i * pow(x, term.i - 1) * pow(y, term.j);
        }
        if (term.j > 0) {
            g[1] += term.c * term.j * pow(x, term.i) * pow(y, term.j - 1);
        }
    }
}

static bool read_polynomial(Polynomial *f) {
    if (scanf("%d", &f->term_count) != 1 || f->term_count < 0) {
        return false;
    }
    f->terms = calloc(f->term_count, sizeof *f->terms);
    if (f->terms == NULL && f->term_count > 0) {
        return false;
    }
    for (int k = 0; k < f->term_count; k++) {
        Term *term = &f->terms[k];
        if (scanf("%lf %d %d", &term->c, &term->i, &term->j) != 3) {
            return false;
        }
    }
    return true;
}

int main(void) {
    Polynomial f = {0};
    double point[DIMENSION], learning_rate, tolerance;
    int max_steps;
    if (!read_polynomial(&f) || scanf("%lf %lf", &point[0], &point[1]) != 2 ||
        scanf("%lf %lf %d", &learning_rate, &tolerance, &max_steps) != 3) {
        free(f.terms);
        return EXIT_FAILURE;
    }

    int step_count = gradient_descent(compute_gradient, &f, point,
                                      learning_rate, tolerance, max_steps);

    if (step_count == NOT_CONVERGED) {
        puts("BRAK");
    } else {
        printf("%d\n%.6f %.6f\n", step_count, point[0], point[1]);
    }
    free(f.terms);
    return EXIT_SUCCESS;
}
