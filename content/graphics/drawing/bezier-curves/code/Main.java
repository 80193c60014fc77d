// Algorytm de Casteljau: przybliża krzywą Béziera łamaną.
// Wejście: stopień n, liczba odcinków k, a potem n + 1 punktów (pary x y).
// Wyjście: k + 1 punktów krzywej dla t = 0, 1/k, ..., 1.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Point(double x, double y) {}

    static Point interpolatePoints(Point a, Point b, double t) {
        double x = (1 - t) * a.x() + t * b.x();
        double y = (1 - t) * a.y() + t * b.y();
        return new Point(x, y);
    }

    static Point evaluateBezier(Point[] controlPoints, double t) {
        Point[] points = controlPoints.clone();
        // Każda runda zostawia na początku kopii o jeden punkt mniej.
        for (int pointCount = points.length - 1; pointCount > 0; pointCount--) {
            for (int i = 0; i < pointCount; i++) {
                points[i] = interpolatePoints(points[i], points[i + 1], t);
            }
        }
        return points[0];
    }

    static Point[] flattenBezier(Point[] controlPoints, int segmentCount) {
        Point[] polyline = new Point[segmentCount + 1];
        // Dzielenie, inaczej niż sumowanie kroków, daje na końcu dokładnie 1.
        for (int j = 0; j <= segmentCount; j++) {
            double t = (double) j / segmentCount;
            polyline[j] = evaluateBezier(controlPoints, t);
        }
        return polyline;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int degree = scanner.nextInt();
        int segmentCount = scanner.nextInt();
        Point[] controlPoints = new Point[degree + 1];
        for (int i = 0; i <= degree; i++) {
            double x = Double.parseDouble(scanner.next());
            double y = Double.parseDouble(scanner.next());
            controlPoints[i] = new Point(x, y);
        }
        for (Point point : flattenBezier(controlPoints, segmentCount)) {
            System.out.printf(Locale.ROOT, "%.4f %.4f%n", point.x(), point.y());
        }
    }
}
