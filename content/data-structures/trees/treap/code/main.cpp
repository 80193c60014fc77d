// Drzewiec: drzewo poszukiwań, które jest kopcem losowych priorytetów.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
#include <iostream>
#include <memory>
#include <random>
#include <utility>
#include <vector>

class Treap {
public:
    explicit Treap(unsigned seed) : generator_(seed) {}

    bool contains(long long key) const {
        const Node* node = root_.get();
        while (node && node->key != key) {
            node = key < node->key ? node->left.get() : node->right.get();
        }
        return node != nullptr;
    }

    void insert(long long key) {
        if (contains(key)) {
            return;
        }
        auto [left, right] = split_tree(std::move(root_), key);
        Link node = std::make_unique<Node>(key, generator_());
        left = merge_trees(std::move(left), std::move(node));
        root_ = merge_trees(std::move(left), std::move(right));
    }

    void remove(long long key) { remove_key(root_, key); }

    std::vector<long long> list_preorder() const {
        std::vector<long long> keys;
        collect_keys(root_, keys);
        return keys;
    }

private:
    struct Node;
    using Link = std::unique_ptr<Node>;
    using Priority = std::minstd_rand::result_type;

    struct Node {
        Node(long long key, Priority priority) : key(key), priority(priority) {}

        long long key;
        Priority priority;
        Link left;
        Link right;
    };

    Link root_;
    // Mnoży stan przez 48271 modulo 2^31 - 1.
    std::minstd_rand generator_;

    // Zwraca drzewo kluczy mniejszych od key i drzewo pozostałych.
    static std::pair<Link, Link> split_tree(Link node, long long key) {
        if (!node) {
            return {};
        }
        if (node->key < key) {
            auto [left, right] = split_tree(std::move(node->right), key);
            node->right = std::move(left);
            return {std::move(node), std::move(right)};
        }
        auto [left, right] = split_tree(std::move(node->left), key);
        node->left = std::move(right);
        return {std::move(left), std::move(node)};
    }

    // Każdy klucz z left musi być mniejszy od każdego klucza z right.
    static Link merge_trees(Link left, Link right) {
        if (!left || !right) {
            return left ? std::move(left) : std::move(right);
        }
        if (left->priority > right->priority) {
            left->right = merge_trees(std::move(left->right), std::move(right));
            return left;
        }
        right->left = merge_trees(std::move(left), std::move(right->left));
        return right;
    }

    static void remove_key(Link& node, long long key) {
        if (!node) {
            return;
        }
        if (key == node->key) {
            node = merge_trees(std::move(node->left), std::move(node->right));
        } else {
            remove_key(key < node->key ? node->left : node->right, key);
        }
    }

    static void collect_keys(const Link& node, std::vector<long long>& keys) {
        if (node) {
            keys.push_back(node->key);
            collect_keys(node->left, keys);
            collect_keys(node->right, keys);
        }
    }
};

int main() {
    std::ios::sync_with_stdio(false);
    std::cin.tie(nullptr);
    int q;
    std::cin >> q;
    Treap treap(123456789);
    for (int i = 0; i < q; ++i) {
        char command;
        long long key;
        std::cin >> command >> key;
        if (command == '+') {
            treap.insert(key);
        } else if (command == '-') {
            treap.remove(key);
        } else {
            std::cout << (treap.contains(key) ? "TAK\n" : "NIE\n");
        }
    }
    const char* separator = "";
    for (const long long key : treap.list_preorder()) {
        std::cout << separator << key;
        separator = " ";
    }
    std::cout << '\n';
}
