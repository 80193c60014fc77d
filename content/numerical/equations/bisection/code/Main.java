// Metoda bisekcji: szuka miejsca zerowego wielomianu w przedziale [a, b].
// Wejście: stopień, współczynniki od najwyższej potęgi, a, b, dokładność.
// Wyjście: miejsce zerowe albo BRAK, gdy na końcach nie ma zmiany znaku.
import java.util.Locale;
import java.util.OptionalDouble;
import java.util.Scanner;
import java.util.function.DoubleUnaryOperator;

public class Main {
    static OptionalDouble findRootBisection(DoubleUnaryOperator f, double a,
                                            double b, double epsilon) {
        double leftSign = Math.signum(f.applyAsDouble(a));
        double rightSign = Math.signum(f.applyAsDouble(b));
        if (leftSign == 0 || rightSign == 0) {
            return OptionalDouble.of(leftSign == 0 ? a : b);
        }
        if (leftSign == rightSign) {
            return OptionalDouble.empty();
        }
        // Niezmiennik: f(a) i f(b) mają różne znaki.
        while (b - a > 2 * epsilon) {
            double midpoint = (a + b) / 2;
            double sign = Math.signum(f.applyAsDouble(midpoint));
            // Środek równy końcowi oznacza, że przedziału nie da się skrócić.
            if (sign == 0 || midpoint == a || midpoint == b) {
                return OptionalDouble.of(midpoint);
            }
            if (sign == leftSign) {
                a = midpoint;
            } else {
                b = midpoint;
            }
        }
        return OptionalDouble.of((a + b) / 2);
    }

    static double evaluatePolynomial(double[] coefficients, double x) {
        double value = 0.0;
        for (double coefficient : coefficients) {
            value = value * x + coefficient;
        }
        return value;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        double[] coefficients = new double[scanner.nextInt() + 1];
        for (int i = 0; i < coefficients.length; i++) {
            coefficients[i] = scanner.nextDouble();
        }
        double a = scanner.nextDouble();
        double b = scanner.nextDouble();
        double epsilon = scanner.nextDouble();
        DoubleUnaryOperator f = x -> evaluatePolynomial(coefficients, x);
        OptionalDouble root = findRootBisection(f, a, b, epsilon);
        if (root.isPresent()) {
            System.out.printf(Locale.ROOT, "%.10f%n", root.getAsDouble());
        } else {
            System.out.println("BRAK");
        }
    }
}
