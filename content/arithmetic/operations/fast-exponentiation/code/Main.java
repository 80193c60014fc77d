// Szybkie potęgowanie: oblicza a^n przez podnoszenie do kwadratu.
// Wejście: q, a potem q par: podstawa a i nieujemny wykładnik n.
// Wyjście: dla każdej pary a^n z wersji iteracyjnej i z rekurencyjnej.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static long fastPower(long base, long exponent) {
        long result = 1;
        // Iloczyn result * base^exponent jest stale równy szukanej potędze.
        while (exponent > 0) {
            if (exponent % 2 == 1) {
                result *= base;
            }
            exponent /= 2;
            // Zbędny ostatni kwadrat mógłby wywołać przepełnienie.
            if (exponent > 0) {
                base *= base;
            }
        }
        return result;
    }

    static long fastPowerRecursive(long base, long exponent) {
        if (exponent == 0) {
            return 1;
        }
        long half = fastPowerRecursive(base, exponent / 2);
        return exponent % 2 == 0 ? half * half : half * half * base;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            long a = scanner.nextLong();
            long n = scanner.nextLong();
            System.out.print(fastPower(a, n) + " ");
            System.out.println(fastPowerRecursive(a, n));
        }
    }
}
