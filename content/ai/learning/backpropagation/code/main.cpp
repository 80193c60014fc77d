// Propagacja wsteczna: uczy sieć neuronową z jedną warstwą ukrytą.
// Wejście: n, d, m, liczba epok, współczynnik uczenia, wagi i n przykładów.
// Wyjście: wagi po nauce, a pod nimi odpowiedzi sieci dla przykładów.
#include <cmath>
#include <cstddef>
#include <iomanip>
#include <iostream>
#include <valarray>
#include <vector>

using Vector = std::valarray<double>;

struct Sample {
    Vector features;
    double target;
};

double compute_sigmoid(double z) {
    return 1 / (1 + std::exp(-z));
}

struct Neuron {
    double bias = 0;
    Vector weights;

    double compute_activation(const Vector& inputs) const {
        return compute_sigmoid(bias + (weights * inputs).sum());
    }

    void update_weights(const Vector& inputs, double step) {
        bias -= step;
        weights -= step * inputs;
    }
};

struct Network {
    std::vector<Neuron> hidden;
    Neuron output;

    Vector compute_hidden(const Vector& features) const {
        Vector h(hidden.size());
        for (std::size_t j = 0; j < hidden.size(); ++j) {
            h[j] = hidden[j].compute_activation(features);
        }
        return h;
    }

    double predict_output(const Vector& features) const {
        return output.compute_activation(compute_hidden(features));
    }

    void backpropagate(const Sample& sample, double learning_rate) {
        const auto& [features, target] = sample;
        const Vector h = compute_hidden(features);
        const double y = output.compute_activation(h);
        const double delta = (y - target) * y * (1 - y);
        // Działania na valarray dotyczą każdego neuronu ukrytego z osobna.
        const Vector hidden_deltas = delta * output.weights * h * (1.0 - h);
        for (std::size_t j = 0; j < hidden.size(); ++j) {
            hidden[j].update_weights(features,
                                     learning_rate * hidden_deltas[j]);
        }
        output.update_weights(h, learning_rate * delta);
    }
};

Vector read_reals(std::size_t length) {
    Vector values(length);
    for (double& value : values) {
        std::cin >> value;
    }
    return values;
}

Neuron read_neuron(std::size_t input_count) {
    double bias = 0;
    std::cin >> bias;
    return {bias, read_reals(input_count)};
}

void print_neuron(const Neuron& neuron) {
    std::cout << neuron.bias;
    for (double weight : neuron.weights) {
        std::cout << ' ' << weight;
    }
    std::cout << '\n';
}

int main() {
    std::size_t count = 0;
    std::size_t dimension = 0;
    std::size_t hidden_count = 0;
    int epoch_count = 0;
    double learning_rate = 0;
    std::cin >> count >> dimension >> hidden_count;
    std::cin >> epoch_count >> learning_rate;
    Network network;
    for (std::size_t j = 0; j < hidden_count; ++j) {
        network.hidden.push_back(read_neuron(dimension));
    }
    network.output = read_neuron(hidden_count);
    std::vector<Sample> samples(count);
    for (Sample& sample : samples) {
        sample.features = read_reals(dimension);
        std::cin >> sample.target;
    }

    for (int epoch = 0; epoch < epoch_count; ++epoch) {
        for (const Sample& sample : samples) {
            network.backpropagate(sample, learning_rate);
        }
    }

    std::cout << std::fixed << std::setprecision(4);
    for (const Neuron& neuron : network.hidden) {
        print_neuron(neuron);
    }
    print_neuron(network.output);
    for (std::size_t i = 0; i < count; ++i) {
        std::cout << network.predict_output(samples[i].features)
                  << (i + 1 < count ? ' ' : '\n');
    }
}
