// Algorytm DPLL: rozstrzyga spełnialność formuły w postaci CNF.
// Wejście: n i m, a potem m klauzul zakończonych zerem; minus to negacja.
// Wyjście: TAK i wartości zmiennych od 1 do n albo NIE.
import java.util.ArrayList;
import java.util.Collections;
import java.util.Comparator;
import java.util.HashSet;
import java.util.List;
import java.util.Scanner;
import java.util.Set;
import java.util.StringJoiner;

public class Main {
    // Wartość zmiennej zapisujemy dopiero po sukcesie, więc nie ma czego cofać.
    static boolean dpll(List<List<Integer>> formula, boolean[] model) {
        if (formula.isEmpty()) {
            return true;
        }
        for (int literal : chooseCandidates(formula)) {
            if (dpll(simplifyFormula(formula, literal), model)) {
                model[Math.abs(literal)] = literal > 0;
                return true;
            }
        }
        return false;
    }

    private static List<Integer> chooseCandidates(List<List<Integer>> formula) {
        List<Integer> shortest =
            Collections.min(formula, Comparator.comparingInt(List::size));
        // Klauzula pusta nie daje żadnej możliwości, a jednostkowa tylko jedną.
        if (shortest.size() <= 1) {
            return shortest;
        }
        Set<Integer> literals = new HashSet<>();
        formula.forEach(literals::addAll);
        for (int literal : literals) {
            // Negacji czystego literału nie trzeba próbować.
            if (!literals.contains(-literal)) {
                return List.of(literal);
            }
        }
        return List.of(shortest.get(0), -shortest.get(0));
    }

    static List<List<Integer>> simplifyFormula(List<List<Integer>> formula,
                                               int literal) {
        List<List<Integer>> simplified = new ArrayList<>();
        for (List<Integer> clause : formula) {
            if (!clause.contains(literal)) {
                List<Integer> remainder = new ArrayList<>(clause);
                remainder.removeIf(other -> other == -literal);
                simplified.add(remainder);
            }
        }
        return simplified;
    }

    private static List<Integer> readClause(Scanner scanner) {
        List<Integer> clause = new ArrayList<>();
        int literal = scanner.nextInt();
        while (literal != 0) {
            clause.add(literal);
            literal = scanner.nextInt();
        }
        return clause;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        List<List<Integer>> formula = new ArrayList<>();
        for (int i = 0; i < m; i++) {
            formula.add(readClause(scanner));
        }

        boolean[] model = new boolean[n + 1];
        if (!dpll(formula, model)) {
            System.out.println("NIE");
            return;
        }
        StringJoiner values = new StringJoiner(" ");
        for (int variable = 1; variable <= n; variable++) {
            values.add(model[variable] ? "1" : "0");
        }
        System.out.println("TAK");
        System.out.println(values);
    }
}
