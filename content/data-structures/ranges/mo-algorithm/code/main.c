// Algorytm Mo: liczba różnych wartości w każdym z podanych przedziałów.
// Wejście: n i q, potem n liczb oraz q par l r.
// Wyjście: dla każdej pary liczba różnych wartości w przedziale [l, r).
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int start;
    int stop;
} Query;

typedef struct {
    int block;
    int stop;
    int query_index;
} SortKey;

// Zawartość okna.
typedef struct {
    int *counts;
    int distinct_count;
} DistinctCounter;

static void add_value(DistinctCounter *counter, int value) {
    if (++counter->counts[value] == 1) {
        counter->distinct_count++;
    }
}

static void remove_value(DistinctCounter *counter, int value) {
    if (--counter->counts[value] == 0) {
        counter->distinct_count--;
    }
}

// Zwraca wyzerowaną tablicę. Kończy program, gdy zabraknie pamięci.
static void *allocate_array(int count, size_t item_size) {
    void *array = calloc(count > 0 ? (size_t)count : 1, item_size);
    if (array == NULL) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static int compare_values(const void *first, const void *second) {
    int a = *(const int *)first;
    int b = *(const int *)second;
    return (a > b) - (a < b);
}

static int compare_keys(const void *first, const void *second) {
    const SortKey *a = first;
    const SortKey *b = second;
    return a->block != b->block ? a->block - b->block : a->stop - b->stop;
}

// Zastępuje wartości numerami, które mogą być indeksami liczników.
static int *compress_values(const int values[], int n) {
    int *sorted = allocate_array(n, sizeof *sorted);
    for (int i = 0; i < n; i++) {
        sorted[i] = values[i];
    }
    qsort(sorted, (size_t)n, sizeof *sorted, compare_values);
    size_t distinct_count = 0;
    for (int i = 0; i < n; i++) {
        if (i == 0 || sorted[i] != sorted[distinct_count - 1]) {
            sorted[distinct_count++] = sorted[i];
        }
    }
    int *ids = allocate_array(n, sizeof *ids);
    for (int i = 0; i < n; i++) {
        const int *match = bsearch(&values[i], sorted, distinct_count,
                                   sizeof *sorted, compare_values);
        ids[i] = (int)(match - sorted);
    }
    free(sorted);
    return ids;
}

// Zwraca klucze zapytań w kolejności ich obsługi.
static SortKey *order_queries(const Query queries[], int q, int n) {
    // Największe B, dla którego B * B * q <= n * n, ale co najmniej 1.
    int block_size = 1;
    for (long long b = 2; b <= n && b * b * q <= (long long)n * n; b++) {
        block_size = (int)b;
    }
    SortKey *keys = allocate_array(q, sizeof *keys);
    for (int i = 0; i < q; i++) {
        keys[i] = (SortKey){queries[i].start / block_size, queries[i].stop, i};
    }
    qsort(keys, (size_t)q, sizeof *keys, compare_keys);
    return keys;
}

void run_mo_algorithm(const int values[], int n, const Query queries[], int q,
                      int answers[]) {
    int *ids = compress_values(values, n);
    SortKey *keys = order_queries(queries, q, n);
    DistinctCounter counter = {allocate_array(n, sizeof(int)), 0};
    int left = 0;
    int right = 0;
    for (int i = 0; i < q; i++) {
        Query query = queries[keys[i].query_index];
        // Najpierw poszerzamy okno, żeby liczniki nie spadły poniżej zera.
        while (left > query.start) {
            add_value(&counter, ids[--left]);
        }
        while (right < query.stop) {
            add_value(&counter, ids[right++]);
        }
        while (left < query.start) {
            remove_value(&counter, ids[left++]);
        }
        while (right > query.stop) {
            remove_value(&counter, ids[--right]);
        }
        answers[keys[i].query_index] = counter.distinct_count;
    }
    free(counter.counts);
    free(keys);
    free(ids);
}

// Kończy program, gdy na wejściu nie ma liczby.
static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

int main(void) {
    int n = read_number();
    int q = read_number();
    int *values = allocate_array(n, sizeof *values);
    Query *queries = allocate_array(q, sizeof *queries);
    int *answers = allocate_array(q, sizeof *answers);
    for (int i = 0; i < n; i++) {
        values[i] = read_number();
    }
    for (int i = 0; i < q; i++) {
        queries[i].start = read_number();
        queries[i].stop = read_number();
    }

    run_mo_algorithm(values, n, queries, q, answers);

    for (int i = 0; i < q; i++) {
        printf("%d\n", answers[i]);
    }
    free(answers);
    free(queries);
    free(values);
    return EXIT_SUCCESS;
}
