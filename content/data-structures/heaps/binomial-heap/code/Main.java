// Kopiec dwumianowy: kolejka priorytetowa z drzew o różnych stopniach.
// Wejście: k, q, a potem q poleceń: push, pop, top, merge, decrease, remove.
// Wyjście: klucz i numer elementu albo BRAK dla każdego pop i top.
import java.util.ArrayList;
import java.util.Collections;
import java.util.Comparator;
import java.util.HashMap;
import java.util.List;
import java.util.Locale;
import java.util.Map;
import java.util.Scanner;

public class Main {
    // Element zmienia węzły, więc pamięta, w którym się teraz znajduje.
    static final class Item {
        long key;
        final int id;
        Node node;

        Item(long key, int id) {
            this.key = key;
            this.id = id;
        }
    }

    static final class Node {
        Item item;
        Node parent;
        final List<Node> children = new ArrayList<>();

        int getDegree() {
            return children.size();
        }

        void assignItem(Item item) {
            this.item = item;
            item.node = this;
        }
    }

    static final class BinomialHeap {
        private static final Comparator<Node> KEY_ORDER =
            Comparator.comparingLong(node -> node.item.key);

        private final Map<Integer, Node> treesByDegree = new HashMap<>();

        boolean isEmpty() {
            return treesByDegree.isEmpty();
        }

        // Dla pustego kopca zgłasza `NoSuchElementException`.
        Item top() {
            return Collections.min(treesByDegree.values(), KEY_ORDER).item;
        }

        Item push(long key, int id) {
            Item item = new Item(key, id);
            Node node = new Node();
            node.assignItem(item);
            addTree(node);
            return item;
        }

        Item pop() {
            Item minimum = top();
            remove(minimum);
            return minimum;
        }

        // Przejmuje drzewa drugiego kopca i zostawia go pustym.
        void merge(BinomialHeap other) {
            List<Node> trees = List.copyOf(other.treesByDegree.values());
            other.treesByDegree.clear();
            trees.forEach(this::addTree);
        }

        // Klucz większy od obecnego niczego nie zmienia.
        void decreaseKey(Item item, long key) {
            if (key >= item.key) {
                return;
            }
            item.key = key;
            Node parent = item.node.parent;
            while (parent != null && key < parent.item.key) {
                swapWithParent(item);
                parent = parent.parent;
            }
        }

        void remove(Item item) {
            while (item.node.parent != null) {
                swapWithParent(item);
            }
            treesByDegree.remove(item.node.getDegree());
            for (Node child : item.node.children) {
                child.parent = null;
                addTree(child);
            }
        }

        private void addTree(Node tree) {
            // Zajęte miejsce daje przeniesienie, jak w dodawaniu dwójkowym.
            while (treesByDegree.containsKey(tree.getDegree())) {
                tree = linkTrees(tree, treesByDegree.remove(tree.getDegree()));
            }
            treesByDegree.put(tree.getDegree(), tree);
        }

        private static Node linkTrees(Node a, Node b) {
            Node root = b.item.key < a.item.key ? b : a;
            Node child = root == a ? b : a;
            child.parent = root;
            root.children.add(child);
            return root;
        }

        private static void swapWithParent(Item item) {
            Node parent = item.node.parent;
            item.node.assignItem(parent.item);
            parent.assignItem(item);
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        BinomialHeap[] heaps = new BinomialHeap[scanner.nextInt()];
        for (int i = 0; i < heaps.length; i++) {
            heaps[i] = new BinomialHeap();
        }
        List<Item> items = new ArrayList<>();
        int q = scanner.nextInt();
        for (int i = 0; i < q; i++) {
            String command = scanner.next();
            BinomialHeap heap = heaps[scanner.nextInt()];
            if (command.equals("push")) {
                items.add(heap.push(scanner.nextLong(), items.size()));
            } else if (command.equals("merge")) {
                heap.merge(heaps[scanner.nextInt()]);
            } else if (command.equals("decrease")) {
                Item item = items.get(scanner.nextInt());
                heap.decreaseKey(item, scanner.nextLong());
            } else if (command.equals("remove")) {
                heap.remove(items.get(scanner.nextInt()));
            } else if (heap.isEmpty()) {
                System.out.println("BRAK");
            } else {
                Item minimum = command.equals("pop") ? heap.pop() : heap.top();
                System.out.println(minimum.key + " " + minimum.id);
            }
        }
    }
}
