// Programowanie dynamiczne na maskach bitowych: najtańszy przydział zadań.
// Wejście: n (najwyżej 20), a potem koszty n zadań dla każdej z n osób.
// Wyjście: najmniejszy łączny koszt, a pod nim zadania kolejnych osób.
import java.util.Arrays;
import java.util.Locale;
import java.util.Scanner;
import java.util.stream.Collectors;

public class Main {
    record Assignment(long cost, int[] tasks) {}

    static Assignment assignTasks(int[][] costs) {
        int n = costs.length;
        int fullMask = (1 << n) - 1;
        long[] bestCosts = new long[fullMask + 1];
        int[] lastTasks = new int[fullMask + 1];
        for (int mask = 1; mask <= fullMask; mask++) {
            // Zadania z maski dostało tyle pierwszych osób, ile ma ona jedynek.
            int person = Integer.bitCount(mask) - 1;
            bestCosts[mask] = Long.MAX_VALUE;
            for (int task = 0; task < n; task++) {
                int bit = 1 << task;
                if ((mask & bit) == 0) {
                    continue;
                }
                long cost = bestCosts[mask ^ bit] + costs[person][task];
                if (cost < bestCosts[mask]) {
                    bestCosts[mask] = cost;
                    lastTasks[mask] = task;
                }
            }
        }

        // Cofamy zapamiętane wybory, od ostatniej osoby do pierwszej.
        int[] tasks = new int[n];
        int remaining = fullMask;
        for (int person = n - 1; person >= 0; person--) {
            tasks[person] = lastTasks[remaining];
            remaining ^= 1 << tasks[person];
        }
        return new Assignment(bestCosts[fullMask], tasks);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        int[][] costs = new int[n][n];
        for (int[] row : costs) {
            for (int task = 0; task < n; task++) {
                row[task] = scanner.nextInt();
            }
        }

        Assignment best = assignTasks(costs);

        var labels = Arrays.stream(best.tasks()).mapToObj(Integer::toString);
        System.out.println(best.cost());
        System.out.println(labels.collect(Collectors.joining(" ")));
    }
}
