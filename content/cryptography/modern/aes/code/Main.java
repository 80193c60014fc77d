// AES: szyfruje i odszyfrowuje pojedyncze bloki. Kod służy do nauki.
// Wejście: klucz, q, a potem q poleceń `E blok` lub `D blok`.
// Wyjście: wynik każdego polecenia. Klucz i bloki są szesnastkowe.
import java.util.Arrays;
import java.util.HexFormat;
import java.util.Scanner;

public class Main {
    static final class Aes {
        private static final int BLOCK_SIZE = 16;
        private static final int[] MIX = {2, 3, 1, 1};
        private static final int[] INVERSE_MIX = {14, 11, 13, 9};
        private static final byte[] SBOX = new byte[256];
        private static final byte[] INVERSE_SBOX = new byte[256];

        static {
            for (int value = 0; value < 256; value++) {
                int substitute = computeSubstitute(value);
                SBOX[value] = (byte) substitute;
                INVERSE_SBOX[substitute] = (byte) value;
            }
        }

        private final int roundCount;
        private final byte[] schedule;

        Aes(byte[] key) {
            roundCount = key.length / 4 + 6;
            schedule = Arrays.copyOf(key, BLOCK_SIZE * (roundCount + 1));
            expandKey(key.length);
        }

        byte[] encryptBlock(byte[] block) {
            byte[] state = addRoundKey(block, 0);
            for (int round = 1; round <= roundCount; round++) {
                state = shiftRows(substituteBytes(state, SBOX), 1);
                if (round < roundCount) {
                    state = mixColumns(state, MIX);
                }
                state = addRoundKey(state, round);
            }
            return state;
        }

        byte[] decryptBlock(byte[] block) {
            byte[] state = block;
            for (int round = roundCount; round >= 1; round--) {
                state = addRoundKey(state, round);
                if (round < roundCount) {
                    state = mixColumns(state, INVERSE_MIX);
                }
                // Trzy przesunięcia w lewo to jedno w prawo.
                state = substituteBytes(shiftRows(state, 3), INVERSE_SBOX);
            }
            return addRoundKey(state, 0);
        }

        private void expandKey(int keySize) {
            int roundConstant = 1;
            for (int i = keySize; i < schedule.length; i += 4) {
                byte[] word = Arrays.copyOfRange(schedule, i - 4, i);
                if (i % keySize == 0) {
                    byte[] rotated = {word[1], word[2], word[3], word[0]};
                    word = substituteBytes(rotated, SBOX);
                    word[0] ^= (byte) roundConstant;
                    roundConstant = multiplyBytes(roundConstant, 2);
                } else if (keySize == 32 && i % 32 == 16) {
                    // Tylko AES-256 podstawia także w połowie długości klucza.
                    word = substituteBytes(word, SBOX);
                }
                for (int k = 0; k < 4; k++) {
                    word[k] ^= schedule[i + k - keySize];
                }
                System.arraycopy(word, 0, schedule, i, 4);
            }
        }

        private byte[] addRoundKey(byte[] state, int round) {
            byte[] result = state.clone();
            for (int i = 0; i < BLOCK_SIZE; i++) {
                result[i] ^= schedule[BLOCK_SIZE * round + i];
            }
            return result;
        }

        private static byte[] substituteBytes(byte[] bytes, byte[] table) {
            byte[] result = new byte[bytes.length];
            for (int i = 0; i < bytes.length; i++) {
                result[i] = table[Byte.toUnsignedInt(bytes[i])];
            }
            return result;
        }

        // Stan leży kolumnami, więc bajt i należy do wiersza i % 4.
        private static byte[] shiftRows(byte[] state, int shift) {
            byte[] shifted = new byte[BLOCK_SIZE];
            for (int i = 0; i < BLOCK_SIZE; i++) {
                shifted[i] = state[(i + 4 * shift * (i % 4)) % BLOCK_SIZE];
            }
            return shifted;
        }

        private static byte[] mixColumns(byte[] state, int[] coefficients) {
            byte[] mixed = new byte[BLOCK_SIZE];
            for (int i = 0; i < BLOCK_SIZE; i++) {
                int columnStart = i - i % 4;
                for (int k = 0; k < 4; k++) {
                    int value = state[columnStart + (i + k) % 4] & 0xFF;
                    mixed[i] ^= (byte) multiplyBytes(value, coefficients[k]);
                }
            }
            return mixed;
        }

        // Mnoży w ciele GF(2^8): sumuje podwojenia a wskazane bitami b.
        private static int multiplyBytes(int a, int b) {
            int product = 0;
            for (; b > 0; b >>= 1) {
                if ((b & 1) != 0) {
                    product ^= a;
                }
                a <<= 1;
                if (a > 0xFF) {
                    a ^= 0x11B;
                }
            }
            return product;
        }

        private static int computeSubstitute(int value) {
            // Zero nie ma odwrotności, więc w jej miejsce bierzemy zero.
            int inverse = 0;
            while (value != 0 && multiplyBytes(value, inverse) != 1) {
                inverse++;
            }
            int result = 0x63;
            for (int shift = 0; shift <= 4; shift++) {
                result ^= (inverse << shift) | (inverse >> (8 - shift));
            }
            return result & 0xFF;
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        HexFormat hex = HexFormat.of();
        Aes aes = new Aes(hex.parseHex(scanner.next()));
        int commandCount = scanner.nextInt();
        for (int i = 0; i < commandCount; i++) {
            String command = scanner.next();
            byte[] block = hex.parseHex(scanner.next());
            byte[] result = command.equals("E") ? aes.encryptBlock(block)
                                                : aes.decryptBlock(block);
            System.out.println(hex.formatHex(result));
        }
    }
}
