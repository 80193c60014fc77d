// Algorytm Luhna: sprawdza cyfrę kontrolną, na przykład w numerze karty.
// Wejście: wiersz z numerem (spacje są pomijane).
// Wyjście: TAK, jeśli numer jest poprawny, w przeciwnym razie NIE.
import java.util.Scanner;

public class Main {
    // Zwraca sumę cyfr podwojonej cyfry: dla 7 jest to 1 + 4, czyli 14 - 9.
    static int doubleDigit(int digit) {
        return digit < 5 ? 2 * digit : 2 * digit - 9;
    }

    static boolean isLuhnValid(String number) {
        String digits = number.replace(" ", "");
        if (!digits.matches("[0-9]{2,}")) {
            return false;
        }
        int sum = 0;
        // Podwajamy co drugą cyfrę od końca, zaczynając od przedostatniej.
        for (int k = 1; k <= digits.length(); k++) {
            int digit = digits.charAt(digits.length() - k) - '0';
            sum += k % 2 == 0 ? doubleDigit(digit) : digit;
        }
        return sum % 10 == 0;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String line = scanner.hasNextLine() ? scanner.nextLine() : "";
        System.out.println(isLuhnValid(line) ? "TAK" : "NIE");
    }
}
