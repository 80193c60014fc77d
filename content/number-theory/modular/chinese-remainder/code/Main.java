// Chińskie twierdzenie o resztach: rozwiązuje układ kongruencji.
// Wejście: n, a potem n par: reszta i moduł.
// Wyjście: najmniejsze nieujemne rozwiązanie i okres albo BRAK.
import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    record Congruence(long remainder, long modulus) {}

    record ExtendedGcd(long gcd, long u) {}

    static Optional<Congruence> chineseRemainder(List<Congruence> congruences) {
        long x = 0;
        long period = 1;
        // Rozwiązania dotychczasowych kongruencji to liczby x + k * period.
        for (Congruence entry : congruences) {
            long modulus = entry.modulus();
            ExtendedGcd extended = computeExtendedGcd(period, modulus);
            long gcd = extended.gcd();
            long difference = Math.floorMod(entry.remainder() - x, modulus);
            if (difference % gcd != 0) {
                return Optional.empty();
            }
            long factor = modulus / gcd;
            // Reszta przed mnożeniem przez okres zapobiega przepełnieniu.
            long k = Math.floorMod(difference / gcd * extended.u(), factor);
            x += k * period;
            period *= factor;
        }
        return Optional.of(new Congruence(x, period));
    }

    // Zwraca NWD(a, b) i takie u, że u * a przystaje do NWD modulo b.
    static ExtendedGcd computeExtendedGcd(long a, long b) {
        long u = 1;
        long nextU = 0;
        while (b != 0) {
            long remainder = a % b;
            long coefficient = u - a / b * nextU;
            a = b;
            b = remainder;
            u = nextU;
            nextU = coefficient;
        }
        return new ExtendedGcd(a, u);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int count = scanner.nextInt();
        List<Congruence> congruences = new ArrayList<>();
        for (int i = 0; i < count; i++) {
            long remainder = scanner.nextLong();
            long modulus = scanner.nextLong();
            congruences.add(new Congruence(remainder, modulus));
        }

        Optional<Congruence> result = chineseRemainder(congruences);
        if (result.isPresent()) {
            Congruence solution = result.get();
            System.out.println(solution.remainder() + " " + solution.modulus());
        } else {
            System.out.println("BRAK");
        }
    }
}
