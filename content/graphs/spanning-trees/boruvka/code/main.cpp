// Algorytm Borůvki: minimalne drzewo rozpinające budowane fazami.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
// Wyjście: waga drzewa i jego krawędzie albo BRAK dla grafu niespójnego.
#include <cstddef>
#include <iostream>
#include <numeric>
#include <utility>
#include <vector>

struct Edge {
    int u;
    int v;
    long long weight;
};

// Zbiory rozłączne z kompresją ścieżki i łączeniem według rozmiaru.
class UnionFind {
public:
    explicit UnionFind(int n) : parents_(n), sizes_(n, 1) {
        std::iota(parents_.begin(), parents_.end(), 0);
    }

    int find_root(int v) {
        if (parents_[v] != v) {
            parents_[v] = find_root(parents_[v]);
        }
        return parents_[v];
    }

    // Zwraca false, gdy u i v już były w jednym zbiorze.
    bool unite_sets(int u, int v) {
        int a = find_root(u);
        int b = find_root(v);
        if (a == b) {
            return false;
        }
        if (sizes_[a] < sizes_[b]) {
            std::swap(a, b);
        }
        parents_[b] = a;
        sizes_[a] += sizes_[b];
        return true;
    }

private:
    std::vector<int> parents_;
    std::vector<int> sizes_;
};

// Podaje dla reprezentanta najlżejszą krawędź wychodzącą z jego składowej.
std::vector<const Edge*> select_lightest_edges(const std::vector<int>& roots,
                                               const std::vector<Edge>& edges) {
    std::vector<const Edge*> lightest(roots.size(), nullptr);
    for (const Edge& edge : edges) {
        if (roots[edge.u] == roots[edge.v]) {
            continue;
        }
        for (const int root : {roots[edge.u], roots[edge.v]}) {
            // Przy remisie zostaje krawędź wcześniejsza na liście.
            if (!lightest[root] || edge.weight < lightest[root]->weight) {
                lightest[root] = &edge;
            }
        }
    }
    return lightest;
}

// Dla grafu niespójnego zwraca las, czyli mniej niż n - 1 krawędzi.
std::vector<Edge> boruvka(int n, const std::vector<Edge>& edges) {
    UnionFind sets(n);
    std::vector<int> roots(n);
    std::vector<Edge> tree;
    std::size_t previous_size;
    do {
        previous_size = tree.size();
        for (int v = 0; v < n; ++v) {
            roots[v] = sets.find_root(v);
        }
        for (const Edge* edge : select_lightest_edges(roots, edges)) {
            // Krawędź wybraną przez obie składowe dodajemy tylko raz.
            if (edge && sets.unite_sets(edge->u, edge->v)) {
                tree.push_back(*edge);
            }
        }
    } while (tree.size() > previous_size);
    return tree;
}

int main() {
    std::ios::sync_with_stdio(false);
    int n, m;
    std::cin >> n >> m;
    std::vector<Edge> edges(m);
    for (auto& [u, v, weight] : edges) {
        std::cin >> u >> v >> weight;
    }

    const std::vector<Edge> tree = boruvka(n, edges);

    if (static_cast<int>(tree.size()) < n - 1) {
        std::cout << "BRAK\n";
        return 0;
    }
    long long total_weight = 0;
    for (const Edge& edge : tree) {
        total_weight += edge.weight;
    }
    std::cout << total_weight << '\n';
    for (const auto& [u, v, weight] : tree) {
        std::cout << u << ' ' << v << ' ' << weight << '\n';
    }
}
