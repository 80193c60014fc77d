// Mnożenie macierzy: oblicza iloczyn dwóch macierzy liczb całkowitych.
// Wejście: n, m, p, potem wierszami macierze A (n x m) i B (m x p).
// Wyjście: iloczyn AB, n wierszy po p liczb.
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static long[][] multiplyMatrices(long[][] a, long[][] b) {
        int n = a.length;
        int m = b.length;
        int p = b[0].length;
        long[][] c = new long[n][p];
        for (int i = 0; i < n; i++) {
            for (int j = 0; j < p; j++) {
                // Indeks k biegnie wzdłuż wiersza A i w dół kolumny B.
                long sum = 0;
                for (int k = 0; k < m; k++) {
                    sum += a[i][k] * b[k][j];
                }
                c[i][j] = sum;
            }
        }
        return c;
    }

    static long[][] readMatrix(Scanner scanner, int rowCount, int columnCount) {
        long[][] matrix = new long[rowCount][columnCount];
        for (long[] row : matrix) {
            for (int j = 0; j < columnCount; j++) {
                row[j] = Long.parseLong(scanner.next());
            }
        }
        return matrix;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        int p = scanner.nextInt();
        long[][] a = readMatrix(scanner, n, m);
        long[][] b = readMatrix(scanner, m, p);
        for (long[] row : multiplyMatrices(a, b)) {
            StringJoiner line = new StringJoiner(" ");
            for (long value : row) {
                line.add(Long.toString(value));
            }
            System.out.println(line);
        }
    }
}
