// Metoda węgierska: najtańszy przydział różnych kolumn do wierszy tabeli.
// Wejście: n i m (n <= m), a potem n wierszy po m kosztów.
// Wyjście: najmniejszy koszt, a pod nim kolumny kolejnych wierszy.
#include <limits.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define NONE (-1)

typedef struct {
    long long potential;
    // Zapas: najmniejszy koszt zredukowany w odwiedzonych wierszach.
    long long slack;
    int previous_row; // Wiersz, z którego pochodzi zapas.
    int matched_row;
    bool visited;
} Column;

// Zwraca wyzerowaną tablicę. Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

// Uwzględnia w zapasach nowy wiersz. Zwraca kolumnę o najmniejszym zapasie.
static int relax_row(int m, const long long costs[], int row,
                     long long row_potential, Column columns[]) {
    int best = NONE;
    for (int j = 0; j < m; j++) {
        Column *column = &columns[j];
        if (column->visited) {
            continue;
        }
        long long reduced_cost =
            costs[row * m + j] - row_potential - column->potential;
        if (reduced_cost < column->slack) {
            column->slack = reduced_cost;
            column->previous_row = row;
        }
        if (best == NONE || column->slack < columns[best].slack) {
            best = j;
        }
    }
    return best;
}

static int find_free_column(int m, const long long costs[], int start_row,
                            long long row_potentials[], Column columns[]) {
    for (int j = 0; j < m; j++) {
        columns[j].slack = LLONG_MAX;
        columns[j].visited = false;
    }
    int row = start_row;
    int column;
    do {
        column = relax_row(m, costs, row, row_potentials[row], columns);
        // Zmiana potencjałów tworzy nowe zero i zachowuje zera w parach.
        long long delta = columns[column].slack;
        row_potentials[start_row] += delta;
        for (int j = 0; j < m; j++) {
            if (columns[j].visited) {
                row_potentials[columns[j].matched_row] += delta;
                columns[j].potential -= delta;
            } else {
                columns[j].slack -= delta;
            }
        }
        columns[column].visited = true;
        row = columns[column].matched_row;
    } while (row != NONE);
    return column;
}

// Koszt pola (i, j) to costs[i * m + j]. Wynik trafia do column_of_row.
void hungarian(int n, int m, const long long costs[], int column_of_row[]) {
    long long *row_potentials = allocate_array(n, sizeof *row_potentials);
    Column *columns = allocate_array(m, sizeof *columns);
    for (int j = 0; j < m; j++) {
        columns[j].matched_row = NONE;
    }
    for (int i = 0; i < n; i++) {
        column_of_row[i] = NONE;
        int column = find_free_column(m, costs, i, row_potentials, columns);
        // Wiersze ze ścieżki biorą nowe kolumny i zwalniają dotychczasowe.
        while (column != NONE) {
            int row = columns[column].previous_row;
            int released_column = column_of_row[row];
            column_of_row[row] = column;
            columns[column].matched_row = row;
            column = released_column;
        }
    }
    free(columns);
    free(row_potentials);
}

// Kończy program, gdy na wejściu nie ma liczby.
static long long read_number(void) {
    long long number;
    if (scanf("%lld", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

int main(void) {
    int n = (int)read_number();
    int m = (int)read_number();
    long long *costs = allocate_array(n * m, sizeof *costs);
    for (int i = 0; i < n * m; i++) {
        costs[i] = read_number();
    }
    int *columns = allocate_array(n, sizeof *columns);

    hungarian(n, m, costs, columns);

    long long total_cost = 0;
    for (int i = 0; i < n; i++) {
        total_cost += costs[i * m + columns[i]];
    }
    printf("%lld\n", total_cost);
    for (int i = 0; i < n; i++) {
        printf("%d%c", columns[i], i + 1 < n ? ' ' : '\n');
    }
    free(columns);
    free(costs);
    return EXIT_SUCCESS;
}
