// Trwałe drzewo przedziałowe: sumy przedziałów w dowolnej wersji tablicy.
// Wejście: n, q, n liczb i q operacji: 0 t p x (nowa wersja) lub 1 t l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r) w wersji t.
import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static final class PersistentSegmentTree {
        private record Node(long total, Node left, Node right) {}

        private final int size;
        private final List<Node> roots = new ArrayList<>();

        // Niepusta tablica values staje się wersją 0.
        PersistentSegmentTree(long[] values) {
            size = values.length;
            roots.add(buildTree(values, 0, size));
        }

        // Zwraca numer nowej wersji.
        int addValue(int version, int index, long delta) {
            roots.add(copyPath(roots.get(version), 0, size, index, delta));
            return roots.size() - 1;
        }

        long getSum(int version, int start, int stop) {
            return sumRange(roots.get(version), 0, size, start, stop);
        }

        private static Node buildTree(long[] values, int begin, int end) {
            if (end - begin == 1) {
                return new Node(values[begin], null, null);
            }
            int middle = (begin + end) / 2;
            Node left = buildTree(values, begin, middle);
            Node right = buildTree(values, middle, end);
            return new Node(left.total() + right.total(), left, right);
        }

        private static Node copyPath(Node node, int begin, int end, int index,
                                     long delta) {
            // Dziecko spoza ścieżki pozostaje wspólne ze starą wersją.
            Node left = node.left();
            Node right = node.right();
            if (end - begin > 1) {
                int middle = (begin + end) / 2;
                if (index < middle) {
                    left = copyPath(left, begin, middle, index, delta);
                } else {
                    right = copyPath(right, middle, end, index, delta);
                }
            }
            return new Node(node.total() + delta, left, right);
        }

        // Sumuje część wspólną węzła [begin, end) i zapytania [start, stop).
        private static long sumRange(Node node, int begin, int end, int start,
                                     int stop) {
            if (stop <= begin || end <= start) {
                return 0;
            }
            if (start <= begin && end <= stop) {
                return node.total();
            }
            int middle = (begin + end) / 2;
            return sumRange(node.left(), begin, middle, start, stop)
                + sumRange(node.right(), middle, end, start, stop);
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        int q = scanner.nextInt();
        long[] values = new long[n];
        for (int i = 0; i < n; i++) {
            values[i] = scanner.nextLong();
        }

        PersistentSegmentTree tree = new PersistentSegmentTree(values);
        StringBuilder output = new StringBuilder();
        for (int i = 0; i < q; i++) {
            int operation = scanner.nextInt();
            int version = scanner.nextInt();
            if (operation == 0) {
                int index = scanner.nextInt();
                long delta = scanner.nextLong();
                tree.addValue(version, index, delta);
            } else {
                int start = scanner.nextInt();
                int stop = scanner.nextInt();
                output.append(tree.getSum(version, start, stop)).append('\n');
            }
        }
        System.out.print(output);
    }
}
