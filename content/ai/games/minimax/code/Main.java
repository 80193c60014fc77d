// Minimaks z cięciami alfa-beta: rozwiązuje pozycje w kółku i krzyżyku.
// Wejście: q, a potem q plansz, każda jako dziewięć znaków X, O lub kropek.
// Wyjście: dla każdej planszy wartość pozycji i najlepsze pole albo -1.
import java.util.Scanner;

public class Main {
    static final char EMPTY = '.';
    // Wyniki to -1, 0 i 1, więc dwójka zastępuje nieskończoność.
    static final int INFINITE_VALUE = 2;
    static final int[][] LINES = {
        {0, 1, 2}, {3, 4, 5}, {6, 7, 8}, {0, 3, 6},
        {1, 4, 7}, {2, 5, 8}, {0, 4, 8}, {2, 4, 6},
    };

    record Choice(int value, int cell) {}

    static int evaluateBoard(char[] board) {
        for (int[] line : LINES) {
            char mark = board[line[0]];
            if (mark != EMPTY && mark == board[line[1]]
                && mark == board[line[2]]) {
                return mark == 'X' ? 1 : -1;
            }
        }
        return 0;
    }

    static int countEmptyCells(char[] board) {
        int count = 0;
        for (char mark : board) {
            if (mark == EMPTY) {
                count++;
            }
        }
        return count;
    }

    static Choice minimax(char[] board, boolean isMaxTurn, int alpha,
                          int beta) {
        int score = evaluateBoard(board);
        if (score != 0 || countEmptyCells(board) == 0) {
            return new Choice(score, -1);
        }
        var best = new Choice(isMaxTurn ? -INFINITE_VALUE : INFINITE_VALUE, -1);
        for (int cell = 0; cell < board.length; cell++) {
            if (board[cell] != EMPTY) {
                continue;
            }
            board[cell] = isMaxTurn ? 'X' : 'O';
            int value = minimax(board, !isMaxTurn, alpha, beta).value();
            board[cell] = EMPTY;
            // Nierówności są ostre: równy wynik może być tylko ograniczeniem.
            if (isMaxTurn && value > best.value()) {
                best = new Choice(value, cell);
                alpha = Math.max(alpha, value);
            } else if (!isMaxTurn && value < best.value()) {
                best = new Choice(value, cell);
                beta = Math.min(beta, value);
            }
            // Cięcie: przeciwnik ma wyżej co najmniej równie dobry ruch.
            if (alpha >= beta) {
                break;
            }
        }
        return best;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int q = scanner.nextInt();
        for (int i = 0; i < q; i++) {
            char[] board = scanner.next().toCharArray();
            boolean isMaxTurn = countEmptyCells(board) % 2 == 1;
            Choice best =
                minimax(board, isMaxTurn, -INFINITE_VALUE, INFINITE_VALUE);
            System.out.println(best.value() + " " + best.cell());
        }
    }
}
