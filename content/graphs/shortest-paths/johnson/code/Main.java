// Algorytm Johnsona: odległości między wszystkimi parami przy dowolnych wagach.
// Wejście: n i m, a potem m krawędzi skierowanych u v w.
// Wyjście: macierz odległości (INF to brak ścieżki) albo UJEMNY CYKL.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Comparator;
import java.util.List;
import java.util.Locale;
import java.util.Optional;
import java.util.PriorityQueue;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final long INF = Long.MAX_VALUE;

    record Edge(int source, int target, long weight) {}

    record Entry(long distance, int vertex) {}

    // Wynik jest pusty, gdy graf ma ujemny cykl.
    static Optional<long[][]> johnson(int n, List<Edge> edges) {
        Optional<long[]> potentials = findPotentials(n, edges);
        if (potentials.isEmpty()) {
            return Optional.empty();
        }
        long[] h = potentials.get();
        List<List<Edge>> reweighted = new ArrayList<>();
        for (int v = 0; v < n; v++) {
            reweighted.add(new ArrayList<>());
        }
        for (Edge edge : edges) {
            int u = edge.source();
            int v = edge.target();
            reweighted.get(u).add(new Edge(u, v, edge.weight() + h[u] - h[v]));
        }
        long[][] matrix = new long[n][];
        for (int u = 0; u < n; u++) {
            matrix[u] = dijkstra(reweighted, u);
            // Każda ścieżka z u do v zmieniła długość o h[u] - h[v].
            for (int v = 0; v < n; v++) {
                if (matrix[u][v] != INF) {
                    matrix[u][v] -= h[u] - h[v];
                }
            }
        }
        return Optional.of(matrix);
    }

    // Algorytm Bellmana-Forda. Początkowe zera zastępują dodatkowe źródło.
    static Optional<long[]> findPotentials(int n, List<Edge> edges) {
        long[] h = new long[n];
        for (int pass = 1; pass <= n; pass++) {
            boolean hasChanged = false;
            for (Edge edge : edges) {
                long candidate = h[edge.source()] + edge.weight();
                if (candidate < h[edge.target()]) {
                    h[edge.target()] = candidate;
                    hasChanged = true;
                }
            }
            if (!hasChanged) {
                return Optional.of(h);
            }
        }
        return Optional.empty();
    }

    static long[] dijkstra(List<List<Edge>> graph, int source) {
        long[] distances = new long[graph.size()];
        Arrays.fill(distances, INF);
        PriorityQueue<Entry> queue =
            new PriorityQueue<>(Comparator.comparingLong(Entry::distance));
        distances[source] = 0;
        queue.add(new Entry(0, source));
        while (!queue.isEmpty()) {
            Entry entry = queue.remove();
            if (entry.distance() > distances[entry.vertex()]) {
                continue;
            }
            for (Edge edge : graph.get(entry.vertex())) {
                long candidate = entry.distance() + edge.weight();
                if (candidate < distances[edge.target()]) {
                    distances[edge.target()] = candidate;
                    queue.add(new Entry(candidate, edge.target()));
                }
            }
        }
        return distances;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        List<Edge> edges = new ArrayList<>();
        for (int i = 0; i < m; i++) {
            int u = scanner.nextInt();
            int v = scanner.nextInt();
            edges.add(new Edge(u, v, scanner.nextLong()));
        }

        Optional<long[][]> matrix = johnson(n, edges);

        if (matrix.isEmpty()) {
            System.out.println("UJEMNY CYKL");
            return;
        }
        for (long[] row : matrix.get()) {
            StringJoiner line = new StringJoiner(" ");
            for (long distance : row) {
                line.add(distance == INF ? "INF" : Long.toString(distance));
            }
            System.out.println(line);
        }
    }
}
