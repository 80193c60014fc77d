// Szyfr Playfaira: zamienia pary liter według kwadratu. Kod służy do nauki.
// Wejście: hasło, q, a potem q poleceń `E tekst` lub `D szyfrogram`.
// Wyjście: dla każdego polecenia pary liter rozdzielone spacjami.
import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;
import java.util.stream.Collectors;

public class Main {
    static final String ALPHABET = "ABCDEFGHIKLMNOPQRSTUVWXYZ";
    static final int SIDE = 5;
    static final int ENCRYPT_STEP = 1;
    static final int DECRYPT_STEP = SIDE - 1;

    static String normalizeText(String text) {
        String letters = text.replaceAll("[^A-Za-z]", "");
        return letters.toUpperCase(Locale.ROOT).replace('J', 'I');
    }

    // Zwraca 25 liter kwadratu, wiersz po wierszu.
    static String buildSquare(String key) {
        return normalizeText(key + ALPHABET)
            .chars()
            .distinct()
            .mapToObj(Character::toString)
            .collect(Collectors.joining());
    }

    static List<String> splitPairs(String letters) {
        List<String> pairs = new ArrayList<>();
        int i = 0;
        while (i < letters.length()) {
            char first = letters.charAt(i);
            if (i + 1 < letters.length() && letters.charAt(i + 1) != first) {
                pairs.add(letters.substring(i, i + 2));
                i += 2;
            } else {
                // Wypełniacz nie zużywa litery tekstu.
                pairs.add(first + (first == 'X' ? "Q" : "X"));
                i++;
            }
        }
        return pairs;
    }

    // Współrzędne wychodzące poza kwadrat zawijają się na jego początek.
    static String getLetter(String square, int row, int column) {
        int index = (row % SIDE) * SIDE + column % SIDE;
        return square.substring(index, index + 1);
    }

    static String substitutePair(String square, String pair, int step) {
        int index1 = square.indexOf(pair.charAt(0));
        int index2 = square.indexOf(pair.charAt(1));
        int row1 = index1 / SIDE;
        int row2 = index2 / SIDE;
        int column1 = index1 % SIDE;
        int column2 = index2 % SIDE;
        if (row1 == row2) {
            return getLetter(square, row1, column1 + step)
                + getLetter(square, row2, column2 + step);
        }
        if (column1 == column2) {
            return getLetter(square, row1 + step, column1)
                + getLetter(square, row2 + step, column2);
        }
        return getLetter(square, row1, column2)
            + getLetter(square, row2, column1);
    }

    static List<String> applyPlayfair(String text, String square, int step) {
        List<String> pairs = splitPairs(normalizeText(text));
        pairs.replaceAll(pair -> substitutePair(square, pair, step));
        return pairs;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String square = buildSquare(scanner.nextLine());
        int queryCount = Integer.parseInt(scanner.nextLine().strip());
        for (int i = 0; i < queryCount; i++) {
            String line = scanner.nextLine();
            int step = line.startsWith("E") ? ENCRYPT_STEP : DECRYPT_STEP;
            List<String> pairs = applyPlayfair(line.substring(1), square, step);
            System.out.println(String.join(" ", pairs));
        }
    }
}
