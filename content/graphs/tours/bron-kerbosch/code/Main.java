// Algorytm Brona-Kerboscha z wierzchołkiem osiowym: kliki maksymalne.
// Wejście: n (do 64) i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: każda klika maksymalna w osobnym wierszu.
import java.util.Arrays;
import java.util.BitSet;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.function.Consumer;

public class Main {
    static final class BronKerbosch {
        private final BitSet[] graph;
        private final Consumer<int[]> cliqueHandler;
        private final BitSet clique = new BitSet();

        BronKerbosch(BitSet[] graph, Consumer<int[]> cliqueHandler) {
            this.graph = graph;
            this.cliqueHandler = cliqueHandler;
        }

        // Przekazuje do cliqueHandler każdą klikę maksymalną.
        void reportCliques() {
            BitSet vertices = new BitSet();
            vertices.set(0, graph.length);
            extendClique(vertices, new BitSet());
        }

        private void extendClique(BitSet candidates, BitSet excluded) {
            if (candidates.isEmpty() && excluded.isEmpty()) {
                cliqueHandler.accept(clique.stream().toArray());
                return;
            }
            int pivot = choosePivot(candidates, excluded);
            // Dokładając samych sąsiadów osi, nie dostaniemy kliki maksymalnej.
            BitSet branches = (BitSet) candidates.clone();
            branches.andNot(graph[pivot]);
            for (int v : branches.stream().toArray()) {
                BitSet nextCandidates = filterNeighbors(candidates, v);
                BitSet nextExcluded = filterNeighbors(excluded, v);
                clique.set(v);
                extendClique(nextCandidates, nextExcluded);
                clique.clear(v);
                candidates.clear(v);
                excluded.set(v);
            }
        }

        private int choosePivot(BitSet candidates, BitSet excluded) {
            int pivot = -1;
            int bestCount = -1;
            for (int u = 0; u < graph.length; u++) {
                if (candidates.get(u) || excluded.get(u)) {
                    int count = filterNeighbors(candidates, u).cardinality();
                    if (count > bestCount) {
                        bestCount = count;
                        pivot = u;
                    }
                }
            }
            return pivot;
        }

        // Metoda and zmienia zbiór w miejscu, dlatego pracujemy na kopii.
        private BitSet filterNeighbors(BitSet vertices, int u) {
            BitSet neighbors = (BitSet) vertices.clone();
            neighbors.and(graph[u]);
            return neighbors;
        }
    }

    static void printClique(int[] clique) {
        StringJoiner line = new StringJoiner(" ");
        for (int v : clique) {
            line.add(Integer.toString(v));
        }
        System.out.println(line);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        BitSet[] graph = new BitSet[n];
        Arrays.setAll(graph, v -> new BitSet(n));
        for (int i = 0; i < m; i++) {
            int u = scanner.nextInt();
            int v = scanner.nextInt();
            // Algorytm wymaga grafu bez pętli.
            if (u != v) {
                graph[u].set(v);
                graph[v].set(u);
            }
        }

        new BronKerbosch(graph, Main::printClique).reportCliques();
    }
}
