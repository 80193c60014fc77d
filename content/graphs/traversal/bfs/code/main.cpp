// Przeszukiwanie wszerz: najkrótsze ścieżki ze źródła s w grafie bez wag.
// Wejście: n, m i s, a potem m krawędzi nieskierowanych u v.
// Wyjście: kolejność, odległości (lub INF) i ścieżka do n - 1 (lub BRAK).
#include <algorithm>
#include <iostream>
#include <limits>
#include <queue>
#include <string>
#include <utility>
#include <vector>

constexpr int INF = std::numeric_limits<int>::max();
constexpr int NONE = -1;

using Graph = std::vector<std::vector<int>>;

struct SearchResult {
    std::vector<int> order;
    std::vector<int> distances;
    std::vector<int> previous;
};

SearchResult bfs(const Graph& graph, int source) {
    std::vector<int> order;
    std::vector<int> distances(graph.size(), INF);
    std::vector<int> previous(graph.size(), NONE);
    std::queue<int> queue;
    distances[source] = 0;
    queue.push(source);
    while (!queue.empty()) {
        const int u = queue.front();
        queue.pop();
        order.push_back(u);
        for (const int v : graph[u]) {
            if (distances[v] == INF) {
                // Oznaczamy v od razu, żeby trafił do kolejki tylko raz.
                distances[v] = distances[u] + 1;
                previous[v] = u;
                queue.push(v);
            }
        }
    }
    return {std::move(order), std::move(distances), std::move(previous)};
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

void print_values(const std::vector<int>& values) {
    const char* separator = "";
    for (const int value : values) {
        std::cout << separator;
        std::cout << (value == INF ? "INF" : std::to_string(value));
        separator = " ";
    }
    std::cout << '\n';
}

int main() {
    std::ios::sync_with_stdio(false);
    int n, m, source;
    std::cin >> n >> m >> source;
    Graph graph(n);
    for (int i = 0; i < m; ++i) {
        int u, v;
        std::cin >> u >> v;
        graph[u].push_back(v);
        graph[v].push_back(u);
    }

    const auto [order, distances, previous] = bfs(graph, source);

    print_values(order);
    print_values(distances);
    if (distances[n - 1] == INF) {
        std::cout << "BRAK\n";
    } else {
        print_values(restore_path(previous, n - 1));
    }
}
