// Algorytm Grahama: otoczka wypukła z punktów posortowanych według kąta.
// Wejście: n (co najmniej 1), a potem n punktów x y.
// Wyjście: liczba wierzchołków i one same, przeciwnie do wskazówek zegara.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Collections;
import java.util.Comparator;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Point(long x, long y) {}

    static final Comparator<Point> LOWEST_FIRST =
        Comparator.comparingLong(Point::y).thenComparingLong(Point::x);

    // Wynik dodatni oznacza skręt w lewo, a zero punkty współliniowe.
    static long computeTurn(Point a, Point b, Point c) {
        return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
    }

    static long computeSquaredDistance(Point a, Point b) {
        return (b.x - a.x) * (b.x - a.x) + (b.y - a.y) * (b.y - a.y);
    }

    static int compareAngles(Point pivot, Point a, Point b) {
        long turn = computeTurn(pivot, a, b);
        if (turn != 0) {
            return -Long.signum(turn);
        }
        // Bliższy punkt musi być pierwszy, żeby dalszy zdjął go ze stosu.
        return Long.compare(computeSquaredDistance(pivot, a),
                            computeSquaredDistance(pivot, b));
    }

    static Point[] grahamScan(List<Point> points) {
        Point pivot = Collections.min(points, LOWEST_FIRST);
        List<Point> others = new ArrayList<>(points);
        others.removeIf(pivot::equals);
        others.sort((a, b) -> compareAngles(pivot, a, b));

        // Stos zawiera otoczkę punktów rozpatrzonych do tej pory.
        Point[] hull = new Point[points.size()];
        hull[0] = pivot;
        int size = 1;
        for (Point point : others) {
            while (size >= 2
                   && computeTurn(hull[size - 2], hull[size - 1], point) <= 0) {
                size--;
            }
            hull[size++] = point;
        }
        return Arrays.copyOf(hull, size);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int count = scanner.nextInt();
        List<Point> points = new ArrayList<>(count);
        for (int i = 0; i < count; i++) {
            points.add(new Point(scanner.nextLong(), scanner.nextLong()));
        }

        Point[] hull = grahamScan(points);

        System.out.println(hull.length);
        for (Point vertex : hull) {
            System.out.println(vertex.x + " " + vertex.y);
        }
    }
}
