// Filtr splotowy: zastępuje każdy piksel ważoną sumą jego otoczenia.
// Wejście: obraz PGM (P2), nieparzyste k i maska k na k.
// Wyjście: przefiltrowany obraz PGM.
import java.util.Arrays;
import java.util.Scanner;

public class Main {
    static int clampValue(int value, int limit) {
        return Math.min(Math.max(value, 0), limit);
    }

    // Poza obrazem powielamy najbliższy piksel z brzegu.
    static int getPixel(int[][] image, int y, int x) {
        int[] row = image[clampValue(y, image.length - 1)];
        return row[clampValue(x, row.length - 1)];
    }

    static int computeWeightedSum(int[][] image, int[][] kernel, int y, int x) {
        int radius = kernel.length / 2;
        int sum = 0;
        for (int i = 0; i < kernel.length; i++) {
            for (int j = 0; j < kernel.length; j++) {
                // Odejmowanie indeksów obraca maskę o 180 stopni.
                int pixel = getPixel(image, y + radius - i, x + radius - j);
                sum += kernel[i][j] * pixel;
            }
        }
        return sum;
    }

    static int[][] convolveImage(int[][] image, int[][] kernel, int maxValue) {
        var weights = Arrays.stream(kernel).flatMapToInt(Arrays::stream);
        int divisor = Math.max(weights.sum(), 1);
        int[][] result = new int[image.length][image[0].length];
        for (int y = 0; y < image.length; y++) {
            for (int x = 0; x < image[y].length; x++) {
                int sum = computeWeightedSum(image, kernel, y, x);
                int rounded = (sum + divisor / 2) / divisor;
                result[y][x] = clampValue(rounded, maxValue);
            }
        }
        return result;
    }

    static int[][] readMatrix(Scanner scanner, int width, int height) {
        int[][] matrix = new int[height][width];
        for (int[] row : matrix) {
            Arrays.setAll(row, x -> scanner.nextInt());
        }
        return matrix;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
        scanner.useDelimiter("(\\s+|#.*)+");
        scanner.next("P2");
        int width = scanner.nextInt();
        int height = scanner.nextInt();
        int maxValue = scanner.nextInt();
        int[][] image = readMatrix(scanner, width, height);
        int k = scanner.nextInt();
        int[][] kernel = readMatrix(scanner, k, k);
        StringBuilder rows = new StringBuilder();
        for (int[] row : convolveImage(image, kernel, maxValue)) {
            for (int x = 0; x < width; x++) {
                rows.append(row[x]).append(x + 1 < width ? ' ' : '\n');
            }
        }
        System.out.printf("P2\n%d %d\n%d\n%s", width, height, maxValue, rows);
    }
}
