// Domknięcie przechodnie grafu skierowanego: algorytm Warshalla na bitach.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: macierz osiągalności, n wierszy po n zer i jedynek.
import java.util.Arrays;
import java.util.BitSet;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static BitSet[] transitiveClosure(BitSet[] adjacency) {
        BitSet[] reachable = new BitSet[adjacency.length];
        Arrays.setAll(reachable, i -> (BitSet) adjacency[i].clone());
        for (int k = 0; k < reachable.length; k++) {
            for (BitSet row : reachable) {
                // Kto dochodzi do k, dojdzie wszędzie tam, dokąd dochodzi k.
                if (row.get(k)) {
                    row.or(reachable[k]);
                }
            }
        }
        return reachable;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        BitSet[] adjacency = new BitSet[n];
        Arrays.setAll(adjacency, i -> new BitSet(n));
        for (int i = 0; i < m; i++) {
            int u = scanner.nextInt();
            int v = scanner.nextInt();
            adjacency[u].set(v);
        }

        for (BitSet row : transitiveClosure(adjacency)) {
            StringJoiner line = new StringJoiner(" ");
            for (int j = 0; j < n; j++) {
                line.add(row.get(j) ? "1" : "0");
            }
            System.out.println(line);
        }
    }
}
