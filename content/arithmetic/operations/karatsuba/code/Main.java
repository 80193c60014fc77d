// Algorytm Karacuby: mnoży duże liczby, zapisane od cyfry jedności.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: iloczyn a * b.
import java.util.Arrays;
import java.util.Scanner;

public class Main {
    private static final int THRESHOLD = 32;

    // Mnoży tablice długości n bez przeniesień; wynik ma 2n elementów.
    static long[] karatsuba(long[] a, long[] b) {
        int n = a.length;
        if (n <= THRESHOLD) {
            return multiplyNaive(a, b);
        }
        int k = n / 2;
        long[] a0 = Arrays.copyOfRange(a, 0, k);
        long[] a1 = Arrays.copyOfRange(a, k, n);
        long[] b0 = Arrays.copyOfRange(b, 0, k);
        long[] b1 = Arrays.copyOfRange(b, k, n);
        long[] z2 = karatsuba(a1, b1);
        long[] z0 = karatsuba(a0, b0);
        long[] s = karatsuba(addHalves(a1, a0), addHalves(b1, b0));

        // z0 ma dokładnie 2k elementów, więc z2 zaczyna się tuż za nim.
        long[] product = Arrays.copyOf(z0, 2 * n);
        System.arraycopy(z2, 0, product, 2 * k, z2.length);
        // Dodajemy z1 = s - z2 - z0 z przesunięciem o k pozycji.
        for (int i = 0; i < s.length; i++) {
            product[k + i] += s[i] - z2[i] - (i < z0.length ? z0[i] : 0);
        }
        return product;
    }

    private static long[] multiplyNaive(long[] a, long[] b) {
        long[] product = new long[a.length + b.length];
        for (int i = 0; i < a.length; i++) {
            for (int j = 0; j < b.length; j++) {
                product[i + j] += a[i] * b[j];
            }
        }
        return product;
    }

    // Dla nieparzystej długości starsza połowa ma o jeden element więcej.
    private static long[] addHalves(long[] high, long[] low) {
        long[] sum = high.clone();
        for (int i = 0; i < low.length; i++) {
            sum[i] += low[i];
        }
        return sum;
    }

    static long[] propagateCarries(long[] columns) {
        long[] digits = columns.clone();
        int length = digits.length;
        for (int i = 0; i + 1 < length; i++) {
            digits[i + 1] += digits[i] / 10;
            digits[i] %= 10;
        }
        while (length > 1 && digits[length - 1] == 0) {
            length--;
        }
        return Arrays.copyOf(digits, length);
    }

    static long[] parseNumber(String text, int length) {
        long[] digits = new long[length];
        for (int i = 0; i < text.length(); i++) {
            digits[i] = text.charAt(text.length() - 1 - i) - '0';
        }
        return digits;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String a = scanner.next();
        String b = scanner.next();
        int n = Math.max(a.length(), b.length());
        long[] product = karatsuba(parseNumber(a, n), parseNumber(b, n));
        StringBuilder text = new StringBuilder();
        for (long digit : propagateCarries(product)) {
            text.append(digit);
        }
        System.out.println(text.reverse());
    }
}
