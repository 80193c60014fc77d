// Para najbliższych punktów metodą dziel i zwyciężaj.
// Wejście: n (co najmniej 2), a potem n punktów x y.
// Wyjście: kwadrat najmniejszej odległości, a pod nim oba punkty.
import java.util.Arrays;
import java.util.Comparator;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Point(long x, long y) {}

    record Pair(long squaredDistance, Point first, Point second) {}

    static void mergeByY(Point[] left, Point[] right, Point[] merged) {
        int i = 0;
        int j = 0;
        for (int k = 0; k < merged.length; k++) {
            boolean isLeftNext =
                j == right.length
                || (i < left.length && left[i].y <= right[j].y);
            merged[k] = isLeftNext ? left[i++] : right[j++];
        }
    }

    static List<Point> selectStrip(Point[] points, long middleX,
                                   long squaredDistance) {
        return Arrays.stream(points)
            .filter(p -> (p.x - middleX) * (p.x - middleX) < squaredDistance)
            .toList();
    }

    static Pair scanStrip(List<Point> strip, Pair best) {
        for (int i = 0; i < strip.size(); i++) {
            Point a = strip.get(i);
            // Ta pętla zmierzy najwyżej siedem odległości.
            for (int j = i + 1; j < strip.size(); j++) {
                Point b = strip.get(j);
                long dx = b.x - a.x;
                long dy = b.y - a.y;
                if (dy * dy >= best.squaredDistance) {
                    break;
                }
                if (dx * dx + dy * dy < best.squaredDistance) {
                    best = new Pair(dx * dx + dy * dy, a, b);
                }
            }
        }
        return best;
    }

    static Pair chooseCloser(Pair a, Pair b) {
        return a.squaredDistance <= b.squaredDistance ? a : b;
    }

    // Dostaje punkty ułożone według x, a zostawia ułożone według y.
    static Pair searchHalves(Point[] points) {
        if (points.length == 1) {
            return new Pair(Long.MAX_VALUE, points[0], points[0]);
        }
        int middle = points.length / 2;
        long middleX = points[middle].x;
        Point[] left = Arrays.copyOfRange(points, 0, middle);
        Point[] right = Arrays.copyOfRange(points, middle, points.length);
        Pair best = chooseCloser(searchHalves(left), searchHalves(right));

        mergeByY(left, right, points);
        List<Point> strip = selectStrip(points, middleX, best.squaredDistance);
        return scanStrip(strip, best);
    }

    static Pair findClosestPair(Point[] points) {
        Point[] sortedByX = points.clone();
        Arrays.sort(sortedByX, Comparator.comparingLong(Point::x));
        return searchHalves(sortedByX);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        Point[] points = new Point[scanner.nextInt()];
        for (int i = 0; i < points.length; i++) {
            points[i] = new Point(scanner.nextLong(), scanner.nextLong());
        }

        Pair pair = findClosestPair(points);

        System.out.println(pair.squaredDistance);
        System.out.println(pair.first.x + " " + pair.first.y);
        System.out.println(pair.second.x + " " + pair.second.y);
    }
}
