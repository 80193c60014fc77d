// Szkic Count-Min: szacuje z góry liczbę wystąpień klucza.
// Wejście: d, w i q, a potem q poleceń: + x c (dolicz), ? x (oszacuj).
// Wyjście: oszacowanie dla każdego pytania.
#include <limits.h>
#include <stdio.h>
#include <stdlib.h>

static const long long PRIME = 2147483647;
static const long long RANDOM_MULTIPLIER = 48271;

typedef struct {
    long long a;
    long long b;
    long long *counters;
} Row;

typedef struct {
    Row *rows;
    int depth;
    int width;
} CountMinSketch;

static void *allocate_zeroed(size_t count, size_t item_size) {
    void *memory = calloc(count, item_size);
    if (memory == NULL) {
        exit(EXIT_FAILURE);
    }
    return memory;
}

// Klucze to liczby od 0 do PRIME - 1, a ziarno od 1 do PRIME - 1.
CountMinSketch create_sketch(int depth, int width, long long seed) {
    Row *rows = allocate_zeroed(depth, sizeof *rows);
    for (int i = 0; i < depth; i++) {
        // Współczynniki to kolejne stany generatora liniowego.
        rows[i].a = seed * RANDOM_MULTIPLIER % PRIME;
        rows[i].b = rows[i].a * RANDOM_MULTIPLIER % PRIME;
        seed = rows[i].b;
        rows[i].counters = allocate_zeroed(width, sizeof(long long));
    }
    return (CountMinSketch){rows, depth, width};
}

void free_sketch(CountMinSketch *sketch) {
    for (int i = 0; i < sketch->depth; i++) {
        free(sketch->rows[i].counters);
    }
    free(sketch->rows);
}

static int get_column(const Row *row, int key, int width) {
    return (int)((row->a * key + row->b) % PRIME % width);
}

void add_count(CountMinSketch *sketch, int key, long long count) {
    for (int i = 0; i < sketch->depth; i++) {
        Row *row = &sketch->rows[i];
        row->counters[get_column(row, key, sketch->width)] += count;
    }
}

long long estimate_count(const CountMinSketch *sketch, int key) {
    // Kolizje tylko zawyżają liczniki, więc najmniejszy jest najlepszy.
    long long estimate = LLONG_MAX;
    for (int i = 0; i < sketch->depth; i++) {
        const Row *row = &sketch->rows[i];
        long long counter = row->counters[get_column(row, key, sketch->width)];
        if (counter < estimate) {
            estimate = counter;
        }
    }
    return estimate;
}

int main(void) {
    int depth, width, q;
    if (scanf("%d %d %d", &depth, &width, &q) != 3) {
        return EXIT_FAILURE;
    }
    CountMinSketch sketch = create_sketch(depth, width, 123456789);
    char command;
    int key;
    long long count;
    for (int i = 0; i < q && scanf(" %c %d", &command, &key) == 2; i++) {
        if (command == '?') {
            printf("%lld\n", estimate_count(&sketch, key));
        } else if (scanf("%lld", &count) == 1) {
            add_count(&sketch, key, count);
        }
    }
    free_sketch(&sketch);
    return EXIT_SUCCESS;
}
