// Wykrywanie cyklu: znajduje jeden cykl za pomocą przeszukiwania w głąb.
// Wejście: n, m, rodzaj (0: nieskierowany, 1: skierowany) i m krawędzi u v.
// Wyjście: NIE albo TAK i w drugim wierszu kolejne wierzchołki cyklu.
#include <algorithm>
#include <iostream>
#include <vector>

constexpr int NONE = -1;

struct Edge {
    int target;
    int id; // Oba wpisy krawędzi nieskierowanej mają ten sam numer.
};

using Graph = std::vector<std::vector<Edge>>;

enum class State { unvisited, active, finished };

// Po znalezieniu cyklu zwraca true i zostawia w path tylko jego wierzchołki.
bool visit_vertex(const Graph& graph, int u, int entry_edge_id,
                  std::vector<State>& states, std::vector<int>& path) {
    states[u] = State::active;
    path.push_back(u);
    for (const auto& [v, id] : graph[u]) {
        // Powrót tą samą krawędzią nie jest cyklem.
        if (id == entry_edge_id || states[v] == State::finished) {
            continue;
        }
        if (states[v] == State::active) {
            path.erase(path.begin(), std::find(path.begin(), path.end(), v));
            return true;
        }
        if (visit_vertex(graph, v, id, states, path)) {
            return true;
        }
    }
    path.pop_back();
    states[u] = State::finished;
    return false;
}

// Pusty wynik oznacza graf bez cykli.
std::vector<int> find_cycle(const Graph& graph) {
    const int n = static_cast<int>(graph.size());
    std::vector<State> states(n, State::unvisited);
    std::vector<int> path;
    for (int u = 0; u < n; ++u) {
        if (states[u] == State::unvisited &&
            visit_vertex(graph, u, NONE, states, path)) {
            return path;
        }
    }
    return {};
}

int main() {
    std::ios::sync_with_stdio(false);
    int n, m;
    bool is_directed;
    std::cin >> n >> m >> is_directed;
    Graph graph(n);
    for (int id = 0; id < m; ++id) {
        int u, v;
        std::cin >> u >> v;
        graph[u].push_back({v, id});
        if (!is_directed) {
            graph[v].push_back({u, id});
        }
    }

    const std::vector<int> cycle = find_cycle(graph);

    std::cout << (cycle.empty() ? "NIE\n" : "TAK\n");
    for (const int v : cycle) {
        std::cout << v << (v == cycle.back() ? '\n' : ' ');
    }
}
