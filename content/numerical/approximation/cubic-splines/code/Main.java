// Naturalna funkcja sklejana trzeciego stopnia: gładko łączy dane punkty.
// Wejście: n >= 2 i q, potem n par x y (x rosnąco) oraz q argumentów.
// Wyjście: q wartości funkcji sklejanej, po jednej w wierszu.
import java.util.Arrays;
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static final class CubicSpline {
        private final double[] x;
        private final double[] y;
        private final double[] moments;

        CubicSpline(double[] x, double[] y) {
            this.x = x.clone();
            this.y = y.clone();
            moments = computeMoments(x, y);
        }

        double evaluate(double t) {
            int i = findInterval(t);
            double h = x[i + 1] - x[i];
            double v = (t - x[i]) / h;
            double u = 1 - v;
            double correction =
                (u * u * u - u) * moments[i] + (v * v * v - v) * moments[i + 1];
            return u * y[i] + v * y[i + 1] + correction * h * h / 6;
        }

        private int findInterval(double t) {
            // Szukamy wśród węzłów wewnętrznych, więc zwrócimy od 0 do n - 2.
            // Wynik ujemny to -k - 1, gdzie k jest indeksem następnego węzła.
            int index = Arrays.binarySearch(x, 1, x.length - 1, t);
            return index >= 0 ? index : -index - 2;
        }

        // Wyznacza drugie pochodne w węzłach algorytmem Thomasa.
        private static double[] computeMoments(double[] x, double[] y) {
            int n = x.length;
            double[] h = new double[n - 1];
            double[] slopes = new double[n - 1];
            Arrays.setAll(h, i -> x[i + 1] - x[i]);
            Arrays.setAll(slopes, i -> (y[i + 1] - y[i]) / h[i]);
            double[] diagonal = new double[n];
            double[] rightSide = new double[n];
            for (int i = 1; i < n - 1; i++) {
                diagonal[i] = 2 * (h[i - 1] + h[i]);
                rightSide[i] = 6 * (slopes[i] - slopes[i - 1]);
                if (i > 1) {
                    double factor = h[i - 1] / diagonal[i - 1];
                    diagonal[i] -= factor * h[i - 1];
                    rightSide[i] -= factor * rightSide[i - 1];
                }
            }
            // Na obu końcach zostają zera: to warunek naturalny.
            double[] moments = new double[n];
            for (int i = n - 2; i > 0; i--) {
                double knownTerm = h[i] * moments[i + 1];
                moments[i] = (rightSide[i] - knownTerm) / diagonal[i];
            }
            return moments;
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        int queryCount = scanner.nextInt();
        double[] x = new double[n];
        double[] y = new double[n];
        for (int i = 0; i < n; i++) {
            x[i] = Double.parseDouble(scanner.next());
            y[i] = Double.parseDouble(scanner.next());
        }
        CubicSpline spline = new CubicSpline(x, y);
        for (int i = 0; i < queryCount; i++) {
            double t = Double.parseDouble(scanner.next());
            System.out.printf(Locale.ROOT, "%.6f%n", spline.evaluate(t));
        }
    }
}
