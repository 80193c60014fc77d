// BFS 0-1: odległości od źródła s w grafie o wagach 0 i 1.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: odległości kolejnych wierzchołków (lub INF) w jednym wierszu.
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Deque;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final int INF = Integer.MAX_VALUE;

    record Edge(int target, int weight) {}

    record Entry(int distance, int vertex) {}

    static int[] zeroOneBfs(List<List<Edge>> graph, int source) {
        int[] distances = new int[graph.size()];
        Arrays.fill(distances, INF);
        distances[source] = 0;
        // Odległości w kolejce nie maleją i różnią się najwyżej o 1.
        Deque<Entry> queue = new ArrayDeque<>();
        queue.addLast(new Entry(0, source));
        while (!queue.isEmpty()) {
            Entry entry = queue.removeFirst();
            int u = entry.vertex();
            // Ten wpis wyprzedziła już para z mniejszą odległością.
            if (entry.distance() > distances[u]) {
                continue;
            }
            for (Edge edge : graph.get(u)) {
                int v = edge.target();
                int candidate = entry.distance() + edge.weight();
                if (candidate < distances[v]) {
                    distances[v] = candidate;
                    if (edge.weight() == 0) {
                        queue.addFirst(new Entry(candidate, v));
                    } else {
                        queue.addLast(new Entry(candidate, v));
                    }
                }
            }
        }
        return distances;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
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
            graph.get(u).add(new Edge(v, scanner.nextInt()));
        }

        StringJoiner line = new StringJoiner(" ");
        for (int distance : zeroOneBfs(graph, source)) {
            line.add(distance == INF ? "INF" : Integer.toString(distance));
        }
        System.out.println(line);
    }
}
