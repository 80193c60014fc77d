// Trasa skoczka: przeszukiwanie z nawrotami i regułą Warnsdorffa.
// Wejście: bok szachownicy n (do 30), wiersz i kolumna startu.
// Wyjście: plansza z numerami kolejnych pól trasy albo BRAK.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define MAX_SIZE 30
#define OFFSET_COUNT 8

static const int ROW_OFFSETS[] = {-2, -1, 1, 2, 2, 1, -1, -2};
static const int COLUMN_OFFSETS[] = {1, 2, 2, 1, -1, -2, -2, -1};

typedef struct {
    int n;
    int steps[MAX_SIZE][MAX_SIZE];
} Board;

typedef struct {
    int row;
    int column;
    int exit_count;
    double squared_distance;
} Move;

static bool is_free(const Board *board, int row, int column) {
    return row >= 0 && row < board->n && column >= 0 && column < board->n &&
           board->steps[row][column] == 0;
}

static Move create_move(const Board *board, int row, int column) {
    int exit_count = 0;
    for (int i = 0; i < OFFSET_COUNT; i++) {
        if (is_free(board, row + ROW_OFFSETS[i], column + COLUMN_OFFSETS[i])) {
            exit_count++;
        }
    }
    double center = (board->n - 1) / 2.0;
    double dy = row - center;
    double dx = column - center;
    return (Move){row, column, exit_count, dx * dx + dy * dy};
}

// Najpierw mniej wyjść, a przy remisie dalej od środka.
static bool is_better(Move first, Move second) {
    if (first.exit_count != second.exit_count) {
        return first.exit_count < second.exit_count;
    }
    return first.squared_distance > second.squared_distance;
}

// Sortuje dostępne ruchy przez wstawianie i zwraca ich liczbę.
static int list_moves(const Board *board, int row, int column, Move moves[]) {
    int move_count = 0;
    for (int i = 0; i < OFFSET_COUNT; i++) {
        int next_row = row + ROW_OFFSETS[i];
        int next_column = column + COLUMN_OFFSETS[i];
        if (!is_free(board, next_row, next_column)) {
            continue;
        }
        Move move = create_move(board, next_row, next_column);
        int j = move_count;
        while (j > 0 && is_better(move, moves[j - 1])) {
            moves[j] = moves[j - 1];
            j--;
        }
        moves[j] = move;
        move_count++;
    }
    return move_count;
}

static bool extend_tour(Board *board, int row, int column, int step) {
    board->steps[row][column] = step;
    if (step == board->n * board->n) {
        return true;
    }
    Move moves[OFFSET_COUNT];
    int move_count = list_moves(board, row, column, moves);
    for (int i = 0; i < move_count; i++) {
        if (extend_tour(board, moves[i].row, moves[i].column, step + 1)) {
            return true;
        }
        // Na pole bez wyjść nie da się wskoczyć później.
        if (moves[i].exit_count == 0) {
            break;
        }
    }
    board->steps[row][column] = 0;
    return false;
}

// Wpisuje trasę na planszę, która musi być wypełniona zerami.
bool find_knights_tour(Board *board, int row, int column) {
    // Przy nieparzystym boku trasa musi się zacząć na kolorze rogów.
    if (board->n % 2 == 1 && (row + column) % 2 == 1) {
        return false;
    }
    return extend_tour(board, row, column, 1);
}

int main(void) {
    Board board = {0};
    int start_row;
    int start_column;
    if (scanf("%d %d %d", &board.n, &start_row, &start_column) != 3 ||
        board.n > MAX_SIZE || !is_free(&board, start_row, start_column)) {
        return EXIT_FAILURE;
    }

    if (!find_knights_tour(&board, start_row, start_column)) {
        puts("BRAK");
        return EXIT_SUCCESS;
    }
    for (int row = 0; row < board.n; row++) {
        for (int column = 0; column < board.n; column++) {
            char separator = column + 1 < board.n ? ' ' : '\n';
            printf("%d%c", board.steps[row][column], separator);
        }
    }
    return EXIT_SUCCESS;
}
