// Ścieżka krytyczna: najkrótszy czas projektu złożonego z zależnych zadań.
// Wejście: n i m, czasy n zadań, a potem m par u v (v czeka na koniec u).
// Wyjście: czas, najwcześniejsze starty, zapasy i ścieżka albo BRAK (cykl).
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Optional;
import java.util.Scanner;
import java.util.stream.Collectors;
import java.util.stream.Stream;

public class Main {
    static final int NONE = -1;

    record Schedule(long totalTime, long[] earliest, long[] slacks,
                    List<Integer> path) {}

    // Wynik jest pusty, gdy zależności tworzą cykl.
    static Optional<Schedule> findCriticalPath(List<List<Integer>> graph,
                                               long[] durations) {
        int n = graph.size();
        List<Integer> order = sortTopologically(graph);
        if (order.size() < n) {
            return Optional.empty();
        }

        // W przód: zadanie czeka na ostatni ze swoich poprzedników.
        long[] earliest = new long[n];
        long totalTime = 0;
        for (int u : order) {
            long finish = earliest[u] + durations[u];
            totalTime = Math.max(totalTime, finish);
            for (int v : graph.get(u)) {
                earliest[v] = Math.max(earliest[v], finish);
            }
        }

        // Wstecz: zadanie musi zdążyć przed najpilniejszym następnikiem.
        long[] latest = new long[n];
        long[] slacks = new long[n];
        int[] nextTask = new int[n];
        Arrays.fill(nextTask, NONE);
        for (int i = n - 1; i >= 0; i--) {
            int u = order.get(i);
            long deadline = totalTime;
            for (int v : graph.get(u)) {
                if (latest[v] < deadline) {
                    deadline = latest[v];
                    nextTask[u] = v;
                }
            }
            latest[u] = deadline - durations[u];
            slacks[u] = latest[u] - earliest[u];
        }

        // Ścieżkę otwiera zadanie, które musi ruszyć w chwili 0.
        int firstTask = 0;
        while (latest[firstTask] != 0) {
            firstTask++;
        }
        List<Integer> path = new ArrayList<>();
        for (int v = firstTask; v != NONE; v = nextTask[v]) {
            path.add(v);
        }
        return Optional.of(new Schedule(totalTime, earliest, slacks, path));
    }

    // Gdy graf ma cykl, wynik nie zawiera wszystkich wierzchołków.
    static List<Integer> sortTopologically(List<List<Integer>> graph) {
        int[] inDegrees = new int[graph.size()];
        for (List<Integer> successors : graph) {
            for (int v : successors) {
                inDegrees[v]++;
            }
        }
        List<Integer> order = new ArrayList<>();
        for (int v = 0; v < graph.size(); v++) {
            if (inDegrees[v] == 0) {
                order.add(v);
            }
        }
        for (int i = 0; i < order.size(); i++) {
            for (int v : graph.get(order.get(i))) {
                if (--inDegrees[v] == 0) {
                    order.add(v);
                }
            }
        }
        return order;
    }

    static void printLine(Stream<?> values) {
        System.out.println(
            values.map(Object::toString).collect(Collectors.joining(" ")));
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        long[] durations = new long[n];
        List<List<Integer>> graph = new ArrayList<>();
        for (int v = 0; v < n; v++) {
            durations[v] = scanner.nextLong();
            graph.add(new ArrayList<>());
        }
        for (int i = 0; i < m; i++) {
            int u = scanner.nextInt();
            graph.get(u).add(scanner.nextInt());
        }

        Optional<Schedule> result = findCriticalPath(graph, durations);

        if (result.isEmpty()) {
            System.out.println("BRAK");
            return;
        }
        Schedule schedule = result.get();
        System.out.println(schedule.totalTime());
        printLine(Arrays.stream(schedule.earliest()).boxed());
        printLine(Arrays.stream(schedule.slacks()).boxed());
        printLine(schedule.path().stream());
    }
}
