// Drzewo decyzyjne ID3: dzieli przykłady według przyrostu informacji.
// Wejście: n, d, q, liczby wartości cech, n przykładów z etykietą i q zapytań.
// Wyjście: drzewo w zapisie nawiasowym, a pod nim etykiety dla zapytań.
#include <algorithm>
#include <cmath>
#include <cstddef>
#include <iostream>
#include <limits>
#include <map>
#include <set>
#include <vector>

constexpr double EPSILON = 1e-9;

struct Sample {
    std::vector<int> features;
    int label;
};

// Podzbiory przechowują wskaźniki, żeby nie kopiować cech.
using Subset = std::vector<const Sample*>;

// Liść nie ma dzieci ani cechy.
struct Node {
    int label;
    int feature = -1;
    std::vector<Node> children{};
};

std::map<int, int> count_labels(const Subset& samples) {
    std::map<int, int> counts;
    for (const Sample* sample : samples) {
        ++counts[sample->label];
    }
    return counts;
}

double compute_entropy(const Subset& samples) {
    double entropy = 0;
    for (const auto& [label, count] : count_labels(samples)) {
        const double share = static_cast<double>(count) / samples.size();
        entropy -= share * std::log2(share);
    }
    return entropy;
}

std::map<int, Subset> split_samples(const Subset& samples, int feature) {
    std::map<int, Subset> parts;
    for (const Sample* sample : samples) {
        parts[sample->features[feature]].push_back(sample);
    }
    return parts;
}

// Największy przyrost daje cecha o najmniejszej entropii warunkowej.
int choose_feature(const Subset& samples, const std::set<int>& unused) {
    int best_feature = -1;
    double best_entropy = std::numeric_limits<double>::infinity();
    for (int feature : unused) {
        double entropy = 0;
        for (const auto& [value, part] : split_samples(samples, feature)) {
            entropy += compute_entropy(part) * part.size() / samples.size();
        }
        // Dzięki tolerancji o remisie nie rozstrzygają błędy zaokrągleń.
        if (entropy < best_entropy - EPSILON) {
            best_feature = feature;
            best_entropy = entropy;
        }
    }
    return best_feature;
}

Node build_decision_tree(const Subset& samples,
                         const std::vector<int>& value_counts,
                         std::set<int> unused) {
    const std::map<int, int> counts = count_labels(samples);
    const auto is_rarer = [](auto a, auto b) { return a.second < b.second; };
    const int majority =
        std::max_element(counts.begin(), counts.end(), is_rarer)->first;
    if (counts.size() == 1 || unused.empty()) {
        return Node{majority};
    }

    Node node{majority, choose_feature(samples, unused)};
    unused.erase(node.feature);
    node.children.assign(value_counts[node.feature], Node{majority});
    for (const auto& [value, part] : split_samples(samples, node.feature)) {
        node.children[value] = build_decision_tree(part, value_counts, unused);
    }
    return node;
}

int predict_label(const Node& node, const std::vector<int>& features) {
    if (node.children.empty()) {
        return node.label;
    }
    return predict_label(node.children[features[node.feature]], features);
}

std::ostream& operator<<(std::ostream& output, const Node& node) {
    if (node.children.empty()) {
        return output << node.label;
    }
    output << 'x' << node.feature << '(' << node.children[0];
    for (std::size_t value = 1; value < node.children.size(); ++value) {
        output << ' ' << node.children[value];
    }
    return output << ')';
}

std::vector<int> read_integers(int length) {
    std::vector<int> values(length);
    for (int& value : values) {
        std::cin >> value;
    }
    return values;
}

int main() {
    int count = 0;
    int dimension = 0;
    int query_count = 0;
    std::cin >> count >> dimension >> query_count;
    const std::vector<int> value_counts = read_integers(dimension);
    std::vector<Sample> samples(count);
    Subset all_samples;
    for (Sample& sample : samples) {
        sample.features = read_integers(dimension);
        std::cin >> sample.label;
        all_samples.push_back(&sample);
    }
    std::set<int> unused;
    for (int feature = 0; feature < dimension; ++feature) {
        unused.insert(feature);
    }

    const Node root = build_decision_tree(all_samples, value_counts, unused);

    std::cout << root << '\n';
    for (int i = 0; i < query_count; ++i) {
        std::cout << predict_label(root, read_integers(dimension)) << '\n';
    }
}
