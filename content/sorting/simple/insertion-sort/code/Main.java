// Sortowanie przez wstawianie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static void insertionSort(int[] values) {
        // Elementy przed indeksem i są uporządkowane między sobą.
        for (int i = 1; i < values.length; i++) {
            int key = values[i];
            int j = i;
            // Ustępują tylko większe elementy, więc równe zachowują kolejność.
            while (j > 0 && values[j - 1] > key) {
                values[j] = values[j - 1];
                j--;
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

        insertionSort(values);

        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }
}
