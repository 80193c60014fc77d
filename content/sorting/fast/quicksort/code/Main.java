// Sortowanie szybkie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    // Sortuje fragment od left do right włącznie.
    static void quicksort(int[] values, int left, int right) {
        // Krótszą część sortuje rekurencja, a dłuższą pętla:
        // dzięki temu stos ma głębokość O(log n).
        while (left < right) {
            int split = partition(values, left, right);
            if (split - left < right - split) {
                quicksort(values, left, split);
                left = split + 1;
            } else {
                quicksort(values, split + 1, right);
                right = split;
            }
        }
    }

    // Podział Hoare'a. Zwraca indeks, na którym kończy się lewa część.
    private static int partition(int[] values, int left, int right) {
        // Środek zaokrąglony w dół gwarantuje dwie niepuste części.
        int pivot = values[left + (right - left) / 2];
        int i = left;
        int j = right;
        while (true) {
            // Oba indeksy stają też na elementach równych osiowemu,
            // więc powtórzenia rozkładają się na obie części.
            while (values[i] < pivot) {
                i++;
            }
            while (values[j] > pivot) {
                j--;
            }
            if (i >= j) {
                return j;
            }
            int saved = values[i];
            values[i] = values[j];
            values[j] = saved;
            i++;
            j--;
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        quicksort(values, 0, values.length - 1);

        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }
}
