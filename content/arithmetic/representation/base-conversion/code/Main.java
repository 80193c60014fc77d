// Zamiana systemów liczbowych: przelicza zapis między podstawami 2–36.
// Wejście: q, a potem q razy: zapis, jego podstawa i nowa podstawa.
// Wyjście: w każdym wierszu wynik wersji iteracyjnej i rekurencyjnej.
import java.util.Scanner;

public class Main {
    static final String DIGITS = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ";

    static long convertFromBase(String numeral, int base) {
        boolean isNegative = numeral.startsWith("-");
        long value = 0;
        for (int i = isNegative ? 1 : 0; i < numeral.length(); i++) {
            char symbol = Character.toUpperCase(numeral.charAt(i));
            // Nowa cyfra przesuwa poprzednie o jedną pozycję w lewo.
            value = value * base + DIGITS.indexOf(symbol);
        }
        return isNegative ? -value : value;
    }

    static String convertToBase(long value, int base) {
        StringBuilder symbols = new StringBuilder();
        long magnitude = Math.abs(value);
        do {
            symbols.append(DIGITS.charAt((int) (magnitude % base)));
            magnitude /= base;
        } while (magnitude > 0);
        if (value < 0) {
            symbols.append('-');
        }
        // Reszty to cyfry od ostatniej, więc odwracamy ich kolejność.
        return symbols.reverse().toString();
    }

    static String convertToBaseRecursive(long value, int base) {
        if (value < 0) {
            return "-" + convertToBaseRecursive(-value, base);
        }
        char lastDigit = DIGITS.charAt((int) (value % base));
        if (value < base) {
            return String.valueOf(lastDigit);
        }
        return convertToBaseRecursive(value / base, base) + lastDigit;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            String numeral = scanner.next();
            int sourceBase = scanner.nextInt();
            int targetBase = scanner.nextInt();
            long value = convertFromBase(numeral, sourceBase);
            String iterative = convertToBase(value, targetBase);
            String recursive = convertToBaseRecursive(value, targetBase);
            System.out.println(iterative + " " + recursive);
        }
    }
}
