// Metoda k najbliższych sąsiadów: klasyfikacja przez głosowanie.
// Wejście: n, d, k, q, potem n przykładów (d cech, etykieta) i q zapytań.
// Wyjście: etykieta dla każdego zapytania.
import java.util.ArrayList;
import java.util.Comparator;
import java.util.HashMap;
import java.util.List;
import java.util.Locale;
import java.util.Map;
import java.util.Scanner;

public class Main {
    record Sample(long[] features, int label) {}

    record Neighbor(long distance, int label) {}

    static long computeSquaredDistance(long[] a, long[] b) {
        long sum = 0;
        for (int j = 0; j < a.length; j++) {
            sum += (a[j] - b[j]) * (a[j] - b[j]);
        }
        return sum;
    }

    static int classifyByNeighbors(List<Sample> samples, int k, long[] query) {
        List<Neighbor> ranking = new ArrayList<>();
        for (Sample sample : samples) {
            long distance = computeSquaredDistance(sample.features, query);
            ranking.add(new Neighbor(distance, sample.label));
        }
        // Sortowanie jest stabilne: remis rozstrzyga kolejność w danych.
        ranking.sort(Comparator.comparingLong(Neighbor::distance));
        List<Neighbor> neighbors = ranking.subList(0, k);

        Map<Integer, Integer> votes = new HashMap<>();
        for (Neighbor neighbor : neighbors) {
            votes.merge(neighbor.label, 1, Integer::sum);
        }
        // Ostra nierówność zostawia przy remisie etykietę bliższego sąsiada.
        int winner = neighbors.get(0).label;
        for (Neighbor neighbor : neighbors) {
            if (votes.get(neighbor.label) > votes.get(winner)) {
                winner = neighbor.label;
            }
        }
        return winner;
    }

    static long[] readFeatures(Scanner scanner, int dimension) {
        long[] features = new long[dimension];
        for (int j = 0; j < dimension; j++) {
            features[j] = scanner.nextLong();
        }
        return features;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int count = scanner.nextInt();
        int dimension = scanner.nextInt();
        int k = scanner.nextInt();
        int queryCount = scanner.nextInt();
        List<Sample> samples = new ArrayList<>(count);
        for (int i = 0; i < count; i++) {
            long[] features = readFeatures(scanner, dimension);
            samples.add(new Sample(features, scanner.nextInt()));
        }

        for (int i = 0; i < queryCount; i++) {
            long[] query = readFeatures(scanner, dimension);
            System.out.println(classifyByNeighbors(samples, k, query));
        }
    }
}
