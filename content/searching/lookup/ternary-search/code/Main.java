// Wyszukiwanie ternarne: minimum funkcji na przykładzie trasy ratownika.
// Wejście: odległości na lądzie, w wodzie i wzdłuż brzegu, dwie prędkości.
// Wyjście: najlepsze miejsce wejścia do wody i czas dotarcia do celu.
import java.util.Locale;
import java.util.Scanner;
import java.util.function.DoubleUnaryOperator;

public class Main {
    // Stała liczba iteracji kończy pętlę niezależnie od zaokrągleń.
    static final int ITERATION_COUNT = 100;

    static double ternarySearch(DoubleUnaryOperator objective, double left,
                                double right) {
        for (int i = 0; i < ITERATION_COUNT; i++) {
            double p = left + (right - left) / 3;
            double q = right - (right - left) / 3;
            // Minimum nie leży za punktem o większej wartości.
            if (objective.applyAsDouble(p) < objective.applyAsDouble(q)) {
                right = q;
            } else {
                left = p;
            }
        }
        return (left + right) / 2;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        double land = scanner.nextDouble();
        double water = scanner.nextDouble();
        double shore = scanner.nextDouble();
        double runSpeed = scanner.nextDouble();
        double swimSpeed = scanner.nextDouble();

        DoubleUnaryOperator computeTime = x -> {
            double runTime = Math.hypot(land, x) / runSpeed;
            double swimTime = Math.hypot(water, shore - x) / swimSpeed;
            return runTime + swimTime;
        };
        double bestX = ternarySearch(computeTime, 0, shore);
        double bestTime = computeTime.applyAsDouble(bestX);

        System.out.printf(Locale.ROOT, "%.2f %.2f%n", bestX, bestTime);
    }
}
