// Algorytm Johnsona: odległości między wszystkimi parami przy dowolnych wagach.
// Wejście: n i m, a potem m krawędzi skierowanych u v w.
// Wyjście: macierz odległości (INF to brak ścieżki) albo UJEMNY CYKL.
#include <functional>
#include <iostream>
#include <limits>
#include <optional>
#include <queue>
#include <string>
#include <utility>
#include <vector>

constexpr long long INF = std::numeric_limits<long long>::max();

struct Edge {
    int target;
    long long weight;
};

using Graph = std::vector<std::vector<Edge>>;
using Distances = std::vector<long long>;

// Algorytm Bellmana-Forda. Początkowe zera zastępują dodatkowe źródło.
std::optional<Distances> find_potentials(const Graph& graph) {
    const int n = static_cast<int>(graph.size());
    Distances h(n, 0);
    for (int pass = 1; pass <= n; ++pass) {
        bool has_changed = false;
        for (int u = 0; u < n; ++u) {
            for (const auto& [v, weight] : graph[u]) {
                if (h[u] + weight < h[v]) {
                    h[v] = h[u] + weight;
                    has_changed = true;
                }
            }
        }
        if (!has_changed) {
            return h;
        }
    }
    return std::nullopt;
}

Distances dijkstra(const Graph& graph, int source) {
    Distances distances(graph.size(), INF);
    using Entry = std::pair<long long, int>;
    std::priority_queue<Entry, std::vector<Entry>, std::greater<>> queue;
    distances[source] = 0;
    queue.emplace(0, source);
    while (!queue.empty()) {
        const auto [distance, u] = queue.top();
        queue.pop();
        if (distance > distances[u]) {
            continue;
        }
        for (const auto& [v, weight] : graph[u]) {
            if (distance + weight < distances[v]) {
                distances[v] = distance + weight;
                queue.emplace(distances[v], v);
            }
        }
    }
    return distances;
}

// Wynik jest pusty, gdy graf ma ujemny cykl.
std::optional<std::vector<Distances>> johnson(const Graph& graph) {
    const auto potentials = find_potentials(graph);
    if (!potentials) {
        return std::nullopt;
    }
    const Distances& h = *potentials;
    const int n = static_cast<int>(graph.size());
    Graph reweighted = graph;
    for (int u = 0; u < n; ++u) {
        for (auto& [v, weight] : reweighted[u]) {
            weight += h[u] - h[v];
        }
    }
    std::vector<Distances> matrix(n);
    for (int u = 0; u < n; ++u) {
        matrix[u] = dijkstra(reweighted, u);
        // Każda ścieżka z u do v zmieniła długość o h[u] - h[v].
        for (int v = 0; v < n; ++v) {
            if (matrix[u][v] != INF) {
                matrix[u][v] -= h[u] - h[v];
            }
        }
    }
    return matrix;
}

int main() {
    std::ios::sync_with_stdio(false);
    int n, m;
    std::cin >> n >> m;
    Graph graph(n);
    for (int i = 0; i < m; ++i) {
        int u, v;
        long long weight;
        std::cin >> u >> v >> weight;
        graph[u].push_back({v, weight});
    }

    const auto matrix = johnson(graph);

    if (!matrix) {
        std::cout << "UJEMNY CYKL\n";
        return 0;
    }
    for (const Distances& row : *matrix) {
        for (int v = 0; v < n; ++v) {
            std::cout << (row[v] == INF ? "INF" : std::to_string(row[v]));
            std::cout << (v < n - 1 ? ' ' : '\n');
        }
    }
}
