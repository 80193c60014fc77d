// Lista z przeskokami: uporządkowany zbiór liczb z losowymi skrótami.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, potem poziomy od najwyższego.
import java.util.Arrays;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.function.LongConsumer;

public class Main {
    static class SkipList {
        private static final int MAX_HEIGHT = 32;
        private static final long MULTIPLIER = 48271;
        private static final long MODULUS = Integer.MAX_VALUE;

        private static class Node {
            final long key;
            final Node[] next;

            Node(long key, int height) {
                this.key = key;
                next = new Node[height];
            }
        }

        // Klucza głowy nigdy nie odczytujemy.
        private final Node head = new Node(0, MAX_HEIGHT);
        private int levelCount;
        private long randomState;

        // Ziarno musi być liczbą od 1 do MODULUS - 1.
        SkipList(long seed) {
            randomState = seed;
        }

        int getLevelCount() {
            return levelCount;
        }

        boolean contains(long key) {
            Node node = findPredecessors(key)[0].next[0];
            return node != null && node.key == key;
        }

        void insert(long key) {
            Node[] predecessors = findPredecessors(key);
            Node successor = predecessors[0].next[0];
            if (successor != null && successor.key == key) {
                return;
            }
            int height = generateHeight();
            Node node = new Node(key, height);
            for (int level = 0; level < height; level++) {
                node.next[level] = predecessors[level].next[level];
                predecessors[level].next[level] = node;
            }
            levelCount = Math.max(levelCount, height);
        }

        void remove(long key) {
            Node[] predecessors = findPredecessors(key);
            Node node = predecessors[0].next[0];
            if (node == null || node.key != key) {
                return;
            }
            for (int level = 0; level < node.next.length; level++) {
                predecessors[level].next[level] = node.next[level];
                if (head.next[level] == null) {
                    levelCount--;
                }
            }
        }

        void traverseLevel(int level, LongConsumer visitKey) {
            Node node = head.next[level];
            while (node != null) {
                visitKey.accept(node.key);
                node = node.next[level];
            }
        }

        private Node[] findPredecessors(long key) {
            // Na pustych poziomach poprzednikiem pozostaje głowa.
            Node[] predecessors = new Node[MAX_HEIGHT];
            Arrays.fill(predecessors, head);
            Node node = head;
            for (int level = levelCount - 1; level >= 0; level--) {
                while (node.next[level] != null && node.next[level].key < key) {
                    node = node.next[level];
                }
                predecessors[level] = node;
            }
            return predecessors;
        }

        // Każdy następny poziom węzeł osiąga z prawdopodobieństwem 1/2.
        private int generateHeight() {
            int height = 1;
            while (height < MAX_HEIGHT && generateBit() == 1) {
                height++;
            }
            return height;
        }

        private long generateBit() {
            randomState = randomState * MULTIPLIER % MODULUS;
            return randomState % 2;
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in).useLocale(Locale.ROOT);
        int q = input.nextInt();
        SkipList list = new SkipList(324);
        for (int i = 0; i < q; i++) {
            String command = input.next();
            long key = input.nextLong();
            if (command.equals("+")) {
                list.insert(key);
            } else if (command.equals("-")) {
                list.remove(key);
            } else {
                System.out.println(list.contains(key) ? "TAK" : "NIE");
            }
        }
        for (int level = list.getLevelCount() - 1; level >= 0; level--) {
            StringJoiner line = new StringJoiner(" ");
            list.traverseLevel(level, key -> line.add(Long.toString(key)));
            System.out.println(line);
        }
    }
}
