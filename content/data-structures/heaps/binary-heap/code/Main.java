// Kopiec binarny: kolejka priorytetowa wydająca najmniejszy klucz.
// Wejście: n, n kluczy, q, a potem q poleceń: push, pop, top, remove, change.
// Wyjście: minima dla pop i top, BRAK przy braku klucza, na końcu tablica.
import java.util.ArrayList;
import java.util.Collections;
import java.util.List;
import java.util.Locale;
import java.util.NoSuchElementException;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final class BinaryHeap<T extends Comparable<T>> {
        private final List<T> keys;

        // Buduje kopiec od dołu, w czasie O(n).
        BinaryHeap(List<T> initialKeys) {
            keys = new ArrayList<>(initialKeys);
            for (int i = keys.size() / 2 - 1; i >= 0; i--) {
                siftDown(i);
            }
        }

        boolean isEmpty() {
            return keys.isEmpty();
        }

        List<T> getKeys() {
            return Collections.unmodifiableList(keys);
        }

        T top() {
            if (isEmpty()) {
                throw new NoSuchElementException("heap is empty");
            }
            return keys.get(0);
        }

        void push(T key) {
            keys.add(key);
            siftUp(keys.size() - 1);
        }

        T pop() {
            T minimum = top();
            int lastIndex = keys.size() - 1;
            keys.set(0, keys.get(lastIndex));
            keys.remove(lastIndex);
            siftDown(0);
            return minimum;
        }

        // Szuka klucza w czasie O(n); gdy go nie ma, zwraca -1.
        int findIndex(T key) {
            return keys.indexOf(key);
        }

        // Zmiana i usunięcie wymagają indeksu istniejącego elementu.
        void changeKey(int i, T key) {
            keys.set(i, key);
            // Najwyżej jedno z dwóch przesiewań coś przestawi.
            siftUp(i);
            siftDown(i);
        }

        void removeAt(int i) {
            T lastKey = keys.remove(keys.size() - 1);
            if (i < keys.size()) {
                changeKey(i, lastKey);
            }
        }

        private boolean isLess(int i, int j) {
            return keys.get(i).compareTo(keys.get(j)) < 0;
        }

        private void siftUp(int i) {
            while (i > 0) {
                int parent = (i - 1) / 2;
                if (!isLess(i, parent)) {
                    break;
                }
                Collections.swap(keys, i, parent);
                i = parent;
            }
        }

        private void siftDown(int i) {
            while (2 * i + 1 < keys.size()) {
                // Tylko mniejsze dziecko może stanąć nad swoim rodzeństwem.
                int child = 2 * i + 1;
                if (child + 1 < keys.size() && isLess(child + 1, child)) {
                    child++;
                }
                if (!isLess(child, i)) {
                    break;
                }
                Collections.swap(keys, i, child);
                i = child;
            }
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int n = scanner.nextInt();
        List<Long> keys = new ArrayList<>();
        for (int i = 0; i < n; i++) {
            keys.add(scanner.nextLong());
        }
        BinaryHeap<Long> heap = new BinaryHeap<>(keys);

        int q = scanner.nextInt();
        for (int i = 0; i < q; i++) {
            String command = scanner.next();
            if (command.equals("push")) {
                heap.push(scanner.nextLong());
            } else if (command.equals("remove")) {
                int index = heap.findIndex(scanner.nextLong());
                if (index < 0) {
                    System.out.println("BRAK");
                } else {
                    heap.removeAt(index);
                }
            } else if (command.equals("change")) {
                int index = heap.findIndex(scanner.nextLong());
                long newKey = scanner.nextLong();
                if (index < 0) {
                    System.out.println("BRAK");
                } else {
                    heap.changeKey(index, newKey);
                }
            } else if (heap.isEmpty()) {
                System.out.println("BRAK");
            } else if (command.equals("pop")) {
                System.out.println(heap.pop());
            } else {
                System.out.println(heap.top());
            }
        }
        StringJoiner line = new StringJoiner(" ");
        for (long key : heap.getKeys()) {
            line.add(Long.toString(key));
        }
        System.out.println(line);
    }
}
