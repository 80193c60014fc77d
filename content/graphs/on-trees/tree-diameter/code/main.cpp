// Średnica i centrum drzewa: dwa przeszukiwania wszerz.
// Wejście: n, a potem n - 1 krawędzi u v.
// Wyjście: w trzech wierszach średnica, najdłuższa ścieżka i centrum.
#include <cstddef>
#include <iostream>
#include <queue>
#include <vector>

constexpr int NONE = -1;

using Tree = std::vector<std::vector<int>>;

// Zwraca ścieżkę do source z najdalszego od niego wierzchołka.
std::vector<int> find_path_from_farthest(const Tree& tree, int source) {
    std::vector<int> previous(tree.size(), NONE);
    std::queue<int> queue;
    queue.push(source);
    int last = source;
    while (!queue.empty()) {
        last = queue.front();
        queue.pop();
        for (const int v : tree[last]) {
            // W drzewie jedynym odwiedzonym już sąsiadem jest poprzednik.
            if (v != previous[last]) {
                previous[v] = last;
                queue.push(v);
            }
        }
    }
    // Kolejka wydaje wierzchołki według odległości: ostatni jest najdalszy.
    std::vector<int> path;
    for (int v = last; v != NONE; v = previous[v]) {
        path.push_back(v);
    }
    return path;
}

std::vector<int> find_diameter_path(const Tree& tree) {
    // Wierzchołek najdalszy od dowolnego startu kończy najdłuższą ścieżkę.
    const int endpoint = find_path_from_farthest(tree, 0).front();
    return find_path_from_farthest(tree, endpoint);
}

std::vector<int> find_center(const std::vector<int>& diameter_path) {
    const std::size_t middle = diameter_path.size() / 2;
    if (diameter_path.size() % 2 == 1) {
        return {diameter_path[middle]};
    }
    return {diameter_path[middle - 1], diameter_path[middle]};
}

void print_vertices(const std::vector<int>& vertices) {
    for (std::size_t i = 0; i < vertices.size(); ++i) {
        std::cout << vertices[i] << (i + 1 < vertices.size() ? ' ' : '\n');
    }
}

int main() {
    std::ios::sync_with_stdio(false);
    int n;
    std::cin >> n;
    Tree tree(n);
    for (int i = 0; i < n - 1; ++i) {
        int u, v;
        std::cin >> u >> v;
        tree[u].push_back(v);
        tree[v].push_back(u);
    }

    const std::vector<int> path = find_diameter_path(tree);

    std::cout << path.size() - 1 << '\n';
    print_vertices(path);
    print_vertices(find_center(path));
}
