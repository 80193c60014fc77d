// Drzewo trie: zbiór słów z wyszukiwaniem według prefiksu.
// Wejście: q i q poleceń: `insert s`, `remove s`, `contains s`, `complete s`.
// Wyjście: TAK lub NIE dla `contains`; liczba słów i słowa dla `complete`.
#include <iostream>
#include <map>
#include <memory>
#include <string>
#include <string_view>
#include <vector>

class Trie {
public:
    bool contains(std::string_view word) const {
        const Node* node = find_node(word);
        return node && node->is_word;
    }

    void insert(std::string_view word) {
        if (contains(word)) {
            return;
        }
        Node* node = &root_;
        ++node->word_count;
        for (const char letter : word) {
            auto& child = node->children[letter];
            if (!child) {
                child = std::make_unique<Node>();
            }
            node = child.get();
            ++node->word_count;
        }
        node->is_word = true;
    }

    void remove(std::string_view word) {
        if (!contains(word)) {
            return;
        }
        Node* node = &root_;
        --node->word_count;
        for (const char letter : word) {
            Node* child = node->children.at(letter).get();
            // Z tej gałęzi korzysta tylko usuwane słowo.
            if (child->word_count == 1) {
                node->children.erase(letter);
                return;
            }
            node = child;
            --node->word_count;
        }
        node->is_word = false;
    }

    int count_words(std::string_view prefix) const {
        const Node* node = find_node(prefix);
        return node ? node->word_count : 0;
    }

    // Zwraca słowa o danym prefiksie w kolejności alfabetycznej.
    std::vector<std::string> list_words(std::string_view prefix) const {
        std::vector<std::string> words;
        if (const Node* node = find_node(prefix)) {
            std::string path(prefix);
            collect_words(*node, path, words);
        }
        return words;
    }

private:
    struct Node {
        std::map<char, std::unique_ptr<Node>> children;
        bool is_word = false;
        // Liczba słów, które kończą się w tym węźle lub pod nim.
        int word_count = 0;
    };

    Node root_;

    const Node* find_node(std::string_view prefix) const {
        const Node* node = &root_;
        for (const char letter : prefix) {
            const auto entry = node->children.find(letter);
            if (entry == node->children.end()) {
                return nullptr;
            }
            node = entry->second.get();
        }
        return node;
    }

    static void collect_words(const Node& node, std::string& path,
                              std::vector<std::string>& words) {
        if (node.is_word) {
            words.push_back(path);
        }
        for (const auto& [letter, child] : node.children) {
            path.push_back(letter);
            collect_words(*child, path, words);
            path.pop_back();
        }
    }
};

int main() {
    int q;
    std::cin >> q;
    Trie trie;
    for (int i = 0; i < q; ++i) {
        std::string command, word;
        std::cin >> command >> word;
        if (command == "insert") {
            trie.insert(word);
        } else if (command == "remove") {
            trie.remove(word);
        } else if (command == "contains") {
            std::cout << (trie.contains(word) ? "TAK\n" : "NIE\n");
        } else {
            std::cout << trie.count_words(word);
            for (const std::string& completion : trie.list_words(word)) {
                std::cout << ' ' << completion;
            }
            std::cout << '\n';
        }
    }
}
