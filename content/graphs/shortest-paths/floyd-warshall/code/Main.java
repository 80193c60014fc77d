// Algorytm Floyda-Warshalla: najkrótsze ścieżki między wszystkimi parami.
// Wejście: n i m, a potem m krawędzi skierowanych u v w.
// Wyjście: UJEMNY CYKL albo macierz odległości i ścieżka z 0 do n - 1.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Locale;
import java.util.Optional;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final long INF = Long.MAX_VALUE;

    record ShortestPaths(long[][] distances, int[][] successors) {}

    // Wynik jest pusty, gdy graf ma ujemny cykl.
    static Optional<ShortestPaths> floydWarshall(long[][] weights) {
        int n = weights.length;
        long[][] distances = new long[n][];
        int[][] successors = new int[n][n];
        for (int i = 0; i < n; i++) {
            distances[i] = weights[i].clone();
            // Na ścieżce o jednej krawędzi następnikiem jest sam cel.
            Arrays.setAll(successors[i], j -> j);
        }
        for (int k = 0; k < n; k++) {
            // Znamy już najlepsze ścieżki przez wierzchołki mniejsze niż k.
            if (distances[k][k] < 0) {
                return Optional.empty();
            }
            for (int i = 0; i < n; i++) {
                for (int j = 0; j < n; j++) {
                    if (distances[i][k] == INF || distances[k][j] == INF) {
                        continue;
                    }
                    long candidate = distances[i][k] + distances[k][j];
                    if (candidate < distances[i][j]) {
                        distances[i][j] = candidate;
                        successors[i][j] = successors[i][k];
                    }
                }
            }
        }
        return Optional.of(new ShortestPaths(distances, successors));
    }

    // Cel musi być osiągalny ze źródła.
    static List<Integer> restorePath(int[][] successors, int source,
                                     int target) {
        List<Integer> path = new ArrayList<>();
        for (int v = source; v != target; v = successors[v][target]) {
            path.add(v);
        }
        path.add(target);
        return path;
    }

    static long[][] readWeights() {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        long[][] weights = new long[n][n];
        for (int v = 0; v < n; v++) {
            Arrays.fill(weights[v], INF);
            weights[v][v] = 0;
        }
        for (int i = 0; i < m; i++) {
            int u = scanner.nextInt();
            int v = scanner.nextInt();
            weights[u][v] = Math.min(weights[u][v], scanner.nextLong());
        }
        return weights;
    }

    static void printPaths(ShortestPaths paths) {
        for (long[] row : paths.distances()) {
            StringJoiner line = new StringJoiner(" ");
            for (long distance : row) {
                line.add(distance == INF ? "INF" : Long.toString(distance));
            }
            System.out.println(line);
        }
        int target = paths.distances().length - 1;
        if (paths.distances()[0][target] == INF) {
            System.out.println("BRAK");
            return;
        }
        StringJoiner pathLine = new StringJoiner(" ");
        for (int v : restorePath(paths.successors(), 0, target)) {
            pathLine.add(Integer.toString(v));
        }
        System.out.println(pathLine);
    }

    public static void main(String[] args) {
        Optional<ShortestPaths> paths = floydWarshall(readWeights());
        if (paths.isPresent()) {
            printPaths(paths.get());
        } else {
            System.out.println("UJEMNY CYKL");
        }
    }
}
