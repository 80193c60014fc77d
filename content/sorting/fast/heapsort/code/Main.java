// Sortowanie przez kopcowanie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static void heapSort(int[] values) {
        // Idziemy od dołu, więc poddrzewa dzieci są już kopcami.
        for (int parent = values.length / 2 - 1; parent >= 0; parent--) {
            siftDown(values, parent, values.length);
        }
        // Maksimum trafia tuż za kopiec, na swoje ostateczne miejsce.
        for (int size = values.length - 1; size > 0; size--) {
            swapValues(values, 0, size);
            siftDown(values, 0, size);
        }
    }

    // Przesiewa w dół w kopcu złożonym z pierwszych size elementów.
    private static void siftDown(int[] values, int parent, int size) {
        while (2 * parent + 1 < size) {
            int child = 2 * parent + 1;
            // Tylko większe dziecko może zostać rodzicem drugiego.
            if (child + 1 < size && values[child + 1] > values[child]) {
                child++;
            }
            if (values[parent] >= values[child]) {
                break;
            }
            swapValues(values, parent, child);
            parent = child;
        }
    }

    private static void swapValues(int[] values, int i, int j) {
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

        heapSort(values);

        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }
}
