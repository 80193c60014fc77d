// Przechodzenie drzewa binarnego w głąb i poziomami.
// Wejście: n, a potem n węzłów: etykieta i numery dzieci (-1 to brak).
// Wyjście: preorder, inorder, postorder, kolejność poziomami i wysokość.
import java.util.ArrayDeque;
import java.util.Arrays;
import java.util.Locale;
import java.util.Queue;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.function.Consumer;

public class Main {
    static final class Node {
        String label;
        Node left;
        Node right;
    }

    static void traversePreorder(Node node, Consumer<String> visitor) {
        if (node != null) {
            visitor.accept(node.label);
            traversePreorder(node.left, visitor);
            traversePreorder(node.right, visitor);
        }
    }

    static void traverseInorder(Node node, Consumer<String> visitor) {
        if (node != null) {
            traverseInorder(node.left, visitor);
            visitor.accept(node.label);
            traverseInorder(node.right, visitor);
        }
    }

    static void traversePostorder(Node node, Consumer<String> visitor) {
        if (node != null) {
            traversePostorder(node.left, visitor);
            traversePostorder(node.right, visitor);
            visitor.accept(node.label);
        }
    }

    static void traverseLevelOrder(Node root, Consumer<String> visitor) {
        Queue<Node> queue = new ArrayDeque<>();
        if (root != null) {
            queue.add(root);
        }
        while (!queue.isEmpty()) {
            Node node = queue.remove();
            visitor.accept(node.label);
            if (node.left != null) {
                queue.add(node.left);
            }
            if (node.right != null) {
                queue.add(node.right);
            }
        }
    }

    // Liczymy krawędzie: liść ma wysokość 0, a puste drzewo -1.
    static int getHeight(Node node) {
        if (node == null) {
            return -1;
        }
        return 1 + Math.max(getHeight(node.left), getHeight(node.right));
    }

    private static Node readTree(Scanner scanner) {
        Node[] nodes = new Node[scanner.nextInt()];
        Arrays.setAll(nodes, i -> new Node());
        for (Node node : nodes) {
            node.label = scanner.next();
            int left = scanner.nextInt();
            int right = scanner.nextInt();
            node.left = left >= 0 ? nodes[left] : null;
            node.right = right >= 0 ? nodes[right] : null;
        }
        return nodes.length > 0 ? nodes[0] : null;
    }

    private interface Traversal {
        void run(Node root, Consumer<String> visitor);
    }

    private static void printTraversal(Traversal traversal, Node root) {
        StringJoiner line = new StringJoiner(" ");
        traversal.run(root, line::add);
        System.out.println(line);
    }

    public static void main(String[] args) {
        Node root = readTree(new Scanner(System.in).useLocale(Locale.ROOT));
        printTraversal(Main::traversePreorder, root);
        printTraversal(Main::traverseInorder, root);
        printTraversal(Main::traversePostorder, root);
        printTraversal(Main::traverseLevelOrder, root);
        System.out.println(getHeight(root));
    }
}
