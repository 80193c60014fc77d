// Sumy prefiksowe: suma dowolnego fragmentu tablicy w stałym czasie.
// Wejście: n i q, potem n liczb oraz q par indeksów l r.
// Wyjście: suma a[l..r] dla każdej pary, w osobnych wierszach.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static long[] buildPrefixSums(int[] values) {
        // Pod indeksem i stoi suma pierwszych i elementów.
        long[] prefixSums = new long[values.length + 1];
        for (int i = 0; i < values.length; i++) {
            prefixSums[i + 1] = prefixSums[i] + values[i];
        }
        return prefixSums;
    }

    // Zwraca sumę elementów o indeksach od left do right włącznie.
    static long sumRange(long[] prefixSums, int left, int right) {
        return prefixSums[right + 1] - prefixSums[left];
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        int queryCount = scanner.nextInt();
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        long[] prefixSums = buildPrefixSums(values);

        StringBuilder output = new StringBuilder();
        for (int i = 0; i < queryCount; i++) {
            int left = scanner.nextInt();
            int right = scanner.nextInt();
            output.append(sumRange(prefixSums, left, right)).append('\n');
        }
        System.out.print(output);
    }
}
