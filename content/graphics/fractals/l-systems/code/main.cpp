// L-system: rozwija aksjomat według reguł i zamienia wynik na odcinki.
// Wejście: liczba pokoleń, kąt, aksjomat, liczba reguł i pary: znak, zamiennik.
// Wyjście: rozwinięty napis, a pod nim odcinki x1 y1 x2 y2.
#include <cmath>
#include <iomanip>
#include <iostream>
#include <stack>
#include <string>
#include <unordered_map>
#include <utility>
#include <vector>

constexpr double pi = 3.14159265358979323846;

using Rules = std::unordered_map<char, std::string>;

struct Turtle {
    double x, y, heading;
};

struct Segment {
    Turtle start, end;
};

std::string expand_l_system(const std::string& axiom, const Rules& rules,
                            int n) {
    std::string word = axiom;
    for (int i = 0; i < n; ++i) {
        // Piszemy do nowego napisu, więc wszystkie znaki zmieniają się naraz.
        std::string next_word;
        for (const char symbol : word) {
            if (const auto rule = rules.find(symbol); rule != rules.end()) {
                next_word += rule->second;
            } else {
                next_word += symbol;
            }
        }
        word = std::move(next_word);
    }
    return word;
}

// Nawiasy muszą być sparowane. Na stos trafia położenie razem z kierunkiem.
std::vector<Segment> trace_turtle(const std::string& word, double angle) {
    std::vector<Segment> segments;
    std::stack<Turtle> stack;
    Turtle turtle{0, 0, 90};
    for (const char symbol : word) {
        if (symbol == 'F') {
            const Turtle start = turtle;
            turtle.x += std::cos(turtle.heading * pi / 180);
            turtle.y += std::sin(turtle.heading * pi / 180);
            segments.push_back({start, turtle});
        } else if (symbol == '+') {
            turtle.heading += angle;
        } else if (symbol == '-') {
            turtle.heading -= angle;
        } else if (symbol == '[') {
            stack.push(turtle);
        } else if (symbol == ']') {
            turtle = stack.top();
            stack.pop();
        }
    }
    return segments;
}

int main() {
    int n = 0;
    double angle = 0;
    std::string axiom;
    int rule_count = 0;
    std::cin >> n >> angle >> axiom >> rule_count;
    Rules rules;
    for (int i = 0; i < rule_count; ++i) {
        char symbol = 0;
        std::string replacement;
        std::cin >> symbol >> replacement;
        rules[symbol] = replacement;
    }
    const std::string word = expand_l_system(axiom, rules, n);
    std::cout << word << '\n' << std::fixed << std::setprecision(4);
    for (const auto& [start, end] : trace_turtle(word, angle)) {
        std::cout << start.x << ' ' << start.y << ' ';
        std::cout << end.x << ' ' << end.y << '\n';
    }
}
