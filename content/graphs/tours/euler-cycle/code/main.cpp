// Cykl Eulera: algorytm Hierholzera dla grafu nieskierowanego.
// Wejście: n i m, a potem m krawędzi u v.
// Wyjście: m + 1 kolejnych wierzchołków cyklu albo BRAK.
#include <cstddef>
#include <iostream>
#include <stack>
#include <vector>

struct Edge {
    int u;
    int v;
};

// Zwraca pusty wektor, gdy cyklu nie ma.
std::vector<int> find_euler_cycle(int n, const std::vector<Edge>& edges) {
    if (edges.empty()) {
        return {};
    }
    std::vector<std::vector<std::size_t>> incident(n);
    for (std::size_t i = 0; i < edges.size(); ++i) {
        incident[edges[i].u].push_back(i);
        incident[edges[i].v].push_back(i);
    }
    for (const auto& edge_indexes : incident) {
        if (edge_indexes.size() % 2 == 1) {
            return {};
        }
    }

    // Każdą listę czytamy od miejsca, w którym poprzednio skończyliśmy.
    std::vector<std::size_t> read_counts(n);
    std::vector<bool> used(edges.size());
    std::vector<int> cycle;
    std::stack<int> stack;
    stack.push(edges.front().u);
    while (!stack.empty()) {
        const int u = stack.top();
        if (read_counts[u] == incident[u].size()) {
            cycle.push_back(u);
            stack.pop();
            continue;
        }
        const std::size_t edge_index = incident[u][read_counts[u]++];
        // Tą krawędzią mogliśmy już przejść z jej drugiego końca.
        if (!used[edge_index]) {
            used[edge_index] = true;
            const Edge& edge = edges[edge_index];
            stack.push(edge.u == u ? edge.v : edge.u);
        }
    }
    // Krótszy wynik oznacza krawędzie w innej składowej.
    if (cycle.size() != edges.size() + 1) {
        return {};
    }
    return cycle;
}

int main() {
    std::ios::sync_with_stdio(false);
    int n, m;
    std::cin >> n >> m;
    std::vector<Edge> edges(m);
    for (auto& [u, v] : edges) {
        std::cin >> u >> v;
    }

    const std::vector<int> cycle = find_euler_cycle(n, edges);

    if (cycle.empty()) {
        std::cout << "BRAK\n";
        return 0;
    }
    for (int i = 0; i <= m; ++i) {
        std::cout << cycle[i] << (i < m ? ' ' : '\n');
    }
}
