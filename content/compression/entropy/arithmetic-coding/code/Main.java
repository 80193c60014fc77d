// Kodowanie arytmetyczne: zapisuje tekst jako jeden ułamek dwójkowy.
// Wejście: wiersz znaków ASCII.
// Wyjście: bity ułamka, a pod nimi odczytany z nich tekst.
import java.nio.charset.StandardCharsets;
import java.util.Scanner;

public class Main {
    static final int ALPHABET_SIZE = 256;
    static final int PRECISION = 32;
    static final long FULL = 1L << PRECISION;
    static final long HALF = FULL / 2;
    static final long QUARTER = FULL / 4;
    static final long[] OFFSETS = {0, HALF, QUARTER};
    static final long NO_OFFSET = -1;

    // Przedział [low, high), w którym FULL oznacza jedynkę.
    static final class Interval {
        long low = 0;
        long high = FULL;

        void narrowToSymbol(int symbol, int[] starts) {
            int n = starts[ALPHABET_SIZE];
            long width = high - low;
            high = low + width * starts[symbol + 1] / n;
            low += width * starts[symbol] / n;
        }

        // Skaluje przedział, jeśli można, i zwraca użyte przesunięcie.
        long doubleWidth() {
            for (long offset : OFFSETS) {
                if (offset <= low && high <= offset + HALF) {
                    low = 2 * (low - offset);
                    high = 2 * (high - offset);
                    return offset;
                }
            }
            return NO_OFFSET;
        }
    }

    // Pole x podaje, ile znaków tekstu ma kod mniejszy niż x.
    static int[] buildModel(byte[] text) {
        int[] starts = new int[ALPHABET_SIZE + 1];
        for (byte symbol : text) {
            starts[Byte.toUnsignedInt(symbol) + 1]++;
        }
        for (int symbol = 0; symbol < ALPHABET_SIZE; symbol++) {
            starts[symbol + 1] += starts[symbol];
        }
        return starts;
    }

    static String encodeArithmetic(byte[] text, int[] starts) {
        Interval interval = new Interval();
        StringBuilder bits = new StringBuilder();
        int pendingCount = 0;
        for (byte symbol : text) {
            interval.narrowToSymbol(Byte.toUnsignedInt(symbol), starts);
            long offset;
            while ((offset = interval.doubleWidth()) != NO_OFFSET) {
                if (offset == QUARTER) {
                    pendingCount++;
                } else {
                    bits.append(offset == 0 ? "0" : "1");
                    bits.append((offset == 0 ? "1" : "0").repeat(pendingCount));
                    pendingCount = 0;
                }
            }
        }
        // Przedział zawiera teraz HALF, czyli jedynkę i same zera.
        return bits.append('1').toString();
    }

    // Za ostatnim bitem ułamka czytamy zera.
    static int getBit(String bits, int position) {
        return position < bits.length() ? bits.charAt(position) - '0' : 0;
    }

    static byte[] decodeArithmetic(String bits, int[] starts) {
        int position = 0;
        long value = 0;
        while (position < PRECISION) {
            value = 2 * value + getBit(bits, position++);
        }
        int n = starts[ALPHABET_SIZE];
        Interval interval = new Interval();
        byte[] text = new byte[n];
        for (int i = 0; i < n; i++) {
            long width = interval.high - interval.low;
            // Największa suma liczników, której granica nie przekracza value.
            long rank = ((value - interval.low + 1) * n - 1) / width;
            int symbol = 0;
            while (starts[symbol + 1] <= rank) {
                symbol++;
            }
            text[i] = (byte) symbol;
            interval.narrowToSymbol(symbol, starts);
            long offset;
            while ((offset = interval.doubleWidth()) != NO_OFFSET) {
                value = 2 * (value - offset) + getBit(bits, position++);
            }
        }
        return text;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String line = scanner.hasNextLine() ? scanner.nextLine() : "";
        byte[] text = line.getBytes(StandardCharsets.UTF_8);
        int[] starts = buildModel(text);
        String bits = encodeArithmetic(text, starts);
        byte[] decoded = decodeArithmetic(bits, starts);
        System.out.println(bits);
        System.out.println(new String(decoded, StandardCharsets.UTF_8));
    }
}
