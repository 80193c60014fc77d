// Dekompozycja pierwiastkowa: dodawanie na przedziale i suma przedziału.
// Wejście: n, q, n liczb i q operacji: 0 l r x (dodaj x) lub 1 l r (suma).
// Wyjście: dla każdego zapytania suma przedziału [l, r).
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static final class SqrtDecomposition {
        private final int blockSize;
        private final long[] values;
        private final long[] sums;
        // Dodatki bloków są wliczone w sumy, ale nie w elementy.
        private final long[] pending;

        SqrtDecomposition(long[] initialValues) {
            values = initialValues.clone();
            blockSize = Math.max(1, (int) Math.sqrt(values.length));
            int blockCount = (values.length + blockSize - 1) / blockSize;
            sums = new long[blockCount];
            pending = new long[blockCount];
            for (int i = 0; i < values.length; i++) {
                sums[i / blockSize] += values[i];
            }
        }

        void addToRange(int start, int stop, long delta) {
            int i = start;
            while (i < stop) {
                int block = i / blockSize;
                if (isFullBlock(i, stop)) {
                    pending[block] += delta;
                    sums[block] += blockSize * delta;
                    i += blockSize;
                } else {
                    values[i] += delta;
                    sums[block] += delta;
                    i++;
                }
            }
        }

        long getSum(int start, int stop) {
            long total = 0;
            int i = start;
            while (i < stop) {
                int block = i / blockSize;
                if (isFullBlock(i, stop)) {
                    total += sums[block];
                    i += blockSize;
                } else {
                    total += values[i] + pending[block];
                    i++;
                }
            }
            return total;
        }

        // Krótszy ostatni blok zawsze obsługujemy element po elemencie.
        private boolean isFullBlock(int index, int stop) {
            return index % blockSize == 0 && index + blockSize <= stop;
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

        SqrtDecomposition blocks = new SqrtDecomposition(values);
        StringBuilder output = new StringBuilder();
        for (int i = 0; i < q; i++) {
            int operation = scanner.nextInt();
            int start = scanner.nextInt();
            int stop = scanner.nextInt();
            if (operation == 0) {
                blocks.addToRange(start, stop, scanner.nextLong());
            } else {
                output.append(blocks.getSum(start, stop)).append('\n');
            }
        }
        System.out.print(output);
    }
}
