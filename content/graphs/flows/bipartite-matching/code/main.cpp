// Algorytm Kuhna: najliczniejsze skojarzenie w grafie dwudzielnym.
// Wejście: rozmiary stron a i b oraz m, potem m krawędzi u v (lewy, prawy).
// Wyjście: liczba par, a pod nią para każdego prawego wierzchołka lub -1.
#include <algorithm>
#include <iostream>
#include <vector>

constexpr int FREE = -1;

// Prawi sąsiedzi każdego lewego wierzchołka.
using Graph = std::vector<std::vector<int>>;

bool try_augment(const Graph& graph, int u, std::vector<int>& partners,
                 std::vector<bool>& visited) {
    for (const int v : graph[u]) {
        if (visited[v]) {
            continue;
        }
        visited[v] = true;
        // Zajęte v dostaniemy, jeśli jego para znajdzie inne miejsce.
        const int partner = partners[v];
        if (partner == FREE || try_augment(graph, partner, partners, visited)) {
            partners[v] = u;
            return true;
        }
    }
    return false;
}

// Zwraca pary prawych wierzchołków.
std::vector<int> find_maximum_matching(const Graph& graph, int right_count) {
    std::vector<int> partners(right_count, FREE);
    for (int u = 0; u < static_cast<int>(graph.size()); ++u) {
        std::vector<bool> visited(right_count);
        try_augment(graph, u, partners, visited);
    }
    return partners;
}

int main() {
    std::ios::sync_with_stdio(false);
    int left_count, right_count, m;
    std::cin >> left_count >> right_count >> m;
    Graph graph(left_count);
    for (int i = 0; i < m; ++i) {
        int u, v;
        std::cin >> u >> v;
        graph[u].push_back(v);
    }

    const std::vector<int> partners = find_maximum_matching(graph, right_count);

    const auto free_count = std::count(partners.begin(), partners.end(), FREE);
    std::cout << right_count - free_count << '\n';
    for (int v = 0; v < right_count; ++v) {
        std::cout << partners[v] << (v + 1 < right_count ? ' ' : '\n');
    }
}
