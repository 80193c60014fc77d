// Całkowity pierwiastek kwadratowy: największe k, dla którego k * k <= n.
// Wejście: q, a potem q nieujemnych liczb całkowitych.
// Wyjście: dla każdej liczby wynik połowienia i wynik metody Herona.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static long integerSqrt(long n) {
        if (n < 2) {
            return n;
        }
        // Niezmiennik: left * left <= n < right * right.
        long left = 1;
        long right = n;
        while (right - left > 1) {
            long middle = left + (right - left) / 2;
            // Dzielimy, bo kwadrat środka mógłby przepełnić typ.
            if (middle <= n / middle) {
                left = middle;
            } else {
                right = middle;
            }
        }
        return left;
    }

    static long integerSqrtHeron(long n) {
        if (n < 2) {
            return n;
        }
        long x = n / 2;
        long y = (x + n / x) / 2;
        // Przybliżenia maleją, dopóki x jest większe od wyniku.
        while (y < x) {
            x = y;
            y = (x + n / x) / 2;
        }
        return x;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            long n = scanner.nextLong();
            System.out.println(integerSqrt(n) + " " + integerSqrtHeron(n));
        }
    }
}
