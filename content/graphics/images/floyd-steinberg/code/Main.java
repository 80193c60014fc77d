// Algorytm Floyda-Steinberga: oddaje szarości czarnymi i białymi pikselami.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: czarno-biały obraz PGM po rozproszeniu błędu.
import java.util.Arrays;
import java.util.Scanner;

public class Main {
    // Zmienia obraz w miejscu.
    static void applyFloydSteinberg(int[][] image, int maxValue) {
        int width = image[0].length;
        // Kolumna x ma indeks x + 1, a skrajne pola leżą poza obrazem.
        double[] errors = new double[width + 2];
        for (int[] row : image) {
            double[] nextErrors = new double[width + 2];
            for (int x = 0; x < width; x++) {
                double value = row[x] + errors[x + 1];
                row[x] = value < maxValue / 2.0 ? 0 : maxValue;
                // Błąd dostaje prawy sąsiad i trzej dolni, licząc od lewej.
                double error = value - row[x];
                errors[x + 2] += error * 7 / 16;
                nextErrors[x] += error * 3 / 16;
                nextErrors[x + 1] += error * 5 / 16;
                nextErrors[x + 2] += error / 16;
            }
            errors = nextErrors;
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
        scanner.useDelimiter("(\\s+|#.*)+");
        scanner.next("P2");
        int width = scanner.nextInt();
        int height = scanner.nextInt();
        int maxValue = scanner.nextInt();
        int[][] image = new int[height][width];
        for (int[] row : image) {
            Arrays.setAll(row, x -> scanner.nextInt());
        }
        applyFloydSteinberg(image, maxValue);
        StringBuilder rows = new StringBuilder();
        for (int[] row : image) {
            for (int x = 0; x < width; x++) {
                rows.append(row[x]).append(x + 1 < width ? ' ' : '\n');
            }
        }
        System.out.printf("P2\n%d %d\n%d\n%s", width, height, maxValue, rows);
    }
}
