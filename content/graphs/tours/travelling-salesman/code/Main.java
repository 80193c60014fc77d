// Problem komiwojażera: dokładny algorytm Helda-Karpa.
// Wejście: n, a potem macierz odległości n na n.
// Wyjście: długość najkrótszej trasy, a pod nią kolejne miasta od 0 do 0.
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    record Tour(long cost, int[] cities) {}

    static Tour heldKarp(int[][] weights) {
        int n = weights.length;
        int maskCount = 1 << (n - 1);
        // costs[u][mask]: najkrótszy przejazd z u przez miasta z maski do 0.
        long[][] costs = new long[n][maskCount];
        int[][] successors = new int[n][maskCount];
        for (int u = 0; u < n; u++) {
            costs[u][0] = weights[u][0];
        }
        // Maska bez jednego miasta jest mniejsza, a więc już policzona.
        for (int mask = 1; mask < maskCount; mask++) {
            for (int u = 0; u < n; u++) {
                if ((mask & getCityBit(u)) != 0) {
                    continue;
                }
                costs[u][mask] = Long.MAX_VALUE;
                for (int v = 1; v < n; v++) {
                    int bit = getCityBit(v);
                    if ((mask & bit) == 0) {
                        continue;
                    }
                    long cost = weights[u][v] + costs[v][mask ^ bit];
                    if (cost < costs[u][mask]) {
                        costs[u][mask] = cost;
                        successors[u][mask] = v;
                    }
                }
            }
        }

        // Pierwszy i ostatni element trasy pozostają zerami.
        int[] cities = new int[n + 1];
        int remaining = maskCount - 1;
        for (int i = 1; i < n; i++) {
            cities[i] = successors[cities[i - 1]][remaining];
            remaining ^= getCityBit(cities[i]);
        }
        return new Tour(costs[0][maskCount - 1], cities);
    }

    // Miasto 0 nie należy do żadnego zbioru, więc nie potrzebuje bitu.
    private static int getCityBit(int city) {
        return city == 0 ? 0 : 1 << (city - 1);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int[][] weights = new int[n][n];
        for (int[] row : weights) {
            for (int v = 0; v < n; v++) {
                row[v] = scanner.nextInt();
            }
        }

        Tour tour = heldKarp(weights);

        StringJoiner line = new StringJoiner(" ");
        for (int city : tour.cities()) {
            line.add(Integer.toString(city));
        }
        System.out.println(tour.cost());
        System.out.println(line);
    }
}
