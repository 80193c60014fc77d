// Kolejka dwustronna w buforze cyklicznym, który podwaja pojemność.
// Wejście: q, a potem q poleceń dodania, pobrania lub odczytu elementu.
// Wyjście: pobrane i odczytane wartości (lub BRAK), na końcu cała kolejka.
import java.util.Locale;
import java.util.Objects;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static class Deque<T> {
        private static final int INITIAL_CAPACITY = 4;

        private Object[] items = new Object[INITIAL_CAPACITY];
        private int head;
        private int size;

        int size() {
            return size;
        }

        // Rzutowanie jest bezpieczne: do items trafiają tylko wartości typu T.
        @SuppressWarnings("unchecked")
        T get(int index) {
            Objects.checkIndex(index, size);
            return (T) items[getCellIndex(index)];
        }

        T getFront() {
            return get(0);
        }

        T getBack() {
            return get(size - 1);
        }

        void pushBack(T value) {
            growIfFull();
            items[getCellIndex(size)] = value;
            size++;
        }

        void pushFront(T value) {
            growIfFull();
            // Krok w lewo zapisany tak, żeby reszta nie wyszła ujemna.
            head = getCellIndex(items.length - 1);
            items[head] = value;
            size++;
        }

        T popBack() {
            T value = getBack();
            size--;
            items[getCellIndex(size)] = null;
            return value;
        }

        T popFront() {
            T value = getFront();
            items[head] = null;
            head = getCellIndex(1);
            size--;
            return value;
        }

        private int getCellIndex(int index) {
            return (head + index) % items.length;
        }

        private void growIfFull() {
            if (size < items.length) {
                return;
            }
            // Kopiujemy według numerów, bo kolejka może być zawinięta.
            Object[] block = new Object[2 * size];
            for (int i = 0; i < size; i++) {
                block[i] = get(i);
            }
            items = block;
            head = 0;
        }
    }

    static void runCommand(Deque<Long> deque, Scanner input) {
        switch (input.next()) {
            case "push_front" -> deque.pushFront(input.nextLong());
            case "push_back" -> deque.pushBack(input.nextLong());
            case "pop_front" -> System.out.println(deque.popFront());
            case "pop_back" -> System.out.println(deque.popBack());
            case "front" -> System.out.println(deque.getFront());
            case "back" -> System.out.println(deque.getBack());
            case "get" -> System.out.println(deque.get(input.nextInt()));
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in).useLocale(Locale.ROOT);
        Deque<Long> deque = new Deque<>();
        int commandCount = input.nextInt();
        for (int i = 0; i < commandCount; i++) {
            try {
                runCommand(deque, input);
            } catch (IndexOutOfBoundsException e) {
                System.out.println("BRAK");
            }
        }
        StringJoiner line = new StringJoiner(" ");
        for (int i = 0; i < deque.size(); i++) {
            line.add(deque.get(i).toString());
        }
        System.out.println(line);
    }
}
