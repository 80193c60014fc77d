// Wzory Gaussa i Picka: pole wielokąta prostego i jego punkty kratowe.
// Wejście: n, a potem n kolejnych wierzchołków x y.
// Wyjście: pole, a pod nim liczby punktów kratowych brzegu i wnętrza.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Point(long x, long y) {}

    // Zwraca podwojone pole, ujemne przy obiegu zgodnym z zegarem.
    static long computeShoelaceSum(Point[] polygon) {
        long sum = 0;
        for (int i = 0; i < polygon.length; i++) {
            Point a = polygon[i];
            Point b = polygon[(i + 1) % polygon.length];
            sum += a.x() * b.y() - b.x() * a.y();
        }
        return sum;
    }

    static long countBoundaryPoints(Point[] polygon) {
        long count = 0;
        for (int i = 0; i < polygon.length; i++) {
            Point a = polygon[i];
            Point b = polygon[(i + 1) % polygon.length];
            // NWD liczy punkty boku bez końca, który należy do następnego boku.
            count += computeGcd(b.x() - a.x(), b.y() - a.y());
        }
        return count;
    }

    static long countInteriorPoints(long doubledArea, long boundaryCount) {
        // Wzór Picka pomnożony przez 2 to 2S = 2W + B - 2.
        return (doubledArea - boundaryCount + 2) / 2;
    }

    static long computeGcd(long a, long b) {
        return b == 0 ? Math.abs(a) : computeGcd(b, a % b);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        Point[] polygon = new Point[scanner.nextInt()];
        for (int i = 0; i < polygon.length; i++) {
            polygon[i] = new Point(scanner.nextLong(), scanner.nextLong());
        }

        long doubledArea = Math.abs(computeShoelaceSum(polygon));
        long boundaryCount = countBoundaryPoints(polygon);
        long interiorCount = countInteriorPoints(doubledArea, boundaryCount);

        System.out.printf(Locale.ROOT, "%.1f%n", doubledArea / 2.0);
        System.out.println(boundaryCount + " " + interiorCount);
    }
}
