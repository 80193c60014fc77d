// Tablica dynamiczna: podwaja pełny blok, a zajęty w ćwierci zmniejsza.
// Wejście: q, a potem q poleceń wstawienia, usunięcia, odczytu lub zmiany.
// Wyjście: wyniki poleceń (lub BRAK), rozmiar i pojemność, elementy.
import java.util.Locale;
import java.util.Objects;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static class DynamicArray<T> {
        private Object[] items = new Object[1];
        private int size;

        int size() {
            return size;
        }

        int capacity() {
            return items.length;
        }

        // Rzutowanie jest bezpieczne: do items trafiają tylko wartości typu T.
        @SuppressWarnings("unchecked")
        T get(int index) {
            Objects.checkIndex(index, size);
            return (T) items[index];
        }

        void set(int index, T value) {
            Objects.checkIndex(index, size);
            items[index] = value;
        }

        void append(T value) {
            insert(size, value);
        }

        void insert(int index, T value) {
            Objects.checkIndex(index, size + 1);
            if (size == items.length) {
                resizeBlock(2 * items.length);
            }
            // Idziemy od końca, żeby nie nadpisać elementu przed przesunięciem.
            for (int j = size; j > index; j--) {
                items[j] = items[j - 1];
            }
            items[index] = value;
            size++;
        }

        T remove(int index) {
            T value = get(index);
            for (int j = index; j < size - 1; j++) {
                items[j] = items[j + 1];
            }
            size--;
            // Referencja w wolnej komórce blokowałaby odśmiecanie.
            items[size] = null;
            if (items.length > 1 && size <= items.length / 4) {
                resizeBlock(items.length / 2);
            }
            return value;
        }

        private void resizeBlock(int capacity) {
            Object[] block = new Object[capacity];
            System.arraycopy(items, 0, block, 0, size);
            items = block;
        }
    }

    static void runCommand(DynamicArray<Long> array, Scanner input) {
        switch (input.next()) {
            case "append" -> array.append(input.nextLong());
            case "insert" -> array.insert(input.nextInt(), input.nextLong());
            case "set" -> array.set(input.nextInt(), input.nextLong());
            case "remove" -> System.out.println(array.remove(input.nextInt()));
            case "get" -> System.out.println(array.get(input.nextInt()));
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in).useLocale(Locale.ROOT);
        DynamicArray<Long> array = new DynamicArray<>();
        int commandCount = input.nextInt();
        for (int i = 0; i < commandCount; i++) {
            try {
                runCommand(array, input);
            } catch (IndexOutOfBoundsException e) {
                System.out.println("BRAK");
            }
        }
        System.out.println(array.size() + " " + array.capacity());
        StringJoiner line = new StringJoiner(" ");
        for (int i = 0; i < array.size(); i++) {
            line.add(array.get(i).toString());
        }
        System.out.println(line);
    }
}
