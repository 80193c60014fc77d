// Maszyna Turinga: wykonuje podane reguły, najwyżej t kroków.
// Wejście: m i t, m reguł (stan, symbol, nowy stan, zapis, L lub P) i słowo.
// Wyjście: czy stanęła (TAK lub NIE), stan i liczba kroków, zawartość taśmy.
#include <iostream>
#include <map>
#include <string>
#include <utility>

constexpr char BLANK = '_';

struct Rule {
    int next_state;
    char written_symbol;
    int shift;
};

struct Outcome {
    bool halted;
    int state;
    int step_count;
    std::string tape;
};

// Kluczem jest para: stan i odczytany symbol.
using Rules = std::map<std::pair<int, char>, Rule>;

std::string trim_blanks(const std::string& tape) {
    const auto first = tape.find_first_not_of(BLANK);
    if (first == std::string::npos) {
        return "";
    }
    return tape.substr(first, tape.find_last_not_of(BLANK) - first + 1);
}

Outcome run_turing_machine(const Rules& rules, const std::string& word,
                           int step_limit) {
    // W t krokach głowica nie odejdzie dalej niż o t komórek.
    const std::string padding(step_limit, BLANK);
    std::string tape = padding + word + padding;
    int head = step_limit;
    int state = 0;
    int step_count = 0;
    auto entry = rules.find({state, tape[head]});
    while (entry != rules.end() && step_count < step_limit) {
        const Rule& rule = entry->second;
        tape[head] = rule.written_symbol;
        head += rule.shift;
        state = rule.next_state;
        ++step_count;
        entry = rules.find({state, tape[head]});
    }
    return {entry == rules.end(), state, step_count, trim_blanks(tape)};
}

int main() {
    int rule_count = 0;
    int step_limit = 0;
    std::cin >> rule_count >> step_limit;
    Rules rules;
    for (int i = 0; i < rule_count; ++i) {
        int state{};
        char symbol{};
        char move{};
        Rule rule{};
        std::cin >> state >> symbol;
        std::cin >> rule.next_state >> rule.written_symbol >> move;
        rule.shift = move == 'P' ? 1 : -1;
        rules[{state, symbol}] = rule;
    }
    std::string word;
    std::cin >> word;

    const Outcome outcome = run_turing_machine(rules, word, step_limit);
    std::cout << (outcome.halted ? "TAK" : "NIE") << '\n';
    std::cout << outcome.state << ' ' << outcome.step_count << '\n';
    std::cout << (outcome.tape.empty() ? "_" : outcome.tape) << '\n';
}
