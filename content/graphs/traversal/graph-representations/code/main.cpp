// Reprezentacje grafu: zamienia listę krawędzi na macierz i listy sąsiedztwa.
// Wejście: n, m, rodzaj (0: nieskierowany, 1: skierowany) i m krawędzi u v.
// Wyjście: n wierszy macierzy, a pod nimi n list w postaci „u: sąsiedzi”.
#include <iostream>
#include <utility>
#include <vector>

using EdgeList = std::vector<std::pair<int, int>>;
using AdjacencyMatrix = std::vector<std::vector<int>>;
using AdjacencyLists = std::vector<std::vector<int>>;

// Komórka [u][v] to liczba krawędzi z u do v.
AdjacencyMatrix build_adjacency_matrix(int n, const EdgeList& edges,
                                       bool is_directed) {
    AdjacencyMatrix matrix(n, std::vector<int>(n, 0));
    for (const auto& [u, v] : edges) {
        ++matrix[u][v];
        if (!is_directed) {
            ++matrix[v][u];
        }
    }
    return matrix;
}

// Pętla nieskierowana trafia na listę dwa razy, więc długość listy to stopień.
AdjacencyLists build_adjacency_lists(int n, const EdgeList& edges,
                                     bool is_directed) {
    AdjacencyLists lists(n);
    for (const auto& [u, v] : edges) {
        lists[u].push_back(v);
        if (!is_directed) {
            lists[v].push_back(u);
        }
    }
    return lists;
}

int main() {
    int n, m;
    bool is_directed;
    std::cin >> n >> m >> is_directed;
    EdgeList edges(m);
    for (auto& [u, v] : edges) {
        std::cin >> u >> v;
    }

    const auto matrix = build_adjacency_matrix(n, edges, is_directed);
    const auto lists = build_adjacency_lists(n, edges, is_directed);

    for (const auto& row : matrix) {
        for (int v = 0; v < n; ++v) {
            std::cout << row[v] << (v + 1 < n ? ' ' : '\n');
        }
    }
    for (int u = 0; u < n; ++u) {
        std::cout << u << ':';
        for (const int v : lists[u]) {
            std::cout << ' ' << v;
        }
        std::cout << '\n';
    }
}
