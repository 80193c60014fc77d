// Algorytm Knutha-Morrisa-Pratta: wszystkie wystąpienia wzorca w tekście.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;

public class Main {
    // Zwraca długość dopasowania po przeczytaniu kolejnego znaku.
    static int advanceMatch(String pattern, int[] prefix, int matched,
                            char symbol) {
        // Próbujemy przedłużyć coraz krótsze prefikso-sufiksy.
        while (matched > 0 && pattern.charAt(matched) != symbol) {
            matched = prefix[matched - 1];
        }
        return pattern.charAt(matched) == symbol ? matched + 1 : 0;
    }

    static int[] computePrefixFunction(String pattern) {
        int[] prefix = new int[pattern.length()];
        for (int i = 1; i < pattern.length(); i++) {
            char symbol = pattern.charAt(i);
            prefix[i] = advanceMatch(pattern, prefix, prefix[i - 1], symbol);
        }
        return prefix;
    }

    static List<Integer> searchKmp(String text, String pattern) {
        int[] prefix = computePrefixFunction(pattern);
        List<Integer> positions = new ArrayList<>();
        int matched = 0;
        for (int i = 0; i < text.length(); i++) {
            matched = advanceMatch(pattern, prefix, matched, text.charAt(i));
            if (matched == pattern.length()) {
                positions.add(i - matched + 1);
                // Koniec tego wystąpienia może być początkiem następnego.
                matched = prefix[matched - 1];
            }
        }
        return positions;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String text = scanner.nextLine();
        String pattern = scanner.nextLine();

        List<Integer> positions = searchKmp(text, pattern);

        List<String> tokens = positions.stream().map(String::valueOf).toList();
        System.out.println(positions.size());
        System.out.println(String.join(" ", tokens));
    }
}
