// Izomorfizm drzew: sprawdza, czy dwa drzewa bez korzeni mają ten sam kształt.
// Wejście: q, a potem q par drzew; każde drzewo to n oraz n - 1 krawędzi.
// Wyjście: TAK albo NIE dla każdej pary.
#include <algorithm>
#include <iostream>
#include <map>
#include <utility>
#include <vector>

constexpr int NONE = -1;

using Tree = std::vector<std::vector<int>>;
// Posortowanym etykietom dzieci przypisuje etykietę ich rodzica.
using Shapes = std::map<std::vector<int>, int>;

int label_shape(std::vector<int> child_labels, Shapes& shapes) {
    std::sort(child_labels.begin(), child_labels.end());
    const int next_label = static_cast<int>(shapes.size());
    // Jeśli klucz już istnieje, try_emplace zostawia jego etykietę.
    const auto entry = shapes.try_emplace(child_labels, next_label).first;
    return entry->second;
}

int label_subtree(const std::vector<int>& neighbors,
                  const std::vector<int>& labels, Shapes& shapes) {
    std::vector<int> child_labels;
    for (const int v : neighbors) {
        // Dzieci to sąsiedzi usunięci wcześniej: tylko oni mają etykiety.
        if (labels[v] != NONE) {
            child_labels.push_back(labels[v]);
        }
    }
    return label_shape(std::move(child_labels), shapes);
}

int label_tree(const Tree& tree, Shapes& shapes) {
    const int n = static_cast<int>(tree.size());
    std::vector<int> degrees(n);
    std::vector<int> labels(n, NONE);
    std::vector<int> leaves;
    for (int v = 0; v < n; ++v) {
        degrees[v] = static_cast<int>(tree[v].size());
        if (degrees[v] <= 1) {
            leaves.push_back(v);
        }
    }
    int remaining_count = n;
    while (remaining_count > 2) {
        std::vector<int> next_leaves;
        for (const int leaf : leaves) {
            labels[leaf] = label_subtree(tree[leaf], labels, shapes);
            --remaining_count;
            for (const int v : tree[leaf]) {
                --degrees[v];
                if (degrees[v] == 1) {
                    next_leaves.push_back(v);
                }
            }
        }
        leaves = std::move(next_leaves);
    }
    // Zostało centrum. Jego wierzchołki są dziećmi sztucznego korzenia.
    std::vector<int> center_labels;
    for (const int v : leaves) {
        center_labels.push_back(label_subtree(tree[v], labels, shapes));
    }
    return label_shape(std::move(center_labels), shapes);
}

bool are_isomorphic(const Tree& first, const Tree& second) {
    // Etykiety wolno porównywać tylko wtedy, gdy pochodzą z jednego słownika.
    Shapes shapes;
    const int first_label = label_tree(first, shapes);
    return first_label == label_tree(second, shapes);
}

Tree read_tree() {
    int n;
    std::cin >> n;
    Tree tree(n);
    for (int i = 0; i < n - 1; ++i) {
        int u, v;
        std::cin >> u >> v;
        tree[u].push_back(v);
        tree[v].push_back(u);
    }
    return tree;
}

int main() {
    std::ios::sync_with_stdio(false);
    int q;
    std::cin >> q;
    for (int i = 0; i < q; ++i) {
        const Tree first = read_tree();
        const Tree second = read_tree();
        std::cout << (are_isomorphic(first, second) ? "TAK" : "NIE") << '\n';
    }
}
