// Drzewo przedziałowe z leniwą propagacją: dodawanie i suma na przedziale.
// Wejście: n i q, n liczb, a potem q operacji: 0 l r x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static class LazySegmentTree {
        private final int size;
        private final long[] sums;
        // Przyrost wliczony do sumy węzła, ale jeszcze nie do sum jego dzieci.
        private final long[] pending;

        LazySegmentTree(long[] values) {
            size = values.length;
            sums = new long[4 * size];
            pending = new long[4 * size];
            if (size > 0) {
                buildNode(1, 0, size, values);
            }
        }

        void addToRange(int left, int right, long delta) {
            updateNode(1, 0, size, left, right, delta);
        }

        long sumRange(int left, int right) {
            return queryNode(1, 0, size, left, right);
        }

        // W metodach pomocniczych węzeł v odpowiada za przedział [start, stop).
        private void buildNode(int v, int start, int stop, long[] values) {
            if (stop - start == 1) {
                sums[v] = values[start];
                return;
            }
            int middle = (start + stop) / 2;
            buildNode(2 * v, start, middle, values);
            buildNode(2 * v + 1, middle, stop, values);
            sums[v] = sums[2 * v] + sums[2 * v + 1];
        }

        private void applyDelta(int v, int length, long delta) {
            sums[v] += delta * length;
            pending[v] += delta;
        }

        private void pushPending(int v, int start, int middle, int stop) {
            applyDelta(2 * v, middle - start, pending[v]);
            applyDelta(2 * v + 1, stop - middle, pending[v]);
            pending[v] = 0;
        }

        private void updateNode(int v, int start, int stop, int left, int right,
                                long delta) {
            if (right <= start || stop <= left) {
                return;
            }
            if (left <= start && stop <= right) {
                applyDelta(v, stop - start, delta);
                return;
            }
            int middle = (start + stop) / 2;
            // Dzieci muszą być aktualne, bo zaraz obliczymy z nich sumę węzła.
            pushPending(v, start, middle, stop);
            updateNode(2 * v, start, middle, left, right, delta);
            updateNode(2 * v + 1, middle, stop, left, right, delta);
            sums[v] = sums[2 * v] + sums[2 * v + 1];
        }

        private long queryNode(int v, int start, int stop, int left,
                               int right) {
            if (right <= start || stop <= left) {
                return 0;
            }
            if (left <= start && stop <= right) {
                return sums[v];
            }
            int middle = (start + stop) / 2;
            pushPending(v, start, middle, stop);
            long leftSum = queryNode(2 * v, start, middle, left, right);
            long rightSum = queryNode(2 * v + 1, middle, stop, left, right);
            return leftSum + rightSum;
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = input.nextInt();
        int q = input.nextInt();
        long[] values = new long[n];
        for (int i = 0; i < n; i++) {
            values[i] = input.nextLong();
        }
        LazySegmentTree tree = new LazySegmentTree(values);

        for (int i = 0; i < q; i++) {
            int command = input.nextInt();
            int left = input.nextInt();
            int right = input.nextInt();
            if (command == 0) {
                tree.addToRange(left, right, input.nextLong());
            } else {
                System.out.println(tree.sumRange(left, right));
            }
        }
    }
}
