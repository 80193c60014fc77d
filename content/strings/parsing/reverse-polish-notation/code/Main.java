// Oblicza wartość wyrażenia w odwrotnej notacji polskiej.
// Wejście: q, a potem q wierszy z tokenami oddzielonymi spacjami.
// Wyjście: wartości wyrażeń; BRAK przy złym zapisie lub dzieleniu przez 0.
import java.util.ArrayDeque;
import java.util.Deque;
import java.util.List;
import java.util.Locale;
import java.util.OptionalDouble;
import java.util.Scanner;
import java.util.Set;

public class Main {
    private static final Set<String> OPERATORS = Set.of("+", "-", "*", "/");

    static OptionalDouble evaluateRpn(List<String> tokens) {
        Deque<Double> stack = new ArrayDeque<>();
        for (String token : tokens) {
            if (!OPERATORS.contains(token)) {
                stack.push(Double.parseDouble(token));
                continue;
            }
            if (stack.size() < 2) {
                return OptionalDouble.empty();
            }
            // Prawy argument trafił na stos później, więc schodzi pierwszy.
            double right = stack.pop();
            double left = stack.pop();
            if (token.equals("/") && right == 0) {
                return OptionalDouble.empty();
            }
            stack.push(applyOperator(token, left, right));
        }
        if (stack.size() != 1) {
            return OptionalDouble.empty();
        }
        return OptionalDouble.of(stack.pop());
    }

    static double applyOperator(String symbol, double left, double right) {
        switch (symbol) {
            case "+":
                return left + right;
            case "-":
                return left - right;
            case "*":
                return left * right;
            default:
                return left / right;
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        int queryCount = Integer.parseInt(input.nextLine().trim());
        for (int i = 0; i < queryCount; i++) {
            Scanner line = new Scanner(input.nextLine());
            OptionalDouble value = evaluateRpn(line.tokens().toList());
            if (value.isPresent()) {
                System.out.printf(Locale.ROOT, "%.4f%n", value.getAsDouble());
            } else {
                System.out.println("BRAK");
            }
        }
    }
}
