// Drzewo splay: zbiór, który każdy użyty klucz wynosi do korzenia.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.Deque;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final class SplayTree {
        private static final class Node {
            final long key;
            Node parent;
            Node left;
            Node right;

            Node(long key, Node parent) {
                this.key = key;
                this.parent = parent;
            }

            boolean isLeftChild() {
                return this == parent.left;
            }
        }

        private Node root;

        // Przebudowuje drzewo także wtedy, gdy klucza nie ma.
        boolean contains(long key) {
            if (root == null) {
                return false;
            }
            splayNode(findLastVisited(key));
            return root.key == key;
        }

        void insert(long key) {
            if (root == null) {
                root = new Node(key, null);
                return;
            }
            Node node = findLastVisited(key);
            if (key < node.key) {
                node.left = new Node(key, node);
                node = node.left;
            } else if (key > node.key) {
                node.right = new Node(key, node);
                node = node.right;
            }
            splayNode(node);
        }

        void remove(long key) {
            if (!contains(key)) {
                return;
            }
            // Wyszukiwanie wyniosło usuwany klucz do korzenia.
            Node right = root.right;
            if (root.left == null) {
                replaceNode(root, right);
                return;
            }
            replaceNode(root, root.left);
            // Szukanie usuniętego klucza kończy się w maksimum lewego drzewa.
            splayNode(findLastVisited(key));
            root.right = right;
            if (right != null) {
                right.parent = root;
            }
        }

        // Używa stosu, bo drzewo może być za wysokie na rekurencję.
        List<Long> listPreorder() {
            List<Long> keys = new ArrayList<>();
            Deque<Node> stack = new ArrayDeque<>();
            Node node = root;
            while (node != null) {
                keys.add(node.key);
                if (node.right != null) {
                    stack.push(node.right);
                }
                node = node.left != null ? node.left : stack.pollFirst();
            }
            return keys;
        }

        // Drzewo nie może być puste.
        private Node findLastVisited(long key) {
            Node node = root;
            while (key != node.key) {
                Node child = key < node.key ? node.left : node.right;
                if (child == null) {
                    break;
                }
                node = child;
            }
            return node;
        }

        private void replaceNode(Node node, Node replacement) {
            if (node.parent == null) {
                root = replacement;
            } else if (node.isLeftChild()) {
                node.parent.left = replacement;
            } else {
                node.parent.right = replacement;
            }
            if (replacement != null) {
                replacement.parent = node.parent;
            }
        }

        private void rotateUp(Node node) {
            Node parent = node.parent;
            if (node.isLeftChild()) {
                replaceNode(node, node.right);
                node.right = parent;
            } else {
                replaceNode(node, node.left);
                node.left = parent;
            }
            replaceNode(parent, node);
            parent.parent = node;
        }

        private void splayNode(Node node) {
            while (node.parent != null) {
                Node parent = node.parent;
                if (parent.parent != null) {
                    // Zig-zig zaczyna od rodzica: to skraca ścieżkę o połowę.
                    boolean isZigZig =
                        node.isLeftChild() == parent.isLeftChild();
                    rotateUp(isZigZig ? parent : node);
                }
                rotateUp(node);
            }
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int q = scanner.nextInt();
        SplayTree tree = new SplayTree();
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
