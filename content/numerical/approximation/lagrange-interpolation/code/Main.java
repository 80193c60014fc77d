// Interpolacja Lagrange'a: oblicza wartości wielomianu interpolacyjnego.
// Wejście: n i q, potem n par x y, a na końcu q argumentów.
// Wyjście: q wartości wielomianu albo BRAK, gdy węzeł się powtarza.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Point(double x, double y) {}

    static double interpolateLagrange(Point[] points, double t) {
        double total = 0.0;
        for (int i = 0; i < points.length; i++) {
            double node = points[i].x();
            // Waga wynosi 1 w węźle i, a 0 w każdym innym węźle.
            double weight = 1.0;
            for (int j = 0; j < points.length; j++) {
                if (j != i) {
                    weight *= (t - points[j].x()) / (node - points[j].x());
                }
            }
            total += points[i].y() * weight;
        }
        return total;
    }

    // Zbiór `Set<Double>` uznałby 0.0 i -0.0 za różne węzły.
    static boolean hasDuplicateNodes(Point[] points) {
        for (int i = 1; i < points.length; i++) {
            for (int j = 0; j < i; j++) {
                if (points[i].x() == points[j].x()) {
                    return true;
                }
            }
        }
        return false;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        int queryCount = scanner.nextInt();
        Point[] points = new Point[n];
        for (int i = 0; i < n; i++) {
            points[i] = new Point(scanner.nextDouble(), scanner.nextDouble());
        }
        if (hasDuplicateNodes(points)) {
            System.out.println("BRAK");
            return;
        }
        for (int i = 0; i < queryCount; i++) {
            double value = interpolateLagrange(points, scanner.nextDouble());
            System.out.printf(Locale.ROOT, "%.6f%n", value);
        }
    }
}
