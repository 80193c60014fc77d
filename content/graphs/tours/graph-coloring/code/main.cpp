// Kolorowanie grafu: zachłannie, od największych stopni (algorytm LF).
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba kolorów i kolory wierzchołków; BRAK, gdy graf ma pętlę.
#include <algorithm>
#include <iostream>
#include <numeric>
#include <optional>
#include <vector>

using Graph = std::vector<std::vector<int>>;

// Sortowanie jest stabilne: przy remisie wygrywa mniejszy numer.
std::vector<int> sort_by_degree(const Graph& graph) {
    std::vector<int> order(graph.size());
    std::iota(order.begin(), order.end(), 0);
    std::stable_sort(order.begin(), order.end(), [&graph](int u, int v) {
        return graph[u].size() > graph[v].size();
    });
    return order;
}

std::optional<std::vector<int>> color_graph(const Graph& graph) {
    std::vector<int> colors(graph.size()); // Zero oznacza brak koloru.
    // blocked_for[c] == u oznacza, że któryś sąsiad u ma kolor c.
    std::vector<int> blocked_for(graph.size() + 1, -1);
    for (const int u : sort_by_degree(graph)) {
        for (const int v : graph[u]) {
            // Końce pętli nie mogą dostać różnych kolorów.
            if (v == u) {
                return std::nullopt;
            }
            blocked_for[colors[v]] = u;
        }
        int color = 1;
        while (blocked_for[color] == u) {
            ++color;
        }
        colors[u] = color;
    }
    return colors;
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

    if (const auto colors = color_graph(graph)) {
        std::cout << *std::max_element(colors->begin(), colors->end()) << '\n';
        for (int v = 0; v < n; ++v) {
            std::cout << colors->at(v) << (v + 1 < n ? ' ' : '\n');
        }
    } else {
        std::cout << "BRAK\n";
    }
}
