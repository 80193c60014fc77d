// Algorytm Karpa-Rabina: wyszukiwanie wzorca za pomocą hasza kroczącego.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;

public class Main {
    static final long BASE = 257;
    static final long MODULUS = 1_000_000_007;

    static long appendSymbol(long hash, char symbol) {
        return (hash * BASE + symbol) % MODULUS;
    }

    static long removeSymbol(long hash, char symbol, long weight) {
        // W odróżnieniu od operatora % ta metoda nie da ujemnej reszty.
        return Math.floorMod(hash - symbol * weight, MODULUS);
    }

    static long computeHash(String text) {
        long hash = 0;
        for (char symbol : text.toCharArray()) {
            hash = appendSymbol(hash, symbol);
        }
        return hash;
    }

    static List<Integer> searchRabinKarp(String text, String pattern) {
        int n = text.length();
        int m = pattern.length();
        if (m > n) {
            return List.of();
        }
        // Waga pierwszego znaku okna.
        long weight = 1;
        for (int j = 1; j < m; j++) {
            weight = weight * BASE % MODULUS;
        }
        long patternHash = computeHash(pattern);
        long windowHash = computeHash(text.substring(0, m));
        List<Integer> positions = new ArrayList<>();
        for (int start = 0; start + m <= n; start++) {
            // Równe hasze mogą być kolizją, więc sprawdzamy też znaki.
            if (windowHash == patternHash && text.startsWith(pattern, start)) {
                positions.add(start);
            }
            if (start + m < n) {
                long tailHash =
                    removeSymbol(windowHash, text.charAt(start), weight);
                windowHash = appendSymbol(tailHash, text.charAt(start + m));
            }
        }
        return positions;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String text = scanner.nextLine();
        String pattern = scanner.nextLine();

        List<Integer> positions = searchRabinKarp(text, pattern);

        List<String> tokens = positions.stream().map(String::valueOf).toList();
        System.out.println(positions.size());
        System.out.println(String.join(" ", tokens));
    }
}
