// Algorytm CYK dla gramatyki w postaci Chomsky'ego z symbolem startowym S.
// Wejście: g, g reguł typu `S AB` lub `A a`, a potem q i q słów.
// Wyjście: dla każdego słowa drzewo wyprowadzenia albo BRAK.
import java.util.HashMap;
import java.util.Map;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    private static final char START_SYMBOL = 'S';

    record Rule(char head, String body) {}

    // Pole split to długość lewej części; 0 dla reguły z terminalem.
    record Derivation(String body, int split) {}

    static class Cell {
        final Map<Character, Derivation> derivations = new HashMap<>();

        boolean hasSymbol(char symbol) {
            return derivations.containsKey(symbol);
        }

        // Zachowujemy pierwsze znalezione wyprowadzenie.
        void addDerivation(Rule rule, int split) {
            Derivation derivation = new Derivation(rule.body(), split);
            derivations.putIfAbsent(rule.head(), derivation);
        }
    }

    static Optional<String> parseCyk(Rule[] rules, String word) {
        int n = word.length();
        // Indeksy to długość podsłowa i jego początek.
        Cell[][] table = new Cell[n + 1][n];
        for (int start = 0; start < n; start++) {
            table[1][start] = new Cell();
            for (Rule rule : rules) {
                if (rule.body().equals(word.substring(start, start + 1))) {
                    table[1][start].addDerivation(rule, 0);
                }
            }
        }
        for (int length = 2; length <= n; length++) {
            for (int start = 0; start + length <= n; start++) {
                fillCell(table, rules, length, start);
            }
        }
        if (n == 0 || !table[n][0].hasSymbol(START_SYMBOL)) {
            return Optional.empty();
        }
        return Optional.of(formatTree(table, START_SYMBOL, n, 0));
    }

    static void fillCell(Cell[][] table, Rule[] rules, int length, int start) {
        table[length][start] = new Cell();
        for (int split = 1; split < length; split++) {
            Cell left = table[split][start];
            Cell right = table[length - split][start + split];
            for (Rule rule : rules) {
                String body = rule.body();
                if (body.length() == 2 && left.hasSymbol(body.charAt(0))
                    && right.hasSymbol(body.charAt(1))) {
                    table[length][start].addDerivation(rule, split);
                }
            }
        }
    }

    static String formatTree(Cell[][] table, char symbol, int length,
                             int start) {
        Derivation derivation = table[length][start].derivations.get(symbol);
        if (length == 1) {
            return symbol + "(" + derivation.body() + ")";
        }
        char[] body = derivation.body().toCharArray();
        int split = derivation.split();
        var left = formatTree(table, body[0], split, start);
        var right = formatTree(table, body[1], length - split, start + split);
        return symbol + "(" + left + right + ")";
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        Rule[] rules = new Rule[input.nextInt()];
        for (int i = 0; i < rules.length; i++) {
            char head = input.next().charAt(0);
            rules[i] = new Rule(head, input.next());
        }
        int wordCount = input.nextInt();
        for (int i = 0; i < wordCount; i++) {
            System.out.println(parseCyk(rules, input.next()).orElse("BRAK"));
        }
    }
}
