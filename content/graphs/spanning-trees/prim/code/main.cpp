// Algorytm Prima: minimalne drzewo rozpinające rosnące od wierzchołka 0.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
// Wyjście: waga drzewa i wiersze „rodzic v waga” albo BRAK (graf niespójny).
#include <algorithm>
#include <functional>
#include <iostream>
#include <limits>
#include <numeric>
#include <queue>
#include <utility>
#include <vector>

constexpr long long INF = std::numeric_limits<long long>::max();
constexpr int NONE = -1;

struct Edge {
    int target;
    long long weight;
};

using Graph = std::vector<std::vector<Edge>>;

// Wierzchołki, których nie udało się dołączyć, mają koszt INF.
struct SpanningTree {
    std::vector<int> parents;
    std::vector<long long> costs;
};

SpanningTree prim(const Graph& graph, int root) {
    std::vector<int> parents(graph.size(), NONE);
    std::vector<long long> costs(graph.size(), INF);
    std::vector<bool> in_tree(graph.size());
    using Entry = std::pair<long long, int>;
    std::priority_queue<Entry, std::vector<Entry>, std::greater<>> queue;
    costs[root] = 0;
    queue.emplace(0, root);
    while (!queue.empty()) {
        const int u = queue.top().second;
        queue.pop();
        // Ten wierzchołek dołączyła już lżejsza krawędź.
        if (in_tree[u]) {
            continue;
        }
        in_tree[u] = true;
        for (const auto& [v, weight] : graph[u]) {
            // Liczy się sama waga krawędzi, a nie odległość od korzenia.
            if (!in_tree[v] && weight < costs[v]) {
                costs[v] = weight;
                parents[v] = u;
                queue.emplace(weight, v);
            }
        }
    }
    return {std::move(parents), std::move(costs)};
}

int main() {
    std::ios::sync_with_stdio(false);
    int n, m;
    std::cin >> n >> m;
    Graph graph(n);
    for (int i = 0; i < m; ++i) {
        int u, v;
        long long weight;
        std::cin >> u >> v >> weight;
        graph[u].push_back({v, weight});
        graph[v].push_back({u, weight});
    }

    const auto [parents, costs] = prim(graph, 0);

    if (std::find(costs.begin(), costs.end(), INF) != costs.end()) {
        std::cout << "BRAK\n";
        return 0;
    }
    std::cout << std::accumulate(costs.begin(), costs.end(), 0LL) << '\n';
    for (int v = 1; v < n; ++v) {
        std::cout << parents[v] << ' ' << v << ' ' << costs[v] << '\n';
    }
}
