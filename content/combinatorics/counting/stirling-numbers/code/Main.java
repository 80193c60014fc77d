// Liczby Stirlinga i Bella: zliczają podziały zbioru na bloki i na cykle.
// Wejście: liczba n od 0 do 20.
// Wyjście: wiersz liczb S(n, k), liczba B(n) i wiersz liczb c(n, k).
import java.util.Arrays;
import java.util.Scanner;
import java.util.stream.Collectors;

public class Main {
    static long[] stirlingSecondKind(int n) {
        long[] row = new long[n + 1];
        row[0] = 1;
        for (int i = 1; i <= n; i++) {
            // Element i tworzy nowy blok albo dołącza do jednego z k bloków.
            for (int k = i; k > 0; k--) {
                row[k] = row[k - 1] + k * row[k];
            }
            row[0] = 0;
        }
        return row;
    }

    static long[] stirlingFirstKind(int n) {
        long[] row = new long[n + 1];
        row[0] = 1;
        for (int i = 1; i <= n; i++) {
            // Element i tworzy nowy cykl albo staje za jednym z i - 1 innych.
            for (int k = i; k > 0; k--) {
                row[k] = row[k - 1] + (i - 1) * row[k];
            }
            row[0] = 0;
        }
        return row;
    }

    static long bellNumber(int n) {
        return Arrays.stream(stirlingSecondKind(n)).sum();
    }

    static String formatRow(long[] row) {
        return Arrays.stream(row)
            .mapToObj(Long::toString)
            .collect(Collectors.joining(" "));
    }

    public static void main(String[] args) {
        int n = new Scanner(System.in).nextInt();
        System.out.println(formatRow(stirlingSecondKind(n)));
        System.out.println(bellNumber(n));
        System.out.println(formatRow(stirlingFirstKind(n)));
    }
}
