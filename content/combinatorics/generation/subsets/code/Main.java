// Generowanie podzbiorów: za pomocą masek bitowych i rekurencyjnie.
// Wejście: n, a potem n liczb.
// Wyjście: podzbiory z pierwszej metody, pusty wiersz i podzbiory z drugiej.
import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.function.Consumer;

public class Main {
    // Maska typu int wystarcza dla najwyżej 30 elementów.
    static void generateSubsets(int[] values, Consumer<List<Integer>> visitor) {
        for (int mask = 0; mask < (1 << values.length); mask++) {
            List<Integer> subset = new ArrayList<>();
            for (int i = 0; i < values.length; i++) {
                // Bit o wadze 2^i mówi, czy bierzemy element o indeksie i.
                if ((mask & (1 << i)) != 0) {
                    subset.add(values[i]);
                }
            }
            visitor.accept(subset);
        }
    }

    static void generateSubsetsRecursive(int[] values,
                                         Consumer<List<Integer>> visitor) {
        extendSubset(values, 0, new ArrayList<>(), visitor);
    }

    static void extendSubset(int[] values, int index, List<Integer> subset,
                             Consumer<List<Integer>> visitor) {
        if (index == values.length) {
            // Przekazujemy kopię, bo dalsze wywołania zmienią listę.
            visitor.accept(List.copyOf(subset));
            return;
        }
        extendSubset(values, index + 1, subset, visitor);
        subset.add(values[index]);
        extendSubset(values, index + 1, subset, visitor);
        subset.remove(subset.size() - 1);
    }

    static void printSubset(List<Integer> subset) {
        StringJoiner line = new StringJoiner(", ", "{", "}");
        for (int value : subset) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }
        generateSubsets(values, Main::printSubset);
        System.out.println();
        generateSubsetsRecursive(values, Main::printSubset);
    }
}
