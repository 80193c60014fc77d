// Drzewo czerwono-czarne: uporządkowany zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla pytań, potem klucze w preorder (czerwone z *).
import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final class RedBlackTree {
        record Entry(long key, boolean red) {}

        private static final class Node {
            long key;
            boolean red = true;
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

            Node getSibling() {
                return isLeftChild() ? parent.right : parent.left;
            }
        }

        private Node root;

        boolean contains(long key) {
            return findNode(key) != null;
        }

        void insert(long key) {
            Node parent = null;
            Node node = root;
            while (node != null) {
                if (key == node.key) {
                    return;
                }
                parent = node;
                node = key < node.key ? node.left : node.right;
            }
            Node leaf = new Node(key, parent);
            if (parent == null) {
                root = leaf;
            } else if (key < parent.key) {
                parent.left = leaf;
            } else {
                parent.right = leaf;
            }
            fixInsertion(leaf);
        }

        void remove(long key) {
            Node node = findNode(key);
            if (node == null) {
                return;
            }
            if (node.left != null && node.right != null) {
                Node successor = node.right;
                while (successor.left != null) {
                    successor = successor.left;
                }
                node.key = successor.key;
                node = successor;
            }
            Node child = node.left != null ? node.left : node.right;
            if (child != null) {
                child.red = false;
            } else {
                // Liść odcinamy po naprawie, aby mogła znaleźć jego brata.
                fixRemoval(node);
            }
            replaceNode(node, child);
        }

        List<Entry> listPreorder() {
            List<Entry> entries = new ArrayList<>();
            collectEntries(root, entries);
            return entries;
        }

        private static boolean isRed(Node node) {
            return node != null && node.red;
        }

        private Node findNode(long key) {
            Node node = root;
            while (node != null && node.key != key) {
                node = key < node.key ? node.left : node.right;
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

        // Rotacja, po której węzeł zajmuje miejsce rodzica.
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

        private void fixInsertion(Node node) {
            while (isRed(node.parent)) {
                Node parent = node.parent;
                Node grandparent = parent.parent;
                Node uncle = parent.getSibling();
                if (isRed(uncle)) {
                    // W1: konflikt może się powtórzyć dwa poziomy wyżej.
                    parent.red = false;
                    uncle.red = false;
                    grandparent.red = true;
                    node = grandparent;
                } else if (node.isLeftChild() != parent.isLeftChild()) {
                    // W2: prostujemy zygzak.
                    rotateUp(node);
                    node = parent;
                } else {
                    // W3: czarny rodzic zajmuje miejsce dziadka.
                    parent.red = false;
                    grandparent.red = true;
                    rotateUp(parent);
                }
            }
            root.red = false;
        }

        // Uzupełnia niedobór czerni na ścieżkach przez node.
        private void fixRemoval(Node node) {
            while (node.parent != null && !node.red) {
                Node parent = node.parent;
                Node sibling = node.getSibling();
                Node near = node.isLeftChild() ? sibling.left : sibling.right;
                Node far = node.isLeftChild() ? sibling.right : sibling.left;
                if (sibling.red) {
                    // U1: nowy brat będzie czarny.
                    sibling.red = false;
                    parent.red = true;
                    rotateUp(sibling);
                } else if (!isRed(near) && !isRed(far)) {
                    // U2: niedobór przechodzi na rodzica.
                    sibling.red = true;
                    node = parent;
                } else if (!isRed(far)) {
                    // U3: sprowadzamy układ do U4.
                    near.red = false;
                    sibling.red = true;
                    rotateUp(near);
                } else {
                    // U4: nad node przybywa czarny węzeł.
                    sibling.red = parent.red;
                    parent.red = false;
                    far.red = false;
                    rotateUp(sibling);
                    return;
                }
            }
            node.red = false;
        }

        private static void collectEntries(Node node, List<Entry> entries) {
            if (node != null) {
                entries.add(new Entry(node.key, node.red));
                collectEntries(node.left, entries);
                collectEntries(node.right, entries);
            }
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int q = scanner.nextInt();
        RedBlackTree tree = new RedBlackTree();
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
        for (RedBlackTree.Entry entry : tree.listPreorder()) {
            line.add(entry.key() + (entry.red() ? "*" : ""));
        }
        System.out.println(line);
    }
}
