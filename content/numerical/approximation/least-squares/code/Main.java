// Metoda najmniejszych kwadratów: dopasowuje do punktów prostą y = ax + b.
// Wejście: n, a potem n par x y.
// Wyjście: a i b, niżej suma kwadratów reszt; BRAK, gdy x się nie zmienia.
import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    record Point(double x, double y) {}

    record Line(double slope, double intercept, Point mean) {}

    static Optional<Line> fitLeastSquares(List<Point> points) {
        // Porównujemy same x: zaokrąglona średnia może dać niezerowy mianownik.
        if (points.stream().allMatch(point -> point.x() == points.get(0).x())) {
            return Optional.empty();
        }
        int n = points.size();
        double meanX = points.stream().mapToDouble(Point::x).sum() / n;
        double meanY = points.stream().mapToDouble(Point::y).sum() / n;
        double sumXx = 0.0;
        double sumXy = 0.0;
        for (Point point : points) {
            double u = point.x() - meanX;
            double v = point.y() - meanY;
            sumXx += u * u;
            sumXy += u * v;
        }
        double slope = sumXy / sumXx;
        // Najlepsza prosta przechodzi przez środek ciężkości.
        double intercept = meanY - slope * meanX;
        return Optional.of(new Line(slope, intercept, new Point(meanX, meanY)));
    }

    // Odchylenia od średnich, bo przy dużych x wyrazy ax i b prawie się znoszą.
    static double computeSquaredError(List<Point> points, Line line) {
        double error = 0.0;
        for (Point point : points) {
            double u = point.x() - line.mean().x();
            double v = point.y() - line.mean().y();
            double residual = v - line.slope() * u;
            error += residual * residual;
        }
        return error;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        List<Point> points = new ArrayList<>();
        for (int i = 0; i < n; i++) {
            double x = Double.parseDouble(scanner.next());
            double y = Double.parseDouble(scanner.next());
            points.add(new Point(x, y));
        }
        Optional<Line> fit = fitLeastSquares(points);
        if (fit.isEmpty()) {
            System.out.println("BRAK");
            return;
        }
        Line line = fit.get();
        double error = computeSquaredError(points, line);
        System.out.printf(Locale.ROOT, "%.6f %.6f%n", line.slope(),
                          line.intercept());
        System.out.printf(Locale.ROOT, "%.6f%n", error);
    }
}
