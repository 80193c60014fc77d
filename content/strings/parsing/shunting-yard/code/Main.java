// Algorytm stacji rozrządowej: zamienia wyrażenie infiksowe na ONP.
// Wejście: q, a potem q wyrażeń z nawiasami i operatorami + - * / ^.
// Wyjście: tokeny każdego wyrażenia w kolejności ONP; BRAK przy złej składni.
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.Deque;
import java.util.List;
import java.util.Optional;
import java.util.Scanner;
import java.util.regex.MatchResult;
import java.util.regex.Pattern;

public class Main {
    private static final Pattern TOKEN = Pattern.compile("[A-Za-z0-9]+|\\S");

    static Optional<List<String>> convertToRpn(List<String> tokens) {
        if (!isWellFormed(tokens)) {
            return Optional.empty();
        }
        List<String> output = new ArrayList<>();
        Deque<String> stack = new ArrayDeque<>();
        for (String token : tokens) {
            if (isOperand(token)) {
                output.add(token);
            } else if (token.equals("(")) {
                stack.push(token);
            } else if (token.equals(")")) {
                while (!stack.peek().equals("(")) {
                    output.add(stack.pop());
                }
                stack.pop();
            } else {
                // Nawias otwierający ma priorytet 0, więc zatrzymuje tę pętlę.
                while (!stack.isEmpty() && hasPrecedence(stack.peek(), token)) {
                    output.add(stack.pop());
                }
                stack.push(token);
            }
        }
        while (!stack.isEmpty()) {
            output.add(stack.pop());
        }
        return Optional.of(output);
    }

    static boolean isOperand(String token) {
        return Character.isLetterOrDigit(token.charAt(0));
    }

    static int getPrecedence(String token) {
        return switch (token) {
            case "+", "-" -> 1;
            case "*", "/" -> 2;
            case "^" -> 3;
            default -> 0;
        };
    }

    // Potęgowanie jest prawostronnie łączne, więc remis nie zdejmuje szczytu.
    static boolean hasPrecedence(String top, String incoming) {
        if (incoming.equals("^")) {
            return getPrecedence(top) > getPrecedence(incoming);
        }
        return getPrecedence(top) >= getPrecedence(incoming);
    }

    static boolean isWellFormed(List<String> tokens) {
        boolean expectsOperand = true;
        int depth = 0;
        for (String token : tokens) {
            if (expectsOperand && token.equals("(")) {
                depth++;
            } else if (expectsOperand && isOperand(token)) {
                expectsOperand = false;
            } else if (!expectsOperand && token.equals(")") && depth > 0) {
                depth--;
            } else if (!expectsOperand && getPrecedence(token) > 0) {
                expectsOperand = true;
            } else {
                return false;
            }
        }
        return !expectsOperand && depth == 0;
    }

    static List<String> splitTokens(String expression) {
        var matches = TOKEN.matcher(expression).results();
        return matches.map(MatchResult::group).toList();
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        int queryCount = Integer.parseInt(input.nextLine().trim());
        for (int i = 0; i < queryCount; i++) {
            var output = convertToRpn(splitTokens(input.nextLine()));
            var answer = output.map(tokens -> String.join(" ", tokens));
            System.out.println(answer.orElse("BRAK"));
        }
    }
}
