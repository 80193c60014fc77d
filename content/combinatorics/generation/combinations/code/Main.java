// Generowanie kombinacji: wybiera k liczb spośród 1, ..., n na każdy sposób.
// Wejście: nieujemne liczby n i k.
// Wyjście: kombinacje w porządku leksykograficznym, a na końcu ich liczba.
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.stream.IntStream;

public class Main {
    // Zamienia kombinację na następną. Dla ostatniej zwraca fałsz.
    static boolean advanceCombination(int[] combination, int n) {
        int k = combination.length;
        // Element musi zostawić miejsce dla k - 1 - i większych od siebie.
        int i = k - 1;
        while (i >= 0 && combination[i] == n - k + 1 + i) {
            i--;
        }
        if (i < 0) {
            return false;
        }
        combination[i]++;
        for (int j = i + 1; j < k; j++) {
            combination[j] = combination[j - 1] + 1;
        }
        return true;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        int k = scanner.nextInt();

        int[] combination = IntStream.rangeClosed(1, k).toArray();
        long combinationCount = 0;
        boolean hasCombination = k <= n;
        while (hasCombination) {
            StringJoiner line = new StringJoiner(" ");
            for (int value : combination) {
                line.add(Integer.toString(value));
            }
            System.out.println(line);
            combinationCount++;
            hasCombination = advanceCombination(combination, n);
        }
        System.out.println(combinationCount);
    }
}
