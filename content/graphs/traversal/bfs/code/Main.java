// Przeszukiwanie wszerz: najkrótsze ścieżki ze źródła s w grafie bez wag.
// Wejście: n, m i s, a potem m krawędzi nieskierowanych u v.
// Wyjście: kolejność, odległości (lub INF) i ścieżka do n - 1 (lub BRAK).
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Collections;
import java.util.List;
import java.util.Queue;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final int INF = Integer.MAX_VALUE;
    static final int NONE = -1;

    record SearchResult(List<Integer> order, int[] distances, int[] previous) {}

    static SearchResult bfs(List<List<Integer>> graph, int source) {
        List<Integer> order = new ArrayList<>();
        int[] distances = new int[graph.size()];
        int[] previous = new int[graph.size()];
        Arrays.fill(distances, INF);
        Arrays.fill(previous, NONE);
        Queue<Integer> queue = new ArrayDeque<>();
        distances[source] = 0;
        queue.add(source);
        while (!queue.isEmpty()) {
            int u = queue.remove();
            order.add(u);
            for (int v : graph.get(u)) {
                if (distances[v] == INF) {
                    // Oznaczamy v od razu, żeby trafił do kolejki tylko raz.
                    distances[v] = distances[u] + 1;
                    previous[v] = u;
                    queue.add(v);
                }
            }
        }
        return new SearchResult(order, distances, previous);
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

    static void printValues(List<Integer> values) {
        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(value == INF ? "INF" : Integer.toString(value));
        }
        System.out.println(line);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        int source = scanner.nextInt();
        List<List<Integer>> graph = new ArrayList<>();
        for (int v = 0; v < n; v++) {
            graph.add(new ArrayList<>());
        }
        for (int i = 0; i < m; i++) {
            int u = scanner.nextInt();
            int v = scanner.nextInt();
            graph.get(u).add(v);
            graph.get(v).add(u);
        }

        SearchResult result = bfs(graph, source);

        printValues(result.order());
        printValues(Arrays.stream(result.distances()).boxed().toList());
        if (result.distances()[n - 1] == INF) {
            System.out.println("BRAK");
        } else {
            printValues(restorePath(result.previous(), n - 1));
        }
    }
}
