// Dekompozycja heavy-light: maksimum na ścieżce w drzewie ze zmianami wartości.
// Wejście: n, q, n wartości, n - 1 krawędzi i q operacji: 0 v x lub 1 u v.
// Wyjście: dla każdego zapytania największa wartość na ścieżce z u do v.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static final class HeavyLightDecomposition {
        private static final int NONE = -1;

        private final int[] parents;
        private final int[] depths;
        private final int[] heads;
        private final int[] positions;
        private final SegmentTree segmentTree;

        // Drzewo to listy sąsiedztwa. Korzeniem zostaje wierzchołek 0.
        HeavyLightDecomposition(List<List<Integer>> graph, int[] values) {
            int n = graph.size();
            parents = createFilledArray(n, NONE);
            depths = new int[n];
            heads = createFilledArray(n, NONE);
            positions = new int[n];
            int[] order = traverseTree(graph);
            int[] heavyChildren = findHeavyChildren(order);
            int[] leaves = new int[n];
            int position = 0;
            for (int head : order) {
                // Wierzchołek spoza dotychczasowych łańcuchów zaczyna nowy.
                if (heads[head] == NONE) {
                    for (int v = head; v != NONE; v = heavyChildren[v]) {
                        heads[v] = head;
                        positions[v] = position;
                        leaves[position++] = values[v];
                    }
                }
            }
            segmentTree = new SegmentTree(leaves);
        }

        void setValue(int v, int value) {
            segmentTree.setLeaf(positions[v], value);
        }

        int getPathMaximum(int u, int v) {
            int maximum = Integer.MIN_VALUE;
            while (heads[u] != heads[v]) {
                // Głębsza z dwóch głów na pewno leży na ścieżce.
                if (depths[heads[u]] < depths[heads[v]]) {
                    int previousU = u;
                    u = v;
                    v = previousU;
                }
                maximum = Math.max(maximum, getChainMaximum(heads[u], u));
                u = parents[heads[u]];
            }
            return Math.max(maximum, getChainMaximum(u, v));
        }

        // Wierzchołki u i v muszą należeć do jednego łańcucha.
        private int getChainMaximum(int u, int v) {
            int first = Math.min(positions[u], positions[v]);
            int last = Math.max(positions[u], positions[v]);
            return segmentTree.getMaximum(first, last);
        }

        // Wyznacza rodziców i głębokości. Zwraca kolejność odwiedzin wszerz.
        private int[] traverseTree(List<List<Integer>> graph) {
            int[] order = new int[graph.size()];
            int visitedCount = 1;
            for (int i = 0; i < visitedCount; i++) {
                int u = order[i];
                for (int v : graph.get(u)) {
                    if (v != parents[u]) {
                        parents[v] = u;
                        depths[v] = depths[u] + 1;
                        order[visitedCount++] = v;
                    }
                }
            }
            return order;
        }

        private int[] findHeavyChildren(int[] order) {
            int[] sizes = createFilledArray(order.length, 1);
            int[] heavyChildren = createFilledArray(order.length, NONE);
            // Idziemy od końca, więc rozmiar poddrzewa v jest już ostateczny.
            for (int i = order.length - 1; i > 0; i--) {
                int v = order[i];
                int parent = parents[v];
                sizes[parent] += sizes[v];
                int heavyChild = heavyChildren[parent];
                if (heavyChild == NONE || sizes[v] > sizes[heavyChild]) {
                    heavyChildren[parent] = v;
                }
            }
            return heavyChildren;
        }

        private static int[] createFilledArray(int length, int value) {
            int[] array = new int[length];
            Arrays.fill(array, value);
            return array;
        }
    }

    // Liście zajmują drugą połowę tablicy. Dzieci węzła i to 2i oraz 2i + 1.
    static final class SegmentTree {
        private final int size;
        private final int[] nodes;

        SegmentTree(int[] leaves) {
            size = leaves.length;
            nodes = new int[2 * size];
            System.arraycopy(leaves, 0, nodes, size, size);
            for (int i = size - 1; i > 0; i--) {
                nodes[i] = Math.max(nodes[2 * i], nodes[2 * i + 1]);
            }
        }

        void setLeaf(int position, int value) {
            nodes[size + position] = value;
            for (int i = (size + position) / 2; i > 0; i /= 2) {
                nodes[i] = Math.max(nodes[2 * i], nodes[2 * i + 1]);
            }
        }

        // Oba końce należą do przedziału.
        int getMaximum(int first, int last) {
            int maximum = Integer.MIN_VALUE;
            int left = size + first;
            int right = size + last;
            while (left <= right) {
                maximum = Math.max(maximum, nodes[left]);
                maximum = Math.max(maximum, nodes[right]);
                // Skrajne węzły są policzone, pozostałe zastępujemy rodzicami.
                left = (left + 1) / 2;
                right = (right - 1) / 2;
            }
            return maximum;
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        int q = scanner.nextInt();
        int[] values = new int[n];
        List<List<Integer>> graph = new ArrayList<>();
        for (int v = 0; v < n; v++) {
            values[v] = scanner.nextInt();
            graph.add(new ArrayList<>());
        }
        for (int i = 1; i < n; i++) {
            int u = scanner.nextInt();
            int v = scanner.nextInt();
            graph.get(u).add(v);
            graph.get(v).add(u);
        }

        var tree = new HeavyLightDecomposition(graph, values);
        StringBuilder output = new StringBuilder();
        for (int i = 0; i < q; i++) {
            int operation = scanner.nextInt();
            int vertex = scanner.nextInt();
            if (operation == 0) {
                tree.setValue(vertex, scanner.nextInt());
            } else {
                int maximum = tree.getPathMaximum(vertex, scanner.nextInt());
                output.append(maximum).append('\n');
            }
        }
        System.out.print(output);
    }
}
