// Pole trójkąta: z boków wzorem Herona, z wierzchołków wyznacznikiem.
// Wejście: n i m, potem n trójek boków oraz m trójek punktów (pary x y).
// Wyjście: dla każdej trójki pole albo BRAK, gdy nie tworzy ona trójkąta.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Point(long x, long y) {}

    static boolean isTriangle(long a, long b, long c) {
        // Z tych trzech nierówności wynika też, że boki są dodatnie.
        return a + b > c && a + c > b && b + c > a;
    }

    // Wzór Herona. Boki muszą spełniać warunek trójkąta.
    static double computeAreaFromSides(long a, long b, long c) {
        double p = (a + b + c) / 2.0;
        return Math.sqrt(p * (p - a) * (p - b) * (p - c));
    }

    // Dla punktów współliniowych zwraca dokładnie zero.
    static double computeAreaFromVertices(Point a, Point b, Point c) {
        long crossProduct = (b.x() - a.x()) * (c.y() - a.y())
                            - (b.y() - a.y()) * (c.x() - a.x());
        return Math.abs(crossProduct) / 2.0;
    }

    static void printArea(double area) {
        if (area > 0) {
            System.out.printf(Locale.ROOT, "%.4f%n", area);
        } else {
            System.out.println("BRAK");
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int sideQueryCount = scanner.nextInt();
        int vertexQueryCount = scanner.nextInt();
        for (int i = 0; i < sideQueryCount; i++) {
            long a = scanner.nextLong();
            long b = scanner.nextLong();
            long c = scanner.nextLong();
            printArea(isTriangle(a, b, c) ? computeAreaFromSides(a, b, c) : 0);
        }
        for (int i = 0; i < vertexQueryCount; i++) {
            Point a = new Point(scanner.nextLong(), scanner.nextLong());
            Point b = new Point(scanner.nextLong(), scanner.nextLong());
            Point c = new Point(scanner.nextLong(), scanner.nextLong());
            printArea(computeAreaFromVertices(a, b, c));
        }
    }
}
