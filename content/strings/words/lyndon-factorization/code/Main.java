// Algorytm Duvala: rozkład Lyndona i minimalna rotacja napisu.
// Wejście: jeden wiersz małych liter od a do z.
// Wyjście: czynniki rozkładu, a pod nimi minimalna rotacja.
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;

public class Main {
    static List<String> findLyndonFactors(String text) {
        List<String> factors = new ArrayList<>();
        int i = 0;
        while (i < text.length()) {
            int k = i;
            int j = i + 1;
            // Znaki od i do j - 1 powtarzają słowo Lyndona o długości j - k.
            while (j < text.length() && text.charAt(j) >= text.charAt(k)) {
                // Większy znak skleja cały fragment w jedno słowo Lyndona.
                k = text.charAt(j) == text.charAt(k) ? k + 1 : i;
                j++;
            }
            // Odcinamy pełne kopie, a niedokończoną przeczytamy od nowa.
            int period = j - k;
            while (i <= k) {
                factors.add(text.substring(i, i + period));
                i += period;
            }
        }
        return factors;
    }

    static String findMinimalRotation(String text) {
        int start = 0;
        // Szukamy ostatniego czynnika, który zaczyna się w pierwszej połowie.
        for (String factor : findLyndonFactors(text + text)) {
            if (start + factor.length() >= text.length()) {
                break;
            }
            start += factor.length();
        }
        return text.substring(start) + text.substring(0, start);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String text = scanner.hasNext() ? scanner.next() : "";
        System.out.println(String.join(" ", findLyndonFactors(text)));
        System.out.println(findMinimalRotation(text));
    }
}
