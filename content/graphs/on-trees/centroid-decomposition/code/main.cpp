// Dekompozycja centroidowa: odległość do najbliższego zaznaczonego wierzchołka.
// Wejście: n i q, n - 1 krawędzi, potem operacje 0 v (zaznacz), 1 v (zapytaj).
// Wyjście: rodzice w drzewie centroidów, a pod nimi odległości (lub INF).
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <limits>
#include <string>
#include <utility>
#include <vector>

// Połowa zakresu, żeby dodanie odległości nie groziło przepełnieniem.
constexpr int INF = std::numeric_limits<int>::max() / 2;
constexpr int NONE = -1;
constexpr int MARK = 0;

using Tree = std::vector<std::vector<int>>;

class CentroidDecomposition {
public:
    explicit CentroidDecomposition(Tree tree)
        : tree_(std::move(tree)), nodes_(tree_.size()) {
        decompose_component(0, NONE);
    }

    int get_parent(int v) const { return nodes_[v].parent; }

    void mark_vertex(int v) {
        for (const auto& [c, distance] : nodes_[v].ancestors) {
            nodes_[c].nearest = std::min(nodes_[c].nearest, distance);
        }
    }

    int find_nearest_distance(int v) const {
        int best = INF;
        for (const auto& [c, distance] : nodes_[v].ancestors) {
            best = std::min(best, distance + nodes_[c].nearest);
        }
        return best;
    }

private:
    struct Ancestor {
        int centroid;
        int distance;
    };

    struct Node {
        int parent = NONE;
        bool removed = false;
        // Odległość od najbliższego zaznaczenia w swoim obszarze.
        int nearest = INF;
        // Centroidy wszystkich obszarów, w których leży wierzchołek.
        std::vector<Ancestor> ancestors;
    };

    struct Visit {
        int vertex;
        std::size_t parent_index; // Pozycja poprzednika w tablicy odwiedzin.
        int distance;
    };

    Tree tree_;
    std::vector<Node> nodes_;

    void decompose_component(int start, int parent) {
        const int centroid = find_centroid(start);
        for (const Visit& visit : traverse_component(centroid)) {
            Node& node = nodes_[visit.vertex];
            node.ancestors.push_back({centroid, visit.distance});
        }
        nodes_[centroid].parent = parent;
        nodes_[centroid].removed = true;
        for (const int v : tree_[centroid]) {
            if (!nodes_[v].removed) {
                decompose_component(v, centroid);
            }
        }
    }

    // Idąc od liści, szukamy pierwszego poddrzewa większego niż pół obszaru.
    int find_centroid(int start) const {
        const std::vector<Visit> visits = traverse_component(start);
        std::vector<std::size_t> sizes(visits.size(), 1);
        std::size_t i = visits.size() - 1;
        while (2 * sizes[i] <= visits.size()) {
            sizes[visits[i].parent_index] += sizes[i];
            --i;
        }
        return visits[i].vertex;
    }

    // Przeszukuje obszar wszerz. Start jest własnym poprzednikiem.
    std::vector<Visit> traverse_component(int start) const {
        std::vector<Visit> visits{{start, 0, 0}};
        for (std::size_t i = 0; i < visits.size(); ++i) {
            // Kopia, bo push_back może przenieść elementy w pamięci.
            const auto [u, parent_index, distance] = visits[i];
            for (const int v : tree_[u]) {
                if (v != visits[parent_index].vertex && !nodes_[v].removed) {
                    visits.push_back({v, i, distance + 1});
                }
            }
        }
        return visits;
    }
};

int main() {
    std::ios::sync_with_stdio(false);
    std::cin.tie(nullptr);
    int n, q;
    std::cin >> n >> q;
    Tree tree(n);
    for (int i = 0; i < n - 1; ++i) {
        int u, v;
        std::cin >> u >> v;
        tree[u].push_back(v);
        tree[v].push_back(u);
    }

    CentroidDecomposition decomposition(std::move(tree));

    for (int v = 0; v < n; ++v) {
        std::cout << decomposition.get_parent(v) << (v + 1 < n ? ' ' : '\n');
    }
    for (int i = 0; i < q; ++i) {
        int operation, v;
        std::cin >> operation >> v;
        if (operation == MARK) {
            decomposition.mark_vertex(v);
        } else {
            const int distance = decomposition.find_nearest_distance(v);
            std::cout << (distance == INF ? "INF" : std::to_string(distance));
            std::cout << '\n';
        }
    }
}
