// Algorytm Edmondsa-Karpa: maksymalny przepływ i minimalny przekrój sieci.
// Wejście: n, m, źródło s i ujście t, a potem m krawędzi skierowanych u v c.
// Wyjście: wartość przepływu, a pod nią strona przekroju zawierająca źródło.
#include <algorithm>
#include <iostream>
#include <limits>
#include <queue>
#include <vector>

class EdmondsKarp {
public:
    explicit EdmondsKarp(int vertex_count) : adjacency(vertex_count) {}

    void add_edge(int u, int v, long long capacity) {
        const int e = static_cast<int>(edges.size());
        adjacency[u].push_back(e);
        adjacency[v].push_back(e + 1);
        edges.push_back({v, capacity});
        edges.push_back({u, 0});
    }

    long long find_max_flow(int source, int sink) {
        long long value = 0;
        while (true) {
            const std::vector<int> path = find_path(source, sink);
            if (path.empty()) {
                return value;
            }
            long long amount = std::numeric_limits<long long>::max();
            for (const int e : path) {
                amount = std::min(amount, edges[e].residual);
            }
            for (const int e : path) {
                edges[e].residual -= amount;
                edges[e ^ 1].residual += amount;
            }
            value += amount;
        }
    }

    // Wywołana po find_max_flow wyznacza minimalny przekrój.
    std::vector<int> find_source_side(int source) const {
        const std::vector<int> parent_edges = find_parent_edges(source);
        std::vector<int> side;
        for (int v = 0; v < static_cast<int>(adjacency.size()); ++v) {
            if (v == source || parent_edges[v] != NONE) {
                side.push_back(v);
            }
        }
        return side;
    }

private:
    static constexpr int NONE = -1;

    struct Edge {
        int target;
        long long residual;
    };

    std::vector<std::vector<int>> adjacency;
    // Krawędzie leżą parami: przeciwna do e ma numer e ^ 1.
    std::vector<Edge> edges;

    // BFS: którą krawędzią dotarliśmy do każdego wierzchołka.
    std::vector<int> find_parent_edges(int source) const {
        std::vector<int> parent_edges(adjacency.size(), NONE);
        std::queue<int> queue;
        queue.push(source);
        while (!queue.empty()) {
            const int u = queue.front();
            queue.pop();
            for (const int e : adjacency[u]) {
                const auto [v, residual] = edges[e];
                if (residual > 0 && v != source && parent_edges[v] == NONE) {
                    parent_edges[v] = e;
                    queue.push(v);
                }
            }
        }
        return parent_edges;
    }

    // Krawędzie ścieżki, od końca. Pusty wynik oznacza brak ścieżki.
    std::vector<int> find_path(int source, int sink) const {
        const std::vector<int> parent_edges = find_parent_edges(source);
        std::vector<int> path;
        int e = parent_edges[sink];
        while (e != NONE) {
            path.push_back(e);
            e = parent_edges[edges[e ^ 1].target];
        }
        return path;
    }
};

int main() {
    std::ios::sync_with_stdio(false);
    int n, m, source, sink;
    std::cin >> n >> m >> source >> sink;
    EdmondsKarp network(n);
    for (int i = 0; i < m; ++i) {
        int u, v;
        long long capacity;
        std::cin >> u >> v >> capacity;
        network.add_edge(u, v, capacity);
    }

    std::cout << network.find_max_flow(source, sink) << '\n';
    const std::vector<int> side = network.find_source_side(source);
    for (const int v : side) {
        std::cout << v << (v == side.back() ? '\n' : ' ');
    }
}
