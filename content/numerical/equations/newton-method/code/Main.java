// Metoda Newtona: przybliża miejsce zerowe wielomianu kolejnymi stycznymi.
// Wejście: stopień, współczynniki od najwyższej potęgi, start, dokładność.
// Wyjście: miejsce zerowe albo BRAK, gdy metoda zawiedzie.
import java.util.Locale;
import java.util.OptionalDouble;
import java.util.Scanner;
import java.util.function.DoubleUnaryOperator;

public class Main {
    private static final int MAX_ITERATIONS = 100;

    static OptionalDouble findRootNewton(DoubleUnaryOperator f,
                                         DoubleUnaryOperator derivative,
                                         double x, double epsilon) {
        for (int i = 0; i < MAX_ITERATIONS; i++) {
            double value = f.applyAsDouble(x);
            if (value == 0) {
                return OptionalDouble.of(x);
            }
            double slope = derivative.applyAsDouble(x);
            // Pozioma styczna nie przecina osi, a pionowa dałaby zerowy krok.
            if (slope == 0 || !Double.isFinite(slope)) {
                return OptionalDouble.empty();
            }
            double step = value / slope;
            x -= step;
            if (Math.abs(step) <= epsilon) {
                return OptionalDouble.of(x);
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

    static double evaluateDerivative(double[] coefficients, double x) {
        int degree = coefficients.length - 1;
        double slope = 0.0;
        for (int i = 0; i < degree; i++) {
            slope = slope * x + (degree - i) * coefficients[i];
        }
        return slope;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        double[] coefficients = new double[scanner.nextInt() + 1];
        for (int i = 0; i < coefficients.length; i++) {
            coefficients[i] = scanner.nextDouble();
        }
        double start = scanner.nextDouble();
        double epsilon = scanner.nextDouble();
        DoubleUnaryOperator f = x -> evaluatePolynomial(coefficients, x);
        DoubleUnaryOperator derivative =
            x -> evaluateDerivative(coefficients, x);
        OptionalDouble root = findRootNewton(f, derivative, start, epsilon);
        if (root.isPresent()) {
            System.out.printf(Locale.ROOT, "%.10f%n", root.getAsDouble());
        } else {
            System.out.println("BRAK");
        }
    }
}
