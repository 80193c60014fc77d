// Cykl Hamiltona: przeszukiwanie z nawrotami w grafie nieskierowanym.
// Wejście: n i m, a potem m krawędzi u v.
// Wyjście: n + 1 kolejnych wierzchołków cyklu albo BRAK.
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    // Zwraca pustą listę, gdy cyklu nie ma.
    static List<Integer> findHamiltonCycle(boolean[][] adjacent) {
        int n = adjacent.length;
        List<Integer> path = new ArrayList<>();
        // Przejście tam i z powrotem jedną krawędzią nie jest cyklem.
        if (n < 3 || !extendPath(adjacent, 0, path, new boolean[n])) {
            return List.of();
        }
        path.add(0);
        return path;
    }

    private static boolean extendPath(boolean[][] adjacent, int u,
                                      List<Integer> path, boolean[] onPath) {
        path.add(u);
        onPath[u] = true;
        if (path.size() == adjacent.length && adjacent[u][0]) {
            return true;
        }
        for (int v = 0; v < adjacent.length; v++) {
            boolean isCandidate = adjacent[u][v] && !onPath[v];
            if (isCandidate && extendPath(adjacent, v, path, onPath)) {
                return true;
            }
        }
        // Nawrót: u może się jeszcze przydać w innym miejscu ścieżki.
        onPath[u] = false;
        path.remove(path.size() - 1);
        return false;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        boolean[][] adjacent = new boolean[n][n];
        for (int i = 0; i < m; i++) {
            int u = scanner.nextInt();
            int v = scanner.nextInt();
            adjacent[u][v] = true;
            adjacent[v][u] = true;
        }

        List<Integer> cycle = findHamiltonCycle(adjacent);

        StringJoiner line = new StringJoiner(" ").setEmptyValue("BRAK");
        cycle.forEach(v -> line.add(v.toString()));
        System.out.println(line);
    }
}
