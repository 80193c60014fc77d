// Konstrukcja Thompsona: wyrażenia regularne z . | * + ? i nawiasami.
// Wejście: q, a potem q par wierszy: wzorzec i tekst.
// Wyjście: TAK, gdy pasuje cały tekst, albo NIE; BRAK dla złego wzorca.
#include <cstddef>
#include <iostream>
#include <optional>
#include <stdexcept>
#include <string>
#include <string_view>
#include <utility>
#include <vector>

class ThompsonNfa {
public:
    explicit ThompsonNfa(std::string pattern) : pattern_(std::move(pattern)) {
        root_ = parse_alternation();
        if (index_ < pattern_.size()) {
            throw std::invalid_argument("unmatched ')' in pattern");
        }
    }

    bool matches_text(std::string_view text) const {
        std::vector<bool> active(states_.size());
        add_closure(active, root_.start);
        for (const char symbol : text) {
            std::vector<bool> next_active(states_.size());
            for (std::size_t state = 0; state < states_.size(); ++state) {
                const std::optional<char> expected = states_[state].symbol;
                if (active[state] && (expected == symbol || expected == '.')) {
                    add_closure(next_active, state + 1);
                }
            }
            active = std::move(next_active);
        }
        return active[root_.end];
    }

private:
    struct State {
        // Przejście po znaku zawsze prowadzi do stanu o następnym numerze.
        std::optional<char> symbol;
        std::vector<std::size_t> epsilon_targets;
    };

    struct Fragment {
        std::size_t start;
        std::size_t end;
    };

    void add_closure(std::vector<bool>& active, std::size_t state) const {
        // Ten test przerywa cykle pustych przejść, jak we wzorcu `(a*)*`.
        if (active[state]) {
            return;
        }
        active[state] = true;
        for (const std::size_t target : states_[state].epsilon_targets) {
            add_closure(active, target);
        }
    }

    Fragment parse_alternation() {
        Fragment result = parse_concatenation();
        while (pattern_[index_] == '|') {
            ++index_;
            const Fragment branch = parse_concatenation();
            const Fragment outer = add_fragment();
            embed_fragment(outer, result);
            embed_fragment(outer, branch);
            result = outer;
        }
        return result;
    }

    Fragment parse_concatenation() {
        if (is_branch_end(pattern_[index_])) {
            const Fragment empty = add_fragment();
            add_epsilon(empty.start, empty.end);
            return empty;
        }
        Fragment result = parse_repetition();
        while (!is_branch_end(pattern_[index_])) {
            const Fragment part = parse_repetition();
            add_epsilon(result.end, part.start);
            result.end = part.end;
        }
        return result;
    }

    Fragment parse_repetition() {
        const Fragment inner = parse_atom();
        if (!is_quantifier(pattern_[index_])) {
            return inner;
        }
        const char quantifier = pattern_[index_++];
        const Fragment outer = add_fragment();
        embed_fragment(outer, inner);
        if (quantifier != '?') {
            add_epsilon(inner.end, inner.start); // Powrót.
        }
        if (quantifier != '+') {
            add_epsilon(outer.start, outer.end); // Pominięcie.
        }
        return outer;
    }

    Fragment parse_atom() {
        const char symbol = pattern_[index_++];
        if (is_quantifier(symbol)) {
            throw std::invalid_argument("quantifier without an operand");
        }
        if (symbol != '(') {
            return add_fragment(symbol);
        }
        const Fragment inner = parse_alternation();
        if (pattern_[index_] != ')') {
            throw std::invalid_argument("unmatched '(' in pattern");
        }
        ++index_;
        return inner;
    }

    Fragment add_fragment(std::optional<char> symbol = std::nullopt) {
        const std::size_t start = states_.size();
        states_.resize(start + 2);
        states_[start].symbol = symbol;
        return {start, start + 1};
    }

    void embed_fragment(Fragment outer, Fragment inner) {
        add_epsilon(outer.start, inner.start);
        add_epsilon(inner.end, outer.end);
    }

    void add_epsilon(std::size_t source, std::size_t target) {
        states_[source].epsilon_targets.push_back(target);
    }

    static bool is_quantifier(char symbol) {
        return symbol == '*' || symbol == '+' || symbol == '?';
    }

    static bool is_branch_end(char symbol) {
        return symbol == '\0' || symbol == '|' || symbol == ')';
    }

    // Pod indeksem size() stoi znak '\0', który oznacza koniec wzorca.
    std::string pattern_;
    std::size_t index_ = 0;
    std::vector<State> states_;
    Fragment root_{};
};

std::string read_line() {
    std::string line;
    std::getline(std::cin, line);
    return line.substr(0, line.find('\r'));
}

int main() {
    const int query_count = std::stoi(read_line());
    for (int i = 0; i < query_count; ++i) {
        const std::string pattern = read_line();
        const std::string text = read_line();
        try {
            const ThompsonNfa nfa(pattern);
            std::cout << (nfa.matches_text(text) ? "TAK\n" : "NIE\n");
        } catch (const std::invalid_argument&) {
            std::cout << "BRAK\n";
        }
    }
}
