// Przeszukiwanie w głąb: obchodzi cały graf, notując czasy wejścia i wyjścia.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: kolejność wejść, czasy wejścia i czasy wyjścia w trzech wierszach.
#include <iostream>
#include <vector>

using Graph = std::vector<std::vector<int>>;

struct Search {
    std::vector<int> order;
    std::vector<int> entry_times; // Zero oznacza wierzchołek nieodwiedzony.
    std::vector<int> exit_times;
    int time = 0;

    explicit Search(int n) : entry_times(n), exit_times(n) {}
};

void visit_vertex(const Graph& graph, int u, Search& search) {
    // Oznaczamy u przed pętlą, żeby nie wejść do niego ponownie po cyklu.
    search.entry_times[u] = ++search.time;
    search.order.push_back(u);
    for (const int v : graph[u]) {
        if (search.entry_times[v] == 0) {
            visit_vertex(graph, v, search);
        }
    }
    search.exit_times[u] = ++search.time;
}

Search dfs(const Graph& graph) {
    const int n = static_cast<int>(graph.size());
    Search search(n);
    for (int u = 0; u < n; ++u) {
        if (search.entry_times[u] == 0) {
            visit_vertex(graph, u, search);
        }
    }
    return search;
}

void print_values(const std::vector<int>& values) {
    const char* separator = "";
    for (const int value : values) {
        std::cout << separator << value;
        separator = " ";
    }
    std::cout << '\n';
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

    const Search search = dfs(graph);

    print_values(search.order);
    print_values(search.entry_times);
    print_values(search.exit_times);
}
