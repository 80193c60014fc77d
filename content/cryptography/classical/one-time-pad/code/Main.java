// Szyfr Vernama: xor wiadomości z niezużytymi jeszcze bajtami klucza.
// Wejście: klucz, q, a potem q wiadomości; bajty zapisane szesnastkowo.
// Wyjście: wynik dla każdej wiadomości albo BRAK, gdy klucza nie wystarcza.
import java.util.HexFormat;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    static final class OneTimePad {
        private final byte[] key;
        private int usedCount = 0;

        OneTimePad(byte[] key) {
            this.key = key.clone();
        }

        // Szyfruje lub odszyfrowuje. Bez zapasu klucza zwraca pusty Optional.
        Optional<byte[]> xorMessage(byte[] message) {
            if (message.length > key.length - usedCount) {
                return Optional.empty();
            }
            byte[] result = new byte[message.length];
            for (int i = 0; i < message.length; i++) {
                result[i] = (byte) (message[i] ^ key[usedCount + i]);
            }
            // Licznik tylko rośnie: żaden bajt klucza nie posłuży dwa razy.
            usedCount += message.length;
            return Optional.of(result);
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        HexFormat hex = HexFormat.of();
        OneTimePad pad = new OneTimePad(hex.parseHex(scanner.next()));
        int messageCount = scanner.nextInt();
        for (int i = 0; i < messageCount; i++) {
            byte[] message = hex.parseHex(scanner.next());
            Optional<byte[]> result = pad.xorMessage(message);
            System.out.println(result.map(hex::formatHex).orElse("BRAK"));
        }
    }
}
