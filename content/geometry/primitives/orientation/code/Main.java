// Położenie punktu względem prostej: bada znak iloczynu wektorowego.
// Wejście: różne punkty A i B, liczba n, a potem n punktów (pary x y).
// Wyjście: dla każdego punktu LEWO, PRAWO albo NA PROSTEJ.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Point(long x, long y) {}

    enum Orientation { LEFT, RIGHT, COLLINEAR }

    // Dla współrzędnych od -10^9 do 10^9 wynik mieści się w 64 bitach.
    static long computeCrossProduct(Point a, Point b, Point p) {
        return (b.x() - a.x()) * (p.y() - a.y())
            - (b.y() - a.y()) * (p.x() - a.x());
    }

    // Podaje stronę, po której leży p, gdy patrzymy z a na b.
    static Orientation getOrientation(Point a, Point b, Point p) {
        long crossProduct = computeCrossProduct(a, b, p);
        if (crossProduct > 0) {
            return Orientation.LEFT;
        }
        if (crossProduct < 0) {
            return Orientation.RIGHT;
        }
        return Orientation.COLLINEAR;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        Point a = new Point(scanner.nextLong(), scanner.nextLong());
        Point b = new Point(scanner.nextLong(), scanner.nextLong());
        int pointCount = scanner.nextInt();
        for (int i = 0; i < pointCount; i++) {
            Point p = new Point(scanner.nextLong(), scanner.nextLong());
            switch (getOrientation(a, b, p)) {
                case LEFT -> System.out.println("LEWO");
                case RIGHT -> System.out.println("PRAWO");
                case COLLINEAR -> System.out.println("NA PROSTEJ");
            }
        }
    }
}
