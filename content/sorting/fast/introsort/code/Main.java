// Sortowanie introspektywne: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    private static final int INSERTION_THRESHOLD = 16;

    static void introsort(int[] values) {
        if (values.length > 1) {
            // Numer najstarszego bitu to logarytm zaokrąglony w dół.
            int logarithm = 31 - Integer.numberOfLeadingZeros(values.length);
            sortRange(values, 0, values.length - 1, 2 * logarithm);
        }
    }

    // Sortuje fragment od left do right włącznie.
    private static void sortRange(int[] values, int left, int right,
                                  int depthLimit) {
        if (right - left + 1 <= INSERTION_THRESHOLD) {
            insertionSort(values, left, right);
        } else if (depthLimit == 0) {
            // Dalsze podziały groziłyby czasem kwadratowym.
            heapSort(values, left, right);
        } else {
            int split = partitionRange(values, left, right);
            sortRange(values, left, split, depthLimit - 1);
            sortRange(values, split + 1, right, depthLimit - 1);
        }
    }

    // Podział Hoare'a. Zwraca ostatni indeks lewej części.
    private static int partitionRange(int[] values, int left, int right) {
        int middle = left + (right - left) / 2;
        // Po tych trzech krokach mediana z trzech leży pośrodku.
        orderPair(values, left, middle);
        orderPair(values, middle, right);
        orderPair(values, left, middle);
        int pivot = values[middle];
        int i = left;
        int j = right;
        while (true) {
            while (values[i] < pivot) {
                i++;
            }
            while (values[j] > pivot) {
                j--;
            }
            if (i >= j) {
                return j;
            }
            swapValues(values, i, j);
            i++;
            j--;
        }
    }

    private static void orderPair(int[] values, int i, int j) {
        if (values[i] > values[j]) {
            swapValues(values, i, j);
        }
    }

    private static void heapSort(int[] values, int left, int right) {
        int count = right - left + 1;
        for (int parent = left + count / 2 - 1; parent >= left; parent--) {
            siftDown(values, parent, left, right);
        }
        for (int last = right; last > left; last--) {
            swapValues(values, left, last);
            siftDown(values, left, left, last - 1);
        }
    }

    private static void siftDown(int[] values, int parent, int left,
                                 int right) {
        while (true) {
            // Korzeń kopca ma indeks left, więc od niego liczymy pozycje.
            int child = left + 2 * (parent - left) + 1;
            if (child < right && values[child + 1] > values[child]) {
                child++;
            }
            if (child > right || values[parent] >= values[child]) {
                return;
            }
            swapValues(values, parent, child);
            parent = child;
        }
    }

    private static void insertionSort(int[] values, int left, int right) {
        for (int i = left + 1; i <= right; i++) {
            int key = values[i];
            int j = i;
            while (j > left && values[j - 1] > key) {
                values[j] = values[j - 1];
                j--;
            }
            values[j] = key;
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

        introsort(values);

        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }
}
