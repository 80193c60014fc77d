// Problem 2-SAT: wartości zmiennych z silnie spójnych składowych grafu.
// Wejście: n i m, a potem m klauzul a b (liczba ujemna oznacza negację).
// Wyjście: NIE albo TAK, a pod nim wartości zmiennych (0 lub 1).
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Deque;
import java.util.List;
import java.util.Locale;
import java.util.Optional;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final int NONE = -1;

    record Clause(int a, int b) {}

    static Optional<boolean[]> solveTwoSat(int n, List<Clause> clauses) {
        List<List<Integer>> graph = new ArrayList<>();
        for (int v = 0; v < 2 * n; v++) {
            graph.add(new ArrayList<>());
        }
        for (Clause clause : clauses) {
            graph.get(getVertex(-clause.a())).add(getVertex(clause.b()));
            graph.get(getVertex(-clause.b())).add(getVertex(clause.a()));
        }
        int[] components = findComponents(graph);
        boolean[] values = new boolean[n];
        for (int x = 1; x <= n; x++) {
            int positive = components[getVertex(x)];
            int negative = components[getVertex(-x)];
            if (positive == negative) {
                return Optional.empty();
            }
            values[x - 1] = positive > negative;
        }
        return Optional.of(values);
    }

    // Literały 1, -1, 2, -2 mają numery 0, 1, 2, 3: negacją v jest v ^ 1.
    static int getVertex(int literal) {
        return 2 * (Math.abs(literal) - 1) + (literal < 0 ? 1 : 0);
    }

    // Algorytm Kosaraju: numeruje składowe w porządku topologicznym.
    static int[] findComponents(List<List<Integer>> graph) {
        boolean[] visited = new boolean[graph.size()];
        Deque<Integer> order = new ArrayDeque<>();
        for (int u = 0; u < graph.size(); u++) {
            if (!visited[u]) {
                visitVertex(graph, u, visited, order);
            }
        }
        int[] components = new int[graph.size()];
        Arrays.fill(components, NONE);
        int componentCount = 0;
        while (!order.isEmpty()) {
            int u = order.pop();
            if (components[u] == NONE) {
                assignComponent(graph, u, componentCount++, components);
            }
        }
        return components;
    }

    static void visitVertex(List<List<Integer>> graph, int u, boolean[] visited,
                            Deque<Integer> order) {
        visited[u] = true;
        for (int v : graph.get(u)) {
            if (!visited[v]) {
                visitVertex(graph, v, visited, order);
            }
        }
        order.push(u);
    }

    static void assignComponent(List<List<Integer>> graph, int u, int component,
                                int[] components) {
        components[u] = component;
        // Graf odwrócony: poprzedniki u to negacje sąsiadów negacji u.
        for (int v : graph.get(u ^ 1)) {
            if (components[v ^ 1] == NONE) {
                assignComponent(graph, v ^ 1, component, components);
            }
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        List<Clause> clauses = new ArrayList<>();
        for (int i = 0; i < m; i++) {
            clauses.add(new Clause(scanner.nextInt(), scanner.nextInt()));
        }

        Optional<boolean[]> values = solveTwoSat(n, clauses);

        if (values.isEmpty()) {
            System.out.println("NIE");
        } else {
            StringJoiner line = new StringJoiner(" ");
            for (boolean value : values.get()) {
                line.add(value ? "1" : "0");
            }
            System.out.println("TAK");
            System.out.println(line);
        }
    }
}
