// Schemat Hornera: oblicza W(c) i dzieli wielomian W przez x - c.
// Wejście: stopień n, n + 1 współczynników od najwyższej potęgi, punkt c.
// Wyjście: W(c) iteracyjnie, W(c) rekurencyjnie, współczynniki ilorazu.
import java.util.Arrays;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static long horner(long[] coefficients, long x) {
        long value = coefficients[0];
        for (int i = 1; i < coefficients.length; i++) {
            // Mnożenie podnosi o jeden wykładniki wcześniejszych wyrazów.
            value = value * x + coefficients[i];
        }
        return value;
    }

    static long hornerRecursive(long[] coefficients, int degree, long x) {
        if (degree == 0) {
            return coefficients[0];
        }
        long value = hornerRecursive(coefficients, degree - 1, x);
        return value * x + coefficients[degree];
    }

    // Wyniki pośrednie schematu, bez ostatniego, tworzą iloraz.
    static long[] divideByBinomial(long[] coefficients, long c) {
        long[] quotient = Arrays.copyOf(coefficients, coefficients.length - 1);
        for (int i = 1; i < quotient.length; i++) {
            quotient[i] += quotient[i - 1] * c;
        }
        return quotient;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int degree = scanner.nextInt();
        long[] coefficients = new long[degree + 1];
        for (int i = 0; i <= degree; i++) {
            coefficients[i] = scanner.nextLong();
        }
        long c = scanner.nextLong();

        System.out.println(horner(coefficients, c));
        System.out.println(hornerRecursive(coefficients, degree, c));
        StringJoiner line = new StringJoiner(" ");
        for (long coefficient : divideByBinomial(coefficients, c)) {
            line.add(Long.toString(coefficient));
        }
        System.out.println(line);
    }
}
