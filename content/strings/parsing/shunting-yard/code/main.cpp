// Algorytm stacji rozrządowej: zamienia wyrażenie infiksowe na ONP.
// Wejście: q, a potem q wyrażeń z nawiasami i operatorami + - * / ^.
// Wyjście: tokeny każdego wyrażenia w kolejności ONP; BRAK przy złej składni.
#include <cctype>
#include <cstddef>
#include <iostream>
#include <optional>
#include <string>
#include <vector>

using Tokens = std::vector<std::string>;

bool is_operand(const std::string& token) {
    return std::isalnum(static_cast<unsigned char>(token.front()));
}

int get_precedence(const std::string& token) {
    if (token == "+" || token == "-") {
        return 1;
    }
    if (token == "*" || token == "/") {
        return 2;
    }
    return token == "^" ? 3 : 0;
}

bool has_precedence(const std::string& top, const std::string& incoming) {
    // Potęgowanie jest prawostronnie łączne, więc remis nie zdejmuje szczytu.
    if (incoming == "^") {
        return get_precedence(top) > get_precedence(incoming);
    }
    return get_precedence(top) >= get_precedence(incoming);
}

bool is_well_formed(const Tokens& tokens) {
    bool expects_operand = true;
    int depth = 0;
    for (const std::string& token : tokens) {
        if (expects_operand && token == "(") {
            ++depth;
        } else if (expects_operand && is_operand(token)) {
            expects_operand = false;
        } else if (!expects_operand && token == ")" && depth > 0) {
            --depth;
        } else if (!expects_operand && get_precedence(token) > 0) {
            expects_operand = true;
        } else {
            return false;
        }
    }
    return !expects_operand && depth == 0;
}

std::optional<Tokens> convert_to_rpn(const Tokens& tokens) {
    if (!is_well_formed(tokens)) {
        return std::nullopt;
    }
    Tokens output;
    Tokens stack;
    for (const std::string& token : tokens) {
        if (is_operand(token)) {
            output.push_back(token);
        } else if (token == "(") {
            stack.push_back(token);
        } else if (token == ")") {
            while (stack.back() != "(") {
                output.push_back(stack.back());
                stack.pop_back();
            }
            stack.pop_back();
        } else {
            // Nawias otwierający ma priorytet 0, więc zatrzymuje tę pętlę.
            while (!stack.empty() && has_precedence(stack.back(), token)) {
                output.push_back(stack.back());
                stack.pop_back();
            }
            stack.push_back(token);
        }
    }
    output.insert(output.end(), stack.rbegin(), stack.rend());
    return output;
}

Tokens split_tokens(const std::string& expression) {
    Tokens tokens;
    unsigned char previous = ' ';
    for (const unsigned char symbol : expression) {
        if (std::isalnum(previous) && std::isalnum(symbol)) {
            tokens.back() += symbol;
        } else if (!std::isspace(symbol)) {
            tokens.emplace_back(1, symbol);
        }
        previous = symbol;
    }
    return tokens;
}

void print_tokens(const Tokens& tokens) {
    for (std::size_t i = 0; i < tokens.size(); ++i) {
        std::cout << tokens[i] << (i + 1 < tokens.size() ? ' ' : '\n');
    }
}

int main() {
    std::string line;
    std::getline(std::cin, line);
    const int query_count = std::stoi(line);
    for (int i = 0; i < query_count && std::getline(std::cin, line); ++i) {
        if (const auto output = convert_to_rpn(split_tokens(line))) {
            print_tokens(*output);
        } else {
            std::cout << "BRAK\n";
        }
    }
}
