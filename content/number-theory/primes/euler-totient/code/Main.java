// Funkcja Eulera: zlicza liczby od 1 do n względnie pierwsze z n.
// Wejście: q i m, a potem q liczb.
// Wyjście: wartości dla tych liczb, a pod nimi wartości dla 1, ..., m.
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.stream.IntStream;

public class Main {
    static long computeTotient(long n) {
        long totient = n;
        for (long p = 2; p * p <= n; p++) {
            if (n % p == 0) {
                // Czynnik p zmniejsza wynik raz, niezależnie od wykładnika.
                totient -= totient / p;
                while (n % p == 0) {
                    n /= p;
                }
            }
        }
        // W n mógł zostać jeszcze jeden czynnik pierwszy.
        if (n > 1) {
            totient -= totient / n;
        }
        return totient;
    }

    static int[] sieveTotients(int limit) {
        int[] totients = IntStream.rangeClosed(0, limit).toArray();
        for (int p = 2; p <= limit; p++) {
            // Nietknięta komórka oznacza, że p jest liczbą pierwszą.
            if (totients[p] == p) {
                for (int multiple = p; multiple <= limit; multiple += p) {
                    totients[multiple] -= totients[multiple] / p;
                }
            }
        }
        return totients;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = scanner.nextInt();
        int limit = scanner.nextInt();
        StringJoiner answers = new StringJoiner(" ");
        for (int i = 0; i < queryCount; i++) {
            answers.add(Long.toString(computeTotient(scanner.nextLong())));
        }
        System.out.println(answers);

        int[] totients = sieveTotients(limit);
        StringJoiner table = new StringJoiner(" ");
        for (int i = 1; i <= limit; i++) {
            table.add(Integer.toString(totients[i]));
        }
        System.out.println(table);
    }
}
