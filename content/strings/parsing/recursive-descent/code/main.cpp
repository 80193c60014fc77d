// Metoda zejść rekurencyjnych: kalkulator z działaniami + - * / i nawiasami.
// Wejście: q, a potem q wyrażeń, po jednym w wierszu.
// Wyjście: wartość każdego wyrażenia albo BRAK i indeks błędu.
#include <cctype>
#include <cstddef>
#include <iomanip>
#include <iostream>
#include <stdexcept>
#include <string>
#include <utility>

struct ExpressionError : std::runtime_error {
    explicit ExpressionError(std::size_t error_index)
        : std::runtime_error("invalid expression"), index(error_index) {}

    std::size_t index;
};

class RecursiveDescentParser {
public:
    explicit RecursiveDescentParser(std::string text)
        : text_(std::move(text)) {}

    double evaluate_text() {
        const double value = parse_expression();
        if (index_ < text_.size()) {
            throw ExpressionError(index_);
        }
        return value;
    }

private:
    double parse_expression() {
        // Pętla zamiast rekurencji daje łączność lewostronną.
        double value = parse_term();
        while (true) {
            if (accept_symbol('+')) {
                value += parse_term();
            } else if (accept_symbol('-')) {
                value -= parse_term();
            } else {
                return value;
            }
        }
    }

    double parse_term() {
        double value = parse_factor();
        while (true) {
            if (accept_symbol('*')) {
                value *= parse_factor();
            } else if (accept_symbol('/')) {
                const std::size_t operator_index = index_ - 1;
                const double divisor = parse_factor();
                if (divisor == 0) {
                    throw ExpressionError(operator_index);
                }
                value /= divisor;
            } else {
                return value;
            }
        }
    }

    double parse_factor() {
        if (accept_symbol('-')) {
            return -parse_factor();
        }
        if (accept_symbol('(')) {
            const double value = parse_expression();
            if (!accept_symbol(')')) {
                throw ExpressionError(index_);
            }
            return value;
        }
        return parse_number();
    }

    double parse_number() {
        const std::size_t start = index_;
        while (std::isdigit(static_cast<unsigned char>(text_[index_]))) {
            ++index_;
        }
        if (index_ == start) {
            throw ExpressionError(start);
        }
        return std::stod(text_.substr(start, index_ - start));
    }

    bool accept_symbol(char expected) {
        // Spacje pomijamy także wtedy, gdy znak za nimi nie pasuje.
        while (text_[index_] == ' ') {
            ++index_;
        }
        if (text_[index_] != expected) {
            return false;
        }
        ++index_;
        return true;
    }

    // Pod indeksem size() stoi znak '\0', który służy za wartownika.
    std::string text_;
    std::size_t index_ = 0; // Pierwszy nieprzeczytany znak.
};

std::string read_line() {
    std::string line;
    std::getline(std::cin, line);
    return line.substr(0, line.find('\r'));
}

int main() {
    const int query_count = std::stoi(read_line());
    std::cout << std::fixed << std::setprecision(4);
    for (int i = 0; i < query_count; ++i) {
        RecursiveDescentParser parser(read_line());
        try {
            std::cout << parser.evaluate_text() << '\n';
        } catch (const ExpressionError& error) {
            std::cout << "BRAK " << error.index << '\n';
        }
    }
}
