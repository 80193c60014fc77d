// Binarne drzewo poszukiwań: uporządkowany zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń + x, - x, ? x, > x albo < x.
// Wyjście: odpowiedź na każde pytanie, na końcu klucze w preorder.
#include <iostream>
#include <memory>
#include <optional>
#include <string>
#include <utility>
#include <vector>

class BinarySearchTree {
public:
    // Domyślny destruktor zwalniałby długą ścieżkę rekurencyjnie.
    ~BinarySearchTree() {
        std::vector<Link> stack;
        stack.push_back(std::move(root_));
        while (!stack.empty()) {
            const Link node = std::move(stack.back());
            stack.pop_back();
            if (node) {
                stack.push_back(std::move(node->left));
                stack.push_back(std::move(node->right));
            }
        }
    }

    bool contains(long long key) const {
        const Node* node = root_.get();
        while (node && node->key != key) {
            node = key < node->key ? node->left.get() : node->right.get();
        }
        return node != nullptr;
    }

    void insert(long long key) {
        Link* link = find_link(key);
        if (!*link) {
            *link = std::make_unique<Node>(key);
        }
    }

    void remove(long long key) {
        Link* link = find_link(key);
        Node* node = link->get();
        if (!node) {
            return;
        }
        if (node->left && node->right) {
            // Wytniemy węzeł następnika, bo ten nie ma lewego dziecka.
            link = &node->right;
            while ((*link)->left) {
                link = &(*link)->left;
            }
            node->key = (*link)->key;
            node = link->get();
        }
        *link = std::move(node->left ? node->left : node->right);
    }

    std::optional<long long> find_successor(long long key) const {
        std::optional<long long> candidate;
        const Node* node = root_.get();
        while (node) {
            if (node->key > key) {
                candidate = node->key;
                node = node->left.get();
            } else {
                node = node->right.get();
            }
        }
        return candidate;
    }

    std::optional<long long> find_predecessor(long long key) const {
        std::optional<long long> candidate;
        const Node* node = root_.get();
        while (node) {
            if (node->key < key) {
                candidate = node->key;
                node = node->right.get();
            } else {
                node = node->left.get();
            }
        }
        return candidate;
    }

    // Drzewo bywa ścieżką, więc zamiast rekurencji używamy stosu.
    std::vector<long long> list_preorder() const {
        std::vector<long long> keys;
        std::vector<const Node*> stack{root_.get()};
        while (!stack.empty()) {
            const Node* node = stack.back();
            stack.pop_back();
            if (node) {
                keys.push_back(node->key);
                stack.push_back(node->right.get());
                stack.push_back(node->left.get());
            }
        }
        return keys;
    }

private:
    struct Node;
    using Link = std::unique_ptr<Node>;

    struct Node {
        explicit Node(long long key) : key(key) {}

        long long key;
        Link left;
        Link right;
    };

    Link root_;

    // Zwraca adres wskaźnika, pod którym klucz jest albo powinien być.
    Link* find_link(long long key) {
        Link* link = &root_;
        while (*link && (*link)->key != key) {
            link = key < (*link)->key ? &(*link)->left : &(*link)->right;
        }
        return link;
    }
};

std::string format_key(std::optional<long long> key) {
    return key ? std::to_string(*key) : "BRAK";
}

int main() {
    std::ios::sync_with_stdio(false);
    std::cin.tie(nullptr);
    int q;
    std::cin >> q;
    BinarySearchTree tree;
    for (int i = 0; i < q; ++i) {
        char command;
        long long key;
        std::cin >> command >> key;
        if (command == '+') {
            tree.insert(key);
        } else if (command == '-') {
            tree.remove(key);
        } else if (command == '>') {
            std::cout << format_key(tree.find_successor(key)) << '\n';
        } else if (command == '<') {
            std::cout << format_key(tree.find_predecessor(key)) << '\n';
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
