// B-drzewo: zbiór liczb całkowitych z wieloma kluczami w węźle.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu poziomy drzewa.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <iterator>
#include <memory>
#include <utility>
#include <vector>

class BTree {
public:
    using Keys = std::vector<long long>;
    using Levels = std::vector<std::vector<Keys>>;

    // Stopień minimalny musi wynosić co najmniej 2.
    explicit BTree(std::size_t min_degree) : min_degree_(min_degree) {}

    bool contains(long long key) const {
        const Node* node = root_.get();
        while (!node->has_key(key)) {
            if (node->is_leaf()) {
                return false;
            }
            node = node->children[node->find_index(key)].get();
        }
        return true;
    }

    void insert(long long key) {
        if (contains(key)) {
            return;
        }
        if (is_full(*root_)) {
            auto new_root = std::make_unique<Node>();
            new_root->children.push_back(std::move(root_));
            root_ = std::move(new_root);
            root_->split_child(0);
        }
        // Niezmiennik: node nie jest pełny.
        Node* node = root_.get();
        while (!node->is_leaf()) {
            std::size_t index = node->find_index(key);
            if (is_full(*node->children[index])) {
                node->split_child(index);
                index = node->find_index(key);
            }
            node = node->children[index].get();
        }
        node->keys.insert(node->keys.begin() + node->find_index(key), key);
    }

    void remove(long long key) {
        // Niezmiennik: node jest korzeniem albo może stracić klucz.
        Node* node = root_.get();
        while (!node->is_leaf()) {
            std::size_t index = node->find_index(key);
            if (!node->has_key(key)) {
                index = fill_child(*node, index);
            } else if (has_spare_key(*node->children[index])) {
                // Dalej usuwamy już klucz, który zajął miejsce szukanego.
                key = node->children[index]->find_maximum();
                node->keys[index] = key;
            } else if (has_spare_key(*node->children[index + 1])) {
                key = node->children[index + 1]->find_minimum();
                node->keys[index] = key;
                ++index;
            } else {
                node->merge_children(index);
            }
            node = node->children[index].get();
        }
        if (node->has_key(key)) {
            node->keys.erase(node->keys.begin() + node->find_index(key));
        }
        if (root_->children.size() == 1) {
            root_ = std::move(root_->children.front());
        }
    }

    Levels list_levels() const {
        Levels levels;
        collect_levels(*root_, 0, levels);
        return levels;
    }

private:
    struct Node {
        Keys keys;
        std::vector<std::unique_ptr<Node>> children;

        bool is_leaf() const { return children.empty(); }

        bool has_key(long long key) const {
            return std::binary_search(keys.begin(), keys.end(), key);
        }

        // Zwraca liczbę kluczy węzła mniejszych od key.
        std::size_t find_index(long long key) const {
            const auto bound = std::lower_bound(keys.begin(), keys.end(), key);
            return bound - keys.begin();
        }

        long long find_minimum() const {
            return is_leaf() ? keys.front() : children.front()->find_minimum();
        }

        long long find_maximum() const {
            return is_leaf() ? keys.back() : children.back()->find_maximum();
        }

        void split_child(std::size_t index) {
            Node& child = *children[index];
            const std::size_t middle = child.keys.size() / 2;
            const auto median = child.keys.begin() + middle;
            auto right = std::make_unique<Node>();
            right->keys.assign(median + 1, child.keys.end());
            if (!child.is_leaf()) {
                std::move(child.children.begin() + middle + 1,
                          child.children.end(),
                          std::back_inserter(right->children));
                child.children.resize(middle + 1);
            }
            keys.insert(keys.begin() + index, *median);
            children.insert(children.begin() + index + 1, std::move(right));
            child.keys.resize(middle);
        }

        // Scala dzieci index i index + 1 z rozdzielającym je kluczem.
        void merge_children(std::size_t index) {
            Node& left = *children[index];
            Node& right = *children[index + 1];
            left.keys.push_back(keys[index]);
            std::copy(right.keys.begin(), right.keys.end(),
                      std::back_inserter(left.keys));
            std::move(right.children.begin(), right.children.end(),
                      std::back_inserter(left.children));
            keys.erase(keys.begin() + index);
            children.erase(children.begin() + index + 1);
        }

        void borrow_from_left(std::size_t index) {
            Node& child = *children[index];
            Node& sibling = *children[index - 1];
            child.keys.insert(child.keys.begin(), keys[index - 1]);
            keys[index - 1] = sibling.keys.back();
            sibling.keys.pop_back();
            if (!sibling.is_leaf()) {
                child.children.insert(child.children.begin(),
                                      std::move(sibling.children.back()));
                sibling.children.pop_back();
            }
        }

        void borrow_from_right(std::size_t index) {
            Node& child = *children[index];
            Node& sibling = *children[index + 1];
            child.keys.push_back(keys[index]);
            keys[index] = sibling.keys.front();
            sibling.keys.erase(sibling.keys.begin());
            if (!sibling.is_leaf()) {
                child.children.push_back(std::move(sibling.children.front()));
                sibling.children.erase(sibling.children.begin());
            }
        }
    };

    std::size_t min_degree_;
    std::unique_ptr<Node> root_ = std::make_unique<Node>();

    bool is_full(const Node& node) const {
        return node.keys.size() == 2 * min_degree_ - 1;
    }

    bool has_spare_key(const Node& node) const {
        return node.keys.size() >= min_degree_;
    }

    // Zapewnia dziecku zapasowy klucz i zwraca jego nowy indeks.
    std::size_t fill_child(Node& parent, std::size_t index) {
        if (has_spare_key(*parent.children[index])) {
            return index;
        }
        const bool has_right = index < parent.keys.size();
        if (index > 0 && has_spare_key(*parent.children[index - 1])) {
            parent.borrow_from_left(index);
        } else if (has_right && has_spare_key(*parent.children[index + 1])) {
            parent.borrow_from_right(index);
        } else {
            index = has_right ? index : index - 1;
            parent.merge_children(index);
        }
        return index;
    }

    static void collect_levels(const Node& node, std::size_t depth,
                               Levels& levels) {
        if (depth == levels.size()) {
            levels.emplace_back();
        }
        levels[depth].push_back(node.keys);
        for (const auto& child : node.children) {
            collect_levels(*child, depth + 1, levels);
        }
    }
};

void print_keys(const BTree::Keys& keys) {
    std::cout << '[';
    for (std::size_t i = 0; i < keys.size(); ++i) {
        std::cout << (i > 0 ? " " : "") << keys[i];
    }
    std::cout << ']';
}

int main() {
    std::ios::sync_with_stdio(false);
    std::cin.tie(nullptr);
    int q;
    std::cin >> q;
    BTree tree(2);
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
    for (const auto& level : tree.list_levels()) {
        for (std::size_t i = 0; i < level.size(); ++i) {
            print_keys(level[i]);
            std::cout << (i + 1 < level.size() ? ' ' : '\n');
        }
    }
}
