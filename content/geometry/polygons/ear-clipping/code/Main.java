// Obcinanie uszu: dzieli wielokąt prosty na trójkąty.
// Wejście: n, a potem n kolejnych wierzchołków x y.
// Wyjście: n - 2 trójek numerów wierzchołków albo BRAK, gdy zabraknie uszu.
import java.util.ArrayList;
import java.util.Collections;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Point(long x, long y) {}

    record Triangle(int a, int b, int c) {
        boolean hasVertex(int v) {
            return v == a || v == b || v == c;
        }
    }

    // Zwraca pustą listę, gdy zabraknie uszu.
    static List<Triangle> clipEars(Point[] polygon) {
        List<Integer> remaining = new ArrayList<>();
        for (int v = 0; v < polygon.length; v++) {
            remaining.add(v);
        }
        if (isClockwise(polygon)) {
            Collections.reverse(remaining);
        }
        // Flagi w ears mają tę samą kolejność co wierzchołki w remaining.
        List<Boolean> ears = new ArrayList<>();
        for (int i = 0; i < remaining.size(); i++) {
            ears.add(isEar(polygon, remaining, i));
        }
        List<Triangle> triangles = new ArrayList<>();
        while (remaining.size() >= 3) {
            int i = ears.indexOf(true);
            if (i == -1) {
                return List.of();
            }
            triangles.add(getTriangle(remaining, i));
            remaining.remove(i);
            ears.remove(i);
            // Wynik testu mógł się zmienić tylko u sąsiadów obciętego ucha.
            int previous = Math.floorMod(i - 1, remaining.size());
            int next = i % remaining.size();
            ears.set(previous, isEar(polygon, remaining, previous));
            ears.set(next, isEar(polygon, remaining, next));
        }
        return triangles;
    }

    static boolean isEar(Point[] polygon, List<Integer> remaining, int i) {
        Triangle triangle = getTriangle(remaining, i);
        Point a = polygon[triangle.a];
        Point b = polygon[triangle.b];
        Point c = polygon[triangle.c];
        if (computeCross(a, b, c) <= 0) {
            return false;
        }
        for (int v : remaining) {
            if (!triangle.hasVertex(v) && isInTriangle(a, b, c, polygon[v])) {
                return false;
            }
        }
        return true;
    }

    static Triangle getTriangle(List<Integer> remaining, int i) {
        int previous = remaining.get(Math.floorMod(i - 1, remaining.size()));
        int next = remaining.get((i + 1) % remaining.size());
        return new Triangle(previous, remaining.get(i), next);
    }

    static boolean isInTriangle(Point a, Point b, Point c, Point p) {
        // Brzeg też się liczy: cięcie nie może przejść przez wierzchołek.
        return computeCross(a, b, p) >= 0 && computeCross(b, c, p) >= 0
            && computeCross(c, a, p) >= 0;
    }

    static boolean isClockwise(Point[] polygon) {
        long doubledArea = 0;
        for (int i = 2; i < polygon.length; i++) {
            doubledArea += computeCross(polygon[0], polygon[i - 1], polygon[i]);
        }
        return doubledArea < 0;
    }

    static long computeCross(Point a, Point b, Point p) {
        return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        Point[] polygon = new Point[scanner.nextInt()];
        for (int i = 0; i < polygon.length; i++) {
            polygon[i] = new Point(scanner.nextLong(), scanner.nextLong());
        }
        List<Triangle> triangles = clipEars(polygon);
        if (triangles.isEmpty()) {
            System.out.println("BRAK");
        }
        for (Triangle triangle : triangles) {
            System.out.printf("%s %s %s%n", triangle.a, triangle.b, triangle.c);
        }
    }
}
