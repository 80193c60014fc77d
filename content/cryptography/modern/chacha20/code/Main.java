// ChaCha20: szyfruje albo odszyfrowuje wiadomość. Kod służy do nauki.
// Wejście: wiersze z kluczem, liczbą jednorazową, licznikiem i wiadomością.
// Wyjście: szyfrogram. Wszystko poza licznikiem jest szesnastkowe.
import java.nio.ByteBuffer;
import java.nio.ByteOrder;
import java.nio.charset.StandardCharsets;
import java.util.HexFormat;
import java.util.Scanner;

public class Main {
    private static final int BLOCK_SIZE = 64;
    private static final int WORD_COUNT = 16;
    private static final int DOUBLE_ROUND_COUNT = 10;

    // Znak typu int nie przeszkadza: bity sumy są takie same jak bez znaku.
    private static void applyQuarterRound(int[] x, int a, int b, int c, int d) {
        x[a] += x[b];
        x[d] = Integer.rotateLeft(x[d] ^ x[a], 16);
        x[c] += x[d];
        x[b] = Integer.rotateLeft(x[b] ^ x[c], 12);
        x[a] += x[b];
        x[d] = Integer.rotateLeft(x[d] ^ x[a], 8);
        x[c] += x[d];
        x[b] = Integer.rotateLeft(x[b] ^ x[c], 7);
    }

    private static int[] createState(byte[] key, byte[] nonce, int counter) {
        ByteBuffer packed = ByteBuffer.allocate(BLOCK_SIZE);
        packed.order(ByteOrder.LITTLE_ENDIAN);
        packed.put("expand 32-byte k".getBytes(StandardCharsets.US_ASCII));
        packed.put(key).putInt(counter).put(nonce);
        int[] state = new int[WORD_COUNT];
        packed.flip().asIntBuffer().get(state);
        return state;
    }

    private static byte[] generateBlock(byte[] key, byte[] nonce, int counter) {
        int[] state = createState(key, nonce, counter);
        int[] x = state.clone();
        for (int i = 0; i < DOUBLE_ROUND_COUNT; i++) {
            // Najpierw cztery kolumny, potem cztery przekątne.
            applyQuarterRound(x, 0, 4, 8, 12);
            applyQuarterRound(x, 1, 5, 9, 13);
            applyQuarterRound(x, 2, 6, 10, 14);
            applyQuarterRound(x, 3, 7, 11, 15);
            applyQuarterRound(x, 0, 5, 10, 15);
            applyQuarterRound(x, 1, 6, 11, 12);
            applyQuarterRound(x, 2, 7, 8, 13);
            applyQuarterRound(x, 3, 4, 9, 14);
        }
        ByteBuffer block = ByteBuffer.allocate(BLOCK_SIZE);
        block.order(ByteOrder.LITTLE_ENDIAN);
        // Bez dodania stanu dałoby się cofnąć rundy i odczytać klucz.
        for (int i = 0; i < WORD_COUNT; i++) {
            block.putInt(x[i] + state[i]);
        }
        return block.array();
    }

    // Para (key, nonce) może posłużyć tylko do jednej wiadomości.
    static byte[] applyChaCha20(byte[] key, byte[] nonce, int counter,
                                byte[] message) {
        byte[] result = message.clone();
        for (int offset = 0; offset < result.length; offset += BLOCK_SIZE) {
            byte[] keystream = generateBlock(key, nonce, counter++);
            int chunkSize = Math.min(BLOCK_SIZE, result.length - offset);
            for (int i = 0; i < chunkSize; i++) {
                result[offset + i] ^= keystream[i];
            }
        }
        return result;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        HexFormat hex = HexFormat.of();
        byte[] key = hex.parseHex(scanner.next());
        byte[] nonce = hex.parseHex(scanner.next());
        int counter = Integer.parseUnsignedInt(scanner.next());
        byte[] message = hex.parseHex(scanner.hasNext() ? scanner.next() : "");
        byte[] result = applyChaCha20(key, nonce, counter, message);
        System.out.println(hex.formatHex(result));
    }
}
