// Metoda k najbliższych sąsiadów: klasyfikacja przez głosowanie.
// Wejście: n, d, k, q, potem n przykładów (d cech, etykieta) i q zapytań.
// Wyjście: etykieta dla każdego zapytania.
#include <stdio.h>
#include <stdlib.h>

#define LABEL_COUNT 100

typedef struct {
    int *features;
    int label;
} Sample;

typedef struct {
    long long distance;
    int index;
} Neighbor;

static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static long long compute_squared_distance(const int a[], const int b[],
                                          int dimension) {
    long long sum = 0;
    for (int j = 0; j < dimension; j++) {
        long long difference = (long long)a[j] - b[j];
        sum += difference * difference;
    }
    return sum;
}

// Przy równych odległościach decyduje kolejność w danych.
static int compare_neighbors(const void *first, const void *second) {
    const Neighbor *a = first;
    const Neighbor *b = second;
    if (a->distance != b->distance) {
        return a->distance < b->distance ? -1 : 1;
    }
    return a->index - b->index;
}

int classify_by_neighbors(const Sample samples[], int count, int dimension,
                          int k, const int query[]) {
    Neighbor *ranking = allocate_array(count, sizeof *ranking);
    for (int i = 0; i < count; i++) {
        ranking[i].index = i;
        ranking[i].distance =
            compute_squared_distance(samples[i].features, query, dimension);
    }
    qsort(ranking, (size_t)count, sizeof *ranking, compare_neighbors);

    int votes[LABEL_COUNT] = {0};
    for (int i = 0; i < k; i++) {
        votes[samples[ranking[i].index].label]++;
    }
    // Ostra nierówność zostawia przy remisie etykietę bliższego sąsiada.
    int winner = samples[ranking[0].index].label;
    for (int i = 1; i < k; i++) {
        int label = samples[ranking[i].index].label;
        if (votes[label] > votes[winner]) {
            winner = label;
        }
    }
    free(ranking);
    return winner;
}

static int read_integer(void) {
    int value;
    if (scanf("%d", &value) != 1) {
        exit(EXIT_FAILURE);
    }
    return value;
}

static int *read_features(int dimension) {
    int *features = allocate_array(dimension, sizeof *features);
    for (int j = 0; j < dimension; j++) {
        features[j] = read_integer();
    }
    return features;
}

int main(void) {
    int count = read_integer();
    int dimension = read_integer();
    int k = read_integer();
    int query_count = read_integer();
    Sample *samples = allocate_array(count, sizeof *samples);
    for (int i = 0; i < count; i++) {
        samples[i].features = read_features(dimension);
        samples[i].label = read_integer();
    }

    for (int i = 0; i < query_count; i++) {
        int *query = read_features(dimension);
        int label = classify_by_neighbors(samples, count, dimension, k, query);
        printf("%d\n", label);
        free(query);
    }

    for (int i = 0; i < count; i++) {
        free(samples[i].features);
    }
    free(samples);
    return EXIT_SUCCESS;
}
