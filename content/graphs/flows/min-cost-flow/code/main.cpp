// Przepływ o minimalnym koszcie: najtaniej przesyła do k jednostek z s do t.
// Wejście: n, m, s, t i k, a potem m krawędzi u v c w (bez ujemnych cykli).
// Wyjście: wartość i koszt przepływu, a pod nimi przepływy na krawędziach.
#include <algorithm>
#include <iostream>
#include <limits>
#include <queue>
#include <vector>

struct Flow {
    long long value = 0;
    long long cost = 0;
};

class MinCostFlow {
public:
    explicit MinCostFlow(int vertex_count) : adjacency(vertex_count) {}

    void add_edge(int u, int v, long long capacity, long long cost) {
        const int e = static_cast<int>(edges.size());
        adjacency[u].push_back(e);
        edges.push_back({v, capacity, cost});
        // Krawędź wsteczna do e ma numer e ^ 1 i zwraca poniesiony koszt.
        adjacency[v].push_back(e + 1);
        edges.push_back({u, 0, -cost});
    }

    Flow send_flow(int source, int sink, long long limit) {
        Flow flow;
        while (flow.value < limit) {
            const std::vector<int> path = find_path(source, sink);
            if (path.empty()) {
                break;
            }
            long long amount = limit - flow.value;
            for (const int e : path) {
                amount = std::min(amount, edges[e].residual);
            }
            for (const int e : path) {
                edges[e].residual -= amount;
                edges[e ^ 1].residual += amount;
                flow.cost += amount * edges[e].cost;
            }
            flow.value += amount;
        }
        return flow;
    }

    long long get_flow(int edge_index) const {
        return edges[2 * edge_index + 1].residual;
    }

private:
    static constexpr long long INF = std::numeric_limits<long long>::max();
    static constexpr int NONE = -1;

    struct Edge {
        int target;
        long long residual;
        long long cost;
    };

    std::vector<std::vector<int>> adjacency;
    std::vector<Edge> edges;

    // Najtańsza ścieżka, od końca: algorytm Bellmana-Forda z kolejką.
    std::vector<int> find_path(int source, int sink) const {
        std::vector<long long> distances(adjacency.size(), INF);
        std::vector<int> parent_edges(adjacency.size(), NONE);
        std::vector<bool> is_queued(adjacency.size());
        std::queue<int> queue;
        distances[source] = 0;
        queue.push(source);
        while (!queue.empty()) {
            const int u = queue.front();
            queue.pop();
            is_queued[u] = false;
            for (const int e : adjacency[u]) {
                const auto& [v, residual, cost] = edges[e];
                if (residual > 0 && distances[u] + cost < distances[v]) {
                    distances[v] = distances[u] + cost;
                    parent_edges[v] = e;
                    if (!is_queued[v]) {
                        is_queued[v] = true;
                        queue.push(v);
                    }
                }
            }
        }

        std::vector<int> path;
        int e = parent_edges[sink];
        while (e != NONE) {
            path.push_back(e);
            e = parent_edges[edges[e ^ 1].target];
        }
        return path;
    }
};

int main() {
    std::ios::sync_with_stdio(false);
    int n, m, source, sink;
    long long limit;
    std::cin >> n >> m >> source >> sink >> limit;
    MinCostFlow network(n);
    for (int i = 0; i < m; ++i) {
        int u, v;
        long long capacity, cost;
        std::cin >> u >> v >> capacity >> cost;
        network.add_edge(u, v, capacity, cost);
    }

    const Flow flow = network.send_flow(source, sink, limit);

    std::cout << flow.value << ' ' << flow.cost << '\n';
    for (int i = 0; i < m; ++i) {
        std::cout << network.get_flow(i) << (i + 1 < m ? ' ' : '\n');
    }
}
