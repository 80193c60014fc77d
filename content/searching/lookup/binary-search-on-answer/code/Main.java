// Wyszukiwanie binarne po wyniku: dobiera ładowność promu.
// Wejście: n i limit kursów k, a potem masy n kolejnych pojazdów.
// Wyjście: najmniejsza ładowność, przy której wystarcza k kursów.
import java.util.Arrays;
import java.util.Locale;
import java.util.Scanner;
import java.util.function.LongPredicate;

public class Main {
    // Zwraca najmniejszą liczbę z [left, right], która spełnia warunek.
    // Warunek musi być monotoniczny i prawdziwy dla right.
    static long binarySearchOnAnswer(long left, long right,
                                     LongPredicate isFeasible) {
        while (left < right) {
            long middle = left + (right - left) / 2;
            if (isFeasible.test(middle)) {
                right = middle;
            } else {
                left = middle + 1;
            }
        }
        return left;
    }

    // Zakłada, że żadna masa nie przekracza capacity.
    static int countTrips(long[] weights, long capacity) {
        int tripCount = 1;
        long load = 0;
        for (long weight : weights) {
            if (load + weight > capacity) {
                tripCount++;
                load = 0;
            }
            load += weight;
        }
        return tripCount;
    }

    static long findMinCapacity(long[] weights, int tripLimit) {
        long maxWeight = Arrays.stream(weights).max().orElse(0);
        long totalWeight = Arrays.stream(weights).sum();
        LongPredicate fitsTripLimit =
            capacity -> countTrips(weights, capacity) <= tripLimit;
        return binarySearchOnAnswer(maxWeight, totalWeight, fitsTripLimit);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        long[] weights = new long[scanner.nextInt()];
        int tripLimit = scanner.nextInt();
        for (int i = 0; i < weights.length; i++) {
            weights[i] = scanner.nextLong();
        }

        System.out.println(findMinCapacity(weights, tripLimit));
    }
}
