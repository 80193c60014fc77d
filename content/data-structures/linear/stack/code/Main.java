// Stos w tablicy, która po zapełnieniu podwaja długość.
// Wejście: q, a potem q poleceń: push x, pop, top lub size.
// Wyjście: odpowiedzi na pop, top i size; BRAK, gdy nie ma szczytu.
import java.util.Arrays;
import java.util.Locale;
import java.util.NoSuchElementException;
import java.util.Scanner;

public class Main {
    static class Stack<T> {
        private static final int INITIAL_CAPACITY = 4;

        private Object[] items = new Object[INITIAL_CAPACITY];
        private int size; // Zarazem indeks pierwszej wolnej komórki.

        int size() {
            return size;
        }

        void push(T value) {
            if (size == items.length) {
                items = Arrays.copyOf(items, 2 * size);
            }
            items[size] = value;
            size++;
        }

        // Rzutowanie jest bezpieczne: do items trafiają tylko wartości typu T.
        @SuppressWarnings("unchecked")
        T top() {
            if (size == 0) {
                throw new NoSuchElementException("stack is empty");
            }
            return (T) items[size - 1];
        }

        T pop() {
            T value = top();
            size--;
            // Pozostawiona referencja nie pozwoliłaby zwolnić obiektu.
            items[size] = null;
            return value;
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in).useLocale(Locale.ROOT);
        Stack<Long> stack = new Stack<>();
        int commandCount = input.nextInt();
        for (int i = 0; i < commandCount; i++) {
            String command = input.next();
            if (command.equals("push")) {
                stack.push(input.nextLong());
            } else if (command.equals("size")) {
                System.out.println(stack.size());
            } else if (stack.size() == 0) {
                System.out.println("BRAK");
            } else if (command.equals("pop")) {
                System.out.println(stack.pop());
            } else {
                System.out.println(stack.top());
            }
        }
    }
}
