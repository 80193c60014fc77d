// Flaga holenderska: dzieli liczby na mniejsze od x, równe x i większe.
// Wejście: n i x, a potem n liczb.
// Wyjście: granice [l, r) liczb równych x, a pod nimi tablica po podziale.
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    record Bounds(int left, int right) {}

    static Bounds partitionDutchFlag(int[] values, int pivot) {
        // Mniejsze są przed left, równe w [left, i), a większe od right.
        int left = 0;
        int i = 0;
        int right = values.length;
        while (i < right) {
            if (values[i] < pivot) {
                swapValues(values, i, left);
                left++;
                i++;
            } else if (values[i] > pivot) {
                // Z prawej przychodzi element niezbadany, więc i nie rośnie.
                right--;
                swapValues(values, i, right);
            } else {
                i++;
            }
        }
        return new Bounds(left, right);
    }

    private static void swapValues(int[] values, int first, int second) {
        int saved = values[first];
        values[first] = values[second];
        values[second] = saved;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        int pivot = scanner.nextInt();
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        Bounds bounds = partitionDutchFlag(values, pivot);

        System.out.println(bounds.left() + " " + bounds.right());
        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }
}
