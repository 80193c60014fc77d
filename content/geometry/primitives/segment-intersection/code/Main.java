// Przecinanie się odcinków: znajduje punkt wspólny odcinków AB i CD.
// Wejście: q, a potem q czwórek punktów A, B, C, D (całkowite pary x y).
// Wyjście: dla każdej czwórki TAK i punkt wspólny albo NIE.
import java.util.List;
import java.util.Locale;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    record Point(long x, long y) {}

    record RealPoint(double x, double y) {}

    static long computeCrossProduct(Point a, Point b, Point p) {
        return (b.x() - a.x()) * (p.y() - a.y())
            - (b.y() - a.y()) * (p.x() - a.x());
    }

    // Mnożymy same znaki, bo iloczyn wyznaczników mógłby przekroczyć 64 bity.
    static boolean haveOppositeSigns(long first, long second) {
        return Long.signum(first) * Long.signum(second) < 0;
    }

    static boolean isBetween(long a, long b, long value) {
        return Math.min(a, b) <= value && value <= Math.max(a, b);
    }

    static boolean isOnSegment(Point a, Point b, Point p) {
        return computeCrossProduct(a, b, p) == 0
            && isBetween(a.x(), b.x(), p.x()) && isBetween(a.y(), b.y(), p.y());
    }

    static Optional<RealPoint> intersectSegments(Point a, Point b, Point c,
                                                 Point d) {
        long detA = computeCrossProduct(c, d, a);
        long detB = computeCrossProduct(c, d, b);
        long detC = computeCrossProduct(a, b, c);
        long detD = computeCrossProduct(a, b, d);
        if (haveOppositeSigns(detA, detB) && haveOppositeSigns(detC, detD)) {
            // Wzdłuż AB wyznacznik zmienia się liniowo i zeruje się dla t.
            double t = (double) detA / (detA - detB);
            double x = a.x() + t * (b.x() - a.x());
            double y = a.y() + t * (b.y() - a.y());
            return Optional.of(new RealPoint(x, y));
        }
        // Odcinki się nie krzyżują, ale mogą się jeszcze stykać lub nakładać.
        for (Point p : List.of(a, b, c, d)) {
            if (isOnSegment(a, b, p) && isOnSegment(c, d, p)) {
                return Optional.of(new RealPoint(p.x(), p.y()));
            }
        }
        return Optional.empty();
    }

    static String formatAnswer(RealPoint p) {
        return String.format(Locale.ROOT, "TAK %.4f %.4f", p.x(), p.y());
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            Point a = new Point(scanner.nextLong(), scanner.nextLong());
            Point b = new Point(scanner.nextLong(), scanner.nextLong());
            Point c = new Point(scanner.nextLong(), scanner.nextLong());
            Point d = new Point(scanner.nextLong(), scanner.nextLong());
            Optional<RealPoint> point = intersectSegments(a, b, c, d);
            System.out.println(point.map(Main::formatAnswer).orElse("NIE"));
        }
    }
}
