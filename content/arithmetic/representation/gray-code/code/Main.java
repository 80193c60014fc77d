// Kod Graya: koduje i dekoduje liczby nieujemne.
// Wejście: długość słowa n, liczba q, a potem q liczb.
// Wyjście: słowa n-bitowe, potem każda liczba zakodowana i zdekodowana.
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static long toGray(long number) {
        // Jedynka powstaje tam, gdzie bit różni się od lewego sąsiada.
        return number ^ (number >>> 1);
    }

    static long fromGray(long code) {
        // Bit liczby to XOR bitów kodu od tej samej pozycji wzwyż.
        long number = 0;
        while (code != 0) {
            number ^= code;
            code >>>= 1;
        }
        return number;
    }

    static String formatWord(long code, int n) {
        String bits = Long.toBinaryString(code);
        return "0".repeat(n - bits.length()) + bits;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        int queryCount = scanner.nextInt();
        StringJoiner words = new StringJoiner(" ");
        for (int i = 0; i < (1 << n); i++) {
            words.add(formatWord(toGray(i), n));
        }
        System.out.println(words);
        for (int i = 0; i < queryCount; i++) {
            long value = scanner.nextLong();
            System.out.println(toGray(value) + " " + fromGray(value));
        }
    }
}
