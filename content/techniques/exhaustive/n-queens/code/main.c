// Problem n hetmanów: zlicza ustawienia, przeszukując z nawrotami.
// Wejście: n (co najmniej 1).
// Wyjście: liczba rozwiązań, a pod nią pierwsze z nich albo BRAK.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Rozwiązań dla większej szachownicy i tak nie zdążymy policzyć.
#define MAX_SIZE 32

typedef struct {
    int n;
    int queens[MAX_SIZE];
    bool used_columns[MAX_SIZE];
    // Przekątną wyznacza suma albo różnica współrzędnych pola.
    bool used_sums[2 * MAX_SIZE - 1];
    bool used_differences[2 * MAX_SIZE - 1];
} Board;

typedef struct {
    long long solution_count;
    int first_solution[MAX_SIZE];
} Result;

static bool is_attacked(const Board *board, int row, int column) {
    return board->used_columns[column] || board->used_sums[row + column] ||
           board->used_differences[row - column + board->n - 1];
}

static void mark_lines(Board *board, int row, int column, bool is_used) {
    board->used_columns[column] = is_used;
    board->used_sums[row + column] = is_used;
    board->used_differences[row - column + board->n - 1] = is_used;
}

static void place_queens(Board *board, int row, Result *result) {
    if (row == board->n) {
        if (result->solution_count == 0) {
            memcpy(result->first_solution, board->queens, sizeof board->queens);
        }
        result->solution_count++;
        return;
    }
    for (int column = 0; column < board->n; column++) {
        if (is_attacked(board, row, column)) {
            continue;
        }
        board->queens[row] = column;
        mark_lines(board, row, column, true);
        place_queens(board, row + 1, result);
        // Nawrót: zwalniamy kolumnę i obie przekątne.
        mark_lines(board, row, column, false);
    }
}

Result solve_queens(int n) {
    Board board = {.n = n};
    Result result = {0};
    place_queens(&board, 0, &result);
    return result;
}

int main(void) {
    int n;
    if (scanf("%d", &n) != 1 || n < 1 || n > MAX_SIZE) {
        return EXIT_FAILURE;
    }

    Result result = solve_queens(n);

    printf("%lld\n", result.solution_count);
    if (result.solution_count == 0) {
        puts("BRAK");
        return EXIT_SUCCESS;
    }
    for (int row = 0; row < n; row++) {
        printf("%d%c", result.first_solution[row], row + 1 < n ? ' ' : '\n');
    }
    return EXIT_SUCCESS;
}
