// Dopasowanie wzorca, w którym ? zastępuje jeden znak, a * dowolny napis.
// Wejście: q, a potem q par wierszy: tekst i wzorzec.
// Wyjście: dla każdej pary TAK, jeśli pasuje cały tekst, albo NIE.
import java.util.Scanner;

public class Main {
    static boolean matchWildcard(String text, String pattern) {
        int i = 0;
        int j = 0;
        int starIndex = -1;
        // Od tej pozycji tekstu przykładamy blok stojący za ostatnią gwiazdką.
        int blockStart = 0;
        while (i < text.length()) {
            // Wartość -1 oznacza koniec wzorca i różni się od każdego znaku.
            int symbol = j < pattern.length() ? pattern.charAt(j) : -1;
            if (symbol == '*') {
                starIndex = j;
                blockStart = i;
                j++;
            } else if (symbol == '?' || symbol == text.charAt(i)) {
                i++;
                j++;
            } else if (starIndex >= 0) {
                // Nawrót: ostatnia gwiazdka pochłania o jeden znak więcej.
                blockStart++;
                i = blockStart;
                j = starIndex + 1;
            } else {
                return false;
            }
        }
        // Do pustej reszty tekstu pasują już tylko gwiazdki.
        return pattern.chars().skip(j).allMatch(symbol -> symbol == '*');
    }

    static String readLine(Scanner scanner) {
        return scanner.hasNextLine() ? scanner.nextLine() : "";
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = Integer.parseInt(readLine(scanner).strip());
        for (int query = 0; query < queryCount; query++) {
            String text = readLine(scanner);
            String pattern = readLine(scanner);
            System.out.println(matchWildcard(text, pattern) ? "TAK" : "NIE");
        }
    }
}
