// Sortowanie kubełkowe: n kubełków, każdy sortowany przez wstawianie.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: posortowane liczby w jednym wierszu.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static void bucketSort(int[] values) {
        if (values.length == 0) {
            return;
        }
        // Iloczyn we wzorze na numer kubełka wymaga 64 bitów.
        long minimum = Arrays.stream(values).min().getAsInt();
        // Dzięki dodanej jedynce numer kubełka jest zawsze mniejszy od n.
        long rangeSize = Arrays.stream(values).max().getAsInt() - minimum + 1;

        List<List<Integer>> buckets = new ArrayList<>(values.length);
        for (int i = 0; i < values.length; i++) {
            buckets.add(new ArrayList<>());
        }
        for (int value : values) {
            int index = (int) ((value - minimum) * values.length / rangeSize);
            buckets.get(index).add(value);
        }

        int position = 0;
        for (List<Integer> bucket : buckets) {
            insertionSort(bucket);
            for (int value : bucket) {
                values[position++] = value;
            }
        }
    }

    private static void insertionSort(List<Integer> bucket) {
        for (int i = 1; i < bucket.size(); i++) {
            int value = bucket.get(i);
            int j = i;
            while (j > 0 && bucket.get(j - 1) > value) {
                bucket.set(j, bucket.get(j - 1));
                j--;
            }
            bucket.set(j, value);
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        bucketSort(values);

        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }
}
