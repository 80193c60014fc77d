// Sortowanie koktajlowe: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static void cocktailSort(int[] values) {
        // Elementy spoza zakresu od left do right są już na swoich miejscach.
        int left = 0;
        int right = values.length - 1;
        while (left < right) {
            int lastSwap = left;
            for (int i = left; i < right; i++) {
                if (values[i] > values[i + 1]) {
                    swapValues(values, i, i + 1);
                    lastSwap = i;
                }
            }
            // Za ostatnią zamianą wszystko jest uporządkowane.
            right = lastSwap;

            for (int i = right; i > left; i--) {
                if (values[i - 1] > values[i]) {
                    swapValues(values, i - 1, i);
                    lastSwap = i;
                }
            }
            // Po przebiegu bez zamian granice się spotykają.
            left = lastSwap;
        }
    }

    private static void swapValues(int[] values, int first, int second) {
        int saved = values[first];
        values[first] = values[second];
        values[second] = saved;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        cocktailSort(values);

        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }
}
