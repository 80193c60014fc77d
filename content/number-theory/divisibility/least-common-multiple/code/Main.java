// Najmniejsza wspólna wielokrotność: oblicza NWW za pomocą NWD.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: NWW wszystkich liczb.
import java.util.Arrays;
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static long computeGcd(long a, long b) {
        while (b != 0) {
            long remainder = a % b;
            a = b;
            b = remainder;
        }
        return Math.abs(a);
    }

    static long computeLcm(long a, long b) {
        if (a == 0 || b == 0) {
            return 0;
        }
        // Najpierw dzielimy, bo iloczyn a * b mógłby przepełnić typ.
        return Math.abs(a / computeGcd(a, b) * b);
    }

    static long computeLcmOfAll(long[] values) {
        return Arrays.stream(values).reduce(1, Main::computeLcm);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        long[] values = new long[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextLong();
        }
        System.out.println(computeLcmOfAll(values));
    }
}
