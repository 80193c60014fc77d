// BFS 0-1: odległości od źródła s w grafie o wagach 0 i 1.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: odległości kolejnych wierzchołków (lub INF) w jednym wierszu.
#include <deque>
#include <iostream>
#include <limits>
#include <string>
#include <utility>
#include <vector>

constexpr int INF = std::numeric_limits<int>::max();

struct Edge {
    int target;
    int weight;
};

using Graph = std::vector<std::vector<Edge>>;

std::vector<int> zero_one_bfs(const Graph& graph, int source) {
    std::vector<int> distances(graph.size(), INF);
    distances[source] = 0;
    // Odległości w kolejce nie maleją i różnią się najwyżej o 1.
    std::deque<std::pair<int, int>> queue;
    queue.emplace_back(0, source);
    while (!queue.empty()) {
        const auto [distance, u] = queue.front();
        queue.pop_front();
        // Ten wpis wyprzedziła już para z mniejszą odległością.
        if (distance > distances[u]) {
            continue;
        }
        for (const auto& [v, weight] : graph[u]) {
            const int candidate = distance + weight;
            if (candidate < distances[v]) {
                distances[v] = candidate;
                if (weight == 0) {
                    queue.emplace_front(candidate, v);
                } else {
                    queue.emplace_back(candidate, v);
                }
            }
        }
    }
    return distances;
}

int main() {
    std::ios::sync_with_stdio(false);
    int n, m, source;
    std::cin >> n >> m >> source;
    Graph graph(n);
    for (int i = 0; i < m; ++i) {
        int u, v, weight;
        std::cin >> u >> v >> weight;
        graph[u].push_back({v, weight});
    }

    const std::vector<int> distances = zero_one_bfs(graph, source);

    for (int v = 0; v < n; ++v) {
        const int distance = distances[v];
        std::cout << (distance == INF ? "INF" : std::to_string(distance));
        std::cout << (v < n - 1 ? ' ' : '\n');
    }
}
