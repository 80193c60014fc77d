// Przepływ o minimalnym koszcie: najtaniej przesyła do k jednostek z s do t.
// Wejście: n, m, s, t i k, a potem m krawędzi u v c w (bez ujemnych cykli).
// Wyjście: wartość i koszt przepływu, a pod nimi przepływy na krawędziach.
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Locale;
import java.util.Queue;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    record Flow(long value, long cost) {}

    static class MinCostFlow {
        private static final int NONE = -1;

        private static class Edge {
            final int target;
            final long cost;
            long residual;

            Edge(int target, long residual, long cost) {
                this.target = target;
                this.residual = residual;
                this.cost = cost;
            }
        }

        private final List<List<Integer>> adjacency = new ArrayList<>();
        private final List<Edge> edges = new ArrayList<>();

        MinCostFlow(int vertexCount) {
            for (int v = 0; v < vertexCount; v++) {
                adjacency.add(new ArrayList<>());
            }
        }

        void addEdge(int u, int v, long capacity, long cost) {
            adjacency.get(u).add(edges.size());
            edges.add(new Edge(v, capacity, cost));
            // Krawędź wsteczna do e ma numer e ^ 1 i zwraca poniesiony koszt.
            adjacency.get(v).add(edges.size());
            edges.add(new Edge(u, 0, -cost));
        }

        Flow sendFlow(int source, int sink, long limit) {
            long value = 0;
            long totalCost = 0;
            while (value < limit) {
                List<Integer> path = findPath(source, sink);
                if (path.isEmpty()) {
                    break;
                }
                long amount = limit - value;
                for (int e : path) {
                    amount = Math.min(amount, edges.get(e).residual);
                }
                for (int e : path) {
                    edges.get(e).residual -= amount;
                    edges.get(e ^ 1).residual += amount;
                    totalCost += amount * edges.get(e).cost;
                }
                value += amount;
            }
            return new Flow(value, totalCost);
        }

        long getFlow(int edgeIndex) {
            return edges.get(2 * edgeIndex + 1).residual;
        }

        // Najtańsza ścieżka, od końca: algorytm Bellmana-Forda z kolejką.
        private List<Integer> findPath(int source, int sink) {
            long[] distances = new long[adjacency.size()];
            int[] parentEdges = new int[adjacency.size()];
            boolean[] isQueued = new boolean[adjacency.size()];
            Arrays.fill(distances, Long.MAX_VALUE);
            Arrays.fill(parentEdges, NONE);
            Queue<Integer> queue = new ArrayDeque<>();
            distances[source] = 0;
            queue.add(source);
            while (!queue.isEmpty()) {
                int u = queue.remove();
                isQueued[u] = false;
                for (int e : adjacency.get(u)) {
                    Edge edge = edges.get(e);
                    int v = edge.target;
                    long candidate = distances[u] + edge.cost;
                    if (edge.residual > 0 && candidate < distances[v]) {
                        distances[v] = candidate;
                        parentEdges[v] = e;
                        if (!isQueued[v]) {
                            isQueued[v] = true;
                            queue.add(v);
                        }
                    }
                }
            }

            List<Integer> path = new ArrayList<>();
            int e = parentEdges[sink];
            while (e != NONE) {
                path.add(e);
                e = parentEdges[edges.get(e ^ 1).target];
            }
            return path;
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        int source = scanner.nextInt();
        int sink = scanner.nextInt();
        long limit = scanner.nextLong();
        MinCostFlow network = new MinCostFlow(n);
        for (int i = 0; i < m; i++) {
            int u = scanner.nextInt();
            int v = scanner.nextInt();
            long capacity = scanner.nextLong();
            network.addEdge(u, v, capacity, scanner.nextLong());
        }

        Flow flow = network.sendFlow(source, sink, limit);

        System.out.println(flow.value() + " " + flow.cost());
        StringJoiner flowLine = new StringJoiner(" ");
        for (int i = 0; i < m; i++) {
            flowLine.add(Long.toString(network.getFlow(i)));
        }
        System.out.println(flowLine);
    }
}
