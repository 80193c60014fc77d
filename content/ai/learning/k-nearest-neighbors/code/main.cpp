// Metoda k najbliższych sąsiadów: klasyfikacja przez głosowanie.
// Wejście: n, d, k, q, potem n przykładów (d cech, etykieta) i q zapytań.
// Wyjście: etykieta dla każdego zapytania.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <unordered_map>
#include <utility>
#include <vector>

using Features = std::vector<long long>;

struct Sample {
    Features features;
    int label;
};

long long compute_squared_distance(const Features& a, const Features& b) {
    long long sum = 0;
    for (std::size_t j = 0; j < a.size(); ++j) {
        sum += (a[j] - b[j]) * (a[j] - b[j]);
    }
    return sum;
}

int classify_by_neighbors(const std::vector<Sample>& samples, std::size_t k,
                          const Features& query) {
    // Pary (odległość, indeks): przy remisie decyduje kolejność w danych.
    std::vector<std::pair<long long, std::size_t>> ranking(samples.size());
    for (std::size_t i = 0; i < samples.size(); ++i) {
        ranking[i] = {compute_squared_distance(samples[i].features, query), i};
    }
    std::partial_sort(ranking.begin(), ranking.begin() + k, ranking.end());

    std::vector<int> labels(k);
    std::unordered_map<int, int> votes;
    for (std::size_t i = 0; i < k; ++i) {
        labels[i] = samples[ranking[i].second].label;
        ++votes[labels[i]];
    }
    // Z etykiet o równej liczbie głosów wygrywa pierwsza, czyli bliższa.
    return *std::max_element(
        labels.begin(), labels.end(),
        [&votes](int a, int b) { return votes[a] < votes[b]; });
}

Features read_features(std::size_t dimension) {
    Features features(dimension);
    for (long long& value : features) {
        std::cin >> value;
    }
    return features;
}

int main() {
    std::size_t count = 0;
    std::size_t dimension = 0;
    std::size_t k = 0;
    std::size_t query_count = 0;
    std::cin >> count >> dimension >> k >> query_count;
    std::vector<Sample> samples(count);
    for (Sample& sample : samples) {
        sample.features = read_features(dimension);
        std::cin >> sample.label;
    }

    for (std::size_t i = 0; i < query_count; ++i) {
        const Features query = read_features(dimension);
        std::cout << classify_by_neighbors(samples, k, query) << '\n';
    }
}
