// Magiczne piątki: wybiera liczbę o indeksie k w kolejności niemalejącej.
// Wejście: n i q, potem n liczb oraz q indeksów k, 0 <= k < n.
// Wyjście: wybrana liczba dla każdego k, w osobnym wierszu.
import java.util.Arrays;
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static final int GROUP_SIZE = 5;

    static int selectByMedians(int[] values, int k) {
        if (values.length <= GROUP_SIZE) {
            int[] sorted = values.clone();
            Arrays.sort(sorted);
            return sorted[k];
        }
        int pivot = findMedianOfMedians(values);
        // Kopie elementu osiowego nie trafiają do żadnej z części.
        int[] smaller =
            Arrays.stream(values).filter(value -> value < pivot).toArray();
        int[] larger =
            Arrays.stream(values).filter(value -> value > pivot).toArray();
        if (k < smaller.length) {
            return selectByMedians(smaller, k);
        }
        int largerStart = values.length - larger.length;
        if (k >= largerStart) {
            return selectByMedians(larger, k - largerStart);
        }
        return pivot;
    }

    // Po każdej stronie wyniku leży najwyżej 7n/10 + 2 spośród n liczb.
    private static int findMedianOfMedians(int[] values) {
        int[] medians = new int[(values.length + GROUP_SIZE - 1) / GROUP_SIZE];
        for (int i = 0; i < medians.length; i++) {
            int start = i * GROUP_SIZE;
            int end = Math.min(start + GROUP_SIZE, values.length);
            int[] group = Arrays.copyOfRange(values, start, end);
            Arrays.sort(group);
            medians[i] = group[group.length / 2];
        }
        // Sortowanie wszystkich median zepsułoby czas liniowy.
        return selectByMedians(medians, medians.length / 2);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        int queryCount = scanner.nextInt();
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        for (int query = 0; query < queryCount; query++) {
            System.out.println(selectByMedians(values, scanner.nextInt()));
        }
    }
}
