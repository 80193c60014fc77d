// Drzewo statystyk pozycyjnych, równoważone według rozmiarów poddrzew.
// Wejście: q, a potem q poleceń: insert x, remove x, select k lub rank x.
// Wyjście: klucz o indeksie k (lub BRAK); liczba kluczy mniejszych od x.
#include <iostream>
#include <memory>
#include <optional>
#include <string>
#include <utility>

class OrderStatisticTree {
public:
    void insert(long long key) { insert_key(root_, key); }

    // Usuwa jedno wystąpienie klucza, jeśli istnieje.
    void remove(long long key) { remove_key(root_, key); }

    // Najmniejszy klucz ma indeks 0.
    std::optional<long long> select_key(long long index) const {
        const Node* node = root_.get();
        while (node) {
            const int left_size = get_size(node->left);
            if (index == left_size) {
                return node->key;
            }
            if (index < left_size) {
                node = node->left.get();
            } else {
                index -= left_size + 1;
                node = node->right.get();
            }
        }
        return std::nullopt;
    }

    // Zwraca liczbę kluczy mniejszych od key.
    int get_rank(long long key) const {
        int rank = 0;
        const Node* node = root_.get();
        while (node) {
            if (key <= node->key) {
                node = node->left.get();
            } else {
                rank += get_size(node->left) + 1;
                node = node->right.get();
            }
        }
        return rank;
    }

private:
    // Dla tych stałych jedna rotacja, zwykła lub podwójna, naprawia węzeł.
    static constexpr int max_weight_ratio = 3;
    static constexpr int double_rotation_ratio = 2;

    struct Node;
    using Link = std::unique_ptr<Node>;

    struct Node {
        explicit Node(long long key) : key(key) {}

        long long key;
        int size = 1;
        Link left;
        Link right;
    };

    Link root_;

    static int get_size(const Link& node) { return node ? node->size : 0; }

    static int get_weight(const Link& node) { return get_size(node) + 1; }

    static void update_size(Node& node) {
        node.size = get_size(node.left) + 1 + get_size(node.right);
    }

    // Najpierw przeliczamy węzeł, który schodzi niżej, a potem jego rodzica.
    static void rotate_left(Link& node) {
        Link child = std::move(node->right);
        node->right = std::move(child->left);
        update_size(*node);
        child->left = std::move(node);
        update_size(*child);
        node = std::move(child);
    }

    static void rotate_right(Link& node) {
        Link child = std::move(node->left);
        node->left = std::move(child->right);
        update_size(*node);
        child->right = std::move(node);
        update_size(*child);
        node = std::move(child);
    }

    static bool needs_double_rotation(const Link& inner, const Link& outer) {
        return get_weight(inner) >= double_rotation_ratio * get_weight(outer);
    }

    static void rebalance_node(Link& node) {
        const int left_weight = get_weight(node->left);
        const int right_weight = get_weight(node->right);
        if (left_weight > max_weight_ratio * right_weight) {
            if (needs_double_rotation(node->left->right, node->left->left)) {
                rotate_left(node->left);
            }
            rotate_right(node);
        } else if (right_weight > max_weight_ratio * left_weight) {
            if (needs_double_rotation(node->right->left, node->right->right)) {
                rotate_right(node->right);
            }
            rotate_left(node);
        } else {
            update_size(*node);
        }
    }

    static void insert_key(Link& node, long long key) {
        if (!node) {
            node = std::make_unique<Node>(key);
            return;
        }
        insert_key(key < node->key ? node->left : node->right, key);
        rebalance_node(node);
    }

    // Zwraca usunięty klucz.
    static long long remove_minimum(Link& node) {
        if (!node->left) {
            const long long minimum = node->key;
            node = std::move(node->right);
            return minimum;
        }
        const long long minimum = remove_minimum(node->left);
        rebalance_node(node);
        return minimum;
    }

    static void remove_key(Link& node, long long key) {
        if (!node) {
            return;
        }
        if (key != node->key) {
            remove_key(key < node->key ? node->left : node->right, key);
        } else if (!node->right) {
            node = std::move(node->left);
            return;
        } else {
            // Miejsce usuwanego klucza zajmuje jego następnik.
            node->key = remove_minimum(node->right);
        }
        rebalance_node(node);
    }
};

int main() {
    int q;
    std::cin >> q;
    OrderStatisticTree tree;
    for (int i = 0; i < q; ++i) {
        std::string command;
        long long value;
        std::cin >> command >> value;
        if (command == "insert") {
            tree.insert(value);
        } else if (command == "remove") {
            tree.remove(value);
        } else if (command == "rank") {
            std::cout << tree.get_rank(value) << '\n';
        } else if (const auto key = tree.select_key(value)) {
            std::cout << *key << '\n';
        } else {
            std::cout << "BRAK\n";
        }
    }
}
