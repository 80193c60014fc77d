// Problem n hetmanów: zlicza ustawienia, przeszukując z nawrotami.
// Wejście: n (co najmniej 1).
// Wyjście: liczba rozwiązań, a pod nią pierwsze z nich albo BRAK.
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    record Result(long solutionCount, int[] firstSolution) {}

    static final class QueensSolver {
        private final int n;
        private final int[] queens;
        private final boolean[] usedColumns;
        // Przekątną wyznacza suma albo różnica współrzędnych pola.
        private final boolean[] usedSums;
        private final boolean[] usedDifferences;
        private long solutionCount = 0;
        private int[] firstSolution = {};

        private QueensSolver(int n) {
            this.n = n;
            queens = new int[n];
            usedColumns = new boolean[n];
            usedSums = new boolean[2 * n - 1];
            usedDifferences = new boolean[2 * n - 1];
        }

        static Result solveQueens(int n) {
            QueensSolver solver = new QueensSolver(n);
            solver.placeQueens(0);
            return new Result(solver.solutionCount, solver.firstSolution);
        }

        private void placeQueens(int row) {
            if (row == n) {
                if (solutionCount == 0) {
                    firstSolution = queens.clone();
                }
                solutionCount++;
                return;
            }
            for (int column = 0; column < n; column++) {
                int s = row + column;
                int d = row - column + n - 1;
                if (usedColumns[column] || usedSums[s] || usedDifferences[d]) {
                    continue;
                }
                queens[row] = column;
                usedColumns[column] = usedSums[s] = usedDifferences[d] = true;
                placeQueens(row + 1);
                // Nawrót: zwalniamy kolumnę i obie przekątne.
                usedColumns[column] = usedSums[s] = usedDifferences[d] = false;
            }
        }
    }

    public static void main(String[] args) {
        int n = new Scanner(System.in).nextInt();

        Result result = QueensSolver.solveQueens(n);

        StringJoiner columns = new StringJoiner(" ").setEmptyValue("BRAK");
        for (int column : result.firstSolution()) {
            columns.add(Integer.toString(column));
        }
        System.out.println(result.solutionCount());
        System.out.println(columns);
    }
}
