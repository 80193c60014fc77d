// Zliczanie inwersji: liczy pary, w których większa liczba stoi wcześniej.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: liczba inwersji.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static long countInversions(int[] values) {
        // Sortujemy kopię, żeby nie zmienić danych.
        int[] copy = values.clone();
        return sortAndCount(copy, new int[copy.length], 0, copy.length);
    }

    // Sortuje fragment [start, end) i zwraca liczbę jego inwersji.
    private static long sortAndCount(int[] values, int[] buffer, int start,
                                     int end) {
        if (end - start < 2) {
            return 0;
        }
        int middle = start + (end - start) / 2;
        long inversions = sortAndCount(values, buffer, start, middle);
        inversions += sortAndCount(values, buffer, middle, end);

        System.arraycopy(values, start, buffer, start, end - start);
        int i = start;
        int j = middle;
        for (int k = start; k < end; k++) {
            if (i < middle && (j == end || buffer[i] <= buffer[j])) {
                values[k] = buffer[i++];
            } else {
                values[k] = buffer[j++];
                // Cała reszta lewej połowy jest większa od tego elementu.
                inversions += middle - i;
            }
        }
        return inversions;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }
        System.out.println(countInversions(values));
    }
}
