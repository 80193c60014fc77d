// Lista z przeskokami: uporządkowany zbiór liczb z losowymi skrótami.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, potem poziomy od najwyższego.
#include <algorithm>
#include <array>
#include <cstddef>
#include <iostream>
#include <random>
#include <vector>

class SkipList {
public:
    explicit SkipList(unsigned seed) : random_(seed) {}

    SkipList(const SkipList&) = delete;
    SkipList& operator=(const SkipList&) = delete;

    ~SkipList() {
        while (head_) {
            Node* successor = head_->next[0];
            delete head_;
            head_ = successor;
        }
    }

    int level_count() const { return level_count_; }

    bool contains(long long key) const {
        const Node* node = find_predecessors(key)[0]->next[0];
        return node && node->key == key;
    }

    void insert(long long key) {
        const auto predecessors = find_predecessors(key);
        const Node* successor = predecessors[0]->next[0];
        if (successor && successor->key == key) {
            return;
        }
        const int height = generate_height();
        Node* node = new Node(key, height);
        for (int level = 0; level < height; ++level) {
            node->next[level] = predecessors[level]->next[level];
            predecessors[level]->next[level] = node;
        }
        level_count_ = std::max(level_count_, height);
    }

    void remove(long long key) {
        const auto predecessors = find_predecessors(key);
        Node* node = predecessors[0]->next[0];
        if (!node || node->key != key) {
            return;
        }
        for (std::size_t level = 0; level < node->next.size(); ++level) {
            predecessors[level]->next[level] = node->next[level];
            if (!head_->next[level]) {
                --level_count_;
            }
        }
        delete node;
    }

    std::vector<long long> traverse_level(int level) const {
        std::vector<long long> keys;
        for (Node* node = head_->next[level]; node; node = node->next[level]) {
            keys.push_back(node->key);
        }
        return keys;
    }

private:
    static constexpr int max_height = 32;

    struct Node {
        Node(long long key, int height) : key(key), next(height) {}

        long long key;
        std::vector<Node*> next;
    };

    std::array<Node*, max_height> find_predecessors(long long key) const {
        // Na pustych poziomach poprzednikiem pozostaje głowa.
        std::array<Node*, max_height> predecessors;
        predecessors.fill(head_);
        Node* node = head_;
        for (int level = level_count_ - 1; level >= 0; --level) {
            while (node->next[level] && node->next[level]->key < key) {
                node = node->next[level];
            }
            predecessors[level] = node;
        }
        return predecessors;
    }

    // Każdy następny poziom węzeł osiąga z prawdopodobieństwem 1/2.
    int generate_height() {
        int height = 1;
        while (height < max_height && random_() % 2 == 1) {
            ++height;
        }
        return height;
    }

    // Klucza głowy nigdy nie odczytujemy.
    Node* head_ = new Node(0, max_height);
    int level_count_ = 0;
    // Ten generator mnoży stan przez 48271 modulo 2^31 - 1.
    std::minstd_rand random_;
};

int main() {
    int q;
    std::cin >> q;
    SkipList list(324);
    for (int i = 0; i < q; ++i) {
        char command;
        long long key;
        std::cin >> command >> key;
        if (command == '+') {
            list.insert(key);
        } else if (command == '-') {
            list.remove(key);
        } else {
            std::cout << (list.contains(key) ? "TAK\n" : "NIE\n");
        }
    }
    for (int level = list.level_count() - 1; level >= 0; --level) {
        const char* separator = "";
        for (long long key : list.traverse_level(level)) {
            std::cout << separator << key;
            separator = " ";
        }
        std::cout << '\n';
    }
}
