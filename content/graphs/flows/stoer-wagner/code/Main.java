// Algorytm Stoera-Wagnera: minimalny przekrój grafu nieskierowanego.
// Wejście: n >= 2 i m, a potem m krawędzi u v w o nieujemnych wagach.
// Wyjście: waga przekroju, a pod nią wierzchołki jednej z jego stron.
import java.util.ArrayList;
import java.util.Collections;
import java.util.Comparator;
import java.util.List;
import java.util.Map;
import java.util.Scanner;
import java.util.Set;
import java.util.StringJoiner;
import java.util.TreeMap;

public class Main {
    record Cut(long weight, List<Integer> side) {}

    // Dwa ostatnio wybrane wierzchołki i waga przekroju fazy.
    record Phase(int s, int t, long cutWeight) {}

    static Cut stoerWagner(long[][] graph) {
        long[][] weights = new long[graph.length][];
        // Pierwotne wierzchołki zawarte w każdym z tych, które pozostały.
        Map<Integer, List<Integer>> groups = new TreeMap<>();
        for (int v = 0; v < graph.length; v++) {
            weights[v] = graph[v].clone();
            groups.put(v, new ArrayList<>(List.of(v)));
        }
        Cut best = new Cut(Long.MAX_VALUE, new ArrayList<>());
        while (groups.size() > 1) {
            Phase phase = runPhase(weights, groups.keySet());
            List<Integer> side = groups.remove(phase.t());
            if (phase.cutWeight() < best.weight()) {
                best = new Cut(phase.cutWeight(), side);
            }
            // Lżejszy przekrój nie rozdziela s i t, więc wolno je skleić.
            groups.get(phase.s()).addAll(side);
            for (int v : groups.keySet()) {
                weights[phase.s()][v] += weights[phase.t()][v];
                weights[v][phase.s()] = weights[phase.s()][v];
            }
        }
        Collections.sort(best.side());
        return best;
    }

    static Phase runPhase(long[][] weights, Set<Integer> vertices) {
        long[] attachments = new long[weights.length];
        Comparator<Integer> byAttachment =
            Comparator.comparingLong(v -> attachments[v]);
        List<Integer> remaining = new ArrayList<>(vertices);
        int s = remaining.get(0);
        int t = s;
        while (!remaining.isEmpty()) {
            s = t;
            t = Collections.max(remaining, byAttachment);
            remaining.remove(Integer.valueOf(t));
            for (int v : remaining) {
                attachments[v] += weights[t][v];
            }
        }
        return new Phase(s, t, attachments[t]);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        long[][] graph = new long[n][n];
        for (int i = 0; i < m; i++) {
            int u = scanner.nextInt();
            int v = scanner.nextInt();
            long weight = scanner.nextLong();
            graph[u][v] += weight;
            graph[v][u] += weight;
        }

        Cut cut = stoerWagner(graph);

        System.out.println(cut.weight());
        StringJoiner sideLine = new StringJoiner(" ");
        for (int v : cut.side()) {
            sideLine.add(Integer.toString(v));
        }
        System.out.println(sideLine);
    }
}
