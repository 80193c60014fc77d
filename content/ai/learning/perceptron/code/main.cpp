// Perceptron: uczy się wag rozdzielających przykłady dwóch klas.
// Wejście: n, d, limit epok, potem n przykładów (d cech, etykieta 1 lub -1).
// Wyjście: TAK lub NIE (czy była epoka bez błędu), a pod spodem d + 1 wag.
#include <cstddef>
#include <iostream>
#include <numeric>
#include <vector>

struct Sample {
    std::vector<long long> features;
    int label;
};

struct Perceptron {
    long long bias = 0;
    std::vector<long long> weights;

    explicit Perceptron(std::size_t dimension) : weights(dimension) {}

    // Wynik dodatni oznacza klasę 1.
    long long compute_score(const std::vector<long long>& features) const {
        return std::inner_product(weights.begin(), weights.end(),
                                  features.begin(), bias);
    }

    void update_weights(const Sample& sample) {
        // Wyraz wolny to waga cechy stale równej 1.
        bias += sample.label;
        for (std::size_t j = 0; j < weights.size(); ++j) {
            weights[j] += sample.label * sample.features[j];
        }
    }

    // Zwraca prawdę, jeśli któraś epoka minęła bez błędu.
    bool train(const std::vector<Sample>& samples, int epoch_limit) {
        for (int epoch = 0; epoch < epoch_limit; ++epoch) {
            bool has_mistake = false;
            for (const Sample& sample : samples) {
                // Zero też jest błędem, inaczej zerowe wagi by się nie ruszyły.
                if (sample.label * compute_score(sample.features) <= 0) {
                    update_weights(sample);
                    has_mistake = true;
                }
            }
            if (!has_mistake) {
                return true;
            }
        }
        return false;
    }
};

int main() {
    std::size_t count = 0;
    std::size_t dimension = 0;
    int epoch_limit = 0;
    std::cin >> count >> dimension >> epoch_limit;
    std::vector<Sample> samples(count);
    for (auto& [features, label] : samples) {
        features.resize(dimension);
        for (long long& value : features) {
            std::cin >> value;
        }
        std::cin >> label;
    }

    Perceptron perceptron(dimension);
    const bool has_converged = perceptron.train(samples, epoch_limit);

    std::cout << (has_converged ? "TAK" : "NIE") << '\n' << perceptron.bias;
    for (long long weight : perceptron.weights) {
        std::cout << ' ' << weight;
    }
    std::cout << '\n';
}
