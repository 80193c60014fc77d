// Metoda Otsu: dobiera próg i zamienia obraz na czarno-biały.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: czarno-biały obraz PGM z progiem t w komentarzu.
import java.util.Arrays;
import java.util.Scanner;

public class Main {
    static final double TIE_TOLERANCE = 1e-14;

    static int findOtsuThreshold(int[] pixels, int maxValue) {
        long[] histogram = new long[maxValue + 1];
        long totalSum = 0;
        for (int value : pixels) {
            histogram[value]++;
            totalSum += value;
        }
        long darkCount = 0;
        long darkSum = 0;
        int threshold = 0;
        double bestScore = 0;
        for (int t = 0; t < maxValue; t++) {
            // Klasa ciemna obejmuje jasności od 0 do t włącznie.
            darkCount += histogram[t];
            darkSum += t * histogram[t];
            long lightCount = pixels.length - darkCount;
            long lightSum = totalSum - darkSum;
            if (darkCount == 0 || lightCount == 0) {
                continue;
            }
            // Kwadrat tej różnicy może nie zmieścić się w 64 bitach.
            double difference = darkCount * lightSum - lightCount * darkSum;
            double score = difference * difference / (darkCount * lightCount);
            // Margines sprawia, że o remisie nie rozstrzyga zaokrąglenie.
            if (score > bestScore * (1 + TIE_TOLERANCE)) {
                bestScore = score;
                threshold = t;
            }
        }
        return threshold;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
        scanner.useDelimiter("(\\s+|#.*)+");
        scanner.next("P2");
        int width = scanner.nextInt();
        int height = scanner.nextInt();
        int maxValue = scanner.nextInt();
        int[] pixels = new int[width * height];
        Arrays.setAll(pixels, i -> scanner.nextInt());
        int threshold = findOtsuThreshold(pixels, maxValue);
        StringBuilder rows = new StringBuilder();
        for (int i = 0; i < pixels.length; i++) {
            rows.append(pixels[i] <= threshold ? 0 : maxValue);
            rows.append((i + 1) % width == 0 ? '\n' : ' ');
        }
        System.out.printf("P2\n# t = %d\n", threshold);
        System.out.printf("%d %d\n%d\n%s", width, height, maxValue, rows);
    }
}
