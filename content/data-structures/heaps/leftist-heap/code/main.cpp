// Kopiec lewicowy: kolejka priorytetowa ze scalaniem w czasie O(log n).
// Wejście: k, q, a potem q poleceń: push, push_all, pop, top, merge.
// Wyjście: minimum kopca albo BRAK dla każdego pop i top.
#include <cstddef>
#include <iostream>
#include <memory>
#include <stdexcept>
#include <string>
#include <utility>
#include <vector>

template <typename Key>
class LeftistHeap {
public:
    // Lewa ścieżka bywa za długa na zwalnianie rekurencyjne.
    ~LeftistHeap() {
        while (!empty()) {
            pop();
        }
    }

    bool empty() const { return !root_; }

    const Key& top() const {
        if (empty()) {
            throw std::out_of_range("heap is empty");
        }
        return root_->key;
    }

    void push(const Key& key) {
        root_ = merge_trees(std::move(root_), std::make_unique<Node>(key));
    }

    void push_all(const std::vector<Key>& keys) {
        root_ = merge_trees(std::move(root_), build_tree(keys, 0, keys.size()));
    }

    Key pop() {
        Key minimum = top();
        root_ = merge_trees(std::move(root_->left), std::move(root_->right));
        return minimum;
    }

    // Przejmuje węzły drugiego kopca i zostawia go pustym.
    void merge(LeftistHeap& other) {
        if (this != &other) {
            root_ = merge_trees(std::move(root_), std::move(other.root_));
        }
    }

private:
    struct Node;
    using Link = std::unique_ptr<Node>;

    struct Node {
        explicit Node(const Key& key) : key(key) {}

        Key key;
        int rank = 1; // Liczba węzłów na prawej ścieżce.
        Link left;
        Link right;
    };

    Link root_;

    static int get_rank(const Link& node) { return node ? node->rank : 0; }

    static Link merge_trees(Link a, Link b) {
        if (!a) {
            return b;
        }
        if (!b) {
            return a;
        }
        if (b->key < a->key) {
            std::swap(a, b);
        }
        a->right = merge_trees(std::move(a->right), std::move(b));
        // Krótsza droga do wolnego miejsca musi prowadzić w prawo.
        if (get_rank(a->left) < get_rank(a->right)) {
            std::swap(a->left, a->right);
        }
        a->rank = get_rank(a->right) + 1;
        return a;
    }

    // Buduje kopiec z kluczy o indeksach [start, end) w czasie liniowym.
    static Link build_tree(const std::vector<Key>& keys, std::size_t start,
                           std::size_t end) {
        if (start == end) {
            return nullptr;
        }
        if (end - start == 1) {
            return std::make_unique<Node>(keys[start]);
        }
        const std::size_t middle = (start + end) / 2;
        return merge_trees(build_tree(keys, start, middle),
                           build_tree(keys, middle, end));
    }
};

int main() {
    std::ios::sync_with_stdio(false);
    std::cin.tie(nullptr);
    int k, q;
    std::cin >> k >> q;
    std::vector<LeftistHeap<long long>> heaps(k);
    for (int i = 0; i < q; ++i) {
        std::string command;
        int heap_index;
        std::cin >> command >> heap_index;
        auto& heap = heaps[heap_index];
        if (command == "push") {
            long long key;
            std::cin >> key;
            heap.push(key);
        } else if (command == "push_all") {
            std::size_t count;
            std::cin >> count;
            std::vector<long long> keys(count);
            for (long long& key : keys) {
                std::cin >> key;
            }
            heap.push_all(keys);
        } else if (command == "merge") {
            int other_index;
            std::cin >> other_index;
            heap.merge(heaps[other_index]);
        } else if (heap.empty()) {
            std::cout << "BRAK\n";
        } else {
            std::cout << (command == "pop" ? heap.pop() : heap.top()) << '\n';
        }
    }
}
