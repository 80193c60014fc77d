// Izomorfizm drzew: sprawdza, czy dwa drzewa bez korzeni mają ten sam kształt.
// Wejście: q, a potem q par drzew; każde drzewo to n oraz n - 1 krawędzi.
// Wyjście: TAK albo NIE dla każdej pary.
import java.util.ArrayList;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Scanner;

public class Main {
    static final int NONE = -1;

    static boolean areIsomorphic(List<List<Integer>> first,
                                 List<List<Integer>> second) {
        // Porównywać wolno tylko etykiety z jednego słownika.
        TreeLabeler labeler = new TreeLabeler();
        return labeler.labelTree(first) == labeler.labelTree(second);
    }

    static final class TreeLabeler {
        // Posortowanym etykietom dzieci przypisuje etykietę ich rodzica.
        private final Map<List<Integer>, Integer> shapes = new HashMap<>();

        int labelTree(List<List<Integer>> tree) {
            int[] degrees = new int[tree.size()];
            int[] labels = new int[tree.size()];
            List<Integer> leaves = new ArrayList<>();
            for (int v = 0; v < tree.size(); v++) {
                degrees[v] = tree.get(v).size();
                labels[v] = NONE;
                if (degrees[v] <= 1) {
                    leaves.add(v);
                }
            }
            int remainingCount = tree.size();
            while (remainingCount > 2) {
                List<Integer> nextLeaves = new ArrayList<>();
                for (int leaf : leaves) {
                    labels[leaf] = labelSubtree(tree.get(leaf), labels);
                    for (int v : tree.get(leaf)) {
                        degrees[v]--;
                        if (degrees[v] == 1) {
                            nextLeaves.add(v);
                        }
                    }
                }
                remainingCount -= leaves.size();
                leaves = nextLeaves;
            }
            // Zostało centrum. Jego wierzchołki są dziećmi sztucznego korzenia.
            List<Integer> centerLabels = new ArrayList<>();
            for (int v : leaves) {
                centerLabels.add(labelSubtree(tree.get(v), labels));
            }
            return labelShape(centerLabels);
        }

        // Dzieci to sąsiedzi usunięci wcześniej: tylko oni mają etykiety.
        private int labelSubtree(List<Integer> neighbors, int[] labels) {
            List<Integer> childLabels = new ArrayList<>();
            for (int v : neighbors) {
                if (labels[v] != NONE) {
                    childLabels.add(labels[v]);
                }
            }
            return labelShape(childLabels);
        }

        private int labelShape(List<Integer> childLabels) {
            List<Integer> key = childLabels.stream().sorted().toList();
            shapes.putIfAbsent(key, shapes.size());
            return shapes.get(key);
        }
    }

    static List<List<Integer>> readTree(Scanner scanner) {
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
        return tree;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int q = scanner.nextInt();
        for (int i = 0; i < q; i++) {
            List<List<Integer>> first = readTree(scanner);
            List<List<Integer>> second = readTree(scanner);
            System.out.println(areIsomorphic(first, second) ? "TAK" : "NIE");
        }
    }
}
