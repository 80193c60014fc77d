// SHA-256: oblicza 256-bitowy skrót wiadomości. Kod służy do nauki.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: skrót zapisany 64 cyframi szesnastkowymi.
import static java.lang.Integer.rotateRight;

import java.io.BufferedReader;
import java.io.InputStreamReader;
import java.math.BigInteger;
import java.nio.ByteBuffer;
import java.nio.IntBuffer;
import java.nio.charset.StandardCharsets;
import java.util.Arrays;
import java.util.HexFormat;

public class Main {
    private static final int BLOCK_SIZE = 64;
    private static final int ROUND_COUNT = 64;
    private static final int[] INITIAL_STATE = new int[8];
    private static final int[] CONSTANTS = new int[ROUND_COUNT];

    static {
        BigInteger prime = BigInteger.TWO;
        for (int i = 0; i < ROUND_COUNT; i++) {
            if (i < INITIAL_STATE.length) {
                INITIAL_STATE[i] = extractFraction(Math.sqrt(prime.intValue()));
            }
            CONSTANTS[i] = extractFraction(Math.cbrt(prime.intValue()));
            prime = prime.nextProbablePrime();
        }
    }

    // Zwraca pierwsze 32 bity po przecinku: część całkowita nie mieści się
    // w typie int, więc drugie rzutowanie ją odcina.
    private static int extractFraction(double root) {
        return (int) (long) Math.scalb(root, 32);
    }

    private static IntBuffer padMessage(byte[] message) {
        // Oprócz zer dochodzi 9 bajtów: znacznik końca i długość w bitach.
        int blockCount = (message.length + 9 + BLOCK_SIZE - 1) / BLOCK_SIZE;
        // ByteBuffer domyślnie zapisuje liczby od najstarszego bajtu.
        ByteBuffer padded = ByteBuffer.allocate(blockCount * BLOCK_SIZE);
        padded.put(message).put((byte) 0x80);
        padded.putLong(padded.capacity() - 8, 8L * message.length);
        return padded.rewind().asIntBuffer();
    }

    private static int[] expandBlock(int[] block) {
        int[] w = Arrays.copyOf(block, ROUND_COUNT);
        for (int i = 16; i < ROUND_COUNT; i++) {
            int x = w[i - 15];
            int y = w[i - 2];
            int s0 = rotateRight(x, 7) ^ rotateRight(x, 18) ^ (x >>> 3);
            int s1 = rotateRight(y, 17) ^ rotateRight(y, 19) ^ (y >>> 10);
            w[i] = w[i - 16] + w[i - 7] + s0 + s1;
        }
        return w;
    }

    // Tablica v to zmienne od a do h.
    private static void applyRound(int[] v, int constant, int word) {
        int a = v[0];
        int e = v[4];
        int s0 = rotateRight(a, 2) ^ rotateRight(a, 13) ^ rotateRight(a, 22);
        int s1 = rotateRight(e, 6) ^ rotateRight(e, 11) ^ rotateRight(e, 25);
        int choice = (e & v[5]) ^ (~e & v[6]);
        int majority = (a & v[1]) ^ (a & v[2]) ^ (v[1] & v[2]);
        int t1 = v[7] + s1 + choice + constant + word;
        int t2 = s0 + majority;
        // Po przesunięciu dawne d stoi na pozycji e.
        System.arraycopy(v, 0, v, 1, v.length - 1);
        v[4] += t1;
        v[0] = t1 + t2;
    }

    private static void compressBlock(int[] state, int[] block) {
        int[] w = expandBlock(block);
        int[] variables = state.clone();
        for (int i = 0; i < ROUND_COUNT; i++) {
            applyRound(variables, CONSTANTS[i], w[i]);
        }
        // Bez dodania starego stanu kompresję znanego bloku dałoby się cofnąć.
        for (int i = 0; i < state.length; i++) {
            state[i] += variables[i];
        }
    }

    static byte[] computeSha256(byte[] message) {
        int[] state = INITIAL_STATE.clone();
        IntBuffer padded = padMessage(message);
        int[] block = new int[16];
        while (padded.hasRemaining()) {
            padded.get(block);
            compressBlock(state, block);
        }
        ByteBuffer digest = ByteBuffer.allocate(4 * state.length);
        digest.asIntBuffer().put(state);
        return digest.array();
    }

    public static void main(String[] args) {
        var input = new InputStreamReader(System.in, StandardCharsets.UTF_8);
        String line = new BufferedReader(input).lines().findFirst().orElse("");
        byte[] digest = computeSha256(line.getBytes(StandardCharsets.UTF_8));
        System.out.println(HexFormat.of().formatHex(digest));
    }
}
