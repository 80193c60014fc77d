// Test Fermata: szuka losowej podstawy, która dowodzi złożoności liczby.
// Wejście: q, a potem q liczb od 1 do 10^18.
// Wyjście: dla każdej liczby TAK (prawdopodobnie pierwsza) albo NIE.
import java.math.BigInteger;
import java.util.Scanner;

public class Main {
    private static final int TRIAL_COUNT = 20;
    private static final int SEED = 12345;

    // Liczba Carmichaela może przejść wszystkie próby, choć jest złożona.
    static boolean fermatTest(long n, int trialCount, int seed) {
        if (n < 4) {
            return n > 1;
        }
        BigInteger modulus = BigInteger.valueOf(n);
        BigInteger exponent = BigInteger.valueOf(n - 1);
        long state = seed;
        for (int trial = 0; trial < trialCount; trial++) {
            // Generator MINSTD wybiera podstawę od 2 do n - 2.
            state = state * 48271 % 2147483647;
            BigInteger base = BigInteger.valueOf(2 + state % (n - 3));
            if (!base.modPow(exponent, modulus).equals(BigInteger.ONE)) {
                return false;
            }
        }
        return true;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            boolean passed = fermatTest(scanner.nextLong(), TRIAL_COUNT, SEED);
            System.out.println(passed ? "TAK" : "NIE");
        }
    }
}
