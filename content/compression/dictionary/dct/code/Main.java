// Transformata kosinusowa: koduje i dekoduje bloki obrazu tak jak JPEG.
// Wejście: jakość od 1 do 100, a potem obraz PGM (P2) o jasnościach do 255.
// Wyjście: wiersz współczynników na każdy blok i odtworzony obraz PGM.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    record Cell(int u, int v) {}

    private static final int SIZE = 8;
    private static final int LEVEL_SHIFT = 128;
    private static final int[][] BASE_STEPS = {
        {16, 11, 10, 16, 24, 40, 51, 61},
        {12, 12, 14, 19, 26, 58, 60, 55},
        {14, 13, 16, 24, 40, 57, 69, 56},
        {14, 17, 22, 29, 51, 87, 80, 62},
        {18, 22, 37, 56, 68, 109, 103, 77},
        {24, 35, 55, 64, 81, 104, 113, 92},
        {49, 64, 78, 87, 103, 121, 120, 101},
        {72, 92, 95, 98, 112, 100, 103, 99},
    };
    private static final double[][] BASIS = createBasis();
    private static final List<Cell> ZIGZAG = createZigzag();

    static double[][] createBasis() {
        double[][] basis = new double[SIZE][SIZE];
        for (int k = 0; k < SIZE; k++) {
            double scale = Math.sqrt((k == 0 ? 1.0 : 2.0) / SIZE);
            for (int j = 0; j < SIZE; j++) {
                double angle = (2 * j + 1) * k * Math.PI / (2 * SIZE);
                basis[k][j] = scale * Math.cos(angle);
            }
        }
        return basis;
    }

    // Nieparzyste przekątne biegną w dół, a parzyste w górę.
    static List<Cell> createZigzag() {
        List<Cell> cells = new ArrayList<>();
        for (int diagonal = 0; diagonal < 2 * SIZE - 1; diagonal++) {
            for (int i = 0; i <= diagonal; i++) {
                int u = diagonal % 2 == 1 ? i : diagonal - i;
                int v = diagonal - u;
                if (u < SIZE && v < SIZE) {
                    cells.add(new Cell(u, v));
                }
            }
        }
        return cells;
    }

    // Wynik jest transponowany, więc drugie wywołanie przekształci kolumny.
    static double[][] transformRows(double[][] block, boolean inverse) {
        double[][] result = new double[SIZE][SIZE];
        for (int row = 0; row < SIZE; row++) {
            for (int k = 0; k < SIZE; k++) {
                for (int j = 0; j < SIZE; j++) {
                    double weight = inverse ? BASIS[j][k] : BASIS[k][j];
                    result[k][row] += weight * block[row][j];
                }
            }
        }
        return result;
    }

    static double[][] dct(double[][] block, boolean inverse) {
        return transformRows(transformRows(block, inverse), inverse);
    }

    // Margines 1e-9 zaokrągla w górę także połówki obliczone z niedomiarem.
    static int roundHalfUp(double value) {
        return (int) Math.floor(value + 0.5 + 1e-9);
    }

    static int clampValue(int value, int min, int max) {
        return Math.min(Math.max(value, min), max);
    }

    static int computeStep(Cell cell, int quality) {
        int percent = quality < 50 ? 5000 / quality : 200 - 2 * quality;
        int step = (BASE_STEPS[cell.u()][cell.v()] * percent + 50) / 100;
        return clampValue(step, 1, 255);
    }

    static int[] encodeBlock(int[][] image, int top, int left, int quality) {
        // Poza obrazem powtarzamy skrajne piksele.
        double[][] block = new double[SIZE][SIZE];
        for (int y = 0; y < SIZE; y++) {
            int[] row = image[Math.min(top + y, image.length - 1)];
            for (int x = 0; x < SIZE; x++) {
                int pixel = row[Math.min(left + x, row.length - 1)];
                block[y][x] = pixel - LEVEL_SHIFT;
            }
        }
        double[][] f = dct(block, false);
        int[] code = new int[ZIGZAG.size()];
        int length = 1;
        for (int i = 0; i < code.length; i++) {
            Cell cell = ZIGZAG.get(i);
            int step = computeStep(cell, quality);
            code[i] = roundHalfUp(f[cell.u()][cell.v()] / step);
            if (code[i] != 0) {
                length = i + 1;
            }
        }
        return Arrays.copyOf(code, length);
    }

    static void decodeBlock(int[] code, int[][] image, int top, int left,
                            int quality) {
        double[][] f = new double[SIZE][SIZE];
        for (int i = 0; i < code.length; i++) {
            Cell cell = ZIGZAG.get(i);
            f[cell.u()][cell.v()] = code[i] * computeStep(cell, quality);
        }
        double[][] block = dct(f, true);
        for (int y = 0; y < SIZE && top + y < image.length; y++) {
            int[] row = image[top + y];
            for (int x = 0; x < SIZE && left + x < row.length; x++) {
                int pixel = roundHalfUp(block[y][x] + LEVEL_SHIFT);
                row[left + x] = clampValue(pixel, 0, 255);
            }
        }
    }

    static int[][] readImage(Scanner scanner) {
        scanner.next("P2");
        int width = scanner.nextInt();
        int height = scanner.nextInt();
        scanner.next("255");
        int[][] image = new int[height][width];
        for (int[] row : image) {
            for (int x = 0; x < width; x++) {
                row[x] = scanner.nextInt();
            }
        }
        return image;
    }

    static void printValues(int... values) {
        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
        scanner.useDelimiter("(\\s+|#.*)+");
        int quality = scanner.nextInt();
        int[][] image = readImage(scanner);
        int height = image.length;
        int width = image[0].length;
        int[][] decoded = new int[height][width];
        for (int top = 0; top < height; top += SIZE) {
            for (int left = 0; left < width; left += SIZE) {
                int[] code = encodeBlock(image, top, left, quality);
                printValues(code);
                decodeBlock(code, decoded, top, left, quality);
            }
        }
        System.out.println("P2\n" + width + " " + height + "\n255");
        for (int[] row : decoded) {
            printValues(row);
        }
    }
}
