// Liniowy generator kongruencyjny: wytwarza liczby pseudolosowe.
// Wejście: n, a potem mnożnik, przyrost, moduł (do 2^32) i ziarno.
// Wyjście: n kolejnych wyrazów ciągu w jednym wierszu.
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final class LinearCongruential {
        private final long multiplier;
        private final long increment;
        private final long modulus;
        private long state;

        LinearCongruential(long multiplier, long increment, long modulus,
                           long seed) {
            this.multiplier = multiplier;
            this.increment = increment;
            this.modulus = modulus;
            state = seed;
        }

        long generateValue() {
            // Suma może przekroczyć 2^63, więc dzielimy ją bez znaku.
            long sum = multiplier * state + increment;
            state = Long.remainderUnsigned(sum, modulus);
            return state;
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int count = scanner.nextInt();
        long a = scanner.nextLong();
        long c = scanner.nextLong();
        long m = scanner.nextLong();
        long seed = scanner.nextLong();

        LinearCongruential generator = new LinearCongruential(a, c, m, seed);
        StringJoiner line = new StringJoiner(" ");
        for (int i = 0; i < count; i++) {
            line.add(Long.toString(generator.generateValue()));
        }
        System.out.println(line);
    }
}
