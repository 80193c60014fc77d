// Zbiory rozłączne z łączeniem według rozmiaru i kompresją ścieżki.
// Wejście: n i q, a potem q operacji: 0 u v (połącz) lub 1 u v (sprawdź).
// Wyjście: dla każdego sprawdzenia 1 (ten sam zbiór) albo 0.
import java.io.BufferedReader;
import java.io.IOException;
import java.io.InputStreamReader;
import java.io.StreamTokenizer;
import java.util.Arrays;
import java.util.stream.IntStream;

public class Main {
    static class UnionFind {
        // Korzeń jest własnym rodzicem i tylko on ma aktualny rozmiar.
        private final int[] parents;
        private final int[] sizes;

        UnionFind(int n) {
            parents = IntStream.range(0, n).toArray();
            sizes = new int[n];
            Arrays.fill(sizes, 1);
        }

        int findRoot(int v) {
            int root = v;
            while (parents[root] != root) {
                root = parents[root];
            }
            // Drugie przejście przepina całą ścieżkę wprost do korzenia.
            while (parents[v] != root) {
                int parent = parents[v];
                parents[v] = root;
                v = parent;
            }
            return root;
        }

        // Zwraca false, gdy u i v już były w jednym zbiorze.
        boolean uniteSets(int u, int v) {
            int a = findRoot(u);
            int b = findRoot(v);
            if (a == b) {
                return false;
            }
            // Mniejsze drzewo trafia pod korzeń większego.
            if (sizes[a] < sizes[b]) {
                int smaller = a;
                a = b;
                b = smaller;
            }
            parents[b] = a;
            sizes[a] += sizes[b];
            return true;
        }

        boolean areConnected(int u, int v) {
            return findRoot(u) == findRoot(v);
        }
    }

    private static int readInt(StreamTokenizer input) throws IOException {
        input.nextToken();
        return (int) input.nval;
    }

    public static void main(String[] args) throws IOException {
        var reader = new BufferedReader(new InputStreamReader(System.in));
        var input = new StreamTokenizer(reader);
        var sets = new UnionFind(readInt(input));
        int q = readInt(input);
        var output = new StringBuilder();
        for (int i = 0; i < q; i++) {
            int command = readInt(input);
            int u = readInt(input);
            int v = readInt(input);
            if (command == 0) {
                sets.uniteSets(u, v);
            } else {
                output.append(sets.areConnected(u, v) ? "1\n" : "0\n");
            }
        }
        System.out.print(output);
    }
}
