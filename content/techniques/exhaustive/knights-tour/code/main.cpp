// Trasa skoczka: przeszukiwanie z nawrotami i regułą Warnsdorffa.
// Wejście: bok szachownicy n (do 30), wiersz i kolumna startu.
// Wyjście: plansza z numerami kolejnych pól trasy albo BRAK.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <optional>
#include <utility>
#include <vector>

using Board = std::vector<std::vector<int>>;

struct Cell {
    int row;
    int column;
};

constexpr Cell OFFSETS[] = {{-2, 1}, {-1, 2}, {1, 2},   {2, 1},
                            {2, -1}, {1, -2}, {-1, -2}, {-2, -1}};

std::vector<Cell> list_exits(const Board& board, Cell cell) {
    const int n = static_cast<int>(board.size());
    std::vector<Cell> exits;
    for (const Cell offset : OFFSETS) {
        const int row = cell.row + offset.row;
        const int column = cell.column + offset.column;
        const bool is_inside = row >= 0 && row < n && column >= 0 && column < n;
        if (is_inside && board[row][column] == 0) {
            exits.push_back({row, column});
        }
    }
    return exits;
}

// Najpierw mniej wyjść, a przy remisie dalej od środka.
std::pair<std::size_t, double> rank_move(const Board& board, Cell cell) {
    const double center = (board.size() - 1) / 2.0;
    const double dy = cell.row - center;
    const double dx = cell.column - center;
    return {list_exits(board, cell).size(), -(dx * dx + dy * dy)};
}

bool extend_tour(Board& board, Cell cell, int step) {
    const int n = static_cast<int>(board.size());
    board[cell.row][cell.column] = step;
    if (step == n * n) {
        return true;
    }
    std::vector<Cell> moves = list_exits(board, cell);
    std::stable_sort(moves.begin(), moves.end(), [&](Cell first, Cell second) {
        return rank_move(board, first) < rank_move(board, second);
    });
    for (const Cell move : moves) {
        if (extend_tour(board, move, step + 1)) {
            return true;
        }
        // Na pole bez wyjść nie da się wskoczyć później.
        if (list_exits(board, move).empty()) {
            break;
        }
    }
    board[cell.row][cell.column] = 0;
    return false;
}

std::optional<Board> find_knights_tour(int n, Cell start) {
    // Przy nieparzystym boku trasa musi się zacząć na kolorze rogów.
    if (n % 2 == 1 && (start.row + start.column) % 2 == 1) {
        return std::nullopt;
    }
    Board board(n, std::vector<int>(n));
    if (!extend_tour(board, start, 1)) {
        return std::nullopt;
    }
    return board;
}

int main() {
    int n = 0;
    Cell start{};
    std::cin >> n >> start.row >> start.column;

    const std::optional<Board> board = find_knights_tour(n, start);

    if (!board) {
        std::cout << "BRAK\n";
        return 0;
    }
    for (const std::vector<int>& numbers : *board) {
        for (int column = 0; column < n; ++column) {
            std::cout << numbers[column] << (column + 1 < n ? ' ' : '\n');
        }
    }
}
