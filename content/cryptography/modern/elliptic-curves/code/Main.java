// Krzywe eliptyczne: mnożenie punktu modulo p, tylko do nauki.
// Wejście: p, a, b, liczba zapytań, a potem trójki k, x, y.
// Wyjście: punkt k * (x, y), INF albo BRAK dla punktu spoza krzywej.
import java.math.BigInteger;
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Point(long x, long y, boolean isInfinity) {
        static final Point INFINITY = new Point(0, 0, true);

        Point(long x, long y) {
            this(x, y, false);
        }
    }

    record EllipticCurve(long p, long a, long b) {
        boolean containsPoint(long x, long y) {
            long right = (x * x + a) % p * x + b;
            return (right - y * y) % p == 0;
        }

        Point addPoints(Point first, Point second) {
            if (first.isInfinity()) {
                return second;
            }
            if (second.isInfinity()) {
                return first;
            }
            // Prosta pionowa, w tym styczna w punkcie z y = 0.
            if (first.x() == second.x() && (first.y() + second.y()) % p == 0) {
                return Point.INFINITY;
            }
            long slope = computeSlope(first, second);
            long x = Math.floorMod(slope * slope - first.x() - second.x(), p);
            long y = Math.floorMod(slope * (first.x() - x) - first.y(), p);
            return new Point(x, y);
        }

        Point multiplyPoint(long k, Point point) {
            Point result = Point.INFINITY;
            // Suma result + k * point jest po każdym obrocie ta sama.
            for (; k > 0; k /= 2) {
                if (k % 2 == 1) {
                    result = addPoints(result, point);
                }
                point = addPoints(point, point);
            }
            return result;
        }

        private long computeSlope(Point first, Point second) {
            if (first.equals(second)) {
                // Reszta przed mnożeniem przez 3 zapobiega przepełnieniu.
                long square = first.x() * first.x() % p;
                return divideModulo(3 * square + a, 2 * first.y());
            }
            return divideModulo(second.y() - first.y(), second.x() - first.x());
        }

        private long divideModulo(long numerator, long denominator) {
            BigInteger inverse = BigInteger.valueOf(denominator)
                                     .modInverse(BigInteger.valueOf(p));
            return Math.floorMod(numerator, p) * inverse.longValue() % p;
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        long p = scanner.nextLong();
        long a = scanner.nextLong();
        long b = scanner.nextLong();
        EllipticCurve curve = new EllipticCurve(p, a, b);
        int count = scanner.nextInt();
        for (int i = 0; i < count; i++) {
            long k = scanner.nextLong();
            long x = scanner.nextLong();
            long y = scanner.nextLong();
            if (!curve.containsPoint(x, y)) {
                System.out.println("BRAK");
                continue;
            }
            Point result = curve.multiplyPoint(k, new Point(x, y));
            System.out.println(
                result.isInfinity() ? "INF" : result.x() + " " + result.y());
        }
    }
}
