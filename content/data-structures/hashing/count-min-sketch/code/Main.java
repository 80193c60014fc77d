// Szkic Count-Min: szacuje z góry liczbę wystąpień klucza.
// Wejście: d, w i q, a potem q poleceń: + x c (dolicz), ? x (oszacuj).
// Wyjście: oszacowanie dla każdego pytania.
import java.util.Scanner;

public class Main {
    static class CountMinSketch {
        private static final long PRIME = 2147483647;
        private static final long RANDOM_MULTIPLIER = 48271;

        private record Row(long a, long b, long[] counters) {
            int getColumn(int key) {
                return (int) ((a * key + b) % PRIME % counters.length);
            }
        }

        private final Row[] rows;

        // Klucze to liczby od 0 do PRIME - 1, a ziarno od 1 do PRIME - 1.
        CountMinSketch(int depth, int width, long seed) {
            rows = new Row[depth];
            for (int i = 0; i < depth; i++) {
                // Współczynniki to kolejne stany generatora liniowego.
                long a = seed * RANDOM_MULTIPLIER % PRIME;
                long b = a * RANDOM_MULTIPLIER % PRIME;
                seed = b;
                rows[i] = new Row(a, b, new long[width]);
            }
        }

        void add(int key, long count) {
            for (Row row : rows) {
                row.counters[row.getColumn(key)] += count;
            }
        }

        long estimateCount(int key) {
            // Kolizje tylko zawyżają liczniki, więc najmniejszy jest najlepszy.
            long estimate = Long.MAX_VALUE;
            for (Row row : rows) {
                estimate = Math.min(estimate, row.counters[row.getColumn(key)]);
            }
            return estimate;
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        int depth = input.nextInt();
        int width = input.nextInt();
        int commandCount = input.nextInt();
        CountMinSketch sketch = new CountMinSketch(depth, width, 123456789);
        for (int i = 0; i < commandCount; i++) {
            String command = input.next();
            int key = input.nextInt();
            if (command.equals("+")) {
                sketch.add(key, input.nextLong());
            } else {
                System.out.println(sketch.estimateCount(key));
            }
        }
    }
}
