// Numery NIP i REGON: sprawdza cyfry kontrolne liczone modulo 11.
// Wejście: q, a potem q wierszy z numerami (spacje i kreski są pomijane).
// Wyjście: NIP, REGON albo NIE dla każdego wiersza.
import java.util.Scanner;

public class Main {
    static final int[] NIP_WEIGHTS = {6, 5, 7, 2, 3, 4, 5, 6, 7};
    static final int[] REGON_WEIGHTS = {8, 9, 2, 3, 4, 5, 6, 7};
    static final int[] LOCAL_WEIGHTS = {2, 4, 8, 5, 0, 9, 7, 3, 6, 1, 2, 4, 8};

    static int computeRemainder(String digits, int[] weights) {
        int sum = 0;
        for (int i = 0; i < weights.length; i++) {
            sum += weights[i] * (digits.charAt(i) - '0');
        }
        return sum % 11;
    }

    static boolean isValidNip(String nip) {
        // Reszta 10 nie jest równa żadnej cyfrze, więc taki numer odpada.
        return nip.matches("[0-9]{10}")
            && computeRemainder(nip, NIP_WEIGHTS) == nip.charAt(9) - '0';
    }

    static boolean hasRegonCheckDigit(String regon, int[] weights) {
        // REGON zapisuje resztę 10 jako 0.
        int expected = computeRemainder(regon, weights) % 10;
        return regon.charAt(weights.length) - '0' == expected;
    }

    static boolean isValidRegon(String regon) {
        if (regon.matches("[0-9]{9}")) {
            return hasRegonCheckDigit(regon, REGON_WEIGHTS);
        }
        // Numer jednostki lokalnej zaczyna się od pełnego numeru podmiotu.
        return regon.matches("[0-9]{14}")
            && hasRegonCheckDigit(regon, REGON_WEIGHTS)
            && hasRegonCheckDigit(regon, LOCAL_WEIGHTS);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = Integer.parseInt(scanner.nextLine().trim());
        for (int i = 0; i < queryCount; i++) {
            String number = scanner.nextLine().replaceAll("[ -]", "");
            if (isValidNip(number)) {
                System.out.println("NIP");
            } else {
                System.out.println(isValidRegon(number) ? "REGON" : "NIE");
            }
        }
    }
}
