// Punkt w wielokącie: liczy przecięcia brzegu z półprostą biegnącą w prawo.
// Wejście: n i q, n kolejnych wierzchołków x y, a potem q punktów x y.
// Wyjście: dla każdego punktu TAK (wnętrze), BRZEG albo NIE.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Point(long x, long y) {}

    enum Location { INSIDE, BOUNDARY, OUTSIDE }

    static Location locateInPolygon(Point[] polygon, Point p) {
        int crossingCount = 0;
        for (int i = 0; i < polygon.length; i++) {
            Point u = polygon[i];
            Point v = polygon[(i + 1) % polygon.length];
            long cross = (v.x - u.x) * (p.y - u.y) - (v.y - u.y) * (p.x - u.x);
            if (cross == 0 && isBetween(u, v, p)) {
                return Location.BOUNDARY;
            }
            // Wierzchołek na wysokości p traktujemy jak leżący pod półprostą.
            boolean isUpward = u.y <= p.y && p.y < v.y;
            boolean isDownward = v.y <= p.y && p.y < u.y;
            if ((isUpward && cross > 0) || (isDownward && cross < 0)) {
                crossingCount++;
            }
        }
        return crossingCount % 2 == 1 ? Location.INSIDE : Location.OUTSIDE;
    }

    // Punkt prostej leży poza odcinkiem, gdy ma oba końce po jednej stronie.
    static boolean isBetween(Point u, Point v, Point p) {
        return (u.x - p.x) * (v.x - p.x) + (u.y - p.y) * (v.y - p.y) <= 0;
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
        int n = scanner.nextInt();
        int q = scanner.nextInt();
        Point[] polygon = new Point[n];
        for (int i = 0; i < n; i++) {
            polygon[i] = new Point(scanner.nextLong(), scanner.nextLong());
        }
        for (int i = 0; i < q; i++) {
            Point p = new Point(scanner.nextLong(), scanner.nextLong());
            System.out.println(formatLocation(locateInPolygon(polygon, p)));
        }
    }
}
