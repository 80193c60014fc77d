// Naiwne wyszukiwanie wzorca: sprawdza każde jego położenie w tekście.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem.
// Wyjście: liczba wystąpień, a pod nią ich indeksy.
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static List<Integer> findNaiveMatches(String text, String pattern) {
        int n = text.length();
        int m = pattern.length();
        List<Integer> positions = new ArrayList<>();
        for (int i = 0; i <= n - m; i++) {
            // Pierwsze j znaków wzorca pasuje do tekstu od indeksu i.
            int j = 0;
            while (j < m && text.charAt(i + j) == pattern.charAt(j)) {
                j++;
            }
            if (j == m) {
                positions.add(i);
            }
        }
        return positions;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String text = scanner.nextLine();
        String pattern = scanner.nextLine();

        List<Integer> positions = findNaiveMatches(text, pattern);

        StringJoiner line = new StringJoiner(" ");
        for (int position : positions) {
            line.add(Integer.toString(position));
        }
        System.out.println(positions.size());
        System.out.println(line);
    }
}
