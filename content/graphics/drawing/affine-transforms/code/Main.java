// Przekształcenia afiniczne: składa je w jedną macierz i przelicza punkty.
// Wejście: k i n, k przekształceń (T e f, S a d, H b, R stopnie), n par x y.
// Wyjście: dwa górne wiersze macierzy, a potem przekształcone punkty.
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    record Point(double x, double y) {}

    static double[][] createTranslation(double dx, double dy) {
        return new double[][] {{1, 0, dx}, {0, 1, dy}, {0, 0, 1}};
    }

    static double[][] createScaling(double scaleX, double scaleY) {
        return new double[][] {{scaleX, 0, 0}, {0, scaleY, 0}, {0, 0, 1}};
    }

    static double[][] createShear(double factor) {
        return new double[][] {{1, factor, 0}, {0, 1, 0}, {0, 0, 1}};
    }

    static double[][] createRotation(double degrees) {
        double radians = Math.toRadians(degrees);
        double sin = Math.sin(radians);
        double cos = Math.cos(radians);
        return new double[][] {{cos, -sin, 0}, {sin, cos, 0}, {0, 0, 1}};
    }

    // Punkt jest kolumną, więc późniejszy ruch stoi w iloczynie po lewej.
    static double[][] composeTransforms(double[][] first, double[][] second) {
        double[][] product = new double[3][3];
        for (int i = 0; i < 3; i++) {
            for (int j = 0; j < 3; j++) {
                for (int k = 0; k < 3; k++) {
                    product[i][j] += second[i][k] * first[k][j];
                }
            }
        }
        return product;
    }

    static Point transformPoint(double[][] matrix, Point p) {
        double x = matrix[0][0] * p.x() + matrix[0][1] * p.y() + matrix[0][2];
        double y = matrix[1][0] * p.x() + matrix[1][1] * p.y() + matrix[1][2];
        return new Point(x, y);
    }

    static double[][] readTransform(Scanner scanner) {
        String symbol = scanner.next();
        double first = scanner.nextDouble();
        return switch (symbol) {
            case "T" -> createTranslation(first, scanner.nextDouble());
            case "S" -> createScaling(first, scanner.nextDouble());
            case "H" -> createShear(first);
            case "R" -> createRotation(first);
            default ->
                throw new IllegalArgumentException("Unknown symbol: " + symbol);
        };
    }

    static void printRow(double... values) {
        StringJoiner line = new StringJoiner(" ");
        for (double value : values) {
            line.add(String.format(Locale.ROOT, "%.4f", value));
        }
        System.out.println(line);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int transformCount = scanner.nextInt();
        int pointCount = scanner.nextInt();
        double[][] matrix = {{1, 0, 0}, {0, 1, 0}, {0, 0, 1}};
        for (int i = 0; i < transformCount; i++) {
            matrix = composeTransforms(matrix, readTransform(scanner));
        }
        printRow(matrix[0]);
        printRow(matrix[1]);
        for (int i = 0; i < pointCount; i++) {
            Point point = new Point(scanner.nextDouble(), scanner.nextDouble());
            Point result = transformPoint(matrix, point);
            printRow(result.x(), result.y());
        }
    }
}
