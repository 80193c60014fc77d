// Cykl Eulera: algorytm Hierholzera dla grafu nieskierowanego.
// Wejście: n i m, a potem m krawędzi u v.
// Wyjście: m + 1 kolejnych wierzchołków cyklu albo BRAK.
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.Deque;
import java.util.List;
import java.util.Queue;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    record Edge(int u, int v) {}

    // Zwraca pustą listę, gdy cyklu nie ma.
    static List<Integer> findEulerCycle(int n, Edge[] edges) {
        // Numery krawędzi pobieramy z kolejek, więc każdy wpis czytamy raz.
        List<Queue<Integer>> incident = new ArrayList<>();
        for (int v = 0; v < n; v++) {
            incident.add(new ArrayDeque<>());
        }
        for (int i = 0; i < edges.length; i++) {
            incident.get(edges[i].u()).add(i);
            incident.get(edges[i].v()).add(i);
        }
        if (edges.length == 0 || hasOddDegree(incident)) {
            return List.of();
        }

        boolean[] used = new boolean[edges.length];
        List<Integer> cycle = new ArrayList<>();
        Deque<Integer> stack = new ArrayDeque<>();
        stack.push(edges[0].u());
        while (!stack.isEmpty()) {
            int u = stack.peek();
            Integer edgeIndex = incident.get(u).poll();
            if (edgeIndex == null) {
                cycle.add(stack.pop());
            } else if (!used[edgeIndex]) {
                // Znacznik blokuje też wpis przy drugim końcu krawędzi.
                used[edgeIndex] = true;
                Edge edge = edges[edgeIndex];
                stack.push(edge.u() == u ? edge.v() : edge.u());
            }
        }
        // Krótszy wynik oznacza krawędzie w innej składowej.
        return cycle.size() == edges.length + 1 ? cycle : List.of();
    }

    private static boolean hasOddDegree(List<Queue<Integer>> incident) {
        return incident.stream().anyMatch(queue -> queue.size() % 2 == 1);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        Edge[] edges = new Edge[scanner.nextInt()];
        for (int i = 0; i < edges.length; i++) {
            edges[i] = new Edge(scanner.nextInt(), scanner.nextInt());
        }

        List<Integer> cycle = findEulerCycle(n, edges);

        StringJoiner line = new StringJoiner(" ").setEmptyValue("BRAK");
        cycle.forEach(v -> line.add(v.toString()));
        System.out.println(line);
    }
}
