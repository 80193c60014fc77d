// Test Millera-Rabina: rozstrzyga, czy liczba jest pierwsza.
// Wejście: q, a potem q liczb od 1 do 10^18.
// Wyjście: dla każdej liczby TAK (pierwsza) albo NIE.
import java.math.BigInteger;
import java.util.Scanner;

public class Main {
    // Te podstawy wykrywają każdą liczbę złożoną do 10^18.
    private static final int[] BASES = {2, 3, 5, 7, 11, 13, 17, 19, 23};

    static boolean isWitness(long a, long n) {
        // Zapisujemy n - 1 jako 2^s * d, gdzie d jest nieparzyste.
        int s = Long.numberOfTrailingZeros(n - 1);
        BigInteger d = BigInteger.valueOf((n - 1) >> s);
        // Kwadrat reszty może mieć 120 bitów, stąd typ BigInteger.
        BigInteger modulus = BigInteger.valueOf(n);
        BigInteger x = BigInteger.valueOf(a).modPow(d, modulus);
        if (x.equals(BigInteger.ONE)) {
            return false;
        }
        // Dla liczby pierwszej kolejne kwadraty dochodzą do 1 przez n - 1.
        for (int i = 0; i < s; i++) {
            if (x.longValue() == n - 1) {
                return false;
            }
            x = x.multiply(x).mod(modulus);
        }
        return true;
    }

    static boolean millerRabin(long n) {
        if (n < 2) {
            return false;
        }
        for (int a : BASES) {
            if (n % a == 0) {
                return n == a;
            }
        }
        for (int a : BASES) {
            if (isWitness(a, n)) {
                return false;
            }
        }
        return true;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = scanner.nextInt();
        StringBuilder output = new StringBuilder();
        for (int i = 0; i < queryCount; i++) {
            output.append(millerRabin(scanner.nextLong()) ? "TAK\n" : "NIE\n");
        }
        System.out.print(output);
    }
}
