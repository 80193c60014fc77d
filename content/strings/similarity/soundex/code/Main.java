// Soundex: zamienia nazwisko na kod fonetyczny z litery i trzech cyfr.
// Wejście: q, a potem q wierszy z nazwiskami; liczą się tylko A–Z i a–z.
// Wyjście: kod każdego nazwiska w osobnym wierszu.
import java.util.Scanner;

public class Main {
    private static final int CODE_LENGTH = 4;
    // Cyfry liter od A do Z. Zero oznacza literę spoza sześciu grup.
    private static final String DIGITS = "01230120022455012623010202";

    private static boolean isAsciiLetter(char symbol) {
        return symbol < 128 && Character.isLetter(symbol);
    }

    static String soundex(String name) {
        StringBuilder code = new StringBuilder();
        char previous = '0';
        for (int i = 0; i < name.length() && code.length() < CODE_LENGTH; i++) {
            if (!isAsciiLetter(name.charAt(i))) {
                continue;
            }
            char letter = Character.toUpperCase(name.charAt(i));
            char digit = DIGITS.charAt(letter - 'A');
            if (code.isEmpty()) {
                code.append(letter);
            } else if (digit != '0' && digit != previous) {
                code.append(digit);
            }
            // H i W, inaczej niż samogłoski, nie przerywają serii.
            if (letter != 'H' && letter != 'W') {
                previous = digit;
            }
        }
        return code + "0".repeat(CODE_LENGTH - code.length());
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        int q = Integer.parseInt(input.nextLine().trim());
        for (int i = 0; i < q; i++) {
            System.out.println(soundex(input.nextLine()));
        }
    }
}
