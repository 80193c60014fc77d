// Scalanie k ciągów niemalejących za pomocą kopca.
// Wejście: k, a potem dla każdego ciągu jego długość i elementy.
// Wyjście: scalony ciąg w jednym wierszu.
import java.util.ArrayList;
import java.util.Comparator;
import java.util.List;
import java.util.Locale;
import java.util.PriorityQueue;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    // Czoło ciągu: wartość, numer ciągu i indeks w tym ciągu.
    private record Head(int value, int source, int index) {}

    static List<Integer> kWayMerge(int[][] sequences) {
        // Remis rozstrzyga numer ciągu, dzięki czemu scalanie jest stabilne.
        Comparator<Head> byValue = Comparator.comparingInt(Head::value);
        var heap = new PriorityQueue<>(byValue.thenComparingInt(Head::source));
        for (int source = 0; source < sequences.length; source++) {
            if (sequences[source].length > 0) {
                heap.add(new Head(sequences[source][0], source, 0));
            }
        }

        List<Integer> merged = new ArrayList<>();
        while (!heap.isEmpty()) {
            Head head = heap.remove();
            merged.add(head.value());
            // Następca pochodzi z tego samego ciągu co usunięte minimum.
            int[] sequence = sequences[head.source()];
            int index = head.index() + 1;
            if (index < sequence.length) {
                heap.add(new Head(sequence[index], head.source(), index));
            }
        }
        return merged;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[][] sequences = new int[scanner.nextInt()][];
        for (int source = 0; source < sequences.length; source++) {
            sequences[source] = new int[scanner.nextInt()];
            for (int i = 0; i < sequences[source].length; i++) {
                sequences[source][i] = scanner.nextInt();
            }
        }

        StringJoiner line = new StringJoiner(" ");
        for (int value : kWayMerge(sequences)) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }
}
