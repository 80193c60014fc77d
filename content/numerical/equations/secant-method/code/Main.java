// Metoda siecznych: szuka miejsca zerowego wielomianu bez pochodnej.
// Wejście: stopień, współczynniki od najwyższej potęgi, x0, x1, epsilon, delta.
// Wyjście: miejsce zerowe albo BRAK, gdy metoda zawiedzie.
import java.util.Locale;
import java.util.OptionalDouble;
import java.util.Scanner;
import java.util.function.DoubleUnaryOperator;

public class Main {
    private static final int MAX_ITERATIONS = 100;

    static OptionalDouble findRootSecant(DoubleUnaryOperator f, double x0,
                                         double x1, double epsilon,
                                         double delta) {
        double y0 = f.applyAsDouble(x0);
        double y1 = f.applyAsDouble(x1);
        for (int i = 0; i < MAX_ITERATIONS; i++) {
            if (y1 == 0) {
                return OptionalDouble.of(x1);
            }
            // Sieczna jest pozioma albo nastąpiło przepełnienie.
            if (y1 == y0 || !Double.isFinite(y1)) {
                return OptionalDouble.empty();
            }
            double step = y1 * (x1 - x0) / (y1 - y0);
            x0 = x1;
            y0 = y1;
            x1 -= step;
            y1 = f.applyAsDouble(x1);
            // Stroma sieczna daje mały krok także daleko od miejsca zerowego.
            if (Math.abs(step) <= epsilon && Math.abs(y1) <= delta) {
                return OptionalDouble.of(x1);
            }
        }
        return OptionalDouble.empty();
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
        double x0 = scanner.nextDouble();
        double x1 = scanner.nextDouble();
        double epsilon = scanner.nextDouble();
        double delta = scanner.nextDouble();
        DoubleUnaryOperator f = x -> evaluatePolynomial(coefficients, x);
        OptionalDouble root = findRootSecant(f, x0, x1, epsilon, delta);
        if (root.isPresent()) {
            System.out.printf(Locale.ROOT, "%.10f%n", root.getAsDouble());
        } else {
            System.out.println("BRAK");
        }
    }
}
