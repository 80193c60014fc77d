// Punkt w trójkącie: porównuje znaki trzech iloczynów wektorowych.
// Wejście: q, trzy wierzchołki x y, a potem q badanych punktów x y.
// Wyjście: dla każdego punktu TAK (wnętrze), BRZEG albo NIE.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Point(long x, long y) {}

    enum Location { INSIDE, BOUNDARY, OUTSIDE }

    static Location locateInTriangle(Point a, Point b, Point c, Point p) {
        // Bez tego testu współliniowe wierzchołki miałyby za brzeg całą prostą.
        if (!isInRange(a.x, b.x, c.x, p.x) || !isInRange(a.y, b.y, c.y, p.y)) {
            return Location.OUTSIDE;
        }
        long d1 = computeCross(a, b, p);
        long d2 = computeCross(b, c, p);
        long d3 = computeCross(c, a, p);
        boolean hasPositive = d1 > 0 || d2 > 0 || d3 > 0;
        boolean hasNegative = d1 < 0 || d2 < 0 || d3 < 0;
        // Przeciwne znaki wykluczają punkt przy obu kierunkach obiegu.
        if (hasPositive && hasNegative) {
            return Location.OUTSIDE;
        }
        boolean hasZero = d1 == 0 || d2 == 0 || d3 == 0;
        return hasZero ? Location.BOUNDARY : Location.INSIDE;
    }

    // Wynik jest dodatni, gdy p leży na lewo od wektora z a do b.
    static long computeCross(Point a, Point b, Point p) {
        return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
    }

    static boolean isInRange(long a, long b, long c, long value) {
        long min = Math.min(a, Math.min(b, c));
        long max = Math.max(a, Math.max(b, c));
        return min <= value && value <= max;
    }

    static Point readPoint(Scanner scanner) {
        return new Point(scanner.nextLong(), scanner.nextLong());
    }

    static String formatLocation(Location location) {
        return switch (location) {
            case INSIDE -> "TAK";
            case BOUNDARY -> "BRZEG";
            case OUTSIDE -> "NIE";
        };
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int q = scanner.nextInt();
        Point a = readPoint(scanner);
        Point b = readPoint(scanner);
        Point c = readPoint(scanner);
        for (int i = 0; i < q; i++) {
            Location location = locateInTriangle(a, b, c, readPoint(scanner));
            System.out.println(formatLocation(location));
        }
    }
}
