// ISBN i EAN-13: sprawdza numery i zamienia ISBN-10 na ISBN-13.
// Wejście: q, a potem q wierszy z numerami (spacje i kreski są pomijane).
// Wyjście: dla każdego numeru jego 13 cyfr albo NIE, gdy jest błędny.
import java.util.Scanner;

public class Main {
    // Korzysta tylko z dwunastu pierwszych cyfr.
    static int computeEanCheckDigit(String digits) {
        int sum = 0;
        for (int i = 0; i < 12; i += 2) {
            sum += (digits.charAt(i) - '0') + 3 * (digits.charAt(i + 1) - '0');
        }
        return (10 - sum % 10) % 10;
    }

    static boolean isValidEan13(String ean) {
        return ean.matches("[0-9]{13}")
            && computeEanCheckDigit(ean) == ean.charAt(12) - '0';
    }

    static boolean isValidIsbn10(String isbn) {
        if (!isbn.matches("[0-9]{9}[0-9Xx]")) {
            return false;
        }
        int sum = 0;
        for (int i = 0; i < 10; i++) {
            char symbol = isbn.charAt(i);
            // Jedyną dozwoloną literą jest końcowe X, które oznacza 10.
            int value = Character.isDigit(symbol) ? symbol - '0' : 10;
            sum += (10 - i) * value;
        }
        return sum % 11 == 0;
    }

    static String convertToIsbn13(String isbn) {
        // Stary znak kontrolny pochodzi z innego wzoru, więc go odrzucamy.
        String digits = "978" + isbn.substring(0, 9);
        return digits + computeEanCheckDigit(digits);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = Integer.parseInt(scanner.nextLine().trim());
        for (int i = 0; i < queryCount; i++) {
            String number = scanner.nextLine().replaceAll("[ -]", "");
            if (isValidIsbn10(number)) {
                System.out.println(convertToIsbn13(number));
            } else {
                System.out.println(isValidEan13(number) ? number : "NIE");
            }
        }
    }
}
