// Nawiasowanie iloczynu macierzy: wybiera najtańszą kolejność mnożeń.
// Wejście: liczba macierzy n (co najmniej 1), a potem n + 1 wymiarów.
// Wyjście: najmniejsza liczba mnożeń, a pod nią iloczyn z nawiasami.
import java.util.Scanner;

public class Main {
    // Lewy czynnik iloczynu i..j kończy się na macierzy splits[i][j].
    record ChainOrder(long cost, int[][] splits) {}

    static ChainOrder findMatrixChainOrder(int[] dimensions) {
        int n = dimensions.length - 1;
        long[][] costs = new long[n][n];
        int[][] splits = new int[n][n];
        // Przedział korzysta tylko z krótszych, więc te liczymy wcześniej.
        for (int length = 2; length <= n; length++) {
            for (int i = 0; i + length <= n; i++) {
                int j = i + length - 1;
                long resultSize = (long) dimensions[i] * dimensions[j + 1];
                costs[i][j] = Long.MAX_VALUE;
                for (int k = i; k < j; k++) {
                    long cost = costs[i][k] + costs[k + 1][j]
                                + resultSize * dimensions[k + 1];
                    if (cost < costs[i][j]) {
                        costs[i][j] = cost;
                        splits[i][j] = k;
                    }
                }
            }
        }
        return new ChainOrder(costs[0][n - 1], splits);
    }

    static String formatProduct(int[][] splits, int i, int j) {
        if (i == j) {
            return "A" + i;
        }
        String left = formatProduct(splits, i, splits[i][j]);
        String right = formatProduct(splits, splits[i][j] + 1, j);
        return "(" + left + " " + right + ")";
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int[] dimensions = new int[n + 1];
        for (int i = 0; i <= n; i++) {
            dimensions[i] = scanner.nextInt();
        }

        ChainOrder order = findMatrixChainOrder(dimensions);

        System.out.println(order.cost());
        System.out.println(formatProduct(order.splits(), 0, n - 1));
    }
}
