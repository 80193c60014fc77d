// Minimaks z cięciami alfa-beta: rozwiązuje pozycje w kółku i krzyżyku.
// Wejście: q, a potem q plansz, każda jako dziewięć znaków X, O lub kropek.
// Wyjście: dla każdej planszy wartość pozycji i najlepsze pole albo -1.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define CELL_COUNT 9
#define LINE_COUNT 8
#define EMPTY '.'
// Wyniki to -1, 0 i 1, więc dwójka zastępuje nieskończoność.
#define INFINITE_VALUE 2

static const int LINES[LINE_COUNT][3] = {
    {0, 1, 2}, {3, 4, 5}, {6, 7, 8}, {0, 3, 6},
    {1, 4, 7}, {2, 5, 8}, {0, 4, 8}, {2, 4, 6},
};

typedef struct {
    int value;
    int cell;
} Choice;

static int evaluate_board(const char *board) {
    for (int i = 0; i < LINE_COUNT; i++) {
        const int *line = LINES[i];
        char mark = board[line[0]];
        if (mark != EMPTY && mark == board[line[1]] && mark == board[line[2]]) {
            return mark == 'X' ? 1 : -1;
        }
    }
    return 0;
}

static int count_empty_cells(const char *board) {
    int count = 0;
    for (int cell = 0; cell < CELL_COUNT; cell++) {
        if (board[cell] == EMPTY) {
            count++;
        }
    }
    return count;
}

Choice minimax(char *board, bool is_max_turn, int alpha, int beta) {
    int score = evaluate_board(board);
    if (score != 0 || count_empty_cells(board) == 0) {
        return (Choice){score, -1};
    }
    Choice best = {is_max_turn ? -INFINITE_VALUE : INFINITE_VALUE, -1};
    for (int cell = 0; cell < CELL_COUNT; cell++) {
        if (board[cell] != EMPTY) {
            continue;
        }
        board[cell] = is_max_turn ? 'X' : 'O';
        int value = minimax(board, !is_max_turn, alpha, beta).value;
        board[cell] = EMPTY;
        // Nierówności są ostre, bo równy wynik może być tylko ograniczeniem.
        if (is_max_turn && value > best.value) {
            best = (Choice){value, cell};
            alpha = value > alpha ? value : alpha;
        } else if (!is_max_turn && value < best.value) {
            best = (Choice){value, cell};
            beta = value < beta ? value : beta;
        }
        // Cięcie: przeciwnik ma wyżej co najmniej równie dobry ruch.
        if (alpha >= beta) {
            break;
        }
    }
    return best;
}

int main(void) {
    int q;
    if (scanf("%d", &q) != 1) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < q; i++) {
        char board[CELL_COUNT + 1] = {0};
        if (scanf("%9s", board) != 1) {
            return EXIT_FAILURE;
        }
        bool is_max_turn = count_empty_cells(board) % 2 == 1;
        Choice best =
            minimax(board, is_max_turn, -INFINITE_VALUE, INFINITE_VALUE);
        printf("%d %d\n", best.value, best.cell);
    }
    return EXIT_SUCCESS;
}
