// Algorytm Tarjana: wyznacza silnie spójne składowe jednym przeszukiwaniem.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: liczba składowych, a pod nią numer składowej każdego wierzchołka.
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Deque;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    // Konstruktor znajduje składowe i numeruje je w kolejności zamykania.
    static final class TarjanScc {
        private static final int UNASSIGNED = -1;

        final int[] components;
        int count;
        private final List<List<Integer>> graph;
        // Zerowy czas wejścia oznacza wierzchołek nieodwiedzony.
        private final int[] entryTimes;
        private final int[] low;
        private final Deque<Integer> stack = new ArrayDeque<>();
        private int time;

        TarjanScc(List<List<Integer>> graph) {
            this.graph = graph;
            entryTimes = new int[graph.size()];
            low = new int[graph.size()];
            components = new int[graph.size()];
            Arrays.fill(components, UNASSIGNED);
            for (int u = 0; u < graph.size(); u++) {
                if (entryTimes[u] == 0) {
                    visitVertex(u);
                }
            }
        }

        private void visitVertex(int u) {
            entryTimes[u] = ++time;
            low[u] = time;
            stack.push(u);
            for (int v : graph.get(u)) {
                if (entryTimes[v] == 0) {
                    visitVertex(v);
                    low[u] = Math.min(low[u], low[v]);
                } else if (components[v] == UNASSIGNED) {
                    // Odwiedzony wierzchołek bez składowej leży na stosie.
                    low[u] = Math.min(low[u], entryTimes[v]);
                }
            }
            if (low[u] == entryTimes[u]) {
                closeComponent(u);
            }
        }

        // Składową tworzy korzeń i wszystko, co leży na stosie nad nim.
        private void closeComponent(int root) {
            int vertex;
            do {
                vertex = stack.pop();
                components[vertex] = count;
            } while (vertex != root);
            count++;
        }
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

        TarjanScc partition = new TarjanScc(graph);

        StringJoiner line = new StringJoiner(" ");
        for (int component : partition.components) {
            line.add(Integer.toString(component));
        }
        System.out.println(partition.count);
        System.out.println(line);
    }
}
