// Algorytm Kuhna: najliczniejsze skojarzenie w grafie dwudzielnym.
// Wejście: rozmiary stron a i b oraz m, potem m krawędzi u v (lewy, prawy).
// Wyjście: liczba par, a pod nią para każdego prawego wierzchołka lub -1.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final int FREE = -1;

    // graph.get(u) to prawi sąsiedzi u. Zwraca pary prawych wierzchołków.
    static int[] findMaximumMatching(List<List<Integer>> graph,
                                     int rightCount) {
        int[] partners = new int[rightCount];
        Arrays.fill(partners, FREE);
        for (int u = 0; u < graph.size(); u++) {
            tryAugment(graph, u, partners, new boolean[rightCount]);
        }
        return partners;
    }

    static boolean tryAugment(List<List<Integer>> graph, int u, int[] partners,
                              boolean[] visited) {
        for (int v : graph.get(u)) {
            if (visited[v]) {
                continue;
            }
            visited[v] = true;
            // Zajęte v dostaniemy, jeśli jego para znajdzie inne miejsce.
            if (partners[v] == FREE
                || tryAugment(graph, partners[v], partners, visited)) {
                partners[v] = u;
                return true;
            }
        }
        return false;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int leftCount = scanner.nextInt();
        int rightCount = scanner.nextInt();
        int m = scanner.nextInt();
        List<List<Integer>> graph = new ArrayList<>();
        for (int u = 0; u < leftCount; u++) {
            graph.add(new ArrayList<>());
        }
        for (int i = 0; i < m; i++) {
            int u = scanner.nextInt();
            graph.get(u).add(scanner.nextInt());
        }

        int[] partners = findMaximumMatching(graph, rightCount);

        long pairCount = Arrays.stream(partners).filter(u -> u != FREE).count();
        System.out.println(pairCount);
        StringJoiner partnerLine = new StringJoiner(" ");
        for (int u : partners) {
            partnerLine.add(Integer.toString(u));
        }
        System.out.println(partnerLine);
    }
}
