// Zasada włączeń i wyłączeń: zlicza wielokrotności podanych dzielników.
// Wejście: n i k, a potem k dodatnich dzielników.
// Wyjście: ile liczb od 1 do n dzieli się przez co najmniej jeden z nich.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static long countByInclusionExclusion(long n, long[] divisors) {
        return countMultiples(n, divisors, 0, 1);
    }

    // Zlicza wielokrotności lcm podzielne przez któryś z dzielników
    // o indeksach od start wzwyż.
    static long countMultiples(long n, long[] divisors, int start, long lcm) {
        long total = 0;
        for (int i = start; i < divisors.length; i++) {
            long factor = divisors[i] / findGcd(lcm, divisors[i]);
            // Porównanie przed mnożeniem chroni NWW przed przepełnieniem.
            if (factor <= n / lcm) {
                long nextLcm = lcm * factor;
                total += n / nextLcm;
                total -= countMultiples(n, divisors, i + 1, nextLcm);
            }
        }
        return total;
    }

    static long findGcd(long a, long b) {
        return b == 0 ? a : findGcd(b, a % b);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        long n = scanner.nextLong();
        long[] divisors = new long[scanner.nextInt()];
        for (int i = 0; i < divisors.length; i++) {
            divisors[i] = scanner.nextLong();
        }
        System.out.println(countByInclusionExclusion(n, divisors));
    }
}
