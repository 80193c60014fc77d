// Kody Eliasa: gamma, delta i omega zapisują liczby bez separatorów.
// Wejście: n, a potem n dodatnich liczb całkowitych.
// Wyjście: dla każdego kodu wiersz bitów i wiersz odczytanych z nich liczb.
import java.nio.CharBuffer;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.function.LongFunction;
import java.util.function.ToLongFunction;

public class Main {
    static String encodeGamma(long x) {
        String binary = Long.toBinaryString(x);
        return "0".repeat(binary.length() - 1) + binary;
    }

    static String encodeDelta(long x) {
        String binary = Long.toBinaryString(x);
        return encodeGamma(binary.length()) + binary.substring(1);
    }

    static String encodeOmega(long x) {
        // Słowo rośnie od końca: każda grupa zapowiada długość następnej.
        StringBuilder codeword = new StringBuilder("0");
        while (x > 1) {
            String binary = Long.toBinaryString(x);
            codeword.insert(0, binary);
            x = binary.length() - 1;
        }
        return codeword.toString();
    }

    // Dokleja bitCount kolejnych bitów do wiodącej jedynki.
    static long readNumber(CharBuffer reader, long bitCount) {
        long x = 1;
        for (long i = 0; i < bitCount; i++) {
            x = 2 * x + (reader.get() - '0');
        }
        return x;
    }

    static long decodeGamma(CharBuffer reader) {
        int zeroCount = 0;
        while (reader.get() == '0') {
            zeroCount++;
        }
        return readNumber(reader, zeroCount);
    }

    static long decodeDelta(CharBuffer reader) {
        return readNumber(reader, decodeGamma(reader) - 1);
    }

    static long decodeOmega(CharBuffer reader) {
        long x = 1;
        // Jedynka otwiera następną grupę, a zero kończy słowo.
        while (reader.get() == '1') {
            x = readNumber(reader, x);
        }
        return x;
    }

    static void printRoundTrip(long[] values, LongFunction<String> encoder,
                               ToLongFunction<CharBuffer> decoder) {
        StringBuilder bits = new StringBuilder();
        for (long value : values) {
            bits.append(encoder.apply(value));
        }
        CharBuffer reader = CharBuffer.wrap(bits);
        StringJoiner decoded = new StringJoiner(" ");
        while (reader.hasRemaining()) {
            decoded.add(Long.toString(decoder.applyAsLong(reader)));
        }
        System.out.println(bits);
        System.out.println(decoded);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        long[] values = new long[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextLong();
        }
        printRoundTrip(values, Main::encodeGamma, Main::decodeGamma);
        printRoundTrip(values, Main::encodeDelta, Main::decodeDelta);
        printRoundTrip(values, Main::encodeOmega, Main::decodeOmega);
    }
}
