// Drzewo przedziałowe dla dowolnego działania łącznego, tutaj dla sumy.
// Wejście: n i q, n liczb, a potem q operacji: 0 p x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
import java.io.IOException;
import java.util.Arrays;
import java.util.StringTokenizer;
import java.util.function.LongBinaryOperator;

public class Main {
    static class SegmentTree {
        // Korzeń ma numer 1, a liście zajmują drugą połowę tablicy.
        private final long[] nodes;
        private final LongBinaryOperator combine;
        private final long identity;
        private int leafCount = 1;

        // Działanie combine musi być łączne, a identity neutralne.
        SegmentTree(long[] values, LongBinaryOperator combine, long identity) {
            this.combine = combine;
            this.identity = identity;
            while (leafCount < values.length) {
                leafCount *= 2;
            }
            nodes = new long[2 * leafCount];
            Arrays.fill(nodes, identity);
            System.arraycopy(values, 0, nodes, leafCount, values.length);
            for (int v = leafCount - 1; v >= 1; v--) {
                updateNode(v);
            }
        }

        long getValue(int index) {
            return nodes[leafCount + index];
        }

        void setValue(int index, long value) {
            int leaf = leafCount + index;
            nodes[leaf] = value;
            for (int v = leaf / 2; v >= 1; v /= 2) {
                updateNode(v);
            }
        }

        long queryRange(int left, int right) {
            // Dwa wyniki częściowe zachowują kolejność argumentów działania.
            long leftResult = identity;
            long rightResult = identity;
            int i = leafCount + left;
            int j = leafCount + right;
            // Do policzenia zostają węzły od i do j - 1.
            while (i < j) {
                if (i % 2 == 1) {
                    leftResult = combine.applyAsLong(leftResult, nodes[i]);
                    i++;
                }
                if (j % 2 == 1) {
                    j--;
                    rightResult = combine.applyAsLong(nodes[j], rightResult);
                }
                i /= 2;
                j /= 2;
            }
            return combine.applyAsLong(leftResult, rightResult);
        }

        private void updateNode(int v) {
            nodes[v] = combine.applyAsLong(nodes[2 * v], nodes[2 * v + 1]);
        }
    }

    public static void main(String[] args) throws IOException {
        var tokens = new StringTokenizer(new String(System.in.readAllBytes()));
        int n = Integer.parseInt(tokens.nextToken());
        int q = Integer.parseInt(tokens.nextToken());
        long[] values = new long[n];
        for (int i = 0; i < n; i++) {
            values[i] = Long.parseLong(tokens.nextToken());
        }
        var tree = new SegmentTree(values, Long::sum, 0);

        var output = new StringBuilder();
        for (int i = 0; i < q; i++) {
            if (tokens.nextToken().equals("0")) {
                int index = Integer.parseInt(tokens.nextToken());
                long delta = Long.parseLong(tokens.nextToken());
                tree.setValue(index, tree.getValue(index) + delta);
            } else {
                int left = Integer.parseInt(tokens.nextToken());
                int right = Integer.parseInt(tokens.nextToken());
                output.append(tree.queryRange(left, right)).append('\n');
            }
        }
        System.out.print(output);
    }
}
