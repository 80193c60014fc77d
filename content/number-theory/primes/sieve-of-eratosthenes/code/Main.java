// Sito Eratostenesa: wyznacza wszystkie liczby pierwsze od 2 do n.
// Wejście: nieujemna liczba całkowita n.
// Wyjście: ile jest liczb pierwszych, a w drugim wierszu ich lista.
import java.util.Arrays;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.stream.IntStream;

public class Main {
    static int[] sieveOfEratosthenes(int n) {
        // Komórek o indeksach 0 i 1 nie odczytujemy.
        boolean[] isPrime = new boolean[n + 1];
        Arrays.fill(isPrime, true);
        for (int p = 2; p * p <= n; p++) {
            if (isPrime[p]) {
                // Wielokrotności poniżej p * p są już wykreślone.
                for (int multiple = p * p; multiple <= n; multiple += p) {
                    isPrime[multiple] = false;
                }
            }
        }
        return IntStream.rangeClosed(2, n).filter(i -> isPrime[i]).toArray();
    }

    public static void main(String[] args) {
        int[] primes = sieveOfEratosthenes(new Scanner(System.in).nextInt());
        StringJoiner line = new StringJoiner(" ");
        for (int prime : primes) {
            line.add(Integer.toString(prime));
        }
        System.out.println(primes.length);
        System.out.println(line);
    }
}
