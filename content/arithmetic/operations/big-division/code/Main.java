// Dzielenie pisemne dużych liczb, zapisanych od cyfry jedności.
// Wejście: nieujemna dzielna i nieujemny dzielnik w osobnych wierszach.
// Wyjście: iloraz, a pod nim reszta, albo BRAK dla dzielnika 0.
import java.util.ArrayList;
import java.util.Collections;
import java.util.List;
import java.util.Scanner;

public class Main {
    record Division(List<Integer> quotient, List<Integer> remainder) {}

    // Dzielnik b musi być dodatni i nie może mieć zer wiodących.
    static Division divideBig(List<Integer> a, List<Integer> b) {
        var quotient = new ArrayList<Integer>(Collections.nCopies(a.size(), 0));
        var remainder = new ArrayList<Integer>(List.of(0));
        for (int i = a.size() - 1; i >= 0; i--) {
            // Nowa cyfra jedności przesuwa pozostałe, czyli mnoży je przez 10.
            remainder.add(0, a.get(i));
            trimZeros(remainder);
            // Reszta jest mniejsza od 10 * b, więc odejmiemy najwyżej 9 razy.
            while (!isLess(remainder, b)) {
                subtractInPlace(remainder, b);
                quotient.set(i, quotient.get(i) + 1);
            }
        }
        trimZeros(quotient);
        return new Division(quotient, remainder);
    }

    private static boolean isLess(List<Integer> a, List<Integer> b) {
        if (a.size() != b.size()) {
            return a.size() < b.size();
        }
        int i = a.size() - 1;
        while (i > 0 && a.get(i).equals(b.get(i))) {
            i--;
        }
        return a.get(i) < b.get(i);
    }

    private static void subtractInPlace(List<Integer> a, List<Integer> b) {
        int borrow = 0;
        for (int i = 0; i < a.size(); i++) {
            int column = a.get(i) - (i < b.size() ? b.get(i) : 0) - borrow;
            borrow = column < 0 ? 1 : 0;
            a.set(i, column + 10 * borrow);
        }
        trimZeros(a);
    }

    private static void trimZeros(List<Integer> digits) {
        while (digits.size() > 1 && digits.get(digits.size() - 1) == 0) {
            digits.remove(digits.size() - 1);
        }
    }

    static List<Integer> readNumber(Scanner scanner) {
        String text = scanner.next();
        List<Integer> digits = new ArrayList<>();
        for (int i = text.length() - 1; i >= 0; i--) {
            digits.add(text.charAt(i) - '0');
        }
        trimZeros(digits);
        return digits;
    }

    static void printNumber(List<Integer> digits) {
        StringBuilder text = new StringBuilder();
        digits.forEach(text::append);
        System.out.println(text.reverse());
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        List<Integer> a = readNumber(scanner);
        List<Integer> b = readNumber(scanner);
        if (b.equals(List.of(0))) {
            System.out.println("BRAK");
            return;
        }
        Division division = divideBig(a, b);
        printNumber(division.quotient());
        printNumber(division.remainder());
    }
}
