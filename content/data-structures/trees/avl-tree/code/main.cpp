// Drzewo AVL: zbiór liczb całkowitych równoważony rotacjami.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
#include <algorithm>
#include <iostream>
#include <memory>
#include <utility>
#include <vector>

class AvlTree {
public:
    bool contains(long long key) const {
        const Node* node = root_.get();
        while (node && node->key != key) {
            node = key < node->key ? node->left.get() : node->right.get();
        }
        return node != nullptr;
    }

    void insert(long long key) { insert_key(root_, key); }

    void remove(long long key) { remove_key(root_, key); }

    std::vector<long long> list_preorder() const {
        std::vector<long long> keys;
        collect_keys(root_, keys);
        return keys;
    }

private:
    struct Node;
    using Link = std::unique_ptr<Node>;

    struct Node {
        explicit Node(long long key) : key(key) {}

        long long key;
        int height = 0;
        Link left;
        Link right;
    };

    Link root_;

    static int get_height(const Link& node) { return node ? node->height : -1; }

    static int get_balance(const Link& node) {
        return get_height(node->left) - get_height(node->right);
    }

    static void update_height(Node& node) {
        node.height =
            1 + std::max(get_height(node.left), get_height(node.right));
    }

    // Parametr jest referencją, więc nowy korzeń od razu trafia do rodzica.
    static void rotate_left(Link& node) {
        Link child = std::move(node->right);
        node->right = std::move(child->left);
        update_height(*node);
        child->left = std::move(node);
        update_height(*child);
        node = std::move(child);
    }

    static void rotate_right(Link& node) {
        Link child = std::move(node->left);
        node->left = std::move(child->right);
        update_height(*node);
        child->right = std::move(node);
        update_height(*child);
        node = std::move(child);
    }

    static void rebalance_node(Link& node) {
        const int balance = get_balance(node);
        if (balance > 1) {
            // Nadmiar po wewnętrznej stronie wymaga rotacji podwójnej.
            if (get_balance(node->left) < 0) {
                rotate_left(node->left);
            }
            rotate_right(node);
        } else if (balance < -1) {
            if (get_balance(node->right) > 0) {
                rotate_right(node->right);
            }
            rotate_left(node);
        } else {
            update_height(*node);
        }
    }

    static void insert_key(Link& node, long long key) {
        if (!node) {
            node = std::make_unique<Node>(key);
        } else if (key != node->key) {
            insert_key(key < node->key ? node->left : node->right, key);
            rebalance_node(node);
        }
    }

    static void remove_key(Link& node, long long key) {
        if (!node) {
            return;
        }
        if (key != node->key) {
            remove_key(key < node->key ? node->left : node->right, key);
        } else if (node->left && node->right) {
            // Klucz zastępujemy następnikiem, który nie ma lewego dziecka.
            const Node* successor = node->right.get();
            while (successor->left) {
                successor = successor->left.get();
            }
            node->key = successor->key;
            remove_key(node->right, node->key);
        } else {
            node = std::move(node->left ? node->left : node->right);
            return;
        }
        rebalance_node(node);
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
    AvlTree tree;
    for (int i = 0; i < q; ++i) {
        char command;
        long long key;
        std::cin >> command >> key;
        if (command == '+') {
            tree.insert(key);
        } else if (command == '-') {
            tree.remove(key);
        } else {
            std::cout << (tree.contains(key) ? "TAK\n" : "NIE\n");
        }
    }
    const char* separator = "";
    for (const long long key : tree.list_preorder()) {
        std::cout << separator << key;
        separator = " ";
    }
    std::cout << '\n';
}
