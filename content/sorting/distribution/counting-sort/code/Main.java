// Sortowanie przez zliczanie: porządkuje liczby z wąskiego zakresu.
// Wejście: n, a potem n liczb całkowitych różniących się najwyżej o milion.
// Wyjście: posortowane liczby w jednym wierszu.
import java.util.Arrays;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static int[] countingSort(int[] values) {
        if (values.length == 0) {
            return new int[0];
        }
        int minimum = Arrays.stream(values).min().getAsInt();
        int maximum = Arrays.stream(values).max().getAsInt();

        // Po odjęciu minimum także liczby ujemne są poprawnymi indeksami.
        int[] counts = new int[maximum - minimum + 1];
        for (int value : values) {
            counts[value - minimum]++;
        }

        // Blok danej wartości zaczyna się za wszystkimi mniejszymi.
        int[] positions = new int[counts.length];
        for (int key = 1; key < counts.length; key++) {
            positions[key] = positions[key - 1] + counts[key - 1];
        }

        // Bloki wypełniamy od lewej, więc równe klucze zachowują kolejność.
        int[] result = new int[values.length];
        for (int value : values) {
            result[positions[value - minimum]++] = value;
        }
        return result;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        StringJoiner line = new StringJoiner(" ");
        for (int value : countingSort(values)) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }
}
