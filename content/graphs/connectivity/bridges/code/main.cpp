// Mosty: znajduje krawędzie, których usunięcie rozdziela ich końce.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba mostów i mosty w kolejności wczytania, po jednym w wierszu.
#include <algorithm>
#include <iostream>
#include <vector>

constexpr int NO_EDGE = -1;

struct Edge {
    int u;
    int v;
};

struct Neighbor {
    int vertex;
    int edge_index;
};

using Graph = std::vector<std::vector<Neighbor>>;

struct Search {
    std::vector<int> entry_times; // Zero oznacza wierzchołek nieodwiedzony.
    std::vector<int> low;
    std::vector<bool> is_bridge;
    int time = 0;

    Search(int n, int m) : entry_times(n), low(n), is_bridge(m) {}

    void visit_vertex(const Graph& graph, int u, int parent_edge) {
        entry_times[u] = ++time;
        low[u] = time;
        for (const auto& [v, index] : graph[u]) {
            if (entry_times[v] == 0) {
                visit_vertex(graph, v, index);
                low[u] = std::min(low[u], low[v]);
                // Most: z poddrzewa v nie ma objazdu do u ani wyżej.
                is_bridge[index] = low[v] > entry_times[u];
            } else if (index != parent_edge) {
                // Druga krawędź do rodzica też jest objazdem.
                low[u] = std::min(low[u], entry_times[v]);
            }
        }
    }
};

std::vector<Edge> find_bridges(int n, const std::vector<Edge>& edges) {
    const int m = static_cast<int>(edges.size());
    Graph graph(n);
    for (int index = 0; index < m; ++index) {
        const auto [u, v] = edges[index];
        graph[u].push_back({v, index});
        graph[v].push_back({u, index});
    }

    Search search(n, m);
    for (int u = 0; u < n; ++u) {
        if (search.entry_times[u] == 0) {
            search.visit_vertex(graph, u, NO_EDGE);
        }
    }

    std::vector<Edge> bridges;
    for (int index = 0; index < m; ++index) {
        if (search.is_bridge[index]) {
            bridges.push_back(edges[index]);
        }
    }
    return bridges;
}

int main() {
    std::ios::sync_with_stdio(false);
    int n, m;
    std::cin >> n >> m;
    std::vector<Edge> edges(m);
    for (auto& [u, v] : edges) {
        std::cin >> u >> v;
    }

    const std::vector<Edge> bridges = find_bridges(n, edges);

    std::cout << bridges.size() << '\n';
    for (const auto& [u, v] : bridges) {
        std::cout << u << ' ' << v << '\n';
    }
}
