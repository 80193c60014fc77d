// Algorytm Borůvki: minimalne drzewo rozpinające budowane fazami.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
// Wyjście: waga drzewa i jego krawędzie albo BRAK dla grafu niespójnego.
import java.io.BufferedReader;
import java.io.IOException;
import java.io.InputStreamReader;
import java.io.StreamTokenizer;
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Objects;
import java.util.StringJoiner;
import java.util.stream.IntStream;

public class Main {
    record Edge(int u, int v, long weight) {}

    // Dla grafu niespójnego zwraca las, czyli mniej niż n - 1 krawędzi.
    static List<Edge> boruvka(int n, List<Edge> edges) {
        UnionFind sets = new UnionFind(n);
        int[] roots = new int[n];
        List<Edge> tree = new ArrayList<>();
        List<Edge> selected;
        do {
            Arrays.setAll(roots, sets::findRoot);
            selected = selectLightestEdges(roots, edges);
            for (Edge edge : selected) {
                // Krawędź wybraną przez obie składowe dodajemy tylko raz.
                if (sets.uniteSets(edge.u(), edge.v())) {
                    tree.add(edge);
                }
            }
        } while (!selected.isEmpty());
        return tree;
    }

    // Wybiera najlżejszą krawędź wychodzącą z każdej składowej.
    static List<Edge> selectLightestEdges(int[] roots, List<Edge> edges) {
        Edge[] lightest = new Edge[roots.length];
        for (Edge edge : edges) {
            int a = roots[edge.u()];
            int b = roots[edge.v()];
            if (a == b) {
                continue;
            }
            // Przy remisie zostaje krawędź wcześniejsza na liście.
            if (lightest[a] == null || edge.weight() < lightest[a].weight()) {
                lightest[a] = edge;
            }
            if (lightest[b] == null || edge.weight() < lightest[b].weight()) {
                lightest[b] = edge;
            }
        }
        return Arrays.stream(lightest).filter(Objects::nonNull).toList();
    }

    // Zbiory rozłączne z kompresją ścieżki i łączeniem według rozmiaru.
    static final class UnionFind {
        private final int[] parents;
        private final int[] sizes;

        UnionFind(int n) {
            parents = IntStream.range(0, n).toArray();
            sizes = new int[n];
            Arrays.fill(sizes, 1);
        }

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

        List<Edge> tree = boruvka(n, edges);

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
