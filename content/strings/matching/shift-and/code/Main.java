// Algorytm Shift-And: wystąpienia wzorca, w którym ? to dowolny znak.
// Wejście: wiersz z tekstem i wiersz z wzorcem (od 1 do 64 znaków ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Scanner;

public class Main {
    static final char WILDCARD = '?';

    // Bit j maski mówi, czy dany znak może stać na pozycji j wzorca.
    static long[] buildMasks(String pattern) {
        long wildcardMask = 0;
        for (int j = 0; j < pattern.length(); j++) {
            if (pattern.charAt(j) == WILDCARD) {
                wildcardMask |= 1L << j;
            }
        }
        long[] masks = new long[Character.MAX_VALUE + 1];
        Arrays.fill(masks, wildcardMask);
        for (int j = 0; j < pattern.length(); j++) {
            masks[pattern.charAt(j)] |= 1L << j;
        }
        return masks;
    }

    static List<Integer> searchShiftAnd(String text, String pattern) {
        long[] masks = buildMasks(pattern);
        long matchBit = 1L << (pattern.length() - 1);
        List<Integer> positions = new ArrayList<>();
        // Bit j stanu: prefiks długości j + 1 pasuje do ostatnich znaków.
        long state = 0;
        for (int i = 0; i < text.length(); i++) {
            state = ((state << 1) | 1) & masks[text.charAt(i)];
            // Bit 63 jest bitem znaku, więc warunek > 0 byłby błędny.
            if ((state & matchBit) != 0) {
                positions.add(i - pattern.length() + 1);
            }
        }
        return positions;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String text = scanner.nextLine();
        String pattern = scanner.nextLine();

        List<Integer> positions = searchShiftAnd(text, pattern);

        List<String> tokens = positions.stream().map(String::valueOf).toList();
        System.out.println(positions.size());
        System.out.println(String.join(" ", tokens));
    }
}
