// Sito liniowe: wyznacza liczby pierwsze i najmniejsze dzielniki pierwsze.
// Wejście: n i q, a potem q liczb od 2 do n.
// Wyjście: wiersz liczb pierwszych do n i po wierszu czynników każdej liczby.
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    record Sieve(List<Integer> primes, int[] smallestFactors) {}

    static Sieve linearSieve(int n) {
        List<Integer> primes = new ArrayList<>();
        int[] smallestFactors = new int[n + 1];
        for (int i = 2; i <= n; i++) {
            if (smallestFactors[i] == 0) {
                smallestFactors[i] = i;
                primes.add(i);
            }
            // Tworzymy tylko iloczyny, których najmniejszym czynnikiem jest p.
            for (int p : primes) {
                if (p > smallestFactors[i] || p * i > n) {
                    break;
                }
                smallestFactors[p * i] = p;
            }
        }
        return new Sieve(primes, smallestFactors);
    }

    static List<Integer> findFactors(int value, int[] smallestFactors) {
        List<Integer> factors = new ArrayList<>();
        while (value > 1) {
            factors.add(smallestFactors[value]);
            value /= smallestFactors[value];
        }
        return factors;
    }

    static void printValues(List<Integer> values) {
        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        Sieve sieve = linearSieve(scanner.nextInt());
        int queryCount = scanner.nextInt();
        printValues(sieve.primes());
        for (int i = 0; i < queryCount; i++) {
            int value = scanner.nextInt();
            printValues(findFactors(value, sieve.smallestFactors()));
        }
    }
}
