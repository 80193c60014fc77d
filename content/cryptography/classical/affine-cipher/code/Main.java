// Szyfr afiniczny: zamienia literę x na (ax + b) mod 26. Kod służy do nauki.
// Wejście: a i b, potem q oraz q poleceń `E tekst` lub `D tekst`.
// Wyjście: wynik każdego polecenia albo BRAK, gdy klucza nie da się odwrócić.
import java.io.PrintStream;
import java.nio.charset.StandardCharsets;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    static final int ALPHABET_SIZE = 26;

    record Key(int a, int b) {}

    static char mapLetter(char letter, char first, Key key) {
        int x = letter - first;
        return (char) (first + (key.a() * x + key.b()) % ALPHABET_SIZE);
    }

    static String applyAffine(String text, Key key) {
        char[] result = text.toCharArray();
        for (int i = 0; i < result.length; i++) {
            if (result[i] >= 'A' && result[i] <= 'Z') {
                result[i] = mapLetter(result[i], 'A', key);
            } else if (result[i] >= 'a' && result[i] <= 'z') {
                result[i] = mapLetter(result[i], 'a', key);
            }
        }
        return new String(result);
    }

    // Zwraca klucz odszyfrowujący, o ile a ma odwrotność.
    static Optional<Key> invertKey(Key key) {
        for (int c = 1; c < ALPHABET_SIZE; c++) {
            if (key.a() * c % ALPHABET_SIZE == 1) {
                int shift = Math.floorMod(-c * key.b(), ALPHABET_SIZE);
                return Optional.of(new Key(c, shift));
            }
        }
        return Optional.empty();
    }

    public static void main(String[] args) {
        var scanner = new Scanner(System.in, StandardCharsets.UTF_8);
        var output = new PrintStream(System.out, true, StandardCharsets.UTF_8);
        Key key = new Key(scanner.nextInt(), scanner.nextInt());
        Optional<Key> inverse = invertKey(key);
        if (inverse.isEmpty()) {
            output.println("BRAK");
            return;
        }
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            String line = scanner.skip("\\s*").nextLine();
            String text = line.length() > 2 ? line.substring(2) : "";
            Key queryKey = line.startsWith("E") ? key : inverse.get();
            output.println(applyAffine(text, queryKey));
        }
    }
}
