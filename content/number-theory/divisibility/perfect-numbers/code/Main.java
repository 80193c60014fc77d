// Liczby doskonałe i zaprzyjaźnione: bada sumę dzielników właściwych.
// Wejście: liczba zapytań, a potem dodatnie liczby całkowite.
// Wyjście: dla każdej suma oraz TAK/NIE: czy doskonała, czy zaprzyjaźniona.
import java.util.Scanner;

public class Main {
    static long sumProperDivisors(long n) {
        if (n < 2) {
            return 0;
        }
        // Z pary (1, n) dzielnikiem właściwym jest tylko jedynka.
        long total = 1;
        for (long d = 2; d * d <= n; d++) {
            if (n % d == 0) {
                total += d;
                // Pierwiastek z n dodajemy tylko raz.
                if (d * d != n) {
                    total += n / d;
                }
            }
        }
        return total;
    }

    static boolean isPerfect(long n) {
        return sumProperDivisors(n) == n;
    }

    static boolean isAmicable(long n) {
        // Tylko m może być drugą liczbą w parze.
        long m = sumProperDivisors(n);
        return m != n && sumProperDivisors(m) == n;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            long n = scanner.nextLong();
            long total = sumProperDivisors(n);
            String perfect = isPerfect(n) ? "TAK" : "NIE";
            String amicable = isAmicable(n) ? "TAK" : "NIE";
            System.out.println(total + " " + perfect + " " + amicable);
        }
    }
}
