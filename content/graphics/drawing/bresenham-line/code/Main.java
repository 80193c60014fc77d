// Algorytm Bresenhama: wyznacza piksele leżące najbliżej odcinka AB.
// Wejście: q, a potem q odcinków (całkowite współrzędne końców A i B).
// Wyjście: dla każdego odcinka liczba pikseli i ich pary x y od A do B.
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;

public class Main {
    record Point(int x, int y) {
        Point add(Point step) {
            return new Point(x + step.x, y + step.y);
        }
    }

    static List<Point> computeBresenhamLine(Point a, Point b) {
        int width = Math.abs(b.x() - a.x());
        int height = Math.abs(b.y() - a.y());
        int n = Math.max(width, height);
        int m = Math.min(width, height);
        int signX = Integer.signum(b.x() - a.x());
        int signY = Integer.signum(b.y() - a.y());
        boolean isSteep = height > width;
        Point diagonal = new Point(signX, signY);
        Point straight = isSteep ? new Point(0, signY) : new Point(signX, 0);

        List<Point> pixels = new ArrayList<>();
        pixels.add(a);
        Point pixel = a;
        // Dodatnia wartość oznacza, że bliżej odcinka leży piksel na ukos.
        int decision = 2 * m - n;
        for (int i = 0; i < n; i++) {
            if (decision > 0) {
                pixel = pixel.add(diagonal);
                decision += 2 * (m - n);
            } else {
                pixel = pixel.add(straight);
                decision += 2 * m;
            }
            pixels.add(pixel);
        }
        return pixels;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int segmentCount = scanner.nextInt();
        for (int i = 0; i < segmentCount; i++) {
            Point a = new Point(scanner.nextInt(), scanner.nextInt());
            Point b = new Point(scanner.nextInt(), scanner.nextInt());
            List<Point> pixels = computeBresenhamLine(a, b);
            System.out.println(pixels.size());
            for (Point pixel : pixels) {
                System.out.println(pixel.x() + " " + pixel.y());
            }
        }
    }
}
