// Algorytm Euklidesa: oblicza największy wspólny dzielnik.
// Wejście: dwie liczby całkowite a i b.
// Wyjście: NWD(a, b) z wersji iteracyjnej, a pod nim z rekurencyjnej.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static long euclidGcd(long a, long b) {
        // Przejście od pary (a, b) do (b, a mod b) nie zmienia NWD.
        while (b != 0) {
            long remainder = a % b;
            a = b;
            b = remainder;
        }
        // Dla ujemnych danych w a może zostać NWD ze znakiem minus.
        return Math.abs(a);
    }

    static long euclidGcdRecursive(long a, long b) {
        if (b == 0) {
            return Math.abs(a);
        }
        return euclidGcdRecursive(b, a % b);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        long a = scanner.nextLong();
        long b = scanner.nextLong();
        System.out.println(euclidGcd(a, b));
        System.out.println(euclidGcdRecursive(a, b));
    }
}
