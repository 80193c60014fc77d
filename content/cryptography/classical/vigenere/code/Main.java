// Szyfr Vigenère'a: przesuwa litery według klucza. Kod służy do nauki.
// Wejście: klucz z liter, q, a potem q poleceń `E tekst` lub `D tekst`.
// Wyjście: szyfrogram (E) albo tekst jawny (D) dla każdego polecenia.
import java.io.PrintStream;
import java.nio.charset.StandardCharsets;
import java.util.Scanner;

public class Main {
    static final int ALPHABET_SIZE = 26;
    static final int ENCRYPT = 1;
    static final int DECRYPT = -1;

    static boolean isLatinLetter(char character) {
        return (character >= 'A' && character <= 'Z')
            || (character >= 'a' && character <= 'z');
    }

    static char shiftLetter(char letter, int shift) {
        char first = Character.isUpperCase(letter) ? 'A' : 'a';
        int y = Math.floorMod(letter - first + shift, ALPHABET_SIZE);
        return (char) (first + y);
    }

    // Dodaje klucz do tekstu (ENCRYPT) albo go odejmuje (DECRYPT).
    static String applyVigenere(String text, String key, int direction) {
        char[] result = text.toCharArray();
        // Tylko litery zużywają klucz, więc liczymy je osobno.
        int letterCount = 0;
        for (int i = 0; i < result.length; i++) {
            if (isLatinLetter(result[i])) {
                char keyLetter = key.charAt(letterCount % key.length());
                int shift = Character.toUpperCase(keyLetter) - 'A';
                result[i] = shiftLetter(result[i], direction * shift);
                letterCount++;
            }
        }
        return new String(result);
    }

    public static void main(String[] args) {
        var scanner = new Scanner(System.in, StandardCharsets.UTF_8);
        var output = new PrintStream(System.out, true, StandardCharsets.UTF_8);
        String key = scanner.nextLine().strip();
        int queryCount = Integer.parseInt(scanner.nextLine().strip());
        for (int i = 0; i < queryCount; i++) {
            String line = scanner.nextLine();
            String text = line.length() > 2 ? line.substring(2) : "";
            int direction = line.startsWith("E") ? ENCRYPT : DECRYPT;
            output.println(applyVigenere(text, key, direction));
        }
    }
}
