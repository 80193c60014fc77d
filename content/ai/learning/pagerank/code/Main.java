// PageRank: wyznacza rangi stron metodą potęgową.
// Wejście: n, m, współczynnik tłumienia d < 1, a potem m linków u v.
// Wyjście: rangi kolejnych stron w jednym wierszu.
import java.util.Arrays;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final double TOLERANCE = 1e-10;

    record Link(int source, int target) {}

    static double[] pageRank(int n, Link[] links, double damping) {
        int[] outDegrees = new int[n];
        for (Link link : links) {
            outDegrees[link.source()]++;
        }
        double[] ranks = new double[n];
        double[] nextRanks = new double[n];
        Arrays.fill(ranks, 1.0 / n);
        // Zmiana maleje geometrycznie, więc dla d < 1 pętla się skończy.
        double change;
        do {
            // Strony bez linków dzielą swoją rangę między wszystkie strony.
            double danglingRank = 0;
            for (int u = 0; u < n; u++) {
                if (outDegrees[u] == 0) {
                    danglingRank += ranks[u];
                }
            }
            Arrays.fill(nextRanks, (1 - damping + damping * danglingRank) / n);
            for (Link link : links) {
                int u = link.source();
                nextRanks[link.target()] += damping * ranks[u] / outDegrees[u];
            }
            change = 0;
            for (int v = 0; v < n; v++) {
                change += Math.abs(nextRanks[v] - ranks[v]);
                ranks[v] = nextRanks[v];
            }
        } while (change >= TOLERANCE);
        return ranks;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        double damping = Double.parseDouble(scanner.next());
        Link[] links = new Link[m];
        for (int i = 0; i < m; i++) {
            links[i] = new Link(scanner.nextInt(), scanner.nextInt());
        }

        StringJoiner line = new StringJoiner(" ");
        for (double rank : pageRank(n, links, damping)) {
            line.add(String.format(Locale.ROOT, "%.6f", rank));
        }
        System.out.println(line);
    }
}
