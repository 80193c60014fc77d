// B-drzewo: zbiór liczb całkowitych z wieloma kluczami w węźle.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu poziomy drzewa.
import java.util.ArrayList;
import java.util.Collections;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    private static final class Node {
        final List<Long> keys = new ArrayList<>();
        final List<Node> children = new ArrayList<>();

        boolean isLeaf() {
            return children.isEmpty();
        }

        boolean hasKey(long key) {
            return Collections.binarySearch(keys, key) >= 0;
        }

        // Zwraca liczbę kluczy węzła mniejszych od key.
        int findIndex(long key) {
            int index = Collections.binarySearch(keys, key);
            return index >= 0 ? index : -index - 1;
        }

        long findMinimum() {
            return isLeaf() ? keys.get(0) : children.get(0).findMinimum();
        }

        long findMaximum() {
            return isLeaf() ? keys.get(keys.size() - 1)
                            : children.get(keys.size()).findMaximum();
        }

        void splitChild(int index) {
            Node child = children.get(index);
            int middle = child.keys.size() / 2;
            Node right = new Node();
            moveSuffix(child.keys, middle + 1, right.keys);
            if (!child.isLeaf()) {
                moveSuffix(child.children, middle + 1, right.children);
            }
            keys.add(index, child.keys.remove(middle));
            children.add(index + 1, right);
        }

        // Scala dzieci index i index + 1 z rozdzielającym je kluczem.
        void mergeChildren(int index) {
            Node left = children.get(index);
            Node right = children.remove(index + 1);
            left.keys.add(keys.remove(index));
            left.keys.addAll(right.keys);
            left.children.addAll(right.children);
        }

        void borrowFromLeft(int index) {
            Node child = children.get(index);
            Node sibling = children.get(index - 1);
            int keyCount = sibling.keys.size();
            child.keys.add(0, keys.get(index - 1));
            keys.set(index - 1, sibling.keys.remove(keyCount - 1));
            if (!sibling.isLeaf()) {
                child.children.add(0, sibling.children.remove(keyCount));
            }
        }

        void borrowFromRight(int index) {
            Node child = children.get(index);
            Node sibling = children.get(index + 1);
            child.keys.add(keys.get(index));
            keys.set(index, sibling.keys.remove(0));
            if (!sibling.isLeaf()) {
                child.children.add(sibling.children.remove(0));
            }
        }

        static <T> void moveSuffix(List<T> source, int start, List<T> target) {
            List<T> suffix = source.subList(start, source.size());
            target.addAll(suffix);
            suffix.clear();
        }
    }

    static final class BTree {
        private final int minDegree;
        private Node root = new Node();

        // Stopień minimalny musi wynosić co najmniej 2.
        BTree(int minDegree) {
            this.minDegree = minDegree;
        }

        boolean contains(long key) {
            Node node = root;
            while (!node.hasKey(key)) {
                if (node.isLeaf()) {
                    return false;
                }
                node = node.children.get(node.findIndex(key));
            }
            return true;
        }

        void insert(long key) {
            if (contains(key)) {
                return;
            }
            if (isFull(root)) {
                Node newRoot = new Node();
                newRoot.children.add(root);
                root = newRoot;
                root.splitChild(0);
            }
            // Niezmiennik: node nie jest pełny.
            Node node = root;
            while (!node.isLeaf()) {
                int index = node.findIndex(key);
                if (isFull(node.children.get(index))) {
                    node.splitChild(index);
                    index = node.findIndex(key);
                }
                node = node.children.get(index);
            }
            node.keys.add(node.findIndex(key), key);
        }

        void remove(long key) {
            // Niezmiennik: node jest korzeniem albo może stracić klucz.
            Node node = root;
            while (!node.isLeaf()) {
                int index = node.findIndex(key);
                if (!node.hasKey(key)) {
                    index = fillChild(node, index);
                } else if (hasSpareKey(node.children.get(index))) {
                    // Dalej usuwamy już klucz, który zajął miejsce szukanego.
                    key = node.children.get(index).findMaximum();
                    node.keys.set(index, key);
                } else if (hasSpareKey(node.children.get(index + 1))) {
                    key = node.children.get(index + 1).findMinimum();
                    node.keys.set(index, key);
                    index++;
                } else {
                    node.mergeChildren(index);
                }
                node = node.children.get(index);
            }
            node.keys.remove(Long.valueOf(key));
            if (root.children.size() == 1) {
                root = root.children.get(0);
            }
        }

        List<List<List<Long>>> listLevels() {
            List<List<List<Long>>> levels = new ArrayList<>();
            List<Node> nodes = List.of(root);
            while (!nodes.isEmpty()) {
                List<List<Long>> level = new ArrayList<>();
                List<Node> children = new ArrayList<>();
                for (Node node : nodes) {
                    level.add(List.copyOf(node.keys));
                    children.addAll(node.children);
                }
                levels.add(level);
                nodes = children;
            }
            return levels;
        }

        private boolean isFull(Node node) {
            return node.keys.size() == 2 * minDegree - 1;
        }

        private boolean hasSpareKey(Node node) {
            return node.keys.size() >= minDegree;
        }

        // Zapewnia dziecku zapasowy klucz i zwraca jego nowy indeks.
        private int fillChild(Node parent, int index) {
            List<Node> children = parent.children;
            if (hasSpareKey(children.get(index))) {
                return index;
            }
            boolean hasRight = index < parent.keys.size();
            if (index > 0 && hasSpareKey(children.get(index - 1))) {
                parent.borrowFromLeft(index);
            } else if (hasRight && hasSpareKey(children.get(index + 1))) {
                parent.borrowFromRight(index);
            } else {
                index = hasRight ? index : index - 1;
                parent.mergeChildren(index);
            }
            return index;
        }
    }

    static String formatKeys(List<Long> keys) {
        StringJoiner text = new StringJoiner(" ", "[", "]");
        keys.forEach(key -> text.add(key.toString()));
        return text.toString();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int q = scanner.nextInt();
        BTree tree = new BTree(2);
        for (int i = 0; i < q; i++) {
            String command = scanner.next();
            long key = scanner.nextLong();
            if (command.equals("+")) {
                tree.insert(key);
            } else if (command.equals("-")) {
                tree.remove(key);
            } else {
                System.out.println(tree.contains(key) ? "TAK" : "NIE");
            }
        }
        for (List<List<Long>> level : tree.listLevels()) {
            List<String> labels = level.stream().map(Main::formatKeys).toList();
            System.out.println(String.join(" ", labels));
        }
    }
}
