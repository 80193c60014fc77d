// Algorytm Hopcrofta-Karpa: najliczniejsze skojarzenie w grafie dwudzielnym.
// Wejście: rozmiary stron a i b oraz m, potem m krawędzi u v (lewy, prawy).
// Wyjście: liczba par, a potem pary u v, każda w osobnym wierszu.
#include <algorithm>
#include <iostream>
#include <numeric>
#include <queue>
#include <utility>
#include <vector>

constexpr int FREE = -1;

class HopcroftKarp {
public:
    HopcroftKarp(int left_count, int right_count)
        : graph(left_count), roots(left_count), partners(right_count, FREE) {
        std::iota(roots.begin(), roots.end(), 0);
    }

    void add_edge(int u, int v) { graph[u].push_back(v); }

    // Zwraca pary prawych wierzchołków.
    std::vector<int> find_matching() {
        while (assign_levels()) {
            std::vector<int> next_roots;
            for (const int u : roots) {
                if (!try_augment(u)) {
                    next_roots.push_back(u);
                }
            }
            roots = std::move(next_roots);
        }
        return partners;
    }

private:
    static constexpr int UNREACHED = -1;

    std::vector<std::vector<int>> graph;
    std::vector<int> roots; // Lewe wierzchołki, które są jeszcze wolne.
    std::vector<int> partners;
    std::vector<int> levels;
    int last_level = 0; // Pierwsza warstwa, która ma wolnego sąsiada.

    bool assign_levels() {
        levels.assign(graph.size(), UNREACHED);
        std::queue<int> queue;
        for (const int u : roots) {
            levels[u] = 0;
            queue.push(u);
        }
        while (!queue.empty()) {
            const int u = queue.front();
            queue.pop();
            for (const int v : graph[u]) {
                const int partner = partners[v];
                if (partner == FREE) {
                    last_level = levels[u];
                    return true;
                }
                if (levels[partner] == UNREACHED) {
                    levels[partner] = levels[u] + 1;
                    queue.push(partner);
                }
            }
        }
        return false;
    }

    bool try_augment(int u) {
        // Do każdego wierzchołka wchodzimy najwyżej raz na fazę.
        const int level = std::exchange(levels[u], UNREACHED);
        for (const int v : graph[u]) {
            const int partner = partners[v];
            if (partner == FREE ||
                (level < last_level && levels[partner] == level + 1 &&
                 try_augment(partner))) {
                partners[v] = u;
                return true;
            }
        }
        return false;
    }
};

int main() {
    std::ios::sync_with_stdio(false);
    int left_count, right_count, m;
    std::cin >> left_count >> right_count >> m;
    HopcroftKarp matcher(left_count, right_count);
    for (int i = 0; i < m; ++i) {
        int u, v;
        std::cin >> u >> v;
        matcher.add_edge(u, v);
    }

    const std::vector<int> partners = matcher.find_matching();

    const auto free_count = std::count(partners.begin(), partners.end(), FREE);
    std::cout << right_count - free_count << '\n';
    for (int v = 0; v < right_count; ++v) {
        if (partners[v] != FREE) {
            std::cout << partners[v] << ' ' << v << '\n';
        }
    }
}
