// Generowanie permutacji: wypisuje je w porządku leksykograficznym.
// Wejście: n, a potem n liczb, które mogą się powtarzać.
// Wyjście: różne permutacje, po jednej w wierszu, a na końcu ich liczba.
import java.util.Arrays;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    // Zamienia permutację na następną. Dla ostatniej zwraca fałsz.
    static boolean advancePermutation(int[] values) {
        int n = values.length;
        // Nierosnącej końcówki nie da się już zwiększyć.
        int i = n - 2;
        while (i >= 0 && values[i] >= values[i + 1]) {
            i--;
        }
        if (i < 0) {
            return false;
        }
        int j = n - 1;
        while (values[j] <= values[i]) {
            j--;
        }
        swapValues(values, i, j);
        // Końcówka nadal jest nierosnąca, więc odwrócenie ją sortuje.
        for (int left = i + 1, right = n - 1; left < right; left++, right--) {
            swapValues(values, left, right);
        }
        return true;
    }

    static void swapValues(int[] values, int i, int j) {
        int saved = values[i];
        values[i] = values[j];
        values[j] = saved;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        Arrays.sort(values);
        long permutationCount = 0;
        do {
            StringJoiner line = new StringJoiner(" ");
            for (int value : values) {
                line.add(Integer.toString(value));
            }
            System.out.println(line);
            permutationCount++;
        } while (advancePermutation(values));
        System.out.println(permutationCount);
    }
}
