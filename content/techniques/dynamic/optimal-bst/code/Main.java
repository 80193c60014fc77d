// Optymalne drzewo poszukiwań z przyspieszeniem Knutha.
// Wejście: n, a potem częstości kluczy 0, 1, ..., n - 1.
// Wyjście: najmniejszy koszt, a pod nim klucze drzewa w kolejności preorder.
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;

public class Main {
    record SearchTree(long cost, List<Integer> preorder) {}

    static SearchTree findOptimalBst(int[] frequencies) {
        int n = frequencies.length;
        long[] prefixSums = new long[n + 1];
        // Pole [i][j] opisuje drzewo z kluczy od i do j - 1.
        long[][] costs = new long[n + 1][n + 1];
        int[][] roots = new int[n + 1][n + 1];
        for (int i = 0; i < n; i++) {
            prefixSums[i + 1] = prefixSums[i] + frequencies[i];
            costs[i][i + 1] = frequencies[i];
            roots[i][i + 1] = i;
        }
        for (int length = 2; length <= n; length++) {
            for (int i = 0; i + length <= n; i++) {
                int j = i + length;
                long weight = prefixSums[j] - prefixSums[i];
                costs[i][j] = Long.MAX_VALUE;
                // Korzeń leży między korzeniami przedziałów krótszych o klucz.
                for (int k = roots[i][j - 1]; k <= roots[i + 1][j]; k++) {
                    long cost = weight + costs[i][k] + costs[k + 1][j];
                    if (cost < costs[i][j]) {
                        costs[i][j] = cost;
                        roots[i][j] = k;
                    }
                }
            }
        }
        List<Integer> preorder = new ArrayList<>();
        collectPreorder(roots, 0, n, preorder);
        return new SearchTree(costs[0][n], preorder);
    }

    static void collectPreorder(int[][] roots, int i, int j,
                                List<Integer> preorder) {
        if (i < j) {
            int root = roots[i][j];
            preorder.add(root);
            collectPreorder(roots, i, root, preorder);
            collectPreorder(roots, root + 1, j, preorder);
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int[] frequencies = new int[scanner.nextInt()];
        for (int i = 0; i < frequencies.length; i++) {
            frequencies[i] = scanner.nextInt();
        }

        SearchTree tree = findOptimalBst(frequencies);

        var keys = tree.preorder().stream().map(String::valueOf).toList();
        System.out.println(tree.cost());
        System.out.println(String.join(" ", keys));
    }
}
