// Wykrywanie cyklu: znajduje jeden cykl za pomocą przeszukiwania w głąb.
// Wejście: n, m, rodzaj (0: nieskierowany, 1: skierowany) i m krawędzi u v.
// Wyjście: NIE albo TAK i w drugim wierszu kolejne wierzchołki cyklu.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Scanner;

public class Main {
    static final int NONE = -1;

    // Oba wpisy krawędzi nieskierowanej mają ten sam numer.
    record Edge(int target, int id) {}

    enum State { UNVISITED, ACTIVE, FINISHED }

    // Pusty wynik oznacza graf bez cykli.
    static List<Integer> findCycle(List<List<Edge>> graph) {
        State[] states = new State[graph.size()];
        Arrays.fill(states, State.UNVISITED);
        List<Integer> path = new ArrayList<>();
        for (int u = 0; u < graph.size(); u++) {
            if (states[u] == State.UNVISITED
                && visitVertex(graph, u, NONE, states, path)) {
                return path;
            }
        }
        return List.of();
    }

    // Po znalezieniu cyklu zwraca true i zostawia w path tylko ten cykl.
    static boolean visitVertex(List<List<Edge>> graph, int u, int entryEdgeId,
                               State[] states, List<Integer> path) {
        states[u] = State.ACTIVE;
        path.add(u);
        for (Edge edge : graph.get(u)) {
            int v = edge.target();
            // Powrót tą samą krawędzią nie jest cyklem.
            if (edge.id() == entryEdgeId || states[v] == State.FINISHED) {
                continue;
            }
            if (states[v] == State.ACTIVE) {
                path.subList(0, path.indexOf(v)).clear();
                return true;
            }
            if (visitVertex(graph, v, edge.id(), states, path)) {
                return true;
            }
        }
        path.remove(path.size() - 1);
        states[u] = State.FINISHED;
        return false;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        boolean isDirected = scanner.nextInt() == 1;
        List<List<Edge>> graph = new ArrayList<>();
        for (int v = 0; v < n; v++) {
            graph.add(new ArrayList<>());
        }
        for (int id = 0; id < m; id++) {
            int u = scanner.nextInt();
            int v = scanner.nextInt();
            graph.get(u).add(new Edge(v, id));
            if (!isDirected) {
                graph.get(v).add(new Edge(u, id));
            }
        }

        List<Integer> cycle = findCycle(graph);

        if (cycle.isEmpty()) {
            System.out.println("NIE");
        } else {
            List<String> labels = cycle.stream().map(String::valueOf).toList();
            System.out.println("TAK");
            System.out.println(String.join(" ", labels));
        }
    }
}
