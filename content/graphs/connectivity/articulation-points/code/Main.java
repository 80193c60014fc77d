// Punkty artykulacji: znajduje wierzchołki, których usunięcie dzieli składową.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba punktów artykulacji, a pod nią ich numery, rosnąco.
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.stream.IntStream;

public class Main {
    // Konstruktor przeszukuje graf i zostawia wynik w tablicy points.
    static final class ArticulationPointFinder {
        private static final int NO_PARENT = -1;

        final int[] points;
        private final List<List<Integer>> graph;
        // Zerowy czas wejścia oznacza wierzchołek nieodwiedzony.
        private final int[] entryTimes;
        private final int[] low;
        private final boolean[] isArticulation;
        private int time;

        ArticulationPointFinder(List<List<Integer>> graph) {
            this.graph = graph;
            int n = graph.size();
            entryTimes = new int[n];
            low = new int[n];
            isArticulation = new boolean[n];
            for (int u = 0; u < n; u++) {
                if (entryTimes[u] == 0) {
                    visitVertex(u, NO_PARENT);
                }
            }
            IntStream vertices = IntStream.range(0, n);
            points = vertices.filter(u -> isArticulation[u]).toArray();
        }

        private void visitVertex(int u, int parent) {
            entryTimes[u] = ++time;
            low[u] = time;
            int childCount = 0;
            for (int v : graph.get(u)) {
                if (entryTimes[v] == 0) {
                    childCount++;
                    visitVertex(v, u);
                    low[u] = Math.min(low[u], low[v]);
                    if (low[v] >= entryTimes[u]) {
                        // Żadna krawędź z poddrzewa v nie sięga ponad u.
                        isArticulation[u] = true;
                    }
                } else if (v != parent) {
                    low[u] = Math.min(low[u], entryTimes[v]);
                }
            }
            if (parent == NO_PARENT) {
                // Ponad korzeń nie sięga nic, więc decyduje liczba dzieci.
                isArticulation[u] = childCount >= 2;
            }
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
            int v = scanner.nextInt();
            graph.get(u).add(v);
            graph.get(v).add(u);
        }

        int[] points = new ArticulationPointFinder(graph).points;

        StringJoiner line = new StringJoiner(" ");
        for (int point : points) {
            line.add(Integer.toString(point));
        }
        System.out.println(points.length);
        System.out.println(line);
    }
}
