// Gra w życie: oblicza kolejne pokolenia na planszy o sklejonych brzegach.
// Wejście: n, m, liczba pokoleń t, a potem n wierszy (# żywa, . martwa).
// Wyjście: plansza po t pokoleniach.
import java.util.Scanner;

public class Main {
    static final char ALIVE = '#';
    static final char DEAD = '.';

    static int countNeighbors(char[][] board, int row, int column) {
        int n = board.length;
        int m = board[0].length;
        int count = 0;
        for (int dr = -1; dr <= 1; dr++) {
            for (int dc = -1; dc <= 1; dc++) {
                // W odróżnieniu od %, floorMod zamienia -1 na ostatni indeks.
                int r = Math.floorMod(row + dr, n);
                int c = Math.floorMod(column + dc, m);
                if ((dr != 0 || dc != 0) && board[r][c] == ALIVE) {
                    count++;
                }
            }
        }
        return count;
    }

    static char computeNextState(char[][] board, int row, int column) {
        return switch (countNeighbors(board, row, column)) {
            case 3 -> ALIVE;
            case 2 -> board[row][column];
            default -> DEAD;
        };
    }

    static char[][] simulateLife(char[][] board, int generationCount) {
        int n = board.length;
        int m = board[0].length;
        for (int k = 0; k < generationCount; k++) {
            char[][] next = new char[n][m];
            for (int row = 0; row < n; row++) {
                for (int column = 0; column < m; column++) {
                    next[row][column] = computeNextState(board, row, column);
                }
            }
            // Nowa plansza zastępuje starą dopiero wtedy, gdy jest cała gotowa.
            board = next;
        }
        return board;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        int generationCount = scanner.nextInt();
        char[][] board = new char[n][m];
        for (char[] row : board) {
            scanner.next().getChars(0, m, row, 0);
        }
        for (char[] row : simulateLife(board, generationCount)) {
            System.out.println(row);
        }
    }
}
