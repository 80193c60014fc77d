// Kod Golomba: iloraz z dzielenia przez m unarnie, a reszta dwójkowo.
// Wejście: n i m, a potem n nieujemnych liczb całkowitych.
// Wyjście: bity, a pod nimi odczytane z nich liczby.
import java.nio.CharBuffer;
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    // Gdy m jest potęgą dwójki, jest to kod Rice'a.
    static final class GolombCode {
        private final int m;
        private final int k;
        private final int threshold;

        GolombCode(int m) {
            this.m = m;
            k = Integer.SIZE - 1 - Integer.numberOfLeadingZeros(m);
            // Reszty poniżej progu zajmują k bitów, a pozostałe k + 1.
            threshold = (1 << (k + 1)) - m;
        }

        String encodeValues(int[] values) {
            StringBuilder bits = new StringBuilder();
            for (int value : values) {
                bits.append("1".repeat(value / m)).append('0');
                int remainder = value % m;
                if (remainder < threshold) {
                    writeBits(bits, remainder, k);
                } else {
                    writeBits(bits, remainder + threshold, k + 1);
                }
            }
            return bits.toString();
        }

        List<Integer> decodeBits(String bits) {
            CharBuffer reader = CharBuffer.wrap(bits);
            List<Integer> values = new ArrayList<>();
            while (reader.hasRemaining()) {
                int quotient = 0;
                while (reader.get() == '1') {
                    quotient++;
                }
                int remainder = readBits(reader, k);
                if (remainder >= threshold) {
                    remainder = 2 * remainder + readBits(reader, 1) - threshold;
                }
                values.add(quotient * m + remainder);
            }
            return values;
        }
    }

    static void writeBits(StringBuilder bits, int value, int width) {
        for (int i = width - 1; i >= 0; i--) {
            bits.append((value >> i) & 1);
        }
    }

    static int readBits(CharBuffer reader, int width) {
        int value = 0;
        for (int i = 0; i < width; i++) {
            value = 2 * value + (reader.get() - '0');
        }
        return value;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int[] values = new int[scanner.nextInt()];
        GolombCode code = new GolombCode(scanner.nextInt());
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }
        String bits = code.encodeValues(values);
        StringJoiner decoded = new StringJoiner(" ");
        for (int value : code.decodeBits(bits)) {
            decoded.add(Integer.toString(value));
        }
        System.out.println(bits);
        System.out.println(decoded);
    }
}
