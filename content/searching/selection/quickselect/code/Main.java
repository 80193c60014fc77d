// Algorytm Hoare'a: znajduje liczbę, która po posortowaniu ma indeks k.
// Wejście: n i q, potem n liczb oraz q indeksów k, 0 <= k < n.
// Wyjście: znaleziona liczba dla każdego k, w osobnym wierszu.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static final int SEED = 1;

    private record Bounds(int equalStart, int largerStart) {}

    // Przestawia tablicę. Losuje generatorem Lehmera; 0 < seed < 2^31 - 1.
    static int quickselect(int[] values, int k, int seed) {
        long state = seed;
        int left = 0;
        int right = values.length;
        // Indeks k przez cały czas leży w [left, right).
        while (true) {
            state = state * 48271 % 2147483647;
            int pivot = values[left + (int) (state % (right - left))];
            Bounds bounds = partitionRange(values, left, right, pivot);
            if (k < bounds.equalStart()) {
                right = bounds.equalStart();
            } else if (k >= bounds.largerStart()) {
                left = bounds.largerStart();
            } else {
                return pivot;
            }
        }
    }

    // Dzieli [left, right) na liczby mniejsze od pivot, równe i większe.
    private static Bounds partitionRange(int[] values, int left, int right,
                                         int pivot) {
        int equalStart = left;
        int largerStart = right;
        int i = left;
        while (i < largerStart) {
            if (values[i] < pivot) {
                swapValues(values, i, equalStart);
                equalStart++;
                i++;
            } else if (values[i] > pivot) {
                // Zamiana przynosi niezbadaną liczbę, więc i stoi w miejscu.
                largerStart--;
                swapValues(values, i, largerStart);
            } else {
                i++;
            }
        }
        return new Bounds(equalStart, largerStart);
    }

    private static void swapValues(int[] values, int first, int second) {
        int saved = values[first];
        values[first] = values[second];
        values[second] = saved;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        int queryCount = scanner.nextInt();
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        for (int query = 0; query < queryCount; query++) {
            System.out.println(quickselect(values, scanner.nextInt(), SEED));
        }
    }
}
