// Algorytm rho Pollarda: rozkłada duże liczby na czynniki pierwsze.
// Wejście: q, a potem q liczb od 2 do 10^18.
// Wyjście: dla każdej liczby wiersz z jej czynnikami, niemalejąco.
import java.math.BigInteger;
import java.util.ArrayList;
import java.util.Collections;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    // Biblioteczny test pierwszości myli się z szansą najwyżej 2^-100.
    private static final int CERTAINTY = 100;

    static BigInteger getNextTerm(BigInteger x, long c, BigInteger n) {
        return x.multiply(x).add(BigInteger.valueOf(c)).mod(n);
    }

    // Zwraca dzielnik liczby złożonej n różny od 1 i od n.
    static BigInteger pollardRho(BigInteger n) {
        if (n.mod(BigInteger.TWO).equals(BigInteger.ZERO)) {
            return BigInteger.TWO;
        }
        for (long c = 1;; c++) {
            BigInteger x = BigInteger.TWO;
            BigInteger y = BigInteger.TWO;
            BigInteger divisor = BigInteger.ONE;
            while (divisor.equals(BigInteger.ONE)) {
                x = getNextTerm(x, c, n);
                y = getNextTerm(getNextTerm(y, c, n), c, n);
                divisor = x.subtract(y).gcd(n);
            }
            // Wynik n oznacza, że x = y. Próbujemy wtedy z następnym c.
            if (!divisor.equals(n)) {
                return divisor;
            }
        }
    }

    // Zwraca czynniki w dowolnej kolejności.
    static List<BigInteger> findPrimeFactors(BigInteger n) {
        List<BigInteger> factors = new ArrayList<>();
        if (n.isProbablePrime(CERTAINTY)) {
            factors.add(n);
        } else if (!n.equals(BigInteger.ONE)) {
            BigInteger divisor = pollardRho(n);
            factors.addAll(findPrimeFactors(divisor));
            factors.addAll(findPrimeFactors(n.divide(divisor)));
        }
        return factors;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = scanner.nextInt();
        for (int query = 0; query < queryCount; query++) {
            BigInteger n = scanner.nextBigInteger();
            List<BigInteger> factors = findPrimeFactors(n);
            Collections.sort(factors);
            StringJoiner line = new StringJoiner(" ");
            for (BigInteger factor : factors) {
                line.add(factor.toString());
            }
            System.out.println(line);
        }
    }
}
