// Punkty artykulacji: znajduje wierzchołki, których usunięcie dzieli składową.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba punktów artykulacji, a pod nią ich numery, rosnąco.
#include <algorithm>
#include <iostream>
#include <vector>

using Graph = std::vector<std::vector<int>>;

constexpr int NO_PARENT = -1;

struct Search {
    std::vector<int> entry_times; // Zero oznacza wierzchołek nieodwiedzony.
    std::vector<int> low;
    std::vector<bool> is_articulation;
    int time = 0;

    explicit Search(int n) : entry_times(n), low(n), is_articulation(n) {}

    void visit_vertex(const Graph& graph, int u, int parent) {
        entry_times[u] = ++time;
        low[u] = time;
        int child_count = 0;
        for (const int v : graph[u]) {
            if (entry_times[v] == 0) {
                ++child_count;
                visit_vertex(graph, v, u);
                low[u] = std::min(low[u], low[v]);
                if (low[v] >= entry_times[u]) {
                    // Żadna krawędź z poddrzewa v nie sięga ponad u.
                    is_articulation[u] = true;
                }
            } else if (v != parent) {
                low[u] = std::min(low[u], entry_times[v]);
            }
        }
        if (parent == NO_PARENT) {
            // Ponad korzeń nie sięga nic, więc decyduje liczba dzieci.
            is_articulation[u] = child_count >= 2;
        }
    }
};

std::vector<int> find_articulation_points(const Graph& graph) {
    const int n = static_cast<int>(graph.size());
    Search search(n);
    for (int u = 0; u < n; ++u) {
        if (search.entry_times[u] == 0) {
            search.visit_vertex(graph, u, NO_PARENT);
        }
    }
    std::vector<int> points;
    for (int u = 0; u < n; ++u) {
        if (search.is_articulation[u]) {
            points.push_back(u);
        }
    }
    return points;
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
        graph[v].push_back(u);
    }

    const std::vector<int> points = find_articulation_points(graph);

    std::cout << points.size() << '\n';
    const char* separator = "";
    for (const int point : points) {
        std::cout << separator << point;
        separator = " ";
    }
    std::cout << '\n';
}
