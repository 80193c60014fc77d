// Macierz rzadka w formacie CSR: budowa, odczyt, zapis i mnożenie przez wektor.
// Wejście: n, m, t, t trójek i j v, u, u przypisań, wektor x, q oraz q par i j.
// Wyjście: trzy tablice CSR, iloczyn Ax i odczytane elementy.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int row, column;
    long long value;
} Entry;

// Wiersz i zajmuje indeksy [row_starts[i], row_starts[i + 1]).
typedef struct {
    int row_count, value_count;
    int *row_starts;
    int *columns;
    long long *values;
} SparseMatrix;

// Także dla pustej tablicy zwraca wskaźnik różny od NULL.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc(count > 0 ? (size_t)count : 1, item_size);
    if (array == NULL) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static void *resize_array(void *array, int count, size_t item_size) {
    array = realloc(array, (size_t)count * item_size);
    if (array == NULL) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static int compare_positions(const void *first, const void *second) {
    const Entry *a = first;
    const Entry *b = second;
    return a->row != b->row ? a->row - b->row : a->column - b->column;
}

// Zmienia kolejność wpisów w tablicy entries.
SparseMatrix create_matrix(int row_count, Entry *entries, int entry_count) {
    SparseMatrix matrix = {
        .row_count = row_count,
        .row_starts = allocate_array(row_count + 1, sizeof(int)),
        .columns = allocate_array(entry_count, sizeof(int)),
        .values = allocate_array(entry_count, sizeof(long long)),
    };
    // Po sortowaniu wpisy dotyczące tej samej komórki sąsiadują ze sobą.
    qsort(entries, (size_t)entry_count, sizeof *entries, compare_positions);
    int k = 0;
    while (k < entry_count) {
        const Entry *first = &entries[k];
        long long value = 0;
        while (k < entry_count && compare_positions(first, &entries[k]) == 0) {
            value += entries[k++].value;
        }
        if (value != 0) {
            matrix.columns[matrix.value_count] = first->column;
            matrix.values[matrix.value_count] = value;
            matrix.value_count++;
            matrix.row_starts[first->row + 1]++;
        }
    }
    // Sumy prefiksowe zamieniają długości wierszy na ich początki.
    for (int row = 0; row < row_count; row++) {
        matrix.row_starts[row + 1] += matrix.row_starts[row];
    }
    return matrix;
}

void free_matrix(SparseMatrix *matrix) {
    free(matrix->row_starts);
    free(matrix->columns);
    free(matrix->values);
}

// Zwraca indeks, pod którym element leży albo powinien zostać wstawiony.
static int find_index(const SparseMatrix *matrix, int row, int column) {
    int start = matrix->row_starts[row];
    int end = matrix->row_starts[row + 1];
    while (start < end) {
        int middle = start + (end - start) / 2;
        if (matrix->columns[middle] < column) {
            start = middle + 1;
        } else {
            end = middle;
        }
    }
    return start;
}

long long get_value(const SparseMatrix *matrix, int row, int column) {
    int k = find_index(matrix, row, column);
    int end = matrix->row_starts[row + 1];
    return k < end && matrix->columns[k] == column ? matrix->values[k] : 0;
}

static void insert_at(SparseMatrix *matrix, int k, int column,
                      long long value) {
    int count = ++matrix->value_count;
    matrix->columns = resize_array(matrix->columns, count, sizeof column);
    matrix->values = resize_array(matrix->values, count, sizeof value);
    for (int i = count - 1; i > k; i--) {
        matrix->columns[i] = matrix->columns[i - 1];
        matrix->values[i] = matrix->values[i - 1];
    }
    matrix->columns[k] = column;
    matrix->values[k] = value;
}

static void remove_at(SparseMatrix *matrix, int k) {
    matrix->value_count--;
    for (int i = k; i < matrix->value_count; i++) {
        matrix->columns[i] = matrix->columns[i + 1];
        matrix->values[i] = matrix->values[i + 1];
    }
}

static void shift_rows_after(SparseMatrix *matrix, int row, int offset) {
    for (int i = row + 1; i <= matrix->row_count; i++) {
        matrix->row_starts[i] += offset;
    }
}

// Wpisanie zera usuwa element z tablic.
void set_value(SparseMatrix *matrix, int row, int column, long long value) {
    int k = find_index(matrix, row, column);
    bool is_stored = get_value(matrix, row, column) != 0;
    if (is_stored && value != 0) {
        matrix->values[k] = value;
    } else if (is_stored) {
        remove_at(matrix, k);
        shift_rows_after(matrix, row, -1);
    } else if (value != 0) {
        insert_at(matrix, k, column, value);
        shift_rows_after(matrix, row, 1);
    }
}

// Zwraca nową tablicę, którą zwalnia wywołujący.
long long *multiply_vector(const SparseMatrix *matrix, const long long *x) {
    long long *product = allocate_array(matrix->row_count, sizeof *product);
    for (int row = 0; row < matrix->row_count; row++) {
        int end = matrix->row_starts[row + 1];
        for (int k = matrix->row_starts[row]; k < end; k++) {
            product[row] += matrix->values[k] * x[matrix->columns[k]];
        }
    }
    return product;
}

static long long read_number(void) {
    long long number;
    if (scanf("%lld", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

static SparseMatrix read_matrix(int row_count) {
    int entry_count = (int)read_number();
    Entry *entries = allocate_array(entry_count, sizeof *entries);
    for (int k = 0; k < entry_count; k++) {
        entries[k].row = (int)read_number();
        entries[k].column = (int)read_number();
        entries[k].value = read_number();
    }
    SparseMatrix matrix = create_matrix(row_count, entries, entry_count);
    free(entries);
    return matrix;
}

static void print_indexes(const int *indexes, int count) {
    for (int i = 0; i < count; i++) {
        printf("%s%d", i > 0 ? " " : "", indexes[i]);
    }
    putchar('\n');
}

static void print_values(const long long *values, int count) {
    for (int i = 0; i < count; i++) {
        printf("%s%lld", i > 0 ? " " : "", values[i]);
    }
    putchar('\n');
}

int main(void) {
    int row_count = (int)read_number();
    int column_count = (int)read_number();
    SparseMatrix matrix = read_matrix(row_count);
    int update_count = (int)read_number();
    for (int i = 0; i < update_count; i++) {
        int row = (int)read_number();
        int column = (int)read_number();
        set_value(&matrix, row, column, read_number());
    }
    long long *x = allocate_array(column_count, sizeof *x);
    for (int column = 0; column < column_count; column++) {
        x[column] = read_number();
    }
    long long *product = multiply_vector(&matrix, x);
    print_indexes(matrix.row_starts, row_count + 1);
    print_indexes(matrix.columns, matrix.value_count);
    print_values(matrix.values, matrix.value_count);
    print_values(product, row_count);
    int query_count = (int)read_number();
    for (int i = 0; i < query_count; i++) {
        int row = (int)read_number();
        int column = (int)read_number();
        printf("%lld\n", get_value(&matrix, row, column));
    }
    free(product);
    free(x);
    free_matrix(&matrix);
    return EXIT_SUCCESS;
}
