// Algorytm A*: najtańsza trasa z S do M na planszy (# to ściana, ~ to bagno).
// Wejście: wysokość i szerokość planszy, a potem jej wiersze.
// Wyjście: koszt i kolejne pola trasy (wiersz, kolumna) albo BRAK.
#include <algorithm>
#include <cstdlib>
#include <functional>
#include <iostream>
#include <limits>
#include <optional>
#include <queue>
#include <string>
#include <tuple>
#include <vector>

constexpr int INF = std::numeric_limits<int>::max();
constexpr int NONE = -1;
constexpr int SWAMP_COST = 3;
constexpr int DIRECTIONS[4][2] = {{-1, 0}, {0, -1}, {0, 1}, {1, 0}};

// Pole w wierszu y i kolumnie x ma numer y * width + x.
struct Board {
    int height;
    int width;
    std::string cells;
};

struct Route {
    int cost;
    std::vector<int> path;
};

// Odległość Manhattan nie zawyża, bo krok kosztuje co najmniej 1.
int estimate_cost(const Board& board, int cell, int target) {
    return std::abs(cell / board.width - target / board.width) +
           std::abs(cell % board.width - target % board.width);
}

std::vector<int> list_neighbors(const Board& board, int cell) {
    std::vector<int> neighbors;
    for (const auto& [dy, dx] : DIRECTIONS) {
        const int y = cell / board.width + dy;
        const int x = cell % board.width + dx;
        const bool is_inside =
            y >= 0 && y < board.height && x >= 0 && x < board.width;
        if (is_inside && board.cells[y * board.width + x] != '#') {
            neighbors.push_back(y * board.width + x);
        }
    }
    return neighbors;
}

std::vector<int> restore_path(const std::vector<int>& previous, int target) {
    std::vector<int> path;
    for (int v = target; v != NONE; v = previous[v]) {
        path.push_back(v);
    }
    std::reverse(path.begin(), path.end());
    return path;
}

std::optional<Route> a_star(const Board& board, int source, int target) {
    std::vector<int> costs(board.cells.size(), INF);
    std::vector<int> previous(board.cells.size(), NONE);
    // Wpis to (f, h, pole): przy równych f wygrywa pole bliższe celu.
    using Entry = std::tuple<int, int, int>;
    std::priority_queue<Entry, std::vector<Entry>, std::greater<>> queue;
    costs[source] = 0;
    int estimate = estimate_cost(board, source, target);
    queue.emplace(estimate, estimate, source);
    while (!queue.empty()) {
        const auto [f, h, u] = queue.top();
        queue.pop();
        if (u == target) {
            return Route{costs[u], restore_path(previous, target)};
        }
        // Nieaktualny wpis: znamy już tańsze dojście do tego pola.
        if (f > costs[u] + h) {
            continue;
        }
        for (const int v : list_neighbors(board, u)) {
            const int weight = board.cells[v] == '~' ? SWAMP_COST : 1;
            if (costs[u] + weight < costs[v]) {
                costs[v] = costs[u] + weight;
                previous[v] = u;
                estimate = estimate_cost(board, v, target);
                queue.emplace(costs[v] + estimate, estimate, v);
            }
        }
    }
    return std::nullopt;
}

int main() {
    Board board;
    std::cin >> board.height >> board.width;
    for (int y = 0; y < board.height; ++y) {
        std::string row;
        std::cin >> row;
        board.cells += row;
    }
    const int source = static_cast<int>(board.cells.find('S'));
    const int target = static_cast<int>(board.cells.find('M'));

    if (const auto route = a_star(board, source, target)) {
        std::cout << route->cost << '\n';
        for (const int v : route->path) {
            std::cout << v / board.width << ' ' << v % board.width << '\n';
        }
    } else {
        std::cout << "BRAK\n";
    }
}
