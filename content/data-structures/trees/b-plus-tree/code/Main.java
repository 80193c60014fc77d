// B+ drzewo: zbiór liczb całkowitych trzymanych w połączonych liściach.
// Wejście: q, a potem q poleceń + x, - x, ? x albo P a b.
// Wyjście: TAK lub NIE dla ?, klucze z [a, b] dla P, na końcu poziomy drzewa.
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
        Node nextLeaf;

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

        // Klucz równy separatorowi leży na prawo od niego.
        int findChildIndex(long key) {
            int index = Collections.binarySearch(keys, key);
            return index >= 0 ? index + 1 : -index - 1;
        }

        void splitChild(int index) {
            Node child = children.get(index);
            int middle = child.keys.size() / 2;
            Node right = new Node();
            keys.add(index, child.keys.get(middle));
            children.add(index + 1, right);
            moveSuffix(child.keys, middle, right.keys);
            if (child.isLeaf()) {
                right.nextLeaf = child.nextLeaf;
                child.nextLeaf = right;
            } else {
                // Tylko liść zachowuje klucz, który trafił do rodzica.
                right.keys.remove(0);
                moveSuffix(child.children, middle + 1, right.children);
            }
        }

        // Scala dzieci index i index + 1.
        void mergeChildren(int index) {
            Node left = children.get(index);
            Node right = children.remove(index + 1);
            long separator = keys.remove(index);
            if (!left.isLeaf()) {
                left.keys.add(separator);
            }
            left.keys.addAll(right.keys);
            left.children.addAll(right.children);
            left.nextLeaf = right.nextLeaf;
        }

        static <T> void moveSuffix(List<T> source, int start, List<T> target) {
            List<T> suffix = source.subList(start, source.size());
            target.addAll(suffix);
            suffix.clear();
        }
    }

    static final class BPlusTree {
        private final int order;
        private Node root = new Node();

        // Węzeł inny niż korzeń ma od order do 2 * order kluczy.
        BPlusTree(int order) {
            this.order = order;
        }

        boolean contains(long key) {
            return findLeaf(key).hasKey(key);
        }

        // Zwraca rosnąco klucze od low do high włącznie.
        List<Long> findRange(long low, long high) {
            List<Long> range = new ArrayList<>();
            for (Node leaf = findLeaf(low); leaf != null;
                 leaf = leaf.nextLeaf) {
                for (int i = leaf.findIndex(low); i < leaf.keys.size(); i++) {
                    if (leaf.keys.get(i) > high) {
                        return range;
                    }
                    range.add(leaf.keys.get(i));
                }
            }
            return range;
        }

        void insert(long key) {
            insertIntoSubtree(root, key);
            if (isOverfull(root)) {
                Node newRoot = new Node();
                newRoot.children.add(root);
                root = newRoot;
                root.splitChild(0);
            }
        }

        void remove(long key) {
            removeFromSubtree(root, key);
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

        private boolean isOverfull(Node node) {
            return node.keys.size() > 2 * order;
        }

        private Node findLeaf(long key) {
            Node node = root;
            while (!node.isLeaf()) {
                node = node.children.get(node.findChildIndex(key));
            }
            return node;
        }

        private void insertIntoSubtree(Node node, long key) {
            if (!node.isLeaf()) {
                int index = node.findChildIndex(key);
                insertIntoSubtree(node.children.get(index), key);
                if (isOverfull(node.children.get(index))) {
                    node.splitChild(index);
                }
            } else if (!node.hasKey(key)) {
                node.keys.add(node.findIndex(key), key);
            }
        }

        private void removeFromSubtree(Node node, long key) {
            if (node.isLeaf()) {
                node.keys.remove(Long.valueOf(key));
                return;
            }
            int index = node.findChildIndex(key);
            removeFromSubtree(node.children.get(index), key);
            if (node.children.get(index).keys.size() < order) {
                // Scalenie i ponowny podział wyrównują węzeł z bratem.
                int leftIndex = Math.max(index - 1, 0);
                node.mergeChildren(leftIndex);
                if (isOverfull(node.children.get(leftIndex))) {
                    node.splitChild(leftIndex);
                }
            }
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
        BPlusTree tree = new BPlusTree(2);
        for (int i = 0; i < q; i++) {
            String command = scanner.next();
            long key = scanner.nextLong();
            if (command.equals("+")) {
                tree.insert(key);
            } else if (command.equals("-")) {
                tree.remove(key);
            } else if (command.equals("?")) {
                System.out.println(tree.contains(key) ? "TAK" : "NIE");
            } else {
                long high = scanner.nextLong();
                System.out.println(formatKeys(tree.findRange(key, high)));
            }
        }
        for (List<List<Long>> level : tree.listLevels()) {
            List<String> labels = level.stream().map(Main::formatKeys).toList();
            System.out.println(String.join(" ", labels));
        }
    }
}
