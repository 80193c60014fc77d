// Mersenne Twister (MT19937): wytwarza 32-bitowe liczby pseudolosowe.
// Wejście: n, liczba wyników do pominięcia i ziarno.
// Wyjście: n następnych wyników w jednym wierszu.
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final class MersenneTwister {
        private static final int STATE_SIZE = 624;
        private static final int MIDDLE_OFFSET = 397;

        private final int[] state = new int[STATE_SIZE];
        // Pierwsze losowanie zacznie od odświeżenia stanu.
        private int index = STATE_SIZE;

        MersenneTwister(int seed) {
            state[0] = seed;
            for (int i = 1; i < STATE_SIZE; i++) {
                int previous = state[i - 1];
                // Przepełnienie jest zamierzone: zostają 32 najmłodsze bity.
                state[i] = 1812433253 * (previous ^ (previous >>> 30)) + i;
            }
        }

        long generateValue() {
            if (index == STATE_SIZE) {
                twistState();
                index = 0;
            }
            int value = state[index++];
            value ^= value >>> 11;
            value ^= (value << 7) & 0x9D2C5680;
            value ^= (value << 15) & 0xEFC60000;
            return Integer.toUnsignedLong(value ^ (value >>> 18));
        }

        // Działa w miejscu: dalsze słowa korzystają z już odświeżonych.
        private void twistState() {
            for (int i = 0; i < STATE_SIZE; i++) {
                int upper = state[i] & 0x80000000;
                int lower = state[(i + 1) % STATE_SIZE] & 0x7FFFFFFF;
                int combined = upper | lower;
                int middle = state[(i + MIDDLE_OFFSET) % STATE_SIZE];
                state[i] = middle ^ (combined >>> 1);
                if ((combined & 1) != 0) {
                    state[i] ^= 0x9908B0DF;
                }
            }
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int count = scanner.nextInt();
        int skipCount = scanner.nextInt();
        int seed = Integer.parseUnsignedInt(scanner.next());

        MersenneTwister generator = new MersenneTwister(seed);
        for (int i = 0; i < skipCount; i++) {
            generator.generateValue();
        }
        StringJoiner line = new StringJoiner(" ");
        for (int i = 0; i < count; i++) {
            line.add(Long.toString(generator.generateValue()));
        }
        System.out.println(line);
    }
}
