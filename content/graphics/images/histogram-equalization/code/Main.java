// Wyrównywanie histogramu: rozkłada jasności pikseli na całą skalę.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: obraz PGM o wyrównanym histogramie.
import java.util.Arrays;
import java.util.Scanner;

public class Main {
    static int[] equalizeHistogram(int[] pixels, int maxValue) {
        int[] histogram = new int[maxValue + 1];
        for (int value : pixels) {
            histogram[value]++;
        }
        int darkest = Arrays.stream(pixels).min().orElse(0);
        int brighterCount = pixels.length - histogram[darkest];
        // W jednolitym obrazie nie ma czego rozsuwać.
        if (brighterCount == 0) {
            return pixels.clone();
        }
        int[] table = new int[maxValue + 1];
        long rank = 0;
        for (int v = darkest + 1; v <= maxValue; v++) {
            rank += histogram[v];
            // Dodanie połowy dzielnika zaokrągla iloraz do najbliższej liczby.
            long level = (maxValue * rank + brighterCount / 2) / brighterCount;
            table[v] = (int) level;
        }
        return Arrays.stream(pixels).map(value -> table[value]).toArray();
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
        int[] equalized = equalizeHistogram(pixels, maxValue);
        StringBuilder rows = new StringBuilder();
        for (int i = 0; i < equalized.length; i++) {
            rows.append(equalized[i]).append((i + 1) % width == 0 ? '\n' : ' ');
        }
        System.out.printf("P2\n%d %d\n%d\n%s", width, height, maxValue, rows);
    }
}
