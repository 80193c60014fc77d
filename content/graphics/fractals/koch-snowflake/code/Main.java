// Płatek Kocha: obchodzi brzeg fraktala za pomocą grafiki żółwia.
// Wejście: stopień n i bok początkowego trójkąta.
// Wyjście: współrzędne kolejnych wierzchołków, zaczynając od (0, 0).
import java.util.Locale;
import java.util.Scanner;
import java.util.function.Consumer;

public class Main {
    record Point(double x, double y) {}

    static final class Turtle {
        private final Consumer<Point> onVertex;
        private double x;
        private double y;
        // Kierunek to całkowita liczba stopni, więc skręty nie gromadzą błędów.
        private int heading;

        Turtle(Consumer<Point> onVertex) {
            this.onVertex = onVertex;
        }

        // Zgłasza początek kroku, więc każdy wierzchołek pojawia się raz.
        void moveForward(double length) {
            onVertex.accept(new Point(x, y));
            double radians = Math.toRadians(heading);
            x += length * Math.cos(radians);
            y += length * Math.sin(radians);
        }

        void turnLeft(int degrees) {
            heading += degrees;
        }

        void turnRight(int degrees) {
            heading -= degrees;
        }
    }

    // Żółw kończy w tym samym miejscu i kierunku co po prostym kroku.
    static void traceKochCurve(Turtle turtle, int n, double length) {
        if (n == 0) {
            turtle.moveForward(length);
            return;
        }
        traceKochCurve(turtle, n - 1, length / 3);
        turtle.turnLeft(60);
        traceKochCurve(turtle, n - 1, length / 3);
        turtle.turnRight(120);
        traceKochCurve(turtle, n - 1, length / 3);
        turtle.turnLeft(60);
        traceKochCurve(turtle, n - 1, length / 3);
    }

    static void traceKochSnowflake(int n, double side,
                                   Consumer<Point> onVertex) {
        Turtle turtle = new Turtle(onVertex);
        for (int i = 0; i < 3; i++) {
            traceKochCurve(turtle, n, side);
            turtle.turnRight(120);
        }
    }

    static void printVertex(Point vertex) {
        System.out.printf(Locale.ROOT, "%.4f %.4f%n", vertex.x(), vertex.y());
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        double side = Double.parseDouble(scanner.next());
        traceKochSnowflake(n, side, Main::printVertex);
    }
}
