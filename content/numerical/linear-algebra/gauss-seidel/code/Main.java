// Metody Jacobiego i Gaussa-Seidla: iteracyjnie rozwiązują układ Ax = b.
// Wejście: n, dokładność, limit iteracji, a potem n wierszy macierzy [A | b].
// Wyjście: dla każdej z metod liczba iteracji i niewiadome albo BRAK.
import java.util.Locale;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    // Większa zmiana oznacza rozbieżność: przerywamy przed przepełnieniem.
    private static final double DIVERGENCE_LIMIT = 1e100;

    enum Method { JACOBI, GAUSS_SEIDEL }

    record Solution(double[] x, int iterationCount) {}

    static Optional<Solution> solveIteratively(Method method, double[][] a,
                                               double[] b, double tolerance,
                                               int maxIterations) {
        int n = b.length;
        for (int i = 0; i < n; i++) {
            if (a[i][i] == 0) {
                return Optional.empty();
            }
        }
        double[] x = new double[n];
        for (int iteration = 1; iteration <= maxIterations; iteration++) {
            // Jacobi czyta kopię sprzed iteracji, a Gauss-Seidel bieżące x.
            double[] source = method == Method.JACOBI ? x.clone() : x;
            double maxChange = 0;
            for (int i = 0; i < n; i++) {
                double total = 0;
                for (int j = 0; j < n; j++) {
                    if (j != i) {
                        total += a[i][j] * source[j];
                    }
                }
                double value = (b[i] - total) / a[i][i];
                maxChange = Math.max(maxChange, Math.abs(value - x[i]));
                if (maxChange > DIVERGENCE_LIMIT) {
                    return Optional.empty();
                }
                x[i] = value;
            }
            if (maxChange < tolerance) {
                return Optional.of(new Solution(x, iteration));
            }
        }
        return Optional.empty();
    }

    static String formatSolution(Solution solution) {
        StringBuilder line = new StringBuilder();
        line.append(solution.iterationCount());
        for (double value : solution.x()) {
            line.append(String.format(Locale.ROOT, " %.6f", value));
        }
        return line.toString();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        double tolerance = Double.parseDouble(scanner.next());
        int maxIterations = scanner.nextInt();
        double[][] a = new double[n][n];
        double[] b = new double[n];
        for (int i = 0; i < n; i++) {
            for (int j = 0; j < n; j++) {
                a[i][j] = Double.parseDouble(scanner.next());
            }
            b[i] = Double.parseDouble(scanner.next());
        }
        for (Method method : Method.values()) {
            Optional<Solution> solution =
                solveIteratively(method, a, b, tolerance, maxIterations);
            String line = solution.map(Main::formatSolution).orElse("BRAK");
            System.out.println(line);
        }
    }
}
