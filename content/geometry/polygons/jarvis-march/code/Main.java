// Algorytm Jarvisa: buduje otoczkę wypukłą bok po boku.
// Wejście: n (co najmniej 1), a potem n punktów x y.
// Wyjście: liczba wierzchołków, a pod nią wierzchołki w kolejności owijania.
import java.util.ArrayList;
import java.util.Collections;
import java.util.Comparator;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Point(long x, long y) {}

    // Remis rozstrzyga x, bo do punktu ze środka boku nigdy byśmy nie wrócili.
    static final Comparator<Point> LOWEST_FIRST =
        Comparator.comparingLong(Point::y).thenComparingLong(Point::x);

    static long computeSquaredDistance(Point p, Point q) {
        return (q.x - p.x) * (q.x - p.x) + (q.y - p.y) * (q.y - p.y);
    }

    // Czy z punktu p widać r na prawo od q albo dokładnie za q?
    static boolean isBetterCandidate(Point p, Point q, Point r) {
        long turn = (q.x - p.x) * (r.y - p.y) - (q.y - p.y) * (r.x - p.x);
        if (turn != 0) {
            return turn < 0;
        }
        return computeSquaredDistance(p, r) > computeSquaredDistance(p, q);
    }

    static Point findNextVertex(List<Point> points, Point current) {
        // Tego kandydata pokona pierwszy punkt różny od current.
        Point candidate = current;
        for (Point point : points) {
            if (isBetterCandidate(current, candidate, point)) {
                candidate = point;
            }
        }
        return candidate;
    }

    static List<Point> jarvisMarch(List<Point> points) {
        Point start = Collections.min(points, LOWEST_FIRST);
        List<Point> hull = new ArrayList<>();
        Point current = start;
        do {
            hull.add(current);
            current = findNextVertex(points, current);
        } while (!current.equals(start));
        return hull;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int count = scanner.nextInt();
        List<Point> points = new ArrayList<>(count);
        for (int i = 0; i < count; i++) {
            points.add(new Point(scanner.nextLong(), scanner.nextLong()));
        }

        List<Point> hull = jarvisMarch(points);

        System.out.println(hull.size());
        for (Point vertex : hull) {
            System.out.println(vertex.x + " " + vertex.y);
        }
    }
}
