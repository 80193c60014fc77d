// Algorytm Kruskala: minimalne drzewo rozpinające z posortowanych krawędzi.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
// Wyjście: waga drzewa i jego krawędzie albo BRAK dla grafu niespójnego.
import java.io.BufferedReader;
import java.io.IOException;
import java.io.InputStreamReader;
import java.io.StreamTokenizer;
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Comparator;
import java.util.List;
import java.util.StringJoiner;
import java.util.stream.IntStream;

public class Main {
    record Edge(int u, int v, long weight) {}

    // Dla grafu niespójnego zwraca las, czyli mniej niż n - 1 krawędzi.
    static List<Edge> kruskal(int n, List<Edge> edges) {
        List<Edge> sortedEdges = new ArrayList<>(edges);
        sortedEdges.sort(Comparator.comparingLong(Edge::weight));
        UnionFind sets = new UnionFind(n);
        List<Edge> tree = new ArrayList<>();
        for (Edge edge : sortedEdges) {
            // Krawędź wewnątrz jednego zbioru zamknęłaby cykl.
            if (sets.uniteSets(edge.u(), edge.v())) {
                tree.add(edge);
                if (tree.size() == n - 1) {
                    break;
                }
            }
        }
        return tree;
    }

    static final class UnionFind {
        private final int[] parents;
        private final int[] sizes;

        UnionFind(int n) {
            parents = IntStream.range(0, n).toArray();
            sizes = new int[n];
            Arrays.fill(sizes, 1);
        }

        // Łączenie według rozmiaru ogranicza głębokość rekurencji do log n.
        int findRoot(int v) {
            if (parents[v] != v) {
                parents[v] = findRoot(parents[v]);
            }
            return parents[v];
        }

        // Zwraca false, gdy u i v już były w jednym zbiorze.
        boolean uniteSets(int u, int v) {
            int a = findRoot(u);
            int b = findRoot(v);
            if (a == b) {
                return false;
            }
            if (sizes[a] < sizes[b]) {
                parents[a] = b;
                sizes[b] += sizes[a];
            } else {
                parents[b] = a;
                sizes[a] += sizes[b];
            }
            return true;
        }
    }

    static int readNumber(StreamTokenizer tokens) throws IOException {
        tokens.nextToken();
        return (int) tokens.nval;
    }

    public static void main(String[] args) throws IOException {
        var reader = new BufferedReader(new InputStreamReader(System.in));
        var tokens = new StreamTokenizer(reader);
        int n = readNumber(tokens);
        int m = readNumber(tokens);
        List<Edge> edges = new ArrayList<>();
        for (int i = 0; i < m; i++) {
            int u = readNumber(tokens);
            int v = readNumber(tokens);
            edges.add(new Edge(u, v, readNumber(tokens)));
        }

        List<Edge> tree = kruskal(n, edges);

        if (tree.size() < n - 1) {
            System.out.println("BRAK");
            return;
        }
        StringJoiner lines = new StringJoiner("\n");
        lines.add(Long.toString(tree.stream().mapToLong(Edge::weight).sum()));
        for (Edge edge : tree) {
            lines.add(edge.u() + " " + edge.v() + " " + edge.weight());
        }
        System.out.println(lines);
    }
}
