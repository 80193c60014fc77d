// Kopiec dwumianowy: kolejka priorytetowa z drzew o różnych stopniach.
// Wejście: k, q, a potem q poleceń: push, pop, top, merge, decrease, remove.
// Wyjście: klucz i numer elementu albo BRAK dla każdego pop i top.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <memory>
#include <stdexcept>
#include <string>
#include <unordered_map>
#include <utility>
#include <vector>

class BinomialHeap {
    struct Node;

public:
    // Element zmienia węzły, ale jego adres jest ważny aż do usunięcia.
    struct Item {
        long long key;
        int id;
        Node* node;
    };

    bool empty() const { return trees_.empty(); }

    const Item& top() const { return *find_minimum(); }

    Item* push(long long key, int id) {
        auto node = std::make_unique<Node>();
        node->item = std::make_unique<Item>(Item{key, id, node.get()});
        Item* item = node->item.get();
        add_tree(std::move(node));
        return item;
    }

    Item pop() {
        Item* minimum = find_minimum();
        const Item copy{minimum->key, minimum->id, nullptr};
        remove(minimum);
        return copy;
    }

    // Przejmuje drzewa drugiego kopca i zostawia go pustym.
    void merge(BinomialHeap& other) {
        for (auto& [degree, tree] : std::exchange(other.trees_, {})) {
            add_tree(std::move(tree));
        }
    }

    // Klucz większy od obecnego niczego nie zmienia.
    void decrease_key(Item* item, long long key) {
        item->key = std::min(item->key, key);
        while (item->node->parent && key < item->node->parent->item->key) {
            swap_with_parent(item->node);
        }
    }

    void remove(Item* item) {
        while (item->node->parent) {
            swap_with_parent(item->node);
        }
        const Tree root = take_tree(item->node->children.size());
        for (Tree& child : root->children) {
            child->parent = nullptr;
            add_tree(std::move(child));
        }
    }

private:
    using Tree = std::unique_ptr<Node>;

    struct Node {
        std::unique_ptr<Item> item;
        Node* parent = nullptr;
        std::vector<Tree> children;
    };

    // Drzewa według stopnia, czyli liczby dzieci korzenia.
    std::unordered_map<std::size_t, Tree> trees_;

    Item* find_minimum() const {
        if (empty()) {
            throw std::out_of_range("heap is empty");
        }
        Item* minimum = nullptr;
        for (const auto& [degree, root] : trees_) {
            if (!minimum || root->item->key < minimum->key) {
                minimum = root->item.get();
            }
        }
        return minimum;
    }

    Tree take_tree(std::size_t degree) {
        auto entry = trees_.extract(degree);
        return entry ? std::move(entry.mapped()) : nullptr;
    }

    void add_tree(Tree tree) {
        // Zajęte miejsce daje przeniesienie, jak w dodawaniu dwójkowym.
        std::size_t degree = tree->children.size();
        while (Tree other = take_tree(degree)) {
            tree = link_trees(std::move(tree), std::move(other));
            ++degree;
        }
        trees_[degree] = std::move(tree);
    }

    static Tree link_trees(Tree a, Tree b) {
        if (b->item->key < a->item->key) {
            std::swap(a, b);
        }
        b->parent = a.get();
        a->children.push_back(std::move(b));
        return a;
    }

    static void swap_with_parent(Node* node) {
        std::swap(node->item, node->parent->item);
        node->item->node = node;
        node->parent->item->node = node->parent;
    }
};

long long read_integer() {
    long long value = 0;
    std::cin >> value;
    return value;
}

int main() {
    std::ios::sync_with_stdio(false);
    std::cin.tie(nullptr);
    int k, q;
    std::cin >> k >> q;
    std::vector<BinomialHeap> heaps(k);
    std::vector<BinomialHeap::Item*> items;
    for (int i = 0; i < q; ++i) {
        std::string command;
        std::cin >> command;
        BinomialHeap& heap = heaps[read_integer()];
        if (command == "push") {
            const int id = static_cast<int>(items.size());
            items.push_back(heap.push(read_integer(), id));
        } else if (command == "merge") {
            heap.merge(heaps[read_integer()]);
        } else if (command == "decrease") {
            auto* item = items[read_integer()];
            heap.decrease_key(item, read_integer());
        } else if (command == "remove") {
            heap.remove(items[read_integer()]);
        } else if (heap.empty()) {
            std::cout << "BRAK\n";
        } else {
            const auto minimum = command == "pop" ? heap.pop() : heap.top();
            std::cout << minimum.key << ' ' << minimum.id << '\n';
        }
    }
}
