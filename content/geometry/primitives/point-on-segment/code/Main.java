// Przynależność punktu do odcinka: dokładny test na liczbach całkowitych.
// Wejście: q, a potem q trójek punktów A, B, P (pary x y).
// Wyjście: dla każdej trójki TAK, jeśli P należy do odcinka AB, albo NIE.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Point(long x, long y) {}

    static long computeCrossProduct(Point a, Point b, Point p) {
        return (b.x() - a.x()) * (p.y() - a.y())
            - (b.y() - a.y()) * (p.x() - a.x());
    }

    // Granice a i b mogą być podane w dowolnej kolejności.
    static boolean isBetween(long a, long b, long value) {
        return Math.min(a, b) <= value && value <= Math.max(a, b);
    }

    static boolean isOnSegment(Point a, Point b, Point p) {
        if (computeCrossProduct(a, b, p) != 0) {
            return false;
        }
        // Badamy obie współrzędne, bo odcinek może być pionowy albo poziomy.
        return isBetween(a.x(), b.x(), p.x()) && isBetween(a.y(), b.y(), p.y());
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            Point a = new Point(scanner.nextLong(), scanner.nextLong());
            Point b = new Point(scanner.nextLong(), scanner.nextLong());
            Point p = new Point(scanner.nextLong(), scanner.nextLong());
            System.out.println(isOnSegment(a, b, p) ? "TAK" : "NIE");
        }
    }
}
