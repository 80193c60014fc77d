// Anagramy: sprawdza przez zliczanie, czy dwa słowa mają te same litery.
// Wejście: q, a potem q par słów z małych liter od a do z.
// Wyjście: TAK albo NIE dla każdej pary.
import java.util.Scanner;

public class Main {
    static final int ALPHABET_SIZE = 26;

    static boolean areAnagrams(String first, String second) {
        if (first.length() != second.length()) {
            return false;
        }
        int[] counts = new int[ALPHABET_SIZE];
        for (char letter : first.toCharArray()) {
            counts[letter - 'a']++;
        }
        for (char letter : second.toCharArray()) {
            if (counts[letter - 'a'] == 0) {
                return false;
            }
            counts[letter - 'a']--;
        }
        // Długości są równe, więc skoro liter nie zabrakło, żadna nie została.
        return true;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int pairCount = scanner.nextInt();
        for (int i = 0; i < pairCount; i++) {
            String first = scanner.next();
            String second = scanner.next();
            System.out.println(areAnagrams(first, second) ? "TAK" : "NIE");
        }
    }
}
