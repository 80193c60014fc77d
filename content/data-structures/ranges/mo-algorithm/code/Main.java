// Algorytm Mo: liczba różnych wartości w każdym z podanych przedziałów.
// Wejście: n i q, potem n liczb oraz q par l r.
// Wyjście: dla każdej pary liczba różnych wartości w przedziale [l, r).
import java.util.Arrays;
import java.util.Comparator;
import java.util.HashMap;
import java.util.List;
import java.util.Locale;
import java.util.Map;
import java.util.Scanner;
import java.util.stream.IntStream;

public class Main {
    record Query(int start, int stop) {}

    // Zawartość okna: numery wartości od 0 do size - 1.
    static final class DistinctCounter {
        private final int[] counts;
        private int distinctCount;

        DistinctCounter(int size) {
            counts = new int[size];
        }

        void addValue(int value) {
            if (++counts[value] == 1) {
                distinctCount++;
            }
        }

        void removeValue(int value) {
            if (--counts[value] == 0) {
                distinctCount--;
            }
        }

        int getDistinctCount() {
            return distinctCount;
        }
    }

    static int[] runMoAlgorithm(int[] values, Query[] queries) {
        int[] ids = compressValues(values);
        DistinctCounter counter = new DistinctCounter(ids.length);
        int[] answers = new int[queries.length];
        int left = 0;
        int right = 0;
        for (int index : orderQueries(queries, ids.length)) {
            Query query = queries[index];
            // Najpierw poszerzamy okno, żeby liczniki nie spadły poniżej zera.
            while (left > query.start()) {
                counter.addValue(ids[--left]);
            }
            while (right < query.stop()) {
                counter.addValue(ids[right++]);
            }
            while (left < query.start()) {
                counter.removeValue(ids[left++]);
            }
            while (right > query.stop()) {
                counter.removeValue(ids[--right]);
            }
            answers[index] = counter.getDistinctCount();
        }
        return answers;
    }

    // Zwraca numery zapytań w kolejności ich obsługi.
    static List<Integer> orderQueries(Query[] queries, int n) {
        int q = queries.length;
        int blockSize = Math.max(1, (int) (n / Math.sqrt(Math.max(1, q))));
        Comparator<Integer> byBlock =
            Comparator.comparingInt(i -> queries[i].start() / blockSize);
        return IntStream.range(0, q)
            .boxed()
            .sorted(byBlock.thenComparingInt(i -> queries[i].stop()))
            .toList();
    }

    // Zastępuje wartości numerami, które mogą być indeksami liczników.
    static int[] compressValues(int[] values) {
        Map<Integer, Integer> idByValue = new HashMap<>();
        for (int value : values) {
            idByValue.putIfAbsent(value, idByValue.size());
        }
        return Arrays.stream(values).map(idByValue::get).toArray();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        int q = scanner.nextInt();
        int[] values = new int[n];
        for (int i = 0; i < n; i++) {
            values[i] = scanner.nextInt();
        }
        Query[] queries = new Query[q];
        for (int i = 0; i < q; i++) {
            queries[i] = new Query(scanner.nextInt(), scanner.nextInt());
        }

        StringBuilder output = new StringBuilder();
        for (int answer : runMoAlgorithm(values, queries)) {
            output.append(answer).append('\n');
        }
        System.out.print(output);
    }
}
