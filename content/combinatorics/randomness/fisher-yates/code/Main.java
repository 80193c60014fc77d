// Tasowanie Fishera-Yatesa: ustawia liczby w losowej kolejności.
// Wejście: n i ziarno (od 1 do 2^31 - 2), a potem n liczb.
// Wyjście: potasowane liczby w jednym wierszu.
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final class LehmerGenerator {
        private static final int MULTIPLIER = 48271;
        private static final int MODULUS = 2147483647;

        private long state;

        LehmerGenerator(int seed) {
            state = seed;
        }

        // Zwraca liczbę od 0 do bound - 1.
        int generateIndex(int bound) {
            // Stany od 1 do limit dają każdą resztę tyle samo razy.
            int limit = MODULUS - 1 - (MODULUS - 1) % bound;
            do {
                state = state * MULTIPLIER % MODULUS;
            } while (state > limit);
            return Math.floorMod(state - 1, bound);
        }
    }

    static void fisherYatesShuffle(int[] values, LehmerGenerator generator) {
        for (int i = values.length - 1; i > 0; i--) {
            // Pula obejmuje też indeks i: element może zostać na miejscu.
            int j = generator.generateIndex(i + 1);
            int chosen = values[j];
            values[j] = values[i];
            values[i] = chosen;
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        int seed = scanner.nextInt();
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        fisherYatesShuffle(values, new LehmerGenerator(seed));

        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }
}
