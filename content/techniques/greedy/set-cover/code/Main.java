// Pokrycie zbioru: zachłanny algorytm aproksymacyjny.
// Wejście: n i m, a potem m zbiorów: rozmiar i elementy od 0 do n - 1.
// Wyjście: liczba wybranych zbiorów, a pod nią ich numery, albo BRAK.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    static Optional<List<Integer>> greedySetCover(int n, int[][] sets) {
        boolean[] covered = new boolean[n];
        long coveredCount = 0;
        List<Integer> chosen = new ArrayList<>();
        while (coveredCount < n) {
            int bestIndex = -1;
            long bestGain = 0;
            // Poprzedni wybór zmienił zyski, więc liczymy je od nowa.
            for (int i = 0; i < sets.length; i++) {
                long gain = countUncovered(sets[i], covered);
                if (gain > bestGain) {
                    bestIndex = i;
                    bestGain = gain;
                }
            }
            if (bestGain == 0) {
                // Pozostałych elementów nie zawiera żaden zbiór.
                return Optional.empty();
            }
            chosen.add(bestIndex);
            for (int element : sets[bestIndex]) {
                covered[element] = true;
            }
            coveredCount += bestGain;
        }
        return Optional.of(chosen);
    }

    private static long countUncovered(int[] set, boolean[] covered) {
        return Arrays.stream(set).filter(element -> !covered[element]).count();
    }

    private static String formatCover(List<Integer> chosen) {
        List<String> indexes = chosen.stream().map(String::valueOf).toList();
        return chosen.size() + "\n" + String.join(" ", indexes);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int m = scanner.nextInt();
        int[][] sets = new int[m][];
        for (int i = 0; i < m; i++) {
            sets[i] = new int[scanner.nextInt()];
            Arrays.setAll(sets[i], j -> scanner.nextInt());
        }

        Optional<List<Integer>> chosen = greedySetCover(n, sets);

        System.out.println(chosen.map(Main::formatCover).orElse("BRAK"));
    }
}
