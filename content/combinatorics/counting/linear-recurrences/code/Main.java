// Rekurencja liniowa: oblicza odległy wyraz ciągu, potęgując macierz.
// Wejście: k, n i moduł, potem k współczynników i k wyrazów początkowych.
// Wyjście: reszta z dzielenia wyrazu o indeksie n przez moduł.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static long solveLinearRecurrence(long[] coefficients, long[] initialTerms,
                                      long n, long modulus) {
        int k = coefficients.length;
        long[][] power = new long[k][k];
        long[][] state = new long[k][1];
        // Jedynki przesuwają stan, a ostatni wiersz daje nowy wyraz.
        for (int i = 0; i < k - 1; i++) {
            power[i][i + 1] = 1;
        }
        for (int i = 0; i < k; i++) {
            power[k - 1][i] = Math.floorMod(coefficients[k - 1 - i], modulus);
            state[i][0] = Math.floorMod(initialTerms[i], modulus);
        }
        // Iloczyn `power^n * state` nie zmienia się między obrotami pętli.
        for (; n > 0; n /= 2) {
            if (n % 2 == 1) {
                state = multiplyMatrices(power, state, modulus);
            }
            power = multiplyMatrices(power, power, modulus);
        }
        return state[0][0];
    }

    static long[][] multiplyMatrices(long[][] left, long[][] right,
                                     long modulus) {
        long[][] product = new long[left.length][right[0].length];
        for (int i = 0; i < left.length; i++) {
            for (int j = 0; j < right[0].length; j++) {
                // Reszta po każdym dodawaniu utrzymuje sumę w 64 bitach.
                for (int t = 0; t < right.length; t++) {
                    product[i][j] += left[i][t] * right[t][j];
                    product[i][j] %= modulus;
                }
            }
        }
        return product;
    }

    static long[] readValues(Scanner scanner, int count) {
        long[] values = new long[count];
        for (int i = 0; i < count; i++) {
            values[i] = scanner.nextLong();
        }
        return values;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int k = scanner.nextInt();
        long n = scanner.nextLong();
        long modulus = scanner.nextLong();
        long[] coefficients = readValues(scanner, k);
        long[] terms = readValues(scanner, k);
        long result = solveLinearRecurrence(coefficients, terms, n, modulus);
        System.out.println(result);
    }
}
