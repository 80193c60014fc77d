// Programowanie dynamiczne: najtańsza trasa po planszy, w prawo i w dół.
// Wejście: n i m, a potem n wierszy po m kosztów.
// Wyjście: koszt trasy, a pod nim jej kroki (D: w dół, P: w prawo).
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <string>
#include <vector>

using Grid = std::vector<std::vector<long long>>;

// Zwraca koszt najtańszego dojścia do każdego pola.
Grid compute_cheapest_totals(const Grid& costs) {
    Grid totals = costs;
    // Idziemy wierszami, więc górny i lewy sąsiad mają już swoje wyniki.
    for (std::size_t i = 0; i < costs.size(); ++i) {
        for (std::size_t j = 0; j < costs[i].size(); ++j) {
            if (i > 0 && j > 0) {
                totals[i][j] += std::min(totals[i - 1][j], totals[i][j - 1]);
            } else if (i > 0) {
                totals[i][j] += totals[i - 1][j];
            } else if (j > 0) {
                totals[i][j] += totals[i][j - 1];
            }
        }
    }
    return totals;
}

std::string restore_route(const Grid& totals) {
    std::size_t i = totals.size() - 1;
    std::size_t j = totals[0].size() - 1;
    std::string moves;
    // Cofamy się z mety, zawsze do sąsiada o tańszym dojściu.
    while (i > 0 || j > 0) {
        if (j == 0 || (i > 0 && totals[i - 1][j] <= totals[i][j - 1])) {
            moves += 'D';
            --i;
        } else {
            moves += 'P';
            --j;
        }
    }
    std::reverse(moves.begin(), moves.end());
    return moves;
}

int main() {
    std::size_t n = 0;
    std::size_t m = 0;
    std::cin >> n >> m;
    Grid costs(n, std::vector<long long>(m));
    for (auto& row : costs) {
        for (long long& cost : row) {
            std::cin >> cost;
        }
    }

    const Grid totals = compute_cheapest_totals(costs);

    std::cout << totals.back().back() << '\n' << restore_route(totals) << '\n';
}
