// Macierz rzadka w formacie CSR: budowa, odczyt, zapis i mnożenie przez wektor.
// Wejście: n, m, t, t trójek i j v, u, u przypisań, wektor x, q oraz q par i j.
// Wyjście: trzy tablice CSR, iloczyn Ax i odczytane elementy.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Collections;
import java.util.Comparator;
import java.util.List;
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
        final List<Integer> columns = new ArrayList<>();
        final List<Long> values = new ArrayList<>();

        SparseMatrix(int rowCount, Entry[] entries) {
            rowStarts = new int[rowCount + 1];
            for (Entry cell : mergeEntries(entries)) {
                columns.add(cell.column());
                values.add(cell.value());
                rowStarts[cell.row() + 1]++;
            }
            // Sumy prefiksowe zamieniają długości wierszy na ich początki.
            for (int row = 0; row < rowCount; row++) {
                rowStarts[row + 1] += rowStarts[row];
            }
        }

        long getValue(int row, int column) {
            int k = findIndex(row, column);
            int end = rowStarts[row + 1];
            return k < end && columns.get(k) == column ? values.get(k) : 0;
        }

        // Wpisanie zera usuwa element z tablic.
        void setValue(int row, int column, long value) {
            int k = findIndex(row, column);
            boolean isStored = getValue(row, column) != 0;
            if (isStored && value != 0) {
                values.set(k, value);
            } else if (isStored) {
                columns.remove(k);
                values.remove(k);
                shiftRowsAfter(row, -1);
            } else if (value != 0) {
                columns.add(k, column);
                values.add(k, value);
                shiftRowsAfter(row, 1);
            }
        }

        long[] multiplyVector(long[] x) {
            long[] product = new long[rowStarts.length - 1];
            for (int row = 0; row < product.length; row++) {
                for (int k = rowStarts[row]; k < rowStarts[row + 1]; k++) {
                    product[row] += values.get(k) * x[columns.get(k)];
                }
            }
            return product;
        }

        // Zwraca indeks, pod którym element leży albo ma zostać wstawiony.
        private int findIndex(int row, int column) {
            int start = rowStarts[row];
            int end = rowStarts[row + 1];
            List<Integer> rowColumns = columns.subList(start, end);
            int result = Collections.binarySearch(rowColumns, column);
            return start + (result >= 0 ? result : -result - 1);
        }

        private void shiftRowsAfter(int row, int offset) {
            for (int i = row + 1; i < rowStarts.length; i++) {
                rowStarts[i] += offset;
            }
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
        SparseMatrix matrix = new SparseMatrix(rowCount, entries);
        int updateCount = input.nextInt();
        for (int i = 0; i < updateCount; i++) {
            matrix.setValue(input.nextInt(), input.nextInt(), input.nextLong());
        }
        long[] x = new long[columnCount];
        for (int column = 0; column < columnCount; column++) {
            x[column] = input.nextLong();
        }
        printLine(Arrays.stream(matrix.rowStarts).asLongStream());
        printLine(matrix.columns.stream().mapToLong(Integer::longValue));
        printLine(matrix.values.stream().mapToLong(Long::longValue));
        printLine(Arrays.stream(matrix.multiplyVector(x)));
        int queryCount = input.nextInt();
        for (int i = 0; i < queryCount; i++) {
            int row = input.nextInt();
            int column = input.nextInt();
            System.out.println(matrix.getValue(row, column));
        }
    }
}
