// Algorytm sympleks: maksymalizuje cx przy warunkach Ax <= b oraz x >= 0.
// Wejście: n i m, potem n współczynników c oraz m wierszy macierzy [A | b].
// Wyjście: maksimum i wartości zmiennych albo BRAK, albo INF.
import java.util.Arrays;
import java.util.Locale;
import java.util.Scanner;
import java.util.stream.Collectors;

public class Main {
    enum Status { OPTIMAL, INFEASIBLE, UNBOUNDED }

    record Solution(Status status, double value, double[] x) {}

    // Wiersz m opisuje cel, a kolumna p prawe strony.
    static final class Tableau {
        private static final double EPSILON = 1e-9;
        private static final int NONE = -1;

        private final int n;
        private final int m;
        private final int p;
        private final double[][] rows;
        private final int[] basis;

        Tableau(double[][] a, double[] b, double[] c) {
            n = c.length;
            m = b.length;
            p = n + m;
            rows = new double[m + 1][p + 1];
            basis = new int[m];
            for (int i = 0; i < m; i++) {
                System.arraycopy(a[i], 0, rows[i], 0, n);
                rows[i][n + i] = 1;
                rows[i][p] = b[i];
                basis[i] = n + i;
            }
            for (int j = 0; j < n; j++) {
                rows[m][j] = -c[j];
            }
        }

        // Usuwa ujemne prawe strony, o ile warunki nie są sprzeczne.
        boolean makeFeasible() {
            int row;
            while ((row = findInfeasibleRow()) != NONE) {
                int column = findNegativeColumn(row);
                if (column == NONE) {
                    return false;
                }
                applyPivot(row, column);
            }
            return true;
        }

        // Dochodzi do optimum, o ile funkcja celu jest ograniczona.
        boolean maximizeObjective() {
            int column;
            while ((column = findNegativeColumn(m)) != NONE) {
                int row = findLeavingRow(column);
                if (row == NONE) {
                    return false;
                }
                applyPivot(row, column);
            }
            return true;
        }

        Solution getSolution() {
            double[] x = new double[n];
            for (int i = 0; i < m; i++) {
                if (basis[i] < n) {
                    x[basis[i]] = rows[i][p];
                }
            }
            return new Solution(Status.OPTIMAL, rows[m][p], x);
        }

        // Reguła Blanda: najmniejszy numer zmiennej chroni przed zapętleniem.
        private int chooseByBland(int best, int row) {
            return best == NONE || basis[row] < basis[best] ? row : best;
        }

        private int findNegativeColumn(int row) {
            for (int j = 0; j < p; j++) {
                if (rows[row][j] < -EPSILON) {
                    return j;
                }
            }
            return NONE;
        }

        private int findInfeasibleRow() {
            int best = NONE;
            for (int i = 0; i < m; i++) {
                if (rows[i][p] < -EPSILON) {
                    best = chooseByBland(best, i);
                }
            }
            return best;
        }

        private int findLeavingRow(int column) {
            int best = NONE;
            double minRatio = Double.POSITIVE_INFINITY;
            for (int i = 0; i < m; i++) {
                if (rows[i][column] <= EPSILON) {
                    continue;
                }
                double ratio = rows[i][p] / rows[i][column];
                if (ratio < minRatio - EPSILON) {
                    minRatio = ratio;
                    best = i;
                } else if (ratio <= minRatio + EPSILON) {
                    best = chooseByBland(best, i);
                }
            }
            return best;
        }

        private void applyPivot(int row, int column) {
            double[] pivotRow = new double[p + 1];
            Arrays.setAll(pivotRow, j -> rows[row][j] / rows[row][column]);
            for (double[] values : rows) {
                double factor = values[column];
                for (int j = 0; j <= p; j++) {
                    values[j] -= factor * pivotRow[j];
                }
            }
            rows[row] = pivotRow;
            basis[row] = column;
        }
    }

    static Solution simplex(double[][] a, double[] b, double[] c) {
        Tableau tableau = new Tableau(a, b, c);
        if (!tableau.makeFeasible()) {
            return new Solution(Status.INFEASIBLE, 0, new double[0]);
        }
        if (!tableau.maximizeObjective()) {
            return new Solution(Status.UNBOUNDED, 0, new double[0]);
        }
        return tableau.getSolution();
    }

    static double[] readValues(Scanner scanner, int count) {
        double[] values = new double[count];
        for (int i = 0; i < count; i++) {
            values[i] = Double.parseDouble(scanner.next());
        }
        return values;
    }

    static String formatValues(double... values) {
        return Arrays.stream(values)
            .mapToObj(value -> String.format(Locale.ROOT, "%.6f", value))
            .collect(Collectors.joining(" "));
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        double[] c = readValues(scanner, n);
        double[][] a = new double[m][];
        double[] b = new double[m];
        for (int i = 0; i < m; i++) {
            a[i] = readValues(scanner, n);
            b[i] = Double.parseDouble(scanner.next());
        }
        Solution solution = simplex(a, b, c);
        Status status = solution.status();
        if (status == Status.OPTIMAL) {
            System.out.println(formatValues(solution.value()));
            System.out.println(formatValues(solution.x()));
        } else {
            System.out.println(status == Status.INFEASIBLE ? "BRAK" : "INF");
        }
    }
}
