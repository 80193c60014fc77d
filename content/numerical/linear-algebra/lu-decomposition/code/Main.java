// Rozkład LU: znajduje PA = LU i rozwiązuje wiele układów Ax = b.
// Wejście: n i q, potem n wierszy macierzy A oraz q wektorów b.
// Wyjście: permutacja, wspólna tablica L i U oraz q rozwiązań albo BRAK.
import java.util.Arrays;
import java.util.Locale;
import java.util.Optional;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.stream.IntStream;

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

    // Zastępuje macierz czynnikami: L pod przekątną, U na niej i nad nią.
    // Zwraca permutację wierszy, o ile macierz nie jest osobliwa.
    static Optional<int[]> decomposeLu(double[][] a) {
        int n = a.length;
        int[] permutation = IntStream.range(0, n).toArray();
        double[] tolerances = computeTolerances(a);
        for (int k = 0; k < n; k++) {
            int r = k;
            for (int i = k + 1; i < n; i++) {
                if (Math.abs(a[i][k]) > Math.abs(a[r][k])) {
                    r = i;
                }
            }
            if (Math.abs(a[r][k]) <= tolerances[k]) {
                return Optional.empty();
            }
            // Zamieniamy całe wiersze, razem z zapisanymi mnożnikami.
            double[] row = a[k];
            a[k] = a[r];
            a[r] = row;
            int index = permutation[k];
            permutation[k] = permutation[r];
            permutation[r] = index;
            for (int i = k + 1; i < n; i++) {
                a[i][k] /= a[k][k];
                for (int j = k + 1; j < n; j++) {
                    a[i][j] -= a[i][k] * a[k][j];
                }
            }
        }
        return Optional.of(permutation);
    }

    static double[] solveSystem(double[][] lu, int[] permutation, double[] b) {
        int n = lu.length;
        double[] x = new double[n];
        // W przód: Ly = Pb. Wektor y powstaje w tablicy x.
        for (int i = 0; i < n; i++) {
            x[i] = b[permutation[i]];
            for (int j = 0; j < i; j++) {
                x[i] -= lu[i][j] * x[j];
            }
        }
        // Wstecz: Ux = y.
        for (int i = n - 1; i >= 0; i--) {
            for (int j = i + 1; j < n; j++) {
                x[i] -= lu[i][j] * x[j];
            }
            x[i] /= lu[i][i];
        }
        return x;
    }

    static double[] readVector(Scanner scanner, int n) {
        double[] vector = new double[n];
        Arrays.setAll(vector, i -> Double.parseDouble(scanner.next()));
        return vector;
    }

    static void printVector(double[] vector) {
        StringJoiner line = new StringJoiner(" ");
        for (double value : vector) {
            line.add(String.format(Locale.ROOT, "%.6f", value));
        }
        System.out.println(line);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int q = scanner.nextInt();
        double[][] a = new double[n][];
        Arrays.setAll(a, i -> readVector(scanner, n));
        Optional<int[]> result = decomposeLu(a);
        if (result.isEmpty()) {
            System.out.println("BRAK");
            return;
        }
        int[] permutation = result.get();
        var indexes = Arrays.stream(permutation).mapToObj(Integer::toString);
        System.out.println(String.join(" ", indexes.toList()));
        for (double[] row : a) {
            printVector(row);
        }
        for (int i = 0; i < q; i++) {
            printVector(solveSystem(a, permutation, readVector(scanner, n)));
        }
    }
}
