// Gra w życie: oblicza kolejne pokolenia na planszy o sklejonych brzegach.
// Wejście: n, m, liczba pokoleń t, a potem n wierszy (# żywa, . martwa).
// Wyjście: plansza po t pokoleniach.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define ALIVE '#'
#define DEAD '.'

// Plansza leży w pamięci wierszami: pole (r, c) ma indeks r * m + c.
static int count_neighbors(const char *board, int n, int m, int row,
                           int column) {
    int count = 0;
    for (int dr = -1; dr <= 1; dr++) {
        for (int dc = -1; dc <= 1; dc++) {
            // Dodajemy n i m, żeby reszty nie wyszły ujemne.
            int r = (row + dr + n) % n;
            int c = (column + dc + m) % m;
            if ((dr != 0 || dc != 0) && board[r * m + c] == ALIVE) {
                count++;
            }
        }
    }
    return count;
}

static char compute_next_state(const char *board, int n, int m, int row,
                               int column) {
    switch (count_neighbors(board, n, m, row, column)) {
        case 3:
            return ALIVE;
        case 2:
            return board[row * m + column];
        default:
            return DEAD;
    }
}

// Zwraca fałsz, gdy zabraknie pamięci na drugą planszę.
bool simulate_life(char *board, int n, int m, int generation_count) {
    size_t cell_count = (size_t)n * m;
    char *next = malloc(cell_count);
    if (next == NULL) {
        return false;
    }
    for (int k = 0; k < generation_count; k++) {
        for (int r = 0; r < n; r++) {
            for (int c = 0; c < m; c++) {
                next[r * m + c] = compute_next_state(board, n, m, r, c);
            }
        }
        // Nowa plansza zastępuje starą dopiero wtedy, gdy jest cała gotowa.
        memcpy(board, next, cell_count);
    }
    free(next);
    return true;
}

static bool read_board(char *board, int cell_count) {
    for (int i = 0; i < cell_count; i++) {
        if (scanf(" %c", &board[i]) != 1) {
            return false;
        }
    }
    return true;
}

int main(void) {
    int n, m, t;
    if (scanf("%d %d %d", &n, &m, &t) != 3 || n < 1 || m < 1) {
        return EXIT_FAILURE;
    }
    char *board = malloc((size_t)n * m);
    if (board == NULL || !read_board(board, n * m) ||
        !simulate_life(board, n, m, t)) {
        free(board);
        return EXIT_FAILURE;
    }
    for (int row = 0; row < n; row++) {
        printf("%.*s\n", m, &board[row * m]);
    }
    free(board);
    return EXIT_SUCCESS;
}
