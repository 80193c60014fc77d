// Trasa skoczka: przeszukiwanie z nawrotami i regułą Warnsdorffa.
// Wejście: bok szachownicy n (do 30), wiersz i kolumna startu.
// Wyjście: plansza z numerami kolejnych pól trasy albo BRAK.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    record Cell(int row, int column) {}

    record Move(Cell cell, int exitCount, double squaredDistance) {}

    static final int[] ROW_OFFSETS = {-2, -1, 1, 2, 2, 1, -1, -2};
    static final int[] COLUMN_OFFSETS = {1, 2, 2, 1, -1, -2, -2, -1};

    static List<Cell> listExits(int[][] board, Cell cell) {
        int n = board.length;
        List<Cell> exits = new ArrayList<>();
        for (int i = 0; i < ROW_OFFSETS.length; i++) {
            int row = cell.row() + ROW_OFFSETS[i];
            int column = cell.column() + COLUMN_OFFSETS[i];
            boolean isInside = row >= 0 && row < n && column >= 0 && column < n;
            if (isInside && board[row][column] == 0) {
                exits.add(new Cell(row, column));
            }
        }
        return exits;
    }

    // Najpierw mniej wyjść, a przy remisie dalej od środka.
    static int compareMoves(Move first, Move second) {
        if (first.exitCount() != second.exitCount()) {
            return Integer.compare(first.exitCount(), second.exitCount());
        }
        return Double.compare(second.squaredDistance(),
                              first.squaredDistance());
    }

    static List<Move> listMoves(int[][] board, Cell cell) {
        double center = (board.length - 1) / 2.0;
        List<Move> moves = new ArrayList<>();
        for (Cell exit : listExits(board, cell)) {
            int exitCount = listExits(board, exit).size();
            double dy = exit.row() - center;
            double dx = exit.column() - center;
            moves.add(new Move(exit, exitCount, dx * dx + dy * dy));
        }
        moves.sort(Main::compareMoves);
        return moves;
    }

    static boolean extendTour(int[][] board, Cell cell, int step) {
        board[cell.row()][cell.column()] = step;
        if (step == board.length * board.length) {
            return true;
        }
        for (Move move : listMoves(board, cell)) {
            if (extendTour(board, move.cell(), step + 1)) {
                return true;
            }
            // Na pole bez wyjść nie da się wskoczyć później.
            if (move.exitCount() == 0) {
                break;
            }
        }
        board[cell.row()][cell.column()] = 0;
        return false;
    }

    static Optional<int[][]> findKnightsTour(int n, Cell start) {
        // Przy nieparzystym boku trasa musi się zacząć na kolorze rogów.
        if (n % 2 == 1 && (start.row() + start.column()) % 2 == 1) {
            return Optional.empty();
        }
        int[][] board = new int[n][n];
        boolean isComplete = extendTour(board, start, 1);
        return isComplete ? Optional.of(board) : Optional.empty();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        Cell start = new Cell(scanner.nextInt(), scanner.nextInt());

        Optional<int[][]> board = findKnightsTour(n, start);

        if (board.isEmpty()) {
            System.out.println("BRAK");
            return;
        }
        for (int[] row : board.get()) {
            var numbers = Arrays.stream(row).mapToObj(String::valueOf).toList();
            System.out.println(String.join(" ", numbers));
        }
    }
}
