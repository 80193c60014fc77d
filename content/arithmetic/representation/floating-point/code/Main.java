// IEEE 754: koduje ułamek jako liczbę pojedynczej precyzji.
// Wejście: q, a potem q par: licznik i dodatni mianownik (moduły do 10^18).
// Wyjście: dla każdego ułamka bity znaku, cechy i mantysy.
import java.util.Scanner;

public class Main {
    static final int EXPONENT_BITS = 8;
    static final int MANTISSA_BITS = 23;
    static final int EXPONENT_BIAS = 127;

    record FloatFields(int sign, int biasedExponent, int mantissa) {}

    static FloatFields encodeFloat(long numerator, long denominator) {
        if (numerator == 0) {
            return new FloatFields(0, 0, 0);
        }
        int sign = numerator < 0 ? 1 : 0;
        numerator = Math.abs(numerator);

        // Normalizacja sprowadza ułamek do przedziału [1, 2).
        int exponent = 0;
        while (numerator >= 2 * denominator) {
            denominator *= 2;
            exponent++;
        }
        while (numerator < denominator) {
            numerator *= 2;
            exponent--;
        }

        // Pomijamy jedynkę sprzed przecinka. Każde podwojenie daje jeden bit.
        long remainder = numerator - denominator;
        int mantissa = 0;
        for (int i = 0; i < MANTISSA_BITS; i++) {
            remainder *= 2;
            mantissa = 2 * mantissa + (int) (remainder / denominator);
            remainder %= denominator;
        }

        // Wybieramy bliższą mantysę, a przy remisie parzystą.
        boolean isTie = 2 * remainder == denominator;
        if (2 * remainder > denominator || (isTie && mantissa % 2 == 1)) {
            mantissa++;
        }
        // Zaokrąglenie w górę mogło dać następną potęgę dwójki.
        if (mantissa == 1 << MANTISSA_BITS) {
            mantissa = 0;
            exponent++;
        }
        return new FloatFields(sign, exponent + EXPONENT_BIAS, mantissa);
    }

    static String formatBits(int value, int width) {
        String bits = Integer.toBinaryString(value);
        return "0".repeat(width - bits.length()) + bits;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int fractionCount = scanner.nextInt();
        for (int i = 0; i < fractionCount; i++) {
            long numerator = scanner.nextLong();
            long denominator = scanner.nextLong();
            FloatFields code = encodeFloat(numerator, denominator);
            String exponent = formatBits(code.biasedExponent(), EXPONENT_BITS);
            String mantissa = formatBits(code.mantissa(), MANTISSA_BITS);
            System.out.println(code.sign() + " " + exponent + " " + mantissa);
        }
    }
}
