// Sortowanie Shella: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static void shellSort(int[] values) {
        // Odstępy Knutha: 1, 4, 13, 40... Dzielenie przez 3 cofa o jeden wyraz.
        int firstGap = 1;
        while (firstGap < values.length / 3) {
            firstGap = 3 * firstGap + 1;
        }
        for (int gap = firstGap; gap >= 1; gap /= 3) {
            sortGroups(values, gap);
        }
    }

    private static void sortGroups(int[] values, int gap) {
        // Przed indeksem i każda grupa (co gap elementów) jest uporządkowana.
        for (int i = gap; i < values.length; i++) {
            int key = values[i];
            int j = i;
            while (j >= gap && values[j - gap] > key) {
                values[j] = values[j - gap];
                j -= gap;
            }
            values[j] = key;
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        shellSort(values);

        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }
}
