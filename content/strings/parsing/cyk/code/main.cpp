// Algorytm CYK dla gramatyki w postaci Chomsky'ego z symbolem startowym S.
// Wejście: g, g reguł typu `S AB` lub `A a`, a potem q i q słów.
// Wyjście: dla każdego słowa drzewo wyprowadzenia albo BRAK.
#include <iostream>
#include <optional>
#include <string>
#include <string_view>
#include <unordered_map>
#include <vector>

constexpr char START_SYMBOL = 'S';

struct Rule {
    char head;
    std::string body;
};

struct Derivation {
    std::string body;
    int split; // Długość lewej części; 0 dla reguły z terminalem.
};

using Rules = std::vector<Rule>;
using Cell = std::unordered_map<char, Derivation>;
// Indeksy to długość podsłowa i jego początek.
using Table = std::vector<std::vector<Cell>>;

void fill_cell(Table& table, const Rules& rules, int length, int start) {
    for (int split = 1; split < length; ++split) {
        const Cell& left = table[split][start];
        const Cell& right = table[length - split][start + split];
        for (const auto& [head, body] : rules) {
            const bool is_binary = body.size() == 2;
            if (is_binary && left.count(body[0]) && right.count(body[1])) {
                // Zachowujemy pierwsze znalezione wyprowadzenie.
                table[length][start].try_emplace(head, Derivation{body, split});
            }
        }
    }
}

std::string format_tree(const Table& table, char symbol, int length,
                        int start) {
    const auto& [body, split] = table[length][start].at(symbol);
    std::string tree = {symbol, '('};
    if (length == 1) {
        tree += body;
    } else {
        tree += format_tree(table, body[0], split, start);
        tree += format_tree(table, body[1], length - split, start + split);
    }
    return tree + ')';
}

std::optional<std::string> parse_cyk(const Rules& rules,
                                     std::string_view word) {
    const int n = static_cast<int>(word.size());
    Table table(n + 1, std::vector<Cell>(n));
    for (int start = 0; start < n; ++start) {
        for (const auto& [head, body] : rules) {
            if (body == word.substr(start, 1)) {
                table[1][start][head] = {body, 0};
            }
        }
    }
    for (int length = 2; length <= n; ++length) {
        for (int start = 0; start + length <= n; ++start) {
            fill_cell(table, rules, length, start);
        }
    }
    if (n == 0 || table[n][0].count(START_SYMBOL) == 0) {
        return std::nullopt;
    }
    return format_tree(table, START_SYMBOL, n, 0);
}

int main() {
    int rule_count;
    std::cin >> rule_count;
    Rules rules(rule_count);
    for (auto& [head, body] : rules) {
        std::cin >> head >> body;
    }
    int word_count;
    std::cin >> word_count;
    for (int i = 0; i < word_count; ++i) {
        std::string word;
        std::cin >> word;
        std::cout << parse_cyk(rules, word).value_or("BRAK") << '\n';
    }
}
