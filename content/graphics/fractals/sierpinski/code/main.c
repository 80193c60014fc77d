// Trójkąt i dywan Sierpińskiego: maluje fraktal na kwadratowej planszy.
// Wejście: litera T (trójkąt) albo D (dywan) i stopień n.
// Wyjście: plansza, na której # to kratka zamalowana, a kropka to pusta.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

// Kratki leżą w jednej tablicy, wiersz po wierszu.
typedef struct {
    int size;
    char *cells;
} Board;

// Bok musi być potęgą dwójki. Prawa górna ćwiartka zostaje pusta.
void fill_triangle(Board *board, int row, int column, int size) {
    if (size == 1) {
        board->cells[row * board->size + column] = '#';
        return;
    }
    int half = size / 2;
    fill_triangle(board, row, column, half);
    fill_triangle(board, row + half, column, half);
    fill_triangle(board, row + half, column + half, half);
}

// Bok musi być potęgą trójki. Środkowy z dziewięciu kwadratów zostaje pusty.
void fill_carpet(Board *board, int row, int column, int size) {
    if (size == 1) {
        board->cells[row * board->size + column] = '#';
        return;
    }
    int third = size / 3;
    for (int i = 0; i < 3; i++) {
        for (int j = 0; j < 3; j++) {
            if (i != 1 || j != 1) {
                fill_carpet(board, row + i * third, column + j * third, third);
            }
        }
    }
}

int main(void) {
    char shape;
    int n;
    if (scanf(" %c %d", &shape, &n) != 2) {
        return EXIT_FAILURE;
    }
    bool is_triangle = shape == 'T';
    int size = 1;
    for (int i = 0; i < n; i++) {
        size *= is_triangle ? 2 : 3;
    }
    size_t cell_count = (size_t)size * size;
    Board board = {size, malloc(cell_count)};
    if (board.cells == NULL) {
        return EXIT_FAILURE;
    }
    memset(board.cells, '.', cell_count);
    if (is_triangle) {
        fill_triangle(&board, 0, 0, size);
    } else {
        fill_carpet(&board, 0, 0, size);
    }
    for (int row = 0; row < size; row++) {
        fwrite(board.cells + row * size, 1, size, stdout);
        putchar('\n');
    }
    free(board.cells);
    return EXIT_SUCCESS;
}
