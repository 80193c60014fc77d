// Trójkąt i dywan Sierpińskiego: maluje fraktal na kwadratowej planszy.
// Wejście: litera T (trójkąt) albo D (dywan) i stopień n.
// Wyjście: plansza, na której # to kratka zamalowana, a kropka to pusta.
#include <iostream>
#include <string>
#include <vector>

using Board = std::vector<std::string>;

// Bok musi być potęgą dwójki. Prawa górna ćwiartka zostaje pusta.
void fill_triangle(Board& board, int row, int column, int size) {
    if (size == 1) {
        board[row][column] = '#';
        return;
    }
    const int half = size / 2;
    fill_triangle(board, row, column, half);
    fill_triangle(board, row + half, column, half);
    fill_triangle(board, row + half, column + half, half);
}

// Bok musi być potęgą trójki. Środkowy z dziewięciu kwadratów zostaje pusty.
void fill_carpet(Board& board, int row, int column, int size) {
    if (size == 1) {
        board[row][column] = '#';
        return;
    }
    const int third = size / 3;
    for (int i = 0; i < 3; ++i) {
        for (int j = 0; j < 3; ++j) {
            if (i != 1 || j != 1) {
                fill_carpet(board, row + i * third, column + j * third, third);
            }
        }
    }
}

int main() {
    char shape = 'T';
    int n = 0;
    std::cin >> shape >> n;
    const bool is_triangle = shape == 'T';
    int size = 1;
    for (int i = 0; i < n; ++i) {
        size *= is_triangle ? 2 : 3;
    }
    Board board(size, std::string(size, '.'));
    if (is_triangle) {
        fill_triangle(board, 0, 0, size);
    } else {
        fill_carpet(board, 0, 0, size);
    }
    for (const auto& line : board) {
        std::cout << line << '\n';
    }
}
