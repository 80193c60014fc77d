// Minimaks z cięciami alfa-beta: rozwiązuje pozycje w kółku i krzyżyku.
// Wejście: q, a potem q plansz, każda jako dziewięć znaków X, O lub kropek.
// Wyjście: dla każdej planszy wartość pozycji i najlepsze pole albo -1.
#include <algorithm>
#include <iostream>
#include <string>

constexpr int CELL_COUNT = 9;
constexpr char EMPTY = '.';
// Wyniki to -1, 0 i 1, więc dwójka zastępuje nieskończoność.
constexpr int INFINITE_VALUE = 2;
constexpr int LINES[][3] = {
    {0, 1, 2}, {3, 4, 5}, {6, 7, 8}, {0, 3, 6},
    {1, 4, 7}, {2, 5, 8}, {0, 4, 8}, {2, 4, 6},
};

struct Choice {
    int value;
    int cell;
};

int evaluate_board(const std::string& board) {
    for (const auto& [a, b, c] : LINES) {
        if (board[a] != EMPTY && board[a] == board[b] && board[a] == board[c]) {
            return board[a] == 'X' ? 1 : -1;
        }
    }
    return 0;
}

Choice minimax(std::string& board, bool is_max_turn, int alpha, int beta) {
    const int score = evaluate_board(board);
    if (score != 0 || board.find(EMPTY) == std::string::npos) {
        return {score, -1};
    }
    Choice best{is_max_turn ? -INFINITE_VALUE : INFINITE_VALUE, -1};
    for (int cell = 0; cell < CELL_COUNT; ++cell) {
        if (board[cell] != EMPTY) {
            continue;
        }
        board[cell] = is_max_turn ? 'X' : 'O';
        const int value = minimax(board, !is_max_turn, alpha, beta).value;
        board[cell] = EMPTY;
        // Nierówności są ostre, bo równy wynik może być tylko ograniczeniem.
        if (is_max_turn && value > best.value) {
            best = {value, cell};
            alpha = std::max(alpha, value);
        } else if (!is_max_turn && value < best.value) {
            best = {value, cell};
            beta = std::min(beta, value);
        }
        // Cięcie: przeciwnik ma wyżej co najmniej równie dobry ruch.
        if (alpha >= beta) {
            break;
        }
    }
    return best;
}

int main() {
    int q = 0;
    std::cin >> q;
    for (int i = 0; i < q; ++i) {
        std::string board;
        std::cin >> board;
        const auto empty_count = std::count(board.begin(), board.end(), EMPTY);
        const bool is_max_turn = empty_count % 2 == 1;
        const auto [value, cell] =
            minimax(board, is_max_turn, -INFINITE_VALUE, INFINITE_VALUE);
        std::cout << value << ' ' << cell << '\n';
    }
}
