// Lista dwukierunkowa, cykliczna, z wartownikiem.
// Wejście: n i q, a potem q poleceń wstawiania i usuwania numerów od 1 do n.
// Wyjście: usunięte numery (lub BRAK), potem lista od przodu i od tyłu.
import java.util.HashMap;
import java.util.Map;
import java.util.Objects;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.function.Consumer;

public class Main {
    static class Node<T> {
        final T value;
        // Samotny węzeł, taki jak wartownik pustej listy, wskazuje na siebie.
        Node<T> previous = this;
        Node<T> next = this;

        Node(T value) {
            this.value = value;
        }
    }

    static class DoublyLinkedList<T> {
        private final Node<T> sentinel = new Node<>(null);

        boolean isEmpty() {
            return sentinel.next == sentinel;
        }

        Node<T> getFirst() {
            return isEmpty() ? null : sentinel.next;
        }

        Node<T> getLast() {
            return isEmpty() ? null : sentinel.previous;
        }

        Node<T> insertAfter(Node<T> previous, T value) {
            Node<T> node = new Node<>(value);
            node.previous = previous;
            node.next = previous.next;
            node.previous.next = node;
            node.next.previous = node;
            return node;
        }

        Node<T> insertBefore(Node<T> next, T value) {
            return insertAfter(next.previous, value);
        }

        Node<T> pushFront(T value) {
            return insertAfter(sentinel, value);
        }

        Node<T> pushBack(T value) {
            return insertBefore(sentinel, value);
        }

        // Węzeł musi należeć do listy.
        T remove(Node<T> node) {
            node.previous.next = node.next;
            node.next.previous = node.previous;
            return node.value;
        }

        // Zwraca pierwszy węzeł o podanej wartości albo null.
        Node<T> find(T value) {
            for (Node<T> v = sentinel.next; v != sentinel; v = v.next) {
                if (Objects.equals(v.value, value)) {
                    return v;
                }
            }
            return null;
        }

        void forEach(Consumer<T> action) {
            for (Node<T> v = sentinel.next; v != sentinel; v = v.next) {
                action.accept(v.value);
            }
        }

        void forEachReversed(Consumer<T> action) {
            for (Node<T> v = sentinel.previous; v != sentinel; v = v.previous) {
                action.accept(v.value);
            }
        }
    }

    static void runInsertion(DoublyLinkedList<Integer> list,
                             Map<Integer, Node<Integer>> nodes, String command,
                             Scanner input) {
        int number = input.nextInt();
        Node<Integer> node;
        if (command.equals("push_front")) {
            node = list.pushFront(number);
        } else if (command.equals("push_back")) {
            node = list.pushBack(number);
        } else if (command.equals("insert_after")) {
            node = list.insertAfter(nodes.get(number), input.nextInt());
        } else {
            node = list.insertBefore(nodes.get(number), input.nextInt());
        }
        nodes.put(node.value, node);
    }

    static void runRemoval(DoublyLinkedList<Integer> list,
                           Map<Integer, Node<Integer>> nodes,
                           Node<Integer> node) {
        if (node == null) {
            System.out.println("BRAK");
            return;
        }
        nodes.remove(node.value);
        System.out.println(list.remove(node));
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        int n = input.nextInt();
        int commandCount = input.nextInt();
        DoublyLinkedList<Integer> list = new DoublyLinkedList<>();
        // Numer prowadzi wprost do węzła, więc nie trzeba go szukać.
        Map<Integer, Node<Integer>> nodes = new HashMap<>(n);
        for (int i = 0; i < commandCount; i++) {
            String command = input.next();
            switch (command) {
                case "find" -> {
                    Node<Integer> node = list.find(input.nextInt());
                    System.out.println(node != null ? "TAK" : "NIE");
                }
                case "remove" -> {
                    runRemoval(list, nodes, nodes.get(input.nextInt()));
                }
                case "pop_front" -> runRemoval(list, nodes, list.getFirst());
                case "pop_back" -> runRemoval(list, nodes, list.getLast());
                default -> runInsertion(list, nodes, command, input);
            }
        }
        StringJoiner forward = new StringJoiner(" ");
        StringJoiner backward = new StringJoiner(" ");
        list.forEach(value -> forward.add(value.toString()));
        list.forEachReversed(value -> backward.add(value.toString()));
        System.out.println(forward);
        System.out.println(backward);
    }
}
