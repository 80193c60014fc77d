// Dzielniki liczby: znajduje je parami, próbując tylko do pierwiastka.
// Wejście: liczba całkowita n od 1 do 10^12.
// Wyjście: dzielniki rosnąco, a pod nimi ich liczba i suma.
import java.util.ArrayList;
import java.util.Collections;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static List<Long> findDivisors(long n) {
        List<Long> divisors = new ArrayList<>();
        List<Long> cofactors = new ArrayList<>();
        for (long d = 1; d * d <= n; d++) {
            if (n % d == 0) {
                divisors.add(d);
                // Pierwiastek tworzy parę sam ze sobą, więc bierzemy go raz.
                if (d * d != n) {
                    cofactors.add(n / d);
                }
            }
        }
        // Duże dzielniki pojawiały się malejąco.
        Collections.reverse(cofactors);
        divisors.addAll(cofactors);
        return divisors;
    }

    public static void main(String[] args) {
        long n = new Scanner(System.in).nextLong();
        List<Long> divisors = findDivisors(n);
        StringJoiner line = new StringJoiner(" ");
        long sum = 0;
        for (long divisor : divisors) {
            line.add(Long.toString(divisor));
            sum += divisor;
        }
        System.out.println(line);
        System.out.println(divisors.size() + " " + sum);
    }
}
