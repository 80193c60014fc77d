// Kod U2: zapisuje liczbę całkowitą na n bitach i odczytuje ją z powrotem.
// Wejście: q, a potem q par: liczba bitów n (1–64) i liczba x.
// Wyjście: dla każdej pary kod i jego wartość albo BRAK (x poza zakresem).
import java.util.Optional;
import java.util.Scanner;

public class Main {
    // Bit o indeksie 0 jest najmłodszy, a ostatni to bit znaku.
    static void negateCode(int[] bits) {
        // Jedynka dodawana po negacji to początkowe przeniesienie.
        int carry = 1;
        for (int i = 0; i < bits.length; i++) {
            int sum = (1 - bits[i]) + carry;
            bits[i] = sum % 2;
            carry = sum / 2;
        }
    }

    static Optional<int[]> encodeTwosComplement(long value, int width) {
        int[] bits = new int[width];
        // Dzielimy liczbę ze znakiem, bo moduł -2^63 nie mieści się w typie.
        long quotient = value;
        for (int i = 0; i < width; i++) {
            bits[i] = quotient % 2 == 0 ? 0 : 1;
            quotient /= 2;
        }
        if (value < 0) {
            negateCode(bits);
        }
        // Liczba spoza zakresu gubi cyfry albo dostaje zły bit znaku.
        int signBit = value < 0 ? 1 : 0;
        if (quotient != 0 || bits[width - 1] != signBit) {
            return Optional.empty();
        }
        return Optional.of(bits);
    }

    static long decodeTwosComplement(int[] bits) {
        long value = -bits[bits.length - 1];
        for (int i = bits.length - 2; i >= 0; i--) {
            value = 2 * value + bits[i];
        }
        return value;
    }

    static String formatResult(int[] bits) {
        StringBuilder code = new StringBuilder();
        for (int bit : bits) {
            code.append(bit);
        }
        return code.reverse() + " " + decodeTwosComplement(bits);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = scanner.nextInt();
        for (int query = 0; query < queryCount; query++) {
            int width = scanner.nextInt();
            long value = scanner.nextLong();
            Optional<int[]> bits = encodeTwosComplement(value, width);
            System.out.println(bits.map(Main::formatResult).orElse("BRAK"));
        }
    }
}
