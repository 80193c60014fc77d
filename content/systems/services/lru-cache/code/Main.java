// Pamięć podręczna LRU: przechowuje c ostatnio używanych kluczy.
// Wejście: c i q, a potem q poleceń: put k x (zapisz) lub get k (odczytaj).
// Wyjście: dla każdego odczytu wartość albo BRAK.
import java.util.HashMap;
import java.util.Locale;
import java.util.Map;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    static class LruCache<K, V> {
        private static class Node<K, V> {
            final K key;
            V value;
            Node<K, V> previous = this;
            Node<K, V> next = this;

            Node(K key, V value) {
                this.key = key;
                this.value = value;
            }
        }

        private final int capacity;
        private final Map<K, Node<K, V>> nodes = new HashMap<>();
        // Za wartownikiem stoi najnowszy wpis, a przed nim najstarszy.
        private final Node<K, V> sentinel = new Node<>(null, null);

        LruCache(int capacity) {
            this.capacity = capacity;
        }

        Optional<V> get(K key) {
            Node<K, V> node = nodes.get(key);
            if (node == null) {
                return Optional.empty();
            }
            unlinkNode(node);
            pushFront(node);
            return Optional.of(node.value);
        }

        void put(K key, V value) {
            Node<K, V> node = nodes.get(key);
            if (node != null) {
                node.value = value;
                unlinkNode(node);
            } else {
                if (nodes.size() == capacity) {
                    evictOldest();
                }
                node = new Node<>(key, value);
                nodes.put(key, node);
            }
            pushFront(node);
        }

        private void evictOldest() {
            Node<K, V> oldest = sentinel.previous;
            unlinkNode(oldest);
            // Tylko do tego węzeł potrzebuje własnego klucza.
            nodes.remove(oldest.key);
        }

        private void pushFront(Node<K, V> node) {
            node.previous = sentinel;
            node.next = sentinel.next;
            node.next.previous = node;
            sentinel.next = node;
        }

        private void unlinkNode(Node<K, V> node) {
            node.previous.next = node.next;
            node.next.previous = node.previous;
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in).useLocale(Locale.ROOT);
        LruCache<Integer, Integer> cache = new LruCache<>(input.nextInt());
        int commandCount = input.nextInt();
        for (int i = 0; i < commandCount; i++) {
            String command = input.next();
            int key = input.nextInt();
            if (command.equals("put")) {
                cache.put(key, input.nextInt());
            } else {
                Optional<Integer> value = cache.get(key);
                System.out.println(value.map(String::valueOf).orElse("BRAK"));
            }
        }
    }
}
