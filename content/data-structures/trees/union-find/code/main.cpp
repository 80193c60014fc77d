// Zbiory rozłączne z łączeniem według rozmiaru i kompresją ścieżki.
// Wejście: n i q, a potem q operacji: 0 u v (połącz) lub 1 u v (sprawdź).
// Wyjście: dla każdego sprawdzenia 1 (ten sam zbiór) albo 0.
#include <iostream>
#include <numeric>
#include <utility>
#include <vector>

class UnionFind {
public:
    explicit UnionFind(int n) : parents_(n), sizes_(n, 1) {
        std::iota(parents_.begin(), parents_.end(), 0);
    }

    int find_root(int v) {
        int root = v;
        while (parents_[root] != root) {
            root = parents_[root];
        }
        // Drugie przejście przepina całą ścieżkę wprost do korzenia.
        while (parents_[v] != root) {
            const int parent = parents_[v];
            parents_[v] = root;
            v = parent;
        }
        return root;
    }

    // Zwraca false, gdy u i v już były w jednym zbiorze.
    bool unite_sets(int u, int v) {
        int a = find_root(u);
        int b = find_root(v);
        if (a == b) {
            return false;
        }
        // Mniejsze drzewo trafia pod korzeń większego.
        if (sizes_[a] < sizes_[b]) {
            std::swap(a, b);
        }
        parents_[b] = a;
        sizes_[a] += sizes_[b];
        return true;
    }

    bool are_connected(int u, int v) { return find_root(u) == find_root(v); }

private:
    // Korzeń jest własnym rodzicem i tylko on ma aktualny rozmiar.
    std::vector<int> parents_;
    std::vector<int> sizes_;
};

int main() {
    std::ios::sync_with_stdio(false);
    std::cin.tie(nullptr);
    int n, q;
    std::cin >> n >> q;
    UnionFind sets(n);
    for (int i = 0; i < q; ++i) {
        int command, u, v;
        std::cin >> command >> u >> v;
        if (command == 0) {
            sets.unite_sets(u, v);
        } else {
            std::cout << (sets.are_connected(u, v) ? "1\n" : "0\n");
        }
    }
}
