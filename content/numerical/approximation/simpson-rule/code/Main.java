// Metoda Simpsona: przybliża całkę z funkcji e^(-x^2) od a do b.
// Wejście: granice a i b oraz liczba par pasków m >= 1.
// Wyjście: przybliżenie z dziewięcioma cyframi po kropce.
import java.util.Locale;
import java.util.Scanner;
import java.util.function.DoubleUnaryOperator;

public class Main {
    static double integrateSimpson(DoubleUnaryOperator f, double a, double b,
                                   int pairCount) {
        int n = 2 * pairCount;
        double h = (b - a) / n;
        double total = f.applyAsDouble(a) + f.applyAsDouble(b);
        for (int i = 1; i < n; i++) {
            // Środek pary ma wagę 4, a punkt wspólny dwóch par 1 + 1.
            int weight = i % 2 == 1 ? 4 : 2;
            total += weight * f.applyAsDouble(a + i * h);
        }
        return total * h / 3;
    }

    static double evaluateGaussian(double x) {
        return Math.exp(-x * x);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        double a = scanner.nextDouble();
        double b = scanner.nextDouble();
        int pairCount = scanner.nextInt();
        double integral =
            integrateSimpson(Main::evaluateGaussian, a, b, pairCount);
        System.out.printf(Locale.ROOT, "%.9f%n", integral);
    }
}
