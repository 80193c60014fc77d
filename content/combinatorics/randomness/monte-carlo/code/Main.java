// Metoda Monte Carlo: przybliża liczbę pi, losując punkty w kwadracie.
// Wejście: liczba punktów n >= 1 i ziarno (od 1 do 2^31 - 2).
// Wyjście: przybliżenie z sześcioma cyframi po kropce.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static final class LehmerGenerator {
        private static final int MULTIPLIER = 48271;
        private static final int MODULUS = 2147483647;

        private long state;

        LehmerGenerator(int seed) {
            state = seed;
        }

        // Zwraca liczbę z przedziału (0, 1).
        double generateReal() {
            state = state * MULTIPLIER % MODULUS;
            return (double) state / MODULUS;
        }
    }

    static double estimatePiMonteCarlo(int pointCount, int seed) {
        LehmerGenerator generator = new LehmerGenerator(seed);
        int hitCount = 0;
        for (int i = 0; i < pointCount; i++) {
            double x = generator.generateReal();
            double y = generator.generateReal();
            if (x * x + y * y <= 1.0) {
                hitCount++;
            }
        }
        // Ćwiartka koła zajmuje pi / 4 pola kwadratu.
        return 4.0 * hitCount / pointCount;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int pointCount = scanner.nextInt();
        int seed = scanner.nextInt();
        double estimate = estimatePiMonteCarlo(pointCount, seed);
        System.out.printf(Locale.ROOT, "%.6f%n", estimate);
    }
}
