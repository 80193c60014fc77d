// HyperLogLog: szacuje liczbę różnych słów za pomocą 2^p rejestrów.
// Wejście: p, długości dwóch strumieni, a potem ich słowa, po jednym w wierszu.
// Wyjście: oszacowania dla pierwszego strumienia, drugiego i obu razem.
import java.nio.charset.StandardCharsets;
import java.util.Scanner;

public class Main {
    static class HyperLogLog {
        private static final int FNV_OFFSET = 0x811C9DC5;
        private static final int FNV_PRIME = 16777619;
        private static final int MIX_MULTIPLIER = 0x45D9F3B;

        private final int precision;
        private final byte[] registers;

        HyperLogLog(int precision) {
            this.precision = precision;
            registers = new byte[1 << precision];
        }

        void add(String word) {
            int hash = hashWord(word);
            int suffixBits = Integer.SIZE - precision;
            // Ranga to liczba zer tuż za numerem rejestru powiększona o 1.
            int zeroCount = Integer.numberOfLeadingZeros(hash << precision);
            int rank = Math.min(zeroCount, suffixBits) + 1;
            updateRegister(hash >>> suffixBits, rank);
        }

        void merge(HyperLogLog other) {
            if (other.precision != precision) {
                throw new IllegalArgumentException(
                    "other has a different precision");
            }
            for (int i = 0; i < registers.length; i++) {
                updateRegister(i, other.registers[i]);
            }
        }

        double estimateCount() {
            double inverseSum = 0;
            int emptyCount = 0;
            for (byte rank : registers) {
                inverseSum += Math.pow(2, -rank);
                if (rank == 0) {
                    emptyCount++;
                }
            }
            double m = registers.length;
            double alpha = 0.7213 / (1 + 1.079 / m);
            double estimate = alpha * m * m / inverseSum;
            // Mały zbiór dokładniej opisuje liczba pustych rejestrów.
            if (estimate <= 2.5 * m && emptyCount > 0) {
                return m * Math.log(m / emptyCount);
            }
            return estimate;
        }

        private void updateRegister(int index, int rank) {
            registers[index] = (byte) Math.max(registers[index], rank);
        }

        private static int hashWord(String word) {
            int hash = FNV_OFFSET;
            for (byte value : word.getBytes(StandardCharsets.UTF_8)) {
                hash = (hash ^ Byte.toUnsignedInt(value)) * FNV_PRIME;
            }
            // Bez mieszania podobne słowa miałyby podobne początki haszy.
            hash = (hash ^ (hash >>> 16)) * MIX_MULTIPLIER;
            hash = (hash ^ (hash >>> 16)) * MIX_MULTIPLIER;
            return hash ^ (hash >>> 16);
        }
    }

    static HyperLogLog readSketch(Scanner input, int precision, int wordCount) {
        HyperLogLog sketch = new HyperLogLog(precision);
        for (int i = 0; i < wordCount; i++) {
            sketch.add(input.next());
        }
        return sketch;
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in, StandardCharsets.UTF_8);
        int precision = input.nextInt();
        int firstCount = input.nextInt();
        int secondCount = input.nextInt();
        HyperLogLog first = readSketch(input, precision, firstCount);
        HyperLogLog second = readSketch(input, precision, secondCount);
        System.out.println(Math.round(first.estimateCount()));
        System.out.println(Math.round(second.estimateCount()));
        first.merge(second);
        System.out.println(Math.round(first.estimateCount()));
    }
}
