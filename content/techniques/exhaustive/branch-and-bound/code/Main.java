// Metoda podziału i ograniczeń: dyskretny problem plecakowy.
// Wejście: n i udźwig, a potem n par: waga i wartość.
// Wyjście: największa wartość, a pod nią numery wziętych przedmiotów.
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.Deque;
import java.util.List;
import java.util.Scanner;

public class Main {
    record Item(int id, long weight, long value) {}

    static final class BranchAndBound {
        private final List<Item> items;
        private final Deque<Item> taken = new ArrayDeque<>();
        private List<Item> bestItems;
        private long bestValue;

        BranchAndBound(List<Item> items) {
            this.items = new ArrayList<>(items);
            // Ograniczenie jest poprawne tylko dla tej kolejności.
            this.items.sort(BranchAndBound::compareByDensity);
        }

        List<Item> findBestItems(long maxWeight) {
            bestItems = List.of();
            bestValue = 0;
            visitNode(0, maxWeight, 0);
            return bestItems;
        }

        private void visitNode(int i, long capacity, long value) {
            if (value > bestValue) {
                bestValue = value;
                bestItems = List.copyOf(taken);
            }
            // Ten warunek kończy też rekurencję po ostatnim przedmiocie.
            if (computeBound(i, capacity, value) <= bestValue) {
                return;
            }
            Item item = items.get(i);
            if (item.weight <= capacity) {
                taken.push(item);
                visitNode(i + 1, capacity - item.weight, value + item.value);
                taken.pop();
            }
            visitNode(i + 1, capacity, value);
        }

        // Dopełnia plecak zachłannie, pozwalając przeciąć ostatni przedmiot.
        private long computeBound(int start, long capacity, long value) {
            for (Item item : items.subList(start, items.size())) {
                if (item.weight > capacity) {
                    return value + capacity * item.value / item.weight;
                }
                capacity -= item.weight;
                value += item.value;
            }
            return value;
        }

        private static int compareByDensity(Item a, Item b) {
            return Long.compare(b.value * a.weight, a.value * b.weight);
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        long maxWeight = scanner.nextLong();
        List<Item> items = new ArrayList<>();
        for (int id = 0; id < n; id++) {
            items.add(new Item(id, scanner.nextLong(), scanner.nextLong()));
        }

        List<Item> best = new BranchAndBound(items).findBestItems(maxWeight);

        List<String> ids =
            best.stream().map(Item::id).sorted().map(String::valueOf).toList();
        System.out.println(best.stream().mapToLong(Item::value).sum());
        System.out.println(String.join(" ", ids));
    }
}
