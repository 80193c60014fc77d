// Algorytm Prima: minimalne drzewo rozpinające rosnące od wierzchołka 0.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
// Wyjście: waga drzewa i wiersze „rodzic v waga” albo BRAK (graf niespójny).
import java.io.BufferedReader;
import java.io.IOException;
import java.io.InputStreamReader;
import java.io.StreamTokenizer;
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Comparator;
import java.util.List;
import java.util.PriorityQueue;
import java.util.StringJoiner;

public class Main {
    static final long INF = Long.MAX_VALUE;
    static final int NONE = -1;

    record Edge(int target, long weight) {}

    record Entry(long cost, int vertex) {}

    record SpanningTree(int[] parents, long[] costs) {}

    // Wierzchołki, których nie udało się dołączyć, mają koszt INF.
    static SpanningTree prim(List<List<Edge>> graph, int root) {
        int[] parents = new int[graph.size()];
        long[] costs = new long[graph.size()];
        boolean[] inTree = new boolean[graph.size()];
        Arrays.fill(parents, NONE);
        Arrays.fill(costs, INF);
        PriorityQueue<Entry> queue =
            new PriorityQueue<>(Comparator.comparingLong(Entry::cost));
        costs[root] = 0;
        queue.add(new Entry(0, root));
        while (!queue.isEmpty()) {
            int u = queue.remove().vertex();
            // Ten wierzchołek dołączyła już lżejsza krawędź.
            if (inTree[u]) {
                continue;
            }
            inTree[u] = true;
            for (Edge edge : graph.get(u)) {
                int v = edge.target();
                // Liczy się sama waga krawędzi, a nie odległość od korzenia.
                if (!inTree[v] && edge.weight() < costs[v]) {
                    costs[v] = edge.weight();
                    parents[v] = u;
                    queue.add(new Entry(edge.weight(), v));
                }
            }
        }
        return new SpanningTree(parents, costs);
    }

    static int readNumber(StreamTokenizer tokens) throws IOException {
        tokens.nextToken();
        return (int) tokens.nval;
    }

    static List<List<Edge>> readGraph() throws IOException {
        var reader = new BufferedReader(new InputStreamReader(System.in));
        var tokens = new StreamTokenizer(reader);
        int n = readNumber(tokens);
        int m = readNumber(tokens);
        List<List<Edge>> graph = new ArrayList<>();
        for (int v = 0; v < n; v++) {
            graph.add(new ArrayList<>());
        }
        for (int i = 0; i < m; i++) {
            int u = readNumber(tokens);
            int v = readNumber(tokens);
            int weight = readNumber(tokens);
            graph.get(u).add(new Edge(v, weight));
            graph.get(v).add(new Edge(u, weight));
        }
        return graph;
    }

    public static void main(String[] args) throws IOException {
        SpanningTree tree = prim(readGraph(), 0);

        long[] costs = tree.costs();
        if (Arrays.stream(costs).anyMatch(cost -> cost == INF)) {
            System.out.println("BRAK");
            return;
        }
        StringJoiner lines = new StringJoiner("\n");
        lines.add(Long.toString(Arrays.stream(costs).sum()));
        for (int v = 1; v < costs.length; v++) {
            lines.add(tree.parents()[v] + " " + v + " " + costs[v]);
        }
        System.out.println(lines);
    }
}
