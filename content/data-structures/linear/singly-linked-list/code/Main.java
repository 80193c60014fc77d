// Lista jednokierunkowa ze wskaźnikami na głowę i ogon.
// Wejście: q, a potem q poleceń, każde w osobnym wierszu.
// Wyjście: odpowiedzi na polecenia, a na końcu lista od głowy do ogona.
import java.util.Locale;
import java.util.NoSuchElementException;
import java.util.Objects;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.function.Consumer;

public class Main {
    static class Node<T> {
        final T value;
        Node<T> next;

        Node(T value, Node<T> next) {
            this.value = value;
            this.next = next;
        }
    }

    static class SinglyLinkedList<T> {
        private Node<T> head;
        private Node<T> tail;

        boolean isEmpty() {
            return head == null;
        }

        void pushFront(T value) {
            head = new Node<>(value, head);
            if (tail == null) {
                tail = head;
            }
        }

        void pushBack(T value) {
            if (tail == null) {
                pushFront(value);
            } else {
                insertAfter(tail, value);
            }
        }

        void insertAfter(Node<T> previous, T value) {
            previous.next = new Node<>(value, previous.next);
            if (tail == previous) {
                tail = previous.next;
            }
        }

        // Zwraca pierwszy węzeł o podanej wartości albo null.
        Node<T> find(T value) {
            Node<T> node = head;
            while (node != null && !Objects.equals(node.value, value)) {
                node = node.next;
            }
            return node;
        }

        T popFront() {
            if (isEmpty()) {
                throw new NoSuchElementException("list is empty");
            }
            T value = head.value;
            unlinkNode(null, head);
            return value;
        }

        boolean remove(T value) {
            Node<T> previous = null;
            for (Node<T> node = head; node != null; node = node.next) {
                if (Objects.equals(node.value, value)) {
                    unlinkNode(previous, node);
                    return true;
                }
                previous = node;
            }
            return false;
        }

        void reverse() {
            // Od previous zaczyna się część odwrócona, a od node nietknięta.
            Node<T> previous = null;
            Node<T> node = head;
            while (node != null) {
                Node<T> next = node.next;
                node.next = previous;
                previous = node;
                node = next;
            }
            tail = head;
            head = previous;
        }

        void forEach(Consumer<T> action) {
            for (Node<T> node = head; node != null; node = node.next) {
                action.accept(node.value);
            }
        }

        // Głowa nie ma poprzednika, więc dla niej previous to null.
        private void unlinkNode(Node<T> previous, Node<T> node) {
            if (previous == null) {
                head = node.next;
            } else {
                previous.next = node.next;
            }
            if (tail == node) {
                tail = previous;
            }
        }
    }

    static void runCommand(SinglyLinkedList<Long> list, Scanner input) {
        switch (input.next()) {
            case "push_front" -> list.pushFront(input.nextLong());
            case "push_back" -> list.pushBack(input.nextLong());
            case "insert_after" -> {
                Node<Long> previous = list.find(input.nextLong());
                long value = input.nextLong();
                if (previous == null) {
                    System.out.println("BRAK");
                } else {
                    list.insertAfter(previous, value);
                }
            }
            case "pop_front" -> {
                System.out.println(list.isEmpty() ? "BRAK" : list.popFront());
            }
            case "remove" -> {
                if (!list.remove(input.nextLong())) {
                    System.out.println("BRAK");
                }
            }
            case "find" -> {
                Node<Long> node = list.find(input.nextLong());
                System.out.println(node != null ? "TAK" : "NIE");
            }
            case "reverse" -> list.reverse();
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in).useLocale(Locale.ROOT);
        SinglyLinkedList<Long> list = new SinglyLinkedList<>();
        int commandCount = input.nextInt();
        for (int i = 0; i < commandCount; i++) {
            runCommand(list, input);
        }
        StringJoiner line = new StringJoiner(" ");
        list.forEach(value -> line.add(value.toString()));
        System.out.println(line);
    }
}
