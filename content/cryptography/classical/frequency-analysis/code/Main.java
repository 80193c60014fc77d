// Analiza częstości: odgaduje klucz szyfru Cezara dla polskiego tekstu.
// Wejście: q, a potem q wierszy z szyfrogramami w ASCII.
// Wyjście: dla każdego szyfrogramu klucz, a pod nim odszyfrowany tekst.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static final int LETTER_COUNT = 26;

    // Częstości liter od A do Z w promilach; Ą liczy się jako A, Ć jako C itd.
    static final int[] POLISH_FREQUENCIES = {
        104, 18, 44, 33, 92, 2,  15, 10, 88, 22, 35, 49, 32,
        53,  78, 31, 0,  39, 51, 35, 24, 0,  40, 0,  38, 69,
    };

    static long[] countLetters(String text) {
        long[] counts = new long[LETTER_COUNT];
        for (char character : text.toCharArray()) {
            if (character >= 'A' && character <= 'Z') {
                counts[character - 'A']++;
            }
        }
        return counts;
    }

    static long scoreKey(long[] counts, int key) {
        long score = 0;
        // Litera x tekstu jawnego występuje w szyfrogramie jako x + key.
        for (int x = 0; x < LETTER_COUNT; x++) {
            score += POLISH_FREQUENCIES[x] * counts[(x + key) % LETTER_COUNT];
        }
        return score;
    }

    static int findKeyByFrequency(String ciphertext) {
        long[] counts = countLetters(ciphertext);
        int bestKey = 0;
        long bestScore = 0;
        for (int key = 0; key < LETTER_COUNT; key++) {
            long score = scoreKey(counts, key);
            // Ostra nierówność zostawia przy remisie najmniejszy klucz.
            if (score > bestScore) {
                bestKey = key;
                bestScore = score;
            }
        }
        return bestKey;
    }

    static String decryptCaesar(String ciphertext, int key) {
        char[] text = ciphertext.toCharArray();
        for (int i = 0; i < text.length; i++) {
            if (text[i] >= 'A' && text[i] <= 'Z') {
                int index = Math.floorMod(text[i] - 'A' - key, LETTER_COUNT);
                text[i] = (char) ('A' + index);
            }
        }
        return new String(text);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = Integer.parseInt(scanner.nextLine().strip());
        for (int i = 0; i < queryCount; i++) {
            String line = scanner.hasNextLine() ? scanner.nextLine() : "";
            String ciphertext = line.toUpperCase(Locale.ROOT);
            int key = findKeyByFrequency(ciphertext);
            System.out.println(key);
            System.out.println(decryptCaesar(ciphertext, key));
        }
    }
}
