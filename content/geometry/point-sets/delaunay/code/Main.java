// Triangulacja Delaunaya: algorytm Bowyera-Watsona na liczbach całkowitych.
// Wejście: n, a potem n punktów x y o współrzędnych od -10000 do 10000.
// Wyjście: liczba trójkątów, a potem numery wierzchołków każdego z nich.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.HashSet;
import java.util.List;
import java.util.Scanner;
import java.util.Set;
import java.util.stream.IntStream;

public class Main {
    private static final int INFINITE_VERTEX = -1;

    record Point(long x, long y) {}

    record Edge(int u, int v) {}

    // Numery punktów, przeciwnie do ruchu wskazówek zegara.
    // Wierzchołek w nieskończoności stoi zawsze na końcu.
    record Triangle(int a, int b, int c) {}

    static List<Triangle> triangulateDelaunay(Point[] points) {
        int n = points.length;
        // Na start potrzeba trzech punktów, które nie leżą na jednej prostej.
        int second = 1;
        while (second < n && points[second].equals(points[0])) {
            second++;
        }
        int third = second + 1;
        while (third < n
               && computeCross(points[0], points[second], points[third]) == 0) {
            third++;
        }
        if (third >= n) {
            return List.of();
        }

        var triangles = List.of(new Triangle(0, second, INFINITE_VERTEX),
                                new Triangle(second, 0, INFINITE_VERTEX));
        triangles = insertPoint(points, triangles, third);
        // Ponowne wstawienie punktu niczego nie zmienia.
        for (int i = 0; i < n; i++) {
            triangles = insertPoint(points, triangles, i);
        }
        return triangles.stream().filter(t -> t.c != INFINITE_VERTEX).toList();
    }

    static List<Triangle> insertPoint(Point[] points, List<Triangle> triangles,
                                      int index) {
        List<Triangle> result = new ArrayList<>();
        Set<Edge> edges = new HashSet<>();
        for (Triangle triangle : triangles) {
            if (hasConflict(points, triangle, points[index])) {
                edges.add(new Edge(triangle.a, triangle.b));
                edges.add(new Edge(triangle.b, triangle.c));
                edges.add(new Edge(triangle.c, triangle.a));
            } else {
                result.add(triangle);
            }
        }
        for (Edge edge : edges) {
            // Krawędź brzegu wnęki występuje tylko w jednym kierunku.
            if (edges.contains(new Edge(edge.v, edge.u))) {
                continue;
            }
            if (edge.u == INFINITE_VERTEX) {
                result.add(new Triangle(edge.v, index, edge.u));
            } else {
                result.add(new Triangle(index, edge.u, edge.v));
            }
        }
        return result;
    }

    static boolean hasConflict(Point[] points, Triangle triangle, Point p) {
        Point a = points[triangle.a];
        Point b = points[triangle.b];
        long pa = getSquaredDistance(p, a);
        long pb = getSquaredDistance(p, b);
        long side = computeCross(p, a, b);
        if (triangle.c == INFINITE_VERTEX) {
            // Punkt leży za krawędzią otoczki albo na niej, między końcami.
            return side == 0 ? pa + pb < getSquaredDistance(a, b) : side > 0;
        }
        Point c = points[triangle.c];
        long determinant = pa * computeCross(p, b, c)
                           + pb * computeCross(p, c, a)
                           + getSquaredDistance(p, c) * side;
        return determinant > 0;
    }

    static long computeCross(Point a, Point b, Point c) {
        return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
    }

    static long getSquaredDistance(Point a, Point b) {
        return (a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y);
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        Point[] points = new Point[input.nextInt()];
        for (int i = 0; i < points.length; i++) {
            points[i] = new Point(input.nextLong(), input.nextLong());
        }
        List<int[]> rows = new ArrayList<>();
        for (Triangle t : triangulateDelaunay(points)) {
            rows.add(IntStream.of(t.a, t.b, t.c).sorted().toArray());
        }
        rows.sort(Arrays::compare);
        System.out.println(rows.size());
        for (int[] row : rows) {
            System.out.println(row[0] + " " + row[1] + " " + row[2]);
        }
    }
}
