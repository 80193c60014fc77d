// Kodowanie Huffmana: buduje optymalny kod prefiksowy, koduje i dekoduje.
// Wejście: wiersz znaków ASCII.
// Wyjście: k, potem k wierszy „znak słowo”, bity i odczytany z nich tekst.
#include <cstddef>
#include <functional>
#include <iostream>
#include <map>
#include <queue>
#include <string>
#include <string_view>
#include <utility>
#include <vector>

class HuffmanCode {
public:
    explicit HuffmanCode(std::string_view text) {
        if (!text.empty()) {
            root_ = build_tree(text);
            collect_codes(root_, "");
        }
    }

    const std::map<char, std::string>& get_codes() const { return codes_; }

    std::string encode_text(std::string_view text) const {
        std::string bits;
        for (const char symbol : text) {
            bits += codes_.at(symbol);
        }
        return bits;
    }

    std::string decode_bits(std::string_view bits) const {
        std::string text;
        std::size_t index = root_;
        for (const char bit : bits) {
            if (!nodes_[index].is_leaf) {
                index = bit == '0' ? nodes_[index].left : nodes_[index].right;
            }
            if (nodes_[index].is_leaf) {
                text += nodes_[index].symbol;
                index = root_;
            }
        }
        return text;
    }

private:
    struct Node {
        bool is_leaf;
        char symbol;
        std::size_t left = 0;
        std::size_t right = 0;
    };

    std::size_t build_tree(std::string_view text) {
        std::map<char, std::size_t> counts;
        for (const char symbol : text) {
            ++counts[symbol];
        }
        // Para (waga, indeks): przy remisie wygrywa starszy węzeł.
        using Entry = std::pair<std::size_t, std::size_t>;
        std::priority_queue<Entry, std::vector<Entry>, std::greater<>> queue;
        for (const auto& [symbol, count] : counts) {
            queue.emplace(count, nodes_.size());
            nodes_.push_back({true, symbol});
        }
        while (queue.size() > 1) {
            const auto [left_weight, left] = queue.top();
            queue.pop();
            const auto [right_weight, right] = queue.top();
            queue.pop();
            queue.emplace(left_weight + right_weight, nodes_.size());
            nodes_.push_back({false, '\0', left, right});
        }
        return queue.top().second;
    }

    void collect_codes(std::size_t index, const std::string& prefix) {
        const Node& node = nodes_[index];
        if (node.is_leaf) {
            // Korzeń będący liściem miałby puste słowo, więc dostaje 0.
            codes_[node.symbol] = prefix.empty() ? "0" : prefix;
            return;
        }
        collect_codes(node.left, prefix + '0');
        collect_codes(node.right, prefix + '1');
    }

    std::vector<Node> nodes_;
    std::size_t root_ = 0;
    std::map<char, std::string> codes_;
};

int main() {
    std::string text;
    std::getline(std::cin, text);
    if (!text.empty() && text.back() == '\r') {
        text.pop_back();
    }
    const HuffmanCode huffman(text);
    const std::string bits = huffman.encode_text(text);
    std::cout << huffman.get_codes().size() << '\n';
    for (const auto& [symbol, codeword] : huffman.get_codes()) {
        std::cout << symbol << ' ' << codeword << '\n';
    }
    std::cout << bits << '\n' << huffman.decode_bits(bits) << '\n';
}
