// Automat sufiksowy: zlicza różne podsłowa i wystąpienia wzorców.
// Wejście: wiersz z tekstem, q i q niepustych wzorców; litery od a do z.
// Wyjście: liczba różnych podsłów, a potem liczba wystąpień każdego wzorca.
#include <algorithm>
#include <iostream>
#include <map>
#include <memory>
#include <string>
#include <string_view>
#include <vector>

class SuffixAutomaton {
public:
    explicit SuffixAutomaton(std::string_view text) {
        root_ = add_state(0);
        State* last = root_;
        for (const char letter : text) {
            last = append_letter(last, letter);
        }
        // Łącze prowadzi do krótszego stanu, więc sumujemy od najdłuższych.
        const auto is_longer = [](const auto& a, const auto& b) {
            return a->length > b->length;
        };
        std::sort(states_.begin(), states_.end(), is_longer);
        for (const auto& state : states_) {
            if (state->link) {
                state->link->occurrence_count += state->occurrence_count;
            }
        }
    }

    long long count_substrings() const {
        long long total = 0;
        for (const auto& state : states_) {
            if (state->link) {
                total += state->length - state->link->length;
            }
        }
        return total;
    }

    int count_occurrences(std::string_view pattern) const {
        const State* state = root_;
        for (const char letter : pattern) {
            const auto transition = state->next.find(letter);
            if (transition == state->next.end()) {
                return 0;
            }
            state = transition->second;
        }
        return state->occurrence_count;
    }

private:
    struct State {
        std::map<char, State*> next;
        State* link = nullptr;
        // Długość najdłuższego podsłowa w tym stanie.
        int length = 0;
        int occurrence_count = 0;
    };

    std::vector<std::unique_ptr<State>> states_;
    State* root_ = nullptr;

    State* add_state(int length) {
        states_.push_back(std::make_unique<State>());
        states_.back()->length = length;
        return states_.back().get();
    }

    State* append_letter(State* last, char letter) {
        State* current = add_state(last->length + 1);
        current->occurrence_count = 1;
        State* p = last;
        while (p && p->next.count(letter) == 0) {
            p->next[letter] = current;
            p = p->link;
        }
        current->link = p ? split_state(p, letter) : root_;
        return current;
    }

    // Zwraca cel przejścia lub jego klon, gdy cel ma za długie podsłowa.
    State* split_state(State* p, char letter) {
        State* q = p->next.at(letter);
        if (q->length == p->length + 1) {
            return q;
        }
        State* clone = add_state(p->length + 1);
        clone->next = q->next;
        clone->link = q->link;
        q->link = clone;
        for (; p && p->next.at(letter) == q; p = p->link) {
            p->next[letter] = clone;
        }
        return clone;
    }
};

int main() {
    std::string text;
    std::getline(std::cin, text);
    const SuffixAutomaton automaton(text.substr(0, text.find('\r')));
    std::cout << automaton.count_substrings() << '\n';
    int q;
    std::cin >> q;
    std::string pattern;
    for (int i = 0; i < q && std::cin >> pattern; ++i) {
        std::cout << automaton.count_occurrences(pattern) << '\n';
    }
}
