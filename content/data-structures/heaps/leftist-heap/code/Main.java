// Kopiec lewicowy: kolejka priorytetowa ze scalaniem w czasie O(log n).
// Wejście: k, q, a potem q poleceń: push a x, pop a, top a, merge a b.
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
