// Algorytm Aho-Corasick: wystąpienia wielu wzorców w jednym przejściu.
// Wejście: tekst, liczba k i k niepustych wzorców, w osobnych wierszach.
// Wyjście: liczba wystąpień, a dla każdego wiersz: początek i wzorzec.
#include <cstddef>
#include <iostream>
#include <map>
#include <queue>
#include <string>
#include <string_view>
#include <vector>

struct Match {
    std::size_t start;
    std::size_t length;
};

class AhoCorasick {
public:
    explicit AhoCorasick(const std::vector<std::string>& patterns) : nodes(1) {
        for (const std::string& pattern : patterns) {
            insert_pattern(pattern);
        }
        build_links();
    }

    std::vector<Match> find_matches(std::string_view text) const {
        std::vector<Match> matches;
        int node = ROOT;
        for (std::size_t i = 0; i < text.size(); ++i) {
            node = follow_symbol(node, text[i]);
            int output = get_longest_match(node);
            while (output != NONE) {
                const std::size_t length = nodes[output].pattern_length;
                matches.push_back({i + 1 - length, length});
                output = nodes[output].output_link;
            }
        }
        return matches;
    }

private:
    static constexpr int ROOT = 0;
    static constexpr int NONE = -1;

    struct Node {
        std::map<char, int> children;
        // Długość wzorca, który się tu kończy, albo 0.
        std::size_t pattern_length = 0;
        // Najdłuższy sufiks właściwy obecny w drzewie.
        int suffix_link = NONE;
        // Najdłuższy sufiks właściwy, który jest wzorcem.
        int output_link = NONE;
    };

    std::vector<Node> nodes;

    void insert_pattern(std::string_view pattern) {
        int node = ROOT;
        for (const char symbol : pattern) {
            if (nodes[node].children.count(symbol) == 0) {
                nodes[node].children[symbol] = static_cast<int>(nodes.size());
                nodes.emplace_back();
            }
            node = nodes[node].children[symbol];
        }
        nodes[node].pattern_length = pattern.size();
    }

    void build_links() {
        // Idziemy wszerz, więc łącza płytszych węzłów są już gotowe.
        std::queue<int> queue;
        queue.push(ROOT);
        while (!queue.empty()) {
            const Node& parent = nodes[queue.front()];
            queue.pop();
            for (const auto& [symbol, child] : parent.children) {
                const int suffix = follow_symbol(parent.suffix_link, symbol);
                nodes[child].suffix_link = suffix;
                nodes[child].output_link = get_longest_match(suffix);
                queue.push(child);
            }
        }
    }

    int follow_symbol(int node, char symbol) const {
        for (; node != NONE; node = nodes[node].suffix_link) {
            const auto edge = nodes[node].children.find(symbol);
            if (edge != nodes[node].children.end()) {
                return edge->second;
            }
        }
        return ROOT;
    }

    int get_longest_match(int node) const {
        return nodes[node].pattern_length > 0 ? node : nodes[node].output_link;
    }
};

std::string read_line() {
    std::string line;
    std::getline(std::cin, line);
    if (!line.empty() && line.back() == '\r') {
        line.pop_back();
    }
    return line;
}

int main() {
    const std::string text = read_line();
    std::vector<std::string> patterns(std::stoul(read_line()));
    for (std::string& pattern : patterns) {
        pattern = read_line();
    }

    const auto matches = AhoCorasick(patterns).find_matches(text);

    std::cout << matches.size() << '\n';
    for (const auto& [start, length] : matches) {
        std::cout << start << ' ' << text.substr(start, length) << '\n';
    }
}
