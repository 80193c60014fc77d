// Sprawdzanie dwudzielności: koloruje graf dwoma kolorami, idąc wszerz.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: TAK i kolory wierzchołków albo NIE i cykl nieparzysty.
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Deque;
import java.util.List;
import java.util.Queue;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final int NO_COLOR = -1;

    // Graf ma albo kolorowanie, albo cykl nieparzysty. Drugie pole jest puste.
    record Certificate(int[] colors, int[] oddCycle) {}

    static int[] restoreCycle(int[] parents, int u, int v) {
        // Oba końce są tak samo daleko od startu: cofamy się równym krokiem.
        List<Integer> cycle = new ArrayList<>();
        Deque<Integer> right = new ArrayDeque<>();
        while (u != v) {
            cycle.add(u);
            right.addFirst(v);
            u = parents[u];
            v = parents[v];
        }
        cycle.add(u);
        cycle.addAll(right);
        return cycle.stream().mapToInt(Integer::intValue).toArray();
    }

    static Certificate checkBipartite(List<List<Integer>> graph) {
        int[] colors = new int[graph.size()];
        Arrays.fill(colors, NO_COLOR);
        int[] parents = new int[graph.size()];
        Queue<Integer> queue = new ArrayDeque<>();
        for (int source = 0; source < graph.size(); source++) {
            if (colors[source] != NO_COLOR) {
                continue;
            }
            // Pierwszy kolor w składowej jest dowolny, pozostałe są wymuszone.
            colors[source] = 0;
            queue.add(source);
            while (!queue.isEmpty()) {
                int u = queue.remove();
                for (int v : graph.get(u)) {
                    if (colors[v] == colors[u]) {
                        int[] oddCycle = restoreCycle(parents, u, v);
                        return new Certificate(new int[0], oddCycle);
                    }
                    if (colors[v] == NO_COLOR) {
                        colors[v] = 1 - colors[u];
                        parents[v] = u;
                        queue.add(v);
                    }
                }
            }
        }
        return new Certificate(colors, new int[0]);
    }

    static void printValues(int[] values) {
        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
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

        Certificate certificate = checkBipartite(graph);

        if (certificate.oddCycle().length == 0) {
            System.out.println("TAK");
            printValues(certificate.colors());
        } else {
            System.out.println("NIE");
            printValues(certificate.oddCycle());
        }
    }
}
