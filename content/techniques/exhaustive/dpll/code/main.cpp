// Algorytm DPLL: rozstrzyga spełnialność formuły w postaci CNF.
// Wejście: n i m, a potem m klauzul zakończonych zerem; minus to negacja.
// Wyjście: TAK i wartości zmiennych od 1 do n albo NIE.
#include <algorithm>
#include <iostream>
#include <iterator>
#include <optional>
#include <unordered_set>
#include <vector>

using Clause = std::vector<int>;
using Formula = std::vector<Clause>;
using LiteralSet = std::unordered_set<int>;

Formula simplify_formula(const Formula& formula, int literal) {
    Formula simplified;
    for (const Clause& clause : formula) {
        if (std::find(clause.begin(), clause.end(), literal) == clause.end()) {
            Clause& remainder = simplified.emplace_back();
            std::remove_copy(clause.begin(), clause.end(),
                             std::back_inserter(remainder), -literal);
        }
    }
    return simplified;
}

bool is_shorter(const Clause& a, const Clause& b) {
    return a.size() < b.size();
}

std::vector<int> choose_candidates(const Formula& formula) {
    const Clause& shortest =
        *std::min_element(formula.begin(), formula.end(), is_shorter);
    // Klauzula pusta nie daje żadnej możliwości, a jednostkowa tylko jedną.
    if (shortest.size() <= 1) {
        return shortest;
    }
    LiteralSet literals;
    for (const Clause& clause : formula) {
        literals.insert(clause.begin(), clause.end());
    }
    for (int literal : literals) {
        // Negacji czystego literału nie trzeba próbować.
        if (literals.count(-literal) == 0) {
            return {literal};
        }
    }
    return {shortest.front(), -shortest.front()};
}

// Zwraca literały, które wystarczą do spełnienia formuły.
std::optional<LiteralSet> dpll(const Formula& formula) {
    if (formula.empty()) {
        return LiteralSet{};
    }
    for (int literal : choose_candidates(formula)) {
        if (auto model = dpll(simplify_formula(formula, literal))) {
            model->insert(literal);
            return model;
        }
    }
    return std::nullopt;
}

int main() {
    int n, m;
    std::cin >> n >> m;
    Formula formula(m);
    for (Clause& clause : formula) {
        int literal;
        while (std::cin >> literal && literal != 0) {
            clause.push_back(literal);
        }
    }

    const auto model = dpll(formula);

    if (!model) {
        std::cout << "NIE\n";
        return 0;
    }
    std::cout << "TAK\n";
    for (int variable = 1; variable <= n; ++variable) {
        std::cout << model->count(variable) << (variable < n ? ' ' : '\n');
    }
}
