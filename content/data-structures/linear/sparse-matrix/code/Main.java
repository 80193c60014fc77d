// Macierz rzadka w formacie CSR: budowa, odczyt i mnożenie przez wektor.
// Wejście: n, m, t, potem t trójek i j v, wektor x, q oraz q par i j.
// Wyjście: trzy tablice CSR, iloczyn Ax i odczytane elementy.
import java.util.Arrays;
import java.util.Comparator;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.stream.LongStream;

public class Main {
    record Entry(int row, int column, long value) {}

    static class SparseMatrix {
        private static final Comparator<Entry> BY_POSITION =
            Comparator.comparingInt(Entry::row).thenComparingInt(Entry::column);

        // Wiersz i zajmuje indeksy [rowStarts[i], rowStarts[i + 1]).
        final int[] rowStarts;
        final int[] columns;
        final long[] values;

        SparseMatrix(int rowCount, Entry[] entries) {
            Entry[] cells = mergeEntries(entries);
            columns = Arrays.stream(cells).mapToInt(Entry::column).toArray();
            values = Arrays.stream(cells).mapToLong(Entry::value).toArray();
            rowStarts = new int[rowCount + 1];
            for (Entry cell : cells) {
                rowStarts[cell.row() + 1]++;
            }
            // Sumy prefiksowe zamieniają długości wierszy na ich początki.
            for (int row = 0; row < rowCount; row++) {
                rowStarts[row + 1] += rowStarts[row];
            }
        }

        long getValue(int row, int column) {
            int start = rowStarts[row];
            int end = rowStarts[row + 1];
            int k = Arrays.binarySearch(columns, start, end, column);
            return k >= 0 ? values[k] : 0;
        }

        long[] multiplyVector(long[] x) {
            long[] product = new long[rowStarts.length - 1];
            for (int row = 0; row < product.length; row++) {
                for (int k = rowStarts[row]; k < rowStarts[row + 1]; k++) {
                    product[row] += values[k] * x[columns[k]];
                }
            }
            return product;
        }

        // Po sortowaniu wpisy dotyczące tej samej komórki sąsiadują ze sobą.
        private static Entry[] mergeEntries(Entry[] entries) {
            Entry[] sorted = entries.clone();
            Arrays.sort(sorted, BY_POSITION);
            Entry[] cells = new Entry[sorted.length];
            int cellCount = 0;
            int k = 0;
            while (k < sorted.length) {
                Entry first = sorted[k];
                long value = 0;
                while (k < sorted.length
                       && BY_POSITION.compare(first, sorted[k]) == 0) {
                    value += sorted[k++].value();
                }
                if (value != 0) {
                    cells[cellCount++] =
                        new Entry(first.row(), first.column(), value);
                }
            }
            return Arrays.copyOf(cells, cellCount);
        }
    }

    static void printLine(LongStream numbers) {
        StringJoiner line = new StringJoiner(" ");
        numbers.forEachOrdered(number -> line.add(Long.toString(number)));
        System.out.println(line);
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in).useLocale(Locale.ROOT);
        int rowCount = input.nextInt();
        int columnCount = input.nextInt();
        Entry[] entries = new Entry[input.nextInt()];
        for (int k = 0; k < entries.length; k++) {
            entries[k] =
                new Entry(input.nextInt(), input.nextInt(), input.nextLong());
        }
        long[] x = new long[columnCount];
        for (int column = 0; column < columnCount; column++) {
            x[column] = input.nextLong();
        }
        SparseMatrix matrix = new SparseMatrix(rowCount, entries);
        printLine(Arrays.stream(matrix.rowStarts).asLongStream());
        printLine(Arrays.stream(matrix.columns).asLongStream());
        printLine(Arrays.stream(matrix.values));
        printLine(Arrays.stream(matrix.multiplyVector(x)));
        int queryCount = input.nextInt();
        for (int i = 0; i < queryCount; i++) {
            int row = input.nextInt();
            int column = input.nextInt();
            System.out.println(matrix.getValue(row, column));
        }
    }
}
