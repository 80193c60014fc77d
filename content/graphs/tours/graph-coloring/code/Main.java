// Kolorowanie grafu: zachłannie, od największych stopni (algorytm LF).
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba kolorów i kolory wierzchołków; BRAK, gdy graf ma pętlę.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Optional;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.stream.IntStream;

public class Main {
    static Optional<int[]> colorGraph(List<List<Integer>> graph) {
        int n = graph.size();
        var order = new ArrayList<>(IntStream.range(0, n).boxed().toList());
        // Sortowanie jest stabilne: przy remisie wygrywa mniejszy numer.
        order.sort((u, v) -> graph.get(v).size() - graph.get(u).size());

        int[] colors = new int[n]; // Zero oznacza brak koloru.
        // blockedFor[c] == u oznacza, że któryś sąsiad u ma kolor c.
        int[] blockedFor = new int[n + 1];
        Arrays.fill(blockedFor, -1);
        for (int u : order) {
            for (int v : graph.get(u)) {
                // Końce pętli nie mogą dostać różnych kolorów.
                if (v == u) {
                    return Optional.empty();
                }
                blockedFor[colors[v]] = u;
            }
            int color = 1;
            while (blockedFor[color] == u) {
                color++;
            }
            colors[u] = color;
        }
        return Optional.of(colors);
    }

    static String formatColors(int[] colors) {
        StringJoiner line = new StringJoiner(" ");
        for (int color : colors) {
            line.add(Integer.toString(color));
        }
        return Arrays.stream(colors).max().orElse(0) + "\n" + line;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        List<List<Integer>> graph = new ArrayList<>();
        for (int v = 0; v < n; v++) {
            graph.add(new ArrayList<>());
        }
        for (int i = 0; i < m; i++) {
            int u = scanner.nextInt();
            int v = scanner.nextInt();
            graph.get(u).add(v);
            graph.get(v).add(u);
        }

        Optional<int[]> colors = colorGraph(graph);

        System.out.println(colors.map(Main::formatColors).orElse("BRAK"));
    }
}
