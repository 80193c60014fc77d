// Porządek leksykograficzny: porównuje napisy według kodów znaków.
// Wejście: q, a potem q par napisów, każdy napis w osobnym wierszu.
// Wyjście: znak <, = albo > dla każdej pary.
import java.nio.charset.StandardCharsets;
import java.util.Scanner;

public class Main {
    static final String RELATION_SYMBOLS = "<=>";

    // Zwraca -1, gdy first < second, 1, gdy first > second, a inaczej 0.
    static int compareTexts(String first, String second) {
        int shorterLength = Math.min(first.length(), second.length());
        for (int i = 0; i < shorterLength; i++) {
            if (first.charAt(i) != second.charAt(i)) {
                return Integer.signum(first.charAt(i) - second.charAt(i));
            }
        }
        // Jeden napis jest prefiksem drugiego, więc rozstrzyga długość.
        return Integer.signum(first.length() - second.length());
    }

    static String readLine(Scanner scanner) {
        return scanner.hasNextLine() ? scanner.nextLine() : "";
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in, StandardCharsets.UTF_8);
        int pairCount = Integer.parseInt(readLine(scanner).strip());
        for (int i = 0; i < pairCount; i++) {
            String first = readLine(scanner);
            String second = readLine(scanner);
            int order = compareTexts(first, second);
            System.out.println(RELATION_SYMBOLS.charAt(order + 1));
        }
    }
}
