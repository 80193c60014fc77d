// Algorytm Edmondsa-Karpa: maksymalny przepływ i minimalny przekrój sieci.
// Wejście: n, m, źródło s i ujście t, a potem m krawędzi skierowanych u v c.
// Wyjście: wartość przepływu, a pod nią strona przekroju zawierająca źródło.
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Queue;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.stream.IntStream;

public class Main {
    static class EdmondsKarp {
        private static final int NONE = -1;

        private static class Edge {
            final int target;
            long residual;

            Edge(int target, long residual) {
                this.target = target;
                this.residual = residual;
            }
        }

        private final List<List<Integer>> adjacency = new ArrayList<>();
        // Krawędzie leżą parami: przeciwna do e ma numer e ^ 1.
        private final List<Edge> edges = new ArrayList<>();

        EdmondsKarp(int vertexCount) {
            for (int v = 0; v < vertexCount; v++) {
                adjacency.add(new ArrayList<>());
            }
        }

        void addEdge(int u, int v, long capacity) {
            adjacency.get(u).add(edges.size());
            edges.add(new Edge(v, capacity));
            adjacency.get(v).add(edges.size());
            edges.add(new Edge(u, 0));
        }

        long findMaxFlow(int source, int sink) {
            long value = 0;
            List<Integer> path = findPath(source, sink);
            while (!path.isEmpty()) {
                long amount = Long.MAX_VALUE;
                for (int e : path) {
                    amount = Math.min(amount, edges.get(e).residual);
                }
                for (int e : path) {
                    edges.get(e).residual -= amount;
                    edges.get(e ^ 1).residual += amount;
                }
                value += amount;
                path = findPath(source, sink);
            }
            return value;
        }

        // Wywołana po findMaxFlow wyznacza minimalny przekrój.
        int[] findSourceSide(int source) {
            int[] parentEdges = findParentEdges(source);
            return IntStream.range(0, adjacency.size())
                .filter(v -> v == source || parentEdges[v] != NONE)
                .toArray();
        }

        // BFS: którą krawędzią dotarliśmy do każdego wierzchołka.
        private int[] findParentEdges(int source) {
            int[] parentEdges = new int[adjacency.size()];
            Arrays.fill(parentEdges, NONE);
            Queue<Integer> queue = new ArrayDeque<>();
            queue.add(source);
            while (!queue.isEmpty()) {
                for (int e : adjacency.get(queue.remove())) {
                    int v = edges.get(e).target;
                    boolean isVisited = v == source || parentEdges[v] != NONE;
                    if (!isVisited && edges.get(e).residual > 0) {
                        parentEdges[v] = e;
                        queue.add(v);
                    }
                }
            }
            return parentEdges;
        }

        // Krawędzie ścieżki, od końca. Pusta lista oznacza brak ścieżki.
        private List<Integer> findPath(int source, int sink) {
            int[] parentEdges = findParentEdges(source);
            List<Integer> path = new ArrayList<>();
            int e = parentEdges[sink];
            while (e != NONE) {
                path.add(e);
                e = parentEdges[edges.get(e ^ 1).target];
            }
            return path;
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        int source = scanner.nextInt();
        int sink = scanner.nextInt();
        EdmondsKarp network = new EdmondsKarp(n);
        for (int i = 0; i < m; i++) {
            int u = scanner.nextInt();
            int v = scanner.nextInt();
            network.addEdge(u, v, scanner.nextLong());
        }

        System.out.println(network.findMaxFlow(source, sink));
        StringJoiner sideLine = new StringJoiner(" ");
        for (int v : network.findSourceSide(source)) {
            sideLine.add(Integer.toString(v));
        }
        System.out.println(sideLine);
    }
}
