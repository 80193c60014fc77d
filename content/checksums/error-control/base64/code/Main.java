// Base64: zamienia dowolne bajty na drukowalny tekst i z powrotem.
// Wejście: wiersz do zakodowania, potem ewentualne wiersze do zdekodowania.
// Wyjście: zapis Base64, potem odzyskane bajty (szesnastkowo) albo BRAK.
import java.io.BufferedReader;
import java.io.ByteArrayOutputStream;
import java.io.IOException;
import java.io.InputStreamReader;
import java.nio.charset.StandardCharsets;
import java.util.HexFormat;
import java.util.Objects;
import java.util.Optional;

public class Main {
    static final String ALPHABET =
        "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/";

    static String encodeBase64(byte[] data) {
        var text = new StringBuilder();
        for (int i = 0; i < data.length; i += 3) {
            int k = Math.min(3, data.length - i);
            int x = 0;
            for (int j = 0; j < k; j++) {
                x |= Byte.toUnsignedInt(data[i + j]) << (16 - 8 * j);
            }
            // Grupa k bajtów daje k + 1 znaków alfabetu; reszta to dopełnienie.
            for (int j = 0; j <= k; j++) {
                text.append(ALPHABET.charAt((x >> (18 - 6 * j)) & 63));
            }
            text.append("=".repeat(3 - k));
        }
        return text.toString();
    }

    static Optional<byte[]> decodeBase64(String text) {
        if (text.length() % 4 != 0) {
            return Optional.empty();
        }
        String digits = text.replaceFirst("={1,2}$", "");
        var data = new ByteArrayOutputStream();
        int buffer = 0;
        int bitCount = 0;
        for (char digit : digits.toCharArray()) {
            int value = ALPHABET.indexOf(digit);
            if (value < 0) {
                return Optional.empty();
            }
            // Na odczyt czeka najwyżej 12 bitów, więc starsze odrzucamy.
            buffer = ((buffer << 6) | value) & 0xFFF;
            bitCount += 6;
            if (bitCount >= 8) {
                bitCount -= 8;
                data.write((buffer >> bitCount) & 0xFF);
            }
        }
        return Optional.of(data.toByteArray());
    }

    public static void main(String[] args) throws IOException {
        var input = new InputStreamReader(System.in, StandardCharsets.UTF_8);
        var reader = new BufferedReader(input);
        String line = Objects.requireNonNullElse(reader.readLine(), "");
        System.out.println(encodeBase64(line.getBytes(StandardCharsets.UTF_8)));

        reader.lines()
            .filter(text -> !text.isEmpty())
            .map(Main::decodeBase64)
            .map(data -> data.map(HexFormat.of()::formatHex).orElse("BRAK"))
            .forEach(System.out::println);
    }
}
