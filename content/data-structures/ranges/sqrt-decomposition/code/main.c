// Dekompozycja pierwiastkowa: dodawanie na przedziale i suma przedziału.
// Wejście: n, q, n liczb i q operacji: 0 l r x (dodaj x) lub 1 l r (suma).
// Wyjście: dla każdego zapytania suma przedziału [l, r).
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int block_size;
    long long *values;
    long long *sums;
    // Dodatki bloków są wliczone w sumy, ale nie w elementy.
    long long *pending;
} SqrtDecomposition;

// Kończy program, gdy zabraknie pamięci.
static long long *allocate_zeros(int count) {
    long long *array = calloc((size_t)count, sizeof *array);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

SqrtDecomposition create_blocks(const long long values[], int n) {
    int block_size = 1;
    while ((block_size + 1) * (block_size + 1) <= n) {
        block_size++;
    }
    int block_count = (n + block_size - 1) / block_size;
    SqrtDecomposition blocks = {
        .block_size = block_size,
        .values = allocate_zeros(n),
        .sums = allocate_zeros(block_count),
        .pending = allocate_zeros(block_count),
    };
    for (int i = 0; i < n; i++) {
        blocks.values[i] = values[i];
        blocks.sums[i / block_size] += values[i];
    }
    return blocks;
}

// Krótszy ostatni blok zawsze obsługujemy element po elemencie.
static bool is_full_block(int block_size, int index, int stop) {
    return index % block_size == 0 && index + block_size <= stop;
}

void add_to_range(SqrtDecomposition *blocks, int start, int stop,
                  long long delta) {
    int i = start;
    while (i < stop) {
        int block = i / blocks->block_size;
        if (is_full_block(blocks->block_size, i, stop)) {
            blocks->pending[block] += delta;
            blocks->sums[block] += blocks->block_size * delta;
            i += blocks->block_size;
        } else {
            blocks->values[i] += delta;
            blocks->sums[block] += delta;
            i++;
        }
    }
}

long long get_sum(const SqrtDecomposition *blocks, int start, int stop) {
    long long total = 0;
    int i = start;
    while (i < stop) {
        int block = i / blocks->block_size;
        if (is_full_block(blocks->block_size, i, stop)) {
            total += blocks->sums[block];
            i += blocks->block_size;
        } else {
            total += blocks->values[i] + blocks->pending[block];
            i++;
        }
    }
    return total;
}

void free_blocks(SqrtDecomposition *blocks) {
    free(blocks->pending);
    free(blocks->sums);
    free(blocks->values);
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
    long long *values = allocate_zeros(n);
    for (int i = 0; i < n; i++) {
        values[i] = read_number();
    }
    SqrtDecomposition blocks = create_blocks(values, n);
    free(values);

    for (int i = 0; i < q; i++) {
        int operation = read_number();
        int start = read_number();
        int stop = read_number();
        if (operation == 0) {
            add_to_range(&blocks, start, stop, read_number());
        } else {
            printf("%lld\n", get_sum(&blocks, start, stop));
        }
    }
    free_blocks(&blocks);
    return EXIT_SUCCESS;
}
