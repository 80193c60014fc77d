// Algorytm Needlemana-Wunscha: najlepsze globalne dopasowanie sekwencji.
// Wejście: punkty za zgodność, niezgodność i przerwę, potem wiersze a i b.
// Wyjście: ocena, a pod nią dwa wiersze dopasowania.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <sstream>
#include <string>
#include <vector>

struct Scoring {
    int match;
    int mismatch;
    int gap;

    int score_pair(char x, char y) const { return x == y ? match : mismatch; }
};

struct Alignment {
    int score;
    std::string top;
    std::string bottom;
};

// Pole [i][j] to najwyższa ocena dla prefiksów o długościach i oraz j.
using ScoreTable = std::vector<std::vector<int>>;

ScoreTable compute_scores(const std::string& a, const std::string& b,
                          const Scoring& scoring) {
    ScoreTable scores(a.size() + 1, std::vector<int>(b.size() + 1));
    for (std::size_t j = 1; j <= b.size(); ++j) {
        scores[0][j] = scores[0][j - 1] + scoring.gap;
    }
    for (std::size_t i = 1; i <= a.size(); ++i) {
        scores[i][0] = scores[i - 1][0] + scoring.gap;
        for (std::size_t j = 1; j <= b.size(); ++j) {
            scores[i][j] = std::max({
                scores[i - 1][j - 1] + scoring.score_pair(a[i - 1], b[j - 1]),
                scores[i - 1][j] + scoring.gap,
                scores[i][j - 1] + scoring.gap,
            });
        }
    }
    return scores;
}

Alignment align_needleman_wunsch(const std::string& a, const std::string& b,
                                 const Scoring& scoring) {
    const ScoreTable scores = compute_scores(a, b, scoring);
    const auto is_diagonal = [&](std::size_t i, std::size_t j) {
        const int pair_score = scoring.score_pair(a[i - 1], b[j - 1]);
        return scores[i][j] == scores[i - 1][j - 1] + pair_score;
    };

    std::string top;
    std::string bottom;
    std::size_t i = a.size();
    std::size_t j = b.size();
    // Kolumny powstają od końca. Na brzegu tabeli zostają już tylko przerwy.
    while (i > 0 || j > 0) {
        if (i > 0 && j > 0 && is_diagonal(i, j)) {
            top += a[--i];
            bottom += b[--j];
        } else if (i > 0 && scores[i][j] == scores[i - 1][j] + scoring.gap) {
            top += a[--i];
            bottom += '-';
        } else {
            top += '-';
            bottom += b[--j];
        }
    }
    std::reverse(top.begin(), top.end());
    std::reverse(bottom.begin(), bottom.end());
    return {scores.back().back(), top, bottom};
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
    Scoring scoring{};
    std::istringstream header(read_line());
    header >> scoring.match >> scoring.mismatch >> scoring.gap;
    const std::string a = read_line();
    const std::string b = read_line();
    const auto [score, top, bottom] = align_needleman_wunsch(a, b, scoring);
    std::cout << score << '\n' << top << '\n' << bottom << '\n';
}
