// Algorytm Kosaraju: wyznacza silnie spójne składowe dwoma przeszukiwaniami.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: liczba składowych, a pod nią numer składowej każdego wierzchołka.
#include <algorithm>
#include <iostream>
#include <vector>

using Graph = std::vector<std::vector<int>>;

constexpr int UNASSIGNED = -1;

struct Partition {
    int count;
    std::vector<int> components; // Numery nadane w porządku topologicznym.
};

void visit_vertex(const Graph& graph, int u, std::vector<bool>& visited,
                  std::vector<int>& order) {
    visited[u] = true;
    for (const int v : graph[u]) {
        if (!visited[v]) {
            visit_vertex(graph, v, visited, order);
        }
    }
    order.push_back(u);
}

Graph transpose_graph(const Graph& graph) {
    const int n = static_cast<int>(graph.size());
    Graph transposed(n);
    for (int u = 0; u < n; ++u) {
        for (const int v : graph[u]) {
            transposed[v].push_back(u);
        }
    }
    return transposed;
}

void assign_component(const Graph& transposed, int u, int label,
                      std::vector<int>& components) {
    components[u] = label;
    for (const int v : transposed[u]) {
        if (components[v] == UNASSIGNED) {
            assign_component(transposed, v, label, components);
        }
    }
}

Partition find_scc_kosaraju(const Graph& graph) {
    const int n = static_cast<int>(graph.size());
    std::vector<bool> visited(n);
    std::vector<int> order;
    for (int u = 0; u < n; ++u) {
        if (!visited[u]) {
            visit_vertex(graph, u, visited, order);
        }
    }

    // Przy tej kolejności startów odwrócona krawędź może wyprowadzić
    // ze składowej tylko do takiej, która ma już numer.
    std::reverse(order.begin(), order.end());
    const Graph transposed = transpose_graph(graph);
    std::vector<int> components(n, UNASSIGNED);
    int count = 0;
    for (const int u : order) {
        if (components[u] == UNASSIGNED) {
            assign_component(transposed, u, count, components);
            ++count;
        }
    }
    return {count, components};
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

    const auto [count, components] = find_scc_kosaraju(graph);

    std::cout << count << '\n';
    for (int v = 0; v < n; ++v) {
        std::cout << components[v] << (v + 1 < n ? ' ' : '\n');
    }
}
