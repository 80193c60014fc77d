// Kod Hamminga: dodaje bity kontrolne i naprawia pojedyncze przekłamanie.
// Wejście: q, a potem q poleceń: „K dane” (koduj) albo „D słowo” (dekoduj).
// Wyjście: dla K słowo kodowe, dla D dane i syndrom albo BRAK.
import java.util.Optional;
import java.util.Scanner;

public class Main {
    record Decoded(String data, int syndrome) {}

    // Pozycje liczymy od 1; bity kontrolne stoją na potęgach dwójki.
    static boolean isCheckPosition(int position) {
        return Integer.bitCount(position) == 1;
    }

    static int computeSyndrome(CharSequence word) {
        int syndrome = 0;
        for (int position = 1; position <= word.length(); position++) {
            if (word.charAt(position - 1) == '1') {
                syndrome ^= position;
            }
        }
        return syndrome;
    }

    static String encodeHamming(String data) {
        var word = new StringBuilder();
        for (char bit : data.toCharArray()) {
            while (isCheckPosition(word.length() + 1)) {
                word.append('0');
            }
            word.append(bit);
        }
        // Jedynka na pozycji p zeruje w syndromie bit o wadze p.
        int syndrome = computeSyndrome(word);
        for (int p = 1; p <= word.length(); p *= 2) {
            if ((syndrome & p) != 0) {
                word.setCharAt(p - 1, '1');
            }
        }
        return word.toString();
    }

    // Wynik jest pusty, gdy syndrom wskazuje poza słowo.
    static Optional<Decoded> decodeHamming(String word) {
        int syndrome = computeSyndrome(word);
        if (syndrome > word.length()) {
            return Optional.empty();
        }
        char[] bits = word.toCharArray();
        if (syndrome != 0) {
            bits[syndrome - 1] = bits[syndrome - 1] == '0' ? '1' : '0';
        }
        var data = new StringBuilder();
        for (int position = 1; position <= bits.length; position++) {
            if (!isCheckPosition(position)) {
                data.append(bits[position - 1]);
            }
        }
        return Optional.of(new Decoded(data.toString(), syndrome));
    }

    static String answerQuery(String command, String bits) {
        if (command.equals("K")) {
            return encodeHamming(bits);
        }
        return decodeHamming(bits)
            .map(decoded -> decoded.data() + " " + decoded.syndrome())
            .orElse("BRAK");
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = Integer.parseInt(scanner.next());
        for (int i = 0; i < queryCount; i++) {
            System.out.println(answerQuery(scanner.next(), scanner.next()));
        }
    }
}
