// Kopiec lewicowy: kolejka priorytetowa ze scalaniem w czasie O(log n).
// Wejście: k, q, a potem q poleceń: push, push_all, pop, top, merge.
// Wyjście: minimum kopca albo BRAK dla każdego pop i top.
import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import java.util.NoSuchElementException;
import java.util.Scanner;

public class Main {
    static final class LeftistHeap<T extends Comparable<T>> {
        private static final class Node<T> {
            final T key;
            int rank = 1; // Liczba węzłów na prawej ścieżce.
            Node<T> left;
            Node<T> right;

            Node(T key) {
                this.key = key;
            }
        }

        private Node<T> root;

        boolean isEmpty() {
            return root == null;
        }

        T top() {
            if (isEmpty()) {
                throw new NoSuchElementException("heap is empty");
            }
            return root.key;
        }

        void push(T key) {
            root = mergeTrees(root, new Node<>(key));
        }

        void pushAll(T[] keys) {
            root = mergeTrees(root, buildTree(keys, 0, keys.length));
        }

        T pop() {
            T minimum = top();
            root = mergeTrees(root.left, root.right);
            return minimum;
        }

        // Przejmuje węzły drugiego kopca i zostawia go pustym.
        void merge(LeftistHeap<T> other) {
            if (other != this) {
                root = mergeTrees(root, other.root);
                other.root = null;
            }
        }

        private int getRank(Node<T> node) {
            return node == null ? 0 : node.rank;
        }

        private Node<T> mergeTrees(Node<T> a, Node<T> b) {
            if (a == null || b == null) {
                return a != null ? a : b;
            }
            if (b.key.compareTo(a.key) < 0) {
                return mergeTrees(b, a);
            }
            a.right = mergeTrees(a.right, b);
            // Krótsza droga do wolnego miejsca musi prowadzić w prawo.
            if (getRank(a.left) < getRank(a.right)) {
                Node<T> child = a.left;
                a.left = a.right;
                a.right = child;
            }
            a.rank = getRank(a.right) + 1;
            return a;
        }

        // Buduje kopiec z kluczy o indeksach [start, end) w czasie liniowym.
        private Node<T> buildTree(T[] keys, int start, int end) {
            if (start == end) {
                return null;
            }
            if (end - start == 1) {
                return new Node<>(keys[start]);
            }
            int middle = (start + end) / 2;
            return mergeTrees(buildTree(keys, start, middle),
                              buildTree(keys, middle, end));
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int k = scanner.nextInt();
        int q = scanner.nextInt();
        List<LeftistHeap<Long>> heaps = new ArrayList<>();
        for (int i = 0; i < k; i++) {
            heaps.add(new LeftistHeap<>());
        }
        for (int i = 0; i < q; i++) {
            String command = scanner.next();
            LeftistHeap<Long> heap = heaps.get(scanner.nextInt());
            if (command.equals("push")) {
                heap.push(scanner.nextLong());
            } else if (command.equals("push_all")) {
                Long[] keys = new Long[scanner.nextInt()];
                for (int j = 0; j < keys.length; j++) {
                    keys[j] = scanner.nextLong();
                }
                heap.pushAll(keys);
            } else if (command.equals("merge")) {
                heap.merge(heaps.get(scanner.nextInt()));
            } else if (heap.isEmpty()) {
                System.out.println("BRAK");
            } else if (command.equals("pop")) {
                System.out.println(heap.pop());
            } else {
                System.out.println(heap.top());
            }
        }
    }
}
