// Dyskretny problem plecakowy: każdy przedmiot wolno wziąć najwyżej raz.
// Wejście: n i pojemność W, a potem n par: waga i wartość.
// Wyjście: największa wartość, a pod nią indeksy wybranych przedmiotów.
import java.util.ArrayList;
import java.util.Collections;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    record Item(int weight, long value) {}

    record Solution(long value, List<Integer> indexes) {}

    static Solution solveKnapsack(Item[] items, int capacity) {
        long[] best = new long[capacity + 1];
        // taken[i][c] mówi, czy przedmiot i poprawił wynik dla pojemności c.
        boolean[][] taken = new boolean[items.length][capacity + 1];
        for (int i = 0; i < items.length; i++) {
            Item item = items[i];
            // Malejąco: pola po lewej nie uwzględniają jeszcze tego przedmiotu.
            for (int c = capacity; c >= item.weight(); c--) {
                long candidate = best[c - item.weight()] + item.value();
                if (candidate > best[c]) {
                    best[c] = candidate;
                    taken[i][c] = true;
                }
            }
        }

        List<Integer> indexes = new ArrayList<>();
        int remaining = capacity;
        for (int i = items.length - 1; i >= 0; i--) {
            if (taken[i][remaining]) {
                indexes.add(i);
                remaining -= items[i].weight();
            }
        }
        Collections.reverse(indexes);
        return new Solution(best[capacity], indexes);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        Item[] items = new Item[scanner.nextInt()];
        int capacity = scanner.nextInt();
        for (int i = 0; i < items.length; i++) {
            items[i] = new Item(scanner.nextInt(), scanner.nextLong());
        }

        Solution solution = solveKnapsack(items, capacity);

        StringJoiner line = new StringJoiner(" ");
        solution.indexes().forEach(index -> line.add(index.toString()));
        System.out.println(solution.value());
        System.out.println(line);
    }
}
