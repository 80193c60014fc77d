// Rozkład na czynniki pierwsze metodą dzielenia próbnego.
// Wejście: liczba całkowita n, co najmniej 2.
// Wyjście: czynniki pierwsze n, niemalejąco, w jednym wierszu.
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static List<Long> findPrimeFactors(long n) {
        List<Long> factors = new ArrayList<>();
        long divisor = 2;
        // Liczba n nie ma dzielników od 2 do divisor - 1, więc znaleziony
        // dzielnik jest zawsze pierwszy.
        while (divisor * divisor <= n) {
            if (n % divisor == 0) {
                factors.add(divisor);
                n /= divisor;
            } else {
                divisor++;
            }
        }
        // Została liczba pierwsza, chyba że funkcję wywołano dla n = 1.
        if (n > 1) {
            factors.add(n);
        }
        return factors;
    }

    public static void main(String[] args) {
        long n = new Scanner(System.in).nextLong();
        StringJoiner line = new StringJoiner(" ");
        for (long factor : findPrimeFactors(n)) {
            line.add(Long.toString(factor));
        }
        System.out.println(line);
    }
}
