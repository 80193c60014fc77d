// Algorytm Dijkstry: najkrótsze ścieżki ze źródła s przy nieujemnych wagach.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: odległości od s (lub INF), a pod nimi ścieżka do n - 1 (lub BRAK).
#include <algorithm>
#include <functional>
#include <iostream>
#include <limits>
#include <queue>
#include <string>
#include <utility>
#include <vector>

constexpr long long INF = std::numeric_limits<long long>::max();
constexpr int NONE = -1;

struct Edge {
    int target;
    long long weight;
};

using Graph = std::vector<std::vector<Edge>>;

struct ShortestPaths {
    std::vector<long long> distances;
    std::vector<int> previous;
};

ShortestPaths dijkstra(const Graph& graph, int source) {
    std::vector<long long> distances(graph.size(), INF);
    std::vector<int> previous(graph.size(), NONE);
    // Bez std::greater kolejka wydawałaby największą odległość.
    using Entry = std::pair<long long, int>;
    std::priority_queue<Entry, std::vector<Entry>, std::greater<>> queue;
    distances[source] = 0;
    queue.emplace(0, source);
    while (!queue.empty()) {
        const auto [distance, u] = queue.top();
        queue.pop();
        // Nieaktualny wpis: do u znaleźliśmy już krótszą ścieżkę.
        if (distance > distances[u]) {
            continue;
        }
        for (const auto& [v, weight] : graph[u]) {
            const long long candidate = distance + weight;
            if (candidate < distances[v]) {
                distances[v] = candidate;
                previous[v] = u;
                queue.emplace(candidate, v);
            }
        }
    }
    return {std::move(distances), std::move(previous)};
}

// Cel musi być osiągalny ze źródła.
std::vector<int> restore_path(const std::vector<int>& previous, int target) {
    std::vector<int> path;
    for (int v = target; v != NONE; v = previous[v]) {
        path.push_back(v);
    }
    std::reverse(path.begin(), path.end());
    return path;
}

int main() {
    std::ios::sync_with_stdio(false);
    int n, m, source;
    std::cin >> n >> m >> source;
    Graph graph(n);
    for (int i = 0; i < m; ++i) {
        int u, v;
        long long weight;
        std::cin >> u >> v >> weight;
        graph[u].push_back({v, weight});
    }

    const auto [distances, previous] = dijkstra(graph, source);

    for (int v = 0; v < n; ++v) {
        const long long distance = distances[v];
        std::cout << (distance == INF ? "INF" : std::to_string(distance));
        std::cout << (v < n - 1 ? ' ' : '\n');
    }
    if (distances[n - 1] == INF) {
        std::cout << "BRAK\n";
    } else {
        for (const int v : restore_path(previous, n - 1)) {
            std::cout << v << (v < n - 1 ? ' ' : '\n');
        }
    }
}
