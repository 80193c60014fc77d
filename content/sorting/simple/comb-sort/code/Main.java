// Sortowanie grzebieniowe: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static void combSort(int[] values) {
        int gap = values.length;
        boolean swapped;
        // Porządek potwierdza dopiero przebieg z odstępem 1 i bez zamian.
        do {
            // Dzielimy odstęp przez 1,3, ale nie schodzimy poniżej 1.
            gap = Math.max(1, (int) (gap * 10L / 13));
            swapped = false;
            for (int i = 0; i + gap < values.length; i++) {
                if (values[i] > values[i + gap]) {
                    int larger = values[i];
                    values[i] = values[i + gap];
                    values[i + gap] = larger;
                    swapped = true;
                }
            }
        } while (gap > 1 || swapped);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        combSort(values);

        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }
}
