// Kodowanie Huffmana: buduje optymalny kod prefiksowy, koduje i dekoduje.
// Wejście: wiersz znaków ASCII.
// Wyjście: k, potem k wierszy „znak słowo”, bity i odczytany z nich tekst.
import java.util.Comparator;
import java.util.Map;
import java.util.PriorityQueue;
import java.util.Scanner;
import java.util.TreeMap;

public class Main {
    record Node(int weight, int order, char symbol, Node left, Node right) {
        boolean isLeaf() {
            return left == null;
        }
    }

    // Tekst nie może być pusty.
    static Node buildHuffmanTree(String text) {
        Map<Character, Integer> counts = new TreeMap<>();
        for (char symbol : text.toCharArray()) {
            counts.merge(symbol, 1, Integer::sum);
        }
        // Przy równych wagach pierwszy wychodzi węzeł dodany wcześniej.
        Comparator<Node> byWeight = Comparator.comparingInt(Node::weight);
        var queue = new PriorityQueue<>(byWeight.thenComparing(Node::order));
        int order = 0;
        for (char symbol : counts.keySet()) {
            int weight = counts.get(symbol);
            queue.add(new Node(weight, order++, symbol, null, null));
        }
        while (queue.size() > 1) {
            Node left = queue.remove();
            Node right = queue.remove();
            int weight = left.weight() + right.weight();
            queue.add(new Node(weight, order++, '\0', left, right));
        }
        return queue.remove();
    }

    static void collectCodes(Node node, String prefix,
                             Map<Character, String> codes) {
        if (node.isLeaf()) {
            // Korzeń będący liściem miałby puste słowo, więc dostaje 0.
            codes.put(node.symbol(), prefix.isEmpty() ? "0" : prefix);
            return;
        }
        collectCodes(node.left(), prefix + "0", codes);
        collectCodes(node.right(), prefix + "1", codes);
    }

    static String encodeText(String text, Map<Character, String> codes) {
        StringBuilder bits = new StringBuilder();
        for (char symbol : text.toCharArray()) {
            bits.append(codes.get(symbol));
        }
        return bits.toString();
    }

    static String decodeBits(String bits, Node root) {
        StringBuilder text = new StringBuilder();
        Node node = root;
        for (char bit : bits.toCharArray()) {
            if (!node.isLeaf()) {
                node = bit == '0' ? node.left() : node.right();
            }
            if (node.isLeaf()) {
                text.append(node.symbol());
                node = root;
            }
        }
        return text.toString();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String text = scanner.hasNextLine() ? scanner.nextLine() : "";
        if (text.isEmpty()) {
            System.out.println(0);
            return;
        }
        Node root = buildHuffmanTree(text);
        Map<Character, String> codes = new TreeMap<>();
        collectCodes(root, "", codes);
        String bits = encodeText(text, codes);
        System.out.println(codes.size());
        for (var entry : codes.entrySet()) {
            System.out.println(entry.getKey() + " " + entry.getValue());
        }
        System.out.println(bits);
        System.out.println(decodeBits(bits, root));
    }
}
