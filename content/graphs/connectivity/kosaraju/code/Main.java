// Algorytm Kosaraju: wyznacza silnie spójne składowe dwoma przeszukiwaniami.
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
    static final int UNASSIGNED = -1;

    // Składowe są ponumerowane w porządku topologicznym.
    record Partition(int count, int[] components) {}

    static List<List<Integer>> createGraph(int n) {
        List<List<Integer>> graph = new ArrayList<>();
        for (int v = 0; v < n; v++) {
            graph.add(new ArrayList<>());
        }
        return graph;
    }

    static void visitVertex(List<List<Integer>> graph, int u, boolean[] visited,
                            Deque<Integer> order) {
        visited[u] = true;
        for (int v : graph.get(u)) {
            if (!visited[v]) {
                visitVertex(graph, v, visited, order);
            }
        }
        order.addLast(u);
    }

    static List<List<Integer>> transposeGraph(List<List<Integer>> graph) {
        List<List<Integer>> transposed = createGraph(graph.size());
        for (int u = 0; u < graph.size(); u++) {
            for (int v : graph.get(u)) {
                transposed.get(v).add(u);
            }
        }
        return transposed;
    }

    static void assignComponent(List<List<Integer>> transposed, int u,
                                int label, int[] components) {
        components[u] = label;
        for (int v : transposed.get(u)) {
            if (components[v] == UNASSIGNED) {
                assignComponent(transposed, v, label, components);
            }
        }
    }

    static Partition findSccKosaraju(List<List<Integer>> graph) {
        boolean[] visited = new boolean[graph.size()];
        Deque<Integer> order = new ArrayDeque<>();
        for (int u = 0; u < graph.size(); u++) {
            if (!visited[u]) {
                visitVertex(graph, u, visited, order);
            }
        }

        List<List<Integer>> transposed = transposeGraph(graph);
        int[] components = new int[graph.size()];
        Arrays.fill(components, UNASSIGNED);
        // Przy tej kolejności startów odwrócona krawędź może wyprowadzić
        // ze składowej tylko do takiej, która ma już numer.
        int count = 0;
        while (!order.isEmpty()) {
            int u = order.removeLast();
            if (components[u] == UNASSIGNED) {
                assignComponent(transposed, u, count, components);
                count++;
            }
        }
        return new Partition(count, components);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        List<List<Integer>> graph = createGraph(n);
        for (int i = 0; i < m; i++) {
            int u = scanner.nextInt();
            graph.get(u).add(scanner.nextInt());
        }

        Partition partition = findSccKosaraju(graph);

        StringJoiner line = new StringJoiner(" ");
        for (int component : partition.components()) {
            line.add(Integer.toString(component));
        }
        System.out.println(partition.count());
        System.out.println(line);
    }
}
