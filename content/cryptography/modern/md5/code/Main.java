// MD5: oblicza 128-bitowy skrót wiadomości. Kod służy do nauki.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: skrót zapisany 32 cyframi szesnastkowymi.
import java.io.BufferedReader;
import java.io.InputStreamReader;
import java.nio.ByteBuffer;
import java.nio.ByteOrder;
import java.nio.IntBuffer;
import java.nio.charset.StandardCharsets;
import java.util.HexFormat;
import java.util.stream.IntStream;

public class Main {
    private static final int BLOCK_SIZE = 64;
    private static final int STEP_COUNT = 64;
    private static final int[][] SHIFTS = {
        {7, 12, 17, 22},
        {5, 9, 14, 20},
        {4, 11, 16, 23},
        {6, 10, 15, 21},
    };
    private static final int[] CONSTANTS =
        IntStream.range(0, STEP_COUNT).map(Main::computeConstant).toArray();

    private static int computeConstant(int step) {
        // Rzutowanie wprost na int zatrzymałoby się na 2^31 - 1.
        return (int) (long) Math.scalb(Math.abs(Math.sin(step + 1)), 32);
    }

    private static IntBuffer padMessage(byte[] message) {
        // Oprócz zer dochodzi 9 bajtów: znacznik końca i długość w bitach.
        int blockCount = (message.length + 9 + BLOCK_SIZE - 1) / BLOCK_SIZE;
        ByteBuffer padded = ByteBuffer.allocate(blockCount * BLOCK_SIZE);
        padded.order(ByteOrder.LITTLE_ENDIAN);
        padded.put(message).put((byte) 0x80);
        padded.putLong(padded.capacity() - 8, 8L * message.length);
        return padded.rewind().asIntBuffer();
    }

    private static void compressBlock(int[] state, int[] words) {
        int a = state[0];
        int b = state[1];
        int c = state[2];
        int d = state[3];
        for (int i = 0; i < STEP_COUNT; i++) {
            int f;
            int g;
            if (i < 16) {
                f = (b & c) | (~b & d);
                g = i;
            } else if (i < 32) {
                f = (d & b) | (~d & c);
                g = 5 * i + 1;
            } else if (i < 48) {
                f = b ^ c ^ d;
                g = 3 * i + 5;
            } else {
                f = c ^ (b | ~d);
                g = 7 * i;
            }
            int total = a + f + CONSTANTS[i] + words[g % 16];
            a = d;
            d = c;
            c = b;
            b += Integer.rotateLeft(total, SHIFTS[i / 16][i % 4]);
        }
        state[0] += a;
        state[1] += b;
        state[2] += c;
        state[3] += d;
    }

    static byte[] computeMd5(byte[] message) {
        int[] state = {0x67452301, 0xEFCDAB89, 0x98BADCFE, 0x10325476};
        IntBuffer padded = padMessage(message);
        int[] words = new int[16];
        while (padded.hasRemaining()) {
            padded.get(words);
            compressBlock(state, words);
        }
        ByteBuffer digest = ByteBuffer.allocate(4 * state.length);
        digest.order(ByteOrder.LITTLE_ENDIAN).asIntBuffer().put(state);
        return digest.array();
    }

    public static void main(String[] args) {
        var input = new InputStreamReader(System.in, StandardCharsets.UTF_8);
        String line = new BufferedReader(input).lines().findFirst().orElse("");
        byte[] digest = computeMd5(line.getBytes(StandardCharsets.UTF_8));
        System.out.println(HexFormat.of().formatHex(digest));
    }
}
