// Dekompozycja heavy-light: maksimum na ścieżce w drzewie ze zmianami wartości.
// Wejście: n, q, n wartości, n - 1 krawędzi i q operacji: 0 v x lub 1 u v.
// Wyjście: dla każdego zapytania największa wartość na ścieżce z u do v.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <limits>
#include <utility>
#include <vector>

using Graph = std::vector<std::vector<int>>;

// Liście zajmują drugą połowę tablicy. Dzieci węzła i to 2i oraz 2i + 1.
class SegmentTree {
public:
    SegmentTree() = default;

    explicit SegmentTree(const std::vector<int>& leaves)
        : size_(static_cast<int>(leaves.size())), nodes_(2 * size_) {
        std::copy(leaves.begin(), leaves.end(), nodes_.begin() + size_);
        for (int i = size_ - 1; i > 0; --i) {
            nodes_[i] = std::max(nodes_[2 * i], nodes_[2 * i + 1]);
        }
    }

    void set_leaf(int position, int value) {
        nodes_[size_ + position] = value;
        for (int i = (size_ + position) / 2; i > 0; i /= 2) {
            nodes_[i] = std::max(nodes_[2 * i], nodes_[2 * i + 1]);
        }
    }

    // Oba końce należą do przedziału.
    int get_maximum(int first, int last) const {
        int left = size_ + first;
        int right = size_ + last;
        int maximum = nodes_[left];
        while (left <= right) {
            maximum = std::max({maximum, nodes_[left], nodes_[right]});
            // Skrajne węzły są policzone, pozostałe zastępujemy rodzicami.
            left = (left + 1) / 2;
            right = (right - 1) / 2;
        }
        return maximum;
    }

private:
    int size_ = 0;
    std::vector<int> nodes_;
};

class HeavyLightDecomposition {
public:
    // Korzeniem zostaje wierzchołek 0.
    HeavyLightDecomposition(const Graph& graph, const std::vector<int>& values)
        : parents_(graph.size(), NONE), depths_(graph.size()),
          heads_(graph.size(), NONE), positions_(graph.size()) {
        const std::vector<int> order = traverse_tree(graph);
        const std::vector<int> heavy_children = find_heavy_children(order);
        std::vector<int> leaves;
        for (const int head : order) {
            // Wierzchołek spoza dotychczasowych łańcuchów zaczyna nowy.
            if (heads_[head] == NONE) {
                for (int v = head; v != NONE; v = heavy_children[v]) {
                    heads_[v] = head;
                    positions_[v] = static_cast<int>(leaves.size());
                    leaves.push_back(values[v]);
                }
            }
        }
        segment_tree_ = SegmentTree(leaves);
    }

    void set_value(int v, int value) {
        segment_tree_.set_leaf(positions_[v], value);
    }

    int get_path_maximum(int u, int v) const {
        int maximum = std::numeric_limits<int>::min();
        while (heads_[u] != heads_[v]) {
            // Głębsza z dwóch głów na pewno leży na ścieżce.
            if (depths_[heads_[u]] < depths_[heads_[v]]) {
                std::swap(u, v);
            }
            maximum = std::max(maximum, get_chain_maximum(heads_[u], u));
            u = parents_[heads_[u]];
        }
        return std::max(maximum, get_chain_maximum(u, v));
    }

private:
    static constexpr int NONE = -1;

    std::vector<int> parents_;
    std::vector<int> depths_;
    std::vector<int> heads_;
    std::vector<int> positions_;
    SegmentTree segment_tree_;

    // Wierzchołki u i v muszą należeć do jednego łańcucha.
    int get_chain_maximum(int u, int v) const {
        const auto [first, last] = std::minmax(positions_[u], positions_[v]);
        return segment_tree_.get_maximum(first, last);
    }

    // Wyznacza rodziców i głębokości. Zwraca kolejność odwiedzin wszerz.
    std::vector<int> traverse_tree(const Graph& graph) {
        std::vector<int> order{0};
        for (std::size_t i = 0; i < order.size(); ++i) {
            const int u = order[i];
            for (const int v : graph[u]) {
                if (v != parents_[u]) {
                    parents_[v] = u;
                    depths_[v] = depths_[u] + 1;
                    order.push_back(v);
                }
            }
        }
        return order;
    }

    std::vector<int> find_heavy_children(const std::vector<int>& order) const {
        std::vector<int> sizes(order.size(), 1);
        std::vector<int> heavy_children(order.size(), NONE);
        // Idziemy od końca, więc rozmiar poddrzewa v jest już ostateczny.
        for (std::size_t i = order.size() - 1; i > 0; --i) {
            const int v = order[i];
            const int parent = parents_[v];
            sizes[parent] += sizes[v];
            int& heavy_child = heavy_children[parent];
            if (heavy_child == NONE || sizes[v] > sizes[heavy_child]) {
                heavy_child = v;
            }
        }
        return heavy_children;
    }
};

int main() {
    std::ios::sync_with_stdio(false);
    std::cin.tie(nullptr);
    int n, q;
    std::cin >> n >> q;
    std::vector<int> values(n);
    for (int& value : values) {
        std::cin >> value;
    }
    Graph graph(n);
    for (int i = 1; i < n; ++i) {
        int u, v;
        std::cin >> u >> v;
        graph[u].push_back(v);
        graph[v].push_back(u);
    }

    HeavyLightDecomposition tree(graph, values);
    for (int i = 0; i < q; ++i) {
        int operation, vertex, argument;
        std::cin >> operation >> vertex >> argument;
        if (operation == 0) {
            tree.set_value(vertex, argument);
        } else {
            std::cout << tree.get_path_maximum(vertex, argument) << '\n';
        }
    }
}
