// Próbkowanie rezerwuarowe: losuje k liczb ze strumienia.
// Wejście: wiersz z k i ziarnem (od 1 do 2^31 - 2), a potem strumień liczb.
// Wyjście: wylosowana próbka w jednym wierszu.
import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final class Reservoir<T> {
        private static final int MULTIPLIER = 48271;
        private static final int MODULUS = 2147483647;

        private final List<T> sample = new ArrayList<>();
        private final int capacity;
        private int seenCount;
        private long randomState;

        Reservoir(int capacity, int seed) {
            this.capacity = capacity;
            randomState = seed;
        }

        void addItem(T item) {
            seenCount++;
            if (seenCount <= capacity) {
                sample.add(item);
                return;
            }
            // Element wchodzi z prawdopodobieństwem capacity / seenCount.
            int index = generateIndex(seenCount);
            if (index < capacity) {
                sample.set(index, item);
            }
        }

        List<T> getSample() {
            return List.copyOf(sample);
        }

        // Generator Lehmera: zwraca liczbę od 0 do bound - 1.
        private int generateIndex(int bound) {
            // Stany powyżej limit odrzucamy, bo faworyzowałyby małe indeksy.
            int limit = MODULUS - 1 - (MODULUS - 1) % bound;
            do {
                randomState = randomState * MULTIPLIER % MODULUS;
            } while (randomState > limit);
            return Math.floorMod(randomState - 1, bound);
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int capacity = scanner.nextInt();
        int seed = scanner.nextInt();

        Reservoir<Integer> reservoir = new Reservoir<>(capacity, seed);
        while (scanner.hasNextInt()) {
            reservoir.addItem(scanner.nextInt());
        }

        StringJoiner line = new StringJoiner(" ");
        for (int item : reservoir.getSample()) {
            line.add(Integer.toString(item));
        }
        System.out.println(line);
    }
}
