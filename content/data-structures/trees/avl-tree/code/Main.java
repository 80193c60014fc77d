// Drzewo AVL: zbiór liczb całkowitych równoważony rotacjami.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final class AvlTree {
        private static final class Node {
            long key;
            int height;
            Node left;
            Node right;

            Node(long key) {
                this.key = key;
            }
        }

        private Node root;

        boolean contains(long key) {
            Node node = root;
            while (node != null && node.key != key) {
                node = key < node.key ? node.left : node.right;
            }
            return node != null;
        }

        void insert(long key) {
            root = insertKey(root, key);
        }

        void remove(long key) {
            root = removeKey(root, key);
        }

        List<Long> listPreorder() {
            List<Long> keys = new ArrayList<>();
            collectKeys(root, keys);
            return keys;
        }

        private static int getHeight(Node node) {
            return node == null ? -1 : node.height;
        }

        private static int getBalance(Node node) {
            return getHeight(node.left) - getHeight(node.right);
        }

        private static void updateHeight(Node node) {
            node.height =
                1 + Math.max(getHeight(node.left), getHeight(node.right));
        }

        private static Node rotateLeft(Node node) {
            Node child = node.right;
            node.right = child.left;
            child.left = node;
            updateHeight(node);
            updateHeight(child);
            return child;
        }

        private static Node rotateRight(Node node) {
            Node child = node.left;
            node.left = child.right;
            child.right = node;
            updateHeight(node);
            updateHeight(child);
            return child;
        }

        // Zwraca nowy korzeń poddrzewa.
        private static Node rebalanceNode(Node node) {
            int balance = getBalance(node);
            if (balance > 1) {
                // Nadmiar po wewnętrznej stronie wymaga rotacji podwójnej.
                if (getBalance(node.left) < 0) {
                    node.left = rotateLeft(node.left);
                }
                return rotateRight(node);
            }
            if (balance < -1) {
                if (getBalance(node.right) > 0) {
                    node.right = rotateRight(node.right);
                }
                return rotateLeft(node);
            }
            updateHeight(node);
            return node;
        }

        private static Node insertKey(Node node, long key) {
            if (node == null) {
                return new Node(key);
            }
            if (key < node.key) {
                node.left = insertKey(node.left, key);
            } else if (key > node.key) {
                node.right = insertKey(node.right, key);
            }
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
            } else if (node.left != null && node.right != null) {
                // Klucz zastępujemy następnikiem, który nie ma lewego dziecka.
                Node successor = node.right;
                while (successor.left != null) {
                    successor = successor.left;
                }
                node.key = successor.key;
                node.right = removeKey(node.right, node.key);
            } else {
                return node.left != null ? node.left : node.right;
            }
            return rebalanceNode(node);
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
        AvlTree tree = new AvlTree();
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
        StringJoiner line = new StringJoiner(" ");
        for (long key : tree.listPreorder()) {
            line.add(Long.toString(key));
        }
        System.out.println(line);
    }
}
