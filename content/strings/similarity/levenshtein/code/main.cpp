// Odległość Levenshteina: najmniej operacji zmieniających napis a w napis b.
// Wejście: dwa wiersze, a i b.
// Wyjście: odległość, a pod nią decyzje: = zostaw, Z zamień, U usuń, W wstaw.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <numeric>
#include <string>
#include <string_view>
#include <vector>

enum class Move : char {
    Keep = '=',
    Replace = 'Z',
    Delete = 'U',
    Insert = 'W',
};

// Pole [i][j] to ostatnia decyzja dla prefiksów o długościach i oraz j.
using MoveTable = std::vector<std::vector<Move>>;

struct Solution {
    int distance;
    std::string script;
};

std::string trace_script(const MoveTable& moves, std::size_t i, std::size_t j) {
    std::string script;
    while (i > 0 || j > 0) {
        const Move move = moves[i][j];
        script += static_cast<char>(move);
        // Wstawienie nie zużywa znaku z a, usunięcie nie zużywa znaku z b.
        if (move != Move::Insert) {
            --i;
        }
        if (move != Move::Delete) {
            --j;
        }
    }
    std::reverse(script.begin(), script.end());
    return script;
}

Solution compute_levenshtein(std::string_view a, std::string_view b) {
    std::vector<int> previous(b.size() + 1);
    std::vector<int> current(b.size() + 1);
    std::iota(previous.begin(), previous.end(), 0);
    MoveTable moves(a.size() + 1, std::vector(b.size() + 1, Move::Insert));
    for (std::size_t i = 1; i <= a.size(); ++i) {
        current[0] = static_cast<int>(i);
        moves[i][0] = Move::Delete;
        for (std::size_t j = 1; j <= b.size(); ++j) {
            const bool is_equal = a[i - 1] == b[j - 1];
            int cost = previous[j - 1] + (is_equal ? 0 : 1);
            Move move = is_equal ? Move::Keep : Move::Replace;
            if (previous[j] + 1 < cost) {
                cost = previous[j] + 1;
                move = Move::Delete;
            }
            if (current[j - 1] + 1 < cost) {
                cost = current[j - 1] + 1;
                move = Move::Insert;
            }
            current[j] = cost;
            moves[i][j] = move;
        }
        previous.swap(current);
    }
    return {previous.back(), trace_script(moves, a.size(), b.size())};
}

std::string read_line() {
    std::string line;
    std::getline(std::cin, line);
    if (!line.empty() && line.back() == '\r') {
        line.pop_back();
    }
    return line;
}

int main() {
    const std::string a = read_line();
    const std::string b = read_line();
    const auto [distance, script] = compute_levenshtein(a, b);
    std::cout << distance << '\n' << script << '\n';
}
