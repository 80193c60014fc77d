// Liczby rzymskie: zamienia liczby na zapis rzymski i z powrotem.
// Wejście: q, a potem q wierszy z liczbą albo zapisem rzymskim.
// Wyjście: wynik każdej zamiany albo BRAK dla błędnych danych.
import java.util.List;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    static final List<String> SYMBOLS = List.of(
        "M", "CM", "D", "CD", "C", "XC", "L", "XL", "X", "IX", "V", "IV", "I");
    static final List<Integer> VALUES =
        List.of(1000, 900, 500, 400, 100, 90, 50, 40, 10, 9, 5, 4, 1);

    static Optional<String> toRoman(int n) {
        if (n < 1 || n > 3999) {
            return Optional.empty();
        }
        StringBuilder numeral = new StringBuilder();
        for (int i = 0; i < SYMBOLS.size(); i++) {
            while (n >= VALUES.get(i)) {
                numeral.append(SYMBOLS.get(i));
                n -= VALUES.get(i);
            }
        }
        return Optional.of(numeral.toString());
    }

    static int getLetterValue(int letter) {
        int index = SYMBOLS.indexOf(Character.toString(letter));
        return index == -1 ? 0 : VALUES.get(index);
    }

    static Optional<Integer> fromRoman(String numeral) {
        int[] values = numeral.chars().map(Main::getLetterValue).toArray();
        int total = 0;
        for (int i = 0; i < values.length; i++) {
            if (i + 1 < values.length && values[i] < values[i + 1]) {
                total -= values[i];
            } else {
                total += values[i];
            }
        }
        // Zamiana powrotna odrzuca obce litery i zapisy takie jak IC.
        boolean isValid = toRoman(total).equals(Optional.of(numeral));
        return isValid ? Optional.of(total) : Optional.empty();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = Integer.parseInt(scanner.next());
        for (int i = 0; i < queryCount; i++) {
            String query = scanner.next();
            Optional<String> result;
            if (Character.isLetter(query.charAt(0))) {
                result = fromRoman(query).map(String::valueOf);
            } else {
                result = toRoman(Integer.parseInt(query));
            }
            System.out.println(result.orElse("BRAK"));
        }
    }
}
