// Drzewo potęgowe: zmiana elementu i suma przedziału w czasie O(log n).
// Wejście: n i q, n liczb, a potem q operacji: 0 p x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
import java.io.IOException;
import java.util.StringTokenizer;

public class Main {
    static class FenwickTree {
        // Komórka i to suma ostatnich i & -i elementów przed indeksem i.
        private final long[] sums;

        FenwickTree(long[] values) {
            sums = new long[values.length + 1];
            System.arraycopy(values, 0, sums, 1, values.length);
            for (int i = 1; i < sums.length; i++) {
                // Suma bloku i jest już gotowa, więc przekazujemy ją rodzicowi.
                int parent = i + (i & -i);
                if (parent < sums.length) {
                    sums[parent] += sums[i];
                }
            }
        }

        void addValue(int index, long delta) {
            // Elementy liczymy od 0, a komórki drzewa od 1.
            for (int i = index + 1; i < sums.length; i += i & -i) {
                sums[i] += delta;
            }
        }

        long sumPrefix(int length) {
            long total = 0;
            for (int i = length; i > 0; i -= i & -i) {
                total += sums[i];
            }
            return total;
        }

        long sumRange(int left, int right) {
            return sumPrefix(right) - sumPrefix(left);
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
        var tree = new FenwickTree(values);

        var output = new StringBuilder();
        for (int i = 0; i < q; i++) {
            if (tokens.nextToken().equals("0")) {
                int index = Integer.parseInt(tokens.nextToken());
                tree.addValue(index, Long.parseLong(tokens.nextToken()));
            } else {
                int left = Integer.parseInt(tokens.nextToken());
                int right = Integer.parseInt(tokens.nextToken());
                output.append(tree.sumRange(left, right)).append('\n');
            }
        }
        System.out.print(output);
    }
}
