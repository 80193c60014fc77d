// Metoda węgierska: najtańszy przydział różnych kolumn do wierszy tabeli.
// Wejście: n i m (n <= m), a potem n wierszy po m kosztów.
// Wyjście: najmniejszy koszt, a pod nim kolumny kolejnych wierszy.
import java.util.Arrays;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final class Hungarian {
        private static final int NONE = -1;

        private final long[] u; // Potencjały wierszy.
        private final long[] v; // Potencjały kolumn.
        private final int[] columnOfRow;
        private final int[] rowOfColumn;
        // Zapas: najmniejszy koszt zredukowany w odwiedzonych wierszach.
        private final long[] slack;
        private final int[] previousRows;
        private final boolean[] visited;

        Hungarian(long[][] costs) {
            int n = costs.length;
            int m = n == 0 ? 0 : costs[0].length;
            u = new long[n];
            v = new long[m];
            columnOfRow = new int[n];
            rowOfColumn = new int[m];
            slack = new long[m];
            previousRows = new int[m];
            visited = new boolean[m];
            Arrays.fill(columnOfRow, NONE);
            Arrays.fill(rowOfColumn, NONE);
            for (int row = 0; row < n; row++) {
                augmentMatching(findFreeColumn(costs, row));
            }
        }

        int getColumn(int row) {
            return columnOfRow[row];
        }

        private int findFreeColumn(long[][] costs, int startRow) {
            Arrays.fill(slack, Long.MAX_VALUE);
            Arrays.fill(visited, false);
            int row = startRow;
            int column;
            do {
                column = relaxRow(costs[row], row);
                shiftPotentials(startRow, slack[column]);
                visited[column] = true;
                row = rowOfColumn[column];
            } while (row != NONE);
            return column;
        }

        // Poprawia zapasy i zwraca nieodwiedzoną kolumnę o najmniejszym.
        private int relaxRow(long[] rowCosts, int row) {
            int best = NONE;
            for (int j = 0; j < v.length; j++) {
                if (visited[j]) {
                    continue;
                }
                long reducedCost = rowCosts[j] - u[row] - v[j];
                if (reducedCost < slack[j]) {
                    slack[j] = reducedCost;
                    previousRows[j] = row;
                }
                if (best == NONE || slack[j] < slack[best]) {
                    best = j;
                }
            }
            return best;
        }

        // Zmiana potencjałów tworzy nowe zero i zachowuje zera w parach.
        private void shiftPotentials(int startRow, long delta) {
            u[startRow] += delta;
            for (int j = 0; j < v.length; j++) {
                if (visited[j]) {
                    u[rowOfColumn[j]] += delta;
                    v[j] -= delta;
                } else {
                    slack[j] -= delta;
                }
            }
        }

        // Wiersze ze ścieżki biorą nowe kolumny i zwalniają dotychczasowe.
        private void augmentMatching(int freeColumn) {
            int column = freeColumn;
            while (column != NONE) {
                int row = previousRows[column];
                int releasedColumn = columnOfRow[row];
                columnOfRow[row] = column;
                rowOfColumn[column] = row;
                column = releasedColumn;
            }
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        long[][] costs = new long[n][m];
        for (long[] rowCosts : costs) {
            for (int j = 0; j < m; j++) {
                rowCosts[j] = scanner.nextLong();
            }
        }

        Hungarian assignment = new Hungarian(costs);

        long totalCost = 0;
        StringJoiner columnLine = new StringJoiner(" ");
        for (int row = 0; row < n; row++) {
            int column = assignment.getColumn(row);
            totalCost += costs[row][column];
            columnLine.add(Integer.toString(column));
        }
        System.out.println(totalCost);
        System.out.println(columnLine);
    }
}
