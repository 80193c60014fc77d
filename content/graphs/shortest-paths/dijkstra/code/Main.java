// Algorytm Dijkstry: najkrótsze ścieżki ze źródła s przy nieujemnych wagach.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: odległości od s (lub INF), a pod nimi ścieżka do n - 1 (lub BRAK).
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Collections;
import java.util.Comparator;
import java.util.List;
import java.util.Locale;
import java.util.PriorityQueue;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final long INF = Long.MAX_VALUE;
    static final int NONE = -1;

    record Edge(int target, long weight) {}

    record Entry(long distance, int vertex) {}

    record ShortestPaths(long[] distances, int[] previous) {}

    static ShortestPaths dijkstra(List<List<Edge>> graph, int source) {
        long[] distances = new long[graph.size()];
        int[] previous = new int[graph.size()];
        Arrays.fill(distances, INF);
        Arrays.fill(previous, NONE);
        PriorityQueue<Entry> queue =
            new PriorityQueue<>(Comparator.comparingLong(Entry::distance));
        distances[source] = 0;
        queue.add(new Entry(0, source));
        while (!queue.isEmpty()) {
            Entry entry = queue.remove();
            int u = entry.vertex();
            // Nieaktualny wpis: do u znaleźliśmy już krótszą ścieżkę.
            if (entry.distance() > distances[u]) {
                continue;
            }
            for (Edge edge : graph.get(u)) {
                int v = edge.target();
                long candidate = entry.distance() + edge.weight();
                if (candidate < distances[v]) {
                    distances[v] = candidate;
                    previous[v] = u;
                    queue.add(new Entry(candidate, v));
                }
            }
        }
        return new ShortestPaths(distances, previous);
    }

    // Cel musi być osiągalny ze źródła.
    static List<Integer> restorePath(int[] previous, int target) {
        List<Integer> path = new ArrayList<>();
        for (int v = target; v != NONE; v = previous[v]) {
            path.add(v);
        }
        Collections.reverse(path);
        return path;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        int source = scanner.nextInt();
        List<List<Edge>> graph = new ArrayList<>();
        for (int v = 0; v < n; v++) {
            graph.add(new ArrayList<>());
        }
        for (int i = 0; i < m; i++) {
            int u = scanner.nextInt();
            int v = scanner.nextInt();
            graph.get(u).add(new Edge(v, scanner.nextLong()));
        }

        ShortestPaths paths = dijkstra(graph, source);

        StringJoiner distanceLine = new StringJoiner(" ");
        for (long distance : paths.distances()) {
            distanceLine.add(distance == INF ? "INF" : Long.toString(distance));
        }
        System.out.println(distanceLine);
        if (paths.distances()[n - 1] == INF) {
            System.out.println("BRAK");
        } else {
            StringJoiner pathLine = new StringJoiner(" ");
            for (int v : restorePath(paths.previous(), n - 1)) {
                pathLine.add(Integer.toString(v));
            }
            System.out.println(pathLine);
        }
    }
}
