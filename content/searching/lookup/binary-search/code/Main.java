// Wyszukiwanie binarne: znajduje klucz w posortowanej tablicy.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static int binarySearch(int[] values, int key) {
        int left = 0;
        int right = values.length;
        // Elementy przed left są mniejsze od klucza, a od right wzwyż nie są.
        while (left < right) {
            // Suma left + right mogłaby przekroczyć zakres typu.
            int middle = left + (right - left) / 2;
            if (values[middle] < key) {
                left = middle + 1;
            } else {
                right = middle;
            }
        }
        return left < values.length && values[left] == key ? left : -1;
    }

    // Niezbadany przedział to [left, right), na początku cała tablica.
    static int binarySearchRecursive(int[] values, int key, int left,
                                     int right) {
        if (left == right) {
            return left < values.length && values[left] == key ? left : -1;
        }
        int middle = left + (right - left) / 2;
        if (values[middle] < key) {
            return binarySearchRecursive(values, key, middle + 1, right);
        }
        return binarySearchRecursive(values, key, left, middle);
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
            int index = binarySearch(values, key);
            // Obie wersje muszą wskazać ten sam indeks.
            if (index != binarySearchRecursive(values, key, 0, values.length)) {
                throw new AssertionError("Index mismatch for key " + key);
            }
            output.append(index).append('\n');
        }
        System.out.print(output);
    }
}
