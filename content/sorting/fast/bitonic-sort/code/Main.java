// Sortowanie bitoniczne: porządkuje liczby całkowite niemalejąco.
// Wejście: n (niekoniecznie potęga dwójki), a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static void bitonicSort(int[] values) {
        // Na początku fazy obie połowy każdego bloku są posortowane.
        for (int blockSize = 2; blockSize / 2 < values.length; blockSize *= 2) {
            // Maska z samych jedynek łączy elementy bloku lustrzanie.
            applyLayer(values, blockSize - 1);
            for (int distance = blockSize / 4; distance > 0; distance /= 2) {
                applyLayer(values, distance);
            }
        }
    }

    // Pary są rozłączne, więc można by je porównywać równolegle.
    private static void applyLayer(int[] values, int mask) {
        for (int i = 0; i < values.length; i++) {
            int j = i ^ mask;
            // Za końcem tablicy stoją umowne nieskończoności: pomijamy je.
            if (i < j && j < values.length && values[i] > values[j]) {
                int larger = values[i];
                values[i] = values[j];
                values[j] = larger;
            }
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        bitonicSort(values);

        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }
}
