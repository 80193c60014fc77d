// Najdłuższy podciąg ściśle rosnący w czasie O(n log n).
// Wejście: n, a potem n liczb.
// Wyjście: długość podciągu, a pod nią jego elementy.
import java.util.Arrays;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    private static final int NONE = -1;

    static int[] findLongestIncreasing(int[] values) {
        // tails[k] to najmniejsza końcówka podciągu rosnącego długości k + 1.
        int[] tails = new int[values.length];
        int[] tailIndexes = new int[values.length];
        int[] previous = new int[values.length];
        int length = 0;
        for (int i = 0; i < values.length; i++) {
            int position = Arrays.binarySearch(tails, 0, length, values[i]);
            // Wynik ujemny koduje indeks pierwszej większej liczby.
            int k = position >= 0 ? position : -position - 1;
            previous[i] = k > 0 ? tailIndexes[k - 1] : NONE;
            tails[k] = values[i];
            tailIndexes[k] = i;
            length = Math.max(length, k + 1);
        }

        // Końcówki nie muszą tworzyć podciągu, więc idziemy po poprzednikach.
        int[] subsequence = new int[length];
        int index = length > 0 ? tailIndexes[length - 1] : NONE;
        for (int k = length - 1; k >= 0; k--) {
            subsequence[k] = values[index];
            index = previous[index];
        }
        return subsequence;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        int[] subsequence = findLongestIncreasing(values);

        StringJoiner line = new StringJoiner(" ");
        for (int value : subsequence) {
            line.add(Integer.toString(value));
        }
        System.out.println(subsequence.length);
        System.out.println(line);
    }
}
