// Drzewo k-d: znajduje najbliższy punkt zbioru na płaszczyźnie.
// Wejście: n i q, potem n punktów zbioru i q zapytań, każde jako x y.
// Wyjście: dla każdego zapytania najbliższy punkt albo BRAK.
import java.util.ArrayList;
import java.util.Comparator;
import java.util.List;
import java.util.Scanner;

public class Main {
    record Point(long x, long y) {
        long getCoordinate(int axis) {
            return axis == 0 ? x : y;
        }

        long getSquaredDistance(Point other) {
            long dx = x - other.x;
            long dy = y - other.y;
            return dx * dx + dy * dy;
        }
    }

    record Node(Point point, int axis, Node left, Node right) {}

    // Zmienia kolejność elementów listy points.
    static Node buildKdTree(List<Point> points, int axis) {
        int n = points.size();
        if (n == 0) {
            return null;
        }
        // Podział według indeksu daje równe połowy także przy powtórzeniach.
        points.sort(Comparator.comparingLong(p -> p.getCoordinate(axis)));
        int middle = n / 2;
        Node left = buildKdTree(points.subList(0, middle), 1 - axis);
        Node right = buildKdTree(points.subList(middle + 1, n), 1 - axis);
        return new Node(points.get(middle), axis, left, right);
    }

    // Drzewo nie może być puste.
    static Point findNearest(Node root, Point query) {
        return searchSubtree(root, query, root.point());
    }

    private static Point searchSubtree(Node node, Point query, Point best) {
        if (node == null) {
            return best;
        }
        Point point = node.point();
        if (point.getSquaredDistance(query) < best.getSquaredDistance(query)) {
            best = point;
        }
        int axis = node.axis();
        long offset = query.getCoordinate(axis) - point.getCoordinate(axis);
        Node near = offset < 0 ? node.left() : node.right();
        Node far = offset < 0 ? node.right() : node.left();
        best = searchSubtree(near, query, best);
        // Żaden punkt za prostą podziału nie leży bliżej niż ona sama.
        if (offset * offset < best.getSquaredDistance(query)) {
            best = searchSubtree(far, query, best);
        }
        return best;
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        int n = input.nextInt();
        int q = input.nextInt();
        List<Point> points = new ArrayList<>();
        for (int i = 0; i < n; i++) {
            points.add(new Point(input.nextLong(), input.nextLong()));
        }
        Node root = buildKdTree(points, 0);
        for (int i = 0; i < q; i++) {
            Point query = new Point(input.nextLong(), input.nextLong());
            if (root == null) {
                System.out.println("BRAK");
            } else {
                Point nearest = findNearest(root, query);
                System.out.println(nearest.x() + " " + nearest.y());
            }
        }
    }
}
