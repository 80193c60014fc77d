// Perceptron: uczy się wag rozdzielających przykłady dwóch klas.
// Wejście: n, d, limit epok, potem n przykładów (d cech, etykieta 1 lub -1).
// Wyjście: TAK lub NIE (czy była epoka bez błędu), a pod spodem d + 1 wag.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

typedef struct {
    int *features;
    int label;
} Sample;

typedef struct {
    int dimension;
    long long bias;
    long long *weights;
} Perceptron;

// Wynik dodatni oznacza klasę 1.
long long compute_score(const Perceptron *perceptron, const int features[]) {
    long long score = perceptron->bias;
    for (int j = 0; j < perceptron->dimension; j++) {
        score += perceptron->weights[j] * features[j];
    }
    return score;
}

static void update_weights(Perceptron *perceptron, Sample sample) {
    // Wyraz wolny to waga cechy stale równej 1.
    perceptron->bias += sample.label;
    for (int j = 0; j < perceptron->dimension; j++) {
        perceptron->weights[j] += sample.label * sample.features[j];
    }
}

// Zwraca prawdę, jeśli któraś epoka minęła bez błędu.
bool train_perceptron(Perceptron *perceptron, const Sample samples[], int count,
                      int epoch_limit) {
    for (int epoch = 0; epoch < epoch_limit; epoch++) {
        bool has_mistake = false;
        for (int i = 0; i < count; i++) {
            long long score = compute_score(perceptron, samples[i].features);
            // Zero też jest błędem, inaczej zerowe wagi by się nie ruszyły.
            if (samples[i].label * score <= 0) {
                update_weights(perceptron, samples[i]);
                has_mistake = true;
            }
        }
        if (!has_mistake) {
            return true;
        }
    }
    return false;
}

static void *allocate_zeroed(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static int read_integer(void) {
    int value;
    if (scanf("%d", &value) != 1) {
        exit(EXIT_FAILURE);
    }
    return value;
}

static Sample read_sample(int dimension) {
    int *features = allocate_zeroed(dimension, sizeof *features);
    for (int j = 0; j < dimension; j++) {
        features[j] = read_integer();
    }
    return (Sample){features, read_integer()};
}

int main(void) {
    int count = read_integer();
    int dimension = read_integer();
    int epoch_limit = read_integer();
    Sample *samples = allocate_zeroed(count, sizeof *samples);
    for (int i = 0; i < count; i++) {
        samples[i] = read_sample(dimension);
    }

    long long *weights = allocate_zeroed(dimension, sizeof *weights);
    Perceptron perceptron = {dimension, 0, weights};
    bool has_converged =
        train_perceptron(&perceptron, samples, count, epoch_limit);

    printf("%s\n%lld", has_converged ? "TAK" : "NIE", perceptron.bias);
    for (int j = 0; j < dimension; j++) {
        printf(" %lld", weights[j]);
    }
    putchar('\n');

    free(weights);
    for (int i = 0; i < count; i++) {
        free(samples[i].features);
    }
    free(samples);
    return EXIT_SUCCESS;
}
