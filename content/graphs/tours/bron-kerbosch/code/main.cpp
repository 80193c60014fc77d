// Algorytm Brona-Kerboscha z wierzchołkiem osiowym: kliki maksymalne.
// Wejście: n (do 64) i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: każda klika maksymalna w osobnym wierszu.
#include <bitset>
#include <cstddef>
#include <functional>
#include <iostream>
#include <vector>

constexpr std::size_t max_vertices = 64;

using VertexSet = std::bitset<max_vertices>;
using Graph = std::vector<VertexSet>;
using CliqueHandler = std::function<void(VertexSet)>;

std::size_t choose_pivot(const Graph& graph, VertexSet candidates,
                         VertexSet excluded) {
    std::size_t pivot = 0;
    int best_count = -1;
    for (std::size_t u = 0; u < graph.size(); ++u) {
        if (candidates[u] || excluded[u]) {
            const int count = static_cast<int>((candidates & graph[u]).count());
            if (count > best_count) {
                best_count = count;
                pivot = u;
            }
        }
    }
    return pivot;
}

void extend_clique(const Graph& graph, VertexSet clique, VertexSet candidates,
                   VertexSet excluded, const CliqueHandler& report_clique) {
    if (candidates.none() && excluded.none()) {
        report_clique(clique);
        return;
    }
    // Dokładając samych sąsiadów osi, nie dostaniemy kliki maksymalnej.
    const std::size_t pivot = choose_pivot(graph, candidates, excluded);
    const VertexSet branches = candidates & ~graph[pivot];
    for (std::size_t v = 0; v < graph.size(); ++v) {
        if (branches[v]) {
            clique.set(v);
            extend_clique(graph, clique, candidates & graph[v],
                          excluded & graph[v], report_clique);
            clique.reset(v);
            candidates.reset(v);
            excluded.set(v);
        }
    }
}

// Wywołuje report_clique raz dla każdej kliki maksymalnej.
void bron_kerbosch(const Graph& graph, const CliqueHandler& report_clique) {
    VertexSet vertices;
    for (std::size_t v = 0; v < graph.size(); ++v) {
        vertices.set(v);
    }
    extend_clique(graph, {}, vertices, {}, report_clique);
}

void print_clique(VertexSet clique) {
    const char* separator = "";
    for (std::size_t v = 0; v < max_vertices; ++v) {
        if (clique[v]) {
            std::cout << separator << v;
            separator = " ";
        }
    }
    std::cout << '\n';
}

int main() {
    int n, m;
    std::cin >> n >> m;
    Graph graph(n);
    for (int i = 0; i < m; ++i) {
        int u, v;
        std::cin >> u >> v;
        // Algorytm wymaga grafu bez pętli.
        if (u != v) {
            graph[u].set(v);
            graph[v].set(u);
        }
    }

    bron_kerbosch(graph, print_clique);
}
