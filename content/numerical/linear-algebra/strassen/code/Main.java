// Algorytm Strassena: mnoży dwie macierze kwadratowe liczb całkowitych.
// Wejście: n, a potem n wierszy macierzy A i n wierszy macierzy B.
// Wyjście: n wierszy iloczynu AB.
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    // Bloki o takim lub mniejszym boku taniej jest mnożyć z definicji.
    private static final int THRESHOLD = 16;

    static long[][] addBlocks(long[][] a, long[][] b) {
        long[][] sum = new long[a.length][a.length];
        for (int i = 0; i < a.length; i++) {
            for (int j = 0; j < a.length; j++) {
                sum[i][j] = a[i][j] + b[i][j];
            }
        }
        return sum;
    }

    static long[][] subtractBlocks(long[][] a, long[][] b) {
        long[][] difference = new long[a.length][a.length];
        for (int i = 0; i < a.length; i++) {
            for (int j = 0; j < a.length; j++) {
                difference[i][j] = a[i][j] - b[i][j];
            }
        }
        return difference;
    }

    static long[][] multiplyNaive(long[][] a, long[][] b) {
        long[][] c = new long[a.length][a.length];
        for (int i = 0; i < a.length; i++) {
            for (int k = 0; k < a.length; k++) {
                for (int j = 0; j < a.length; j++) {
                    c[i][j] += a[i][k] * b[k][j];
                }
            }
        }
        return c;
    }

    // Część bloku wystającą poza macierz wypełnia zerami.
    static long[][] copyBlock(long[][] matrix, int top, int left, int size) {
        long[][] block = new long[size][size];
        int width = Math.min(size, matrix.length - left);
        for (int i = 0; i < size && top + i < matrix.length; i++) {
            System.arraycopy(matrix[top + i], left, block[i], 0, width);
        }
        return block;
    }

    static void setBlock(long[][] matrix, int top, int left, long[][] block) {
        for (int i = 0; i < block.length; i++) {
            System.arraycopy(block[i], 0, matrix[top + i], left, block.length);
        }
    }

    // Bok obu macierzy musi być potęgą dwójki.
    static long[][] multiplyBlocks(long[][] a, long[][] b) {
        if (a.length <= THRESHOLD) {
            return multiplyNaive(a, b);
        }
        int half = a.length / 2;
        long[][] a11 = copyBlock(a, 0, 0, half);
        long[][] a12 = copyBlock(a, 0, half, half);
        long[][] a21 = copyBlock(a, half, 0, half);
        long[][] a22 = copyBlock(a, half, half, half);
        long[][] b11 = copyBlock(b, 0, 0, half);
        long[][] b12 = copyBlock(b, 0, half, half);
        long[][] b21 = copyBlock(b, half, 0, half);
        long[][] b22 = copyBlock(b, half, half, half);

        long[][] m1 = multiplyBlocks(addBlocks(a11, a22), addBlocks(b11, b22));
        long[][] m2 = multiplyBlocks(addBlocks(a21, a22), b11);
        long[][] m3 = multiplyBlocks(a11, subtractBlocks(b12, b22));
        long[][] m4 = multiplyBlocks(a22, subtractBlocks(b21, b11));
        long[][] m5 = multiplyBlocks(addBlocks(a11, a12), b22);
        long[][] m6 =
            multiplyBlocks(subtractBlocks(a21, a11), addBlocks(b11, b12));
        long[][] m7 =
            multiplyBlocks(subtractBlocks(a12, a22), addBlocks(b21, b22));

        long[][] c = new long[a.length][a.length];
        setBlock(c, 0, 0, addBlocks(subtractBlocks(addBlocks(m1, m4), m5), m7));
        setBlock(c, 0, half, addBlocks(m3, m5));
        setBlock(c, half, 0, addBlocks(m2, m4));
        setBlock(c, half, half,
                 addBlocks(subtractBlocks(m1, m2), addBlocks(m3, m6)));
        return c;
    }

    static long[][] strassen(long[][] a, long[][] b) {
        // Dopisane zera nie zmieniają lewego górnego rogu iloczynu.
        int size = 1;
        while (size < a.length) {
            size *= 2;
        }
        long[][] paddedA = copyBlock(a, 0, 0, size);
        long[][] paddedB = copyBlock(b, 0, 0, size);
        return copyBlock(multiplyBlocks(paddedA, paddedB), 0, 0, a.length);
    }

    static long[][] readMatrix(Scanner scanner, int n) {
        long[][] matrix = new long[n][n];
        for (long[] row : matrix) {
            for (int j = 0; j < n; j++) {
                row[j] = Long.parseLong(scanner.next());
            }
        }
        return matrix;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        long[][] a = readMatrix(scanner, n);
        long[][] b = readMatrix(scanner, n);
        for (long[] row : strassen(a, b)) {
            StringJoiner line = new StringJoiner(" ");
            for (long value : row) {
                line.add(Long.toString(value));
            }
            System.out.println(line);
        }
    }
}
