// Kopiec Fibonacciego: kolejka priorytetowa z tanim zmniejszaniem klucza.
// Wejście: k, q, a potem q poleceń: push, pop, top, merge, decrease, remove.
// Wyjście: klucz i numer węzła albo BRAK dla każdego pop i top.
#include <array>
#include <iostream>
#include <stdexcept>
#include <string>
#include <utility>
#include <vector>

class FibonacciHeap {
public:
    struct Item {
        long long key;
        int id;
    };

    class Node {
        friend class FibonacciHeap;

        explicit Node(Item item) : item(item) {}

        Item item;
        int degree = 0;
        bool is_marked = false;
        Node* parent = nullptr;
        Node* child = nullptr;
        // Sąsiedzi na cyklicznej liście korzeni albo rodzeństwa.
        Node* previous = this;
        Node* next = this;
    };

    FibonacciHeap() = default;
    FibonacciHeap(const FibonacciHeap&) = delete;
    FibonacciHeap& operator=(const FibonacciHeap&) = delete;

    // Drzewa bywają za wysokie na zwalnianie rekurencyjne.
    ~FibonacciHeap() {
        Node* roots = minimum_;
        while (Node* node = roots) {
            roots = join_lists(unlink_node(node), node->child);
            delete node;
        }
    }

    bool empty() const { return !minimum_; }

    Item top() const {
        if (empty()) {
            throw std::out_of_range("heap is empty");
        }
        return minimum_->item;
    }

    // Zwrócony wskaźnik jest ważny aż do usunięcia węzła.
    Node* push(long long key, int id) {
        Node* node = new Node(Item{key, id});
        add_roots(node);
        return node;
    }

    Item pop() {
        const Item minimum = top();
        remove(minimum_);
        return minimum;
    }

    // Przejmuje korzenie drugiego kopca i zostawia go pustym.
    void merge(FibonacciHeap& other) {
        if (Node* roots = std::exchange(other.minimum_, nullptr)) {
            add_roots(roots);
        }
    }

    // Klucz większy od obecnego niczego nie zmienia.
    void decrease_key(Node* node, long long key) {
        if (key >= node->item.key) {
            return;
        }
        node->item.key = key;
        if (node->parent && key < node->parent->item.key) {
            cut_node(node);
        }
        if (key < minimum_->item.key) {
            minimum_ = node;
        }
    }

    void remove(Node* node) {
        cut_node(node);
        consolidate_roots(join_lists(unlink_node(node), node->child));
        delete node;
    }

private:
    // Drzewo stopnia 64 miałoby ponad 27 bilionów węzłów.
    static constexpr int degree_count = 64;

    Node* minimum_ = nullptr;

    static Node* join_lists(Node* a, Node* b) {
        if (!a || !b) {
            return a ? a : b;
        }
        std::swap(a->previous, b->previous);
        a->previous->next = a;
        b->previous->next = b;
        return a;
    }

    // Wyjmuje węzeł z listy i zwraca jej resztę.
    static Node* unlink_node(Node* node) {
        Node* rest = node->next != node ? node->next : nullptr;
        node->previous->next = node->next;
        node->next->previous = node->previous;
        node->previous = node;
        node->next = node;
        return rest;
    }

    static Node* link_trees(Node* a, Node* b) {
        if (b->item.key < a->item.key) {
            std::swap(a, b);
        }
        b->parent = a;
        a->child = join_lists(a->child, b);
        ++a->degree;
        return a;
    }

    // Dołącza listę korzeni, wskazaną przez najmniejszy z nich.
    void add_roots(Node* root) {
        minimum_ = join_lists(minimum_, root);
        if (root->item.key < minimum_->item.key) {
            minimum_ = root;
        }
    }

    void consolidate_roots(Node* roots) {
        std::array<Node*, degree_count> trees_by_degree{};
        while (Node* tree = roots) {
            roots = unlink_node(tree);
            tree->parent = nullptr;
            tree->is_marked = false;
            while (Node* other = trees_by_degree[tree->degree]) {
                trees_by_degree[tree->degree] = nullptr;
                tree = link_trees(tree, other);
            }
            trees_by_degree[tree->degree] = tree;
        }
        minimum_ = nullptr;
        for (Node* tree : trees_by_degree) {
            if (tree) {
                add_roots(tree);
            }
        }
    }

    // Odcina węzeł oraz kolejnych zaznaczonych przodków.
    void cut_node(Node* node) {
        while (Node* parent = node->parent) {
            parent->child = unlink_node(node);
            --parent->degree;
            node->parent = nullptr;
            node->is_marked = false;
            add_roots(node);
            if (!parent->is_marked) {
                // Korzeni nie zaznaczamy.
                parent->is_marked = parent->parent != nullptr;
                break;
            }
            node = parent;
        }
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
    std::vector<FibonacciHeap> heaps(k);
    std::vector<FibonacciHeap::Node*> nodes;
    for (int i = 0; i < q; ++i) {
        std::string command;
        std::cin >> command;
        FibonacciHeap& heap = heaps[read_integer()];
        if (command == "push") {
            const int id = static_cast<int>(nodes.size());
            nodes.push_back(heap.push(read_integer(), id));
        } else if (command == "merge") {
            heap.merge(heaps[read_integer()]);
        } else if (command == "decrease") {
            auto* node = nodes[read_integer()];
            heap.decrease_key(node, read_integer());
        } else if (command == "remove") {
            heap.remove(nodes[read_integer()]);
        } else if (heap.empty()) {
            std::cout << "BRAK\n";
        } else {
            const auto [key, id] = command == "pop" ? heap.pop() : heap.top();
            std::cout << key << ' ' << id << '\n';
        }
    }
}
