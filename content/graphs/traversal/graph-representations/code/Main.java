// Reprezentacje grafu: zamienia listę krawędzi na macierz i listy sąsiedztwa.
// Wejście: n, m, rodzaj (0: nieskierowany, 1: skierowany) i m krawędzi u v.
// Wyjście: n wierszy macierzy, a pod nimi n list w postaci „u: sąsiedzi”.
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    record Edge(int u, int v) {}

    // Komórka [u][v] to liczba krawędzi z u do v.
    static int[][] buildAdjacencyMatrix(int n, List<Edge> edges,
                                        boolean isDirected) {
        int[][] matrix = new int[n][n];
        for (Edge edge : edges) {
            matrix[edge.u()][edge.v()]++;
            if (!isDirected) {
                matrix[edge.v()][edge.u()]++;
            }
        }
        return matrix;
    }

    // Pętla nieskierowana trafia na listę dwa razy: długość listy to stopień.
    static List<List<Integer>> buildAdjacencyLists(int n, List<Edge> edges,
                                                   boolean isDirected) {
        List<List<Integer>> lists = new ArrayList<>();
        for (int u = 0; u < n; u++) {
            lists.add(new ArrayList<>());
        }
        for (Edge edge : edges) {
            lists.get(edge.u()).add(edge.v());
            if (!isDirected) {
                lists.get(edge.v()).add(edge.u());
            }
        }
        return lists;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        boolean isDirected = scanner.nextInt() == 1;
        List<Edge> edges = new ArrayList<>();
        for (int i = 0; i < m; i++) {
            edges.add(new Edge(scanner.nextInt(), scanner.nextInt()));
        }

        int[][] matrix = buildAdjacencyMatrix(n, edges, isDirected);
        List<List<Integer>> lists = buildAdjacencyLists(n, edges, isDirected);

        for (int[] row : matrix) {
            StringJoiner line = new StringJoiner(" ");
            for (int edgeCount : row) {
                line.add(Integer.toString(edgeCount));
            }
            System.out.println(line);
        }
        for (int u = 0; u < n; u++) {
            StringBuilder line = new StringBuilder(u + ":");
            for (int v : lists.get(u)) {
                line.append(' ').append(v);
            }
            System.out.println(line);
        }
    }
}
