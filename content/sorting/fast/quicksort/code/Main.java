// Sortowanie szybkie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final int SEED = 1;

    static void quicksort(int[] values, int seed) {
        // Tasowanie burzy układy danych, które dawałyby nierówne podziały.
        shuffleValues(values, seed);
        sortRange(values, 0, values.length - 1);
    }

    // Sortuje fragment od left do right włącznie.
    private static void sortRange(int[] values, int left, int right) {
        // Krótszą część sortuje rekurencja, a dłuższą pętla:
        // dzięki temu stos ma głębokość O(log n).
        while (left < right) {
            int split = partition(values, left, right);
            if (split - left < right - split) {
                sortRange(values, left, split);
                left = split + 1;
            } else {
                sortRange(values, split + 1, right);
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
            swapValues(values, i, j);
            i++;
            j--;
        }
    }

    // Tasowanie Fishera-Yatesa z generatorem Lehmera; 0 < seed < 2^31 - 1.
    private static void shuffleValues(int[] values, int seed) {
        long state = seed;
        for (int i = values.length - 1; i > 0; i--) {
            state = state * 48271 % 2147483647;
            swapValues(values, i, (int) (state % (i + 1)));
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

        quicksort(values, SEED);

        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }
}
