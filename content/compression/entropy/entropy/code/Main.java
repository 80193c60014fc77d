// Entropia informacji: średnia liczba bitów, jaką niesie jeden znak tekstu.
// Wejście: wiersz znaków ASCII.
// Wyjście: entropia w bitach na znak, a pod nią liczba bitów całego tekstu.
import java.util.HashMap;
import java.util.Locale;
import java.util.Map;
import java.util.Scanner;

public class Main {
    static double computeEntropy(String text) {
        Map<Character, Integer> counts = new HashMap<>();
        for (int i = 0; i < text.length(); i++) {
            counts.merge(text.charAt(i), 1, Integer::sum);
        }
        double entropy = 0;
        for (int count : counts.values()) {
            double p = (double) count / text.length();
            // `Math.log` to logarytm naturalny, więc zmieniamy podstawę na 2.
            entropy += p * Math.log(1 / p) / Math.log(2);
        }
        return entropy;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String text = scanner.hasNextLine() ? scanner.nextLine() : "";
        double entropy = computeEntropy(text);
        System.out.printf(Locale.ROOT, "%.4f%n", entropy);
        System.out.printf(Locale.ROOT, "%.4f%n", entropy * text.length());
    }
}
