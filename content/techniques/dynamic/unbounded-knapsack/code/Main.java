// Nieograniczony problem plecakowy: przedmioty mogą się powtarzać.
// Wejście: n i pojemność W, a potem n par: dodatnia waga i wartość.
// Wyjście: największa wartość, a pod nią liczby sztuk kolejnych rodzajów.
import java.util.Arrays;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    private static final int NONE = -1;

    record Item(int weight, long value) {}

    record Solution(long value, int[] quantities) {}

    static Solution solveUnboundedKnapsack(Item[] items, int capacity) {
        long[] best = new long[capacity + 1];
        // Rodzaj ostatniej sztuki w najlepszym zestawie dla każdej pojemności.
        int[] lastItem = new int[capacity + 1];
        Arrays.fill(lastItem, NONE);
        for (int c = 1; c <= capacity; c++) {
            for (int i = 0; i < items.length; i++) {
                if (items[i].weight() > c) {
                    continue;
                }
                // Mniejszy zestaw może już zawierać ten sam rodzaj.
                long candidate = best[c - items[i].weight()] + items[i].value();
                if (candidate > best[c]) {
                    best[c] = candidate;
                    lastItem[c] = i;
                }
            }
        }

        int[] quantities = new int[items.length];
        int remaining = capacity;
        while (lastItem[remaining] != NONE) {
            int index = lastItem[remaining];
            quantities[index]++;
            remaining -= items[index].weight();
        }
        return new Solution(best[capacity], quantities);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        Item[] items = new Item[scanner.nextInt()];
        int capacity = scanner.nextInt();
        for (int i = 0; i < items.length; i++) {
            items[i] = new Item(scanner.nextInt(), scanner.nextLong());
        }

        Solution solution = solveUnboundedKnapsack(items, capacity);

        StringJoiner line = new StringJoiner(" ");
        for (int quantity : solution.quantities()) {
            line.add(Integer.toString(quantity));
        }
        System.out.println(solution.value());
        System.out.println(line);
    }
}
