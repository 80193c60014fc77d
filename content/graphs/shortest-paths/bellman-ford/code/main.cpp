// Algorytm Bellmana-Forda: najkrótsze ścieżki z s przy dowolnych wagach.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: UJEMNY CYKL albo odległości (lub INF) i ścieżka do n - 1 (lub BRAK).
#include <algorithm>
#include <iostream>
#include <limits>
#include <optional>
#include <string>
#include <utility>
#include <vector>

constexpr long long INF = std::numeric_limits<long long>::max();
constexpr int NONE = -1;

struct Edge {
    int from;
    int to;
    long long weight;
};

struct ShortestPaths {
    std::vector<long long> distances;
    std::vector<int> previous;
};

// Wynik jest pusty, gdy ze źródła da się dojść do ujemnego cyklu.
std::optional<ShortestPaths> bellman_ford(int n, const std::vector<Edge>& edges,
                                          int source) {
    std::vector<long long> distances(n, INF);
    std::vector<int> previous(n, NONE);
    distances[source] = 0;
    for (int pass = 1; pass <= n; ++pass) {
        bool has_changed = false;
        for (const auto& [u, v, weight] : edges) {
            // INF jest zwykłą liczbą, więc nie wolno dodać do niej wagi.
            if (distances[u] != INF && distances[u] + weight < distances[v]) {
                distances[v] = distances[u] + weight;
                previous[v] = u;
                has_changed = true;
            }
        }
        if (!has_changed) {
            return ShortestPaths{std::move(distances), std::move(previous)};
        }
    }
    // Bez ujemnego cyklu przebieg numer n niczego by nie poprawił.
    return std::nullopt;
}

// Cel musi być osiągalny ze źródła.
std::vector<int> restore_path(const std::vector<int>& previous, int target) {
    std::vector<int> path;
    for (int v = target; v != NONE; v = previous[v]) {
        path.push_back(v);
    }
    std::reverse(path.begin(), path.end());
    return path;
}

int main() {
    std::ios::sync_with_stdio(false);
    int n, m, source;
    std::cin >> n >> m >> source;
    std::vector<Edge> edges(m);
    for (Edge& edge : edges) {
        std::cin >> edge.from >> edge.to >> edge.weight;
    }

    const auto paths = bellman_ford(n, edges, source);

    if (!paths) {
        std::cout << "UJEMNY CYKL\n";
        return 0;
    }
    for (int v = 0; v < n; ++v) {
        const long long distance = paths->distances[v];
        std::cout << (distance == INF ? "INF" : std::to_string(distance));
        std::cout << (v < n - 1 ? ' ' : '\n');
    }
    if (paths->distances[n - 1] == INF) {
        std::cout << "BRAK\n";
    } else {
        for (const int v : restore_path(paths->previous, n - 1)) {
            std::cout << v << (v < n - 1 ? ' ' : '\n');
        }
    }
}
