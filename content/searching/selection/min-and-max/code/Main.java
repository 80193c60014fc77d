// Minimum i maksimum: znajduje oba naraz, porównując liczby parami.
// Wejście: n >= 1, a potem n liczb.
// Wyjście: minimum i maksimum z pętli, a pod nimi z rekurencji.
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record MinMax(int min, int max) {}

    static MinMax findMinMax(int[] values) {
        // Zaczynamy tak, żeby reszta tablicy dzieliła się na pełne pary.
        MinMax result = new MinMax(values[0], values[0]);
        int start = 1;
        if (values.length % 2 == 0) {
            result = orderPair(values[0], values[1]);
            start = 2;
        }
        for (int i = start; i < values.length; i += 2) {
            result = mergeResults(result, orderPair(values[i], values[i + 1]));
        }
        return result;
    }

    // Przeszukuje fragment od left do right włącznie.
    static MinMax findMinMaxRecursive(int[] values, int left, int right) {
        if (left == right) {
            return new MinMax(values[left], values[left]);
        }
        // Tu powstaje oszczędność: para kosztuje jedno porównanie, nie dwa.
        if (left + 1 == right) {
            return orderPair(values[left], values[right]);
        }
        int middle = left + (right - left) / 2;
        MinMax leftHalf = findMinMaxRecursive(values, left, middle);
        MinMax rightHalf = findMinMaxRecursive(values, middle + 1, right);
        return mergeResults(leftHalf, rightHalf);
    }

    private static MinMax orderPair(int first, int second) {
        if (first < second) {
            return new MinMax(first, second);
        }
        return new MinMax(second, first);
    }

    // Dwa porównania; druga część może poprawić obie wartości naraz.
    private static MinMax mergeResults(MinMax result, MinMax other) {
        int min = Math.min(result.min(), other.min());
        int max = Math.max(result.max(), other.max());
        return new MinMax(min, max);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        MinMax iterative = findMinMax(values);
        MinMax recursive = findMinMaxRecursive(values, 0, values.length - 1);
        System.out.println(iterative.min() + " " + iterative.max());
        System.out.println(recursive.min() + " " + recursive.max());
    }
}
