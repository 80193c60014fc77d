// Dekompozycja centroidowa: odległość do najbliższego zaznaczonego wierzchołka.
// Wejście: n i q, n - 1 krawędzi, potem operacje 0 v (zaznacz), 1 v (zapytaj).
// Wyjście: rodzice w drzewie centroidów, a pod nimi odległości (lub INF).
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Scanner;

public class Main {
    // Połowa zakresu, żeby dodanie odległości nie groziło przepełnieniem.
    static final int INF = Integer.MAX_VALUE / 2;
    static final int NONE = -1;
    static final int MARK = 0;

    static final class CentroidDecomposition {
        private record Ancestor(int centroid, int distance) {}

        // parentIndex to pozycja poprzednika na liście odwiedzin.
        private record Visit(int vertex, int parentIndex, int distance) {}

        private final List<List<Integer>> tree;
        private final int[] parents;
        private final boolean[] removed;
        // Centroidy wszystkich obszarów, w których leży wierzchołek.
        private final List<List<Ancestor>> ancestors = new ArrayList<>();
        // Odległość centroidu od najbliższego zaznaczenia w jego obszarze.
        private final int[] nearest;

        CentroidDecomposition(List<List<Integer>> tree) {
            this.tree = tree;
            parents = new int[tree.size()];
            removed = new boolean[tree.size()];
            nearest = new int[tree.size()];
            for (int v = 0; v < tree.size(); v++) {
                ancestors.add(new ArrayList<>());
                nearest[v] = INF;
            }
            decomposeComponent(0, NONE);
        }

        int getParent(int v) {
            return parents[v];
        }

        void markVertex(int v) {
            for (Ancestor ancestor : ancestors.get(v)) {
                int c = ancestor.centroid();
                nearest[c] = Math.min(nearest[c], ancestor.distance());
            }
        }

        int findNearestDistance(int v) {
            int best = INF;
            for (Ancestor ancestor : ancestors.get(v)) {
                int c = ancestor.centroid();
                best = Math.min(best, ancestor.distance() + nearest[c]);
            }
            return best;
        }

        private void decomposeComponent(int start, int parent) {
            int centroid = findCentroid(start);
            parents[centroid] = parent;
            for (Visit visit : traverseComponent(centroid)) {
                Ancestor ancestor = new Ancestor(centroid, visit.distance());
                ancestors.get(visit.vertex()).add(ancestor);
            }
            removed[centroid] = true;
            for (int v : tree.get(centroid)) {
                if (!removed[v]) {
                    decomposeComponent(v, centroid);
                }
            }
        }

        // Idzie od liści do pierwszego poddrzewa większego niż pół obszaru.
        private int findCentroid(int start) {
            List<Visit> visits = traverseComponent(start);
            int[] sizes = new int[visits.size()];
            Arrays.fill(sizes, 1);
            int i = visits.size() - 1;
            while (2 * sizes[i] <= visits.size()) {
                sizes[visits.get(i).parentIndex()] += sizes[i];
                i--;
            }
            return visits.get(i).vertex();
        }

        // Przeszukuje obszar wszerz. Start jest własnym poprzednikiem.
        private List<Visit> traverseComponent(int start) {
            List<Visit> visits = new ArrayList<>();
            visits.add(new Visit(start, 0, 0));
            for (int i = 0; i < visits.size(); i++) {
                Visit visit = visits.get(i);
                int previous = visits.get(visit.parentIndex()).vertex();
                for (int v : tree.get(visit.vertex())) {
                    if (v != previous && !removed[v]) {
                        visits.add(new Visit(v, i, visit.distance() + 1));
                    }
                }
            }
            return visits;
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int q = scanner.nextInt();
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

        CentroidDecomposition decomposition = new CentroidDecomposition(tree);

        StringBuilder output = new StringBuilder();
        for (int v = 0; v < n; v++) {
            output.append(decomposition.getParent(v));
            output.append(v + 1 < n ? ' ' : '\n');
        }
        for (int i = 0; i < q; i++) {
            int operation = scanner.nextInt();
            int v = scanner.nextInt();
            if (operation == MARK) {
                decomposition.markVertex(v);
            } else {
                int distance = decomposition.findNearestDistance(v);
                output.append(distance == INF ? "INF" : distance).append('\n');
            }
        }
        System.out.print(output);
    }
}
