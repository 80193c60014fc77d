// Działania na ułamkach: liczy dokładnie i skraca każdy wynik.
// Wejście: liczba zapytań, a potem czwórki a b c d, czyli ułamki a/b i c/d.
// Wyjście: suma, różnica, iloczyn, iloraz (albo BRAK) i wynik porównania.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Fraction(long numerator, long denominator)
        implements Comparable<Fraction> {
        Fraction {
            if (denominator == 0) {
                throw new ArithmeticException("denominator is 0");
            }
            long divisor = findGcd(numerator, denominator);
            // Ujemny dzielnik przenosi minus z mianownika do licznika.
            if (denominator < 0) {
                divisor = -divisor;
            }
            numerator /= divisor;
            denominator /= divisor;
        }

        Fraction add(Fraction other) {
            long divisor = findGcd(denominator, other.denominator);
            long common = denominator / divisor * other.denominator;
            long left = numerator * (common / denominator);
            long right = other.numerator * (common / other.denominator);
            return new Fraction(left + right, common);
        }

        Fraction subtract(Fraction other) {
            return add(new Fraction(-other.numerator, other.denominator));
        }

        Fraction multiply(Fraction other) {
            return new Fraction(numerator * other.numerator,
                                denominator * other.denominator);
        }

        Fraction divide(Fraction other) {
            return multiply(new Fraction(other.denominator, other.numerator));
        }

        @Override
        public int compareTo(Fraction other) {
            // Mianowniki są dodatnie, więc mnożenie nie odwraca nierówności.
            long left = numerator * other.denominator;
            long right = other.numerator * denominator;
            return Long.signum(left - right);
        }

        @Override
        public String toString() {
            return numerator + "/" + denominator;
        }

        private static long findGcd(long a, long b) {
            return b == 0 ? Math.abs(a) : findGcd(b, a % b);
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            Fraction x = new Fraction(scanner.nextLong(), scanner.nextLong());
            Fraction y = new Fraction(scanner.nextLong(), scanner.nextLong());
            String quotient =
                y.numerator() == 0 ? "BRAK" : x.divide(y).toString();
            System.out.printf(Locale.ROOT, "%s %s %s %s %d%n", x.add(y),
                              x.subtract(y), x.multiply(y), quotient,
                              x.compareTo(y));
        }
    }
}
