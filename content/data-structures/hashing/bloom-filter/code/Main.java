// Filtr Blooma: przybliżony zbiór słów zapisany w m bitach.
// Wejście: m, k i q, a potem q poleceń: + słowo (dodaj), ? słowo (sprawdź).
// Wyjście: dla każdego pytania TAK (być może jest) lub NIE (na pewno nie ma).
import java.nio.charset.StandardCharsets;
import java.util.BitSet;
import java.util.Scanner;
import java.util.stream.IntStream;

public class Main {
    static class BloomFilter {
        private static final int FNV_OFFSET = 0x811C9DC5;
        private static final int FNV_PRIME = 16777619;
        private static final int MIX_MULTIPLIER = 0x45D9F3B;

        private final BitSet bits;
        private final int bitCount;
        private final int hashCount;

        BloomFilter(int bitCount, int hashCount) {
            this.bits = new BitSet(bitCount);
            this.bitCount = bitCount;
            this.hashCount = hashCount;
        }

        void add(String word) {
            generateIndexes(word).forEach(bits::set);
        }

        boolean mightContain(String word) {
            return generateIndexes(word).allMatch(bits::get);
        }

        private IntStream generateIndexes(String word) {
            // Hasz bywa ujemny, więc dzielimy go jako liczbę bez znaku.
            return IntStream.range(0, hashCount)
                .map(seed -> hashWord(word, seed))
                .map(hash -> Integer.remainderUnsigned(hash, bitCount));
        }

        private static int hashWord(String word, int seed) {
            // Ziarno poprzedza bajty słowa, więc każde daje inną funkcję.
            int hash = (FNV_OFFSET ^ seed) * FNV_PRIME;
            for (byte value : word.getBytes(StandardCharsets.UTF_8)) {
                hash = (hash ^ Byte.toUnsignedInt(value)) * FNV_PRIME;
            }
            // Mieszanie uzależnia młodsze bity wyniku od starszych.
            hash = (hash ^ (hash >>> 16)) * MIX_MULTIPLIER;
            hash = (hash ^ (hash >>> 16)) * MIX_MULTIPLIER;
            return hash ^ (hash >>> 16);
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in, StandardCharsets.UTF_8);
        int bitCount = input.nextInt();
        int hashCount = input.nextInt();
        int commandCount = input.nextInt();
        BloomFilter filter = new BloomFilter(bitCount, hashCount);
        for (int i = 0; i < commandCount; i++) {
            String command = input.next();
            String word = input.next();
            if (command.equals("+")) {
                filter.add(word);
            } else {
                System.out.println(filter.mightContain(word) ? "TAK" : "NIE");
            }
        }
    }
}
