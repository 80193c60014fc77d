// Algorytm Kruskala: minimalne drzewo rozpinające z posortowanych krawędzi.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
// Wyjście: waga drzewa i jego krawędzie albo BRAK dla grafu niespójnego.
#include <algorithm>
#include <iostream>
#include <numeric>
#include <utility>
#include <vector>

struct Edge {
    int u;
    int v;
    long long weight;
};

class UnionFind {
public:
    explicit UnionFind(int n) : parents_(n), sizes_(n, 1) {
        std::iota(parents_.begin(), parents_.end(), 0);
    }

    // Łączenie według rozmiaru ogranicza głębokość rekurencji do log n.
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

// Dla grafu niespójnego zwraca las, czyli mniej niż n - 1 krawędzi.
std::vector<Edge> kruskal(int n, std::vector<Edge> edges) {
    std::sort(edges.begin(), edges.end(),
              [](const Edge& a, const Edge& b) { return a.weight < b.weight; });
    UnionFind sets(n);
    std::vector<Edge> tree;
    for (const Edge& edge : edges) {
        // Krawędź wewnątrz jednego zbioru zamknęłaby cykl.
        if (sets.unite_sets(edge.u, edge.v)) {
            tree.push_back(edge);
            if (static_cast<int>(tree.size()) == n - 1) {
                break;
            }
        }
    }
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

    const std::vector<Edge> tree = kruskal(n, std::move(edges));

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
