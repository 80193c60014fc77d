// Sortowanie pozycyjne: porządkuje liczby całkowite od najmłodszej cyfry.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
import java.util.Arrays;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    private static final int BASE = 256;

    static void radixSort(int[] values) {
        if (values.length == 0) {
            return;
        }
        long minimum = Arrays.stream(values).min().getAsInt();
        long maxKey = Arrays.stream(values).max().getAsInt() - minimum;
        // Waga po ostatnim przebiegu może nie mieścić się w 32 bitach.
        for (long weight = 1; weight <= maxKey; weight *= BASE) {
            sortByDigit(values, minimum, weight);
        }
    }

    private static void sortByDigit(int[] values, long minimum, long weight) {
        int[] counts = new int[BASE];
        for (int value : values) {
            counts[getDigit(value, minimum, weight)]++;
        }
        int[] positions = new int[BASE];
        for (int digit = 1; digit < BASE; digit++) {
            positions[digit] = positions[digit - 1] + counts[digit - 1];
        }
        // Liczby o równych cyfrach zachowują dotychczasową kolejność.
        int[] buffer = values.clone();
        for (int value : buffer) {
            int digit = getDigit(value, minimum, weight);
            values[positions[digit]++] = value;
        }
    }

    // Kluczem jest odległość od minimum, więc nigdy nie jest on ujemny.
    private static int getDigit(int value, long minimum, long weight) {
        return (int) ((value - minimum) / weight % BASE);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        radixSort(values);

        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }
}
