// Palindromy: sprawdza, czy litery i cyfry tekstu czyta się wspak tak samo.
// Wejście: q, a potem q wierszy tekstu w UTF-8.
// Wyjście: TAK albo NIE dla każdego wiersza.
import java.nio.charset.StandardCharsets;
import java.util.Scanner;

public class Main {
    static boolean isPalindrome(String text) {
        int left = 0;
        int right = text.length() - 1;
        // Znaki poza przedziałem od left do right tworzą zgodne pary.
        while (left < right) {
            if (text.charAt(left) != text.charAt(right)) {
                return false;
            }
            left++;
            right--;
        }
        return true;
    }

    // Zostawia cyfry oraz litery zamienione na małe.
    static String normalizeText(String text) {
        StringBuilder normalized = new StringBuilder();
        for (char character : text.toCharArray()) {
            if (Character.isLetterOrDigit(character)) {
                normalized.append(Character.toLowerCase(character));
            }
        }
        return normalized.toString();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in, StandardCharsets.UTF_8);
        int queryCount = Integer.parseInt(scanner.nextLine().strip());
        for (int i = 0; i < queryCount; i++) {
            String line = scanner.hasNextLine() ? scanner.nextLine() : "";
            String text = normalizeText(line);
            System.out.println(isPalindrome(text) ? "TAK" : "NIE");
        }
    }
}
