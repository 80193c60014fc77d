// Oblicza wartość wyrażenia w odwrotnej notacji polskiej.
// Wejście: q, a potem q wierszy z tokenami oddzielonymi spacjami.
// Wyjście: wartości wyrażeń; BRAK przy złym zapisie lub dzieleniu przez 0.
#include <iomanip>
#include <iostream>
#include <optional>
#include <sstream>
#include <stack>
#include <string>
#include <vector>

bool is_operator(const std::string& token) {
    return token == "+" || token == "-" || token == "*" || token == "/";
}

double apply_operator(char symbol, double left, double right) {
    switch (symbol) {
        case '+':
            return left + right;
        case '-':
            return left - right;
        case '*':
            return left * right;
        default:
            return left / right;
    }
}

std::optional<double> evaluate_rpn(const std::vector<std::string>& tokens) {
    std::stack<double> stack;
    for (const std::string& token : tokens) {
        if (!is_operator(token)) {
            stack.push(std::stod(token));
            continue;
        }
        if (stack.size() < 2) {
            return std::nullopt;
        }
        // Prawy argument trafił na stos później, więc schodzi pierwszy.
        const double right = stack.top();
        stack.pop();
        const double left = stack.top();
        stack.pop();
        if (token == "/" && right == 0) {
            return std::nullopt;
        }
        stack.push(apply_operator(token.front(), left, right));
    }
    if (stack.size() != 1) {
        return std::nullopt;
    }
    return stack.top();
}

int main() {
    std::string line;
    std::getline(std::cin, line);
    const int query_count = std::stoi(line);
    std::cout << std::fixed << std::setprecision(4);
    for (int i = 0; i < query_count && std::getline(std::cin, line); ++i) {
        std::istringstream stream(line);
        std::vector<std::string> tokens;
        for (std::string token; stream >> token;) {
            tokens.push_back(token);
        }
        if (const auto value = evaluate_rpn(tokens)) {
            std::cout << *value << '\n';
        } else {
            std::cout << "BRAK\n";
        }
    }
}
