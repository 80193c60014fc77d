// Algorytm Tarjana: wyznacza silnie spójne składowe jednym przeszukiwaniem.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: liczba składowych, a pod nią numer składowej każdego wierzchołka.
#include <algorithm>
#include <iostream>
#include <stack>
#include <vector>

using Graph = std::vector<std::vector<int>>;

// Konstruktor znajduje składowe i numeruje je w kolejności zamykania.
class TarjanScc {
public:
    explicit TarjanScc(const Graph& graph)
        : entry_times(graph.size()), low(graph.size()),
          components(graph.size(), UNASSIGNED) {
        const int n = static_cast<int>(graph.size());
        for (int u = 0; u < n; ++u) {
            if (entry_times[u] == 0) {
                visit_vertex(graph, u);
            }
        }
    }

    int get_count() const { return count; }

    int get_component(int vertex) const { return components[vertex]; }

private:
    static constexpr int UNASSIGNED = -1;

    std::vector<int> entry_times; // Zero oznacza wierzchołek nieodwiedzony.
    std::vector<int> low;
    std::vector<int> components;
    std::stack<int> stack;
    int time = 0;
    int count = 0;

    void visit_vertex(const Graph& graph, int u) {
        entry_times[u] = ++time;
        low[u] = time;
        stack.push(u);
        for (const int v : graph[u]) {
            if (entry_times[v] == 0) {
                visit_vertex(graph, v);
                low[u] = std::min(low[u], low[v]);
            } else if (components[v] == UNASSIGNED) {
                // Odwiedzony wierzchołek bez składowej leży na stosie.
                low[u] = std::min(low[u], entry_times[v]);
            }
        }
        if (low[u] == entry_times[u]) {
            close_component(u);
        }
    }

    // Składową tworzy korzeń i wszystko, co leży na stosie nad nim.
    void close_component(int root) {
        int vertex;
        do {
            vertex = stack.top();
            stack.pop();
            components[vertex] = count;
        } while (vertex != root);
        ++count;
    }
};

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

    const TarjanScc partition(graph);

    std::cout << partition.get_count() << '\n';
    for (int v = 0; v < n; ++v) {
        std::cout << partition.get_component(v) << (v + 1 < n ? ' ' : '\n');
    }
}
