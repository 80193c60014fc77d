// Poprawność nawiasowania: sprawdza stosem pary (), [] i {}.
// Wejście: jeden wiersz; znaki inne niż nawiasy są pomijane.
// Wyjście: TAK albo NIE i w drugim wierszu pozycja błędu, liczona od zera.
import java.util.ArrayDeque;
import java.util.Deque;
import java.util.OptionalInt;
import java.util.Scanner;

public class Main {
    private static final String OPENING = "([{";
    private static final String CLOSING = ")]}";

    // Zwraca pozycję błędnego nawiasu, jeśli nawiasowanie nie jest poprawne.
    static OptionalInt findBracketError(String text) {
        // Pozycje nawiasów, które czekają na zamknięcie.
        Deque<Integer> stack = new ArrayDeque<>();
        for (int i = 0; i < text.length(); i++) {
            char character = text.charAt(i);
            if (OPENING.indexOf(character) >= 0) {
                stack.push(i);
            } else if (CLOSING.indexOf(character) >= 0) {
                char expected = OPENING.charAt(CLOSING.indexOf(character));
                if (stack.isEmpty() || text.charAt(stack.pop()) != expected) {
                    return OptionalInt.of(i);
                }
            }
        }
        if (stack.isEmpty()) {
            return OptionalInt.empty();
        }
        return OptionalInt.of(stack.peek());
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        String text = input.hasNextLine() ? input.nextLine() : "";
        OptionalInt errorIndex = findBracketError(text);
        System.out.println(errorIndex.isEmpty() ? "TAK" : "NIE");
        errorIndex.ifPresent(System.out::println);
    }
}
