// Tablica rzadka: minimum przedziału niezmiennej tablicy w czasie stałym.
// Wejście: n i q, potem n liczb oraz q par l r, w których l < r.
// Wyjście: dla każdej pary minimum przedziału [l, r).
import java.io.BufferedReader;
import java.io.IOException;
import java.io.InputStreamReader;
import java.io.StreamTokenizer;
import java.util.ArrayList;
import java.util.List;

public class Main {
    static final class SparseTable {
        // Poziom k zawiera minima wszystkich odcinków długości 2^k.
        private final List<int[]> levels = new ArrayList<>();

        SparseTable(int[] values) {
            levels.add(values.clone());
            for (int half = 1; 2 * half <= values.length; half *= 2) {
                int[] previous = levels.get(levels.size() - 1);
                int[] level = new int[previous.length - half];
                for (int i = 0; i < level.length; i++) {
                    level[i] = Math.min(previous[i], previous[i + half]);
                }
                levels.add(level);
            }
        }

        // Przedział [start, stop) nie może być pusty.
        int getMinimum(int start, int stop) {
            int k = 31 - Integer.numberOfLeadingZeros(stop - start);
            int[] level = levels.get(k);
            // Odcinki mogą na siebie zachodzić: to nie zmienia minimum.
            return Math.min(level[start], level[stop - (1 << k)]);
        }
    }

    static int readNumber(StreamTokenizer tokens) throws IOException {
        tokens.nextToken();
        return (int) tokens.nval;
    }

    public static void main(String[] args) throws IOException {
        var reader = new BufferedReader(new InputStreamReader(System.in));
        var tokens = new StreamTokenizer(reader);
        int n = readNumber(tokens);
        int q = readNumber(tokens);
        int[] values = new int[n];
        for (int i = 0; i < n; i++) {
            values[i] = readNumber(tokens);
        }

        SparseTable table = new SparseTable(values);
        StringBuilder output = new StringBuilder();
        for (int i = 0; i < q; i++) {
            int start = readNumber(tokens);
            int stop = readNumber(tokens);
            output.append(table.getMinimum(start, stop)).append('\n');
        }
        System.out.print(output);
    }
}
