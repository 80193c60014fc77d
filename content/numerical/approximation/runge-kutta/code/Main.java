// Metody Eulera i Rungego-Kutty: rozwiązują równanie y' = t - y.
// Wejście: chwile a i b, wartość y(a) oraz liczba kroków n >= 1.
// Wyjście: y(b) według metody Eulera, a niżej według RK4.
import java.util.Locale;
import java.util.Scanner;
import java.util.function.DoubleBinaryOperator;

public class Main {
    static double solveEuler(DoubleBinaryOperator f, double a, double b,
                             double y0, int n) {
        double h = (b - a) / n;
        double y = y0;
        for (int i = 0; i < n; i++) {
            y += h * f.applyAsDouble(a + i * h, y);
        }
        return y;
    }

    static double solveRungeKutta(DoubleBinaryOperator f, double a, double b,
                                  double y0, int n) {
        double h = (b - a) / n;
        double y = y0;
        for (int i = 0; i < n; i++) {
            double t = a + i * h;
            // Każda próba wychodzi z (t, y), z nachyleniem z poprzedniej próby.
            double k1 = f.applyAsDouble(t, y);
            double k2 = f.applyAsDouble(t + h / 2, y + k1 * h / 2);
            double k3 = f.applyAsDouble(t + h / 2, y + k2 * h / 2);
            double k4 = f.applyAsDouble(t + h, y + k3 * h);
            y += h * (k1 + 2 * k2 + 2 * k3 + k4) / 6;
        }
        return y;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        double a = scanner.nextDouble();
        double b = scanner.nextDouble();
        double y0 = scanner.nextDouble();
        int n = scanner.nextInt();
        DoubleBinaryOperator f = (t, y) -> t - y;
        double eulerResult = solveEuler(f, a, b, y0, n);
        double rungeKuttaResult = solveRungeKutta(f, a, b, y0, n);
        System.out.printf(Locale.ROOT, "%.6f%n", eulerResult);
        System.out.printf(Locale.ROOT, "%.6f%n", rungeKuttaResult);
    }
}
