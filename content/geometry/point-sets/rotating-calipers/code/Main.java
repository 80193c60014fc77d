// Para najdalszych punktów: obraca suwmiarkę wokół otoczki wypukłej.
// Wejście: n (co najmniej 2), a potem n punktów x y.
// Wyjście: kwadrat największej odległości, a pod nim oba punkty.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Collections;
import java.util.Comparator;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Point(long x, long y) {}

    record Pair(long squaredDistance, Point first, Point second) {}

    static final Comparator<Point> LEFTMOST_FIRST =
        Comparator.comparingLong(Point::x).thenComparingLong(Point::y);

    // Podwojone pole trójkąta, dodatnie przy skręcie w lewo.
    static long computeTurn(Point a, Point b, Point c) {
        return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
    }

    // Brzeg otoczki bez ostatniego punktu, który zaczyna drugi brzeg.
    static List<Point> buildChain(List<Point> points) {
        Point[] chain = new Point[points.size()];
        int size = 0;
        for (Point point : points) {
            while (size >= 2
                   && computeTurn(chain[size - 2], chain[size - 1], point)
                          <= 0) {
                size--;
            }
            chain[size++] = point;
        }
        return Arrays.asList(chain).subList(0, size - 1);
    }

    static List<Point> buildHull(List<Point> points) {
        List<Point> sortedPoints = new ArrayList<>(points);
        sortedPoints.sort(LEFTMOST_FIRST);
        List<Point> hull = new ArrayList<>(buildChain(sortedPoints));
        Collections.reverse(sortedPoints);
        hull.addAll(buildChain(sortedPoints));
        return hull;
    }

    static Pair findFarthestPair(List<Point> points) {
        List<Point> hull = buildHull(points);
        int h = hull.size();
        Pair best = new Pair(0, hull.get(0), hull.get(0));
        int j = 1;
        for (int i = 0; i < h; i++) {
            Point a = hull.get(i);
            Point b = hull.get((i + 1) % h);
            // Wierzchołek najdalszy od boku przesuwa się tylko do przodu.
            while (computeTurn(a, b, hull.get((j + 1) % h))
                   > computeTurn(a, b, hull.get(j))) {
                j = (j + 1) % h;
            }
            Point c = hull.get(j);
            long dx = c.x - a.x;
            long dy = c.y - a.y;
            if (dx * dx + dy * dy > best.squaredDistance) {
                best = new Pair(dx * dx + dy * dy, a, c);
            }
        }
        return best;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int count = scanner.nextInt();
        List<Point> points = new ArrayList<>(count);
        for (int i = 0; i < count; i++) {
            points.add(new Point(scanner.nextLong(), scanner.nextLong()));
        }

        Pair pair = findFarthestPair(points);

        System.out.println(pair.squaredDistance);
        System.out.println(pair.first.x + " " + pair.first.y);
        System.out.println(pair.second.x + " " + pair.second.y);
    }
}
