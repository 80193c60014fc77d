// Binarne drzewo poszukiwań: uporządkowany zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń + x, - x, ? x, > x albo < x.
// Wyjście: odpowiedź na każde pytanie, na końcu klucze w preorder.
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.Deque;
import java.util.List;
import java.util.Locale;
import java.util.OptionalLong;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final class BinarySearchTree {
        private static final class Node {
            long key;
            Node left;
            Node right;

            Node(long key) {
                this.key = key;
            }
        }

        // Miejsce, w którym klucz jest albo powinien się znaleźć.
        private record Position(Node parent, Node node) {}

        private Node root;

        boolean contains(long key) {
            return findPosition(key).node() != null;
        }

        void insert(long key) {
            Position position = findPosition(key);
            if (position.node() == null) {
                setLink(position.parent(), key, new Node(key));
            }
        }

        void remove(long key) {
            Position position = findPosition(key);
            Node node = position.node();
            if (node == null) {
                return;
            }
            if (node.left == null || node.right == null) {
                Node child = node.left != null ? node.left : node.right;
                setLink(position.parent(), key, child);
                return;
            }
            // Wytniemy węzeł następnika, bo ten nie ma lewego dziecka.
            Node parent = node;
            Node successor = node.right;
            while (successor.left != null) {
                parent = successor;
                successor = successor.left;
            }
            setLink(parent, successor.key, successor.right);
            node.key = successor.key;
        }

        OptionalLong findSuccessor(long key) {
            OptionalLong candidate = OptionalLong.empty();
            Node node = root;
            while (node != null) {
                if (node.key > key) {
                    candidate = OptionalLong.of(node.key);
                    node = node.left;
                } else {
                    node = node.right;
                }
            }
            return candidate;
        }

        OptionalLong findPredecessor(long key) {
            OptionalLong candidate = OptionalLong.empty();
            Node node = root;
            while (node != null) {
                if (node.key < key) {
                    candidate = OptionalLong.of(node.key);
                    node = node.right;
                } else {
                    node = node.left;
                }
            }
            return candidate;
        }

        // Drzewo bywa ścieżką, więc zamiast rekurencji używamy stosu.
        List<Long> listPreorder() {
            List<Long> keys = new ArrayList<>();
            Deque<Node> stack = new ArrayDeque<>();
            if (root != null) {
                stack.push(root);
            }
            while (!stack.isEmpty()) {
                Node node = stack.pop();
                keys.add(node.key);
                if (node.right != null) {
                    stack.push(node.right);
                }
                if (node.left != null) {
                    stack.push(node.left);
                }
            }
            return keys;
        }

        private Position findPosition(long key) {
            Node parent = null;
            Node node = root;
            while (node != null && node.key != key) {
                parent = node;
                node = key < node.key ? node.left : node.right;
            }
            return new Position(parent, node);
        }

        // Podpina dziecko po tej stronie rodzica, po której leży klucz.
        private void setLink(Node parent, long key, Node child) {
            if (parent == null) {
                root = child;
            } else if (key < parent.key) {
                parent.left = child;
            } else {
                parent.right = child;
            }
        }
    }

    private static String formatKey(OptionalLong key) {
        return key.isPresent() ? Long.toString(key.getAsLong()) : "BRAK";
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int q = scanner.nextInt();
        BinarySearchTree tree = new BinarySearchTree();
        StringJoiner lines = new StringJoiner("\n");
        for (int i = 0; i < q; i++) {
            String command = scanner.next();
            long key = scanner.nextLong();
            switch (command) {
                case "+" -> tree.insert(key);
                case "-" -> tree.remove(key);
                case ">" -> lines.add(formatKey(tree.findSuccessor(key)));
                case "<" -> lines.add(formatKey(tree.findPredecessor(key)));
                default -> lines.add(tree.contains(key) ? "TAK" : "NIE");
            }
        }
        StringJoiner preorder = new StringJoiner(" ");
        for (long key : tree.listPreorder()) {
            preorder.add(Long.toString(key));
        }
        lines.add(preorder.toString());
        System.out.println(lines);
    }
}
