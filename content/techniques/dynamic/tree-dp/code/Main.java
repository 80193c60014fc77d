// Programowanie dynamiczne na drzewie: zbiór niezależny o największej wadze.
// Wejście: n (co najmniej 1), wagi n wierzchołków i n - 1 krawędzi u v.
// Wyjście: największa suma wag, a pod nią wybrane wierzchołki, rosnąco.
import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;
import java.util.stream.IntStream;

public class Main {
    static final int ROOT = 0;
    static final int NO_PARENT = -1;

    record RootedTree(int[] order, int[] parents) {}

    record IndependentSet(long weight, List<Integer> vertices) {}

    static IndependentSet findIndependentSet(List<List<Integer>> neighbors,
                                             long[] weights) {
        int n = weights.length;
        RootedTree tree = rootTree(neighbors);
        long[] withVertex = weights.clone();
        long[] withoutVertex = new long[n];
        // Od liści: gdy u dolicza się do rodzica, ma już sumy swoich dzieci.
        for (int i = n - 1; i > 0; i--) {
            int u = tree.order()[i];
            int v = tree.parents()[u];
            withVertex[v] += withoutVertex[u];
            withoutVertex[v] += Math.max(withVertex[u], withoutVertex[u]);
        }

        // Od korzenia: wybór ma tylko dziecko pominiętego rodzica.
        boolean[] selected = new boolean[n];
        for (int u : tree.order()) {
            if (u == ROOT || !selected[tree.parents()[u]]) {
                selected[u] = withVertex[u] > withoutVertex[u];
            }
        }
        long weight = Math.max(withVertex[ROOT], withoutVertex[ROOT]);
        IntStream vertices = IntStream.range(0, n).filter(v -> selected[v]);
        return new IndependentSet(weight, vertices.boxed().toList());
    }

    // Zwraca kolejność przeszukiwania wszerz i rodziców wierzchołków.
    static RootedTree rootTree(List<List<Integer>> neighbors) {
        int[] order = new int[neighbors.size()];
        int[] parents = new int[neighbors.size()];
        order[0] = ROOT;
        parents[ROOT] = NO_PARENT;
        int count = 1;
        for (int i = 0; i < count; i++) {
            int v = order[i];
            for (int u : neighbors.get(v)) {
                if (u != parents[v]) {
                    parents[u] = v;
                    order[count++] = u;
                }
            }
        }
        return new RootedTree(order, parents);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        long[] weights = new long[n];
        List<List<Integer>> neighbors = new ArrayList<>();
        for (int v = 0; v < n; v++) {
            weights[v] = scanner.nextLong();
            neighbors.add(new ArrayList<>());
        }
        for (int i = 1; i < n; i++) {
            int u = scanner.nextInt();
            int v = scanner.nextInt();
            neighbors.get(u).add(v);
            neighbors.get(v).add(u);
        }

        IndependentSet best = findIndependentSet(neighbors, weights);

        var labels = best.vertices().stream().map(String::valueOf).toList();
        System.out.println(best.weight());
        System.out.println(String.join(" ", labels));
    }
}
