// Drzewo sufiksowe (algorytm Ukkonena): powtórzenia i wystąpienia wzorców.
// Wejście: wiersz z tekstem, q i q niepustych wzorców; litery od a do z.
// Wyjście: długość najdłuższego powtórzenia; liczby i pozycje wystąpień.
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.Collections;
import java.util.Deque;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Scanner;

public class Main {
    static class SuffixTree {
        // Ścieżka od korzenia do węzła to depth znaków tekstu od pozycji start.
        private static class Node {
            final int start;
            final int depth;
            final Map<Character, Node> children = new HashMap<>();
            Node link;

            Node(int start, int depth) {
                this.start = start;
                this.depth = depth;
            }
        }

        private final char[] text;
        private final Node root = new Node(0, 0);
        private int longestRepeat;

        SuffixTree(String letters) {
            text = (letters + '$').toCharArray();
            Node node = root;
            // Pozycja pierwszego sufiksu, który nie ma jeszcze liścia.
            int j = 0;
            for (int i = 0; i < text.length; i++) {
                Node previous = null;
                for (; j <= i; j++) {
                    node = skipEdges(node, j, i - j);
                    Node child = node.children.get(text[j + node.depth]);
                    boolean isPresent =
                        child != null && text[child.start + i - j] == text[i];
                    Node parent = node;
                    if (child != null && !isPresent) {
                        parent = splitEdge(node, child, i - j);
                    }
                    if (previous != null) {
                        previous.link = parent;
                    }
                    // Krótsze sufiksy też już są w drzewie.
                    if (isPresent) {
                        break;
                    }
                    attachChild(parent, new Node(j, text.length - j));
                    previous = parent;
                    node = node == root ? root : node.link;
                }
            }
        }

        int getLongestRepeat() {
            return longestRepeat;
        }

        // Zwraca nieposortowane pozycje wystąpień.
        List<Integer> findOccurrences(String pattern) {
            List<Integer> positions = new ArrayList<>();
            Node match = findNode(pattern);
            if (match == null) {
                return positions;
            }
            Deque<Node> stack = new ArrayDeque<>(List.of(match));
            while (!stack.isEmpty()) {
                Node node = stack.pop();
                if (node.children.isEmpty()) {
                    positions.add(node.start);
                }
                node.children.values().forEach(stack::push);
            }
            return positions;
        }

        private void attachChild(Node parent, Node child) {
            parent.children.put(text[child.start + parent.depth], child);
        }

        // Schodzi wzdłuż sufiksu j całymi krawędziami, nie głębiej niż depth.
        private Node skipEdges(Node node, int j, int depth) {
            while (true) {
                Node child = node.children.get(text[j + node.depth]);
                if (child == null || child.depth > depth) {
                    return node;
                }
                node = child;
            }
        }

        private Node splitEdge(Node parent, Node child, int depth) {
            Node middle = new Node(child.start, depth);
            attachChild(parent, middle);
            attachChild(middle, child);
            longestRepeat = Math.max(longestRepeat, depth);
            return middle;
        }

        private Node findNode(String pattern) {
            Node node = root;
            for (int h = 0; h < pattern.length(); h++) {
                if (h == node.depth) {
                    node = node.children.get(pattern.charAt(h));
                }
                if (node == null || text[node.start + h] != pattern.charAt(h)) {
                    return null;
                }
            }
            return node;
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        SuffixTree tree = new SuffixTree(input.nextLine());
        System.out.println(tree.getLongestRepeat());
        int q = input.nextInt();
        for (int i = 0; i < q; i++) {
            List<Integer> positions = tree.findOccurrences(input.next());
            Collections.sort(positions);
            StringBuilder line = new StringBuilder().append(positions.size());
            for (int position : positions) {
                line.append(' ').append(position);
            }
            System.out.println(line);
        }
    }
}
