// Algorytm Cohena-Sutherlanda: obcina odcinki do prostokątnego okna.
// Wejście: n, lewy dolny i prawy górny róg okna, końce n odcinków (pary x y).
// Wyjście: dla każdego odcinka końce widocznej części albo BRAK.
import java.util.Locale;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    static final int LEFT = 0b0001;
    static final int RIGHT = 0b0010;
    static final int BOTTOM = 0b0100;
    static final int TOP = 0b1000;

    record Point(double x, double y) {}

    record Segment(Point p, Point q) {}

    record Window(Point min, Point max) {}

    static int computeOutcode(Window window, Point point) {
        int code = 0;
        if (point.x() < window.min().x()) {
            code |= LEFT;
        } else if (point.x() > window.max().x()) {
            code |= RIGHT;
        }
        if (point.y() < window.min().y()) {
            code |= BOTTOM;
        } else if (point.y() > window.max().y()) {
            code |= TOP;
        }
        return code;
    }

    // Za wybraną prostą leży tylko jeden koniec, więc nie dzielimy przez zero.
    static Point intersectEdge(Window window, Point a, Point b, int code) {
        double dx = b.x() - a.x();
        double dy = b.y() - a.y();
        if ((code & (LEFT | RIGHT)) != 0) {
            double x = (code & LEFT) != 0 ? window.min().x() : window.max().x();
            return new Point(x, a.y() + dy * (x - a.x()) / dx);
        }
        double y = (code & BOTTOM) != 0 ? window.min().y() : window.max().y();
        return new Point(a.x() + dx * (y - a.y()) / dy, y);
    }

    static Optional<Segment> clipSegment(Window window, Point a, Point b) {
        Point p = a;
        Point q = b;
        while (true) {
            int codeP = computeOutcode(window, p);
            int codeQ = computeOutcode(window, q);
            if ((codeP | codeQ) == 0) {
                return Optional.of(new Segment(p, q));
            }
            if ((codeP & codeQ) != 0) {
                return Optional.empty();
            }
            // Liczymy z pierwotnych końców, aby błędy się nie gromadziły.
            if (codeP != 0) {
                p = intersectEdge(window, a, b, codeP);
            } else {
                q = intersectEdge(window, a, b, codeQ);
            }
        }
    }

    static Point readPoint(Scanner scanner) {
        return new Point(scanner.nextInt(), scanner.nextInt());
    }

    static String formatPoint(Point point) {
        return String.format(Locale.ROOT, "%.4f %.4f", point.x(), point.y());
    }

    static String formatSegment(Segment segment) {
        return formatPoint(segment.p()) + " " + formatPoint(segment.q());
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int segmentCount = scanner.nextInt();
        Window window = new Window(readPoint(scanner), readPoint(scanner));
        for (int i = 0; i < segmentCount; i++) {
            Point a = readPoint(scanner);
            Point b = readPoint(scanner);
            Optional<Segment> visible = clipSegment(window, a, b);
            System.out.println(visible.map(Main::formatSegment).orElse("BRAK"));
        }
    }
}
