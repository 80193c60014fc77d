// Gra w życie: oblicza kolejne pokolenia na planszy o sklejonych brzegach.
// Wejście: n, m, liczba pokoleń t, a potem n wierszy (# żywa, . martwa).
// Wyjście: plansza po t pokoleniach.
#include <iostream>
#include <string>
#include <vector>

using Board = std::vector<std::string>;

constexpr char ALIVE = '#';
constexpr char DEAD = '.';

int count_neighbors(const Board& board, int row, int column) {
    const int n = static_cast<int>(board.size());
    const int m = static_cast<int>(board[0].size());
    int count = 0;
    for (int dr = -1; dr <= 1; ++dr) {
        for (int dc = -1; dc <= 1; ++dc) {
            // Dodajemy n i m, żeby reszty nie wyszły ujemne.
            const char cell = board[(row + dr + n) % n][(column + dc + m) % m];
            if ((dr != 0 || dc != 0) && cell == ALIVE) {
                ++count;
            }
        }
    }
    return count;
}

char compute_next_state(const Board& board, int row, int column) {
    switch (count_neighbors(board, row, column)) {
        case 3:
            return ALIVE;
        case 2:
            return board[row][column];
        default:
            return DEAD;
    }
}

Board simulate_life(Board board, int generation_count) {
    const int n = static_cast<int>(board.size());
    const int m = static_cast<int>(board[0].size());
    Board next = board;
    for (int k = 0; k < generation_count; ++k) {
        for (int row = 0; row < n; ++row) {
            for (int column = 0; column < m; ++column) {
                next[row][column] = compute_next_state(board, row, column);
            }
        }
        // Plansze zamieniają się rolami, więc niczego nie kopiujemy.
        board.swap(next);
    }
    return board;
}

int main() {
    int n = 0;
    int m = 0;
    int t = 0;
    std::cin >> n >> m >> t;
    Board board(n);
    for (std::string& row : board) {
        std::cin >> row;
    }
    for (const std::string& row : simulate_life(board, t)) {
        std::cout << row << '\n';
    }
}
