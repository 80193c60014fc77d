// Kod Prüfera: zamienia drzewo na ciąg i ciąg na drzewo w czasie liniowym.
// Wejście: n, n - 1 krawędzi do zakodowania i n - 2 liczby do zdekodowania.
// Wyjście: kod drzewa, a pod nim krawędzie odczytane z podanego kodu.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    record Edge(int u, int v) {}

    static int[] encodePrufer(List<Edge> edges) {
        int n = edges.size() + 1;
        int[] degrees = new int[n];
        // XOR numerów sąsiadów: w liściu jest to numer jedynego sąsiada.
        int[] neighborXor = new int[n];
        for (Edge edge : edges) {
            degrees[edge.u()]++;
            degrees[edge.v()]++;
            neighborXor[edge.u()] ^= edge.v();
            neighborXor[edge.v()] ^= edge.u();
        }
        LeafQueue leaves = new LeafQueue(degrees);
        int[] code = new int[n - 2];
        for (int i = 0; i < code.length; i++) {
            int leaf = leaves.getSmallest();
            int neighbor = neighborXor[leaf];
            code[i] = neighbor;
            neighborXor[neighbor] ^= leaf;
            leaves.removeSmallest(neighbor);
        }
        return code;
    }

    static List<Edge> decodePrufer(int[] code) {
        int n = code.length + 2;
        int[] degrees = new int[n];
        Arrays.fill(degrees, 1);
        for (int v : code) {
            degrees[v]++;
        }
        LeafQueue leaves = new LeafQueue(degrees);
        List<Edge> edges = new ArrayList<>();
        for (int neighbor : code) {
            edges.add(new Edge(leaves.getSmallest(), neighbor));
            leaves.removeSmallest(neighbor);
        }
        edges.add(new Edge(leaves.getSmallest(), n - 1));
        return edges;
    }

    // Wskazuje najmniejszy liść drzewa, z którego odrywamy liście.
    static final class LeafQueue {
        private final int[] degrees;
        private int scanIndex = -1;
        private int smallest;

        LeafQueue(int[] degrees) {
            this.degrees = degrees;
            scanToNextLeaf();
        }

        int getSmallest() {
            return smallest;
        }

        void removeSmallest(int neighbor) {
            degrees[neighbor]--;
            // Nowy liść na lewo od indeksu jest mniejszy od wszystkich innych.
            if (degrees[neighbor] == 1 && neighbor < scanIndex) {
                smallest = neighbor;
            } else {
                scanToNextLeaf();
            }
        }

        private void scanToNextLeaf() {
            do {
                scanIndex++;
            } while (degrees[scanIndex] != 1);
            smallest = scanIndex;
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        List<Edge> edges = new ArrayList<>();
        for (int i = 0; i < n - 1; i++) {
            edges.add(new Edge(scanner.nextInt(), scanner.nextInt()));
        }
        int[] code = new int[n - 2];
        for (int i = 0; i < code.length; i++) {
            code[i] = scanner.nextInt();
        }

        StringJoiner codeLine = new StringJoiner(" ");
        for (int v : encodePrufer(edges)) {
            codeLine.add(Integer.toString(v));
        }
        System.out.println(codeLine);
        StringJoiner edgeLines = new StringJoiner("\n");
        for (Edge edge : decodePrufer(code)) {
            edgeLines.add(edge.u() + " " + edge.v());
        }
        System.out.println(edgeLines);
    }
}
