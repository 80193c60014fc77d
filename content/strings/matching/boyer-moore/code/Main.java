// Algorytm Boyera-Moore'a z regułami złego znaku, dobrego sufiksu i Galila.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
import java.util.ArrayList;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Scanner;

public class Main {
    static int[] computeZFunction(CharSequence text) {
        int n = text.length();
        int[] z = new int[n];
        z[0] = n;
        int left = 0;
        int right = 0;
        for (int i = 1; i < n; i++) {
            int k = i < right ? Math.min(z[i - left], right - i) : 0;
            while (i + k < n && text.charAt(k) == text.charAt(i + k)) {
                k++;
            }
            z[i] = k;
            if (i + k > right) {
                left = i;
                right = i + k;
            }
        }
        return z;
    }

    // Element k to skok po dopasowaniu k ostatnich znaków wzorca.
    static int[] computeSuffixShifts(String pattern) {
        int m = pattern.length();
        int[] z = computeZFunction(new StringBuilder(pattern).reverse());
        int[] shifts = new int[m + 1];
        shifts[0] = m;
        // Skoki, po których pod dobrym sufiksem zostaje początek wzorca.
        for (int k = 1; k <= m; k++) {
            boolean isBorder = k < m && z[m - k] == k;
            shifts[k] = isBorder ? m - k : shifts[k - 1];
        }
        // Skoki do pełnej kopii sufiksu; krótsze nadpisują dłuższe.
        for (int shift = m - 1; shift > 0; shift--) {
            shifts[z[shift]] = shift;
        }
        return shifts;
    }

    static List<Integer> searchBoyerMoore(String text, String pattern) {
        int m = pattern.length();
        Map<Character, Integer> lastIndex = new HashMap<>();
        for (int j = 0; j < m; j++) {
            lastIndex.put(pattern.charAt(j), j);
        }
        int[] suffixShifts = computeSuffixShifts(pattern);
        int period = suffixShifts[m];

        List<Integer> positions = new ArrayList<>();
        int start = 0;
        int knownLength = 0;
        while (start + m <= text.length()) {
            int j = m - 1;
            while (j >= knownLength
                   && pattern.charAt(j) == text.charAt(start + j)) {
                j--;
            }
            if (j < knownLength) {
                positions.add(start);
                start += period;
                // Po skoku o okres początek wzorca pasuje bez sprawdzania.
                knownLength = m - period;
            } else {
                char symbol = text.charAt(start + j);
                int symbolShift = j - lastIndex.getOrDefault(symbol, -1);
                start += Math.max(symbolShift, suffixShifts[m - 1 - j]);
                knownLength = 0;
            }
        }
        return positions;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String text = scanner.nextLine();
        String pattern = scanner.nextLine();

        List<Integer> positions = searchBoyerMoore(text, pattern);

        List<String> tokens = positions.stream().map(String::valueOf).toList();
        System.out.println(positions.size());
        System.out.println(String.join(" ", tokens));
    }
}
