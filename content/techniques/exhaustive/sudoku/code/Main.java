// Sudoku: nawroty z wyborem pola o najmniejszej liczbie kandydatów.
// Wejście: 81 znaków planszy; 0 albo kropka oznacza puste pole.
// Wyjście: dziewięć wierszy rozwiązania albo BRAK.
import java.io.IOException;
import java.util.Optional;

public class Main {
    static final class SudokuSolver {
        // Bit numer x odpowiada cyfrze x; bitu 0 nie używamy.
        private static final int ALL_DIGITS = 0b1111111110;

        // Pole w wierszu r i kolumnie c ma numer 9 * r + c.
        private final int[] board = new int[81];
        private final int[] rowMasks = new int[9];
        private final int[] columnMasks = new int[9];
        private final int[] blockMasks = new int[9];

        static Optional<int[]> solveSudoku(int[] givens) {
            SudokuSolver solver = new SudokuSolver();
            // Podane cyfry też mogą być ze sobą sprzeczne.
            for (int cell = 0; cell < givens.length; cell++) {
                if (givens[cell] == 0) {
                    continue;
                }
                if (!solver.isCandidate(cell, givens[cell])) {
                    return Optional.empty();
                }
                solver.toggleDigit(cell, givens[cell]);
            }
            boolean isSolved = solver.fillBoard();
            return isSolved ? Optional.of(solver.board) : Optional.empty();
        }

        private static int getBlock(int cell) {
            int row = cell / 9;
            int column = cell % 9;
            return row / 3 * 3 + column / 3;
        }

        private int getCandidates(int cell) {
            int used = rowMasks[cell / 9] | columnMasks[cell % 9]
                       | blockMasks[getBlock(cell)];
            return ALL_DIGITS & ~used;
        }

        private boolean isCandidate(int cell, int digit) {
            return (getCandidates(cell) & (1 << digit)) != 0;
        }

        // Wpisuje cyfrę w puste pole, a wywołana ponownie ją wymazuje.
        private void toggleDigit(int cell, int digit) {
            board[cell] = board[cell] == 0 ? digit : 0;
            rowMasks[cell / 9] ^= 1 << digit;
            columnMasks[cell % 9] ^= 1 << digit;
            blockMasks[getBlock(cell)] ^= 1 << digit;
        }

        // Zwraca -1, gdy plansza jest pełna.
        private int chooseCell() {
            int bestCell = -1;
            int bestCount = Integer.MAX_VALUE;
            for (int cell = 0; cell < board.length; cell++) {
                if (board[cell] != 0) {
                    continue;
                }
                // Pole bez kandydatów wygrywa i od razu wymusza nawrót.
                int count = Integer.bitCount(getCandidates(cell));
                if (count < bestCount) {
                    bestCell = cell;
                    bestCount = count;
                }
            }
            return bestCell;
        }

        private boolean fillBoard() {
            int cell = chooseCell();
            if (cell == -1) {
                return true;
            }
            for (int digit = 1; digit <= 9; digit++) {
                if (!isCandidate(cell, digit)) {
                    continue;
                }
                toggleDigit(cell, digit);
                if (fillBoard()) {
                    return true;
                }
                toggleDigit(cell, digit);
            }
            return false;
        }
    }

    public static void main(String[] args) throws IOException {
        String input = new String(System.in.readAllBytes());
        String symbols = input.replaceAll("\\s", "").replace('.', '0');
        int[] givens = symbols.chars().map(symbol -> symbol - '0').toArray();

        Optional<int[]> solution = SudokuSolver.solveSudoku(givens);

        if (solution.isEmpty()) {
            System.out.println("BRAK");
            return;
        }
        int[] digits = solution.get();
        for (int cell = 0; cell < digits.length; cell++) {
            System.out.print(digits[cell]);
            if (cell % 9 == 8) {
                System.out.println();
            }
        }
    }
}
