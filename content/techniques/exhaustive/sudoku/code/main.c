// Sudoku: nawroty z wyborem pola o najmniejszej liczbie kandydatów.
// Wejście: 81 znaków planszy; 0 albo kropka oznacza puste pole.
// Wyjście: dziewięć wierszy rozwiązania albo BRAK.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define CELL_COUNT 81

typedef struct {
    // Pole w wierszu r i kolumnie c ma numer 9 * r + c.
    int board[CELL_COUNT];
    // Bit numer x mówi, że cyfra x jest już użyta.
    unsigned row_masks[9];
    unsigned column_masks[9];
    unsigned block_masks[9];
} Sudoku;

static int get_block(int cell) {
    int row = cell / 9;
    int column = cell % 9;
    return row / 3 * 3 + column / 3;
}

static bool is_candidate(const Sudoku *sudoku, int cell, int digit) {
    unsigned used = sudoku->row_masks[cell / 9] |
                    sudoku->column_masks[cell % 9] |
                    sudoku->block_masks[get_block(cell)];
    return (used & (1u << digit)) == 0;
}

static int count_candidates(const Sudoku *sudoku, int cell) {
    int count = 0;
    for (int digit = 1; digit <= 9; digit++) {
        if (is_candidate(sudoku, cell, digit)) {
            count++;
        }
    }
    return count;
}

// Wpisuje cyfrę w puste pole, a wywołana ponownie ją wymazuje.
static void toggle_digit(Sudoku *sudoku, int cell, int digit) {
    sudoku->board[cell] = sudoku->board[cell] == 0 ? digit : 0;
    sudoku->row_masks[cell / 9] ^= 1u << digit;
    sudoku->column_masks[cell % 9] ^= 1u << digit;
    sudoku->block_masks[get_block(cell)] ^= 1u << digit;
}

// Zwraca -1, gdy plansza jest pełna.
static int choose_cell(const Sudoku *sudoku) {
    int best_cell = -1;
    int best_count = 0;
    for (int cell = 0; cell < CELL_COUNT; cell++) {
        if (sudoku->board[cell] != 0) {
            continue;
        }
        // Pole bez kandydatów wygrywa i od razu wymusza nawrót.
        int count = count_candidates(sudoku, cell);
        if (best_cell == -1 || count < best_count) {
            best_cell = cell;
            best_count = count;
        }
    }
    return best_cell;
}

static bool fill_board(Sudoku *sudoku) {
    int cell = choose_cell(sudoku);
    if (cell == -1) {
        return true;
    }
    for (int digit = 1; digit <= 9; digit++) {
        if (!is_candidate(sudoku, cell, digit)) {
            continue;
        }
        toggle_digit(sudoku, cell, digit);
        if (fill_board(sudoku)) {
            return true;
        }
        toggle_digit(sudoku, cell, digit);
    }
    return false;
}

bool solve_sudoku(const int givens[CELL_COUNT], int solution[CELL_COUNT]) {
    Sudoku sudoku = {0};
    // Podane cyfry też mogą być ze sobą sprzeczne.
    for (int cell = 0; cell < CELL_COUNT; cell++) {
        if (givens[cell] == 0) {
            continue;
        }
        if (!is_candidate(&sudoku, cell, givens[cell])) {
            return false;
        }
        toggle_digit(&sudoku, cell, givens[cell]);
    }
    if (!fill_board(&sudoku)) {
        return false;
    }
    memcpy(solution, sudoku.board, sizeof sudoku.board);
    return true;
}

int main(void) {
    int givens[CELL_COUNT];
    for (int cell = 0; cell < CELL_COUNT; cell++) {
        char symbol;
        if (scanf(" %c", &symbol) != 1) {
            return EXIT_FAILURE;
        }
        givens[cell] = symbol == '.' ? 0 : symbol - '0';
    }

    int solution[CELL_COUNT];
    if (!solve_sudoku(givens, solution)) {
        puts("BRAK");
        return EXIT_SUCCESS;
    }
    for (int cell = 0; cell < CELL_COUNT; cell++) {
        printf("%d%s", solution[cell], cell % 9 == 8 ? "\n" : "");
    }
    return EXIT_SUCCESS;
}
