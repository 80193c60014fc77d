// Algorytm k-średnich: dzieli punkty na k skupień wokół ich średnich.
// Wejście: n, d, k, potem n punktów i k środków początkowych, po d liczb.
// Wyjście: koszt, numery skupień kolejnych punktów i końcowe środki.
import java.util.Arrays;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    record Clustering(double cost, int[] assignment, double[][] centers) {}

    static double computeSquaredDistance(double[] a, double[] b) {
        double sum = 0;
        for (int axis = 0; axis < a.length; axis++) {
            sum += (a[axis] - b[axis]) * (a[axis] - b[axis]);
        }
        return sum;
    }

    // Przy remisie wybiera środek o mniejszym numerze.
    static int findNearestCenter(double[] point, double[][] centers) {
        int nearest = 0;
        double bestDistance = Double.POSITIVE_INFINITY;
        for (int j = 0; j < centers.length; j++) {
            double distance = computeSquaredDistance(point, centers[j]);
            if (distance < bestDistance) {
                nearest = j;
                bestDistance = distance;
            }
        }
        return nearest;
    }

    static void moveCenters(double[][] points, int[] assignment,
                            double[][] centers) {
        int dimension = points[0].length;
        double[][] sums = new double[centers.length][dimension];
        int[] sizes = new int[centers.length];
        for (int i = 0; i < points.length; i++) {
            sizes[assignment[i]]++;
            for (int axis = 0; axis < dimension; axis++) {
                sums[assignment[i]][axis] += points[i][axis];
            }
        }
        for (int j = 0; j < centers.length; j++) {
            int size = sizes[j];
            // Puste skupienie nie ma średniej, więc jego środek zostaje.
            if (size > 0) {
                centers[j] =
                    Arrays.stream(sums[j]).map(sum -> sum / size).toArray();
            }
        }
    }

    static Clustering runKMeans(double[][] points, double[][] initialCenters) {
        double[][] centers = initialCenters.clone();
        int[] assignment = {};
        while (true) {
            int[] nearest = new int[points.length];
            Arrays.setAll(nearest, i -> findNearestCenter(points[i], centers));
            if (Arrays.equals(nearest, assignment)) {
                break;
            }
            assignment = nearest;
            moveCenters(points, assignment, centers);
        }
        double cost = 0;
        for (int i = 0; i < points.length; i++) {
            cost += computeSquaredDistance(points[i], centers[assignment[i]]);
        }
        return new Clustering(cost, assignment, centers);
    }

    static double[][] readPoints(Scanner scanner, int count, int dimension) {
        double[][] points = new double[count][dimension];
        for (double[] point : points) {
            for (int axis = 0; axis < dimension; axis++) {
                point[axis] = Double.parseDouble(scanner.next());
            }
        }
        return points;
    }

    static String formatReals(double... values) {
        StringJoiner line = new StringJoiner(" ");
        for (double value : values) {
            line.add(String.format(Locale.ROOT, "%.4f", value));
        }
        return line.toString();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int count = scanner.nextInt();
        int dimension = scanner.nextInt();
        int k = scanner.nextInt();
        double[][] points = readPoints(scanner, count, dimension);
        double[][] centers = readPoints(scanner, k, dimension);

        Clustering clustering = runKMeans(points, centers);

        System.out.println(formatReals(clustering.cost));
        StringJoiner line = new StringJoiner(" ");
        for (int cluster : clustering.assignment) {
            line.add(Integer.toString(cluster));
        }
        System.out.println(line);
        for (double[] center : clustering.centers) {
            System.out.println(formatReals(center));
        }
    }
}
