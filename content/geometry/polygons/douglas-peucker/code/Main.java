// Algorytm Douglasa-Peuckera: upraszcza łamaną z zadaną tolerancją.
// Wejście: n i tolerancja, a potem n kolejnych punktów x y.
// Wyjście: liczba zachowanych punktów, a pod nią ich indeksy.
import java.util.ArrayDeque;
import java.util.Deque;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.stream.IntStream;

public class Main {
    record Point(long x, long y) {}

    record Range(int first, int last) {}

    static int[] douglasPeucker(Point[] points, long tolerance) {
        int n = points.length;
        boolean[] isKept = new boolean[n];
        Deque<Range> stack = new ArrayDeque<>();
        stack.push(new Range(0, n - 1));
        while (!stack.isEmpty()) {
            Range range = stack.pop();
            if (range.last - range.first < 2) {
                continue;
            }
            Point a = points[range.first];
            Point b = points[range.last];
            int farthest = range.first;
            long maxError = 0;
            for (int i = range.first + 1; i < range.last; i++) {
                long error = computeError(a, b, points[i]);
                if (error > maxError) {
                    maxError = error;
                    farthest = i;
                }
            }
            if (maxError > tolerance * tolerance * computeScale(a, b)) {
                isKept[farthest] = true;
                stack.push(new Range(farthest, range.last));
                stack.push(new Range(range.first, farthest));
            }
        }
        return IntStream.range(0, n)
            .filter(i -> i == 0 || i == n - 1 || isKept[i])
            .toArray();
    }

    // Zwraca kwadrat odległości p od odcinka ab pomnożony przez skalę.
    static long computeError(Point a, Point b, Point p) {
        long scale = computeScale(a, b);
        // Iloczyn skalarny mówi, czy rzut p wypada poza odcinkiem.
        long dot = (b.x - a.x) * (p.x - a.x) + (b.y - a.y) * (p.y - a.y);
        if (dot <= 0) {
            return computeSquaredDistance(a, p) * scale;
        }
        if (dot >= scale) {
            return computeSquaredDistance(b, p) * scale;
        }
        long cross = (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
        return cross * cross;
    }

    static long computeScale(Point a, Point b) {
        // Skala zastępuje dzielenie. Musi być dodatnia także dla a = b.
        return Math.max(computeSquaredDistance(a, b), 1);
    }

    static long computeSquaredDistance(Point a, Point b) {
        return (b.x - a.x) * (b.x - a.x) + (b.y - a.y) * (b.y - a.y);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        Point[] points = new Point[scanner.nextInt()];
        long tolerance = scanner.nextLong();
        for (int i = 0; i < points.length; i++) {
            points[i] = new Point(scanner.nextLong(), scanner.nextLong());
        }
        int[] indexes = douglasPeucker(points, tolerance);
        StringJoiner line = new StringJoiner(" ");
        for (int index : indexes) {
            line.add(Integer.toString(index));
        }
        System.out.println(indexes.length);
        System.out.println(line);
    }
}
