// Mnożenie pisemne dużych liczb w blokach po 4 cyfry, od najmłodszego.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: iloczyn a * b.
import java.util.Arrays;
import java.util.Scanner;

public class Main {
    private static final int BASE = 10_000;
    private static final int BLOCK_WIDTH = 4;

    static int[] multiplyBig(int[] a, int[] b) {
        int[] product = new int[a.length + b.length];
        for (int j = 0; j < b.length; j++) {
            int carry = 0;
            for (int i = 0; i < a.length; i++) {
                // Ta suma jest zawsze mniejsza od BASE * BASE.
                int column = product[i + j] + a[i] * b[j] + carry;
                product[i + j] = column % BASE;
                carry = column / BASE;
            }
            product[a.length + j] = carry;
        }
        int length = product.length;
        while (length > 1 && product[length - 1] == 0) {
            length--;
        }
        return Arrays.copyOf(product, length);
    }

    static int[] parseNumber(String text) {
        int[] blocks = new int[(text.length() + BLOCK_WIDTH - 1) / BLOCK_WIDTH];
        for (int i = 0; i < blocks.length; i++) {
            int end = text.length() - i * BLOCK_WIDTH;
            int start = Math.max(0, end - BLOCK_WIDTH);
            blocks[i] = Integer.parseInt(text.substring(start, end));
        }
        return blocks;
    }

    // Wszystkie bloki poza najstarszym dopełniamy zerami.
    static String formatNumber(int[] blocks) {
        StringBuilder text = new StringBuilder();
        text.append(blocks[blocks.length - 1]);
        for (int i = blocks.length - 2; i >= 0; i--) {
            String block = Integer.toString(blocks[i]);
            text.append("0".repeat(BLOCK_WIDTH - block.length())).append(block);
        }
        return text.toString();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int[] a = parseNumber(scanner.next());
        int[] b = parseNumber(scanner.next());
        System.out.println(formatNumber(multiplyBig(a, b)));
    }
}
