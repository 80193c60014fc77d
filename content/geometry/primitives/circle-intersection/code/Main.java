// Przecięcie okręgów: znajduje punkty wspólne dwóch okręgów.
// Wejście: q, a potem q par okręgów (całkowite trójki x y r, r > 0).
// Wyjście: liczba punktów i ich współrzędne albo INF (ten sam okrąg).
import java.util.List;
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Circle(long x, long y, long radius) {}

    record Point(double x, double y) {}

    // Okręgi a i b nie mogą się pokrywać.
    static List<Point> intersectCircles(Circle a, Circle b) {
        long dx = b.x() - a.x();
        long dy = b.y() - a.y();
        long sum = a.radius() + b.radius();
        long difference = a.radius() - b.radius();
        // O liczbie punktów decydują znaki dwóch dokładnych liczb całkowitych.
        long squaredDistance = dx * dx + dy * dy;
        long outerSlack = sum * sum - squaredDistance;
        long innerSlack = squaredDistance - difference * difference;
        if (outerSlack < 0 || innerSlack < 0) {
            return List.of();
        }

        // Suma promieni razy ich różnica to różnica ich kwadratów.
        double denominator = 2.0 * squaredDistance;
        double t = (squaredDistance + sum * difference) / denominator;
        Point midpoint = new Point(a.x() + t * dx, a.y() + t * dy);
        if (outerSlack == 0 || innerSlack == 0) {
            return List.of(midpoint);
        }

        // Ze środka cięciwy idziemy w obie strony wzdłuż wektora (-dy, dx).
        // Iloczyn liczymy w typie double, bo może przekroczyć 64 bity.
        double k = Math.sqrt((double) outerSlack * innerSlack) / denominator;
        Point left = new Point(midpoint.x() - k * dy, midpoint.y() + k * dx);
        Point right = new Point(midpoint.x() + k * dy, midpoint.y() - k * dx);
        return List.of(left, right);
    }

    static Circle readCircle(Scanner scanner) {
        long x = scanner.nextLong();
        long y = scanner.nextLong();
        long radius = scanner.nextLong();
        return new Circle(x, y, radius);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            Circle a = readCircle(scanner);
            Circle b = readCircle(scanner);
            if (a.equals(b)) {
                System.out.println("INF");
                continue;
            }
            List<Point> points = intersectCircles(a, b);
            System.out.print(points.size());
            for (Point p : points) {
                System.out.printf(Locale.ROOT, " %.4f %.4f", p.x(), p.y());
            }
            System.out.println();
        }
    }
}
