// Pierwiastek pierwotny: znajduje najmniejszy generator modulo p.
// Wejście: liczba zapytań, a potem liczby pierwsze p.
// Wyjście: dla każdego p najmniejszy pierwiastek pierwotny.
import java.math.BigInteger;
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;

public class Main {
    static long primitiveRoot(long p) {
        List<Long> factors = findPrimeFactors(p - 1);
        // Jedynka przechodzi test tylko dla p = 2.
        long g = 1;
        while (!isPrimitiveRoot(g, p, factors)) {
            g++;
        }
        return g;
    }

    static boolean isPrimitiveRoot(long g, long p, List<Long> factors) {
        BigInteger base = BigInteger.valueOf(g);
        BigInteger modulus = BigInteger.valueOf(p);
        // Każdy rząd mniejszy od p - 1 dzieli któryś z badanych wykładników.
        for (long q : factors) {
            BigInteger exponent = BigInteger.valueOf((p - 1) / q);
            if (base.modPow(exponent, modulus).equals(BigInteger.ONE)) {
                return false;
            }
        }
        return true;
    }

    // Zwraca dzielniki pierwsze bez powtórzeń.
    static List<Long> findPrimeFactors(long value) {
        List<Long> factors = new ArrayList<>();
        for (long divisor = 2; divisor * divisor <= value; divisor++) {
            if (value % divisor == 0) {
                factors.add(divisor);
                while (value % divisor == 0) {
                    value /= divisor;
                }
            }
        }
        if (value > 1) {
            factors.add(value);
        }
        return factors;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            System.out.println(primitiveRoot(scanner.nextLong()));
        }
    }
}
