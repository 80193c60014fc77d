// Numer IBAN: sprawdza format i cyfry kontrolne liczone modulo 97.
// Wejście: q, a potem q wierszy z numerami (spacje są pomijane).
// Wyjście: TAK albo NIE dla każdego numeru.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static final String POLISH_FORMAT = "PL[0-9]{26}";
    static final String GENERAL_FORMAT = "[A-Z]{2}[0-9]{2}[A-Z0-9]{11,30}";

    static int computeIbanRemainder(String iban) {
        String rearranged = iban.substring(4) + iban.substring(0, 4);
        int remainder = 0;
        for (char symbol : rearranged.toCharArray()) {
            // Litera ma wartość od 10 do 35, więc dopisuje dwie cyfry.
            int value = Character.digit(symbol, 36);
            int multiplier = value < 10 ? 10 : 100;
            remainder = (remainder * multiplier + value) % 97;
        }
        return remainder;
    }

    static boolean isValidIban(String iban) {
        String format = iban.startsWith("PL") ? POLISH_FORMAT : GENERAL_FORMAT;
        if (!iban.matches(format)) {
            return false;
        }
        // Cyfry 00, 01 i 99 mogą dać resztę 1, ale nie są nadawane.
        int check = Integer.parseInt(iban.substring(2, 4));
        return check >= 2 && check <= 98 && computeIbanRemainder(iban) == 1;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = Integer.parseInt(scanner.nextLine().trim());
        for (int i = 0; i < queryCount; i++) {
            String line = scanner.nextLine();
            String iban = line.replace(" ", "").toUpperCase(Locale.ROOT);
            System.out.println(isValidIban(iban) ? "TAK" : "NIE");
        }
    }
}
