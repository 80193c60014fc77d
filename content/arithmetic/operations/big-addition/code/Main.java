// Dodawanie i odejmowanie dużych liczb, zapisanych od cyfry jedności.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: suma a + b, a pod nią różnica a - b.
import java.util.Arrays;
import java.util.Scanner;

public class Main {
    static int[] addBig(int[] a, int[] b) {
        int length = Math.max(a.length, b.length);
        // Dodatkowy element mieści ostatnie przeniesienie.
        int[] sum = new int[length + 1];
        int carry = 0;
        for (int i = 0; i < length; i++) {
            int column = getDigit(a, i) + getDigit(b, i) + carry;
            sum[i] = column % 10;
            carry = column / 10;
        }
        sum[length] = carry;
        return trimZeros(sum);
    }

    // Wymaga, aby a >= b.
    static int[] subtractBig(int[] a, int[] b) {
        int[] difference = new int[a.length];
        int borrow = 0;
        for (int i = 0; i < a.length; i++) {
            int column = a[i] - getDigit(b, i) - borrow;
            borrow = column < 0 ? 1 : 0;
            difference[i] = column + 10 * borrow;
        }
        return trimZeros(difference);
    }

    static boolean isLess(int[] a, int[] b) {
        // Bez zer wiodących krótsza liczba jest zawsze mniejsza.
        if (a.length != b.length) {
            return a.length < b.length;
        }
        for (int i = a.length - 1; i >= 0; i--) {
            if (a[i] != b[i]) {
                return a[i] < b[i];
            }
        }
        return false;
    }

    private static int getDigit(int[] digits, int index) {
        return index < digits.length ? digits[index] : 0;
    }

    private static int[] trimZeros(int[] digits) {
        int length = digits.length;
        while (length > 1 && digits[length - 1] == 0) {
            length--;
        }
        return Arrays.copyOf(digits, length);
    }

    static int[] parseNumber(String text) {
        StringBuilder reversed = new StringBuilder(text).reverse();
        int[] digits = reversed.chars().map(symbol -> symbol - '0').toArray();
        return trimZeros(digits);
    }

    static String formatNumber(int[] digits) {
        StringBuilder text = new StringBuilder();
        for (int digit : digits) {
            text.append(digit);
        }
        return text.reverse().toString();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int[] a = parseNumber(scanner.next());
        int[] b = parseNumber(scanner.next());
        System.out.println(formatNumber(addBig(a, b)));
        if (isLess(a, b)) {
            System.out.println("-" + formatNumber(subtractBig(b, a)));
        } else {
            System.out.println(formatNumber(subtractBig(a, b)));
        }
    }
}
