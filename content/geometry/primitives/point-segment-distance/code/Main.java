// Odległość punktu od odcinka i od prostej.
// Wejście: q, a potem q trójek punktów A, B, P (całkowite pary x y).
// Wyjście: odległość P od odcinka AB i od prostej AB (BRAK, gdy A = B).
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Point(long x, long y) {}

    static long computeCrossProduct(Point a, Point b, Point p) {
        return (b.x() - a.x()) * (p.y() - a.y())
            - (b.y() - a.y()) * (p.x() - a.x());
    }

    static long computeDotProduct(Point a, Point b, Point p) {
        return (b.x() - a.x()) * (p.x() - a.x())
            + (b.y() - a.y()) * (p.y() - a.y());
    }

    static double getDistance(Point a, Point b) {
        return Math.hypot(b.x() - a.x(), b.y() - a.y());
    }

    // Dzieli pole równoległoboku przez podstawę. Wymaga różnych a i b.
    static double getLineDistance(Point a, Point b, Point p) {
        return Math.abs(computeCrossProduct(a, b, p)) / getDistance(a, b);
    }

    static double getSegmentDistance(Point a, Point b, Point p) {
        long dotProduct = computeDotProduct(a, b, p);
        long squaredLength = computeDotProduct(a, b, b);
        // Rzut wypada w a lub przed nim. Tu trafia też odcinek o długości zero.
        if (dotProduct <= 0) {
            return getDistance(p, a);
        }
        if (dotProduct >= squaredLength) {
            return getDistance(p, b);
        }
        return getLineDistance(a, b, p);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            Point a = new Point(scanner.nextLong(), scanner.nextLong());
            Point b = new Point(scanner.nextLong(), scanner.nextLong());
            Point p = new Point(scanner.nextLong(), scanner.nextLong());
            double segmentDistance = getSegmentDistance(a, b, p);
            System.out.printf(Locale.ROOT, "%.4f ", segmentDistance);
            if (a.equals(b)) {
                System.out.println("BRAK");
            } else {
                double lineDistance = getLineDistance(a, b, p);
                System.out.printf(Locale.ROOT, "%.4f%n", lineDistance);
            }
        }
    }
}
