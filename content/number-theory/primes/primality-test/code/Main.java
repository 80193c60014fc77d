// Test pierwszości: szuka dzielnika nie większego od pierwiastka z liczby.
// Wejście: q, a potem q liczb całkowitych.
// Wyjście: dla każdej liczby wiersz TAK (pierwsza) albo NIE.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static boolean isPrime(long n) {
        if (n < 2) {
            return false;
        }
        if (n % 2 == 0) {
            return n == 2;
        }
        // Liczba nieparzysta ma tylko nieparzyste dzielniki.
        // Iloraz w warunku zastępuje kwadrat, który grozi przepełnieniem.
        for (long divisor = 3; divisor <= n / divisor; divisor += 2) {
            if (n % divisor == 0) {
                return false;
            }
        }
        return true;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            System.out.println(isPrime(scanner.nextLong()) ? "TAK" : "NIE");
        }
    }
}
