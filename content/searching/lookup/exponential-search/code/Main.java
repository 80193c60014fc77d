// Wyszukiwanie wykładnicze: podwaja skoki, a potem połowi ostatni z nich.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static int exponentialSearch(int[] values, int key) {
        int left = 0;
        int right = 0;
        // Sprawdzamy indeksy 0, 1, 3, 7, ... Elementy przed left są za małe.
        while (right < values.length && values[right] < key) {
            left = right + 1;
            right = 2 * right + 1;
        }
        // Ostatni skok mógł wyjść poza tablicę.
        right = Math.min(right, values.length);
        int index = findLowerBound(values, left, right, key);
        return index < values.length && values[index] == key ? index : -1;
    }

    // Zwraca pierwszy indeks z [left, right) o wartości >= key albo right.
    // `Arrays.binarySearch` nie gwarantuje pierwszego wystąpienia.
    static int findLowerBound(int[] values, int left, int right, int key) {
        while (left < right) {
            int middle = left + (right - left) / 2;
            if (values[middle] < key) {
                left = middle + 1;
            } else {
                right = middle;
            }
        }
        return left;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        int queryCount = scanner.nextInt();
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        StringBuilder output = new StringBuilder();
        for (int i = 0; i < queryCount; i++) {
            int key = scanner.nextInt();
            output.append(exponentialSearch(values, key)).append('\n');
        }
        System.out.print(output);
    }
}
