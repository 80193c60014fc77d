// Macierz odwrotna: wyznacza ją metodą Gaussa-Jordana.
// Wejście: n, potem n wierszy po n liczb rzeczywistych.
// Wyjście: wiersze macierzy odwrotnej albo BRAK dla macierzy osobliwej.
import java.util.Arrays;
import java.util.Locale;
import java.util.Optional;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    // Względny próg zera, z zapasem na narastanie błędów zaokrągleń.
    private static final double EPSILON = 1e-11;

    // Próg zera każdej kolumny, proporcjonalny do jej największego modułu.
    static double[] computeTolerances(double[][] a) {
        double[] tolerances = new double[a[0].length];
        for (int j = 0; j < tolerances.length; j++) {
            double largest = 0.0;
            for (double[] row : a) {
                largest = Math.max(largest, Math.abs(row[j]));
            }
            tolerances[j] = EPSILON * largest;
        }
        return tolerances;
    }

    static Optional<double[][]> invertMatrix(double[][] matrix) {
        int n = matrix.length;
        // Z prawej strony dopisujemy macierz jednostkową.
        double[][] a = new double[n][];
        for (int i = 0; i < n; i++) {
            a[i] = Arrays.copyOf(matrix[i], 2 * n);
            a[i][n + i] = 1.0;
        }
        double[] tolerances = computeTolerances(matrix);
        for (int k = 0; k < n; k++) {
            int pivotRow = k;
            for (int i = k + 1; i < n; i++) {
                if (Math.abs(a[i][k]) > Math.abs(a[pivotRow][k])) {
                    pivotRow = i;
                }
            }
            double pivot = a[pivotRow][k];
            if (Math.abs(pivot) <= tolerances[k]) {
                return Optional.empty();
            }
            double[] row = a[pivotRow];
            a[pivotRow] = a[k];
            a[k] = Arrays.stream(row).map(value -> value / pivot).toArray();
            // Zerujemy kolumnę zarówno pod przekątną, jak i nad nią.
            for (int i = 0; i < n; i++) {
                if (i == k) {
                    continue;
                }
                double multiplier = a[i][k];
                for (int j = k; j < 2 * n; j++) {
                    a[i][j] -= multiplier * a[k][j];
                }
            }
        }
        double[][] inverse = new double[n][];
        Arrays.setAll(inverse, i -> Arrays.copyOfRange(a[i], n, 2 * n));
        return Optional.of(inverse);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        double[][] matrix = new double[n][n];
        for (double[] row : matrix) {
            for (int j = 0; j < n; j++) {
                row[j] = Double.parseDouble(scanner.next());
            }
        }
        Optional<double[][]> inverse = invertMatrix(matrix);
        if (inverse.isEmpty()) {
            System.out.println("BRAK");
            return;
        }
        for (double[] row : inverse.get()) {
            StringJoiner line = new StringJoiner(" ");
            for (double value : row) {
                line.add(String.format(Locale.ROOT, "%.6f", value));
            }
            System.out.println(line);
        }
    }
}
