// Drzewo statystyk pozycyjnych, równoważone według rozmiarów poddrzew.
// Wejście: q, a potem q poleceń: insert x, remove x, select k lub rank x.
// Wyjście: klucz o indeksie k (lub BRAK); liczba kluczy mniejszych od x.
import java.util.Locale;
import java.util.OptionalLong;
import java.util.Scanner;

public class Main {
    static class OrderStatisticTree {
        // Dla tych stałych jedna rotacja, zwykła lub podwójna, naprawia węzeł.
        private static final int MAX_WEIGHT_RATIO = 3;
        private static final int DOUBLE_ROTATION_RATIO = 2;

        private static class Node {
            long key;
            int size = 1;
            Node left;
            Node right;

            Node(long key) {
                this.key = key;
            }
        }

        private Node root;

        void insert(long key) {
            root = insertKey(root, key);
        }

        // Usuwa jedno wystąpienie klucza, jeśli istnieje.
        void remove(long key) {
            root = removeKey(root, key);
        }

        // Najmniejszy klucz ma indeks 0.
        OptionalLong selectKey(long index) {
            Node node = root;
            while (node != null) {
                int leftSize = getSize(node.left);
                if (index == leftSize) {
                    return OptionalLong.of(node.key);
                }
                if (index < leftSize) {
                    node = node.left;
                } else {
                    index -= leftSize + 1;
                    node = node.right;
                }
            }
            return OptionalLong.empty();
        }

        // Zwraca liczbę kluczy mniejszych od key.
        int getRank(long key) {
            int rank = 0;
            Node node = root;
            while (node != null) {
                if (key <= node.key) {
                    node = node.left;
                } else {
                    rank += getSize(node.left) + 1;
                    node = node.right;
                }
            }
            return rank;
        }

        private static int getSize(Node node) {
            return node == null ? 0 : node.size;
        }

        private static int getWeight(Node node) {
            return getSize(node) + 1;
        }

        private static void updateSize(Node node) {
            node.size = getSize(node.left) + 1 + getSize(node.right);
        }

        private static Node rotateLeft(Node node) {
            Node child = node.right;
            node.right = child.left;
            child.left = node;
            // Rozmiar child zależy od rozmiaru node, stąd ta kolejność.
            updateSize(node);
            updateSize(child);
            return child;
        }

        private static Node rotateRight(Node node) {
            Node child = node.left;
            node.left = child.right;
            child.right = node;
            updateSize(node);
            updateSize(child);
            return child;
        }

        private static boolean needsDoubleRotation(Node inner, Node outer) {
            return getWeight(inner) >= DOUBLE_ROTATION_RATIO * getWeight(outer);
        }

        // Przelicza rozmiar i zwraca nowy korzeń poddrzewa.
        private static Node rebalanceNode(Node node) {
            int leftWeight = getWeight(node.left);
            int rightWeight = getWeight(node.right);
            if (leftWeight > MAX_WEIGHT_RATIO * rightWeight) {
                if (needsDoubleRotation(node.left.right, node.left.left)) {
                    node.left = rotateLeft(node.left);
                }
                return rotateRight(node);
            }
            if (rightWeight > MAX_WEIGHT_RATIO * leftWeight) {
                if (needsDoubleRotation(node.right.left, node.right.right)) {
                    node.right = rotateRight(node.right);
                }
                return rotateLeft(node);
            }
            updateSize(node);
            return node;
        }

        private static Node insertKey(Node node, long key) {
            if (node == null) {
                return new Node(key);
            }
            if (key < node.key) {
                node.left = insertKey(node.left, key);
            } else {
                node.right = insertKey(node.right, key);
            }
            return rebalanceNode(node);
        }

        private static long findMinimum(Node node) {
            return node.left == null ? node.key : findMinimum(node.left);
        }

        private static Node removeMinimum(Node node) {
            if (node.left == null) {
                return node.right;
            }
            node.left = removeMinimum(node.left);
            return rebalanceNode(node);
        }

        private static Node removeKey(Node node, long key) {
            if (node == null) {
                return null;
            }
            if (key < node.key) {
                node.left = removeKey(node.left, key);
            } else if (key > node.key) {
                node.right = removeKey(node.right, key);
            } else if (node.right == null) {
                return node.left;
            } else {
                // Miejsce usuwanego klucza zajmuje jego następnik.
                node.key = findMinimum(node.right);
                node.right = removeMinimum(node.right);
            }
            return rebalanceNode(node);
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in).useLocale(Locale.ROOT);
        int q = input.nextInt();
        OrderStatisticTree tree = new OrderStatisticTree();
        for (int i = 0; i < q; i++) {
            String command = input.next();
            long value = input.nextLong();
            if (command.equals("insert")) {
                tree.insert(value);
            } else if (command.equals("remove")) {
                tree.remove(value);
            } else if (command.equals("rank")) {
                System.out.println(tree.getRank(value));
            } else {
                OptionalLong key = tree.selectKey(value);
                System.out.println(key.isPresent() ? key.getAsLong() : "BRAK");
            }
        }
    }
}
