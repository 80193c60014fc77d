// Metody prostokątów i trapezów: przybliżają całkę z wielomianu od a do b.
// Wejście: stopień, współczynniki od najwyższej potęgi, potem a, b i n >= 1.
// Wyjście: wynik dla n prostokątów środkowych, a niżej dla n trapezów.
import java.util.Locale;
import java.util.Scanner;
import java.util.function.DoubleUnaryOperator;

public class Main {
    static double integrateMidpoint(DoubleUnaryOperator f, double a, double b,
                                    int n) {
        double h = (b - a) / n;
        double total = 0.0;
        for (int i = 0; i < n; i++) {
            total += f.applyAsDouble(a + (i + 0.5) * h);
        }
        return total * h;
    }

    static double integrateTrapezoid(DoubleUnaryOperator f, double a, double b,
                                     int n) {
        double h = (b - a) / n;
        // Koniec przedziału należy do jednego trapezu, a inne punkty do dwóch.
        double total = (f.applyAsDouble(a) + f.applyAsDouble(b)) / 2;
        for (int i = 1; i < n; i++) {
            total += f.applyAsDouble(a + i * h);
        }
        return total * h;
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
        int degree = scanner.nextInt();
        double[] coefficients = new double[degree + 1];
        for (int i = 0; i <= degree; i++) {
            coefficients[i] = scanner.nextDouble();
        }
        double a = scanner.nextDouble();
        double b = scanner.nextDouble();
        int n = scanner.nextInt();
        DoubleUnaryOperator f = x -> evaluatePolynomial(coefficients, x);
        double midpointSum = integrateMidpoint(f, a, b, n);
        double trapezoidSum = integrateTrapezoid(f, a, b, n);
        System.out.printf(Locale.ROOT, "%.6f%n", midpointSum);
        System.out.printf(Locale.ROOT, "%.6f%n", trapezoidSum);
    }
}
