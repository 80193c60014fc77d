// Drzewiec: drzewo poszukiwań, które jest kopcem losowych priorytetów.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final class Treap {
        private static final long MULTIPLIER = 48271;
        private static final long MODULUS = 2147483647;

        private static final class Node {
            final long key;
            final long priority;
            Node left;
            Node right;

            Node(long key, long priority) {
                this.key = key;
                this.priority = priority;
            }
        }

        private record Split(Node left, Node right) {}

        private Node root;
        private long randomState;

        // Ziarno musi być liczbą od 1 do MODULUS - 1.
        Treap(long seed) {
            randomState = seed;
        }

        boolean contains(long key) {
            Node node = root;
            while (node != null && node.key != key) {
                node = key < node.key ? node.left : node.right;
            }
            return node != null;
        }

        void insert(long key) {
            if (contains(key)) {
                return;
            }
            Split split = splitTree(root, key);
            Node node = new Node(key, generatePriority());
            root = mergeTrees(mergeTrees(split.left(), node), split.right());
        }

        void remove(long key) {
            root = removeKey(root, key);
        }

        List<Long> listPreorder() {
            List<Long> keys = new ArrayList<>();
            collectKeys(root, keys);
            return keys;
        }

        private long generatePriority() {
            randomState = randomState * MULTIPLIER % MODULUS;
            return randomState;
        }

        // Zwraca drzewo kluczy mniejszych od key i drzewo pozostałych.
        private static Split splitTree(Node node, long key) {
            if (node == null) {
                return new Split(null, null);
            }
            if (node.key < key) {
                Split split = splitTree(node.right, key);
                node.right = split.left();
                return new Split(node, split.right());
            }
            Split split = splitTree(node.left, key);
            node.left = split.right();
            return new Split(split.left(), node);
        }

        // Każdy klucz z left musi być mniejszy od każdego klucza z right.
        private static Node mergeTrees(Node left, Node right) {
            if (left == null || right == null) {
                return left != null ? left : right;
            }
            if (left.priority > right.priority) {
                left.right = mergeTrees(left.right, right);
                return left;
            }
            right.left = mergeTrees(left, right.left);
            return right;
        }

        private static Node removeKey(Node node, long key) {
            if (node == null) {
                return null;
            }
            if (key == node.key) {
                return mergeTrees(node.left, node.right);
            }
            if (key < node.key) {
                node.left = removeKey(node.left, key);
            } else {
                node.right = removeKey(node.right, key);
            }
            return node;
        }

        private static void collectKeys(Node node, List<Long> keys) {
            if (node != null) {
                keys.add(node.key);
                collectKeys(node.left, keys);
                collectKeys(node.right, keys);
            }
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int q = scanner.nextInt();
        Treap treap = new Treap(123456789);
        for (int i = 0; i < q; i++) {
            String command = scanner.next();
            long key = scanner.nextLong();
            if (command.equals("+")) {
                treap.insert(key);
            } else if (command.equals("-")) {
                treap.remove(key);
            } else {
                System.out.println(treap.contains(key) ? "TAK" : "NIE");
            }
        }
        StringJoiner line = new StringJoiner(" ");
        for (long key : treap.listPreorder()) {
            line.add(Long.toString(key));
        }
        System.out.println(line);
    }
}
