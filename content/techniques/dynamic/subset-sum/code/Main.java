// Suma podzbioru: wybiera elementy, które dają dokładnie sumę S.
// Wejście: n i S, a potem n nieujemnych liczb całkowitych.
// Wyjście: TAK, a pod nim indeksy wybranych elementów, albo NIE.
import java.util.ArrayList;
import java.util.Collections;
import java.util.List;
import java.util.Optional;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    // Zwraca rosnące indeksy albo pusty Optional, gdy podzbioru nie ma.
    static Optional<List<Integer>> solveSubsetSum(int[] values, int target) {
        boolean[] reachable = new boolean[target + 1];
        // Indeks elementu, który jako pierwszy pozwolił osiągnąć daną sumę.
        int[] reachedBy = new int[target + 1];
        reachable[0] = true;
        for (int i = 0; i < values.length; i++) {
            // Od największej sumy, żeby nie dodać tego elementu dwa razy.
            for (int s = target; s >= values[i]; s--) {
                if (reachable[s - values[i]] && !reachable[s]) {
                    reachable[s] = true;
                    reachedBy[s] = i;
                }
            }
        }
        if (!reachable[target]) {
            return Optional.empty();
        }

        List<Integer> indexes = new ArrayList<>();
        for (int s = target; s > 0; s -= values[reachedBy[s]]) {
            indexes.add(reachedBy[s]);
        }
        Collections.reverse(indexes);
        return Optional.of(indexes);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int[] values = new int[scanner.nextInt()];
        int target = scanner.nextInt();
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        Optional<List<Integer>> indexes = solveSubsetSum(values, target);

        if (indexes.isEmpty()) {
            System.out.println("NIE");
            return;
        }
        StringJoiner line = new StringJoiner(" ");
        indexes.get().forEach(index -> line.add(index.toString()));
        System.out.println("TAK");
        System.out.println(line);
    }
}
