// Drzewo splay: zbiór, który każdy użyty klucz wynosi do korzenia.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
#include <iostream>
#include <vector>

class SplayTree {
public:
    SplayTree() = default;
    SplayTree(const SplayTree&) = delete;
    SplayTree& operator=(const SplayTree&) = delete;

    ~SplayTree() {
        for (const Node* node : list_nodes()) {
            delete node;
        }
    }

    // Przebudowuje drzewo także wtedy, gdy klucza nie ma.
    bool contains(long long key) {
        if (!root_) {
            return false;
        }
        splay_node(find_last_visited(key));
        return root_->key == key;
    }

    void insert(long long key) {
        if (!root_) {
            root_ = new Node{key};
            return;
        }
        Node* node = find_last_visited(key);
        if (key != node->key) {
            Node*& link = key < node->key ? node->left : node->right;
            link = new Node{key, node};
            node = link;
        }
        splay_node(node);
    }

    void remove(long long key) {
        if (!contains(key)) {
            return;
        }
        // Wyszukiwanie wyniosło usuwany klucz do korzenia.
        Node* node = root_;
        replace_node(node, node->left ? node->left : node->right);
        if (node->left) {
            // Szukanie usuniętego klucza kończy się w maksimum lewego drzewa.
            splay_node(find_last_visited(key));
            root_->right = node->right;
            if (node->right) {
                node->right->parent = root_;
            }
        }
        delete node;
    }

    std::vector<long long> list_preorder() const {
        std::vector<long long> keys;
        for (const Node* node : list_nodes()) {
            keys.push_back(node->key);
        }
        return keys;
    }

private:
    struct Node {
        long long key;
        Node* parent = nullptr;
        Node* left = nullptr;
        Node* right = nullptr;

        bool is_left_child() const { return this == parent->left; }
    };

    Node* root_ = nullptr;

    // Drzewo nie może być puste.
    Node* find_last_visited(long long key) const {
        Node* node = root_;
        while (key != node->key) {
            Node* child = key < node->key ? node->left : node->right;
            if (!child) {
                break;
            }
            node = child;
        }
        return node;
    }

    void replace_node(Node* node, Node* replacement) {
        if (!node->parent) {
            root_ = replacement;
        } else if (node->is_left_child()) {
            node->parent->left = replacement;
        } else {
            node->parent->right = replacement;
        }
        if (replacement) {
            replacement->parent = node->parent;
        }
    }

    void rotate_up(Node* node) {
        Node* parent = node->parent;
        Node*& inner = node->is_left_child() ? node->right : node->left;
        replace_node(node, inner);
        replace_node(parent, node);
        inner = parent;
        parent->parent = node;
    }

    void splay_node(Node* node) {
        while (Node* parent = node->parent) {
            if (parent->parent) {
                // Zig-zig zaczyna od rodzica: to skraca ścieżkę o połowę.
                const bool is_zig_zig =
                    node->is_left_child() == parent->is_left_child();
                rotate_up(is_zig_zig ? parent : node);
            }
            rotate_up(node);
        }
    }

    // Używa stosu, bo drzewo może być za wysokie na rekurencję.
    std::vector<const Node*> list_nodes() const {
        std::vector<const Node*> nodes;
        std::vector<const Node*> stack{root_};
        while (!stack.empty()) {
            const Node* node = stack.back();
            stack.pop_back();
            if (node) {
                nodes.push_back(node);
                stack.push_back(node->right);
                stack.push_back(node->left);
            }
        }
        return nodes;
    }
};

int main() {
    std::ios::sync_with_stdio(false);
    std::cin.tie(nullptr);
    int q;
    std::cin >> q;
    SplayTree tree;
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
