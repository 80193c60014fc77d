// Algorytm Dinica: maksymalny przepływ ze źródła s do ujścia t.
// Wejście: n, m, s i t, a potem m krawędzi skierowanych u v c.
// Wyjście: wartość przepływu, a pod nią przepływy na kolejnych krawędziach.
#include <algorithm>
#include <iostream>
#include <limits>
#include <queue>
#include <vector>

class Dinic {
public:
    explicit Dinic(int vertex_count) : adjacency(vertex_count) {}

    void add_edge(int u, int v, long long capacity) {
        const int e = static_cast<int>(edges.size());
        adjacency[u].push_back(e);
        adjacency[v].push_back(e + 1);
        edges.push_back({v, capacity});
        edges.push_back({u, 0});
    }

    long long find_max_flow(int source, int sink) {
        long long value = 0;
        while (assign_levels(source, sink)) {
            current.assign(adjacency.size(), 0);
            while (const long long amount = push_flow(source, sink, INF)) {
                value += amount;
            }
        }
        return value;
    }

    // Przepływ na krawędzi to zapas jej krawędzi wstecznej.
    long long get_flow(int edge_index) const {
        return edges[2 * edge_index + 1].residual;
    }

private:
    static constexpr long long INF = std::numeric_limits<long long>::max();
    static constexpr int UNREACHED = -1;

    struct Edge {
        int target;
        long long residual;
    };

    std::vector<std::vector<int>> adjacency;
    // Krawędź e i przeciwna do niej e ^ 1 zajmują sąsiednie pozycje.
    std::vector<Edge> edges;
    std::vector<int> levels;
    std::vector<int> current;

    bool assign_levels(int source, int sink) {
        levels.assign(adjacency.size(), UNREACHED);
        levels[source] = 0;
        std::queue<int> queue;
        queue.push(source);
        while (!queue.empty()) {
            const int u = queue.front();
            queue.pop();
            for (const int e : adjacency[u]) {
                const auto [v, residual] = edges[e];
                if (levels[v] == UNREACHED && residual > 0) {
                    levels[v] = levels[u] + 1;
                    queue.push(v);
                }
            }
        }
        return levels[sink] > 0;
    }

    // Zapełnia jedną ścieżkę sieci warstwowej. Zwraca 0, gdy jej nie ma.
    long long push_flow(int u, int sink, long long limit) {
        if (u == sink) {
            return limit;
        }
        while (current[u] < static_cast<int>(adjacency[u].size())) {
            const int e = adjacency[u][current[u]];
            const auto [v, residual] = edges[e];
            if (residual > 0 && levels[v] == levels[u] + 1) {
                const long long amount =
                    push_flow(v, sink, std::min(limit, residual));
                if (amount > 0) {
                    edges[e].residual -= amount;
                    edges[e ^ 1].residual += amount;
                    return amount;
                }
            }
            // Ta krawędź nie przyda się już do końca fazy.
            ++current[u];
        }
        return 0;
    }
};

int main() {
    std::ios::sync_with_stdio(false);
    int n, m, source, sink;
    std::cin >> n >> m >> source >> sink;
    Dinic network(n);
    for (int i = 0; i < m; ++i) {
        int u, v;
        long long capacity;
        std::cin >> u >> v >> capacity;
        network.add_edge(u, v, capacity);
    }

    std::cout << network.find_max_flow(source, sink) << '\n';
    for (int i = 0; i < m; ++i) {
        std::cout << network.get_flow(i) << (i + 1 < m ? ' ' : '\n');
    }
}
