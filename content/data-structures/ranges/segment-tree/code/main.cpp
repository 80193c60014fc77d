// Drzewo przedziałowe dla dowolnego działania łącznego, tutaj dla sumy.
// Wejście: n i q, n liczb, a potem q operacji: 0 p x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
#include <algorithm>
#include <cstddef>
#include <functional>
#include <iostream>
#include <vector>

template <typename T, typename Combine>
class SegmentTree {
public:
    // Działanie combine musi być łączne, a identity neutralne.
    SegmentTree(const std::vector<T>& values, Combine combine, T identity)
        : combine_(combine), identity_(identity) {
        while (leaf_count_ < values.size()) {
            leaf_count_ *= 2;
        }
        nodes_.assign(2 * leaf_count_, identity);
        std::copy(values.begin(), values.end(), nodes_.begin() + leaf_count_);
        for (std::size_t v = leaf_count_ - 1; v >= 1; --v) {
            update_node(v);
        }
    }

    T get_value(std::size_t index) const { return nodes_[leaf_count_ + index]; }

    void set_value(std::size_t index, const T& value) {
        const std::size_t leaf = leaf_count_ + index;
        nodes_[leaf] = value;
        for (std::size_t v = leaf / 2; v >= 1; v /= 2) {
            update_node(v);
        }
    }

    T query_range(std::size_t left, std::size_t right) const {
        // Dwa wyniki częściowe zachowują kolejność argumentów działania.
        T left_result = identity_;
        T right_result = identity_;
        std::size_t i = leaf_count_ + left;
        std::size_t j = leaf_count_ + right;
        // Do policzenia zostają węzły od i do j - 1.
        while (i < j) {
            if (i % 2 == 1) {
                left_result = combine_(left_result, nodes_[i]);
                ++i;
            }
            if (j % 2 == 1) {
                --j;
                right_result = combine_(nodes_[j], right_result);
            }
            i /= 2;
            j /= 2;
        }
        return combine_(left_result, right_result);
    }

private:
    void update_node(std::size_t v) {
        nodes_[v] = combine_(nodes_[2 * v], nodes_[2 * v + 1]);
    }

    Combine combine_;
    T identity_;
    std::size_t leaf_count_ = 1;
    // Korzeń ma numer 1, a liście zajmują drugą połowę tablicy.
    std::vector<T> nodes_;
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
    SegmentTree tree(values, std::plus<>{}, 0LL);

    for (int i = 0; i < q; ++i) {
        int command;
        std::cin >> command;
        if (command == 0) {
            std::size_t index;
            long long delta;
            std::cin >> index >> delta;
            tree.set_value(index, tree.get_value(index) + delta);
        } else {
            std::size_t left, right;
            std::cin >> left >> right;
            std::cout << tree.query_range(left, right) << '\n';
        }
    }
}
