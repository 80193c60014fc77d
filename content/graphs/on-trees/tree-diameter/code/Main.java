// Średnica i centrum drzewa: dwa przeszukiwania wszerz.
// Wejście: n, a potem n - 1 krawędzi u v.
// Wyjście: w trzech wierszach średnica, najdłuższa ścieżka i centrum.
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.List;
import java.util.Queue;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final int NONE = -1;

    static List<Integer> findDiameterPath(List<List<Integer>> tree) {
        // Wierzchołek najdalszy od dowolnego startu kończy najdłuższą ścieżkę.
        int endpoint = findPathFromFarthest(tree, 0).get(0);
        return findPathFromFarthest(tree, endpoint);
    }

    // Zwraca ścieżkę do source z najdalszego od niego wierzchołka.
    static List<Integer> findPathFromFarthest(List<List<Integer>> tree,
                                              int source) {
        int[] previous = new int[tree.size()];
        previous[source] = NONE;
        Queue<Integer> queue = new ArrayDeque<>();
        queue.add(source);
        int last = source;
        while (!queue.isEmpty()) {
            last = queue.remove();
            for (int v : tree.get(last)) {
                // W drzewie jedynym odwiedzonym już sąsiadem jest poprzednik.
                if (v != previous[last]) {
                    previous[v] = last;
                    queue.add(v);
                }
            }
        }
        // Kolejka wydaje wierzchołki według odległości: ostatni jest najdalszy.
        List<Integer> path = new ArrayList<>();
        for (int v = last; v != NONE; v = previous[v]) {
            path.add(v);
        }
        return path;
    }

    static List<Integer> findCenter(List<Integer> diameterPath) {
        int length = diameterPath.size();
        return diameterPath.subList((length - 1) / 2, length / 2 + 1);
    }

    static void printVertices(List<Integer> vertices) {
        StringJoiner line = new StringJoiner(" ");
        for (int v : vertices) {
            line.add(Integer.toString(v));
        }
        System.out.println(line);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        List<List<Integer>> tree = new ArrayList<>();
        for (int v = 0; v < n; v++) {
            tree.add(new ArrayList<>());
        }
        for (int i = 0; i < n - 1; i++) {
            int u = scanner.nextInt();
            int v = scanner.nextInt();
            tree.get(u).add(v);
            tree.get(v).add(u);
        }

        List<Integer> path = findDiameterPath(tree);

        System.out.println(path.size() - 1);
        printVertices(path);
        printVertices(findCenter(path));
    }
}
