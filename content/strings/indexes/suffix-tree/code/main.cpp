// Drzewo sufiksowe (algorytm Ukkonena): powtórzenia i wystąpienia wzorców.
// Wejście: wiersz z tekstem, q i q niepustych wzorców; litery od a do z.
// Wyjście: długość najdłuższego powtórzenia; liczby i pozycje wystąpień.
#include <algorithm>
#include <iostream>
#include <map>
#include <memory>
#include <string>
#include <string_view>
#include <vector>

class SuffixTree {
public:
    explicit SuffixTree(const std::string& text) : text_(text + '$') {
        const int length = static_cast<int>(text_.size());
        root_ = add_node(0, 0);
        Node* node = root_;
        // Pozycja pierwszego sufiksu, który nie ma jeszcze liścia.
        int j = 0;
        for (int i = 0; i < length; ++i) {
            Node* previous = nullptr;
            for (; j <= i; ++j) {
                node = skip_edges(node, j, i - j);
                Node* child = node->find_child(text_[j + node->depth]);
                const bool is_present =
                    child && text_[child->start + i - j] == text_[i];
                Node* parent = node;
                if (child && !is_present) {
                    parent = split_edge(node, child, i - j);
                }
                if (previous) {
                    previous->link = parent;
                }
                // Krótsze sufiksy też już są w drzewie.
                if (is_present) {
                    break;
                }
                attach_child(parent, add_node(j, length - j));
                previous = parent;
                node = node == root_ ? root_ : node->link;
            }
        }
    }

    int get_longest_repeat() const { return longest_repeat_; }

    // Zwraca nieposortowane pozycje wystąpień.
    std::vector<int> find_occurrences(std::string_view pattern) const {
        std::vector<int> positions;
        std::vector<const Node*> stack;
        if (const Node* match = find_node(pattern)) {
            stack.push_back(match);
        }
        while (!stack.empty()) {
            const Node* node = stack.back();
            stack.pop_back();
            if (node->children.empty()) {
                positions.push_back(node->start);
            }
            for (const auto& [letter, child] : node->children) {
                stack.push_back(child);
            }
        }
        return positions;
    }

private:
    // Ścieżka od korzenia do węzła to depth znaków tekstu od pozycji start.
    struct Node {
        int start;
        int depth;
        Node* link = nullptr;
        std::map<char, Node*> children;

        Node(int start, int depth) : start(start), depth(depth) {}

        Node* find_child(char letter) const {
            const auto entry = children.find(letter);
            return entry == children.end() ? nullptr : entry->second;
        }
    };

    std::string text_;
    // Węzły należą do wektora, więc ich niszczenie nie jest rekurencyjne.
    std::vector<std::unique_ptr<Node>> nodes_;
    Node* root_ = nullptr;
    int longest_repeat_ = 0;

    Node* add_node(int start, int depth) {
        return nodes_.emplace_back(std::make_unique<Node>(start, depth)).get();
    }

    void attach_child(Node* parent, Node* child) {
        parent->children[text_[child->start + parent->depth]] = child;
    }

    // Schodzi wzdłuż sufiksu j całymi krawędziami, najdalej na głębokość depth.
    Node* skip_edges(Node* node, int j, int depth) const {
        while (true) {
            Node* child = node->find_child(text_[j + node->depth]);
            if (!child || child->depth > depth) {
                return node;
            }
            node = child;
        }
    }

    Node* split_edge(Node* parent, Node* child, int depth) {
        Node* middle = add_node(child->start, depth);
        attach_child(parent, middle);
        attach_child(middle, child);
        longest_repeat_ = std::max(longest_repeat_, depth);
        return middle;
    }

    const Node* find_node(std::string_view pattern) const {
        const Node* node = root_;
        for (int h = 0; h < static_cast<int>(pattern.size()); ++h) {
            if (h == node->depth) {
                node = node->find_child(pattern[h]);
            }
            if (!node || text_[node->start + h] != pattern[h]) {
                return nullptr;
            }
        }
        return node;
    }
};

int main() {
    std::string text;
    std::getline(std::cin, text);
    const SuffixTree tree(text.substr(0, text.find('\r')));
    std::cout << tree.get_longest_repeat() << '\n';
    int q;
    std::cin >> q;
    std::string pattern;
    for (int i = 0; i < q && std::cin >> pattern; ++i) {
        std::vector<int> positions = tree.find_occurrences(pattern);
        std::sort(positions.begin(), positions.end());
        std::cout << positions.size();
        for (const int position : positions) {
            std::cout << ' ' << position;
        }
        std::cout << '\n';
    }
}
