// Szyfr podstawieniowy: zamienia litery według tablicy. Kod służy do nauki.
// Wejście: klucz (pary albo 26 liter), q i q poleceń `E tekst` lub `D tekst`.
// Wyjście: tekst zaszyfrowany (E) lub odszyfrowany (D) dla każdego polecenia.
import java.io.PrintStream;
import java.nio.charset.StandardCharsets;
import java.util.Scanner;

public class Main {
    static final String LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

    static String substituteLetters(String text, String alphabet) {
        char[] result = text.toCharArray();
        for (int i = 0; i < result.length; i++) {
            if (result[i] >= 'A' && result[i] <= 'Z') {
                result[i] = alphabet.charAt(result[i] - 'A');
            } else if (result[i] >= 'a' && result[i] <= 'z') {
                char replacement = alphabet.charAt(result[i] - 'a');
                result[i] = Character.toLowerCase(replacement);
            }
        }
        return new String(result);
    }

    // Zwraca alfabet, który cofa podstawienie.
    static String invertAlphabet(String alphabet) {
        char[] inverse = new char[LETTERS.length()];
        for (int x = 0; x < inverse.length; x++) {
            inverse[alphabet.charAt(x) - 'A'] = LETTERS.charAt(x);
        }
        return new String(inverse);
    }

    // Buduje alfabet szyfrowy z klucza takiego jak GA-DE-RY-PO-LU-KI.
    static String expandPairs(String key) {
        char[] alphabet = LETTERS.toCharArray();
        for (String pair : key.split("-")) {
            alphabet[pair.charAt(0) - 'A'] = pair.charAt(1);
            alphabet[pair.charAt(1) - 'A'] = pair.charAt(0);
        }
        return new String(alphabet);
    }

    public static void main(String[] args) {
        var scanner = new Scanner(System.in, StandardCharsets.UTF_8);
        var output = new PrintStream(System.out, true, StandardCharsets.UTF_8);
        String key = scanner.nextLine().strip();
        String alphabet = key.contains("-") ? expandPairs(key) : key;
        String inverse = invertAlphabet(alphabet);
        int queryCount = Integer.parseInt(scanner.nextLine().strip());
        for (int i = 0; i < queryCount; i++) {
            String line = scanner.nextLine();
            String text = line.length() > 2 ? line.substring(2) : "";
            String table = line.startsWith("E") ? alphabet : inverse;
            output.println(substituteLetters(text, table));
        }
    }
}
