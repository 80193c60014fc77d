// Operator Sobela: wyznacza siłę krawędzi w każdym pikselu obrazu.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: obraz PGM z długościami gradientu podzielonymi przez 4.
import java.util.Arrays;
import java.util.Scanner;

public class Main {
    // Powielamy skrajne piksele, żeby brzeg obrazu nie udawał krawędzi.
    static int getPixel(int[][] image, int y, int x) {
        int[] row = image[Math.min(Math.max(y, 0), image.length - 1)];
        return row[Math.min(Math.max(x, 0), row.length - 1)];
    }

    static double computeMagnitude(int[][] image, int y, int x) {
        int gx = 0;
        int gy = 0;
        for (int i = -1; i <= 1; i++) {
            int weight = i == 0 ? 2 : 1;
            gx += weight * getPixel(image, y + i, x + 1);
            gx -= weight * getPixel(image, y + i, x - 1);
            gy += weight * getPixel(image, y + 1, x + i);
            gy -= weight * getPixel(image, y - 1, x + i);
        }
        return Math.sqrt(gx * gx + gy * gy);
    }

    static int[][] applySobel(int[][] image, int maxValue) {
        int[][] edges = new int[image.length][image[0].length];
        for (int y = 0; y < image.length; y++) {
            for (int x = 0; x < image[y].length; x++) {
                // Dzielenie przez sumę wag 1 + 2 + 1 przywraca skalę jasności.
                double strength = computeMagnitude(image, y, x) / 4;
                edges[y][x] = Math.min((int) Math.round(strength), maxValue);
            }
        }
        return edges;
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
        StringBuilder rows = new StringBuilder();
        for (int[] row : applySobel(image, maxValue)) {
            for (int x = 0; x < width; x++) {
                rows.append(row[x]).append(x + 1 < width ? ' ' : '\n');
            }
        }
        System.out.printf("P2\n%d %d\n%d\n%s", width, height, maxValue, rows);
    }
}
