// Adler-32: oblicza sumę kontrolną złożoną z dwóch 16-bitowych liczników.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: suma zapisana ośmioma cyframi szesnastkowymi.
import java.io.BufferedReader;
import java.io.InputStreamReader;
import java.nio.charset.StandardCharsets;
import java.util.HexFormat;

public class Main {
    // Największa liczba pierwsza mniejsza od 2^16.
    static final int MODULUS = 65521;

    static int computeAdler32(byte[] data) {
        int a = 1;
        int b = 0;
        for (byte value : data) {
            // Typ byte ma znak, a potrzebujemy wartości od 0 do 255.
            a = (a + Byte.toUnsignedInt(value)) % MODULUS;
            // Im wcześniejszy bajt, tym więcej razy trafia do b.
            b = (b + a) % MODULUS;
        }
        return (b << 16) | a;
    }

    public static void main(String[] args) {
        var input = new InputStreamReader(System.in, StandardCharsets.UTF_8);
        String line = new BufferedReader(input).lines().findFirst().orElse("");
        int checksum = computeAdler32(line.getBytes(StandardCharsets.UTF_8));
        System.out.println(HexFormat.of().toHexDigits(checksum));
    }
}
