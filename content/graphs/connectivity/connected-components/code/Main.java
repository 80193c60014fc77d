// Spójne składowe: nadaje wspólny numer wierzchołkom połączonym ścieżką.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba składowych, składowe wierzchołków i rozmiary składowych.
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Deque;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final int UNASSIGNED = -1;

    // components[v] to numer składowej wierzchołka v i zarazem indeks w sizes.
    record Partition(int[] components, int[] sizes) {}

    // Oznacza składową i zwraca liczbę jej wierzchołków.
    static int labelComponent(List<List<Integer>> graph, int source, int label,
                              int[] components) {
        components[source] = label;
        Deque<Integer> stack = new ArrayDeque<>();
        stack.push(source);
        int size = 0;
        while (!stack.isEmpty()) {
            int u = stack.pop();
            size++;
            for (int v : graph.get(u)) {
                if (components[v] == UNASSIGNED) {
                    // Numer nadajemy od razu, żeby v trafił na stos tylko raz.
                    components[v] = label;
                    stack.push(v);
                }
            }
        }
        return size;
    }

    static Partition findComponents(List<List<Integer>> graph) {
        int[] components = new int[graph.size()];
        Arrays.fill(components, UNASSIGNED);
        int[] sizes = new int[graph.size()];
        int count = 0;
        for (int source = 0; source < graph.size(); source++) {
            if (components[source] == UNASSIGNED) {
                sizes[count] = labelComponent(graph, source, count, components);
                count++;
            }
        }
        return new Partition(components, Arrays.copyOf(sizes, count));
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

        Partition partition = findComponents(graph);

        System.out.println(partition.sizes().length);
        printValues(partition.components());
        printValues(partition.sizes());
    }
}
