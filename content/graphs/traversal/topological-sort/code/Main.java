// Sortowanie topologiczne algorytmem Kahna: każda krawędź ma biec naprzód.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: wierzchołki w porządku topologicznym albo BRAK, gdy jest cykl.
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.List;
import java.util.Optional;
import java.util.Queue;
import java.util.Scanner;

public class Main {
    static Optional<List<Integer>> topologicalSort(List<List<Integer>> graph) {
        int n = graph.size();
        int[] inDegrees = new int[n];
        for (List<Integer> neighbors : graph) {
            for (int v : neighbors) {
                inDegrees[v]++;
            }
        }
        Queue<Integer> queue = new ArrayDeque<>();
        for (int v = 0; v < n; v++) {
            if (inDegrees[v] == 0) {
                queue.add(v);
            }
        }
        List<Integer> order = new ArrayList<>();
        while (!queue.isEmpty()) {
            int u = queue.remove();
            order.add(u);
            for (int v : graph.get(u)) {
                inDegrees[v]--;
                // Zero oznacza, że wszystkie poprzedniki v są już w wyniku.
                if (inDegrees[v] == 0) {
                    queue.add(v);
                }
            }
        }
        // Wierzchołki cyklu nigdy nie trafiają do kolejki.
        return order.size() == n ? Optional.of(order) : Optional.empty();
    }

    static String formatOrder(List<Integer> order) {
        return String.join(" ", order.stream().map(String::valueOf).toList());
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
            graph.get(u).add(scanner.nextInt());
        }

        Optional<List<Integer>> order = topologicalSort(graph);

        System.out.println(order.map(Main::formatOrder).orElse("BRAK"));
    }
}
