// Algorytm Hopcrofta-Karpa: najliczniejsze skojarzenie w grafie dwudzielnym.
// Wejście: rozmiary stron a i b oraz m, potem m krawędzi u v (lewy, prawy).
// Wyjście: liczba par, a potem pary u v, każda w osobnym wierszu.
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Queue;
import java.util.Scanner;

public class Main {
    static class HopcroftKarp {
        static final int FREE = -1;
        private static final int UNREACHED = -1;

        private final List<List<Integer>> graph = new ArrayList<>();
        private final int[] partners;
        private final int[] levels;
        // Lewe wierzchołki, które są jeszcze wolne.
        private final List<Integer> roots = new ArrayList<>();
        // Pierwsza warstwa, która ma wolnego sąsiada.
        private int lastLevel;

        HopcroftKarp(int leftCount, int rightCount) {
            for (int u = 0; u < leftCount; u++) {
                graph.add(new ArrayList<>());
                roots.add(u);
            }
            levels = new int[leftCount];
            partners = new int[rightCount];
            Arrays.fill(partners, FREE);
        }

        void addEdge(int u, int v) {
            graph.get(u).add(v);
        }

        // Zwraca pary prawych wierzchołków.
        int[] findMatching() {
            while (assignLevels()) {
                roots.removeIf(this::tryAugment);
            }
            return partners.clone();
        }

        private boolean assignLevels() {
            Arrays.fill(levels, UNREACHED);
            for (int u : roots) {
                levels[u] = 0;
            }
            Queue<Integer> queue = new ArrayDeque<>(roots);
            while (!queue.isEmpty()) {
                int u = queue.remove();
                for (int v : graph.get(u)) {
                    int partner = partners[v];
                    if (partner == FREE) {
                        lastLevel = levels[u];
                        return true;
                    }
                    if (levels[partner] == UNREACHED) {
                        levels[partner] = levels[u] + 1;
                        queue.add(partner);
                    }
                }
            }
            return false;
        }

        private boolean tryAugment(int u) {
            int level = levels[u];
            // Do każdego wierzchołka wchodzimy najwyżej raz na fazę.
            levels[u] = UNREACHED;
            for (int v : graph.get(u)) {
                int partner = partners[v];
                if (partner == FREE
                    || (level < lastLevel && levels[partner] == level + 1
                        && tryAugment(partner))) {
                    partners[v] = u;
                    return true;
                }
            }
            return false;
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int leftCount = scanner.nextInt();
        int rightCount = scanner.nextInt();
        int m = scanner.nextInt();
        HopcroftKarp matcher = new HopcroftKarp(leftCount, rightCount);
        for (int i = 0; i < m; i++) {
            int u = scanner.nextInt();
            matcher.addEdge(u, scanner.nextInt());
        }

        int[] partners = matcher.findMatching();

        List<String> pairs = new ArrayList<>();
        for (int v = 0; v < rightCount; v++) {
            if (partners[v] != HopcroftKarp.FREE) {
                pairs.add(partners[v] + " " + v);
            }
        }
        System.out.println(pairs.size());
        System.out.println(String.join("\n", pairs));
    }
}
