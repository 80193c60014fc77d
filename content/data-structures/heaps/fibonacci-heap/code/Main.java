// Kopiec Fibonacciego: kolejka priorytetowa z tanim zmniejszaniem klucza.
// Wejście: k, q, a potem q poleceń: push, pop, top, merge, decrease, remove.
// Wyjście: klucz i numer węzła albo BRAK dla każdego pop i top.
import java.util.ArrayList;
import java.util.HashMap;
import java.util.List;
import java.util.Locale;
import java.util.Map;
import java.util.NoSuchElementException;
import java.util.Scanner;

public class Main {
    static final class Node {
        long key;
        final int id;
        int degree;
        boolean isMarked;
        Node parent;
        Node child;
        // Sąsiedzi na cyklicznej liście korzeni albo rodzeństwa.
        Node previous = this;
        Node next = this;

        Node(long key, int id) {
            this.key = key;
            this.id = id;
        }

        // Wyjmuje węzeł z listy i zwraca jej resztę.
        Node unlink() {
            Node rest = next != this ? next : null;
            previous.next = next;
            next.previous = previous;
            previous = this;
            next = this;
            return rest;
        }
    }

    static final class FibonacciHeap {
        private Node minimum;

        boolean isEmpty() {
            return minimum == null;
        }

        Node top() {
            if (isEmpty()) {
                throw new NoSuchElementException("heap is empty");
            }
            return minimum;
        }

        Node push(long key, int id) {
            Node node = new Node(key, id);
            addRoots(node);
            return node;
        }

        Node pop() {
            Node node = top();
            remove(node);
            return node;
        }

        // Przejmuje korzenie drugiego kopca i zostawia go pustym.
        void merge(FibonacciHeap other) {
            if (other != this && !other.isEmpty()) {
                addRoots(other.minimum);
                other.minimum = null;
            }
        }

        // Klucz większy od obecnego niczego nie zmienia.
        void decreaseKey(Node node, long key) {
            node.key = Math.min(node.key, key);
            if (node.parent != null && node.key < node.parent.key) {
                cutNode(node);
            }
            if (node.key < minimum.key) {
                minimum = node;
            }
        }

        void remove(Node node) {
            cutNode(node);
            consolidateRoots(joinLists(node.unlink(), node.child));
        }

        private static Node joinLists(Node a, Node b) {
            if (a == null || b == null) {
                return a != null ? a : b;
            }
            Node last = b.previous;
            a.previous.next = b;
            b.previous = a.previous;
            last.next = a;
            a.previous = last;
            return a;
        }

        private static Node linkTrees(Node a, Node b) {
            Node root = b.key < a.key ? b : a;
            Node child = root == a ? b : a;
            child.parent = root;
            root.child = joinLists(root.child, child);
            root.degree++;
            return root;
        }

        // Dołącza listę korzeni, wskazaną przez najmniejszy z nich.
        private void addRoots(Node root) {
            minimum = joinLists(minimum, root);
            if (root.key < minimum.key) {
                minimum = root;
            }
        }

        private void consolidateRoots(Node roots) {
            Map<Integer, Node> treesByDegree = new HashMap<>();
            while (roots != null) {
                Node tree = roots;
                roots = tree.unlink();
                tree.parent = null;
                tree.isMarked = false;
                while (treesByDegree.containsKey(tree.degree)) {
                    tree = linkTrees(tree, treesByDegree.remove(tree.degree));
                }
                treesByDegree.put(tree.degree, tree);
            }
            minimum = null;
            treesByDegree.values().forEach(this::addRoots);
        }

        // Odcina węzeł oraz kolejnych zaznaczonych przodków.
        private void cutNode(Node node) {
            while (node.parent != null) {
                Node parent = node.parent;
                parent.child = node.unlink();
                parent.degree--;
                node.parent = null;
                node.isMarked = false;
                addRoots(node);
                if (!parent.isMarked) {
                    // Korzeni nie zaznaczamy.
                    parent.isMarked = parent.parent != null;
                    break;
                }
                node = parent;
            }
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        FibonacciHeap[] heaps = new FibonacciHeap[scanner.nextInt()];
        for (int i = 0; i < heaps.length; i++) {
            heaps[i] = new FibonacciHeap();
        }
        List<Node> nodes = new ArrayList<>();
        int q = scanner.nextInt();
        for (int i = 0; i < q; i++) {
            String command = scanner.next();
            FibonacciHeap heap = heaps[scanner.nextInt()];
            if (command.equals("push")) {
                nodes.add(heap.push(scanner.nextLong(), nodes.size()));
            } else if (command.equals("merge")) {
                heap.merge(heaps[scanner.nextInt()]);
            } else if (command.equals("decrease")) {
                Node node = nodes.get(scanner.nextInt());
                heap.decreaseKey(node, scanner.nextLong());
            } else if (command.equals("remove")) {
                heap.remove(nodes.get(scanner.nextInt()));
            } else if (heap.isEmpty()) {
                System.out.println("BRAK");
            } else {
                Node minimum = command.equals("pop") ? heap.pop() : heap.top();
                System.out.println(minimum.key + " " + minimum.id);
            }
        }
    }
}
