// Najniższy wspólny przodek metodą skoków binarnych. Korzeń ma numer 0.
// Wejście: n i q, rodzice wierzchołków od 1 do n - 1, a potem q par u v.
// Wyjście: dla każdej pary jej najniższy wspólny przodek.
import java.io.BufferedReader;
import java.io.IOException;
import java.io.InputStreamReader;
import java.io.StreamTokenizer;
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Deque;
import java.util.List;

public class Main {
    static final class LowestCommonAncestor {
        private static final int UNKNOWN = -1;

        private final int[] depths;
        // Wiersz k podaje przodków leżących 2^k poziomów wyżej.
        private final List<int[]> ancestors = new ArrayList<>();

        // Korzeń musi być własnym rodzicem: parents[0] == 0.
        LowestCommonAncestor(int[] parents) {
            depths = computeDepths(parents);
            int height = Arrays.stream(depths).max().orElseThrow();
            ancestors.add(parents.clone());
            for (int length = 2; length <= height; length *= 2) {
                int[] previous = ancestors.get(ancestors.size() - 1);
                int[] row = new int[parents.length];
                Arrays.setAll(row, v -> previous[previous[v]]);
                ancestors.add(row);
            }
        }

        int findLca(int u, int v) {
            if (depths[u] < depths[v]) {
                return findLca(v, u);
            }
            for (int k = ancestors.size() - 1; k >= 0; k--) {
                if (depths[u] - depths[v] >= (1 << k)) {
                    u = ancestors.get(k)[u];
                }
            }
            if (u == v) {
                return u;
            }
            // Pomijamy skoki kończące się spotkaniem, bo mogłyby minąć cel.
            for (int k = ancestors.size() - 1; k >= 0; k--) {
                int[] row = ancestors.get(k);
                if (row[u] != row[v]) {
                    u = row[u];
                    v = row[v];
                }
            }
            return ancestors.get(0)[u];
        }

        private static int[] computeDepths(int[] parents) {
            int[] depths = new int[parents.length];
            Arrays.fill(depths, UNKNOWN);
            depths[0] = 0;
            // Na stosie czekają wierzchołki o nieznanej jeszcze głębokości.
            Deque<Integer> stack = new ArrayDeque<>();
            for (int start = 0; start < parents.length; start++) {
                for (int v = start; depths[v] == UNKNOWN; v = parents[v]) {
                    stack.push(v);
                }
                while (!stack.isEmpty()) {
                    int v = stack.pop();
                    depths[v] = depths[parents[v]] + 1;
                }
            }
            return depths;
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
        int q = readNumber(tokens);
        int[] parents = new int[n];
        for (int v = 1; v < n; v++) {
            parents[v] = readNumber(tokens);
        }

        LowestCommonAncestor tree = new LowestCommonAncestor(parents);
        StringBuilder output = new StringBuilder();
        for (int i = 0; i < q; i++) {
            int u = readNumber(tokens);
            int v = readNumber(tokens);
            output.append(tree.findLca(u, v)).append('\n');
        }
        System.out.print(output);
    }
}
