// Ciągły problem plecakowy: najcenniejszy ładunek z podzielnych towarów.
// Wejście: n i udźwig, a potem n par „waga wartość” (wagi dodatnie).
// Wyjście: wartość ładunku, a pod nią zabrane ilości kolejnych towarów.
import java.util.Arrays;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    record Item(long weight, long value) {}

    record Knapsack(double totalValue, long[] amounts) {}

    // Wyższa cena jednostkowa idzie pierwsza. Mnożenie na krzyż jest dokładne.
    static int compareUnitPrices(Item a, Item b) {
        return Long.compare(b.value() * a.weight(), a.value() * b.weight());
    }

    static Knapsack fillFractionalKnapsack(Item[] items, long capacity) {
        Integer[] order = new Integer[items.length];
        Arrays.setAll(order, i -> i);
        Arrays.sort(order, (i, j) -> compareUnitPrices(items[i], items[j]));

        long[] amounts = new long[items.length];
        double totalValue = 0;
        long remaining = capacity;
        for (int i : order) {
            Item item = items[i];
            // Pierwszy za ciężki towar dopełnia plecak, a dalsze dostają zero.
            amounts[i] = Math.min(item.weight(), remaining);
            totalValue += (double) item.value() * amounts[i] / item.weight();
            remaining -= amounts[i];
        }
        return new Knapsack(totalValue, amounts);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        Item[] items = new Item[scanner.nextInt()];
        long capacity = scanner.nextLong();
        for (int i = 0; i < items.length; i++) {
            items[i] = new Item(scanner.nextLong(), scanner.nextLong());
        }

        Knapsack knapsack = fillFractionalKnapsack(items, capacity);

        StringJoiner line = new StringJoiner(" ");
        for (long amount : knapsack.amounts()) {
            line.add(Long.toString(amount));
        }
        System.out.printf(Locale.ROOT, "%.4f%n", knapsack.totalValue());
        System.out.println(line);
    }
}
