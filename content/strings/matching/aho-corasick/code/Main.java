// Algorytm Aho-Corasick: wystąpienia wielu wzorców w jednym przejściu.
// Wejście: tekst, liczba k i k niepustych wzorców, w osobnych wierszach.
// Wyjście: liczba wystąpień, a dla każdego wiersz: początek i wzorzec.
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Queue;
import java.util.Scanner;

public class Main {
    record Match(int start, String pattern) {}

    static final class Node {
        final Map<Character, Node> children = new HashMap<>();
        // Wzorzec, który się tu kończy, albo null.
        String pattern;
        // Najdłuższy sufiks właściwy obecny w drzewie.
        Node suffixLink;
        // Najdłuższy sufiks właściwy, który jest wzorcem.
        Node outputLink;

        Node getLongestMatch() {
            return pattern != null ? this : outputLink;
        }
    }

    static final class AhoCorasick {
        private final Node root = new Node();

        AhoCorasick(List<String> patterns) {
            patterns.forEach(this::insertPattern);
            buildLinks();
        }

        List<Match> findMatches(String text) {
            List<Match> matches = new ArrayList<>();
            Node node = root;
            for (int i = 0; i < text.length(); i++) {
                node = followSymbol(node, text.charAt(i));
                Node output = node.getLongestMatch();
                while (output != null) {
                    int start = i + 1 - output.pattern.length();
                    matches.add(new Match(start, output.pattern));
                    output = output.outputLink;
                }
            }
            return matches;
        }

        private void insertPattern(String pattern) {
            Node node = root;
            for (char symbol : pattern.toCharArray()) {
                node = node.children.computeIfAbsent(symbol, key -> new Node());
            }
            node.pattern = pattern;
        }

        private void buildLinks() {
            // Idziemy wszerz, więc łącza płytszych węzłów są już gotowe.
            Queue<Node> queue = new ArrayDeque<>(List.of(root));
            while (!queue.isEmpty()) {
                Node parent = queue.remove();
                parent.children.forEach((symbol, child) -> {
                    child.suffixLink = followSymbol(parent.suffixLink, symbol);
                    child.outputLink = child.suffixLink.getLongestMatch();
                    queue.add(child);
                });
            }
        }

        private Node followSymbol(Node start, char symbol) {
            for (Node node = start; node != null; node = node.suffixLink) {
                Node child = node.children.get(symbol);
                if (child != null) {
                    return child;
                }
            }
            return root;
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String text = scanner.nextLine();
        int count = Integer.parseInt(scanner.nextLine().strip());
        List<String> patterns = new ArrayList<>();
        for (int i = 0; i < count; i++) {
            patterns.add(scanner.nextLine());
        }

        List<Match> matches = new AhoCorasick(patterns).findMatches(text);

        System.out.println(matches.size());
        for (Match match : matches) {
            System.out.println(match.start() + " " + match.pattern());
        }
    }
}
