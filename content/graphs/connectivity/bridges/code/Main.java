// Mosty: znajduje krawędzie, których usunięcie rozdziela ich końce.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba mostów i mosty w kolejności wczytania, po jednym w wierszu.
import java.util.ArrayList;
import java.util.BitSet;
import java.util.List;
import java.util.Scanner;

public class Main {
    record Edge(int u, int v) {}

    record Neighbor(int vertex, int edgeIndex) {}

    // Konstruktor przeszukuje graf i zostawia wynik w polu bridges.
    static final class BridgeFinder {
        private static final int NO_EDGE = -1;

        final List<Edge> bridges;
        private final List<List<Neighbor>> graph = new ArrayList<>();
        // Zerowy czas wejścia oznacza wierzchołek nieodwiedzony.
        private final int[] entryTimes;
        private final int[] low;
        private final BitSet isBridge = new BitSet();
        private int time;

        BridgeFinder(int n, List<Edge> edges) {
            for (int v = 0; v < n; v++) {
                graph.add(new ArrayList<>());
            }
            for (int index = 0; index < edges.size(); index++) {
                Edge edge = edges.get(index);
                graph.get(edge.u()).add(new Neighbor(edge.v(), index));
                graph.get(edge.v()).add(new Neighbor(edge.u(), index));
            }
            entryTimes = new int[n];
            low = new int[n];
            for (int u = 0; u < n; u++) {
                if (entryTimes[u] == 0) {
                    visitVertex(u, NO_EDGE);
                }
            }
            bridges = isBridge.stream().mapToObj(edges::get).toList();
        }

        private void visitVertex(int u, int parentEdge) {
            entryTimes[u] = ++time;
            low[u] = time;
            for (Neighbor neighbor : graph.get(u)) {
                int v = neighbor.vertex();
                if (entryTimes[v] == 0) {
                    visitVertex(v, neighbor.edgeIndex());
                    low[u] = Math.min(low[u], low[v]);
                    // Most: z poddrzewa v nie ma objazdu do u ani wyżej.
                    if (low[v] > entryTimes[u]) {
                        isBridge.set(neighbor.edgeIndex());
                    }
                } else if (neighbor.edgeIndex() != parentEdge) {
                    // Druga krawędź do rodzica też jest objazdem.
                    low[u] = Math.min(low[u], entryTimes[v]);
                }
            }
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        List<Edge> edges = new ArrayList<>();
        for (int i = 0; i < m; i++) {
            edges.add(new Edge(scanner.nextInt(), scanner.nextInt()));
        }

        List<Edge> bridges = new BridgeFinder(n, edges).bridges;

        System.out.println(bridges.size());
        for (Edge bridge : bridges) {
            System.out.println(bridge.u() + " " + bridge.v());
        }
    }
}
