// Algorytm Kadane'a: niepusty spójny podciąg o największej sumie.
// Wejście: n (co najmniej 1), a potem n liczb.
// Wyjście: największa suma, a pod nią indeksy końców fragmentu.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Subarray(long sum, int left, int right) {}

    // Tablica values nie może być pusta.
    static Subarray findMaximumSubarray(int[] values) {
        Subarray best = new Subarray(values[0], 0, 0);
        // Suma i początek najlepszego fragmentu o końcu w bieżącym elemencie.
        long currentSum = values[0];
        int start = 0;
        for (int i = 1; i < values.length; i++) {
            // Przedłużać opłaca się tylko fragment o dodatniej sumie.
            if (currentSum > 0) {
                currentSum += values[i];
            } else {
                currentSum = values[i];
                start = i;
            }
            if (currentSum > best.sum()) {
                best = new Subarray(currentSum, start, i);
            }
        }
        return best;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        Subarray best = findMaximumSubarray(values);

        System.out.println(best.sum());
        System.out.println(best.left() + " " + best.right());
    }
}
