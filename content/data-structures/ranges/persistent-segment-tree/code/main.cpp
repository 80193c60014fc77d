// Trwałe drzewo przedziałowe: sumy przedziałów w dowolnej wersji tablicy.
// Wejście: n, q, n liczb i q operacji: 0 t p x (nowa wersja) lub 1 t l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r) w wersji t.
#include <iostream>
#include <vector>

class PersistentSegmentTree {
public:
    // Niepusta tablica values staje się wersją 0.
    explicit PersistentSegmentTree(const std::vector<long long>& values)
        : size_(static_cast<int>(values.size())) {
        roots_.push_back(build_tree(values, 0, size_));
    }

    // Zwraca numer nowej wersji.
    int add_value(int version, int index, long long delta) {
        roots_.push_back(copy_path(roots_[version], 0, size_, index, delta));
        return static_cast<int>(roots_.size()) - 1;
    }

    long long get_sum(int version, int start, int stop) const {
        return sum_range(roots_[version], 0, size_, start, stop);
    }

private:
    static constexpr int NONE = -1;

    struct Node {
        long long total;
        // Indeksy, w odróżnieniu od wskaźników, przetrwają realokację.
        int left;
        int right;
    };

    int size_;
    std::vector<Node> nodes_;
    std::vector<int> roots_;

    int append_node(Node node) {
        nodes_.push_back(node);
        return static_cast<int>(nodes_.size()) - 1;
    }

    int build_tree(const std::vector<long long>& values, int begin, int end) {
        if (end - begin == 1) {
            return append_node({values[begin], NONE, NONE});
        }
        const int middle = (begin + end) / 2;
        const int left = build_tree(values, begin, middle);
        const int right = build_tree(values, middle, end);
        const long long total = nodes_[left].total + nodes_[right].total;
        return append_node({total, left, right});
    }

    int copy_path(int node, int begin, int end, int index, long long delta) {
        // Dziecko spoza ścieżki pozostaje wspólne ze starą wersją.
        Node copy = nodes_[node];
        copy.total += delta;
        if (end - begin > 1) {
            const int middle = (begin + end) / 2;
            if (index < middle) {
                copy.left = copy_path(copy.left, begin, middle, index, delta);
            } else {
                copy.right = copy_path(copy.right, middle, end, index, delta);
            }
        }
        return append_node(copy);
    }

    // Sumuje część wspólną węzła [begin, end) i zapytania [start, stop).
    long long sum_range(int node, int begin, int end, int start,
                        int stop) const {
        if (stop <= begin || end <= start) {
            return 0;
        }
        if (start <= begin && end <= stop) {
            return nodes_[node].total;
        }
        const int middle = (begin + end) / 2;
        return sum_range(nodes_[node].left, begin, middle, start, stop) +
               sum_range(nodes_[node].right, middle, end, start, stop);
    }
};

int main() {
    std::ios::sync_with_stdio(false);
    std::cin.tie(nullptr);
    int n, q;
    std::cin >> n >> q;
    std::vector<long long> values(n);
    for (long long& value : values) {
        std::cin >> value;
    }

    PersistentSegmentTree tree(values);
    for (int i = 0; i < q; ++i) {
        int operation, version;
        std::cin >> operation >> version;
        if (operation == 0) {
            int index;
            long long delta;
            std::cin >> index >> delta;
            tree.add_value(version, index, delta);
        } else {
            int start, stop;
            std::cin >> start >> stop;
            std::cout << tree.get_sum(version, start, stop) << '\n';
        }
    }
}
