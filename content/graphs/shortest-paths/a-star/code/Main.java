// Algorytm A*: najtańsza trasa z S do M na planszy (# to ściana, ~ to bagno).
// Wejście: wysokość i szerokość planszy, a potem jej wiersze.
// Wyjście: koszt i kolejne pola trasy (wiersz, kolumna) albo BRAK.
import java.util.ArrayList;
import java.util.Collections;
import java.util.Comparator;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import java.util.PriorityQueue;
import java.util.Scanner;

public class Main {
    static final int SWAMP_COST = 3;
    static final int[][] DIRECTIONS = {{-1, 0}, {0, -1}, {0, 1}, {1, 0}};

    record Cell(int y, int x) {}

    record Entry(int f, int h, Cell cell) {}

    record Route(int cost, List<Cell> path) {}

    // Przy równych f wygrywa pole bliższe celu.
    static final Comparator<Entry> ENTRY_ORDER =
        Comparator.comparingInt(Entry::f)
            .thenComparingInt(Entry::h)
            .thenComparingInt(entry -> entry.cell().y())
            .thenComparingInt(entry -> entry.cell().x());

    static Optional<Route> aStar(String[] board, Cell source, Cell target) {
        Map<Cell, Integer> costs = new HashMap<>();
        Map<Cell, Cell> previous = new HashMap<>();
        PriorityQueue<Entry> queue = new PriorityQueue<>(ENTRY_ORDER);
        costs.put(source, 0);
        int estimate = estimateCost(source, target);
        queue.add(new Entry(estimate, estimate, source));
        while (!queue.isEmpty()) {
            Entry entry = queue.remove();
            Cell u = entry.cell();
            int cost = costs.get(u);
            if (u.equals(target)) {
                return Optional.of(new Route(cost, restorePath(previous, u)));
            }
            // Nieaktualny wpis: znamy już tańsze dojście do tego pola.
            if (entry.f() > cost + entry.h()) {
                continue;
            }
            for (Cell v : listNeighbors(board, u)) {
                int weight = board[v.y()].charAt(v.x()) == '~' ? SWAMP_COST : 1;
                int candidate = cost + weight;
                if (candidate < costs.getOrDefault(v, Integer.MAX_VALUE)) {
                    costs.put(v, candidate);
                    previous.put(v, u);
                    estimate = estimateCost(v, target);
                    queue.add(new Entry(candidate + estimate, estimate, v));
                }
            }
        }
        return Optional.empty();
    }

    // Odległość Manhattan nie zawyża, bo krok kosztuje co najmniej 1.
    static int estimateCost(Cell cell, Cell target) {
        int dy = cell.y() - target.y();
        int dx = cell.x() - target.x();
        return Math.abs(dy) + Math.abs(dx);
    }

    static List<Cell> listNeighbors(String[] board, Cell cell) {
        List<Cell> neighbors = new ArrayList<>();
        for (int[] direction : DIRECTIONS) {
            int y = cell.y() + direction[0];
            int x = cell.x() + direction[1];
            boolean isInside =
                y >= 0 && y < board.length && x >= 0 && x < board[y].length();
            if (isInside && board[y].charAt(x) != '#') {
                neighbors.add(new Cell(y, x));
            }
        }
        return neighbors;
    }

    static List<Cell> restorePath(Map<Cell, Cell> previous, Cell target) {
        List<Cell> path = new ArrayList<>();
        for (Cell cell = target; cell != null; cell = previous.get(cell)) {
            path.add(cell);
        }
        Collections.reverse(path);
        return path;
    }

    static Cell findCell(String[] board, char symbol) {
        int index = String.join("", board).indexOf(symbol);
        int width = board[0].length();
        return new Cell(index / width, index % width);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String[] board = new String[scanner.nextInt()];
        scanner.nextInt(); // Szerokość wynika z długości wierszy.
        for (int y = 0; y < board.length; y++) {
            board[y] = scanner.next();
        }

        Optional<Route> route =
            aStar(board, findCell(board, 'S'), findCell(board, 'M'));

        if (route.isEmpty()) {
            System.out.println("BRAK");
            return;
        }
        System.out.println(route.get().cost());
        for (Cell cell : route.get().path()) {
            System.out.println(cell.y() + " " + cell.x());
        }
    }
}
