// Funkcja Möbiusa: pojedyncze wartości, sito i pary względnie pierwsze.
// Wejście: q i m, a potem q liczb.
// Wyjście: wartości dla tych liczb, wartości dla 1, ..., m i liczba par.
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static int computeMobius(long n) {
        int sign = 1;
        for (long p = 2; p * p <= n; p++) {
            if (n % p == 0) {
                n /= p;
                if (n % p == 0) {
                    return 0;
                }
                sign = -sign;
            }
        }
        // Czynnik pierwszy, który został w n, też zmienia znak.
        return n > 1 ? -sign : sign;
    }

    static int[] sieveMobius(int limit) {
        int[] mobius = new int[limit + 1];
        mobius[1] = 1;
        // Wartości dla dzielników liczby większej od 1 sumują się do zera.
        for (int d = 1; d <= limit / 2; d++) {
            for (int multiple = 2 * d; multiple <= limit; multiple += d) {
                mobius[multiple] -= mobius[d];
            }
        }
        return mobius;
    }

    static long countCoprimePairs(int[] mobius, int limit) {
        long pairCount = 0;
        for (int d = 1; d <= limit; d++) {
            // Każda para wielokrotności d wnosi do sumy mobius[d].
            long multipleCount = limit / d;
            pairCount += mobius[d] * multipleCount * multipleCount;
        }
        return pairCount;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = scanner.nextInt();
        int limit = scanner.nextInt();
        StringJoiner answers = new StringJoiner(" ");
        for (int i = 0; i < queryCount; i++) {
            answers.add(Integer.toString(computeMobius(scanner.nextLong())));
        }
        System.out.println(answers);

        int[] mobius = sieveMobius(limit);
        StringJoiner table = new StringJoiner(" ");
        for (int i = 1; i <= limit; i++) {
            table.add(Integer.toString(mobius[i]));
        }
        System.out.println(table);
        System.out.println(countCoprimePairs(mobius, limit));
    }
}
