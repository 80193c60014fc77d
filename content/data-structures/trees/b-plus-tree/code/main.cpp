// B+ drzewo: zbiór liczb całkowitych trzymanych w połączonych liściach.
// Wejście: q, a potem q poleceń + x, - x, ? x albo P a b.
// Wyjście: TAK lub NIE dla ?, klucze z [a, b] dla P, na końcu poziomy drzewa.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <iterator>
#include <memory>
#include <utility>
#include <vector>

class BPlusTree {
public:
    using Keys = std::vector<long long>;
    using Levels = std::vector<std::vector<Keys>>;

    // Węzeł inny niż korzeń ma od order do 2 * order kluczy.
    explicit BPlusTree(std::size_t order) : order_(order) {}

    bool contains(long long key) const { return find_leaf(key)->has_key(key); }

    // Zwraca rosnąco klucze od low do high włącznie.
    Keys find_range(long long low, long long high) const {
        Keys range;
        for (const Node* leaf = find_leaf(low); leaf; leaf = leaf->next_leaf) {
            const Keys& keys = leaf->keys;
            const auto first = std::lower_bound(keys.begin(), keys.end(), low);
            const auto last = std::upper_bound(first, keys.end(), high);
            range.insert(range.end(), first, last);
            if (last != keys.end()) {
                break;
            }
        }
        return range;
    }

    void insert(long long key) {
        insert_into_subtree(*root_, key);
        if (is_overfull(*root_)) {
            auto new_root = std::make_unique<Node>();
            new_root->children.push_back(std::move(root_));
            root_ = std::move(new_root);
            root_->split_child(0);
        }
    }

    void remove(long long key) {
        remove_from_subtree(*root_, key);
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
        Node* next_leaf = nullptr;

        bool is_leaf() const { return children.empty(); }

        bool has_key(long long key) const {
            return std::binary_search(keys.begin(), keys.end(), key);
        }

        // Liczy klucze nie większe od key, więc równość prowadzi w prawo.
        std::size_t find_upper_bound(long long key) const {
            const auto bound = std::upper_bound(keys.begin(), keys.end(), key);
            return bound - keys.begin();
        }

        void split_child(std::size_t index) {
            Node& child = *children[index];
            const std::size_t middle = child.keys.size() / 2;
            const auto median = child.keys.begin() + middle;
            auto right = std::make_unique<Node>();
            if (child.is_leaf()) {
                // Liść zachowuje środkowy klucz; rodzic dostaje tylko kopię.
                right->keys.assign(median, child.keys.end());
                right->next_leaf = child.next_leaf;
                child.next_leaf = right.get();
            } else {
                right->keys.assign(median + 1, child.keys.end());
                std::move(child.children.begin() + middle + 1,
                          child.children.end(),
                          std::back_inserter(right->children));
                child.children.resize(middle + 1);
            }
            keys.insert(keys.begin() + index, *median);
            children.insert(children.begin() + index + 1, std::move(right));
            child.keys.resize(middle);
        }

        // Scala dzieci index i index + 1.
        void merge_children(std::size_t index) {
            Node& left = *children[index];
            Node& right = *children[index + 1];
            if (!left.is_leaf()) {
                left.keys.push_back(keys[index]);
            }
            std::copy(right.keys.begin(), right.keys.end(),
                      std::back_inserter(left.keys));
            std::move(right.children.begin(), right.children.end(),
                      std::back_inserter(left.children));
            left.next_leaf = right.next_leaf;
            keys.erase(keys.begin() + index);
            children.erase(children.begin() + index + 1);
        }
    };

    std::size_t order_;
    std::unique_ptr<Node> root_ = std::make_unique<Node>();

    bool is_overfull(const Node& node) const {
        return node.keys.size() > 2 * order_;
    }

    const Node* find_leaf(long long key) const {
        const Node* node = root_.get();
        while (!node->is_leaf()) {
            node = node->children[node->find_upper_bound(key)].get();
        }
        return node;
    }

    void insert_into_subtree(Node& node, long long key) {
        const std::size_t index = node.find_upper_bound(key);
        if (!node.is_leaf()) {
            insert_into_subtree(*node.children[index], key);
            if (is_overfull(*node.children[index])) {
                node.split_child(index);
            }
        } else if (!node.has_key(key)) {
            node.keys.insert(node.keys.begin() + index, key);
        }
    }

    void remove_from_subtree(Node& node, long long key) {
        const std::size_t index = node.find_upper_bound(key);
        if (!node.is_leaf()) {
            remove_from_subtree(*node.children[index], key);
            if (node.children[index]->keys.size() < order_) {
                // Scalenie i ponowny podział wyrównują węzeł z bratem.
                const std::size_t left_index = index > 0 ? index - 1 : 0;
                node.merge_children(left_index);
                if (is_overfull(*node.children[left_index])) {
                    node.split_child(left_index);
                }
            }
        } else if (node.has_key(key)) {
            node.keys.erase(node.keys.begin() + index - 1);
        }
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

void print_keys(const BPlusTree::Keys& keys, char terminator) {
    std::cout << '[';
    for (std::size_t i = 0; i < keys.size(); ++i) {
        std::cout << (i > 0 ? " " : "") << keys[i];
    }
    std::cout << ']' << terminator;
}

int main() {
    std::ios::sync_with_stdio(false);
    std::cin.tie(nullptr);
    int q;
    std::cin >> q;
    BPlusTree tree(2);
    for (int i = 0; i < q; ++i) {
        char command;
        long long key;
        std::cin >> command >> key;
        if (command == '+') {
            tree.insert(key);
        } else if (command == '-') {
            tree.remove(key);
        } else if (command == '?') {
            std::cout << (tree.contains(key) ? "TAK\n" : "NIE\n");
        } else {
            long long high;
            std::cin >> high;
            print_keys(tree.find_range(key, high), '\n');
        }
    }
    for (const auto& level : tree.list_levels()) {
        for (std::size_t i = 0; i < level.size(); ++i) {
            print_keys(level[i], i + 1 < level.size() ? ' ' : '\n');
        }
    }
}
