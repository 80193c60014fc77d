// Drzewo czerwono-czarne: uporządkowany zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla pytań, potem klucze w preorder (czerwone z *).
#include <iostream>
#include <vector>

class RedBlackTree {
public:
    struct Entry {
        long long key;
        bool red;
    };

    RedBlackTree() = default;
    RedBlackTree(const RedBlackTree&) = delete;
    RedBlackTree& operator=(const RedBlackTree&) = delete;

    ~RedBlackTree() { free_subtree(root_); }

    bool contains(long long key) const { return find_node(key) != nullptr; }

    void insert(long long key) {
        Node* parent = nullptr;
        Node** link = &root_;
        while (*link) {
            parent = *link;
            if (key == parent->key) {
                return;
            }
            link = key < parent->key ? &parent->left : &parent->right;
        }
        *link = new Node{key, parent};
        fix_insertion(*link);
    }

    void remove(long long key) {
        Node* node = find_node(key);
        if (!node) {
            return;
        }
        if (node->left && node->right) {
            Node* successor = node->right;
            while (successor->left) {
                successor = successor->left;
            }
            node->key = successor->key;
            node = successor;
        }
        Node* child = node->left ? node->left : node->right;
        if (child) {
            child->red = false;
        } else {
            // Liść odcinamy po naprawie, aby mogła znaleźć jego brata.
            fix_removal(node);
        }
        replace_node(node, child);
        delete node;
    }

    std::vector<Entry> list_preorder() const {
        std::vector<Entry> entries;
        collect_entries(root_, entries);
        return entries;
    }

private:
    struct Node {
        long long key;
        Node* parent;
        Node* left = nullptr;
        Node* right = nullptr;
        bool red = true;

        bool is_left_child() const { return this == parent->left; }

        Node* get_sibling() const {
            return is_left_child() ? parent->right : parent->left;
        }
    };

    Node* root_ = nullptr;

    static bool is_red(const Node* node) { return node && node->red; }

    Node* find_node(long long key) const {
        Node* node = root_;
        while (node && node->key != key) {
            node = key < node->key ? node->left : node->right;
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

    // Rotacja, po której węzeł zajmuje miejsce rodzica.
    void rotate_up(Node* node) {
        Node* parent = node->parent;
        Node*& inner = node->is_left_child() ? node->right : node->left;
        replace_node(node, inner);
        replace_node(parent, node);
        inner = parent;
        parent->parent = node;
    }

    void fix_insertion(Node* node) {
        while (is_red(node->parent)) {
            Node* parent = node->parent;
            Node* grandparent = parent->parent;
            Node* uncle = parent->get_sibling();
            if (is_red(uncle)) {
                // W1: konflikt może się powtórzyć dwa poziomy wyżej.
                parent->red = false;
                uncle->red = false;
                grandparent->red = true;
                node = grandparent;
            } else if (node->is_left_child() != parent->is_left_child()) {
                // W2: prostujemy zygzak.
                rotate_up(node);
                node = parent;
            } else {
                // W3: czarny rodzic zajmuje miejsce dziadka.
                parent->red = false;
                grandparent->red = true;
                rotate_up(parent);
            }
        }
        root_->red = false;
    }

    // Uzupełnia niedobór czerni na ścieżkach przez node.
    void fix_removal(Node* node) {
        while (node->parent && !node->red) {
            Node* parent = node->parent;
            Node* sibling = node->get_sibling();
            Node* near = node->is_left_child() ? sibling->left : sibling->right;
            Node* far = node->is_left_child() ? sibling->right : sibling->left;
            if (sibling->red) {
                // U1: nowy brat będzie czarny.
                sibling->red = false;
                parent->red = true;
                rotate_up(sibling);
            } else if (!is_red(near) && !is_red(far)) {
                // U2: niedobór przechodzi na rodzica.
                sibling->red = true;
                node = parent;
            } else if (!is_red(far)) {
                // U3: sprowadzamy układ do U4.
                near->red = false;
                sibling->red = true;
                rotate_up(near);
            } else {
                // U4: nad node przybywa czarny węzeł.
                sibling->red = parent->red;
                parent->red = false;
                far->red = false;
                rotate_up(sibling);
                return;
            }
        }
        node->red = false;
    }

    static void collect_entries(const Node* node, std::vector<Entry>& entries) {
        if (node) {
            entries.push_back({node->key, node->red});
            collect_entries(node->left, entries);
            collect_entries(node->right, entries);
        }
    }

    static void free_subtree(Node* node) {
        if (node) {
            free_subtree(node->left);
            free_subtree(node->right);
            delete node;
        }
    }
};

int main() {
    std::ios::sync_with_stdio(false);
    std::cin.tie(nullptr);
    int q;
    std::cin >> q;
    RedBlackTree tree;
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
    for (const auto& [key, red] : tree.list_preorder()) {
        std::cout << separator << key << (red ? "*" : "");
        separator = " ";
    }
    std::cout << '\n';
}
