// Pakowanie do pojemników metodą FFD: wynik bliski najmniejszemu możliwemu.
// Wejście: n i pojemność, a potem n dodatnich rozmiarów.
// Wyjście: liczba pojemników i zawartość każdego z nich albo BRAK.
import java.util.ArrayList;
import java.util.Comparator;
import java.util.List;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    static final class Bin {
        final List<Integer> sizes = new ArrayList<>();
        int freeSpace;

        Bin(int capacity) {
            freeSpace = capacity;
        }
    }

    // Nie zwraca wyniku, gdy któryś przedmiot przekracza pojemność.
    static Optional<List<Bin>> packFirstFitDecreasing(List<Integer> sizes,
                                                      int capacity) {
        // Małe przedmioty zostają na koniec, żeby wypełnić luki po dużych.
        List<Integer> descending = new ArrayList<>(sizes);
        descending.sort(Comparator.reverseOrder());
        List<Bin> bins = new ArrayList<>();
        for (int size : descending) {
            if (size > capacity) {
                return Optional.empty();
            }
            int j = 0;
            while (j < bins.size() && bins.get(j).freeSpace < size) {
                j++;
            }
            if (j == bins.size()) {
                bins.add(new Bin(capacity));
            }
            Bin target = bins.get(j);
            target.sizes.add(size);
            target.freeSpace -= size;
        }
        return Optional.of(bins);
    }

    static void printBins(List<Bin> bins) {
        System.out.println(bins.size());
        for (Bin bin : bins) {
            var tokens = bin.sizes.stream().map(String::valueOf).toList();
            System.out.println(String.join(" ", tokens));
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int count = scanner.nextInt();
        int capacity = scanner.nextInt();
        List<Integer> sizes = new ArrayList<>();
        for (int i = 0; i < count; i++) {
            sizes.add(scanner.nextInt());
        }

        Optional<List<Bin>> bins = packFirstFitDecreasing(sizes, capacity);

        if (bins.isPresent()) {
            printBins(bins.get());
        } else {
            System.out.println("BRAK");
        }
    }
}
