// Działania na cyfrach: rozkłada liczbę na cyfry dzieleniem przez 10.
// Wejście: q, a potem q liczb całkowitych.
// Wyjście: liczba cyfr, ich suma, pierwiastek cyfrowy i odwrócona liczba.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static int countDigits(long n) {
        // Zaczynamy od 1, bo zero też ma jedną cyfrę.
        int count = 1;
        for (long rest = Math.abs(n); rest >= 10; rest /= 10) {
            count++;
        }
        return count;
    }

    static int sumDigits(long n) {
        int total = 0;
        for (long rest = Math.abs(n); rest > 0; rest /= 10) {
            total += (int) (rest % 10);
        }
        return total;
    }

    static int findDigitalRoot(long n) {
        int root = sumDigits(n);
        while (root >= 10) {
            root = sumDigits(root);
        }
        return root;
    }

    static long reverseDigits(long n) {
        long result = 0;
        for (long rest = Math.abs(n); rest > 0; rest /= 10) {
            // Mnożenie przez 10 robi na końcu miejsce na odciętą cyfrę.
            result = 10 * result + rest % 10;
        }
        return Long.signum(n) * result;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            long n = scanner.nextLong();
            System.out.print(countDigits(n) + " " + sumDigits(n) + " ");
            System.out.println(findDigitalRoot(n) + " " + reverseDigits(n));
        }
    }
}
