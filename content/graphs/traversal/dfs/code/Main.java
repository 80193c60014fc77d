// Przeszukiwanie w głąb: obchodzi cały graf, notując czasy wejścia i wyjścia.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: kolejność wejść, czasy wejścia i czasy wyjścia w trzech wierszach.
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    // Konstruktor przeszukuje graf i zostawia wynik w trzech tablicach.
    static final class Dfs {
        final int[] order;
        final int[] entryTimes; // Zero oznacza wierzchołek nieodwiedzony.
        final int[] exitTimes;
        private final List<List<Integer>> graph;
        private int visitedCount;
        private int time;

        Dfs(List<List<Integer>> graph) {
            this.graph = graph;
            order = new int[graph.size()];
            entryTimes = new int[graph.size()];
            exitTimes = new int[graph.size()];
            for (int u = 0; u < graph.size(); u++) {
                if (entryTimes[u] == 0) {
                    visitVertex(u);
                }
            }
        }

        private void visitVertex(int u) {
            // Oznaczamy u przed pętlą, żeby nie wrócić do niego po cyklu.
            entryTimes[u] = ++time;
            order[visitedCount++] = u;
            for (int v : graph.get(u)) {
                if (entryTimes[v] == 0) {
                    visitVertex(v);
                }
            }
            exitTimes[u] = ++time;
        }
    }

    static void printValues(int[] values) {
        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        List<List<Integer>> graph = new ArrayList<>();
        for (int v = 0; v < n; v++) {
            graph.add(new ArrayList<>());
        }
        for (int i = 0; i < m; i++) {
            int u = scanner.nextInt();
            graph.get(u).add(scanner.nextInt());
        }

        Dfs search = new Dfs(graph);

        printValues(search.order);
        printValues(search.entryTimes);
        printValues(search.exitTimes);
    }
}
