// Wyszukiwanie interpolacyjne: szacuje indeks klucza z jego wartości.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    // Wymaga values[left] < key <= values[right], więc nie dzieli przez zero.
    static int estimateIndex(int[] values, int left, int right, int key) {
        // W serii kopii klucza wzór cofałby się tylko o jedną komórkę.
        if (values[right - 1] == key && values[right] == key) {
            return left + (right - left) / 2;
        }
        long offset = (long) key - values[left];
        long span = (long) values[right] - values[left];
        return left + (int) (offset * (right - left) / span);
    }

    static int interpolationSearch(int[] values, int key) {
        int left = 0;
        int right = values.length - 1;
        int found = -1;
        while (left <= right && values[left] <= key && key <= values[right]) {
            if (values[left] == key) {
                return left;
            }
            int probe = estimateIndex(values, left, right, key);
            // Po trafieniu szukamy jeszcze wcześniejszej kopii klucza.
            if (values[probe] == key) {
                found = probe;
            }
            if (values[probe] < key) {
                left = probe + 1;
            } else {
                right = probe - 1;
            }
        }
        return found;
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
            output.append(interpolationSearch(values, key)).append('\n');
        }
        System.out.print(output);
    }
}
