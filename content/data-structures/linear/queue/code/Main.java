// Kolejka w buforze cyklicznym o stałej pojemności c.
// Wejście: c i q, a potem q poleceń: enqueue x, dequeue, front lub size.
// Wyjście: odpowiedzi; NIE przy pełnej kolejce, BRAK przy pustej.
import java.util.Locale;
import java.util.NoSuchElementException;
import java.util.Scanner;

public class Main {
    static class CircularQueue<T> {
        // Kolejka zaczyna się w head, a za ostatnią komórką wraca do pierwszej.
        private final Object[] items;
        private int head;
        private int size;

        CircularQueue(int capacity) {
            items = new Object[capacity];
        }

        int size() {
            return size;
        }

        // Zwraca false, gdy kolejka jest pełna.
        boolean enqueue(T value) {
            if (size == items.length) {
                return false;
            }
            items[(head + size) % items.length] = value;
            size++;
            return true;
        }

        // Rzutowanie jest bezpieczne: do items trafiają tylko wartości typu T.
        @SuppressWarnings("unchecked")
        T front() {
            if (size == 0) {
                throw new NoSuchElementException("queue is empty");
            }
            return (T) items[head];
        }

        T dequeue() {
            T value = front();
            // Bufor nie powinien trzymać w pamięci wydanego obiektu.
            items[head] = null;
            head = (head + 1) % items.length;
            size--;
            return value;
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in).useLocale(Locale.ROOT);
        CircularQueue<Long> queue = new CircularQueue<>(input.nextInt());
        int commandCount = input.nextInt();
        for (int i = 0; i < commandCount; i++) {
            String command = input.next();
            if (command.equals("enqueue")) {
                if (!queue.enqueue(input.nextLong())) {
                    System.out.println("NIE");
                }
            } else if (command.equals("size")) {
                System.out.println(queue.size());
            } else if (queue.size() == 0) {
                System.out.println("BRAK");
            } else if (command.equals("dequeue")) {
                System.out.println(queue.dequeue());
            } else {
                System.out.println(queue.front());
            }
        }
    }
}
