// Soundex: zamienia nazwisko na kod fonetyczny z litery i trzech cyfr.
// Wejście: q, a potem q niepustych nazwisk z liter A–Z dowolnej wielkości.
// Wyjście: kod każdego nazwiska w osobnym wierszu.
import java.util.Scanner;

public class Main {
    private static final int CODE_LENGTH = 4;
    // Cyfry liter od A do Z. Zero oznacza literę spoza sześciu grup.
    private static final String DIGITS = "01230120022455012623010202";

    static String soundex(String name) {
        char first = Character.toUpperCase(name.charAt(0));
        StringBuilder code = new StringBuilder().append(first);
        char previous = DIGITS.charAt(first - 'A');
        for (int i = 1; i < name.length() && code.length() < CODE_LENGTH; i++) {
            char letter = Character.toUpperCase(name.charAt(i));
            // H i W, inaczej niż samogłoski, nie przerywają serii.
            if (letter == 'H' || letter == 'W') {
                continue;
            }
            char digit = DIGITS.charAt(letter - 'A');
            if (digit != '0' && digit != previous) {
                code.append(digit);
            }
            previous = digit;
        }
        return code + "0".repeat(CODE_LENGTH - code.length());
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        int q = input.nextInt();
        for (int i = 0; i < q; i++) {
            System.out.println(soundex(input.next()));
        }
    }
}
