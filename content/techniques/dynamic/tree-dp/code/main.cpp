// Programowanie dynamiczne na drzewie: zbiór niezależny o największej wadze.
// Wejście: n (co najmniej 1), wagi n wierzchołków i n - 1 krawędzi u v.
// Wyjście: największa suma wag, a pod nią wybrane wierzchołki, rosnąco.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <vector>

using AdjacencyLists = std::vector<std::vector<int>>;

constexpr int root = 0;
constexpr int no_parent = -1;

struct RootedTree {
    std::vector<int> order; // Kolejność przeszukiwania wszerz.
    std::vector<int> parents;
};

struct IndependentSet {
    long long weight;
    std::vector<int> vertices;
};

RootedTree root_tree(const AdjacencyLists& neighbors) {
    RootedTree tree{{root}, std::vector<int>(neighbors.size(), no_parent)};
    for (std::size_t i = 0; i < tree.order.size(); ++i) {
        const int v = tree.order[i];
        for (const int u : neighbors[v]) {
            if (u != tree.parents[v]) {
                tree.parents[u] = v;
                tree.order.push_back(u);
            }
        }
    }
    return tree;
}

IndependentSet find_independent_set(const AdjacencyLists& neighbors,
                                    const std::vector<long long>& weights) {
    const int n = static_cast<int>(weights.size());
    const auto [order, parents] = root_tree(neighbors);
    std::vector<long long> with_vertex = weights;
    std::vector<long long> without_vertex(n);
    // Od liści: gdy u dolicza się do rodzica, ma już sumy swoich dzieci.
    for (int i = n - 1; i > 0; --i) {
        const int u = order[i];
        const int v = parents[u];
        with_vertex[v] += without_vertex[u];
        without_vertex[v] += std::max(with_vertex[u], without_vertex[u]);
    }

    // Od korzenia: wybór ma tylko dziecko pominiętego rodzica.
    std::vector<bool> selected(n);
    for (const int u : order) {
        if (u == root || !selected[parents[u]]) {
            selected[u] = with_vertex[u] > without_vertex[u];
        }
    }
    IndependentSet best{std::max(with_vertex[root], without_vertex[root]), {}};
    for (int v = 0; v < n; ++v) {
        if (selected[v]) {
            best.vertices.push_back(v);
        }
    }
    return best;
}

int main() {
    int n = 0;
    std::cin >> n;
    std::vector<long long> weights(n);
    for (long long& weight : weights) {
        std::cin >> weight;
    }
    AdjacencyLists neighbors(n);
    for (int i = 1; i < n; ++i) {
        int u = 0;
        int v = 0;
        std::cin >> u >> v;
        neighbors[u].push_back(v);
        neighbors[v].push_back(u);
    }

    const auto [weight, vertices] = find_independent_set(neighbors, weights);

    std::cout << weight << '\n';
    for (std::size_t i = 0; i < vertices.size(); ++i) {
        std::cout << (i > 0 ? " " : "") << vertices[i];
    }
    std::cout << '\n';
}
