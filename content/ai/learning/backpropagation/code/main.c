// Propagacja wsteczna: uczy sieć neuronową z jedną warstwą ukrytą.
// Wejście: n, d, m, liczba epok, współczynnik uczenia, wagi i n przykładów.
// Wyjście: wagi po nauce, a pod nimi odpowiedzi sieci dla przykładów.
#include <math.h>
#include <stdio.h>
#include <stdlib.h>

// Wagi każdego neuronu zaczynają się od wyrazu wolnego.
typedef struct {
    int dimension;
    int hidden_count;
    double **hidden_weights;
    double *output_weights;
    // Wartości neuronów ukrytych z ostatniego przejścia w przód.
    double *hidden;
} Network;

static double compute_sigmoid(double z) {
    return 1 / (1 + exp(-z));
}

static double compute_activation(const double weights[], const double inputs[],
                                 int input_count) {
    double sum = weights[0];
    for (int i = 0; i < input_count; i++) {
        sum += weights[i + 1] * inputs[i];
    }
    return compute_sigmoid(sum);
}

static void update_weights(double weights[], const double inputs[],
                           int input_count, double step) {
    weights[0] -= step;
    for (int i = 0; i < input_count; i++) {
        weights[i + 1] -= step * inputs[i];
    }
}

double predict_output(Network *network, const double features[]) {
    for (int j = 0; j < network->hidden_count; j++) {
        network->hidden[j] = compute_activation(network->hidden_weights[j],
                                                features, network->dimension);
    }
    return compute_activation(network->output_weights, network->hidden,
                              network->hidden_count);
}

void backpropagate(Network *network, const double features[], double target,
                   double learning_rate) {
    double y = predict_output(network, features);
    const double *h = network->hidden;
    double *v = network->output_weights;
    double delta = (y - target) * y * (1 - y);
    for (int j = 0; j < network->hidden_count; j++) {
        double hidden_delta = delta * v[j + 1] * h[j] * (1 - h[j]);
        update_weights(network->hidden_weights[j], features, network->dimension,
                       learning_rate * hidden_delta);
    }
    // Wyjście poprawiamy na końcu, bo błąd wraca przez jego stare wagi.
    update_weights(v, h, network->hidden_count, learning_rate * delta);
}

static void *allocate_array(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL) {
        exit(EXIT_FAILURE);
    }
    return array;
}

static double *read_reals(int length) {
    double *values = allocate_array(length, sizeof *values);
    for (int i = 0; i < length; i++) {
        if (scanf("%lf", &values[i]) != 1) {
            exit(EXIT_FAILURE);
        }
    }
    return values;
}

static double **read_rows(int row_count, int length) {
    double **rows = allocate_array(row_count, sizeof *rows);
    for (int i = 0; i < row_count; i++) {
        rows[i] = read_reals(length);
    }
    return rows;
}

static void free_rows(double **rows, int row_count) {
    for (int i = 0; i < row_count; i++) {
        free(rows[i]);
    }
    free(rows);
}

static void print_reals(const double values[], int length) {
    for (int i = 0; i < length; i++) {
        printf("%.4f%c", values[i], i + 1 < length ? ' ' : '\n');
    }
}

int main(void) {
    int count, dimension, hidden_count, epoch_count;
    double learning_rate;
    if (scanf("%d %d %d %d %lf", &count, &dimension, &hidden_count,
              &epoch_count, &learning_rate) != 5) {
        return EXIT_FAILURE;
    }
    Network network = {.dimension = dimension, .hidden_count = hidden_count};
    network.hidden_weights = read_rows(hidden_count, dimension + 1);
    network.output_weights = read_reals(hidden_count + 1);
    network.hidden = allocate_array(hidden_count, sizeof *network.hidden);
    // Ostatnią liczbą w wierszu jest oczekiwana odpowiedź.
    double **samples = read_rows(count, dimension + 1);

    for (int epoch = 0; epoch < epoch_count; epoch++) {
        for (int i = 0; i < count; i++) {
            double target = samples[i][dimension];
            backpropagate(&network, samples[i], target, learning_rate);
        }
    }

    for (int j = 0; j < hidden_count; j++) {
        print_reals(network.hidden_weights[j], dimension + 1);
    }
    print_reals(network.output_weights, hidden_count + 1);
    for (int i = 0; i < count; i++) {
        double output = predict_output(&network, samples[i]);
        printf("%.4f%c", output, i + 1 < count ? ' ' : '\n');
    }

    free_rows(samples, count);
    free(network.hidden);
    free(network.output_weights);
    free_rows(network.hidden_weights, hidden_count);
    return EXIT_SUCCESS;
}
