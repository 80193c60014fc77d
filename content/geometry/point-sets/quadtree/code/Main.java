// Drzewo czwórkowe: wyszukuje punkty leżące w prostokątnym oknie.
// Wejście: bok (potęga dwójki), pojemność, n, q, n punktów i q okien.
// Wyjście: dla każdego okna liczba punktów i ich numery.
import java.util.ArrayList;
import java.util.Collections;
import java.util.List;
import java.util.Scanner;

public class Main {
    record Point(int x, int y, int id) {}

    // Brzeg należy do okna.
    record Window(int x1, int y1, int x2, int y2) {
        boolean containsPoint(Point p) {
            return x1 <= p.x() && p.x() <= x2 && y1 <= p.y() && p.y() <= y2;
        }
    }

    // Węzeł obejmuje kwadrat [x, x + size) na [y, y + size).
    static class Quadtree {
        private final int x, y, size, capacity;
        private final List<Point> points = new ArrayList<>();
        private final List<Quadtree> children = new ArrayList<>();

        Quadtree(int x, int y, int size, int capacity) {
            this.x = x;
            this.y = y;
            this.size = size;
            this.capacity = capacity;
        }

        void insertPoint(Point point) {
            if (!children.isEmpty()) {
                int column = point.x() < x + size / 2 ? 0 : 1;
                int row = point.y() < y + size / 2 ? 0 : 1;
                children.get(2 * row + column).insertPoint(point);
                return;
            }
            points.add(point);
            // W kwadracie o boku 1 punkty są równe, więc podział nic nie da.
            if (points.size() > capacity && size > 1) {
                splitLeaf();
            }
        }

        // Dopisuje do ids numery punktów leżących w oknie.
        void collectIds(Window window, List<Integer> ids) {
            boolean overlapsX = window.x1() < x + size && x <= window.x2();
            boolean overlapsY = window.y1() < y + size && y <= window.y2();
            if (!overlapsX || !overlapsY) {
                return;
            }
            for (Point point : points) {
                if (window.containsPoint(point)) {
                    ids.add(point.id());
                }
            }
            for (Quadtree child : children) {
                child.collectIds(window, ids);
            }
        }

        private void splitLeaf() {
            int half = size / 2;
            children.add(new Quadtree(x, y, half, capacity));
            children.add(new Quadtree(x + half, y, half, capacity));
            children.add(new Quadtree(x, y + half, half, capacity));
            children.add(new Quadtree(x + half, y + half, half, capacity));
            points.forEach(this::insertPoint);
            points.clear();
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        int size = input.nextInt();
        int capacity = input.nextInt();
        int n = input.nextInt();
        int q = input.nextInt();
        var tree = new Quadtree(0, 0, size, capacity);
        for (int id = 0; id < n; id++) {
            tree.insertPoint(new Point(input.nextInt(), input.nextInt(), id));
        }
        var output = new StringBuilder();
        for (int i = 0; i < q; i++) {
            var window = new Window(input.nextInt(), input.nextInt(),
                                    input.nextInt(), input.nextInt());
            List<Integer> ids = new ArrayList<>();
            tree.collectIds(window, ids);
            Collections.sort(ids);
            output.append(ids.size());
            ids.forEach(id -> output.append(' ').append(id));
            output.append('\n');
        }
        System.out.print(output);
    }
}
