// Sprawdzanie dwudzielności: koloruje graf dwoma kolorami, idąc wszerz.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: TAK i kolory wierzchołków albo NIE i cykl nieparzysty.
#include <iostream>
#include <queue>
#include <vector>

using Graph = std::vector<std::vector<int>>;

constexpr int NO_COLOR = -1;

// Graf ma albo kolorowanie, albo cykl nieparzysty. Drugie pole jest puste.
struct Certificate {
    std::vector<int> colors;
    std::vector<int> odd_cycle;
};

std::vector<int> restore_cycle(const std::vector<int>& parents, int u, int v) {
    // Oba końce są tak samo daleko od startu, więc cofamy się równym krokiem.
    std::vector<int> cycle;
    std::vector<int> right;
    while (u != v) {
        cycle.push_back(u);
        right.push_back(v);
        u = parents[u];
        v = parents[v];
    }
    cycle.push_back(u);
    cycle.insert(cycle.end(), right.rbegin(), right.rend());
    return cycle;
}

Certificate check_bipartite(const Graph& graph) {
    const int n = static_cast<int>(graph.size());
    std::vector<int> colors(n, NO_COLOR);
    std::vector<int> parents(n);
    std::queue<int> queue;
    for (int source = 0; source < n; ++source) {
        if (colors[source] != NO_COLOR) {
            continue;
        }
        // Pierwszy kolor w składowej jest dowolny, pozostałe są wymuszone.
        colors[source] = 0;
        queue.push(source);
        while (!queue.empty()) {
            const int u = queue.front();
            queue.pop();
            for (const int v : graph[u]) {
                if (colors[v] == colors[u]) {
                    return {{}, restore_cycle(parents, u, v)};
                }
                if (colors[v] == NO_COLOR) {
                    colors[v] = 1 - colors[u];
                    parents[v] = u;
                    queue.push(v);
                }
            }
        }
    }
    return {colors, {}};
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

    const auto [colors, odd_cycle] = check_bipartite(graph);

    const bool is_bipartite = odd_cycle.empty();
    const auto& values = is_bipartite ? colors : odd_cycle;
    std::cout << (is_bipartite ? "TAK" : "NIE") << '\n';
    const char* separator = "";
    for (const int value : values) {
        std::cout << separator << value;
        separator = " ";
    }
    std::cout << '\n';
}
