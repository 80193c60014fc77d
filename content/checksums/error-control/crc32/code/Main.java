// CRC-32: oblicza sumę kontrolną stosowaną w formatach ZIP i PNG.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: suma zapisana ośmioma cyframi szesnastkowymi.
import java.io.BufferedReader;
import java.io.InputStreamReader;
import java.nio.charset.StandardCharsets;
import java.util.HexFormat;
import java.util.stream.IntStream;

public class Main {
    static final int REVERSED_POLYNOMIAL = 0xEDB88320;
    static final int[] TABLE =
        IntStream.range(0, 256).map(Main::computeTableEntry).toArray();

    // Wykonuje osiem kroków dzielenia dla rejestru równego `index`.
    static int computeTableEntry(int index) {
        int entry = index;
        for (int step = 0; step < 8; step++) {
            boolean isOdd = (entry & 1) == 1;
            entry = isOdd ? (entry >>> 1) ^ REVERSED_POLYNOMIAL : entry >>> 1;
        }
        return entry;
    }

    static int computeCrc32(byte[] data) {
        // Dzięki jedynkom na starcie liczą się też początkowe bajty zerowe.
        int crc = 0xFFFFFFFF;
        for (byte value : data) {
            // Operator >>> wsuwa zera, a >> powielałby bit znaku.
            crc = (crc >>> 8) ^ TABLE[(crc ^ value) & 0xFF];
        }
        return ~crc;
    }

    public static void main(String[] args) {
        var input = new InputStreamReader(System.in, StandardCharsets.UTF_8);
        String line = new BufferedReader(input).lines().findFirst().orElse("");
        int checksum = computeCrc32(line.getBytes(StandardCharsets.UTF_8));
        System.out.println(HexFormat.of().toHexDigits(checksum));
    }
}
