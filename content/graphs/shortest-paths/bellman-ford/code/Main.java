// Algorytm Bellmana-Forda: najkrótsze ścieżki z s przy dowolnych wagach.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: UJEMNY CYKL albo odległości (lub INF) i ścieżka do n - 1 (lub BRAK).
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Collections;
import java.util.List;
import java.util.Locale;
import java.util.Optional;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final long INF = Long.MAX_VALUE;
    static final int NONE = -1;

    record Edge(int from, int to, long weight) {}

    record ShortestPaths(long[] distances, int[] previous) {}

    // Wynik jest pusty, gdy ze źródła da się dojść do ujemnego cyklu.
    static Optional<ShortestPaths> bellmanFord(int n, Edge[] edges,
                                               int source) {
        long[] distances = new long[n];
        int[] previous = new int[n];
        Arrays.fill(distances, INF);
        Arrays.fill(previous, NONE);
        distances[source] = 0;
        for (int pass = 1; pass <= n; pass++) {
            boolean hasChanged = false;
            for (Edge edge : edges) {
                // INF jest zwykłą liczbą, więc nie wolno dodać do niej wagi.
                if (distances[edge.from()] == INF) {
                    continue;
                }
                long candidate = distances[edge.from()] + edge.weight();
                if (candidate < distances[edge.to()]) {
                    distances[edge.to()] = candidate;
                    previous[edge.to()] = edge.from();
                    hasChanged = true;
                }
            }
            if (!hasChanged) {
                return Optional.of(new ShortestPaths(distances, previous));
            }
        }
        // Bez ujemnego cyklu przebieg numer n niczego by nie poprawił.
        return Optional.empty();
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

    static String formatPaths(ShortestPaths paths) {
        StringJoiner distanceLine = new StringJoiner(" ");
        for (long distance : paths.distances()) {
            distanceLine.add(distance == INF ? "INF" : Long.toString(distance));
        }
        int target = paths.distances().length - 1;
        if (paths.distances()[target] == INF) {
            return distanceLine + "\nBRAK";
        }
        StringJoiner pathLine = new StringJoiner(" ");
        for (int v : restorePath(paths.previous(), target)) {
            pathLine.add(Integer.toString(v));
        }
        return distanceLine + "\n" + pathLine;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        int source = scanner.nextInt();
        Edge[] edges = new Edge[m];
        for (int i = 0; i < m; i++) {
            int u = scanner.nextInt();
            int v = scanner.nextInt();
            edges[i] = new Edge(u, v, scanner.nextLong());
        }

        Optional<ShortestPaths> paths = bellmanFord(n, edges, source);

        System.out.println(paths.map(Main::formatPaths).orElse("UJEMNY CYKL"));
    }
}
