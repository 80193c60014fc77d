// Algorytm sympleks: maksymalizuje cx przy warunkach Ax <= b oraz x >= 0.
// Wejście: n i m, potem n współczynników c oraz m wierszy macierzy [A | b].
// Wyjście: maksimum i wartości zmiennych albo BRAK, albo INF.
#include <math.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

static const double EPSILON = 1e-9;

enum { NONE = -1 };

typedef enum { OPTIMAL, INFEASIBLE, UNBOUNDED } Status;

// Wiersz m opisuje cel, a kolumna p prawe strony.
typedef struct {
    double **rows;
    int *basis;
    int m;
    int p;
} Tableau;

static void *allocate_zeroed(size_t count, size_t size) {
    void *memory = calloc(count, size);
    if (memory == NULL) {
        exit(EXIT_FAILURE);
    }
    return memory;
}

static Tableau create_tableau(int n, int m, double a[m][n], const double b[m],
                              const double c[n]) {
    double **rows = allocate_zeroed(m + 1, sizeof *rows);
    int *basis = allocate_zeroed(m, sizeof *basis);
    int p = n + m;
    for (int i = 0; i <= m; i++) {
        rows[i] = allocate_zeroed(p + 1, sizeof **rows);
    }
    for (int i = 0; i < m; i++) {
        memcpy(rows[i], a[i], n * sizeof **rows);
        rows[i][n + i] = 1.0;
        rows[i][p] = b[i];
        basis[i] = n + i;
    }
    for (int j = 0; j < n; j++) {
        rows[m][j] = -c[j];
    }
    return (Tableau){rows, basis, m, p};
}

static void free_tableau(Tableau *t) {
    for (int i = 0; i <= t->m; i++) {
        free(t->rows[i]);
    }
    free(t->rows);
    free(t->basis);
}

// Reguła Blanda: najmniejszy numer zmiennej chroni przed zapętleniem.
static int choose_by_bland(const Tableau *t, int best, int row) {
    return best == NONE || t->basis[row] < t->basis[best] ? row : best;
}

static int find_negative_column(const Tableau *t, int row) {
    for (int j = 0; j < t->p; j++) {
        if (t->rows[row][j] < -EPSILON) {
            return j;
        }
    }
    return NONE;
}

static int find_infeasible_row(const Tableau *t) {
    int best = NONE;
    for (int i = 0; i < t->m; i++) {
        if (t->rows[i][t->p] < -EPSILON) {
            best = choose_by_bland(t, best, i);
        }
    }
    return best;
}

static int find_leaving_row(const Tableau *t, int column) {
    int best = NONE;
    double min_ratio = INFINITY;
    for (int i = 0; i < t->m; i++) {
        if (t->rows[i][column] <= EPSILON) {
            continue;
        }
        double ratio = t->rows[i][t->p] / t->rows[i][column];
        if (ratio < min_ratio - EPSILON) {
            min_ratio = ratio;
            best = i;
        } else if (ratio <= min_ratio + EPSILON) {
            best = choose_by_bland(t, best, i);
        }
    }
    return best;
}

static void apply_pivot(Tableau *t, int row, int column) {
    double pivot = t->rows[row][column];
    for (int j = 0; j <= t->p; j++) {
        t->rows[row][j] /= pivot;
    }
    for (int i = 0; i <= t->m; i++) {
        if (i == row) {
            continue;
        }
        double factor = t->rows[i][column];
        for (int j = 0; j <= t->p; j++) {
            t->rows[i][j] -= factor * t->rows[row][j];
        }
    }
    t->basis[row] = column;
}

// Usuwa ujemne prawe strony, o ile warunki nie są sprzeczne.
static bool make_feasible(Tableau *t) {
    int row;
    while ((row = find_infeasible_row(t)) != NONE) {
        int column = find_negative_column(t, row);
        if (column == NONE) {
            return false;
        }
        apply_pivot(t, row, column);
    }
    return true;
}

// Dochodzi do optimum, o ile funkcja celu jest ograniczona.
static bool maximize_objective(Tableau *t) {
    int column;
    while ((column = find_negative_column(t, t->m)) != NONE) {
        int row = find_leaving_row(t, column);
        if (row == NONE) {
            return false;
        }
        apply_pivot(t, row, column);
    }
    return true;
}

// Wypełnia `value` oraz x tylko wtedy, gdy optimum istnieje.
Status simplex(int n, int m, double a[m][n], const double b[m],
               const double c[n], double *value, double x[n]) {
    Tableau t = create_tableau(n, m, a, b, c);
    Status status = OPTIMAL;
    if (!make_feasible(&t)) {
        status = INFEASIBLE;
    } else if (!maximize_objective(&t)) {
        status = UNBOUNDED;
    } else {
        *value = t.rows[m][t.p];
        memset(x, 0, n * sizeof *x);
        for (int i = 0; i < m; i++) {
            if (t.basis[i] < n) {
                x[t.basis[i]] = t.rows[i][t.p];
            }
        }
    }
    free_tableau(&t);
    return status;
}

static void read_values(double *values, int count) {
    for (int i = 0; i < count; i++) {
        if (scanf("%lf", &values[i]) != 1) {
            exit(EXIT_FAILURE);
        }
    }
}

int main(void) {
    int n;
    int m;
    if (scanf("%d %d", &n, &m) != 2 || n < 1 || m < 1) {
        return EXIT_FAILURE;
    }
    double (*a)[n] = allocate_zeroed(m, sizeof *a);
    double b[m];
    double c[n];
    read_values(c, n);
    for (int i = 0; i < m; i++) {
        read_values(a[i], n);
        read_values(&b[i], 1);
    }
    double value = 0.0;
    double x[n];
    Status status = simplex(n, m, a, b, c, &value, x);
    if (status == OPTIMAL) {
        printf("%.6f\n", value);
        for (int j = 0; j < n; j++) {
            printf("%.6f%c", x[j], j + 1 < n ? ' ' : '\n');
        }
    } else {
        puts(status == INFEASIBLE ? "BRAK" : "INF");
    }
    free(a);
    return EXIT_SUCCESS;
}
