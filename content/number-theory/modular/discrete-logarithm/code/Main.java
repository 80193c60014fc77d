// Logarytm dyskretny: szuka najmniejszego x, dla którego a^x mod m = b.
// Wejście: liczba zapytań, a potem trójki a, b, m, gdzie 0 <= a, b < m.
// Wyjście: dla każdej trójki wykładnik x albo BRAK.
import java.util.HashMap;
import java.util.Map;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    // Rozwiązuje start * a^x = b (mod m) dla względnie pierwszych a i m.
    static Optional<Long> babyStepGiantStep(long start, long a, long b,
                                            long m) {
        if (start % m == b % m) {
            return Optional.of(0L);
        }
        long n = (long) Math.sqrt(m) + 1;
        Map<Long, Integer> babySteps = new HashMap<>();
        long multiplier = 1;
        for (int j = 0; j < n; j++) {
            // Większe j nadpisuje mniejsze, bo daje mniejszy wykładnik.
            babySteps.put(b * multiplier % m, j);
            multiplier = multiplier * a % m;
        }
        long value = start;
        for (int i = 1; i <= n; i++) {
            value = value * multiplier % m;
            Integer j = babySteps.get(value);
            if (j != null) {
                return Optional.of(i * n - j);
            }
        }
        return Optional.empty();
    }

    static Optional<Long> discreteLogarithm(long a, long b, long m) {
        long power = 1 % m;
        long offset = 0;
        long coprimePart = m;
        // Usuwamy z modułu czynniki wspólne z a i sprawdzamy początkowe potęgi.
        while (computeGcd(a, coprimePart) > 1) {
            if (power == b) {
                return Optional.of(offset);
            }
            coprimePart /= computeGcd(a, coprimePart);
            power = power * a % m;
            offset++;
        }
        // Usunięta część modułu dzieli dalsze potęgi, więc musi dzielić b.
        if (b % (m / coprimePart) != 0) {
            return Optional.empty();
        }
        Optional<Long> exponent = babyStepGiantStep(power, a, b, coprimePart);
        if (exponent.isEmpty()) {
            return Optional.empty();
        }
        return Optional.of(offset + exponent.get());
    }

    static long computeGcd(long a, long b) {
        return b == 0 ? a : computeGcd(b, a % b);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            long a = scanner.nextLong();
            long b = scanner.nextLong();
            long m = scanner.nextLong();
            Optional<Long> exponent = discreteLogarithm(a, b, m);
            System.out.println(exponent.map(String::valueOf).orElse("BRAK"));
        }
    }
}
