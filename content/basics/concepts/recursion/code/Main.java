// Rekurencja: sumuje tablicę, skracając ją o element lub dzieląc na połowy.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: suma z pierwszej metody, a pod nią suma z drugiej.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    // Sumuje count pierwszych elementów. Zajmuje count + 1 ramek stosu.
    static long sumPrefix(int[] values, int count) {
        if (count == 0) {
            return 0;
        }
        return sumPrefix(values, count - 1) + values[count - 1];
    }

    // Sumuje fragment [left, right). Głębokość rekurencji jest logarytmiczna.
    static long sumRange(int[] values, int left, int right) {
        if (left == right) {
            return 0;
        }
        // Jednego elementu nie da się podzielić na dwa krótsze fragmenty.
        if (right - left == 1) {
            return values[left];
        }
        int middle = left + (right - left) / 2;
        return sumRange(values, left, middle) + sumRange(values, middle, right);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }
        System.out.println(sumPrefix(values, values.length));
        System.out.println(sumRange(values, 0, values.length));
    }
}
