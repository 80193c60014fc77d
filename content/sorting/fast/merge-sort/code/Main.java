// Sortowanie przez scalanie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static void mergeSort(int[] values) {
        // Jeden bufor wystarcza wszystkim scaleniom.
        sortRange(values, new int[values.length], 0, values.length - 1);
    }

    // Sortuje fragment od left do right włącznie.
    private static void sortRange(int[] values, int[] buffer, int left,
                                  int right) {
        if (left >= right) {
            return;
        }
        int middle = left + (right - left) / 2;
        sortRange(values, buffer, left, middle);
        sortRange(values, buffer, middle + 1, right);
        mergeHalves(values, buffer, left, middle, right);
    }

    private static void mergeHalves(int[] values, int[] buffer, int left,
                                    int middle, int right) {
        System.arraycopy(values, left, buffer, left, right - left + 1);
        int i = left;
        int j = middle + 1;
        int k = left;
        while (i <= middle && j <= right) {
            // Przy remisie wygrywa lewa połowa: stąd stabilność.
            if (buffer[i] <= buffer[j]) {
                values[k++] = buffer[i++];
            } else {
                values[k++] = buffer[j++];
            }
        }
        // Dopisujemy resztę lewej połowy. Reszta prawej już jest na miejscu.
        System.arraycopy(buffer, i, values, k, middle - i + 1);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        mergeSort(values);

        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }
}
