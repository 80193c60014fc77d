// Drzewo trie: zbiór słów z wyszukiwaniem według prefiksu.
// Wejście: q i q poleceń: `insert s`, `remove s`, `contains s`, `complete s`.
// Wyjście: TAK lub NIE dla `contains`; liczba słów i słowa dla `complete`.
import java.util.ArrayList;
import java.util.List;
import java.util.Map;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.TreeMap;

public class Main {
    static class Trie {
        private static class Node {
            final Map<Character, Node> children = new TreeMap<>();
            boolean isWord;
            // Liczba słów, które kończą się w tym węźle lub pod nim.
            int wordCount;
        }

        private final Node root = new Node();

        boolean contains(String word) {
            Node node = findNode(word);
            return node != null && node.isWord;
        }

        void insert(String word) {
            if (contains(word)) {
                return;
            }
            Node node = root;
            node.wordCount++;
            for (char letter : word.toCharArray()) {
                node = node.children.computeIfAbsent(letter, key -> new Node());
                node.wordCount++;
            }
            node.isWord = true;
        }

        void remove(String word) {
            if (!contains(word)) {
                return;
            }
            Node node = root;
            node.wordCount--;
            for (char letter : word.toCharArray()) {
                Node child = node.children.get(letter);
                // Z tej gałęzi korzysta tylko usuwane słowo.
                if (child.wordCount == 1) {
                    node.children.remove(letter);
                    return;
                }
                node = child;
                node.wordCount--;
            }
            node.isWord = false;
        }

        int countWords(String prefix) {
            Node node = findNode(prefix);
            return node == null ? 0 : node.wordCount;
        }

        // Zwraca słowa o danym prefiksie w kolejności alfabetycznej.
        List<String> listWords(String prefix) {
            List<String> words = new ArrayList<>();
            Node node = findNode(prefix);
            if (node != null) {
                collectWords(node, new StringBuilder(prefix), words);
            }
            return words;
        }

        private Node findNode(String prefix) {
            Node node = root;
            for (int i = 0; node != null && i < prefix.length(); i++) {
                node = node.children.get(prefix.charAt(i));
            }
            return node;
        }

        private static void collectWords(Node node, StringBuilder path,
                                         List<String> words) {
            if (node.isWord) {
                words.add(path.toString());
            }
            for (Map.Entry<Character, Node> entry : node.children.entrySet()) {
                path.append(entry.getKey());
                collectWords(entry.getValue(), path, words);
                path.setLength(path.length() - 1);
            }
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        int q = input.nextInt();
        Trie trie = new Trie();
        for (int i = 0; i < q; i++) {
            String command = input.next();
            String word = input.next();
            if (command.equals("insert")) {
                trie.insert(word);
            } else if (command.equals("remove")) {
                trie.remove(word);
            } else if (command.equals("contains")) {
                System.out.println(trie.contains(word) ? "TAK" : "NIE");
            } else {
                StringJoiner line = new StringJoiner(" ");
                line.add(Integer.toString(trie.countWords(word)));
                trie.listWords(word).forEach(line::add);
                System.out.println(line);
            }
        }
    }
}
