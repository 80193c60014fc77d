// Najmniejszy okrąg otaczający: dodaje punkty w losowej kolejności.
// Wejście: n (co najmniej 1), a potem n punktów x y od -10000 do 10000.
// Wyjście: środek okręgu, a pod nim promień.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static final long MULTIPLIER = 48271;
    static final long MODULUS = 2147483647;
    static final int DEFAULT_SEED = 1;

    record Point(long x, long y) {}

    // Koło w(x^2 + y^2) <= ux + vy, gdzie x i y liczymy od punktu origin.
    record Circle(Point origin, long u, long v, long w) {
        boolean containsPoint(Point point) {
            long x = point.x - origin.x;
            long y = point.y - origin.y;
            return w * (x * x + y * y) <= u * x + v * y;
        }
    }

    static Circle createDiameterCircle(Point a, Point b) {
        return new Circle(a, b.x - a.x, b.y - a.y, 1);
    }

    static Circle createCircumcircle(Point a, Point b, Point c) {
        long bx = b.x - a.x;
        long by = b.y - a.y;
        long cx = c.x - a.x;
        long cy = c.y - a.y;
        long u = (bx * bx + by * by) * cy - (cx * cx + cy * cy) * by;
        long v = (cx * cx + cy * cy) * bx - (bx * bx + by * by) * cx;
        long w = bx * cy - by * cx;
        // Ujemne w odwróciłoby nierówność opisującą koło.
        return w > 0 ? new Circle(a, u, v, w) : new Circle(a, -u, -v, -w);
    }

    // Tasuje za pomocą generatora Lehmera; 0 < seed < MODULUS.
    static void shufflePoints(Point[] points, int seed) {
        long state = seed;
        for (int i = points.length - 1; i > 0; i--) {
            state = state * MULTIPLIER % MODULUS;
            int j = (int) (state % (i + 1));
            Point saved = points[i];
            points[i] = points[j];
            points[j] = saved;
        }
    }

    // Okrąg przez points[i] oraz points[j], który otacza punkty sprzed j.
    static Circle encloseWithTwoPoints(Point[] points, int i, int j) {
        Circle circle = createDiameterCircle(points[i], points[j]);
        for (int k = 0; k < j; k++) {
            if (!circle.containsPoint(points[k])) {
                circle = createCircumcircle(points[i], points[j], points[k]);
            }
        }
        return circle;
    }

    // Okrąg przez points[i], który otacza wszystkie wcześniejsze punkty.
    static Circle encloseWithOnePoint(Point[] points, int i) {
        Circle circle = createDiameterCircle(points[i], points[i]);
        for (int j = 0; j < i; j++) {
            if (!circle.containsPoint(points[j])) {
                circle = encloseWithTwoPoints(points, i, j);
            }
        }
        return circle;
    }

    // Zmienia kolejność punktów.
    static Circle findEnclosingCircle(Point[] points, int seed) {
        shufflePoints(points, seed);
        Circle circle = createDiameterCircle(points[0], points[0]);
        for (int i = 1; i < points.length; i++) {
            if (!circle.containsPoint(points[i])) {
                circle = encloseWithOnePoint(points, i);
            }
        }
        return circle;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        Point[] points = new Point[scanner.nextInt()];
        for (int i = 0; i < points.length; i++) {
            points[i] = new Point(scanner.nextLong(), scanner.nextLong());
        }

        Circle circle = findEnclosingCircle(points, DEFAULT_SEED);

        double dx = circle.u / (2.0 * circle.w);
        double dy = circle.v / (2.0 * circle.w);
        double centerX = circle.origin.x + dx;
        double centerY = circle.origin.y + dy;
        System.out.printf(Locale.ROOT, "%.4f %.4f%n", centerX, centerY);
        System.out.printf(Locale.ROOT, "%.4f%n", Math.hypot(dx, dy));
    }
}
