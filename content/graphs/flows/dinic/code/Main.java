// Algorytm Dinica: maksymalny przepływ ze źródła s do ujścia t.
// Wejście: n, m, s i t, a potem m krawędzi skierowanych u v c.
// Wyjście: wartość przepływu, a pod nią przepływy na kolejnych krawędziach.
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Queue;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static class Dinic {
        private static final int UNREACHED = -1;

        private static class Edge {
            final int target;
            long residual;

            Edge(int target, long residual) {
                this.target = target;
                this.residual = residual;
            }
        }

        private final List<List<Integer>> adjacency = new ArrayList<>();
        // Krawędź e i przeciwna do niej e ^ 1 zajmują sąsiednie pozycje.
        private final List<Edge> edges = new ArrayList<>();
        private final int[] levels;
        private final int[] current;

        Dinic(int vertexCount) {
            for (int v = 0; v < vertexCount; v++) {
                adjacency.add(new ArrayList<>());
            }
            levels = new int[vertexCount];
            current = new int[vertexCount];
        }

        void addEdge(int u, int v, long capacity) {
            adjacency.get(u).add(edges.size());
            edges.add(new Edge(v, capacity));
            adjacency.get(v).add(edges.size());
            edges.add(new Edge(u, 0));
        }

        long findMaxFlow(int source, int sink) {
            long value = 0;
            while (assignLevels(source, sink)) {
                Arrays.fill(current, 0);
                long amount;
                while ((amount = pushFlow(source, sink, Long.MAX_VALUE)) > 0) {
                    value += amount;
                }
            }
            return value;
        }

        // Przepływ na krawędzi to zapas jej krawędzi wstecznej.
        long getFlow(int edgeIndex) {
            return edges.get(2 * edgeIndex + 1).residual;
        }

        private boolean assignLevels(int source, int sink) {
            Arrays.fill(levels, UNREACHED);
            levels[source] = 0;
            Queue<Integer> queue = new ArrayDeque<>();
            queue.add(source);
            while (!queue.isEmpty()) {
                int u = queue.remove();
                for (int e : adjacency.get(u)) {
                    Edge edge = edges.get(e);
                    if (levels[edge.target] == UNREACHED && edge.residual > 0) {
                        levels[edge.target] = levels[u] + 1;
                        queue.add(edge.target);
                    }
                }
            }
            return levels[sink] > 0;
        }

        // Zapełnia jedną ścieżkę sieci warstwowej. Zwraca 0, gdy jej nie ma.
        private long pushFlow(int u, int sink, long limit) {
            if (u == sink) {
                return limit;
            }
            while (current[u] < adjacency.get(u).size()) {
                int e = adjacency.get(u).get(current[u]);
                Edge edge = edges.get(e);
                if (edge.residual > 0 && levels[edge.target] == levels[u] + 1) {
                    long nextLimit = Math.min(limit, edge.residual);
                    long amount = pushFlow(edge.target, sink, nextLimit);
                    if (amount > 0) {
                        edge.residual -= amount;
                        edges.get(e ^ 1).residual += amount;
                        return amount;
                    }
                }
                // Ta krawędź nie przyda się już do końca fazy.
                current[u]++;
            }
            return 0;
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        int source = scanner.nextInt();
        int sink = scanner.nextInt();
        Dinic network = new Dinic(n);
        for (int i = 0; i < m; i++) {
            int u = scanner.nextInt();
            int v = scanner.nextInt();
            network.addEdge(u, v, scanner.nextLong());
        }

        System.out.println(network.findMaxFlow(source, sink));
        StringJoiner flowLine = new StringJoiner(" ");
        for (int i = 0; i < m; i++) {
            flowLine.add(Long.toString(network.getFlow(i)));
        }
        System.out.println(flowLine);
    }
}
