// Sortowanie topologiczne algorytmem Kahna: każda krawędź ma biec naprzód.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: wierzchołki w porządku topologicznym albo BRAK, gdy jest cykl.
#include <iostream>
#include <optional>
#include <queue>
#include <vector>

using Graph = std::vector<std::vector<int>>;

std::optional<std::vector<int>> topological_sort(const Graph& graph) {
    const int n = static_cast<int>(graph.size());
    std::vector<int> in_degrees(n, 0);
    for (const auto& neighbors : graph) {
        for (const int v : neighbors) {
            ++in_degrees[v];
        }
    }
    std::queue<int> queue;
    for (int v = 0; v < n; ++v) {
        if (in_degrees[v] == 0) {
            queue.push(v);
        }
    }
    std::vector<int> order;
    while (!queue.empty()) {
        const int u = queue.front();
        queue.pop();
        order.push_back(u);
        for (const int v : graph[u]) {
            --in_degrees[v];
            // Zero oznacza, że wszystkie poprzedniki v są już w wyniku.
            if (in_degrees[v] == 0) {
                queue.push(v);
            }
        }
    }
    // Wierzchołki cyklu nigdy nie trafiają do kolejki.
    if (order.size() < graph.size()) {
        return std::nullopt;
    }
    return order;
}

int main() {
    std::ios::sync_with_stdio(false);
    int n, m;
    std::cin >> n >> m;
    Graph graph(n);
    for (int i = 0; i < m; ++i) {
        int u, v;
        std::cin >> u >> v;
        graph[u].push_back(v);
    }

    if (const auto order = topological_sort(graph)) {
        for (const int v : *order) {
            std::cout << v << (v == order->back() ? '\n' : ' ');
        }
    } else {
        std::cout << "BRAK\n";
    }
}
