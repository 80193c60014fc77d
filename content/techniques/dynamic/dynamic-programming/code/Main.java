// Programowanie dynamiczne: najtańsza trasa po planszy, w prawo i w dół.
// Wejście: n i m, a potem n wierszy po m kosztów.
// Wyjście: koszt trasy, a pod nim jej kroki (D: w dół, P: w prawo).
import java.util.Locale;
import java.util.Scanner;

public class Main {
    // Zwraca koszt najtańszego dojścia do każdego pola.
    static long[][] computeCheapestTotals(int[][] costs) {
        long[][] totals = new long[costs.length][costs[0].length];
        // Idziemy wierszami, więc górny i lewy sąsiad mają już swoje wyniki.
        for (int i = 0; i < costs.length; i++) {
            for (int j = 0; j < costs[i].length; j++) {
                totals[i][j] = costs[i][j];
                if (i > 0 && j > 0) {
                    totals[i][j] +=
                        Math.min(totals[i - 1][j], totals[i][j - 1]);
                } else if (i > 0) {
                    totals[i][j] += totals[i - 1][j];
                } else if (j > 0) {
                    totals[i][j] += totals[i][j - 1];
                }
            }
        }
        return totals;
    }

    static String restoreRoute(long[][] totals) {
        int i = totals.length - 1;
        int j = totals[0].length - 1;
        StringBuilder moves = new StringBuilder();
        // Cofamy się z mety, zawsze do sąsiada o tańszym dojściu.
        while (i > 0 || j > 0) {
            if (j == 0 || (i > 0 && totals[i - 1][j] <= totals[i][j - 1])) {
                moves.append('D');
                i--;
            } else {
                moves.append('P');
                j--;
            }
        }
        return moves.reverse().toString();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        int[][] costs = new int[n][m];
        for (int[] row : costs) {
            for (int j = 0; j < m; j++) {
                row[j] = scanner.nextInt();
            }
        }

        long[][] totals = computeCheapestTotals(costs);

        System.out.println(totals[n - 1][m - 1]);
        System.out.println(restoreRoute(totals));
    }
}
