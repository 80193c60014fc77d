// Tablica haszująca z łańcuchami: zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
import java.math.BigInteger;
import java.util.Scanner;

public class Main {
    static class ChainedHashSet {
        private static class Node {
            final long key;
            Node next;

            Node(long key) {
                this.key = key;
            }
        }

        private static final int INITIAL_BUCKET_COUNT = 5;

        private Node[] buckets = new Node[INITIAL_BUCKET_COUNT];
        private int size;

        boolean contains(long key) {
            Node node = buckets[hashKey(key)];
            while (node != null && node.key != key) {
                node = node.next;
            }
            return node != null;
        }

        void insert(long key) {
            if (contains(key)) {
                return;
            }
            linkNode(new Node(key));
            size++;
            if (size > buckets.length) {
                growTable();
            }
        }

        void remove(long key) {
            int index = hashKey(key);
            Node previous = null;
            Node node = buckets[index];
            while (node != null && node.key != key) {
                previous = node;
                node = node.next;
            }
            if (node == null) {
                return;
            }
            if (previous == null) {
                buckets[index] = node.next;
            } else {
                previous.next = node.next;
            }
            size--;
        }

        private int hashKey(long key) {
            // Operator % mógłby dać ujemny indeks.
            return Math.floorMod(key, buckets.length);
        }

        private void linkNode(Node node) {
            int index = hashKey(node.key);
            node.next = buckets[index];
            buckets[index] = node;
        }

        private void growTable() {
            Node[] oldBuckets = buckets;
            BigInteger doubledCount = BigInteger.valueOf(2L * buckets.length);
            buckets = new Node[doubledCount.nextProbablePrime().intValue()];
            for (Node head : oldBuckets) {
                Node node = head;
                while (node != null) {
                    // Dołączenie do nowego łańcucha nadpisze pole next.
                    Node nextNode = node.next;
                    linkNode(node);
                    node = nextNode;
                }
            }
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        int q = Integer.parseInt(input.next());
        ChainedHashSet keys = new ChainedHashSet();
        for (int i = 0; i < q; i++) {
            String command = input.next();
            long key = Long.parseLong(input.next());
            if (command.equals("+")) {
                keys.insert(key);
            } else if (command.equals("-")) {
                keys.remove(key);
            } else {
                System.out.println(keys.contains(key) ? "TAK" : "NIE");
            }
        }
    }
}
