// Algorytm Floyda-Warshalla: najkrótsze ścieżki między wszystkimi parami.
// Wejście: n i m, a potem m krawędzi skierowanych u v w.
// Wyjście: UJEMNY CYKL albo macierz odległości i ścieżka z 0 do n - 1.
#include <algorithm>
#include <iostream>
#include <limits>
#include <numeric>
#include <optional>
#include <string>
#include <utility>
#include <vector>

constexpr long long INF = std::numeric_limits<long long>::max();

using Distances = std::vector<std::vector<long long>>;
using Successors = std::vector<std::vector<int>>;

struct ShortestPaths {
    Distances distances;
    Successors successors;
};

// Wynik jest pusty, gdy graf ma ujemny cykl.
std::optional<ShortestPaths> floyd_warshall(const Distances& weights) {
    const int n = static_cast<int>(weights.size());
    Distances distances = weights;
    // Na ścieżce o jednej krawędzi następnikiem jest sam cel.
    Successors successors(n, std::vector<int>(n));
    for (auto& row : successors) {
        std::iota(row.begin(), row.end(), 0);
    }
    for (int k = 0; k < n; ++k) {
        // Znamy już najlepsze ścieżki przez wierzchołki mniejsze niż k.
        if (distances[k][k] < 0) {
            return std::nullopt;
        }
        for (int i = 0; i < n; ++i) {
            for (int j = 0; j < n; ++j) {
                if (distances[i][k] == INF || distances[k][j] == INF) {
                    continue;
                }
                const long long candidate = distances[i][k] + distances[k][j];
                if (candidate < distances[i][j]) {
                    distances[i][j] = candidate;
                    successors[i][j] = successors[i][k];
                }
            }
        }
    }
    return ShortestPaths{std::move(distances), std::move(successors)};
}

// Cel musi być osiągalny ze źródła.
std::vector<int> restore_path(const Successors& successors, int source,
                              int target) {
    std::vector<int> path{source};
    while (path.back() != target) {
        path.push_back(successors[path.back()][target]);
    }
    return path;
}

Distances read_weights(int n, int m) {
    Distances weights(n, std::vector<long long>(n, INF));
    for (int v = 0; v < n; ++v) {
        weights[v][v] = 0;
    }
    for (int i = 0; i < m; ++i) {
        int u, v;
        long long weight;
        std::cin >> u >> v >> weight;
        weights[u][v] = std::min(weights[u][v], weight);
    }
    return weights;
}

int main() {
    std::ios::sync_with_stdio(false);
    int n, m;
    std::cin >> n >> m;

    const auto paths = floyd_warshall(read_weights(n, m));

    if (!paths) {
        std::cout << "UJEMNY CYKL\n";
        return 0;
    }
    for (const auto& row : paths->distances) {
        for (int j = 0; j < n; ++j) {
            std::cout << (row[j] == INF ? "INF" : std::to_string(row[j]));
            std::cout << (j < n - 1 ? ' ' : '\n');
        }
    }
    if (paths->distances[0][n - 1] == INF) {
        std::cout << "BRAK\n";
    } else {
        for (const int v : restore_path(paths->successors, 0, n - 1)) {
            std::cout << v << (v < n - 1 ? ' ' : '\n');
        }
    }
}
