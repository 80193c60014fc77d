// UTF-8: koduje punkty kodowe i dekoduje bajty, sprawdzając ich poprawność.
// Wejście: q, a potem q poleceń, np. „K U+0142” (koduj), „D C582” (dekoduj).
// Wyjście: dla K bajty, dla D punkty kodowe; BRAK dla niepoprawnych danych.
import java.util.ArrayList;
import java.util.HexFormat;
import java.util.List;
import java.util.Locale;
import java.util.Optional;
import java.util.Scanner;
import java.util.stream.Collectors;

public class Main {
    // Prefiksy bajtu początkowego dla zapisów o długości 1, 2, 3 i 4.
    static final int[] PREFIXES = {0x00, 0xC0, 0xE0, 0xF0};

    // Zwraca 0 dla surogatów i numerów spoza zakresu.
    static int getEncodedLength(int codePoint) {
        boolean isSurrogate = codePoint >= 0xD800 && codePoint <= 0xDFFF;
        if (isSurrogate || codePoint < 0 || codePoint > 0x10FFFF) {
            return 0;
        }
        if (codePoint < 0x80) {
            return 1;
        }
        if (codePoint < 0x800) {
            return 2;
        }
        return codePoint < 0x10000 ? 3 : 4;
    }

    // Zwraca 0, gdy bajt nie ma żadnego z prefiksów początkowych.
    static int getDeclaredLength(int lead) {
        if (lead < 0x80) {
            return 1;
        }
        if (lead < 0xC0 || lead >= 0xF8) {
            return 0;
        }
        if (lead < 0xE0) {
            return 2;
        }
        return lead < 0xF0 ? 3 : 4;
    }

    static Optional<byte[]> encodeUtf8(int codePoint) {
        int length = getEncodedLength(codePoint);
        if (length == 0) {
            return Optional.empty();
        }
        byte[] bytes = new byte[length];
        for (int i = length - 1; i > 0; i--) {
            bytes[i] = (byte) (0x80 | (codePoint & 0x3F));
            codePoint >>= 6;
        }
        bytes[0] = (byte) (PREFIXES[length - 1] | codePoint);
        return Optional.of(bytes);
    }

    static Optional<List<Integer>> decodeUtf8(byte[] bytes) {
        List<Integer> codePoints = new ArrayList<>();
        int start = 0;
        while (start < bytes.length) {
            int lead = Byte.toUnsignedInt(bytes[start]);
            int length = getDeclaredLength(lead);
            if (length == 0 || start + length > bytes.length) {
                return Optional.empty();
            }
            int codePoint = lead - PREFIXES[length - 1];
            for (int i = start + 1; i < start + length; i++) {
                if ((bytes[i] & 0xC0) != 0x80) {
                    return Optional.empty();
                }
                codePoint = (codePoint << 6) | (bytes[i] & 0x3F);
            }
            // Jeden warunek odrzuca zbyt długi zapis i niedozwolony numer.
            if (getEncodedLength(codePoint) != length) {
                return Optional.empty();
            }
            codePoints.add(codePoint);
            start += length;
        }
        return Optional.of(codePoints);
    }

    static String formatCodePoints(List<Integer> codePoints) {
        return codePoints.stream()
            .map(codePoint -> String.format(Locale.ROOT, "U+%04X", codePoint))
            .collect(Collectors.joining(" "));
    }

    static Optional<String> answerQuery(String command, String argument) {
        HexFormat hex = HexFormat.of().withUpperCase();
        if (command.equals("K")) {
            int codePoint = Integer.parseInt(argument.substring(2), 16);
            return encodeUtf8(codePoint).map(hex::formatHex);
        }
        return decodeUtf8(hex.parseHex(argument)).map(Main::formatCodePoints);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = Integer.parseInt(scanner.next());
        for (int i = 0; i < queryCount; i++) {
            var answer = answerQuery(scanner.next(), scanner.next());
            System.out.println(answer.orElse("BRAK"));
        }
    }
}
