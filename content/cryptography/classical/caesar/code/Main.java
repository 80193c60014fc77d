// Szyfr Cezara: przesuwa litery łacińskie o k miejsc. Kod służy do nauki.
// Wejście: klucz k, a w drugim wierszu tekst.
// Wyjście: szyfrogram, a pod nim wynik jego odszyfrowania.
import java.io.PrintStream;
import java.nio.charset.StandardCharsets;
import java.util.Scanner;

public class Main {
    static final int ALPHABET_SIZE = 26;

    static char shiftLetter(char letter, char first, int shift) {
        return (char) (first + (letter - first + shift) % ALPHABET_SIZE);
    }

    static String encryptCaesar(String text, int key) {
        // W odróżnieniu od % metoda floorMod nie da tu ujemnej reszty.
        int shift = Math.floorMod(key, ALPHABET_SIZE);
        char[] result = text.toCharArray();
        for (int i = 0; i < result.length; i++) {
            if (result[i] >= 'A' && result[i] <= 'Z') {
                result[i] = shiftLetter(result[i], 'A', shift);
            } else if (result[i] >= 'a' && result[i] <= 'z') {
                result[i] = shiftLetter(result[i], 'a', shift);
            }
        }
        return new String(result);
    }

    static String decryptCaesar(String text, int key) {
        return encryptCaesar(text, -key);
    }

    public static void main(String[] args) {
        var scanner = new Scanner(System.in, StandardCharsets.UTF_8);
        var output = new PrintStream(System.out, true, StandardCharsets.UTF_8);
        int key = Integer.parseInt(scanner.nextLine().strip());
        String text = scanner.hasNextLine() ? scanner.nextLine() : "";
        String ciphertext = encryptCaesar(text, key);
        output.println(ciphertext);
        output.println(decryptCaesar(ciphertext, key));
    }
}
