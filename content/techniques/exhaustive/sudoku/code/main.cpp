// Sudoku: nawroty z wyborem pola o najmniejszej liczbie kandydatów.
// Wejście: 81 znaków planszy; 0 albo kropka oznacza puste pole.
// Wyjście: dziewięć wierszy rozwiązania albo BRAK.
#include <array>
#include <bitset>
#include <cstddef>
#include <iostream>
#include <optional>

constexpr int CELL_COUNT = 81;

// Pole w wierszu r i kolumnie c ma numer 9 * r + c.
using Board = std::array<int, CELL_COUNT>;
// Bit numer x odpowiada cyfrze x; bitu 0 nie używamy.
using DigitMask = std::bitset<10>;

class SudokuSolver {
public:
    static std::optional<Board> solve_sudoku(const Board& givens) {
        SudokuSolver solver;
        // Podane cyfry też mogą być ze sobą sprzeczne.
        for (int cell = 0; cell < CELL_COUNT; ++cell) {
            if (givens[cell] == 0) {
                continue;
            }
            if (!solver.get_candidates(cell).test(givens[cell])) {
                return std::nullopt;
            }
            solver.toggle_digit(cell, givens[cell]);
        }
        if (!solver.fill_board()) {
            return std::nullopt;
        }
        return solver.board;
    }

private:
    Board board{};
    std::array<DigitMask, 9> row_masks;
    std::array<DigitMask, 9> column_masks;
    std::array<DigitMask, 9> block_masks;

    static int get_block(int cell) {
        const int row = cell / 9;
        const int column = cell % 9;
        return row / 3 * 3 + column / 3;
    }

    DigitMask get_candidates(int cell) const {
        const DigitMask used = row_masks[cell / 9] | column_masks[cell % 9] |
                               block_masks[get_block(cell)];
        return (~used).reset(0);
    }

    // Wpisuje cyfrę w puste pole, a wywołana ponownie ją wymazuje.
    void toggle_digit(int cell, int digit) {
        board[cell] = board[cell] == 0 ? digit : 0;
        row_masks[cell / 9].flip(digit);
        column_masks[cell % 9].flip(digit);
        block_masks[get_block(cell)].flip(digit);
    }

    // Zwraca -1, gdy plansza jest pełna.
    int choose_cell() const {
        int best_cell = -1;
        std::size_t best_count = 0;
        for (int cell = 0; cell < CELL_COUNT; ++cell) {
            if (board[cell] != 0) {
                continue;
            }
            // Pole bez kandydatów wygrywa i od razu wymusza nawrót.
            const std::size_t count = get_candidates(cell).count();
            if (best_cell == -1 || count < best_count) {
                best_cell = cell;
                best_count = count;
            }
        }
        return best_cell;
    }

    bool fill_board() {
        const int cell = choose_cell();
        if (cell == -1) {
            return true;
        }
        const DigitMask candidates = get_candidates(cell);
        for (int digit = 1; digit <= 9; ++digit) {
            if (!candidates.test(digit)) {
                continue;
            }
            toggle_digit(cell, digit);
            if (fill_board()) {
                return true;
            }
            toggle_digit(cell, digit);
        }
        return false;
    }
};

int main() {
    Board givens{};
    for (int& digit : givens) {
        char symbol = '.';
        std::cin >> symbol;
        digit = symbol == '.' ? 0 : symbol - '0';
    }

    const std::optional<Board> solution = SudokuSolver::solve_sudoku(givens);

    if (!solution) {
        std::cout << "BRAK\n";
        return 0;
    }
    for (int cell = 0; cell < CELL_COUNT; ++cell) {
        std::cout << (*solution)[cell] << (cell % 9 == 8 ? "\n" : "");
    }
}
