// Deterministyczny automat skończony ze stanem początkowym 0.
// Wejście: k i alfabet, k wierszy (przejścia, akceptacja 0/1), m, m słów.
// Wyjście: dla każdego słowa TAK, gdy automat je akceptuje, albo NIE.
#include <iostream>
#include <string>
#include <string_view>
#include <unordered_map>
#include <vector>

struct FiniteAutomaton {
    std::vector<std::unordered_map<char, int>> transitions;
    std::vector<bool> accepting;

    bool accepts_word(std::string_view word) const {
        int state = 0;
        for (const char symbol : word) {
            const auto transition = transitions[state].find(symbol);
            // Brak przejścia działa jak wejście do stanu martwego.
            if (transition == transitions[state].end()) {
                return false;
            }
            state = transition->second;
        }
        return accepting[state];
    }
};

FiniteAutomaton read_automaton() {
    int state_count;
    std::string alphabet;
    std::cin >> state_count >> alphabet;
    FiniteAutomaton automaton;
    automaton.transitions.resize(state_count);
    for (auto& targets : automaton.transitions) {
        for (const char symbol : alphabet) {
            std::cin >> targets[symbol];
        }
        bool is_accepting;
        std::cin >> is_accepting;
        automaton.accepting.push_back(is_accepting);
    }
    return automaton;
}

std::string read_line() {
    std::string line;
    std::getline(std::cin, line);
    return line.substr(0, line.find('\r'));
}

int main() {
    const FiniteAutomaton automaton = read_automaton();
    std::cin >> std::ws;
    const int word_count = std::stoi(read_line());
    for (int i = 0; i < word_count; ++i) {
        std::cout << (automaton.accepts_word(read_line()) ? "TAK\n" : "NIE\n");
    }
}
