// Wyznacznik macierzy: oblicza go eliminacją Gaussa.
// Wejście: n, potem n wierszy po n liczb rzeczywistych.
// Wyjście: wyznacznik z sześcioma cyframi po kropce.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    // Nadpisuje podaną macierz.
    static double computeDeterminant(double[][] a) {
        int n = a.length;
        double determinant = 1.0;
        for (int k = 0; k < n; k++) {
            int pivotRow = k;
            for (int i = k + 1; i < n; i++) {
                if (Math.abs(a[i][k]) > Math.abs(a[pivotRow][k])) {
                    pivotRow = i;
                }
            }
            // Progu nie stosujemy: mały czynnik nie oznacza małego iloczynu.
            if (a[pivotRow][k] == 0.0) {
                return 0.0;
            }
            if (pivotRow != k) {
                double[] row = a[k];
                a[k] = a[pivotRow];
                a[pivotRow] = row;
                determinant = -determinant;
            }
            determinant *= a[k][k];
            // Odejmowanie wielokrotności wiersza zachowuje wyznacznik.
            for (int i = k + 1; i < n; i++) {
                double multiplier = a[i][k] / a[k][k];
                for (int j = k; j < n; j++) {
                    a[i][j] -= multiplier * a[k][j];
                }
            }
        }
        return determinant;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        double[][] a = new double[n][n];
        for (double[] row : a) {
            for (int j = 0; j < n; j++) {
                row[j] = Double.parseDouble(scanner.next());
            }
        }
        System.out.printf(Locale.ROOT, "%.6f%n", computeDeterminant(a));
    }
}
