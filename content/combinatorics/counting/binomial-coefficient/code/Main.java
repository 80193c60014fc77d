// Symbol Newtona: liczy sposoby wybrania k elementów spośród n.
// Wejście: liczba n od 0 do 66 i liczba k.
// Wyjście: symbol „n po k”, a pod nim wiersz n trójkąta Pascala.
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static long binomialCoefficient(int n, int k) {
        if (k < 0 || k > n) {
            return 0;
        }
        int stepCount = Math.min(k, n - k);
        long value = 1;
        for (int i = 1; i <= stepCount; i++) {
            long factor = n - i + 1;
            // To value * factor / i, ale bez iloczynu większego od wyniku.
            value = (value / i) * factor + (value % i) * factor / i;
        }
        return value;
    }

    static long[] buildPascalRow(int n) {
        long[] row = new long[n + 1];
        for (int i = 0; i <= n; i++) {
            row[i] = 1;
            // Od prawej, żeby lewy sąsiad pochodził z poprzedniego wiersza.
            for (int j = i - 1; j > 0; j--) {
                row[j] += row[j - 1];
            }
        }
        return row;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        int k = scanner.nextInt();
        System.out.println(binomialCoefficient(n, k));

        StringJoiner line = new StringJoiner(" ");
        for (long value : buildPascalRow(n)) {
            line.add(Long.toString(value));
        }
        System.out.println(line);
    }
}
