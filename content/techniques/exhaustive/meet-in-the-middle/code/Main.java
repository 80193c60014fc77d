// Spotkanie w połowie drogi: największa suma podzbioru w granicach limitu.
// Wejście: n i nieujemny limit, a potem n liczb całkowitych.
// Wyjście: największa suma, a pod nią indeksy jej składników.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Comparator;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    // Kolejne bity maski mówią, które elementy należą do podzbioru.
    record Subset(long sum, long mask) {
        static final Subset EMPTY = new Subset(0, 0);

        Subset addDisjoint(Subset other) {
            return new Subset(sum + other.sum, mask | other.mask);
        }
    }

    static Subset meetInTheMiddle(long[] values, long limit) {
        int middle = values.length / 2;
        List<Subset> left = listSubsets(values, 0, middle);
        List<Subset> right = listSubsets(values, middle, values.length);

        Subset best = Subset.EMPTY;
        int i = 0;
        int j = right.size() - 1;
        // Para lepsza od rekordu ma lewy indeks >= i, a prawy <= j.
        while (i < left.size() && j >= 0) {
            Subset union = left.get(i).addDisjoint(right.get(j));
            if (union.sum() > limit) {
                j--;
            } else {
                if (union.sum() > best.sum()) {
                    best = union;
                }
                i++;
            }
        }
        return best;
    }

    // Zwraca podzbiory zakresu [start, end) w kolejności sum.
    private static List<Subset> listSubsets(long[] values, int start, int end) {
        List<Subset> subsets = new ArrayList<>(List.of(Subset.EMPTY));
        for (int i = start; i < end; i++) {
            Subset singleton = new Subset(values[i], 1L << i);
            for (Subset subset : List.copyOf(subsets)) {
                subsets.add(subset.addDisjoint(singleton));
            }
        }
        subsets.sort(Comparator.comparingLong(Subset::sum));
        return subsets;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        long[] values = new long[scanner.nextInt()];
        long limit = scanner.nextLong();
        Arrays.setAll(values, i -> scanner.nextLong());

        Subset best = meetInTheMiddle(values, limit);

        StringJoiner indexes = new StringJoiner(" ");
        for (int i = 0; i < values.length; i++) {
            if (((best.mask() >> i) & 1) == 1) {
                indexes.add(Integer.toString(i));
            }
        }
        System.out.println(best.sum());
        System.out.println(indexes);
    }
}
