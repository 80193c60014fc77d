// Dzielenie sekretu Shamira: podział i odtwarzanie, tylko do nauki.
// Wejście: p, n, k, współczynniki, liczba zebranych udziałów i pary x, y.
// Wyjście: wartości n udziałów, a w drugim wierszu odtworzony sekret.
import java.math.BigInteger;
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    record Share(long x, long y) {}

    // Pierwszy współczynnik to sekret, a pozostałe muszą być losowe.
    static List<Share> splitSecret(long[] coefficients, int n, long p) {
        List<Share> shares = new ArrayList<>();
        // Numery zaczynają się od 1, bo wartość w zerze jest sekretem.
        for (int x = 1; x <= n; x++) {
            long y = 0;
            for (int i = coefficients.length - 1; i >= 0; i--) {
                y = (y * x + coefficients[i]) % p;
            }
            shares.add(new Share(x, y));
        }
        return shares;
    }

    // Interpolacja Lagrange'a w zerze. Numery udziałów muszą być różne.
    static long recoverSecret(List<Share> shares, long p) {
        long secret = 0;
        for (Share share : shares) {
            long numerator = 1;
            long denominator = 1;
            for (Share other : shares) {
                if (other.x() != share.x()) {
                    long difference = Math.floorMod(other.x() - share.x(), p);
                    numerator = numerator * other.x() % p;
                    denominator = denominator * difference % p;
                }
            }
            long weight = numerator * computeInverse(denominator, p) % p;
            secret = (secret + weight * share.y()) % p;
        }
        return secret;
    }

    static long computeInverse(long value, long p) {
        BigInteger modulus = BigInteger.valueOf(p);
        return BigInteger.valueOf(value).modInverse(modulus).longValue();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        long p = scanner.nextLong();
        int n = scanner.nextInt();
        long[] coefficients = new long[scanner.nextInt()];
        for (int i = 0; i < coefficients.length; i++) {
            coefficients[i] = scanner.nextLong();
        }
        int count = scanner.nextInt();
        List<Share> collected = new ArrayList<>();
        for (int i = 0; i < count; i++) {
            collected.add(new Share(scanner.nextLong(), scanner.nextLong()));
        }

        StringJoiner line = new StringJoiner(" ");
        for (Share share : splitSecret(coefficients, n, p)) {
            line.add(Long.toString(share.y()));
        }
        System.out.println(line);
        System.out.println(recoverSecret(collected, p));
    }
}
