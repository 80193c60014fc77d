// Eliminacja Gaussa: rozwiązuje układ n równań liniowych z n niewiadomymi.
// Wejście: n, potem n wierszy: współczynniki i wyraz wolny równania.
// Wyjście: niewiadome, BRAK (układ sprzeczny) albo INF (nieoznaczony).
import java.util.Arrays;
import java.util.Locale;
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

    // Sprowadza macierz do postaci schodkowej i zwraca rząd jej lewej części.
    static int gaussianElimination(double[][] a, double[] tolerances) {
        int n = a.length;
        int rank = 0;
        for (int k = 0; k < n; k++) {
            // Największy element główny daje mnożniki o module najwyżej 1.
            int pivotRow = rank;
            for (int i = rank + 1; i < n; i++) {
                if (Math.abs(a[i][k]) > Math.abs(a[pivotRow][k])) {
                    pivotRow = i;
                }
            }
            if (Math.abs(a[pivotRow][k]) <= tolerances[k]) {
                continue;
            }
            double[] row = a[rank];
            a[rank] = a[pivotRow];
            a[pivotRow] = row;
            for (int i = rank + 1; i < n; i++) {
                double multiplier = a[i][k] / a[rank][k];
                for (int j = k; j <= n; j++) {
                    a[i][j] -= multiplier * a[rank][j];
                }
            }
            rank++;
        }
        return rank;
    }

    // Wymaga postaci schodkowej o rzędzie n.
    static double[] substituteBack(double[][] a) {
        int n = a.length;
        double[] x = new double[n];
        for (int i = n - 1; i >= 0; i--) {
            x[i] = a[i][n];
            for (int j = i + 1; j < n; j++) {
                x[i] -= a[i][j] * x[j];
            }
            x[i] /= a[i][i];
        }
        return x;
    }

    // Wiersze bez elementu głównego to równania postaci 0 = c.
    static boolean isConsistent(double[][] a, int rank, double tolerance) {
        int n = a.length;
        return Arrays.stream(a, rank, n)
            .allMatch(row -> Math.abs(row[n]) <= tolerance);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        double[][] a = new double[n][n + 1];
        for (double[] row : a) {
            for (int j = 0; j <= n; j++) {
                row[j] = Double.parseDouble(scanner.next());
            }
        }
        double[] tolerances = computeTolerances(a);
        int rank = gaussianElimination(a, tolerances);
        if (rank < n) {
            System.out.println(isConsistent(a, rank, tolerances[n]) ? "INF"
                                                                    : "BRAK");
            return;
        }
        StringJoiner line = new StringJoiner(" ");
        for (double value : substituteBack(a)) {
            line.add(String.format(Locale.ROOT, "%.6f", value));
        }
        System.out.println(line);
    }
}
